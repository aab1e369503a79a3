import { listOpenPrompts, pickTodayPrompt } from '../../../src/services/prompts/openPrompts.js';

const SESSIONS = [
  { id: 'older', canResurface: true },
  { id: 'newer', canResurface: true },
  { id: 'hidden', canResurface: false },
];
const GENERAL_IDS = ['general-hopes', 'general-unsaid', 'general-lighter'];

function buildPrompt(id, fields) {
  const createdAt = '2027-05-07T16:00:00.000Z';
  return {
    id,
    text: 'What helped?',
    sourceSessionId: 'newer',
    createdAt,
    dismissed: false,
    ...fields,
  };
}

function listIds(options) {
  const journal = {
    prompts: [],
    sessions: SESSIONS,
    reflections: [],
    dismissedGeneralPromptIds: [],
  };
  return listOpenPrompts({ ...journal, ...options }).map((prompt) => prompt.id);
}

test('general prompts are offered until the first session has its own', () => {
  expect(listIds({})).toEqual(GENERAL_IDS);
});

test('a dismissed or answered general prompt is not offered', () => {
  const reflections = [{ promptId: 'general-hopes' }];

  expect(listIds({ reflections, dismissedGeneralPromptIds: ['general-unsaid'] })).toEqual([
    'general-lighter',
  ]);
});

test('session prompts replace the general ones, newest first', () => {
  const older = buildPrompt('a', {
    sourceSessionId: 'older',
    createdAt: '2027-04-30T16:00:00.000Z',
  });

  expect(listIds({ prompts: [older, buildPrompt('b')] })).toEqual(['b', 'a']);
});

test('a dismissed or answered session prompt is not offered', () => {
  const prompts = [buildPrompt('a', { dismissed: true }), buildPrompt('b')];

  expect(listIds({ prompts, reflections: [{ promptId: 'b' }] })).toEqual([]);
});

test('a session that may not resurface offers no prompt', () => {
  expect(listIds({ prompts: [buildPrompt('a', { sourceSessionId: 'hidden' })] })).toEqual(
    GENERAL_IDS,
  );
});

test('a prompt with self-harm language is not offered', () => {
  const text = 'From your session: “I want to kill myself.” What comes up?';

  expect(listIds({ prompts: [buildPrompt('a', { text })] })).toEqual([]);
});

test('only the nine newest prompts are offered', () => {
  const prompts = Array.from({ length: 12 }, (_, index) => buildPrompt(`prompt-${index}`));

  expect(listIds({ prompts })).toHaveLength(9);
});

test('the prompt of the day cycles through the newest session', () => {
  const prompts = [
    buildPrompt('a'),
    buildPrompt('b'),
    buildPrompt('c', { sourceSessionId: 'older' }),
  ];
  const dates = ['2027-05-08', '2027-05-09', '2027-05-10'];

  expect(dates.map((date) => pickTodayPrompt(prompts, date).id)).toEqual(['a', 'b', 'a']);
});
