import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useDateFormat } from '../../hooks/useDateFormat.js';
import { SPACING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { Card, Icon, Text } from '../ui/index.js';

const HALO_SIZE = 120;
const HALO_RINGS = [
  { r: 60, opacity: 0.18 },
  { r: 49, opacity: 0.3 },
  { r: 38, opacity: 1 },
];
const PERIOD_TYPE = { maxScale: 1.4 };

function PeriodCount({ period, count }) {
  const { t } = useTranslation();
  const periodLabel = t(`explore.periods.${period}`);
  return (
    <View
      accessible
      aria-label={t('explore.topics.topicCount', { name: periodLabel, count })}
      style={styles.period}
    >
      <Text variant="heading" align="center">
        {count}
      </Text>
      <Text variant="caption" typography={PERIOD_TYPE} color="textSecondary" align="center">
        {periodLabel}
      </Text>
    </View>
  );
}

/** The name and colour of `topic`, with `periodCounts` and `firstMentionAt` of useTopicDetail. */
export function TopicSummaryCard({ topic, periodCounts, firstMentionAt }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useDateFormat();
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.halo}>
        <Svg width={HALO_SIZE} height={HALO_SIZE} style={StyleSheet.absoluteFill}>
          {HALO_RINGS.map((ring) => (
            <Circle key={ring.r} cx="50%" cy="50%" fill={topic.color} {...ring} />
          ))}
        </Svg>
        <View>
          <Icon name="chatbubbles-outline" size={34} color="onPastel" />
        </View>
      </View>
      <Text variant="title" align="center">
        {topic.name}
      </Text>
      {firstMentionAt && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('explore.topic.since', { date: formatDate(firstMentionAt) })}
        </Text>
      )}
      <View style={[styles.periods, { borderColor: colors.border }]}>
        {periodCounts.map((periodCount) => (
          <PeriodCount key={periodCount.period} {...periodCount} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  halo: {
    width: HALO_SIZE,
    height: HALO_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: SPACING.xs,
  },
  periods: { flexDirection: 'row', borderTopWidth: 1, marginTop: 14, paddingTop: SPACING.md },
  period: { flex: 1 },
});
