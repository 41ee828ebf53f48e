import { createContext, useContext, useMemo } from 'react';
import { configureFonts, MD3DarkTheme, PaperProvider } from 'react-native-paper';
import { ACCENTS, colorsFor } from './colors.js';
import { Glyph } from './Glyph.jsx';
import { fonts } from './tokens.js';

const paperFonts = configureFonts({ config: { fontFamily: fonts.regular, fontWeight: 'normal' } });
const paperSettings = { icon: (props) => <Glyph {...props} /> };

function themeFor(accent) {
  const colors = { ...MD3DarkTheme.colors, ...colorsFor(accent) };
  return {
    ...MD3DarkTheme,
    fonts: paperFonts,
    colors,
    gradient: [colors.primary, colors.tertiary],
  };
}

const ThemeContext = createContext(themeFor(ACCENTS.a1));

/** Themes what is inside from any `#rrggbb`. It fills its parent, and may be nested. */
export function ThemeProvider({ accent, children }) {
  const theme = useMemo(() => themeFor(accent ?? ACCENTS.a1), [accent]);
  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={theme} settings={paperSettings}>
        {children}
      </PaperProvider>
    </ThemeContext>
  );
}

/** @returns {{colors: ReturnType<typeof colorsFor>, gradient: [string, string]}} */
export function useTheme() {
  return useContext(ThemeContext);
}
