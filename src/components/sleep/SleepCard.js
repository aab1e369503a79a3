import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useToday } from '../../hooks/useNow.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useServices } from '../../hooks/useServices.js';
import { summarizeSleep } from '../../services/sleep/sleepSummary.js';
import { SPACING } from '../../theme/metrics.js';
import { formatDuration } from '../../utils/formatting.js';
import { Banner, Card, IconBadge, SkeletonCard, Text } from '../ui/index.js';
import { SleepBar } from './SleepBar.js';

/** A full bar is at least this long, so that a week of short nights looks short. */
const MIN_FULL_BAR_MINUTES = 9 * 60;

function EnabledSleepCard() {
  const { t } = useTranslation();
  const { sleep, healthStore } = useServices();
  const { days, hasFailed } = useStore(sleep.store);
  const moodEntries = useRecords('moodEntries');
  const today = useToday();
  const { nights, meanMinutes, finding } = useMemo(
    () => summarizeSleep({ sleepDays: days ?? [], moodEntries: moodEntries ?? [], today }),
    [days, moodEntries, today],
  );
  if (days === null && !hasFailed) return <SkeletonCard lineWidths={['24%']} blockHeight={160} />;

  const provider = t(`sleep.providers.${healthStore.provider}`);
  const maxMinutes = Math.max(
    MIN_FULL_BAR_MINUTES,
    ...nights.map((night) => night.minutesAsleep ?? 0),
  );
  const hasNights = meanMinutes !== null;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.title}>
          <Text role="heading" variant="heading">
            {t('sleep.title')}
          </Text>
          <Text variant="caption" color="textSecondary">
            {hasNights
              ? t('sleep.card.average', { duration: formatDuration(meanMinutes * 60) })
              : t('sleep.card.subtitle')}
          </Text>
        </View>
        <IconBadge icon="moon" pastel="lavender" />
      </View>
      {(hasNights || !hasFailed) && (
        <View style={styles.chart}>
          {nights.map((night) => (
            <SleepBar key={night.date} night={night} maxMinutes={maxMinutes} />
          ))}
        </View>
      )}
      {finding && <Text variant="label">{t(`sleep.card.findings.${finding}`)}</Text>}
      {!hasNights && !hasFailed && (
        <Text variant="caption" color="textSecondary">
          {t('sleep.card.empty', { provider })}
        </Text>
      )}
      {hasFailed && (
        <Banner
          message={t('sleep.card.failed', { provider })}
          action={{ label: t('common.retry'), onPress: sleep.refreshDays }}
        />
      )}
    </Card>
  );
}

/** The last seven nights beside mood. It renders nothing while the sleep switch is off. */
export function SleepCard() {
  const isEnabled = useStore(useServices().sleep.store, (state) => state.isEnabled);
  return isEnabled ? <EnabledSleepCard /> : null;
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  header: { flexDirection: 'row', gap: SPACING.md },
  title: { flex: 1, gap: 2 },
  chart: { flexDirection: 'row', marginHorizontal: -SPACING.xs },
});
