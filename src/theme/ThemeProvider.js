import { createContext, use, useMemo } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { COLORS } from './colors.js';

/** From this scale on, layouts stack what they otherwise place side by side. */
const LARGE_TEXT_SCALE = 1.35;

const ThemeContext = createContext(null);

/** `appearance` is `system`, `light` or `dark`. `textScale` multiplies the phone's text size. */
export function ThemeProvider({ appearance = 'system', textScale = 1, children }) {
  const systemScheme = useColorScheme();
  const fontScale = useWindowDimensions().fontScale * textScale;
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const theme = useMemo(
    () => ({
      isDark,
      colors: isDark ? COLORS.dark : COLORS.light,
      textScale,
      fontScale,
      isLargeText: fontScale >= LARGE_TEXT_SCALE,
    }),
    [isDark, textScale, fontScale],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme() {
  return use(ThemeContext);
}
