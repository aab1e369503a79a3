// Records around a weekly Thursday appointment in New York. The session is that of 6 May 2027.

export const SESSION_START = '2027-05-06T20:00:00.000Z';
const MONDAY_NOON = '2027-05-10T16:00:00.000Z';

export function buildAppointment(fields) {
  return {
    id: 'weekly',
    therapistLabel: 'Dr. K',
    startDate: '2027-04-01',
    startTime: '16:00',
    recurrence: 'weekly',
    endDate: null,
    skippedDates: [],
    breakStartDate: null,
    breakEndDate: null,
    movedFromId: null,
    movedFromDate: null,
    createdAt: '2027-03-30T12:00:00.000Z',
    ...fields,
  };
}

export function buildMoment(fields) {
  return {
    id: 'moment',
    sessionId: 'session',
    startSec: 65,
    quote: 'Resting isn’t something I have to earn.',
    note: '',
    source: 'analysis',
    rank: 0,
    bringUpAt: null,
    createdAt: SESSION_START,
    ...fields,
  };
}

export function buildMention(fields) {
  const { sourceType = 'session', sourceId = 'session', topicId, at = SESSION_START } = fields;
  return { id: `${sourceId}_${topicId}`, topicId, sourceType, sourceId, at };
}

export function buildReflection(fields) {
  return {
    id: 'reflection',
    body: 'I took on the report although I had too much.',
    kind: 'reflection',
    promptId: null,
    appointmentId: null,
    bringUpAt: null,
    createdAt: MONDAY_NOON,
    updatedAt: MONDAY_NOON,
    ...fields,
  };
}

export function buildHomework(fields) {
  return {
    id: 'homework',
    text: 'Leave work by six',
    status: 'open',
    dueDate: '2027-05-13',
    doneAt: null,
    sessionId: null,
    startSec: null,
    createdAt: SESSION_START,
    ...fields,
  };
}

export function buildMoodEntry(fields) {
  return {
    id: 'mood',
    face: 'low',
    note: null,
    at: MONDAY_NOON,
    localDate: '2027-05-10',
    ...fields,
  };
}

export function buildSession(fields) {
  return {
    id: 'session',
    recordedAt: SESSION_START,
    appointmentId: 'weekly',
    title: null,
    defaultTitle: 'Work and boundaries',
    status: 'ready',
    durationSec: 3_000,
    hasSpeech: true,
    canResurface: true,
    ...fields,
  };
}

/** Returns records by collection: the appointment and one ready session, with `overrides`. */
export function buildJournal(overrides) {
  return {
    appointments: [buildAppointment()],
    sessions: [buildSession()],
    keyMoments: [buildMoment()],
    topics: [
      { id: 'boundaries', name: 'Boundaries', color: '#9CCBFA' },
      { id: 'work', name: 'Work', color: '#C7B8FA' },
    ],
    topicMentions: [buildMention({ topicId: 'boundaries' }), buildMention({ topicId: 'work' })],
    reflections: [],
    homework: [],
    moodEntries: [],
    recaps: [],
    ...overrides,
  };
}
