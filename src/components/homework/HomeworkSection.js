import { useRouter } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../hooks/useRecords.js';
import { listOpenHomework, listSuggestedHomework } from '../../services/homework/homeworkLists.js';
import { ListGroup, ListRow, SectionHeader, SkeletonCard } from '../ui/index.js';
import { HomeworkRow } from './HomeworkRow.js';

const MAX_ROW_COUNT = 4;

function HomeworkSummary({ homework, sessions, onComplete, onAdd }) {
  const { t } = useTranslation();
  const router = useRouter();
  const openItems = useMemo(() => listOpenHomework(homework), [homework]);
  const count = useMemo(
    () => listSuggestedHomework(homework, sessions).length,
    [homework, sessions],
  );
  return (
    <ListGroup>
      {openItems.slice(0, MAX_ROW_COUNT).map((item) => (
        <HomeworkRow key={item.id} item={item} onComplete={onComplete} />
      ))}
      {openItems.length === 0 && (
        <ListRow
          icon="leaf-outline"
          title={t('homework.nothingOpen')}
          subtitle={t('homework.nothingOpenHint')}
          onPress={onAdd}
        />
      )}
      {homework.length > 0 && (
        <ListRow
          icon="list-outline"
          title={t('homework.all')}
          value={count > 0 ? t('homework.suggestionCount', { count }) : undefined}
          onPress={() => router.push('/homework')}
        />
      )}
    </ListGroup>
  );
}

/** The open homework on Home, soonest first. */
export function HomeworkSection({ sessions, onComplete }) {
  const { t } = useTranslation();
  const router = useRouter();
  const homework = useRecords('homework');
  const openEditor = () => router.push('/homework/edit');
  return (
    <>
      <SectionHeader
        title={t('homework.title')}
        action={{ label: t('common.add'), 'aria-label': t('homework.add'), onPress: openEditor }}
      />
      {homework ? (
        <HomeworkSummary
          homework={homework}
          sessions={sessions}
          onComplete={onComplete}
          onAdd={openEditor}
        />
      ) : (
        <SkeletonCard />
      )}
    </>
  );
}
