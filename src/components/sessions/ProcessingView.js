import { useTranslation } from 'react-i18next';
import { Banner, SectionHeader, SkeletonCard } from '../ui/index.js';
import { AudioNotice } from './AudioNotice.js';
import { BlockedNotice } from './BlockedNotice.js';
import { OtherPhoneNotice } from './OtherPhoneNotice.js';
import { ProcessingCard } from './ProcessingCard.js';
import { SessionScreen } from './SessionScreen.js';

const AWAITING_STATUSES = ['waitingForNetwork', 'uploading', 'transcribing', 'analyzing'];

export function ProcessingView({ session, progress }) {
  const { t } = useTranslation();
  const { status, hasAudio } = progress;
  return (
    <SessionScreen session={session} progress={progress}>
      <BlockedNotice sessionId={session.id} progress={progress} />
      {!hasAudio && <OtherPhoneNotice session={session} progress={progress} />}
      <ProcessingCard progress={progress} />
      {status === 'waitingForNetwork' && (
        <Banner icon="cloud-offline-outline" title={t('sessions.status.waitingForNetwork')} />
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
