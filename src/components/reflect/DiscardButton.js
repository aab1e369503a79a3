import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAction } from '../../hooks/useAction.js';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { IconButton } from '../ui/index.js';

export function DiscardButton({ editor }) {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const goBack = useGoBack();
  const hasDraft = useStore(editor.store, (state) => state.hasDraft);
  const [discard] = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('reflect.editor.discardTitle'),
      message: t('reflect.editor.discardMessage'),
      confirmLabel: t('reflect.editor.discardConfirm'),
      cancelLabel: t('reflect.editor.keepWriting'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await editor.discard();
    goBack();
  });
  return (
    <IconButton
      icon="trash-outline"
      label={t('reflect.editor.discard')}
      color="textSecondary"
      isDisabled={!hasDraft}
      onPress={discard}
    />
  );
}
