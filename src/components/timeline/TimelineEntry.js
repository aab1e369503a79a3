import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDateFormat } from '../../hooks/useDateFormat.js';
import { SPACING } from '../../theme/metrics.js';
import { formatDuration } from '../../utils/formatting.js';
import { getSourceLink } from '../recap/sourceLinks.js';
import { Card, Chip, Text } from '../ui/index.js';
import { TimelineTrack } from './TimelineTrack.js';

const MAX_CHIP_COUNT = 3;
const TITLE_TYPE = { maxScale: 1.7 };

function getTitle({ type, text, collection, count }, t) {
  if (type === 'milestone') return t(`explore.timeline.milestones.${collection}`, { count });
  if (type === 'insight') return t('explore.timeline.quote', { text });
  return text ?? t('explore.timeline.untitledSession');
}

/** One entry of `buildTimeline`. It opens the entry's source. */
export function TimelineEntry({ entry }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDate } = useDateFormat();
  const { type, at, record, topics = [] } = entry;
  const title = getTitle(entry, t);
  const details = [formatDate(at), t(`explore.timeline.types.${type}`)];
  if (type === 'session' && record.durationSec > 0)
    details.push(formatDuration(record.durationSec));
  const shownTopics = topics.slice(0, MAX_CHIP_COUNT);

  return (
    <TimelineTrack type={type}>
      <Card
        aria-label={[...details, title, ...shownTopics.map(({ name }) => name)].join(', ')}
        onPress={() => router.push(getSourceLink(entry))}
        style={styles.card}
      >
        <Text variant="caption" color="textSecondary">
          {details.join(' · ')}
        </Text>
        <Text variant="bodyStrong" typography={TITLE_TYPE} numberOfLines={6}>
          {title}
        </Text>
        {shownTopics.length > 0 && (
          <View style={styles.topics}>
            {shownTopics.map(({ id, name, color }) => (
              <Chip key={id} label={name} pastelColor={color} />
            ))}
          </View>
        )}
      </Card>
    </TimelineTrack>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: 14 },
  topics: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: SPACING.sm },
});
