import { joinTexts } from './transcript.js';

/**
 * Inserts dictated text into `editor` at its caret, interim words included, so they reach the
 * draft and Save. Returns a function that ends dictation and disconnects.
 */
export function connectDictation({ dictation, editor }) {
  let textBefore = '';
  let textAfter = '';

  function handleChange({ status, transcript }, previous) {
    if (status === 'listening' && previous.status === 'starting') {
      const { text } = editor.store.getState();
      textBefore = text.slice(0, editor.getCaretIndex());
      textAfter = text.slice(textBefore.length);
    }
    const spokenText = joinTexts(transcript.finalText, transcript.interimText);
    if (transcript === previous.transcript || spokenText === '') return;
    const textToCaret = joinTexts(textBefore, spokenText);
    editor.setCaretIndex(textToCaret.length);
    editor.setText(joinTexts(textToCaret, textAfter));
  }

  const unsubscribe = dictation.store.subscribe(handleChange);
  return function disconnect() {
    unsubscribe();
    dictation.cancel();
  };
}
