import { countCharacters, MAX_NOTES_LENGTH } from 'afterword-functions/domain/limits';
import { useRef, useState } from 'react';
import { useDiscardGuard } from '../useDiscardPrompt.js';
import { useServices } from '../useServices.js';

/**
 * Saves the notes of `recap` as they are typed, with one write in flight. Until the last write
 * ends, `text` is the typed text, and afterwards it follows the record.
 */
export function useRecapNotes(recap) {
  const { recaps, logger } = useServices();
  const [typedText, setTypedText] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);
  const editRef = useRef({ baseRecap: null, text: null, isSaving: false });
  useDiscardGuard(hasFailed || countCharacters(typedText ?? '') > MAX_NOTES_LENGTH);

  async function saveLatestText(edit) {
    while (edit.text !== edit.baseRecap.userNotes) {
      if (countCharacters(edit.text) > MAX_NOTES_LENGTH) return;
      edit.baseRecap = await recaps.saveNotes(edit.baseRecap, edit.text);
    }
    edit.baseRecap = null;
    setTypedText(null);
  }

  async function changeText(text) {
    const edit = editRef.current;
    setTypedText(text);
    edit.text = text;
    edit.baseRecap ??= recap;
    if (edit.isSaving) return;
    edit.isSaving = true;
    try {
      await saveLatestText(edit);
      setHasFailed(false);
    } catch (error) {
      logger.error(error);
      setHasFailed(true);
    }
    edit.isSaving = false;
  }

  return { text: typedText ?? recap.userNotes, hasFailed, changeText };
}
