import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { Button, Sheet, Text } from '../ui/index.js';

/** A sheet of text fields with Save and Cancel. While `isEdited`, only those two close it. */
export function EditSheet({ title, isEdited, isValid, onSave, children }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const [saveChanges, isSaving] = useAction(async () => {
    if (isEdited) await onSave();
    goBack();
  });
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
