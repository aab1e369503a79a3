import { createWordSet } from '../../domain/phraseMatcher.js';

const STEM_LENGTH = 5;
const STOP_WORDS =
  createWordSet(`a about all also am an and any are as at be because been but by can
  could did do dont each every for from get go going gonna had has have he her him his how i id if ill
  im in is it its ive just know like me mean my myself not of on one or our really she so some that
  thats the their them then there they thing things think this to uh um up was we week were what when
  will with would you your youre yourself`);

/** Returns the set of the stems of the content words in `tokens`. */
export function getContentStems(tokens) {
  return new Set(
    tokens.filter((token) => !STOP_WORDS.has(token)).map((token) => token.slice(0, STEM_LENGTH)),
  );
}

/** Returns the share, 0 to 1, of the smaller set of stems that the other set contains. */
export function measureOverlap(leftStems, rightStems) {
  const sharedCount = [...leftStems].filter((stem) => rightStems.has(stem)).length;
  return sharedCount / Math.max(1, Math.min(leftStems.size, rightStems.size));
}
