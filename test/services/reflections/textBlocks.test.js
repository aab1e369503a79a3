import { getTextBefore, splitIntoBlocks } from '../../../src/services/reflections/textBlocks.js';

test('each paragraph is a block', () => {
  expect(splitIntoBlocks('First.\n\nשלום עולם')).toEqual(['First.', 'שלום עולם']);
});

test('a long paragraph is split between words', () => {
  const blocks = splitIntoBlocks('seven77 '.repeat(600));

  expect(blocks.map((block) => block.length)).toEqual([2_000, 2_000, 800]);
});

test('a long paragraph without spaces is not split inside an emoji', () => {
  const [firstBlock, secondBlock] = splitIntoBlocks(`a${'🌱'.repeat(1_001)}`);

  expect([firstBlock.slice(-2), secondBlock]).toEqual(['🌱', '🌱🌱']);
});

test('the text before the caret is bounded in a long reflection', () => {
  expect(getTextBefore('a'.repeat(100_000), 50_500)).toBe(`…${'a'.repeat(2_500)}`);
});
