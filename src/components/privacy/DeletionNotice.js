import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useServices } from '../../hooks/useServices.js';

/** Says once that the account is gone. It lives above the screens, which close with the account. */
export function DeletionNotice() {
  const { t } = useTranslation();
  const { accountDeletion } = useServices();
  const router = useRouter();
  const { choose } = useFeedback();
  const notice = useStore(accountDeletion.store, (state) => state.notice);
  useEffect(() => {
    if (notice === null) return;
    accountDeletion.dismissNotice();
    // A refused request has opened sign-in with the deleted account's address.
    router.dismissTo('/welcome');
    choose({
      title: t('privacy.deletion.notices.title'),
      message: t(`privacy.deletion.notices.${notice}`),
      cancelLabel: t('common.close'),
    });
  }, [notice, accountDeletion, router, choose, t]);
  return null;
}
