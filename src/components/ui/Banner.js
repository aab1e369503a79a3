import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

/** A banner can sit in a fixed header, where it must leave room for the content. */
const BANNER_TYPE = { maxScale: 1.5 };

const TONES = {
  warning: { background: 'warningSurface', icon: 'warning', text: 'warning' },
  info: { background: 'surface', icon: 'primary', text: 'textSecondary' },
  muted: { background: 'surfaceMuted', icon: 'primary', text: 'textSecondary' },
};

/** A notice in the flow of a screen. `action` is `{ label, onPress }`. */
export function Banner({
  tone = 'warning',
  icon = 'alert-circle-outline',
  title,
  message,
  action,
}) {
  const { colors } = useTheme();
  const toneColors = TONES[tone];
  return (
    <View
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[toneColors.background] }]}
    >
      <Icon name={icon} color={toneColors.icon} />
      <View style={styles.text}>
        {title && (
          <Text
            variant="label"
            typography={BANNER_TYPE}
            color={tone === 'warning' ? 'warning' : 'textPrimary'}
          >
            {title}
          </Text>
        )}
        {message && (
          <Text variant="caption" typography={BANNER_TYPE} color={toneColors.text}>
            {message}
          </Text>
        )}
        {action && <Button variant="text" isCompact style={styles.action} {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: 10,
    borderRadius: RADIUS.medium,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1, gap: 2, justifyContent: 'center' },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'flex-start',
    marginBottom: -10,
    marginTop: -6,
  },
});
