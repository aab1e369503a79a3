/** Limits shared by the phone and the server. firebase/firestore.rules repeats the text limits. */

export const FREE_ALLOWANCE_SEC = 7_200;
export const MAX_SESSION_SEC = 10_800;

export const SAMPLE_RATE_HZ = 16_000;
export const CHUNK_DURATION_SEC = 60;
export const MAX_CHUNK_SEC = 61;
export const MAX_CHUNK_BYTES = 1_000_000;
export const MAX_CHUNK_COUNT = MAX_SESSION_SEC / CHUNK_DURATION_SEC;

/** Text limits count Unicode code points, so most emoji count as one character. */
export const MAX_LABEL_LENGTH = 120;
export const MAX_SHORT_TEXT_LENGTH = 2_000;
export const MAX_NOTES_LENGTH = 20_000;
export const MAX_REFLECTION_LENGTH = 100_000;

export const MAX_NUDGES_PER_DAY = 2;

/** Returns the length of `text` in Unicode code points, the unit of every text limit. */
export function countCharacters(text) {
  return Array.from(text).length;
}
