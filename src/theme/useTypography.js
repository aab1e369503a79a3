import { TYPOGRAPHY } from './metrics.js';
import { useTheme } from './ThemeProvider.js';

/**
 * Returns the `style` and `maxFontSizeMultiplier` of a text variant. The app's text size and the
 * phone's multiply, up to `maxScale` in total. `overrides` replaces values of the variant.
 */
export function useTypography(variant, overrides) {
  const { textScale } = useTheme();
  const { fontSize, lineHeight, maxScale, ...style } = { ...TYPOGRAPHY[variant], ...overrides };
  const scale = Math.min(textScale, maxScale);
  return {
    style: { ...style, fontSize: fontSize * scale, lineHeight: lineHeight * scale },
    maxFontSizeMultiplier: maxScale / scale,
  };
}
