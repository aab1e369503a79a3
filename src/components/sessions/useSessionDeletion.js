import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { useServices } from '../../hooks/useServices.js';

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
