import { useRouter } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Confetti } from '../../../src/components/homework/Confetti.js';
import { HomeworkListItem } from '../../../src/components/homework/HomeworkListItem.js';
import {
  EmptyState,
  IconButton,
  ListScreen,
  Screen,
  ScreenHeader,
  SkeletonCard,
} from '../../../src/components/ui/index.js';
import { useHomeworkCompletion } from '../../../src/hooks/homework/useHomeworkCompletion.js';
import { useRecords } from '../../../src/hooks/useRecords.js';
import { useRefresh } from '../../../src/hooks/useRefresh.js';
import { listHomeworkRows } from '../../../src/services/homework/homeworkLists.js';

export default function HomeworkScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const homework = useRecords('homework');
  const sessions = useRecords('sessions');
  const { completionCount, completeItemWithToast } = useHomeworkCompletion();
  const rows = useMemo(
    () => homework && sessions && listHomeworkRows(homework, sessions),
    [homework, sessions],
  );
  const addAction = { label: t('homework.add'), onPress: () => router.push('/homework/edit') };
  const refresh = useRefresh();
  const header = (
    <ScreenHeader title={t('homework.title')} trailing={<IconButton icon="add" {...addAction} />} />
  );

  if (rows?.length === 0) {
    return (
      <Screen header={header} refresh={refresh}>
        <EmptyState
          icon="leaf"
          pastel="mint"
          title={t('homework.empty.title')}
          message={t('homework.empty.message')}
          action={addAction}
        />
      </Screen>
    );
  }
  return (
    <>
      <ListScreen
        header={header}
        refresh={refresh}
        data={rows ?? []}
        getItemType={(row) => row.status ?? 'section'}
        renderItem={({ item }) => (
          <HomeworkListItem row={item} onComplete={completeItemWithToast} />
        )}
        ListEmptyComponent={<SkeletonCard />}
      />
      <Confetti completionCount={completionCount} />
    </>
  );
}
