import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt.js';
import { IconButton } from '../ui/index.js';

export function DiscardButton({ editor }) {
  const { t } = useTranslation();
  const hasDraft = useStore(editor.store, (state) => state.hasDraft);
  const promptToDiscard = useDiscardPrompt(editor.discard);
  return (
    <IconButton
      icon="trash-outline"
      label={t('reflect.editor.discard')}
      color="textSecondary"
      isDisabled={!hasDraft}
      onPress={promptToDiscard}
    />
  );
}
