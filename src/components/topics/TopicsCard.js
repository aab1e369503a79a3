import { useRouter } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';
import { useTopicJournal } from '../../hooks/topics/useTopicJournal.js';
import { layOutTopicCircles } from '../../services/topics/topicCircles.js';
import { selectFeaturedTopics } from '../../services/topics/topicCounts.js';
import { SkeletonCard } from '../ui/index.js';
import { EmptyTopicsCard } from './EmptyTopicsCard.js';
import { TopicCircles } from './TopicCircles.js';
import { TopicsCardFrame, useCanvasWidth } from './TopicsCardFrame.js';

const CANVAS_HEIGHT = 268;

/** This many circles settle in one row, so their canvas is lower. */
const SPARSE_TOPIC_COUNT = 3;
const SPARSE_CANVAS_HEIGHT = 196;

function FeaturedTopicsCard({ period, topicCounts }) {
  const { t } = useTranslation();
  const router = useRouter();
  const isMotionReduced = useReducedMotion();
  const width = useCanvasWidth();
  const height = topicCounts.length <= SPARSE_TOPIC_COUNT ? SPARSE_CANVAS_HEIGHT : CANVAS_HEIGHT;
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
    />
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
