import { TEST_PASSWORD } from '../../../dev/testLogins.js';
import { createTimeoutError, RequestError } from '../../../src/utils/RequestError.js';
import {
  emulatorAdmin,
  launchSignedInPhone,
  stopPhones,
  waitForState,
} from '../../support/phones.js';
import {
  controlTranscriber,
  interceptCalls,
  recordSession,
  runWithoutBackoff,
  waitForReady,
  waitForSession,
  waitForUpload,
} from '../../support/sessions.js';

afterEach(stopPhones);

async function launchOfflinePhone(options) {
  const phone = await launchSignedInPhone(options);
  phone.adapters.network.setOnline(false);
  return phone;
}

function waitForRefusal(phone, sessionId) {
  return waitForUpload(phone, sessionId, (upload) => upload.refusedProfileRevision !== null);
}

test('a chunk is transcribed while the recording continues', async () => {
  const phone = await launchSignedInPhone();
  const sessionId = await phone.services.recording.begin({ appointmentId: null });

  phone.adapters.recorder.recordFor(70);
  await phone.services.recording.saveProgress();

  const session = await waitForSession(phone, sessionId, (record) => record.chunksTranscribed > 0);
  expect(session).toMatchObject({ status: 'recording', chunksTranscribed: 1 });
});

test('a recording made offline is processed after a restart and a reconnect', async () => {
  const phone = await launchOfflinePhone();
  const sessionId = await recordSession(phone, 20);
  await phone.restart();

  phone.adapters.network.setOnline(true);

  expect(await waitForReady(phone, sessionId)).toMatchObject({ status: 'ready', hasSpeech: true });
});

test('a rename made offline reaches the server once the session exists there', async () => {
  const phone = await launchOfflinePhone();
  const { records, outbox, uid } = phone.services;
  const sessionId = await recordSession(phone, 5);
  await records.update('sessions', sessionId, { title: 'First session' });

  phone.adapters.network.setOnline(true);
  await waitForState(outbox.store, ({ entries }) => entries.length === 0);

  const session = await emulatorAdmin.readDocument(`users/${uid}/sessions/${sessionId}`);
  expect(session.title).toBe('First session');
});

test('audio that is not uploaded yet counts toward the allowance', async () => {
  const phone = await launchOfflinePhone();

  await recordSession(phone, 64);

  expect(phone.services.uploads.getUnuploadedSec()).toBe(64);
});

test('a transcription that outlasts the timeout is not a failure', async () => {
  const phone = await launchSignedInPhone();
  let timeoutCount = 0;
  interceptCalls(phone, async ({ name, sendCall }) => {
    const response = await sendCall();
    if (name !== 'transcribeChunk' || timeoutCount === 4) return response;
    timeoutCount += 1;
    throw createTimeoutError(name);
  });

  const sessionId = await recordSession(phone, 5);

  const session = await runWithoutBackoff(phone, waitForReady(phone, sessionId));
  expect(session).toMatchObject({ status: 'ready', errorCode: null });
});

test('queued work survives a 401 and continues after the new sign-in', async () => {
  const phone = await launchSignedInPhone();
  const { account, auth, user } = phone.services;
  let isTokenRevoked = true;
  interceptCalls(phone, ({ sendCall }) => {
    if (isTokenRevoked) throw new RequestError({ status: 401, code: 'unauthenticated' });
    return sendCall();
  });
  const sessionId = await recordSession(phone, 5);
  await waitForState(account.store, (state) => state.isSignInRequired);

  isTokenRevoked = false;
  await account.completeSignIn(await auth.signInWithPassword(user.email, TEST_PASSWORD));

  expect(await waitForReady(phone, sessionId)).toMatchObject({ status: 'ready' });
});

test('the allowance admits offline recordings in recorded order', async () => {
  const phone = await launchOfflinePhone({ profile: { freeSecondsUsed: 7_195 } });
  const firstId = await recordSession(phone, 10);
  const secondId = await recordSession(phone, 10);

  phone.adapters.network.setOnline(true);
  await waitForRefusal(phone, secondId);

  expect(await waitForReady(phone, firstId)).toMatchObject({ status: 'ready' });
});

test('a refused recording is processed once the plan becomes Plus', async () => {
  const phone = await launchSignedInPhone({ profile: { freeSecondsUsed: 7_200 } });
  const sessionId = await recordSession(phone, 5);
  await waitForRefusal(phone, sessionId);

  await emulatorAdmin.writeRecords(phone.services.uid, 'profile', [{ plan: 'plus' }]);
  await phone.services.sync.syncNow();

  expect(await waitForReady(phone, sessionId)).toMatchObject({ status: 'ready' });
});

test('a session continues without a chunk whose file is corrupt', async () => {
  const phone = await launchOfflinePhone();
  const { localRecordings, fileSystem, uploads } = phone.services;
  const sessionId = await recordSession(phone, 70);
  fileSystem.writeBytes(`${localRecordings.getDirectory(sessionId)}/0.chunk`, new Uint8Array(64));
  phone.adapters.network.setOnline(true);
  await waitForUpload(phone, sessionId, (upload) => upload.rejectedIndexes.includes(0));

  await uploads.retry(sessionId, { failedChunkIndex: 0, shouldSkip: true });

  expect(await waitForReady(phone, sessionId)).toMatchObject({ skippedChunkIndexes: [0] });
});

test('audio that expired on the server is uploaded again', async () => {
  const phone = await launchSignedInPhone();
  let uploadCount = 0;
  interceptCalls(phone, ({ name, sendCall }) => {
    if (name === 'uploadChunk') uploadCount += 1;
    return name === 'transcribeChunk' && uploadCount === 1 ? { state: 'audioMissing' } : sendCall();
  });

  await waitForReady(phone, await recordSession(phone, 5));

  expect(uploadCount).toBe(2);
});

test('deleting a session during its transcription leaves nothing on the phone', async () => {
  const phone = await launchSignedInPhone();
  const { sessions, records, uploads, fileSystem } = phone.services;
  await controlTranscriber(phone, { delayMs: 500 });
  const lateResponse = new Promise((resolve) => {
    interceptCalls(phone, ({ name, sendCall }) =>
      name === 'transcribeChunk' ? sendCall().finally(resolve) : sendCall(),
    );
  });
  const sessionId = await recordSession(phone, 5);
  await waitForUpload(phone, sessionId, (upload) => upload.uploadedIndexes.length === 1);

  await sessions.remove(sessionId);
  await lateResponse;
  await phone.services.sync.syncNow();

  expect({
    sessions: await records.getAll('sessions'),
    uploads: uploads.store.getState().statesById,
    paths: fileSystem.listPaths('document'),
  }).toEqual({ sessions: [], uploads: {}, paths: [] });
});
