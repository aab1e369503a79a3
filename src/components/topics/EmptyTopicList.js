import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { countTopics, TOPIC_PERIODS } from '../../services/topics/topicCounts.js';
import { EmptyState } from '../ui/index.js';

/** For a `period` without topics. It offers a period that has some, or else writing. */
export function EmptyTopicList({ journal, period, onChangePeriod }) {
  const { t } = useTranslation();
  const router = useRouter();
  const longerPeriod = TOPIC_PERIODS.find(
    (candidate) => countTopics({ ...journal, period: candidate }).length > 0,
  );
  const action = longerPeriod
    ? {
        label: t(`explore.topics.show.${longerPeriod}`),
        onPress: () => onChangePeriod(longerPeriod),
      }
    : { label: t('explore.write'), onPress: () => router.push('/reflection/new') };
  return (
    <EmptyState
      icon="chatbubbles"
      title={t(`explore.topics.emptyTitle.${period}`)}
      message={t('explore.topics.emptyMessage')}
      action={action}
    />
  );
}
