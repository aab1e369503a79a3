import { ActivityIndicator, StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { HeroGradient } from './HeroGradient.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const BUTTON_RADIUS = 18;

/** Keys of the theme's colours. `primary` has the gradient in place of a background. */
const VARIANTS = {
  primary: { foreground: 'onHero' },
  secondary: { foreground: 'textPrimary', background: 'surface', border: 'border' },
  solid: { foreground: 'onPrimary', background: 'primary' },
  muted: { foreground: 'primary', background: 'surfaceMuted' },
  onHero: { foreground: 'primaryOnHero', background: 'surfaceOnHero' },
  destructive: { foreground: 'onHero', background: 'recordingFill' },
  apple: { foreground: 'onAppleButton', background: 'appleButton' },
  text: { foreground: 'primary' },
};

/** A full-width button, or with `isCompact` a pill as wide as its label. */
export function Button({
  label,
  icon,
  trailingIcon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  onPress,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const { foreground, background, border } = VARIANTS[variant];
  const borderRadius = isCompact ? RADIUS.pill : BUTTON_RADIUS;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      style={[
        styles.button,
        isCompact ? styles.compact : styles.full,
        { borderRadius, backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
        variant === 'text' && styles.text,
        style,
      ]}
      {...props}
    >
      {variant === 'primary' && <HeroGradient borderRadius={borderRadius} />}
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isLoading && (
        <Icon name={icon} size={isCompact ? 17 : 20} color={foreground} style={styles.icon} />
      )}
      <Text
        variant={isCompact || variant === 'text' ? 'label' : 'bodyStrong'}
        typography={{ maxScale: 1.7 }}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && (
        <Icon name={trailingIcon} size={17} color={foreground} style={styles.icon} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  full: { minHeight: 54, paddingHorizontal: SPACING.lg },
  compact: { minHeight: MIN_TARGET_SIZE, maxWidth: '100%', paddingHorizontal: SPACING.lg },
  text: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE, paddingHorizontal: 0 },
  icon: { position: 'relative' },
  label: { flexShrink: 1 },
});
