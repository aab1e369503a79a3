import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../useAction.js';
import { useDoubleTapGuard } from '../useDoubleTapGuard.js';
import { useFeedback } from '../useFeedback.js';
import { useServices } from '../useServices.js';

/** `completionCount` grows with each completed item, and is the prop of Confetti. */
export function useHomeworkCompletion() {
  const { t } = useTranslation();
  const { homework, haptics } = useServices();
  const { showToast } = useFeedback();
  const [completionCount, setCompletionCount] = useState(0);
  const [reopenItem] = useAction(homework.reopen);

  async function saveCompletion(item) {
    await homework.complete(item);
    haptics.play('success');
    setCompletionCount((count) => count + 1);
  }

  const [completeItem] = useAction(saveCompletion);
  const [completeAndOfferUndo] = useAction(async (item) => {
    await saveCompletion(item);
    const action = { label: t('common.undo'), onPress: () => reopenItem(item) };
    showToast({ message: t('homework.celebration'), action });
  });
  const completeItemWithToast = useDoubleTapGuard(completeAndOfferUndo);
  return { completionCount, completeItem, completeItemWithToast, reopenItem };
}
