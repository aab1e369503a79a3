import { countWordErrors, splitWords } from '../../../dev/transcription/wordErrors.js';

test.each([
  ['case and punctuation', "I don't know.", "i don't, know", 0],
  ['a substitution', 'a long week', 'a wrong week', 1],
  ['a deletion and an insertion', 'it was a long week', 'was a long week too', 2],
  ['no recognized text', 'a long week', '', 3],
])(
  '%s between "%s" and "%s" gives %i word errors',
  (description, reference, recognized, expected) => {
    expect(countWordErrors(splitWords(reference), splitWords(recognized))).toBe(expected);
  },
);

test.each([
  ['a typographic apostrophe', 'I don’t', ['i', "don't"]],
  ['single quotation marks', "say 'no'", ['say', 'no']],
  ['a decomposed accent', 'fiance\u0301e', ['fianc\u00e9e']],
])('%s does not change a word', (_name, text, expectedWords) => {
  expect(splitWords(text)).toEqual(expectedWords);
});
