import { createPhraseMatcher, splitWords } from 'afterword-functions/domain/phraseMatcher';

function findMatchedTexts(patterns, text) {
  const words = splitWords(text);
  return createPhraseMatcher([{ patterns }])(words).map(({ startIndex, endIndex }) =>
    words.slice(startIndex, endIndex).join(' '),
  );
}

test('splitWords drops case and apostrophes and keeps sentence ends', () => {
  expect(splitWords('I can’t, OK? Fine')).toEqual(['i', 'cant', 'ok', '.', 'fine']);
});

test.each([
  ['alternatives', 'red/blue car', 'a blue car', ['blue car']],
  ['a prefix', 'paint*', 'painters paint', ['painters', 'paint']],
  ['an absent optional word', 'my old? car', 'my car', ['my car']],
  ['a wildcard', 'my _ car', 'my first car', ['my first car']],
  ['no wildcard across a sentence end', 'my _ car', 'my. car', []],
  ['whole words only', 'car', 'carpet', []],
  ['the longest pattern at a position', 'car, car park', 'the car park', ['car park']],
])('matches %s', (name, patterns, text, expected) => {
  expect(findMatchedTexts(patterns, text)).toEqual(expected);
});
