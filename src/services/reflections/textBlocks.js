const BLOCK_LENGTH = 2_000;

function isLowSurrogate(character) {
  return character >= '\uDC00' && character <= '\uDFFF';
}

/** Returns the end of the text before `endIndex`, short enough to lay out on every new word. */
export function getTextBefore(text, endIndex) {
  // The start moves in whole blocks, so that the lines do not wrap anew with each word.
  const startIndex = Math.max(0, Math.floor(endIndex / BLOCK_LENGTH) - 1) * BLOCK_LENGTH;
  if (startIndex === 0) return text.slice(0, Math.max(0, endIndex));
  return `…${text.slice(startIndex + (isLowSurrogate(text[startIndex]) ? 1 : 0), endIndex)}`;
}

function findBlockLength(text) {
  if (text.length <= BLOCK_LENGTH) return text.length;
  const spaceIndex = text.lastIndexOf(' ', BLOCK_LENGTH);
  if (spaceIndex > 0) return spaceIndex + 1;
  return isLowSurrogate(text[BLOCK_LENGTH]) ? BLOCK_LENGTH - 1 : BLOCK_LENGTH;
}

/**
 * Splits `text` into the rows of a virtualized list: one for each paragraph, which also gives each
 * its own writing direction. A very long paragraph is split between words.
 */
export function splitIntoBlocks(text) {
  const blocks = [];
  for (let paragraph of text.split('\n')) {
    while (paragraph.trim() !== '') {
      const length = findBlockLength(paragraph);
      blocks.push(paragraph.slice(0, length));
      paragraph = paragraph.slice(length);
    }
  }
  return blocks;
}
