import { createFrameMatcher } from 'afterword-functions/domain/evidenceFrames';
import { splitWords } from 'afterword-functions/domain/phraseMatcher';

const matchesFrame = createFrameMatcher({
  radiusWordCount: 3,
  minScore: 3,
  core: { rain: [2, 'rain, drizzle'] },
  context: { wind: [1, 'wind'], cloud: [2, 'cloud'], fiction: [-2, 'film'] },
});

test.each([
  ['a core concept with context', 'rain and wind', true],
  ['concepts in the other order', 'wind and rain', true],
  ['a second wording of one concept', 'rain and drizzle', true],
  ['a repeated wording', 'rain and rain', false],
  ['context with no core concept', 'wind and cloud', false],
  ['context outside the radius', 'rain came long before the wind', false],
  ['evidence of another meaning', 'film rain and wind', false],
  ['the minimum score in a long text', `${'word '.repeat(500)} rain and wind`, false],
])('evaluates %s', (name, text, expected) => {
  expect(matchesFrame(splitWords(text), () => false)).toBe(expected);
});

test('excluded evidence does not count', () => {
  const isExcluded = (phrase) => phrase.startIndex === 2;

  expect(matchesFrame(splitWords('rain and wind'), isExcluded)).toBe(false);
});
