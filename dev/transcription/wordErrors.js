/** Returns the words of `text` in lower case and one Unicode form, without punctuation. */
export function splitWords(text) {
  const normalizedText = text.normalize('NFC').toLowerCase().replaceAll('’', "'");
  return normalizedText.match(/[\p{L}\p{M}\p{N}]+(?:'\p{L}+)*/gu) ?? [];
}

/** Returns the least number of substitutions, insertions and deletions between two word lists. */
export function countWordErrors(referenceWords, recognizedWords) {
  let previousRow = Array.from({ length: recognizedWords.length + 1 }, (_, index) => index);
  for (const referenceWord of referenceWords) {
    const row = [previousRow[0] + 1];
    recognizedWords.forEach((recognizedWord, index) => {
      const substitutionCost = previousRow[index] + (recognizedWord === referenceWord ? 0 : 1);
      row.push(Math.min(substitutionCost, previousRow[index + 1] + 1, row[index] + 1));
    });
    previousRow = row;
  }
  return previousRow.at(-1);
}
