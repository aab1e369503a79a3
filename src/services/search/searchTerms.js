import { foldText } from '../../utils/foldText.js';

/** Returns the folded words of `query`. */
export function parseTerms(query) {
  return foldText(query).split(/\s+/).filter(Boolean);
}

/** A text matches when it contains every term, in any order and also inside a word. */
export function containsTerms(foldedText, terms) {
  return terms.every((term) => foldedText.includes(term));
}
