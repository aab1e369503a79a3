import { MAX_NOTES_LENGTH } from 'afterword-functions/domain/limits';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMoodForm } from '../../hooks/mood/useMoodForm.js';
import { Banner, EditSheet, SheetTextArea } from '../ui/index.js';
import { EntryTimeFields } from './EntryTimeFields.js';
import { FacePicker } from './FacePicker.js';
import { NoteCrisisCard } from './NoteCrisisCard.js';

/**
 * Edits `initialEntry`, and closes once `onSave({ fields, changes })` resolves. `draft` is that of
 * `useMoodForm`. `hasTimeFields` adds the day and time, followed by `children`.
 */
export function MoodFormSheet({
  title,
  initialEntry,
  draft,
  hasTimeFields = false,
  isNoteFocused = false,
  onSave,
  children,
}) {
  const { t } = useTranslation();
  const router = useRouter();
  const form = useMoodForm(initialEntry, draft);
  const { face, note } = form.values;

  async function saveForm() {
    await onSave(form);
    await form.removeDraft();
  }

  return (
    <EditSheet
      title={title}
      isEdited
      hasUnsavedText={form.hasUnsavedNote}
      isValid={form.canSave}
      onSave={saveForm}
      onDiscard={form.removeDraft}
    >
      <FacePicker
        isRadioGroup
        selectedFace={face}
        onSelect={(value) => form.setValue('face', value)}
      />
      <SheetTextArea
        label={t('mood.form.note')}
        placeholder={t('mood.form.notePlaceholder')}
        hint={face === null && note !== '' ? t('mood.form.faceMissing') : undefined}
        autoFocus={isNoteFocused}
        characterLimit={MAX_NOTES_LENGTH}
        value={note}
        onChangeText={form.setNote}
      />
      <NoteCrisisCard note={note} />
      {face === 'awful' && !hasTimeFields && !isNoteFocused && (
        <Banner
          tone="muted"
          icon="heart-outline"
          title={t('mood.checkIn.responses.awful')}
          message={t('mood.checkIn.supportOffer')}
          action={{ label: t('mood.checkIn.getSupport'), onPress: () => router.push('/crisis') }}
        />
      )}
      {hasTimeFields && (
        <View>
          <EntryTimeFields form={form} entryId={initialEntry.id} />
          {children}
        </View>
      )}
    </EditSheet>
  );
}
