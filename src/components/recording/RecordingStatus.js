import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { Icon, Text } from '../ui/index.js';

export const STATUS_APPEARANCES = {
  recording: { icon: 'ellipse', iconSize: 10, color: 'recording' },
  paused: { icon: 'pause', iconSize: 14, color: 'textSecondary' },
  interrupted: { icon: 'alert-circle', iconSize: 16, color: 'warning' },
};

export function RecordingStatus({ status }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { icon, iconSize, color } = STATUS_APPEARANCES[status];
  return (
    <View aria-live="polite" style={[styles.pill, { backgroundColor: colors.surface }]}>
      <Icon name={icon} size={iconSize} color={color} />
      <Text variant="label" color={color} typography={{ maxScale: 1.5 }}>
        {t(`recording.status.${status}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: RADIUS.pill,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm - 2,
  },
});
