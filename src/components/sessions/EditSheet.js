import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction.js';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { useServices } from '../../hooks/useServices.js';
import { Button, Sheet, Text } from '../ui/index.js';

/** A sheet of text fields with Save and Cancel. While `isEdited`, a stray gesture keeps it open. */
export function EditSheet({ title, isEdited, isValid, onSave, children }) {
  const { t } = useTranslation();
  const { backButton } = useServices();
  const { confirm } = useFeedback();
  const goBack = useGoBack();
  const [saveChanges, isSaving] = useAction(async () => {
    if (isEdited) await onSave();
    goBack();
  });

  useEffect(() => {
    if (!isEdited) return;
    return backButton.intercept(async () => {
      const isConfirmed = await confirm({
        title: t('sessions.discard.title'),
        confirmLabel: t('sessions.discard.confirm'),
        cancelLabel: t('sessions.discard.cancel'),
        isDestructive: true,
      });
      if (isConfirmed) goBack();
    });
  }, [isEdited, backButton, confirm, goBack, t]);

  return (
    <Sheet isDismissible={!isEdited} onClose={goBack}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {children}
      <Button
        label={t('common.save')}
        isDisabled={!isValid}
        isLoading={isSaving}
        onPress={saveChanges}
      />
      <Button label={t('common.cancel')} variant="text" onPress={goBack} />
    </Sheet>
  );
}
