import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { Card, Icon, Text } from '../ui/index.js';

const BADGE_SIZE = 48;
const COUNT_TYPE = { maxScale: 1.2 };
const NAME_TYPE = { maxScale: 1.6 };

/** One item of `countTopics`. Its bar is full at `maxCount`. */
export function TopicRow({ topic, maxCount }) {
  const { t } = useTranslation();
  const { colors, isLargeText } = useTheme();
  const router = useRouter();
  const { name, color, count } = topic;
  const sources = ['sessionCount', 'reflectionCount']
    .filter((field) => topic[field] > 0)
    .map((field) => t(`explore.topics.${field}`, { count: topic[field] }));
  return (
    <Card
      aria-label={[t('explore.topics.topicCount', { name, count }), ...sources].join(', ')}
      onPress={() => router.push(`/topics/${topic.id}`)}
      style={styles.card}
    >
      <View style={[styles.badge, { backgroundColor: color }]}>
        <Text variant="bodyStrong" typography={COUNT_TYPE} color="onPastel">
          {count}
        </Text>
      </View>
      <View style={styles.text}>
        <Text variant="bodyStrong" typography={NAME_TYPE} numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {sources.join(isLargeText ? '\n' : ' · ')}
        </Text>
        <View style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
          <View
            style={[styles.bar, { backgroundColor: color, width: `${(100 * count) / maxCount}%` }]}
          />
        </View>
      </View>
      {!isLargeText && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: 14 },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: BADGE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1 },
  track: { height: 6, borderRadius: RADIUS.pill, marginTop: SPACING.sm },
  bar: { height: '100%', minWidth: 6, borderRadius: RADIUS.pill },
});
