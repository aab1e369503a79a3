import { countFaces, getMostFrequentFace } from 'afterword-functions/domain/moodTrend';
import { useRouter } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCardWidth } from '../../hooks/mood/useCardWidth.js';
import { useToday } from '../../hooks/useNow.js';
import { useRecords } from '../../hooks/useRecords.js';
import { getDefaultPeriod, selectPeriodEntries } from '../../services/mood/moodHistory.js';
import { SPACING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { Card, SkeletonCard, Text } from '../ui/index.js';
import { FaceCircles } from './FaceCircles.js';
import { FaceRow } from './FaceRow.js';

const CANVAS_HEIGHT = 160;
const SUMMARY_WIDTH = 116;

function EmptyMoodCard() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Card onPress={() => router.push('/check-in')} style={styles.empty}>
      <View style={styles.summary}>
        <Text variant="heading">{t('mood.card.title')}</Text>
        <Text variant="caption" color="textSecondary">
          {t('mood.card.empty')}
        </Text>
      </View>
      <FaceRow />
      <Text variant="label" color="primary" align="center">
        {t('mood.checkIn.action')}
      </Text>
    </Card>
  );
}

function LoggedMoodCard({ entries }) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const router = useRouter();
  const today = useToday();
  const canvasWidth = useCardWidth() - (isLargeText ? 0 : SUMMARY_WIDTH);
  const { period, count, faceCounts } = useMemo(() => {
    const period = getDefaultPeriod({ entries, today });
    const periodEntries = selectPeriodEntries({ entries, period, today });
    return { period, count: periodEntries.length, faceCounts: countFaces(periodEntries) };
  }, [entries, today]);
  const topFace = getMostFrequentFace(faceCounts);
  const periodLabel = t(`mood.periods.${period}`);
  const faceLabels = faceCounts
    .filter((item) => item.count > 0)
    .map((item) => t('mood.faceCount', { ...item, face: t(`common.faces.${item.face}`) }));

  return (
    <Card
      aria-label={[t('mood.history.title'), periodLabel, ...faceLabels].join('. ')}
      onPress={() => router.push('/mood')}
      style={!isLargeText && styles.row}
    >
      <View style={[styles.summary, !isLargeText && styles.column]}>
        <Text variant="heading">{t('mood.card.title')}</Text>
        <Text variant="caption" color="textSecondary">
          {periodLabel}
        </Text>
        <Text variant="label" style={styles.section}>
          {t(topFace ? `mood.card.mostOften.${topFace}` : 'mood.card.mixed')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('mood.count', { count })}
        </Text>
        <Text variant="label" color="primary" style={styles.section}>
          {t('mood.card.open')}
        </Text>
      </View>
      <FaceCircles faceCounts={faceCounts} width={canvasWidth} height={CANVAS_HEIGHT} />
    </Card>
  );
}

/** The sized faces on Explore. It opens the mood history. */
export function MoodCard() {
  const entries = useRecords('moodEntries');
  if (entries === undefined) return <SkeletonCard lineWidths={['24%']} blockHeight={134} />;
  return entries.length === 0 ? <EmptyMoodCard /> : <LoggedMoodCard entries={entries} />;
}

const styles = StyleSheet.create({
  empty: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: 0 },
  summary: { gap: 2 },
  column: { width: SUMMARY_WIDTH },
  section: { marginTop: SPACING.md },
});
