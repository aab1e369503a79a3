import { MAX_NOTES_LENGTH } from 'afterword-functions/domain/limits';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRecapNotes } from '../../hooks/recap/useRecapNotes.js';
import { useAction } from '../../hooks/useAction.js';
import { useServices } from '../../hooks/useServices.js';
import { RADIUS } from '../../theme/metrics.js';
import { Banner, SectionHeader, TextField } from '../ui/index.js';

/** The app cannot tell whether last time's notes were used, so it offers them again. */
function PreviousNotes({ previousRecap, occurrence }) {
  const { t } = useTranslation();
  const { recaps } = useServices();
  const [keepNotes] = useAction(() => recaps.moveNotes(previousRecap.id, occurrence));
  return (
    <Banner
      tone="info"
      icon="time-outline"
      title={t('recap.notes.previous')}
      message={previousRecap.userNotes}
      action={{ label: t('recap.notes.keep'), onPress: keepNotes }}
    />
  );
}

export function RecapNotes({ view, occurrence, onFocus, onBlur }) {
  const { t } = useTranslation();
  const { text, hasFailed, changeText } = useRecapNotes(view.recap);
  return (
    <>
      <SectionHeader title={t('recap.notes.title')} />
      <TextField
        label={t('recap.notes.title')}
        isLabelHidden
        placeholder={t('recap.notes.placeholder')}
        value={text}
        hint={text === '' ? undefined : t('recap.notes.saved')}
        error={hasFailed ? t('recap.notes.saveFailed') : undefined}
        characterLimit={MAX_NOTES_LENGTH}
        multiline
        inputStyle={styles.input}
        onChangeText={changeText}
        onFocus={onFocus}
        onBlur={onBlur}
      />
      {view.previousRecap && (
        <PreviousNotes previousRecap={view.previousRecap} occurrence={occurrence} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: { borderRadius: RADIUS.large },
});
