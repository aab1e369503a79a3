import {
  applyResult,
  EMPTY_TRANSCRIPT,
  finalizeTranscript,
  joinTexts,
} from '../../../src/services/dictation/transcript.js';

const interim = (text, atMs = 0) => ({ text, isFinal: false, atMs });
const final = (text, atMs = 0) => ({ text, isFinal: true, atMs });

function mergeResults(...results) {
  return finalizeTranscript(results.reduce(applyResult, EMPTY_TRANSCRIPT)).finalText;
}

test('an interim result replaces the previous one', () => {
  expect(mergeResults(interim('I scream'), interim('Ice cream helps', 200))).toBe(
    'Ice cream helps',
  );
});

test('a result after a final one is appended', () => {
  expect(mergeResults(final('I was tired.'), interim(' So I left'))).toBe('I was tired. So I left');
});

test('interim text is kept when the recognizer starts over after a pause', () => {
  expect(mergeResults(interim('I was tired'), interim('I', 2_000), interim('I left', 2_200))).toBe(
    'I was tired I left',
  );
});

test('a result that continues the interim text after a pause replaces it', () => {
  expect(mergeResults(interim('I was tired'), final('I was tired, so I left.', 3_000))).toBe(
    'I was tired, so I left.',
  );
});

test('finalized words that the recognizer repeats appear once', () => {
  const results = [
    final('I was tired.'),
    interim('I was tired so'),
    final('I was tired so I left.'),
    interim('I was tired so I left. Then'),
  ];

  expect(mergeResults(...results)).toBe('I was tired. so I left. Then');
});

test('a final result that is delivered twice appears once', () => {
  expect(mergeResults(final('Enough.'), final(' Enough.'))).toBe('Enough.');
});

test('a sentence that the speaker repeats appears twice', () => {
  const sentence = [interim('I'), interim('I am'), final('I am enough.')];

  expect(mergeResults(...sentence, ...sentence)).toBe('I am enough. I am enough.');
});

test('an empty result keeps the interim text', () => {
  expect(mergeResults(interim('I was tired'), final(''))).toBe('I was tired');
});

test.each([
  ['', 'word', 'word'],
  ['One', 'two', 'One two'],
  ['One\n', 'two', 'One\ntwo'],
  ['One', ' two', 'One two'],
  ['One', '. Two', 'One. Two'],
])('joining %j and %j gives %j', (left, right, expected) => {
  expect(joinTexts(left, right)).toBe(expected);
});
