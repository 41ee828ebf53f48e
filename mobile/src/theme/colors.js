import { argbFromHex, Hct, hexFromArgb, SchemeTonalSpot } from '@material/material-color-utilities';

export const ACCENTS = {
  a1: '#B1D18A',
  a2: '#9CCAFF',
  a3: '#CABEFF',
  a4: '#FFB0C8',
  a5: '#F0C36B',
};

const WHITE = '#ffffff';
const BLACK = '#000000';
/** Tone alone sets contrast, so at this one any hue reads on the dark ground. */
const ACCENT_TONE = 80;
/** Under this chroma a colour is a grey, whose hue is noise. */
const GREY_CHROMA = 6;

/** A `#rrggbb` colour at an opacity from 0 to 1. */
export function withAlpha(color, opacity) {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

const hexOf = (hue, chroma, tone) => hexFromArgb(Hct.from(hue, chroma, tone).toInt());

/** Where the gradient ends. Yellows turn towards orange, since the other way looks sickly. */
function companionOf(hue, chroma) {
  if (hue > 55 && hue < 115) return [hue - 40, chroma];
  const isGreen = hue >= 115 && hue < 180;
  return isGreen ? [hue + 65, chroma * 0.7] : [(hue + 48) % 360, chroma];
}

/**
 * Every colour in the app, as Material 3's dark roles plus Laurel's own.
 * @param {string} seed Any `#rrggbb`: one of `ACCENTS`, or a cover's colour.
 */
export function colorsFor(seed) {
  const source = Hct.fromInt(argbFromHex(seed));
  const scheme = new SchemeTonalSpot(source, true, 0);
  const { hue } = source;
  const chroma =
    source.chroma < GREY_CHROMA ? source.chroma : Math.min(Math.max(source.chroma, 32), 48);
  const companion = companionOf(hue, chroma);

  return {
    primary: hexOf(hue, chroma, ACCENT_TONE),
    onPrimary: hexOf(hue, 10, 7),
    primaryContainer: hexFromArgb(scheme.primaryContainer),
    tertiary: hexOf(...companion, ACCENT_TONE),
    background: hexOf(hue, 3, 5),
    surface: hexFromArgb(scheme.surfaceContainer),
    surfaceVariant: hexFromArgb(scheme.surfaceContainerHighest),
    onSurface: hexFromArgb(scheme.onSurface),
    onSurfaceVariant: hexFromArgb(scheme.onSurfaceVariant),
    outline: hexFromArgb(scheme.outline),
    error: hexFromArgb(scheme.error),
    fresh: '#9fdbe0',
    success: '#8ee6a4',
    warning: '#f0c36b',
    glow: hexOf(hue, chroma / 2, 26),
    sideGlow: hexOf(companion[0], companion[1] / 3, 15),
    panel: withAlpha(WHITE, 0.06),
    panelHigh: withAlpha(WHITE, 0.09),
    panelLow: withAlpha(WHITE, 0.04),
    border: withAlpha(WHITE, 0.14),
    toast: '#303030',
    scrim: withAlpha(BLACK, 0.6),
  };
}
