import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';
import { useAction } from './useAction.js';
import { useFeedback } from './useFeedback.js';
import { useGoBack } from './useGoBack.js';

function useDiscardConfirmation() {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  return () =>
    confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
}

/** Returns a handler that asks about unsaved text, then awaits `onDiscard` and leaves the screen. */
export function useDiscardPrompt(onDiscard) {
  const confirmDiscard = useDiscardConfirmation();
  const goBack = useGoBack();
  const [promptToDiscard] = useAction(async () => {
    if (!(await confirmDiscard())) return;
    await onDiscard?.();
    goBack();
  });
  return promptToDiscard;
}

/** While `hasUnsavedText`, asks before any button or gesture leaves the screen. */
export function useDiscardGuard(hasUnsavedText) {
  const confirmDiscard = useDiscardConfirmation();
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedText, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}
