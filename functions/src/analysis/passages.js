import { createWordSet } from '../../domain/phraseMatcher.js';
import { createSpan, isDangling } from './sentences.js';

const MAX_SENTENCE_COUNT = 4;
const MAX_WORD_COUNT = 45;
/** After a longer pause, the next sentence is probably the other person's. */
const MAX_GAP_SEC = 0.7;

const LEADING_FILLERS = createWordSet(`um uh er mm hmm mhm oh yeah yes okay ok well so and but right
  like alright anyway`);
const TRAILING_FILLERS = createWordSet('um uh er mm hmm mhm oh yeah so and but or because cause');
const CONTINUATION_WORDS = createWordSet('because cause or which that then are is of to than no');
const REPLY_WORDS = createWordSet('okay ok sure right yes alright good');
const FILLER_PAIRS = new Set(['you know', 'i mean']);

function isFillerPair(first, second) {
  return FILLER_PAIRS.has(`${first?.token} ${second?.token}`);
}

function trimStart(words) {
  const [first, second, third] = words;
  if (
    first &&
    (first.token === '' || first.text.startsWith('[') || LEADING_FILLERS.has(first.token))
  ) {
    return trimStart(words.slice(1));
  }
  const isAside =
    isFillerPair(first, second) && (second.text.endsWith(',') || third?.token === 'i');
  return isAside ? trimStart(words.slice(2)) : words;
}

function trimEnd(words) {
  const [previous, last] = [words.at(-2), words.at(-1)];
  if (!last) return words;
  const isReply = REPLY_WORDS.has(last.token) && /[.!?—-]$/.test(previous?.text ?? '');
  if (last.token === '' || TRAILING_FILLERS.has(last.token) || isReply)
    return trimEnd(words.slice(0, -1));
  return isFillerPair(previous, last) ? trimEnd(words.slice(0, -2)) : words;
}

function isComplete({ words, text }) {
  const last = words.at(-1);
  const quoteMarkCount = text.match(/["“”]/g)?.length ?? 0;
  if (/[-—]$/.test(last.text) || quoteMarkCount % 2 === 1) return false;
  return /[.!?]["”]?$/.test(last.text) || !isDangling(words, words.length - 1);
}

function continuesPassage(previous, { words: [firstWord] }) {
  const isNewSegment = firstWord.segmentIndex !== previous.words.at(-1).segmentIndex;
  if (previous.text.endsWith('?') || (isNewSegment && previous.text.endsWith('.'))) return false;
  return firstWord.pauseSec <= MAX_GAP_SEC;
}

function createPassage(sentences) {
  const words = trimEnd(trimStart(sentences.flatMap((sentence) => sentence.words)));
  if (words.length === 0) return null;
  const span = createSpan(words);
  return {
    words,
    tokens: span.tokens,
    text: span.text,
    startSec: span.startSec,
    quote: span.text.replace(/^[-—]+|[,;:—-]+$/g, ''),
    endSec: words.at(-1).startSec,
    sentences,
    startIndex: words[0].index,
    endIndex: words.at(-1).index + 1,
    startsMidThought: CONTINUATION_WORDS.has(words[0].token) || /^[-—]/.test(words[0].text),
    isComplete: isComplete(span),
    isSensitive: sentences.some((sentence) => sentence.isSensitive),
    cues: sentences.flatMap((sentence) => sentence.cues),
  };
}

/**
 * Returns every quotable run of consecutive `sentences`, with the fillers at both ends removed.
 * Passages overlap; the caller picks among them.
 */
export function createPassages(sentences) {
  return sentences.flatMap((first, firstIndex) => {
    const run = [first];
    const passages = [createPassage([first])];
    let wordCount = first.words.length;
    for (const sentence of sentences.slice(firstIndex + 1, firstIndex + MAX_SENTENCE_COUNT)) {
      wordCount += sentence.words.length;
      if (wordCount > MAX_WORD_COUNT || !continuesPassage(run.at(-1), sentence)) break;
      run.push(sentence);
      passages.push(createPassage([...run]));
    }
    return passages.filter(Boolean);
  });
}

/** Returns the passage with the highest `getScore(passage)`, or null when there is none. */
export function findBestPassage(passages, getScore) {
  let best = { passage: null, score: -Infinity };
  for (const passage of passages) {
    const score = getScore(passage);
    if (score > best.score) best = { passage, score };
  }
  return best.passage;
}

export function overlapsInTime(left, right) {
  return left.startSec <= right.endSec && right.startSec <= left.endSec;
}
