import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAction } from '../../hooks/useAction.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useServices } from '../../hooks/useServices.js';
import { getLossKinds } from '../../services/recovery/createRecovery.js';
import { NoticeCard } from '../sessions/NoticeCard.js';
import { Button, Text } from '../ui/index.js';
import { LossList } from './LossList.js';

const UNRECOVERABLE_KINDS = ['unsentChanges', 'audio', 'drafts', 'settings', 'appearance'];

function RecoveredList() {
  const { t } = useTranslation();
  const isRestored = useStore(useServices().sync.store, (state) => state.isRestored);
  const recordsByCollection = {
    sessions: useRecords('sessions'),
    reflections: useRecords('reflections'),
    moodEntries: useRecords('moodEntries'),
  };
  const counts = Object.entries(recordsByCollection)
    .filter(([, records]) => isRestored && records?.length > 0)
    .map(([name, records]) => t(`recovery.loss.counts.${name}`, { count: records.length }));
  const everything = t('recovery.loss.everything');
  return (
    <LossList
      label={t(isRestored ? 'recovery.loss.recovered' : 'recovery.loss.pending')}
      icon={isRestored ? 'checkmark-circle' : 'cloud-download-outline'}
      color={isRestored ? 'success' : 'primary'}
      lines={[counts.length > 0 ? `${everything}: ${counts.join(', ')}` : everything]}
    />
  );
}

/** Says what came back from the server after a loss of stored data, and what could not. */
export function LossCard() {
  const { t } = useTranslation();
  const { recovery, userPreferences } = useServices();
  const kinds = useStore(userPreferences.store, getLossKinds);
  const [dismiss] = useAction(() => recovery.dismiss());
  if (kinds === null) return null;

  const isKeyLost = kinds.includes('key');
  const extentKey = isKeyLost ? 'recovery.loss.all' : 'recovery.loss.some';
  const lostLines = UNRECOVERABLE_KINDS.filter((kind) => kinds.includes(kind)).map((kind) =>
    t([`${extentKey}.${kind}`, `recovery.loss.${kind}`]),
  );
  return (
    <NoticeCard
      icon={isKeyLost ? 'key-outline' : 'bandage-outline'}
      pastel="yellow"
      title={t(isKeyLost ? 'recovery.loss.keyTitle' : 'recovery.loss.title')}
      message={t(isKeyLost ? 'recovery.loss.keyMessage' : 'recovery.loss.message')}
    >
      {kinds.includes('records') && <RecoveredList />}
      {lostLines.length === 0 ? (
        <Text variant="label">{t('recovery.loss.nothingLost')}</Text>
      ) : (
        <LossList
          label={t('recovery.loss.lost')}
          icon="remove-circle-outline"
          color="warning"
          lines={lostLines}
        />
      )}
      <Button variant="muted" label={t('recovery.loss.dismiss')} onPress={dismiss} />
    </NoticeCard>
  );
}
