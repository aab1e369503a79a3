import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useServices } from '../../hooks/useServices.js';
import { NoticeCard } from '../sessions/NoticeCard.js';
import { Button, ProgressBar } from '../ui/index.js';

/** The bar shows a sliver from the start, so that it reads as progress. */
const MIN_FRACTION = 0.04;

function getMessageKey({ isOnline, canRetry, pulledCount }) {
  if (!isOnline) return 'offline';
  if (canRetry) return 'failed';
  return pulledCount === 0 ? 'starting' : 'count';
}

function RestoreProgress() {
  const { t } = useTranslation();
  const { sync } = useServices();
  const isOnline = useIsOnline();
  const { isSyncing, hasFailed, restoredFraction, pulledCount } = useStore(sync.store);
  const canRetry = isOnline && hasFailed && !isSyncing;
  const messageKey = getMessageKey({ isOnline, canRetry, pulledCount });
  return (
    <NoticeCard
      icon="cloud-download-outline"
      pastel="blue"
      title={t('recovery.restore.title')}
      message={t(`recovery.restore.${messageKey}`, { count: pulledCount })}
    >
      <ProgressBar
        fraction={Math.max(restoredFraction, MIN_FRACTION)}
        label={t('recovery.restore.progress')}
      />
      {canRetry && (
        <Button
          variant="muted"
          label={t('recovery.restore.retry')}
          onPress={() => sync.syncNow()}
        />
      )}
    </NoticeCard>
  );
}

/** Shows the first full pull of an existing journal, and nothing once it is complete. */
export function RestoreCard() {
  const isRestored = useStore(useServices().sync.store, (state) => state.isRestored);
  return isRestored ? null : <RestoreProgress />;
}
