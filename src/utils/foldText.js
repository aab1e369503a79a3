/** Typographic quotes, and letters whose variant form Unicode does not decompose. */
const REPLACEMENTS = {
  '‘': "'",
  '’': "'",
  ʼ: "'",
  '“': '"',
  '”': '"',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};

/** Matches each key of REPLACEMENTS and the combining accents. */
const FOLDED_CHARACTERS = new RegExp(`[\\u0300-\\u036f${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Returns `text` without case, accents or curly quotes, for comparing what people type. */
export function foldText(text) {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(FOLDED_CHARACTERS, (character) => REPLACEMENTS[character] ?? '');
}
