import { CHUNK_DURATION_SEC } from 'afterword-functions/domain/limits';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction.js';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useServices } from '../../hooks/useServices.js';
import { formatOffset } from '../../utils/formatting.js';
import { Banner, Button } from '../ui/index.js';
import { NoticeCard } from './NoticeCard.js';

export function FailureCard({ sessionId, progress }) {
  const { t } = useTranslation();
  const { uploads } = useServices();
  const { confirm } = useFeedback();
  const isOnline = useIsOnline();
  const { failedChunkIndex, canSkipChunk } = progress;
  const offset = formatOffset(failedChunkIndex * CHUNK_DURATION_SEC);

  const [retryProcessing, isRetrying] = useAction(() =>
    uploads.retry(sessionId, { failedChunkIndex }),
  );
  const [skipChunk, isSkipping] = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('sessions.failure.skipTitle'),
      message: t('sessions.failure.skipMessage', { offset }),
      confirmLabel: t('common.continue'),
    });
    if (isConfirmed) await uploads.retry(sessionId, { failedChunkIndex, shouldSkip: true });
  });

  const cause = failedChunkIndex === null ? 'analysis' : 'chunk';
  return (
    <NoticeCard
      icon="alert"
      pastel="yellow"
      title={t('sessions.status.failed')}
      message={t(`sessions.failure.${cause}`, { offset })}
    >
      {!isOnline && <Banner icon="cloud-offline-outline" title={t('sessions.failure.offline')} />}
      <Button
        label={t('sessions.failure.retry')}
        icon="refresh"
        isDisabled={!isOnline}
        isLoading={isRetrying}
        onPress={retryProcessing}
      />
      {canSkipChunk && (
        <Button
          label={t('sessions.failure.skip')}
          variant="muted"
          isDisabled={!isOnline}
          isLoading={isSkipping}
          onPress={skipChunk}
        />
      )}
    </NoticeCard>
  );
}
