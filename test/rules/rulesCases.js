const AT = '2027-05-07T16:00:00.000Z';
const DATE = '2027-05-07';

/** The rules allow two UTF-16 code units for each character of a stated limit. */
const createText = (length) => 'a'.repeat(length);

/**
 * For each collection that an owner writes: a valid document, a valid edit, and values that the
 * rules must refuse. A field that is absent from `document` is one that only the server writes.
 */
export const OWNER_COLLECTIONS = {
  appointments: {
    document: {
      therapistLabel: 'Dr. K',
      startDate: DATE,
      startTime: '16:00',
      recurrence: 'weekly',
      endDate: null,
      skippedDates: [],
      breakStartDate: null,
      breakEndDate: null,
      movedFromId: null,
      movedFromDate: null,
      createdAt: AT,
    },
    edit: { skippedDates: [DATE, '2027-05-14'] },
    invalidValues: {
      therapistLabel: [7, createText(241)],
      startDate: ['May 7'],
      startTime: ['24:00'],
      recurrence: ['daily'],
      endDate: [7],
      skippedDates: [DATE, ['May 7'], [{}], Array(1_001).fill(DATE)],
      breakStartDate: [7],
      breakEndDate: [7],
      movedFromId: ['a/b'],
      movedFromDate: [7],
      createdAt: [DATE],
    },
  },
  keyMoments: {
    document: {
      sessionId: 'session',
      startSec: 12.5,
      quote: 'quote',
      note: '',
      source: 'transcript',
      rank: 0,
      bringUpAt: null,
      createdAt: AT,
    },
    edit: { note: 'note' },
    invalidValues: {
      sessionId: ['missing', 'deleted-session', 7],
      startSec: [-1, 10_802, '1'],
      quote: [null, createText(4_001)],
      note: [null, createText(4_001)],
      source: ['other'],
      rank: [0.5, -1],
      bringUpAt: [true],
      createdAt: [null],
    },
  },
  topics: {
    document: { name: 'Work', color: '#9CCBFA' },
    edit: { name: 'Job' },
    invalidValues: { name: [7, createText(241)], color: ['blue', 7] },
    isPermanent: true,
  },
  topicMentions: {
    document: { topicId: 'work', sourceType: 'reflection', sourceId: 'reflection', at: AT },
    edit: { topicId: 'sleep' },
    invalidValues: { topicId: [''], sourceType: ['mood'], sourceId: [createText(129)], at: [7] },
  },
  reflections: {
    document: {
      body: 'body',
      kind: 'reflection',
      promptId: null,
      appointmentId: null,
      bringUpAt: null,
      createdAt: AT,
      updatedAt: AT,
    },
    edit: { body: '🙂'.repeat(100_000) },
    invalidValues: {
      body: [null, createText(200_001)],
      kind: ['other'],
      promptId: [7],
      appointmentId: [7],
      bringUpAt: [7],
      createdAt: [7],
      updatedAt: [7],
    },
  },
  homework: {
    document: {
      text: 'text',
      status: 'open',
      dueDate: DATE,
      doneAt: null,
      sessionId: null,
      startSec: null,
      createdAt: AT,
    },
    edit: { status: 'done', doneAt: AT },
    invalidValues: {
      text: [7, createText(4_001)],
      status: ['late'],
      dueDate: [AT],
      doneAt: [DATE],
      sessionId: [7],
      startSec: [-1],
      createdAt: [7],
    },
  },
  moodEntries: {
    document: { face: 'good', note: null, at: AT, localDate: DATE },
    edit: { face: 'low', note: 'note' },
    invalidValues: { face: ['fine', 4], note: [7, createText(200_001)], at: [7], localDate: [AT] },
  },
  recaps: {
    document: { appointmentId: 'appointment', occurrenceDate: DATE, userNotes: '' },
    edit: { userNotes: 'notes' },
    invalidValues: {
      appointmentId: [7],
      occurrenceDate: [AT],
      userNotes: [null, createText(200_001)],
      summary: ['summary'],
      bringUp: [[]],
      sessionIds: [[]],
      generatedAt: [AT],
    },
    isPermanent: true,
  },
};

/** Documents that only the server creates and deletes. `profile` is the user document. */
export const SERVER_CREATED_COLLECTIONS = {
  profile: {
    document: { email: 'owner@example.com', plan: 'free', freeSecondsUsed: 7_200 },
    edit: {
      timeZone: 'America/Argentina/Buenos_Aires',
      haptics: false,
      nudgeTimes: ['09:00', '20:00'],
      nudgeStyle: 'detailed',
      dismissedGeneralPromptIds: ['general-1'],
      disclaimerAckAt: AT,
      onboardedAt: AT,
    },
    invalidValues: {
      plan: ['plus'],
      planRenewsAt: [AT],
      freeSecondsUsed: [0],
      subscription: [{}],
      billingAccountToken: ['token'],
      role: ['admin'],
      email: ['other@example.com'],
      createdAt: [AT],
      timeZone: [7, createText(65)],
      haptics: ['on'],
      nudgeTimes: [['9am'], ['08:00', '12:00', '20:00']],
      nudgeStyle: ['loud'],
      dismissedGeneralPromptIds: ['general-1', Array(101).fill('id')],
      disclaimerAckAt: [true],
      onboardedAt: [true],
    },
  },
  sessions: {
    document: { title: null, status: 'uploading', durationSec: 300 },
    edit: { title: 'Title', canResurface: false, isCrisisCardDismissed: true },
    invalidValues: {
      status: ['ready'],
      durationSec: [0],
      chunkCount: [1],
      chunksUploaded: [1],
      chunksTranscribed: [1],
      errorCode: ['none'],
      consent: [true],
      recordedAt: [AT],
      appointmentId: ['appointment'],
      defaultTitle: ['Title'],
      hasSelfHarmLanguage: [false],
      title: [7, createText(241)],
      canResurface: ['no'],
      isCrisisCardDismissed: [1],
    },
  },
  prompts: {
    document: { text: 'text', dismissed: false },
    edit: { dismissed: true },
    invalidValues: { text: ['other'], sourceSessionId: ['session'], dismissed: ['yes'] },
  },
};
