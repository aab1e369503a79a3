import { CHUNK_DURATION_SEC } from 'afterword-functions/domain/limits';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { formatOffset } from '../../utils/formatting.js';
import { Banner, EmptyState, SkeletonCard, Text } from '../ui/index.js';

/** What stands above the lines of a transcript, or in their place. */
export function TranscriptStatus({ session, transcript }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (transcript.segments === undefined) return <SkeletonCard blockHeight={160} />;
  if (transcript.segments === null) {
    return (
      <EmptyState
        icon={isOnline ? 'document-text' : 'cloud-offline'}
        title={t('sessions.transcript.unavailableTitle')}
        message={t(isOnline ? 'sessions.transcript.failed' : 'sessions.transcript.offline')}
        action={isOnline ? { label: t('common.retry'), onPress: transcript.reload } : undefined}
      />
    );
  }
  const { skippedChunkIndexes } = session;
  return (
    <>
      {skippedChunkIndexes.length > 0 && (
        <Banner
          message={t('sessions.transcript.skipped', {
            count: skippedChunkIndexes.length,
            offset: formatOffset(Math.min(...skippedChunkIndexes) * CHUNK_DURATION_SEC),
          })}
        />
      )}
      <Text variant="caption" color="textSecondary">
        {t('sessions.transcript.caption')}
      </Text>
    </>
  );
}
