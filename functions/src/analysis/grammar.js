import { createWordSet } from '../../domain/phraseMatcher.js';

/** Accurate transcripts mostly stay below this, and those with a tenth of the words wrong exceed it. */
const MAX_GARBLED_SHARE = 0.003;

const DETERMINERS = 'a an the my your our their';
const PREPOSITIONS = 'to of for with from at in on';
const SUBJECTS = 'i im ive id we they he she youre theyre';
const CONJUNCTIONS = 'and but or if because';
const AUXILIARIES = 'is are was were am has have had do does did dont didnt can could would should';
const OBJECTS = 'me him them us';
const OTHER_PRONOUNS = 'you it its that thats this what';

/** Each entry is two word lists. English has no word of the first followed by one of the second. */
const IMPOSSIBLE_PAIRS = [
  [
    DETERMINERS,
    `${DETERMINERS} ${PREPOSITIONS} ${SUBJECTS} ${CONJUNCTIONS} ${AUXILIARIES} ${OBJECTS}
    ${OTHER_PRONOUNS} be been know think not`,
  ],
  ['i we they he she', `${DETERMINERS} ${PREPOSITIONS} ${OBJECTS} it this be`],
  ['i he she', 'are been'],
  ['i we they', 'is has does'],
  ['im youre theyre', `${AUXILIARIES} ${OBJECTS} be been know think want`],
  ['to of with from at', `${SUBJECTS} of is are was were am can could would should dont didnt`],
  ['dont didnt can could would should', `${DETERMINERS} of is are was were am ${OBJECTS}`],
].map((wordLists) => wordLists.map(createWordSet));

/** Returns whether `word` cannot follow `previous`, which indicates a restart or a misheard word. */
export function isUngrammatical(previous, word) {
  return IMPOSSIBLE_PAIRS.some(
    ([firstWords, secondWords]) => firstWords.has(previous?.token) && secondWords.has(word.token),
  );
}

/**
 * Returns whether the speech recognizer got many of `words` wrong. Most wrong words leave a
 * grammatical sentence, so this shows only over a whole transcript. Restarts do not count.
 */
export function isGarbled(words) {
  const garbledWords = words.filter((word, index) => {
    const previous = words[index - 1];
    return (
      isUngrammatical(previous, word) &&
      /^[\w'’]+$/.test(previous.text) &&
      word.token !== previous.token &&
      word.token !== words[index - 2]?.token
    );
  });
  return garbledWords.length / words.length > MAX_GARBLED_SHARE;
}
