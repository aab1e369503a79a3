import { useTranslation } from 'react-i18next';
import { Banner, SectionHeader, SkeletonCard } from '../ui/index.js';
import { AudioNotice } from './AudioNotice.js';
import { BlockedNotice } from './BlockedNotice.js';
import { ProcessingCard } from './ProcessingCard.js';
import { SessionScreen } from './SessionScreen.js';

const AWAITING_STATUSES = ['waitingForNetwork', 'uploading', 'transcribing', 'analyzing'];

export function ProcessingView({ session, progress }) {
  const { t } = useTranslation();
  const { status, hasAudio } = progress;
  const isWaitingForOtherPhone = !hasAudio && ['recording', 'uploading'].includes(status);
  return (
    <SessionScreen session={session} progress={progress}>
      <BlockedNotice sessionId={session.id} progress={progress} />
      <ProcessingCard progress={progress} />
      {status === 'waitingForNetwork' && (
        <Banner icon="cloud-offline-outline" title={t('sessions.status.waitingForNetwork')} />
      )}
      {isWaitingForOtherPhone && (
        <Banner icon="phone-portrait-outline" message={t('sessions.waitingForOtherPhone')} />
      )}
      {hasAudio && <AudioNotice progress={progress} />}
      {AWAITING_STATUSES.includes(status) && (
        <>
          <SectionHeader title={t('sessions.moments.title')} />
          <SkeletonCard />
          <SkeletonCard />
        </>
      )}
    </SessionScreen>
  );
}
