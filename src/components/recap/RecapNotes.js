import { MAX_NOTES_LENGTH } from 'afterword-functions/domain/limits';
import { getRecapId } from 'afterword-functions/domain/recap';
import { mentionsSelfHarm } from 'afterword-functions/domain/selfHarm';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRecapNotes } from '../../hooks/recap/useRecapNotes.js';
import { useAction } from '../../hooks/useAction.js';
import { useIsHeightCompact } from '../../hooks/useIsHeightCompact.js';
import { useRecord } from '../../hooks/useRecords.js';
import { useServices } from '../../hooks/useServices.js';
import { createEmptyRecap } from '../../services/recaps/createRecapNotes.js';
import { RADIUS } from '../../theme/metrics.js';
import { createExcerpt } from '../../utils/excerpt.js';
import { Banner, SectionHeader, SkeletonCard, TextField } from '../ui/index.js';

/** The app cannot tell whether last time's notes were used, so it offers them again. */
function PreviousNotes({ previousOccurrence, occurrence }) {
  const { t } = useTranslation();
  const { recaps } = useServices();
  const recapId = getRecapId(previousOccurrence);
  const userNotes = useRecord('recaps', recapId)?.userNotes ?? '';
  const isOffered = useMemo(() => userNotes !== '' && !mentionsSelfHarm(userNotes), [userNotes]);
  const [keepNotes] = useAction(() => recaps.moveNotes(recapId, occurrence));
  if (!isOffered) return null;
  return (
    <Banner
      tone="info"
      icon="time-outline"
      title={t('recap.notes.previous')}
      message={createExcerpt(userNotes)}
      action={{ label: t('recap.notes.keep'), onPress: keepNotes }}
    />
  );
}

function NotesField({ recap, onLayout, onFocus, onBlur }) {
  const { t } = useTranslation();
  const isCompact = useIsHeightCompact();
  const { text, hasFailed, changeText } = useRecapNotes(recap);
  return (
    <View onLayout={onLayout}>
      <TextField
        label={t('recap.notes.title')}
        isLabelHidden
        placeholder={t('recap.notes.placeholder')}
        value={text}
        hint={text === '' ? undefined : t('recap.notes.saved')}
        error={hasFailed ? t('recap.notes.saveFailed') : undefined}
        characterLimit={MAX_NOTES_LENGTH}
        multiline
        inputStyle={[styles.input, isCompact && styles.compactInput]}
        onChangeText={changeText}
        onFocus={onFocus}
        onBlur={onBlur}
      />
    </View>
  );
}

export function RecapNotes({ occurrence, previousOccurrence, fieldProps }) {
  const { t } = useTranslation();
  const recap = useRecord('recaps', getRecapId(occurrence));
  return (
    <>
      <SectionHeader title={t('recap.notes.title')} />
      {previousOccurrence && (
        <PreviousNotes previousOccurrence={previousOccurrence} occurrence={occurrence} />
      )}
      {recap === undefined ? (
        <SkeletonCard />
      ) : (
        <NotesField recap={recap ?? createEmptyRecap(occurrence)} {...fieldProps} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: { borderRadius: RADIUS.large },
  // Long notes scroll inside the field, so that the caret stays above the keyboard.
  compactInput: { maxHeight: 168 },
});
