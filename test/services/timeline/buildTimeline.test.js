import { buildTimeline } from '../../../src/services/timeline/buildTimeline.js';
import {
  buildHomework,
  buildJournal,
  buildMoment,
  buildReflection,
  buildSession,
} from '../../support/journalRecords.js';

const SELF_HARM_TEXT = 'I keep thinking about killing myself';
const DONE_FIELDS = { status: 'done', doneAt: '2027-05-09T18:00:00.000Z' };

function listEntries(overrides, type) {
  return buildTimeline(buildJournal(overrides)).filter((entry) => entry.type === type);
}

function listTexts(overrides, type) {
  return listEntries(overrides, type).map(({ text }) => text);
}

function buildDailySessions(count) {
  return Array.from({ length: count }, (_, index) =>
    buildSession({
      id: `s${index + 1}`,
      recordedAt: new Date(Date.UTC(2027, 0, index)).toISOString(),
    }),
  );
}

test('entries are newest first, with a milestone above and an insight below their session', () => {
  const entries = buildTimeline(buildJournal({ homework: [buildHomework(DONE_FIELDS)] }));

  expect(entries.map(({ id }) => id)).toEqual([
    'milestone/homework/1',
    'homework/homework',
    'milestone/sessions/1',
    'session/session',
    'insight/moment',
  ]);
});

test('a limit returns the start of the whole timeline', () => {
  const journal = buildJournal({
    sessions: buildDailySessions(12),
    reflections: [buildReflection()],
  });

  expect(buildTimeline(journal, 4)).toEqual(buildTimeline(journal).slice(0, 4));
});

test('a milestone refers to the record that reached its count', () => {
  const milestones = listEntries({ sessions: buildDailySessions(101) }, 'milestone');

  expect(milestones.map(({ record }) => record.id)).toEqual([
    's100',
    's50',
    's25',
    's10',
    's5',
    's1',
  ]);
});

test('homework that is not done has no entry', () => {
  expect(listEntries({ homework: [buildHomework()] }, 'homework')).toEqual([]);
});

test.each([{ status: 'recording' }, { hasSpeech: false }])(
  'a session with %j has no entry',
  (fields) => {
    expect(buildTimeline(buildJournal({ sessions: [buildSession(fields)] }))).toEqual([]);
  },
);

describe('self-harm language', () => {
  test('the insight is the best-ranked moment without it', () => {
    const keyMoments = [
      buildMoment({ id: 'third', rank: 2, quote: 'I can ask for help.' }),
      buildMoment({ id: 'first', rank: 0, quote: SELF_HARM_TEXT, source: 'marker' }),
      buildMoment({ id: 'second', rank: 1, quote: 'I am allowed to rest.' }),
    ];

    expect(listTexts({ keyMoments }, 'insight')).toEqual(['I am allowed to rest.']);
  });

  test('a session title with it is withheld', () => {
    expect(listTexts({ sessions: [buildSession({ title: SELF_HARM_TEXT })] }, 'session')).toEqual([
      null,
    ]);
  });

  test('a topic renamed to it is withheld', () => {
    const topics = [{ id: 'work', name: 'Suicidal thoughts', color: '#C7B8FA' }];

    expect(listEntries({ topics }, 'session')[0].topics).toEqual([]);
  });

  test('homework with it has no entry', () => {
    const homework = [buildHomework({ ...DONE_FIELDS, text: 'Call someone when I feel suicidal' })];

    expect(listEntries({ homework }, 'homework')).toEqual([]);
  });
});

test('a session that may not resurface contributes no title, topic, insight or homework', () => {
  const journal = buildJournal({
    sessions: [buildSession({ canResurface: false })],
    homework: [buildHomework({ ...DONE_FIELDS, sessionId: 'session' })],
  });

  const entries = buildTimeline(journal).filter(({ type }) => type !== 'milestone');

  expect(entries).toEqual([expect.objectContaining({ type: 'session', text: null, topics: [] })]);
});
