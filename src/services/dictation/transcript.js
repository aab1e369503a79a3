/**
 * Merges a recognizer's results into one text, each word once. Recognizers differ: after a pause
 * one starts over without a final result, and another repeats what it has already finalized.
 *
 * @typedef {object} Transcript
 * @property {string} finalText No longer changes.
 * @property {string} interimText The current utterance, which the recognizer may still revise.
 * @property {string[]} finalizedWords The words of the last final result.
 * @property {number} repeatedWordCount The leading words of the current results that are repeats.
 * @property {number} resultAtMs The time of the last result.
 */

const PAUSE_MS = 1_000;

/** A shorter match at the start of an utterance is more likely the speaker's own repetition. */
const MIN_REPEATED_WORD_COUNT = 3;

export const EMPTY_TRANSCRIPT = {
  finalText: '',
  interimText: '',
  finalizedWords: [],
  repeatedWordCount: 0,
  resultAtMs: 0,
};

function splitWords(text) {
  return text.match(/\S+/g) ?? [];
}

function normalizeWord(word) {
  return word.toLowerCase().replace(/[.,!?;:]/g, '');
}

function startsWithWords(words, prefixWords) {
  return prefixWords.every(
    (word, index) => normalizeWord(word) === normalizeWord(words[index] ?? ''),
  );
}

/** Whether `words` contain most of `interimText`, and so revise it. */
function isRevision(words, interimText) {
  const newWords = new Set(words.map(normalizeWord));
  const oldWords = splitWords(interimText).map(normalizeWord);
  return oldWords.filter((word) => newWords.has(word)).length > oldWords.length / 2;
}

function countRepeatedWords({ finalizedWords }, words, isFinal) {
  const isLikelyRepeat = isFinal || finalizedWords.length >= MIN_REPEATED_WORD_COUNT;
  return isLikelyRepeat && startsWithWords(words, finalizedWords) ? finalizedWords.length : 0;
}

/** Concatenates two texts, with a space between them unless one is not needed. */
export function joinTexts(left, right) {
  const needsSpace = /\S/.test(left.slice(-1)) && /[^\s.,!?;:]/.test(right.slice(0, 1));
  return needsSpace ? `${left} ${right}` : left + right;
}

/** Keeps the interim text, as when the recognizer ends without a final result. */
export function finalizeTranscript({ finalText, interimText }) {
  return { ...EMPTY_TRANSCRIPT, finalText: joinTexts(finalText, interimText) };
}

/** Returns `transcript` after the result `{ text, isFinal, atMs }`. */
export function applyResult(transcript, { text, isFinal, atMs }) {
  const words = splitWords(text);
  if (words.length === 0) return transcript;

  const hasStartedOver =
    transcript.interimText !== '' &&
    atMs - transcript.resultAtMs >= PAUSE_MS &&
    !isRevision(words, transcript.interimText);
  const base = hasStartedOver ? finalizeTranscript(transcript) : transcript;
  const repeatedWordCount =
    base.interimText === '' ? countRepeatedWords(base, words, isFinal) : base.repeatedWordCount;
  const interimText = words.slice(repeatedWordCount).join(' ');
  const next = { ...base, interimText, repeatedWordCount, resultAtMs: atMs };
  return isFinal ? { ...finalizeTranscript(next), finalizedWords: words } : next;
}
