import { Text as NativeText } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider.js';
import { useTypography } from '../../theme/useTypography.js';

const HEADING_VARIANTS = ['display', 'title', 'sectionLabel'];

/**
 * `variant` is a key of TYPOGRAPHY and `color` a key of the theme's colours. `typography`
 * overrides `fontSize`, `lineHeight` or `maxScale`, and still follows the user's text size.
 */
export function Text({
  variant = 'body',
  color = 'textPrimary',
  align,
  typography,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const { style: fontStyle, maxFontSizeMultiplier } = useTypography(variant, typography);
  return (
    <NativeText
      role={HEADING_VARIANTS.includes(variant) ? 'heading' : undefined}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[fontStyle, { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
