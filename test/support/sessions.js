import { emulatorAdmin, waitForState } from './phones.js';

const RESUME_INTERVAL_MS = 100;

/** Records `durationSec` of the fake recorder's audio and stops. Resolves to the session ID. */
export async function recordSession(phone, durationSec) {
  await phone.services.recording.begin({ appointmentId: null });
  phone.adapters.recorder.recordFor(durationSec);
  return phone.services.recording.finish();
}

/** Resolves to the phone's record of a session once `predicate` accepts it. */
export async function waitForSession(phone, sessionId, predicate) {
  const { records } = phone.services;
  const getSession = () => records.getLoaded('sessions', sessionId);
  await waitForState(records.getStore('sessions'), () => getSession() && predicate(getSession()));
  return getSession();
}

export function waitForUpload(phone, sessionId, predicate) {
  const { uploads } = phone.services;
  return waitForState(uploads.store, () => predicate(uploads.getState(sessionId)));
}

/** Resolves to the session once it is ready and its results are on the phone. */
export async function waitForReady(phone, sessionId) {
  await waitForUpload(phone, sessionId, (upload) => upload.isComplete);
  return phone.services.records.get('sessions', sessionId);
}

/** Ends each backoff delay of the upload queue early, until `promise` settles. */
export async function runWithoutBackoff(phone, promise) {
  const timer = setInterval(() => phone.services.uploads?.resume(), RESUME_INTERVAL_MS);
  try {
    return await promise;
  } finally {
    clearInterval(timer);
  }
}

/** Sets the user's document of dev/transcription/createControlledTranscriber.js. */
export function controlTranscriber(phone, controls) {
  return emulatorAdmin.writeDocument(`devControls/${phone.services.uid}`, controls);
}

/** Passes each function call to `handleCall({ name, params, sendCall })`. */
export function interceptCalls(phone, handleCall) {
  const { functions } = phone.adapters;
  const { call } = functions;
  functions.call = async (name, request) =>
    handleCall({ name, params: request.params, sendCall: () => call(name, request) });
}

const STORED_SEGMENTS = [
  { startSec: 2, endSec: 6, text: 'How has the week been?' },
  { startSec: 65, endSec: 70, text: 'Resting is not something I have to earn.' },
];

/** Writes the results of an analysis for the session `id`, as the server does, and syncs them. */
export async function storeReadySession(
  phone,
  { id = 'session', segments = STORED_SEGMENTS, ...fields } = {},
) {
  const createdAt = '2026-05-07T16:00:00.000Z';
  const recordsByCollection = {
    transcripts: { id, segments },
    topics: { id: 'work', name: 'Work', color: '#C7B8FA' },
    topicMentions: {
      id: `${id}_work`,
      topicId: 'work',
      sourceType: 'session',
      sourceId: id,
      at: createdAt,
    },
    prompts: {
      id: `${id}_prompt0`,
      text: 'What would rest look like?',
      sourceSessionId: id,
      themeId: 'work',
      bankPromptId: 'work-1',
      dismissed: false,
      createdAt,
    },
    keyMoments: {
      id: `${id}_moment0`,
      sessionId: id,
      startSec: 65,
      quote: STORED_SEGMENTS[1].text,
      note: 'A realization',
      source: 'analysis',
      rank: 0,
      bringUpAt: null,
      createdAt,
    },
    homework: {
      id: `${id}_homework0`,
      sessionId: id,
      startSec: 100,
      text: 'Leave work by six',
      status: 'suggested',
      dueDate: null,
      doneAt: null,
      createdAt,
    },
    sessions: {
      id,
      recordedAt: createdAt,
      appointmentId: null,
      title: null,
      defaultTitle: 'Work and rest',
      status: 'ready',
      durationSec: 130,
      chunkCount: 3,
      chunksUploaded: 3,
      chunksTranscribed: 3,
      errorCode: null,
      failedChunkIndex: null,
      skippedChunkIndexes: [],
      hasSpeech: true,
      hasSelfHarmLanguage: false,
      canResurface: true,
      isCrisisCardDismissed: false,
      ...fields,
    },
  };
  await Promise.all(
    Object.entries(recordsByCollection).map(([collection, record]) =>
      emulatorAdmin.writeRecords(phone.services.uid, collection, [record]),
    ),
  );
  await phone.services.sync.syncNow();
  return id;
}

/** A ready session of 130 s whose audio is on `phone`, with none of it uploaded or transcribed. */
export async function storePlayableSession(phone, fields) {
  phone.services.uploads.stop();
  const id = await recordSession(phone, 130);
  await storeReadySession(phone, { ...fields, id });
  return id;
}
