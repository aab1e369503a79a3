import { useTranslation } from 'react-i18next';
import { useAction } from './useAction.js';
import { useFeedback } from './useFeedback.js';
import { useGoBack } from './useGoBack.js';

/** Returns a handler that asks about unsaved text, then awaits `onDiscard` and leaves the screen. */
export function useDiscardPrompt(onDiscard) {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const goBack = useGoBack();
  const [promptToDiscard] = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await onDiscard?.();
    goBack();
  });
  return promptToDiscard;
}
