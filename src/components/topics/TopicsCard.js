import { useRouter } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useTopicJournal } from '../../hooks/topics/useTopicJournal.js';
import { layOutTopicCircles } from '../../services/topics/topicCircles.js';
import { selectFeaturedTopics } from '../../services/topics/topicCounts.js';
import { SPACING } from '../../theme/metrics.js';
import { SkeletonCard, Text } from '../ui/index.js';
import { EmptyTopicsCard } from './EmptyTopicsCard.js';
import { TopicCircles } from './TopicCircles.js';
import { TopicsCardFrame, useCanvasWidth } from './TopicsCardFrame.js';

const CANVAS_HEIGHT = 284;

/** By topic count. So few circles settle in one row, and would leave a full canvas empty. */
const SPARSE_CANVAS_HEIGHTS = { 1: 148, 2: 148, 3: 216 };

function FeaturedTopicsCard({ period, topicCounts }) {
  const { t } = useTranslation();
  const router = useRouter();
  const isMotionReduced = useReducedMotion();
  const width = useCanvasWidth();
  const height = SPARSE_CANVAS_HEIGHTS[topicCounts.length] ?? CANVAS_HEIGHT;
  const circles = useMemo(
    () => layOutTopicCircles({ topicCounts, width, height }),
    [topicCounts, width, height],
  );
  const periodLabel = t(`explore.periods.${period}`);
  return (
    <TopicsCardFrame
      subtitle={isMotionReduced ? periodLabel : t('explore.card.tiltHint', { period: periodLabel })}
      action={{
        label: t('common.seeAll'),
        'aria-label': t('explore.card.seeAll'),
        onPress: () => router.push(`/topics?period=${period}`),
      }}
      canvas={<TopicCircles circles={circles} width={width} height={height} />}
    >
      {height < CANVAS_HEIGHT && (
        <Text variant="caption" color="textSecondary" align="center" style={styles.note}>
          {t('explore.card.growing')}
        </Text>
      )}
    </TopicsCardFrame>
  );
}

/** The tumbling topic circles on Explore. */
export function TopicsCard() {
  const journal = useTopicJournal();
  const featured = useMemo(() => journal && selectFeaturedTopics(journal), [journal]);
  if (!featured) return <SkeletonCard lineWidths={['36%', '52%']} blockHeight={CANVAS_HEIGHT} />;
  return featured.topicCounts.length === 0 ? (
    <EmptyTopicsCard />
  ) : (
    <FeaturedTopicsCard {...featured} />
  );
}

const styles = StyleSheet.create({
  note: { marginTop: SPACING.sm },
});
