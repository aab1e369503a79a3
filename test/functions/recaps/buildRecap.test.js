import { createOccurrence } from 'afterword-functions/domain/appointments';
import { getRecapPeriod } from 'afterword-functions/domain/recap';
import { buildRecap } from 'afterword-functions/src/recaps/buildRecap';
import { buildRecapView } from '../../../src/services/recaps/buildRecapView.js';
import {
  buildAppointment,
  buildHomework,
  buildJournal,
  buildMention,
  buildMoment,
  buildMoodEntry,
  buildReflection,
  buildSession,
} from '../../support/journalRecords.js';

const timeZone = 'America/New_York';
const SELF_HARM_TEXT = 'I want to kill myself.';
const MARKED_AT = '2027-05-11T12:00:00.000Z';

function getOccurrence(date = '2027-05-13') {
  return createOccurrence({ appointment: buildAppointment(), date, timeZone });
}

function generate(overrides, date) {
  const journal = buildJournal(overrides);
  const occurrence = getOccurrence(date);
  const period = getRecapPeriod({ appointments: journal.appointments, occurrence, timeZone });
  const now = new Date(occurrence.startsAt - 86_400_000);
  return buildRecap({ journal, period, occurrence, now, timeZone });
}

/** Generates a recap, then shows it on a phone whose records have since changed to `overrides`. */
function viewGenerated(overrides) {
  const journal = buildJournal(overrides);
  return buildRecapView({ journal, recap: generate(), occurrence: getOccurrence(), timeZone });
}

describe('generation', () => {
  test('the summary names the main themes and points to the best moment', () => {
    const keyMoments = [buildMoment({ id: 'second', rank: 1 }), buildMoment()];

    expect(generate({ keyMoments })).toMatchObject({
      summary: 'Mostly about work and boundaries.',
      highlights: [{ collection: 'keyMoments', id: 'moment' }],
      sessionIds: ['session'],
      hasNewData: true,
    });
  });

  test('only sessions since the last appointment are covered', () => {
    const sessions = [
      buildSession({ id: 'old', recordedAt: '2027-04-29T20:00:00.000Z' }),
      buildSession({ recordedAt: '2027-05-06T19:50:00.000Z' }),
      buildSession({ id: 'extra', recordedAt: '2027-05-10T20:00:00.000Z' }),
    ];

    expect(generate({ sessions }).sessionIds).toEqual(['extra', 'session']);
  });

  test('each thing to bring up names the record behind it', () => {
    const reflections = [buildReflection({ id: 'first' }), buildReflection({ id: 'second' })];
    const topicMentions = reflections.map(({ id }) =>
      buildMention({ sourceType: 'reflection', sourceId: id, topicId: 'work' }),
    );
    const homework = [buildHomework({ dueDate: '2027-05-09' })];

    const { bringUp } = generate({
      reflections,
      topicMentions,
      homework,
      moodEntries: [buildMoodEntry()],
    });

    expect(bringUp).toEqual([
      { text: 'Work came up in 2 of your reflections', collection: 'topics', id: 'work' },
      { text: 'Homework you haven’t got to yet', collection: 'homework', id: 'homework' },
      { text: 'You felt low on Monday', collection: 'moodEntries', id: 'mood' },
    ]);
  });

  test('a session alone gives two things to bring up', () => {
    expect(generate().bringUp.map(({ text }) => text)).toEqual([
      'Where you are now with work',
      'Where you are now with boundaries',
    ]);
  });

  test.each([
    [
      'two check-ins',
      {
        sessions: [],
        moodEntries: [
          buildMoodEntry({ id: 'good', face: 'good', localDate: '2027-05-11' }),
          buildMoodEntry(),
        ],
      },
      ['mood', 'good'],
    ],
    [
      'two homework items',
      {
        sessions: [],
        homework: [buildHomework(), buildHomework({ id: 'late', dueDate: '2027-05-09' })],
      },
      ['late', 'homework'],
    ],
    [
      'a session with one moment and one topic',
      { topicMentions: [buildMention({ topicId: 'work' })] },
      ['work', 'moment'],
    ],
    [
      'a session note with one topic',
      {
        sessions: [],
        reflections: [buildReflection({ id: 'note', kind: 'sessionNote' })],
        topicMentions: [
          buildMention({ sourceType: 'reflection', sourceId: 'note', topicId: 'work' }),
        ],
      },
      ['work', 'note'],
    ],
  ])('from only %s there are still two things to bring up', (label, overrides, expectedIds) => {
    expect(generate(overrides).bringUp.map(({ id }) => id)).toEqual(expectedIds);
  });

  test('homework from a session that must not resurface is not suggested', () => {
    const recap = generate({
      sessions: [buildSession({ canResurface: false })],
      homework: [buildHomework({ sessionId: 'session' })],
    });

    expect(recap).toMatchObject({ hasNewData: true, bringUp: [] });
  });

  test('after a skipped week the recap reaches back to the last appointment that happened', () => {
    const appointments = [buildAppointment({ skippedDates: ['2027-05-13'] })];

    const recap = generate({ appointments, moodEntries: [buildMoodEntry()] }, '2027-05-20');

    expect(recap.bringUp[0].text).toBe('You felt low on May 10');
  });

  test('with nothing new, the last session is still covered and nothing is suggested', () => {
    expect(generate({}, '2027-05-27')).toMatchObject({
      hasNewData: false,
      bringUp: [],
      sessionIds: ['session'],
    });
  });

  test('a session note stands for a session that was not recorded', () => {
    const reflections = [buildReflection({ id: 'note', kind: 'sessionNote' })];
    const topicMentions = [
      buildMention({ sourceType: 'reflection', sourceId: 'note', topicId: 'work' }),
    ];

    expect(generate({ sessions: [], reflections, topicMentions })).toMatchObject({
      summary: 'Mostly about work.',
      highlights: [{ collection: 'reflections', id: 'note' }],
    });
  });

  test.each([
    ['must not resurface', { canResurface: false }],
    ['is not ready', { status: 'transcribing' }],
  ])('a session that %s is left out', (label, fields) => {
    expect(generate({ sessions: [buildSession(fields)] })).toMatchObject({
      summary: null,
      highlights: [],
      bringUp: [],
      sessionIds: [],
    });
  });

  test('no record with self-harm language is highlighted or suggested', () => {
    const recap = generate({
      keyMoments: [buildMoment({ quote: SELF_HARM_TEXT })],
      reflections: [buildReflection({ body: SELF_HARM_TEXT })],
      homework: [buildHomework({ text: SELF_HARM_TEXT })],
      topics: [{ id: 'work', name: SELF_HARM_TEXT }],
    });

    expect(recap).toMatchObject({
      summary: 'No one theme stood out.',
      highlights: [{ collection: 'sessions', id: 'session' }],
      bringUp: [],
    });
  });
});

