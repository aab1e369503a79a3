import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction.js';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useNow } from '../../hooks/useNow.js';
import { useServices } from '../../hooks/useServices.js';
import { canFinishWithoutAudio } from '../../services/sessions/sessionProgress.js';
import { Button } from '../ui/index.js';
import { NoticeCard } from './NoticeCard.js';

/** Explains a session whose remaining audio is on another phone, and can finish it without that. */
export function OtherPhoneNotice({ session, progress }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'sessions.otherPhone' });
  const { sessions } = useServices();
  const { confirm } = useFeedback();
  const canFinish = canFinishWithoutAudio({ session, progress, now: useNow() });
  const [finishSession, isFinishing] = useAction(async () => {
    const isConfirmed = await confirm(t('confirmation', { returnObjects: true }));
    if (isConfirmed) await sessions.finishWithoutAudio(session.id);
  });
  if (!canFinish && !['recording', 'uploading'].includes(progress.status)) return null;

  return (
    <NoticeCard icon="phone-portrait" pastel="blue" title={t('title')} message={t('message')}>
      {canFinish && (
        <Button
          label={t('finish')}
          variant="muted"
          isLoading={isFinishing}
          onPress={finishSession}
        />
      )}
    </NoticeCard>
  );
}
