import { parseManifest } from '../../../dev/transcription/parseManifest.js';

const LINE = '{"file": "a.aac", "reference": "hello"}';

test('blank lines and Windows line endings are accepted', () => {
  expect(parseManifest(`${LINE}\r\n  \r\n${LINE}\r\n`)).toHaveLength(2);
});

test.each([
  ['invalid JSON', `${LINE}\n{"file": }`, /line 2 must be one/],
  ['a missing reference', `\n\n{"file": "a.aac"}`, /line 3 .*reference: /],
  ['no entry', '', /at least one file/],
])('the error for %s names its cause', (_name, text, expectedMessage) => {
  expect(() => parseManifest(text)).toThrow(expectedMessage);
});
