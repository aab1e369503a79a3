import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useTopicDetail } from '../../hooks/topics/useTopicDetail.js';
import { useRefresh } from '../../hooks/useRefresh.js';
import { ReflectionCard } from '../reflect/ReflectionCard.js';
import { MonthHeader } from '../timeline/MonthHeader.js';
import {
  EmptyState,
  IconButton,
  ListScreen,
  Screen,
  ScreenHeader,
  SkeletonCard,
} from '../ui/index.js';
import { TopicSessionCard } from './TopicSessionCard.js';
import { TopicSummaryCard } from './TopicSummaryCard.js';

function TopicDetailRow({ topic, row: { monthStartDate, sourceType, record, mentionIds } }) {
  if (monthStartDate) return <MonthHeader monthStartDate={monthStartDate} />;
  if (sourceType === 'reflection') return <ReflectionCard reflection={record} />;
  return <TopicSessionCard topic={topic} session={record} mentionIds={mentionIds} />;
}

/** A topic with its sessions and reflections. `topic` is undefined while it loads. */
export function TopicDetail({ topic }) {
  const { t } = useTranslation();
  const router = useRouter();
  const refresh = useRefresh();
  const detail = useTopicDetail(topic?.id);
  const renameButton = topic && (
    <IconButton
      icon="pencil-outline"
      label={t('explore.rename.title')}
      onPress={() => router.push(`/rename-topic?id=${topic.id}`)}
    />
  );
  const header = <ScreenHeader title={t('explore.topic.title')} trailing={renameButton} />;

  if (!topic || !detail) {
    return (
      <Screen header={header}>
        <SkeletonCard lineWidths={['40%']} blockHeight={200} />
        <SkeletonCard />
      </Screen>
    );
  }
  const { rows, ...summary } = detail;
  return (
    <ListScreen
      header={header}
      refresh={refresh}
      data={rows}
      getItemType={(row) => row.sourceType ?? 'month'}
      renderItem={({ item }) => <TopicDetailRow topic={topic} row={item} />}
      ListEmptyComponent={
        <EmptyState
          icon="leaf"
          pastel="mint"
          title={t('explore.topic.emptyTitle')}
          message={t('explore.topic.emptyMessage')}
          action={{ label: t('explore.write'), onPress: () => router.push('/reflection/new') }}
        />
      }
    >
      <TopicSummaryCard topic={topic} {...summary} />
    </ListScreen>
  );
}
