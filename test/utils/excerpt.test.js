import { createExcerpt } from '../../src/utils/excerpt.js';

test('an excerpt is one line', () => {
  expect(createExcerpt('\nFirst.\n\nSecond.')).toBe('First. Second.');
});

test('a longer text is cut between code points and gets an ellipsis', () => {
  expect(createExcerpt('a🌱🌱🌱', 3)).toBe('a🌱🌱…');
});

test('a text of exactly maxLength code points is whole', () => {
  expect(createExcerpt('🌱🌱🌱', 3)).toBe('🌱🌱🌱');
});
