import { createPhraseMatcher, createWordSet, splitWords } from '../../domain/phraseMatcher.js';
import { findDueDate } from './dueDate.js';
import { createInstruction, cutAtTaskEnd } from './instruction.js';
import {
  AGREEMENT_PATTERNS,
  EXCLUSION_PATTERNS,
  EXERCISE_PATTERNS,
  FUTURE_TIME_PATTERNS,
  HOMEWORK_PATTERNS,
  REFUSAL_PATTERNS,
} from './lexicons/homeworkCues.js';
import { createSpan } from './sentences.js';
import { getContentStems, measureOverlap } from './similarity.js';
import { findTaskStart } from './taskStart.js';

const MAX_TASK_COUNT = 3;
const MIN_SCORE = 3;
const MIN_CONTENT_WORD_COUNT = 2;
const MAX_OVERLAP = 0.5;
const CONTEXT_SENTENCE_COUNT = 2;
const CARRIED_WORD_COUNT = 5;
/** Homework is mostly set in the part of a session after this share. */
const CLOSING_SESSION_SHARE = 0.6;

const VAGUE_OBJECTS = createWordSet('it that those so');
const DEADLINE_WORDS = createWordSet('by before');

function createCueTest(patterns) {
  const findPhrases = createPhraseMatcher([{ patterns }]);
  return (...spans) => spans.some(({ tokens }) => findPhrases(tokens).length > 0);
}

const hasHomeworkCue = createCueTest(HOMEWORK_PATTERNS);
const hasFutureTime = createCueTest(FUTURE_TIME_PATTERNS);
const hasExercise = createCueTest(EXERCISE_PATTERNS);
const hasAgreement = createCueTest(AGREEMENT_PATTERNS);
const hasExclusion = createCueTest(EXCLUSION_PATTERNS);
const hasRefusal = createCueTest(REFUSAL_PATTERNS);

/** In speech without punctuation, "this week" may have ended up in the preceding clause. */
function addCarriedWords(span, previous) {
  if (!previous || /[.!?]$/.test(previous.text) || span.words[0].pauseSec > 0) return span;
  return createSpan([...previous.words.slice(-CARRIED_WORD_COUNT), ...span.words]);
}

function scoreTask({ kind, span, preceding, replies, isClosing }) {
  const isAgreed = hasAgreement(...preceding, span, ...replies);
  // "I'm going to visit my aunt on Sunday" is only news, unless someone treats it as a plan.
  const isProposed = kind === 'assignment' || isAgreed || (isClosing && kind !== 'intention');
  return (
    (hasHomeworkCue(...preceding, span) ? 3 : 0) +
    (hasFutureTime(span) ? 2 : 0) +
    (hasExercise(span) ? 2 : 0) +
    (isProposed ? 1 : 0)
  );
}

/** Recognizes a reply that only adds a deadline: "Could you do that by Friday?" */
function isDeadlineReply({ tokens }) {
  return (
    tokens.some((token) => DEADLINE_WORDS.has(token)) &&
    tokens.some((token) => VAGUE_OBJECTS.has(token))
  );
}

function findTask(sentences, index) {
  const sentence = sentences[index];
  const start = sentence.isSensitive ? null : findTaskStart(sentence);
  if (!start) return null;

  const taskWords = cutAtTaskEnd(sentence.words.slice(start.verbIndex));
  // "I'll send you the form" is the other person's errand.
  if (start.isFirstPerson && taskWords.some(({ token }) => token === 'you')) return null;
  const text = createInstruction(taskWords, start);
  if (!text) return null;
  const stems = getContentStems(splitWords(text));
  const minStemCount = MIN_CONTENT_WORD_COUNT * (VAGUE_OBJECTS.has(taskWords[1].token) ? 2 : 1);
  if (stems.size < minStemCount) return null;

  const ownSpan = createSpan(sentence.words.slice(0, start.verbIndex + taskWords.length));
  const preceding = sentences.slice(Math.max(0, index - CONTEXT_SENTENCE_COUNT), index);
  const replies = sentences.slice(index + 1, index + 1 + CONTEXT_SENTENCE_COUNT);
  if (hasExclusion(ownSpan) || hasRefusal(sentence, ...replies)) return null;

  const span = addCarriedWords(ownSpan, preceding.at(-1));
  const isClosing = index >= (sentences.length - 1) * CLOSING_SESSION_SHARE;
  return {
    text,
    stems,
    startSec: sentence.startSec,
    timeTokens: [span, ...replies.filter(isDeadlineReply)].flatMap(({ tokens }) => tokens),
    score: scoreTask({ kind: start.kind, span, preceding, replies, isClosing }),
  };
}

/** Keeps the best wording of a task that is both assigned and repeated back. */
function mergeRepeatedTasks(tasks) {
  const merged = [];
  for (const task of tasks.toSorted((left, right) => right.score - left.score)) {
    const original = merged.find(({ stems }) => measureOverlap(stems, task.stems) > MAX_OVERLAP);
    // The repetition may be the one that names the day.
    if (original) original.timeTokens = [...original.timeTokens, ...task.timeTokens];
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
    .map(({ text, startSec, timeTokens }) => ({
      text,
      startSec,
      dueDate: findDueDate({ tokens: timeTokens, recordedDate, nextAppointmentDate }),
    }));
}
