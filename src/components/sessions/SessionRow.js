import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSessionProgress } from '../../hooks/sessions/useSessionProgress.js';
import { useSessionTitles } from '../../hooks/sessions/useSessionTitles.js';
import { useDateFormat } from '../../hooks/useDateFormat.js';
import { SPACING } from '../../theme/metrics.js';
import { formatDuration } from '../../utils/formatting.js';
import { Card, Chip, Icon, Text } from '../ui/index.js';
import { SessionStatus } from './SessionStatus.js';

const MAX_CHIP_COUNT = 3;
const TITLE_TYPE = { fontSize: 17, lineHeight: 24 };

/** A card that opens `session`. `topics` is its `[{ mention, topic }]`. */
export function SessionRow({ session, topics = [] }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatLongDate } = useDateFormat();
  const progress = useSessionProgress(session);
  const title = useSessionTitles()(session);
  const subtitle = t('sessions.dateAndDuration', {
    date: formatLongDate(session.recordedAt),
    duration: formatDuration(progress.durationSec),
  });
  const hiddenCount = topics.length - MAX_CHIP_COUNT;
  return (
    <Card
      aria-label={[title, subtitle, t(`sessions.status.${progress.status}`)].join(', ')}
      onPress={() => router.push(`/session/${session.id}`)}
      style={styles.card}
    >
      <View style={styles.header}>
        <View style={styles.text}>
          <Text variant="bodyStrong" typography={TITLE_TYPE} numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </View>
      {progress.status !== 'ready' && <SessionStatus progress={progress} />}
      {topics.length > 0 && (
        <View style={styles.topics}>
          {topics.slice(0, MAX_CHIP_COUNT).map(({ mention, topic }) => (
            <Chip key={mention.id} label={topic.name} pastelColor={topic.color} />
          ))}
          {hiddenCount > 0 && <Chip label={`+${hiddenCount}`} />}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
  topics: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
