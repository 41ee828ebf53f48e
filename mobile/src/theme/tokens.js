export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radius = { small: 10, panel: 20, sheet: 28, pill: 999 };

export const layout = {
  /** The smallest side of anything that can be tapped. */
  touch: 44,
  /** The centred column's width on a wide screen, gutters included. */
  column: 560,
  /** Under this window width, headings and bars tighten. */
  narrow: 360,
  gutter: space.lg,
  /** The height of a floating bar's controls. */
  bar: 60,
  /** Width over height of the slot that every cover sits in. */
  coverRatio: 3 / 4,
};

export const motion = {
  quick: 200,
  slow: 350,
  spring: { duration: 300, dampingRatio: 0.85 },
};

/** Each weight is a family of its own: Android ignores `fontWeight` on fonts loaded at run time. */
export const fonts = {
  regular: 'Outfit-Regular',
  semibold: 'Outfit-SemiBold',
  bold: 'Outfit-Bold',
};

export const typeScale = {
  display: { fontFamily: fonts.bold, fontSize: 52, lineHeight: 62 },
  heading: { fontFamily: fonts.bold, fontSize: 31, lineHeight: 39 },
  figure: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30 },
  title: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 23 },
  subtitle: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 20 },
  label: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 17 },
  small: { fontFamily: fonts.regular, fontSize: 11, lineHeight: 14 },
};
