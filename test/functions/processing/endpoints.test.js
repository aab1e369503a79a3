import { readFile } from 'node:fs/promises';
import { createWavFile, PCM_ENCODING } from 'afterword-functions/domain/audio/wav';
import { SAMPLE_LINES } from '../../../dev/sample/sampleLines.js';
import { createToneChunk } from '../../../dev/transcription/createToneChunk.js';
import { admin, callFunction, createServerUser } from '../../support/adminEmulators.js';
import { SPEECH_FIXTURE } from '../transcription/speechFixture.js';

const adtsBytes = await readFile(SPEECH_FIXTURE.path);

let user;

function callForSession(name, params, bytes) {
  return callFunction(name, {
    idToken: user.idToken,
    params: { sessionId: 'first', ...params },
    bytes,
  });
}

async function processChunk(bytes) {
  await callForSession('uploadChunk', { chunkIndex: 0 }, bytes);
  return (await callForSession('transcribeChunk', { chunkIndex: 0 })).body.state;
}

async function processSession(bytes) {
  await processChunk(bytes);
  await callForSession('finishSession', { chunkCount: 1, durationSec: 1 });
  return (await callForSession('analyzeSession')).body.session;
}

beforeEach(async () => {
  user = await createServerUser();
  await callForSession('createSession', { recordedAt: '2026-03-04T15:00:00.000Z', consent: true });
});

test('a session reaches ready with the scripted text and the measured duration', async () => {
  const session = await processSession(createToneChunk(60));

  const transcript = await user.userRef.collection('transcripts').doc('first').get();
  expect(session).toMatchObject({ id: 'first', status: 'ready', durationSec: 60, hasSpeech: true });
  expect(transcript.get('segments')[0].text).toBe(SAMPLE_LINES[0].text);
});

test('a silent recording is ready with no speech', async () => {
  const silentChunk = createToneChunk(2).fill(0xff, 44);

  expect(await processSession(silentChunk)).toMatchObject({ status: 'ready', hasSpeech: false });
});

test('ADTS frames that do not decode fail the attempt', async () => {
  const header = [0xff, 0xf1, 0x60, 0x40, 0x02, 0x1f, 0xfc];
  const corruptFrame = Buffer.from([...header, ...Array(9).fill(0x55)]);

  expect(await processChunk(Buffer.alloc(16 * 100, corruptFrame))).toBe('attemptFailed');
});

test('devControls fails a chunk the stated number of times', async () => {
  const controls = { failingChunkIndex: 0, remainingFailureCount: 1 };
  await admin.firestore.collection('devControls').doc(user.uid).set(controls);

  const states = [await processChunk(adtsBytes), await processChunk(adtsBytes)];

  expect(states).toEqual(['attemptFailed', 'transcribed']);
});

test.each([
  ['no bytes', Buffer.alloc(0), 400],
  ['text', Buffer.from('This is not audio.'), 400],
  ['a truncated ADTS frame', adtsBytes.subarray(0, -1), 400],
  ['16-bit WAV', createWavFile(new Uint8Array(32_000), PCM_ENCODING), 400],
  ['62 s of audio', createToneChunk(62), 400],
  ['1,000,001 bytes', Buffer.alloc(1_000_001), 413],
])('a body with %s is rejected by name', async (description, bytes, expectedStatus) => {
  const { status, body } = await callForSession('uploadChunk', { chunkIndex: 0 }, bytes);

  expect(status).toBe(expectedStatus);
  expect(body.error.message).toMatch(/^body must /);
});

test.each([
  ['212', 'chunkIndex: must be an integer from 0 to 179, received 212'],
  ['-1', 'chunkIndex: must be a non-negative integer'],
  ['', 'chunkIndex: must be a non-negative integer'],
])('the chunkIndex "%s" is rejected by name', async (chunkIndex, expectedMessage) => {
  expect(await callForSession('uploadChunk', { chunkIndex }, adtsBytes)).toMatchObject({
    status: 400,
    body: { error: { message: expectedMessage } },
  });
});
