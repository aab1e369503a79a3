import { sortNewestFirst } from 'afterword-functions/domain/sorting';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { StorageSummary } from '../../../src/components/sessions/StorageSummary.js';
import { StoredAudioRow } from '../../../src/components/sessions/StoredAudioRow.js';
import {
  EmptyState,
  ListScreen,
  Screen,
  ScreenHeader,
  SectionHeader,
  SkeletonCard,
} from '../../../src/components/ui/index.js';
import { useAction } from '../../../src/hooks/useAction.js';
import { useFeedback } from '../../../src/hooks/useFeedback.js';
import { useRecords } from '../../../src/hooks/useRecords.js';
import { useServices } from '../../../src/hooks/useServices.js';

export default function StorageRoute() {
  const { t } = useTranslation();
  const { localRecordings, sessions } = useServices();
  const { confirm, showToast } = useFeedback();
  const recordings = useStore(localRecordings.store, (state) => state.recordings);
  const allSessions = useRecords('sessions');
  const byteCounts = new Map(recordings.map(({ id, byteCount }) => [id, byteCount]));
  const storedSessions = sortNewestFirst(
    (allSessions ?? []).filter(({ id }) => byteCounts.has(id)),
    'recordedAt',
  );
  const readySessions = storedSessions.filter(({ status }) => status === 'ready');
  const header = <ScreenHeader title={t('sessions.storage.title')} />;

  const [deleteAudio] = useAction(async (targetSessions) => {
    const isConfirmed = await confirm({
      title: t('sessions.storage.confirmTitle', { count: targetSessions.length }),
      message: t('sessions.storage.confirmMessage'),
      confirmLabel: t('sessions.storage.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    for (const { id } of targetSessions) await sessions.removeAudio(id);
    showToast({ message: t('sessions.storage.deleted') });
  });

  if (recordings.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="phone-portrait"
          title={t('sessions.storage.emptyTitle')}
          message={t('sessions.storage.emptyMessage')}
        />
      </Screen>
    );
  }
  const deleteAllAction = {
    label: t('sessions.storage.deleteAll'),
    onPress: () => deleteAudio(readySessions),
  };
  return (
    <ListScreen
      header={header}
      data={storedSessions}
      renderItem={({ item }) => (
        <StoredAudioRow
          session={item}
          byteCount={byteCounts.get(item.id)}
          onDelete={() => deleteAudio([item])}
        />
      )}
    >
      <StorageSummary recordings={recordings} />
      <SectionHeader
        title={t('sessions.storage.recordings')}
        action={readySessions.length > 1 ? deleteAllAction : undefined}
      />
      {allSessions === undefined && <SkeletonCard />}
    </ListScreen>
  );
}
