import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/index.js';
import { FailureCard } from './FailureCard.js';
import { NoticeCard } from './NoticeCard.js';

const NOTICES = {
  needsPlus: { icon: 'sparkles', pastel: 'lavender', href: '/paywall' },
  needsSignIn: { icon: 'key', pastel: 'yellow', href: '/sign-in' },
  recording: { icon: 'mic', pastel: 'peach', href: '/record' },
};

/** Shows what the user has to do before processing can finish, if anything. */
export function BlockedNotice({ sessionId, progress }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { status, hasAudio } = progress;
  if (status === 'failed') return <FailureCard sessionId={sessionId} progress={progress} />;
  if (!(status in NOTICES) || (status === 'recording' && !hasAudio)) return null;

  const { icon, pastel, href } = NOTICES[status];
  return (
    <NoticeCard
      icon={icon}
      pastel={pastel}
      title={t(`sessions.blocked.${status}.title`)}
      message={t(`sessions.blocked.${status}.message`)}
    >
      <Button label={t(`sessions.blocked.${status}.action`)} onPress={() => router.push(href)} />
    </NoticeCard>
  );
}
