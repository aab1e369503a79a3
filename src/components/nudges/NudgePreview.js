import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDateFormat } from '../../hooks/useDateFormat.js';
import { getNudgeText } from '../../services/nudges/nudgeText.js';
import { RADIUS, SPACING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { HeroCard, IconBadge, Text } from '../ui/index.js';

/** A lock screen at `localTime`, showing an example nudge in `nudgeStyle`. */
export function NudgePreview({ nudgeStyle, localTime }) {
  const { t } = useTranslation();
  const { colors, isLargeText } = useTheme();
  const { formatTime } = useDateFormat();
  const text = getNudgeText({ type: 'homework', text: t('nudges.preview.homework') }, nudgeStyle);
  return (
    <HeroCard
      accessible
      role="img"
      aria-label={t('nudges.preview.label', text)}
      style={styles.screen}
    >
      <Text variant="heading" color="onHero" align="center">
        {formatTime(localTime)}
      </Text>
      <View style={[styles.notification, { backgroundColor: colors.surface }]}>
        {!isLargeText && <IconBadge icon="notifications" pastel="lavender" size={36} />}
        <View style={styles.text}>
          <Text variant="label">{text.title}</Text>
          <Text variant="caption" color="textSecondary">
            {text.body}
          </Text>
        </View>
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  screen: { padding: SPACING.md, paddingTop: SPACING.lg, gap: SPACING.md },
  notification: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 78,
    borderRadius: RADIUS.large,
    padding: SPACING.md,
  },
  text: { flex: 1 },
});
