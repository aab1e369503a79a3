import { countCharacters, MAX_SHORT_TEXT_LENGTH } from 'afterword-functions/domain/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices.js';
import { EditSheet, TextField } from '../ui/index.js';

export function EditMomentSheet({ moment }) {
  const { t } = useTranslation();
  const { records } = useServices();
  const [baseRecord] = useState(moment);
  const [quote, setQuote] = useState(moment.quote);
  const [note, setNote] = useState(moment.note);
  const isQuoteEmpty = quote.trim() === '';
  const isWithinLimit = [quote, note].every(
    (text) => countCharacters(text) <= MAX_SHORT_TEXT_LENGTH,
  );
  const changes = {
    ...(quote !== baseRecord.quote && { quote: quote.trim() }),
    ...(note !== baseRecord.note && { note: note.trim() }),
  };
  return (
    <EditSheet
      title={t('sessions.editMoment.title')}
      isEdited={Object.keys(changes).length > 0}
      isValid={!isQuoteEmpty && isWithinLimit}
      onSave={() => records.update('keyMoments', moment.id, changes, { baseRecord })}
    >
      <TextField
        label={t('sessions.editMoment.quote')}
        hint={t('sessions.editMoment.quoteHint')}
        error={isQuoteEmpty ? t('sessions.editMoment.emptyQuote') : undefined}
        value={quote}
        characterLimit={MAX_SHORT_TEXT_LENGTH}
        multiline
        onChangeText={setQuote}
      />
      <TextField
        label={t('sessions.editMoment.note')}
        placeholder={t('sessions.editMoment.notePlaceholder')}
        value={note}
        characterLimit={MAX_SHORT_TEXT_LENGTH}
        multiline
        onChangeText={setNote}
      />
    </EditSheet>
  );
}
