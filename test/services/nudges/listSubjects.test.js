import { listSubjects } from '../../../src/services/nudges/listSubjects.js';

const NOW = new Date('2027-05-10T12:00:00.000Z');
const RECENTLY = '2027-05-07T16:00:00.000Z';
const SELF_HARM_TEXT = 'I want to kill myself';

const SESSION = { id: 'session', canResurface: true, hasSelfHarmLanguage: false };
const HOMEWORK = {
  id: 'walk',
  text: 'Walk',
  status: 'open',
  sessionId: 'session',
  createdAt: RECENTLY,
};
const PROMPT = {
  id: 'question',
  text: 'What helped?',
  sourceSessionId: 'session',
  themeId: 'sleep',
  createdAt: RECENTLY,
};
const MENTION = { id: 'mention', topicId: 'work', sourceId: 'session', at: RECENTLY };

function listUrls(overrides) {
  const journal = {
    sessions: [SESSION],
    topics: [{ id: 'work', name: 'Work' }],
    homework: [],
    prompts: [],
    reflections: [],
    topicMentions: [],
    ...overrides,
  };
  return listSubjects(journal, NOW).map((subject) => subject.url);
}

test('open homework, a recent prompt and a recent topic each link to their screen', () => {
  expect(listUrls({ homework: [HOMEWORK], prompts: [PROMPT], topicMentions: [MENTION] })).toEqual([
    '/homework/walk',
    '/reflection/new?promptId=question',
    '/topics/work',
  ]);
});

test.each(['suggested', 'done', 'dismissed'])('%s homework is no subject', (status) => {
  expect(listUrls({ homework: [{ ...HOMEWORK, status }] })).toEqual([]);
});

test('a theme older than three weeks is no subject', () => {
  const at = '2027-04-18T16:00:00.000Z';

  expect(
    listUrls({ prompts: [{ ...PROMPT, createdAt: at }], topicMentions: [{ ...MENTION, at }] }),
  ).toEqual([]);
});

test('a session that may not resurface gives no subject', () => {
  const sessions = [{ ...SESSION, canResurface: false }];

  expect(
    listUrls({ sessions, homework: [HOMEWORK], prompts: [PROMPT], topicMentions: [MENTION] }),
  ).toEqual([]);
});

test('homework with self-harm language is no subject', () => {
  expect(listUrls({ homework: [{ ...HOMEWORK, text: `Call if ${SELF_HARM_TEXT}` }] })).toEqual([]);
});

test('a topic renamed with self-harm language is no subject', () => {
  const topics = [{ id: 'work', name: SELF_HARM_TEXT }];

  expect(listUrls({ topics, topicMentions: [MENTION] })).toEqual([]);
});

test('a session with self-harm language gives no topic', () => {
  const sessions = [{ ...SESSION, hasSelfHarmLanguage: true }];

  expect(listUrls({ sessions, topicMentions: [MENTION] })).toEqual([]);
});

test.each([
  ['Work was fine', ['/topics/work']],
  [`Work is so bad that ${SELF_HARM_TEXT}`, []],
])('the reflection %j gives the subjects %j', (body, expectedUrls) => {
  const reflections = [{ id: 'note', body, createdAt: RECENTLY }];

  expect(listUrls({ reflections, topicMentions: [{ ...MENTION, sourceId: 'note' }] })).toEqual(
    expectedUrls,
  );
});