describe('a generated recap on the phone', () => {
  test('it shows the current text of its moment', () => {
    const view = viewGenerated({ keyMoments: [buildMoment({ quote: 'Corrected words' })] });

    expect(view.highlights[0].excerpt).toBe('Corrected words');
  });

  test('a deleted moment disappears', () => {
    expect(viewGenerated({ keyMoments: [] }).highlights).toEqual([]);
  });

  test('a session that may no longer resurface disappears with its marked moments', () => {
    const view = viewGenerated({
      sessions: [buildSession({ canResurface: false })],
      keyMoments: [buildMoment({ bringUpAt: MARKED_AT })],
    });

    expect(view).toMatchObject({
      summary: null,
      highlights: [],
      markedItems: [],
      suggestedItems: [],
    });
  });

  test('suggested homework disappears once its session may no longer resurface', () => {
    const homework = [buildHomework({ sessionId: 'old' })];
    const oldSession = buildSession({ id: 'old', recordedAt: '2027-04-29T20:00:00.000Z' });
    const recap = generate({ homework, sessions: [buildSession(), oldSession] });
    const journal = buildJournal({
      homework,
      sessions: [buildSession(), { ...oldSession, canResurface: false }],
    });

    const view = buildRecapView({ journal, recap, occurrence: getOccurrence(), timeZone });

    expect(recap.bringUp[0].id).toBe('homework');
    expect(view.suggestedItems.map(({ id }) => id)).toEqual(['work', 'boundaries']);
  });

  test('a marked reflection is listed without a new generation', () => {
    const view = viewGenerated({ reflections: [buildReflection({ bringUpAt: MARKED_AT })] });

    expect(view.markedItems.map(({ id }) => id)).toEqual(['reflection']);
  });

  test('a mark from before the last appointment has expired', () => {
    const reflections = [buildReflection({ bringUpAt: '2027-05-06T19:00:00.000Z' })];

    expect(viewGenerated({ reflections }).markedItems).toEqual([]);
  });

  test('a marked reflection with self-harm language is listed without its words', () => {
    const reflections = [buildReflection({ body: SELF_HARM_TEXT, bringUpAt: MARKED_AT })];

    expect(viewGenerated({ reflections }).markedItems[0]).toMatchObject({
      id: 'reflection',
      excerpt: null,
    });
  });

  test('homework progress counts what is open or was done since the last appointment', () => {
    const homework = [
      buildHomework(),
      buildHomework({ id: 'done', status: 'done', doneAt: MARKED_AT }),
      buildHomework({ id: 'old', status: 'done', doneAt: '2027-05-01T12:00:00.000Z' }),
      buildHomework({ id: 'dismissed', status: 'dismissed' }),
    ];

    expect(viewGenerated({ homework })).toMatchObject({ doneCount: 1, homeworkCount: 2 });
  });
});
