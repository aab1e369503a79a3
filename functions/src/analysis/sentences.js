import { createWordSet, SENTENCE_END, splitWords } from '../../domain/phraseMatcher.js';

const MIN_PAUSE_SEC = 0.5;
const LONG_PAUSE_SEC = 4;
const MAX_SENTENCE_WORD_COUNT = 40;
const MIN_CLAUSE_WORD_COUNT = 4;

const TERMINAL_PUNCTUATION = /[.!?…]["”']?$/;
const ABBREVIATION = /^(dr|mr|mrs|ms|st|vs|a\.m|p\.m)\.$/i;

export const HESITATION_WORDS = createWordSet('um uh er mm hmm');

/** Words that never end a sentence, so a pause after one is a hesitation. */
const NON_FINAL_WORDS =
  createWordSet(`a an the and but or because cause if when whenever while which
  whether than my your our their i im ive id ill youre very until unless every he she we they`);

/** Words after which a sentence is probably incomplete. */
export const DANGLING_WORDS = new Set([
  ...NON_FINAL_WORDS,
  ...createWordSet(`that who what how why where as to of for with from at in into about his is was
    are were am be been have has had would could should will can gonna wanna really just maybe like
    think thought guess feel felt wish hope realize realized realised noticed said say says since
    before after`),
]);

/** After one of these, "that" is an object and can end a sentence: "I could do that". */
const TRANSITIVE_WORDS = createWordSet(
  'do did doing try like about for with of to on at from want',
);

const SUBJECT_WORDS = createWordSet('i im ive id ill youre youve its thats theres he she we they');
const CONNECTIVE_WORDS = createWordSet('and but so then now maybe because');
const TURN_OPENERS = createWordSet('okay yeah yes well alright mm hmm mhm');
const QUESTION_OPENERS = createWordSet('what how why where when');
const AUXILIARY_WORDS = createWordSet('do does did would could can are is was have will');

/** Times each word by its position in its segment. */
function createTimedWords(segments) {
  let wordCount = 0;
  return segments.flatMap((segment, segmentIndex) => {
    const texts = segment.text.match(/\S+/g) ?? [];
    const wordSec = (segment.endSec - segment.startSec) / texts.length;
    const pauseSec = segment.startSec - (segments[segmentIndex - 1]?.endSec ?? 0);
    const segmentRange = [wordCount, wordCount + texts.length];
    wordCount += texts.length;
    return texts.map((text, index) => {
      const tokens = splitWords(text).filter((token) => token !== SENTENCE_END);
      return {
        text,
        tokens,
        token: tokens[0] ?? '',
        index: segmentRange[0] + index,
        segmentIndex,
        segmentRange,
        startSec: segment.startSec + index * wordSec,
        pauseSec: index === 0 ? pauseSec : 0,
      };
    });
  });
}

function startsSentence(words, index) {
  const previous = words[index - 1];
  const word = words[index];
  if (TERMINAL_PUNCTUATION.test(previous.text)) return !ABBREVIATION.test(previous.text);
  if (word.pauseSec >= LONG_PAUSE_SEC) return true;
  if (word.segmentIndex === previous.segmentIndex) return false;
  const isCutOff = /[-—]$/.test(previous.text);
  return isCutOff || (word.pauseSec >= MIN_PAUSE_SEC && !NON_FINAL_WORDS.has(previous.token));
}

/** Returns whether a sentence that ends with `words[index]` is probably incomplete. */
export function isDangling(words, index) {
  const { token } = words[index];
  if (token === 'that' && TRANSITIVE_WORDS.has(words[index - 1]?.token)) return false;
  return DANGLING_WORDS.has(token);
}

/** Guesses a boundary in speech that has no punctuation from the words on either side. */
function startsClause(words, index) {
  const [previous, word, next] = [-1, 0, 1].map((offset) => words[index + offset]?.token);
  if (isDangling(words, index - 1) || CONNECTIVE_WORDS.has(previous)) return false;
  if (CONNECTIVE_WORDS.has(word))
    return SUBJECT_WORDS.has(next) || next === 'you' || next === 'it' || word === 'but';
  if (QUESTION_OPENERS.has(word)) return AUXILIARY_WORDS.has(next);
  if (AUXILIARY_WORDS.has(word)) return next === 'you';
  if (TURN_OPENERS.has(word)) return !['not', 'pretty', 'so', 'doing', 'saying'].includes(previous);
  return SUBJECT_WORDS.has(word) && !AUXILIARY_WORDS.has(previous);
}

function splitWhere(words, isBoundary) {
  const groups = [];
  words.forEach((word, index) => {
    if (index === 0 || isBoundary(index, groups.at(-1).length)) groups.push([]);
    groups.at(-1).push(word);
  });
  return groups;
}

function splitIntoClauses(words) {
  return splitWhere(
    words,
    (index, wordCount) =>
      wordCount >= MAX_SENTENCE_WORD_COUNT ||
      (wordCount >= MIN_CLAUSE_WORD_COUNT && startsClause(words, index)),
  );
}

/** Returns `{ words, tokens, text, startSec }` for consecutive timed `words`. */
export function createSpan(words) {
  return {
    words,
    tokens: words.flatMap((word) => word.tokens),
    text: words.map((word) => word.text).join(' '),
    startSec: words[0].startSec,
  };
}

/**
 * Splits `segments` into sentences at punctuation and pauses. A run that is still too long to
 * quote is split into clauses.
 */
export function splitSentences(segments) {
  const words = createTimedWords(segments);
  return splitWhere(words, (index) => startsSentence(words, index)).flatMap((sentenceWords) => {
    const isTooLong = sentenceWords.length > MAX_SENTENCE_WORD_COUNT;
    const groups = isTooLong ? splitIntoClauses(sentenceWords) : [sentenceWords];
    return groups.map(createSpan);
  });
}
