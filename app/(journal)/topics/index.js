import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyTopicList } from '../../../src/components/topics/EmptyTopicList.js';
import { TopicRow } from '../../../src/components/topics/TopicRow.js';
import {
  ListScreen,
  ScreenHeader,
  SegmentedControl,
  SkeletonCard,
} from '../../../src/components/ui/index.js';
import { useTopicJournal } from '../../../src/hooks/topics/useTopicJournal.js';
import { useRefresh } from '../../../src/hooks/useRefresh.js';
import { countTopics, TOPIC_PERIODS } from '../../../src/services/topics/topicCounts.js';

export default function TopicsRoute() {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const [period, setPeriod] = useState(
    TOPIC_PERIODS.includes(params.period) ? params.period : 'month',
  );
  const journal = useTopicJournal();
  const refresh = useRefresh();
  const topicCounts = useMemo(
    () => (journal ? countTopics({ ...journal, period }) : []),
    [journal, period],
  );

  return (
    <ListScreen
      header={<ScreenHeader title={t('explore.topics.title')} />}
      refresh={refresh}
      data={topicCounts}
      renderItem={({ item }) => <TopicRow topic={item} maxCount={topicCounts[0].count} />}
      ListEmptyComponent={
        journal ? (
          <EmptyTopicList journal={journal} period={period} onChangePeriod={setPeriod} />
        ) : (
          <SkeletonCard />
        )
      }
    >
      <SegmentedControl
        options={TOPIC_PERIODS.map((value) => ({ value, label: t(`explore.periods.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
    </ListScreen>
  );
}
