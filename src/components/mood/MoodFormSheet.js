import { MAX_NOTES_LENGTH } from 'afterword-functions/domain/limits';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCancelForm } from '../../hooks/mood/useCancelForm.js';
import { useMoodForm } from '../../hooks/mood/useMoodForm.js';
import { useAction } from '../../hooks/useAction.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { SPACING } from '../../theme/metrics.js';
import { Banner, Button, Sheet, Text, TextField } from '../ui/index.js';
import { EntryTimeFields } from './EntryTimeFields.js';
import { FacePicker } from './FacePicker.js';
import { NoteCrisisCard } from './NoteCrisisCard.js';

/**
 * Edits `initialEntry`, and closes once `onSave({ fields, changes })` resolves. `hasTimeFields`
 * adds the day and time, and without them the entry is about now. `children` follow Save.
 */
export function MoodFormSheet({
  title,
  initialEntry,
  draftId,
  hasTimeFields = false,
  isNoteFocused = false,
  onSave,
  children,
}) {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const form = useMoodForm(initialEntry, draftId);
  const cancelForm = useCancelForm(form);
  const [saveForm, isSaving] = useAction(async () => {
    await onSave(form);
    await form.removeDraft();
    goBack();
  });
  const { face, note } = form.values;

  return (
    <Sheet onClose={goBack} isDismissible={!form.hasUnsavedNote}>
      <View style={styles.header}>
        <Text role="heading" variant="heading" typography={{ maxScale: 1.25 }} style={styles.title}>
          {title}
        </Text>
        <Button variant="text" label={t('common.cancel')} onPress={cancelForm} />
      </View>
      <FacePicker
        isRadioGroup
        selectedFace={face}
        onSelect={(value) => form.setValue('face', value)}
      />
      {face === 'awful' && !hasTimeFields && !isNoteFocused && (
        <Banner
          tone="muted"
          icon="heart-outline"
          title={t('mood.checkIn.responses.awful')}
          message={t('mood.checkIn.supportOffer')}
          action={{ label: t('mood.checkIn.getSupport'), onPress: () => router.push('/crisis') }}
        />
      )}
      <TextField
        label={t('mood.form.note')}
        placeholder={t('mood.form.notePlaceholder')}
        multiline
        autoFocus={isNoteFocused}
        characterLimit={MAX_NOTES_LENGTH}
        value={note}
        onChangeText={(value) => form.setValue('note', value)}
        style={styles.note}
        inputStyle={styles.noteInput}
      />
      <NoteCrisisCard note={note} />
      {hasTimeFields && <EntryTimeFields form={form} entryId={initialEntry.id} />}
      <Button
        label={t('mood.form.save')}
        isDisabled={!form.canSave}
        isLoading={isSaving}
        onPress={saveForm}
      />
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  note: { marginTop: SPACING.xs },
  // A long note scrolls inside its field, so that the caret stays above the keyboard.
  noteInput: { minHeight: 96, maxHeight: 168 },
});
