import { getMoodTrend } from 'afterword-functions/domain/moodTrend';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDateFormat } from '../../hooks/useDateFormat.js';
import { SPACING } from '../../theme/metrics.js';
import { Card, MoodFace, Text } from '../ui/index.js';
import { MoodSparkline } from './MoodSparkline.js';

const MIN_DAY_COUNT = 3;
const CHART_HEIGHT = 116;
const AXIS_FACES = ['great', 'okay', 'awful'];
const AXIS_TYPE = { fontSize: 12, lineHeight: 16, maxScale: 1.2 };

/** The trend line of `entries`, with a finding when the data supports one. */
export function MoodTrendCard({ period, entries }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const { days, direction } = useMemo(() => getMoodTrend(entries), [entries]);
  if (days.length < MIN_DAY_COUNT) return null;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text variant="sectionLabel" color="textSecondary">
          {t('mood.trend.title', { period: t(`mood.periods.${period}`) })}
        </Text>
        {direction && <Text variant="bodyStrong">{t(`mood.trend.${direction}`)}</Text>}
      </View>
      <View style={styles.chart}>
        <View style={styles.faceAxis}>
          {AXIS_FACES.map((face) => (
            <MoodFace key={face} face={face} size={20} />
          ))}
        </View>
        <View style={styles.plot}>
          <MoodSparkline days={days} height={CHART_HEIGHT} />
          <View aria-hidden style={styles.dateAxis}>
            {[days[0], days.at(-1)].map(({ localDate }) => (
              <Text key={localDate} variant="caption" typography={AXIS_TYPE} color="textSecondary">
                {formatDate(localDate)}
              </Text>
            ))}
          </View>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  header: { gap: 6 },
  chart: { flexDirection: 'row', gap: SPACING.sm },
  faceAxis: { height: CHART_HEIGHT, justifyContent: 'space-between' },
  plot: { flex: 1, gap: SPACING.xs },
  dateAxis: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
