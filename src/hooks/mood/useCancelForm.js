import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../useFeedback.js';
import { useGoBack } from '../useGoBack.js';
import { useServices } from '../useServices.js';

/** Returns the handler of Cancel. It and Android's Back ask before an unsaved note is discarded. */
export function useCancelForm({ hasUnsavedNote, removeDraft }) {
  const { t } = useTranslation();
  const { backButton } = useServices();
  const { confirm } = useFeedback();
  const goBack = useGoBack();

  const confirmDiscard = useCallback(async () => {
    const isConfirmed = await confirm({
      title: t('mood.form.discard.title'),
      message: t('mood.form.discard.message'),
      confirmLabel: t('mood.form.discard.confirm'),
      cancelLabel: t('mood.form.discard.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeDraft();
    goBack();
  }, [confirm, goBack, removeDraft, t]);

  useFocusEffect(
    useCallback(
      () => (hasUnsavedNote ? backButton.intercept(confirmDiscard) : undefined),
      [backButton, confirmDiscard, hasUnsavedNote],
    ),
  );
  return hasUnsavedNote ? confirmDiscard : goBack;
}
