import { createPhraseMatcher, createWordSet, splitWords } from '../../domain/phraseMatcher.js';
import { findDueDate } from './dueDate.js';
import { createInstruction, findTaskVerbIndex } from './instruction.js';
import {
  ASSIGNMENT_PATTERNS,
  COMMITMENT_PATTERNS,
  EXCLUSION_PATTERNS,
  EXERCISE_PATTERNS,
  FUTURE_TIME_PATTERNS,
  HOMEWORK_PATTERNS,
  REFUSAL_PATTERNS,
} from './lexicons/homeworkCues.js';
import { getContentStems, measureOverlap } from './similarity.js';

const MAX_TASK_COUNT = 3;
const MIN_SCORE = 3;
const MIN_CONTENT_WORD_COUNT = 2;
const MAX_OVERLAP = 0.5;
const REPLY_SENTENCE_COUNT = 2;
const HOMEWORK_CONTEXT_SENTENCE_COUNT = 3;
/** Plans that the speaker makes count as homework mainly in the last part of a session. */
const CLOSING_SESSION_SHARE = 0.6;

const OPENING_WORDS = createWordSet('and so then also okay ok now just maybe alright um uh');
const VAGUE_OBJECTS = createWordSet('it that this those so');
const NEGATION_WORDS = createWordSet('not never dont cant if whether');

const findLeadIns = createPhraseMatcher([
  { kind: 'assignment', patterns: ASSIGNMENT_PATTERNS },
  { kind: 'commitment', patterns: COMMITMENT_PATTERNS },
]);
const hasHomeworkCue = createCueTest(HOMEWORK_PATTERNS);
const hasFutureTime = createCueTest(FUTURE_TIME_PATTERNS);
const hasExercise = createCueTest(EXERCISE_PATTERNS);
const hasExclusion = createCueTest(EXCLUSION_PATTERNS);
const hasRefusal = createCueTest(REFUSAL_PATTERNS);

function createCueTest(patterns) {
  const findPhrases = createPhraseMatcher([{ patterns }]);
  return (...sentences) => sentences.some(({ tokens }) => findPhrases(tokens).length > 0);
}

/** Finds a bare imperative: "Write it down", or "This week, write it down". */
function findImperative(sentence) {
  const { words } = sentence;
  const firstIndex = words.findIndex((word) => !OPENING_WORDS.has(word.token));
  const startIndexes = words
    .map((word, index) => index)
    .filter((index) => index === firstIndex || endsWithTimePhrase(words.slice(0, index)));
  const verbIndex = startIndexes
    .filter((index) => !words[index].token.endsWith('ing') || words[index].token === 'bring')
    .map((index) => findTaskVerbIndex(words, index))
    .find((index) => index !== -1);
  return verbIndex === undefined || sentence.text.endsWith('?')
    ? null
    : { kind: 'imperative', verbIndex };
}

function endsWithTimePhrase(words) {
  const prefix = { tokens: words.map((word) => word.token) };
  const isClosed = /[,:]$|^(week|homework)$/.test(words.at(-1)?.text ?? '');
  return (
    isClosed && !prefix.tokens.includes('i') && (hasFutureTime(prefix) || hasHomeworkCue(prefix))
  );
}

function findTaskStart(sentence) {
  const { words } = sentence;
  const start = findLeadIns(words.map((word) => word.token))
    .filter(({ startIndex }) => !NEGATION_WORDS.has(words[startIndex - 1]?.token))
    .map(({ label, endIndex }) => ({ ...label, verbIndex: findTaskVerbIndex(words, endIndex) }))
    .find(({ verbIndex }) => verbIndex !== -1);
  return start ?? findImperative(sentence);
}

function scoreTask({ kind, sentences, index }) {
  const sentence = sentences[index];
  const context = sentences.slice(Math.max(0, index - HOMEWORK_CONTEXT_SENTENCE_COUNT), index + 1);
  const isClosing = index >= (sentences.length - 1) * CLOSING_SESSION_SHARE;
  return (
    (hasHomeworkCue(...context) ? 3 : 0) +
    (hasFutureTime(sentence) ? 2 : 0) +
    (hasExercise(sentence) ? 2 : 0) +
    (kind === 'assignment' ? 1 : 0) +
    (isClosing ? 1 : 0)
  );
}

function isVague([, object], stems) {
  return stems.size < MIN_CONTENT_WORD_COUNT || (VAGUE_OBJECTS.has(object.token) && stems.size < 4);
}

function findTask(sentences, index) {
  const sentence = sentences[index];
  const start = sentence.isSensitive ? null : findTaskStart(sentence);
  if (!start || hasExclusion(sentence)) return null;
  if (hasRefusal(...sentences.slice(index + 1, index + 1 + REPLY_SENTENCE_COUNT))) return null;

  const taskWords = sentence.words.slice(start.verbIndex);
  const text = createInstruction(taskWords, { isFirstPerson: start.kind === 'commitment' });
  if (!text) return null;
  const stems = getContentStems(splitWords(text));
  if (isVague(taskWords, stems)) return null;
  const { startSec, tokens } = sentence;
  return {
    text,
    startSec,
    tokens,
    stems,
    score: scoreTask({ kind: start.kind, sentences, index }),
  };
}

/** Keeps the best wording of a task that is both assigned and repeated back. */
function mergeRepeatedTasks(tasks) {
  const merged = [];
  for (const task of tasks.toSorted((left, right) => right.score - left.score)) {
    const original = merged.find(({ stems }) => measureOverlap(stems, task.stems) > MAX_OVERLAP);
    // The repetition may be the one that names the day.
    if (original) original.tokens = [...original.tokens, ...task.tokens];
    else merged.push({ ...task });
  }
  return merged;
}

/** Returns up to three tasks as `[{ text, startSec, dueDate }]`, in the order they were said. */
export function findHomework({ sentences, recordedDate, nextAppointmentDate }) {
  const tasks = sentences
    .map((sentence, index) => findTask(sentences, index))
    .filter((task) => task && task.score >= MIN_SCORE);
  return mergeRepeatedTasks(tasks)
    .slice(0, MAX_TASK_COUNT)
    .toSorted((left, right) => left.startSec - right.startSec)
    .map(({ text, startSec, tokens }) => ({
      text,
      startSec,
      dueDate: findDueDate({ tokens, recordedDate, nextAppointmentDate }),
    }));
}
