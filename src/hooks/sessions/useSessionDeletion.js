import { useTranslation } from 'react-i18next';
import { useFeedback } from '../useFeedback.js';
import { useGoBack } from '../useGoBack.js';
import { useServices } from '../useServices.js';

/** Returns a handler that confirms, leaves the session's screen and deletes the session. */
export function useSessionDeletion(sessionId) {
  const { t } = useTranslation();
  const { sessions } = useServices();
  const { confirm, showToast } = useFeedback();
  const goBack = useGoBack();
  return async () => {
    const isConfirmed = await confirm({
      title: t('sessions.deletion.title'),
      message: t('sessions.deletion.message'),
      confirmLabel: t('sessions.menu.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    goBack();
    await sessions.remove(sessionId);
    showToast({ message: t('sessions.deletion.done') });
  };
}
