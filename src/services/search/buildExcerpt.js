import { foldText } from '../../utils/foldText.js';

const LEADING_CONTEXT_LENGTH = 40;
const EXCERPT_LENGTH = 180;

/** Returns the index in `text` of `foldedIndex`. Folding can shorten or lengthen a character. */
function findSourceIndex({ text, foldedText }, foldedIndex) {
  if (text.length === foldedText.length) return foldedIndex;
  let [lowIndex, highIndex] = [0, text.length];
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if (foldText(text.slice(0, middleIndex)).length <= foldedIndex) lowIndex = middleIndex;
    else highIndex = middleIndex - 1;
  }
  return lowIndex;
}

function createTermPattern(terms) {
  const alternatives = [...terms]
    .sort((left, right) => right.length - left.length)
    .map((term) => term.replace(/[.*+?^${}()|[\]\\]/g, '\\$&'));
  return new RegExp(alternatives.join('|'), 'g');
}

/** Returns one line of `text` that starts shortly before `matchIndex`, between words if possible. */
function cutExcerpt(text, matchIndex) {
  const contextIndex = Math.max(0, matchIndex - LEADING_CONTEXT_LENGTH);
  const wordOffset = contextIndex === 0 ? 0 : text.slice(contextIndex, matchIndex).search(/\s/) + 1;
  const startIndex = contextIndex + wordOffset;
  const endIndex = startIndex + EXCERPT_LENGTH;
  const excerpt = text
    .slice(startIndex, endIndex)
    // A cut can separate the two halves of a surrogate pair.
    .replace(/^[\uDC00-\uDFFF]|[\uD800-\uDBFF]$/g, '')
    .replace(/\s+/g, ' ')
    .trim();
  return `${startIndex > 0 ? '…' : ''}${excerpt}${endIndex < text.length ? '…' : ''}`;
}

function splitAtMatches(text, pattern) {
  const source = { text, foldedText: foldText(text) };
  const parts = [];
  let previousEndIndex = 0;
  for (const match of source.foldedText.matchAll(pattern)) {
    const startIndex = findSourceIndex(source, match.index);
    const endIndex = findSourceIndex(source, match.index + match[0].length);
    parts.push({ text: text.slice(previousEndIndex, startIndex), isMatch: false });
    parts.push({ text: text.slice(startIndex, endIndex), isMatch: true });
    previousEndIndex = endIndex;
  }
  parts.push({ text: text.slice(previousEndIndex), isMatch: false });
  return parts.filter((part) => part.text !== '');
}

/** Returns the part of `text` around its first match of `terms`, as `[{ text, isMatch }]`. */
export function buildExcerpt(text, terms) {
  const pattern = createTermPattern(terms);
  const foldedText = foldText(text);
  const matchIndex = findSourceIndex({ text, foldedText }, Math.max(0, foldedText.search(pattern)));
  return splitAtMatches(cutExcerpt(text, matchIndex), pattern);
}
