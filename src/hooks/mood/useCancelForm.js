import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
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
  const isFocused = useIsFocused();

  async function confirmDiscard() {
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
  }

  const handleBack = useEffectEvent(confirmDiscard);
  useEffect(() => {
    if (hasUnsavedNote && isFocused) return backButton.intercept(() => handleBack());
  }, [backButton, hasUnsavedNote, isFocused]);

  return hasUnsavedNote ? confirmDiscard : goBack;
}
