import { existsSync, readFileSync } from 'node:fs';
import { parseWavHeader } from 'afterword-functions/domain/audio/wav';
import { isPocketSphinxInstalled } from '../../../dev/transcription/selectTranscriberName.js';
import { admin, callFunction, createServerUser } from '../../support/adminEmulators.js';
import { createRecordingDevice } from '../../support/recordingDevice.js';
import { SPEECH_FIXTURE } from './speechFixture.js';

const PCM_BYTES_PER_SEC = 32_000;
const RECORDING_SEC = 135;

const canRun = isPocketSphinxInstalled() && existsSync(SPEECH_FIXTURE.sourcePath);
const describeWithPocketSphinx = canRun || process.env.CI ? describe : describe.skip;

/** Returns the fixture's audio as the phone of `format` captures it. */
function readCaptureAudio(format) {
  if (format === 'aac') return readFileSync(SPEECH_FIXTURE.path);
  const wavBytes = readFileSync(SPEECH_FIXTURE.sourcePath);
  const pcmBytes = new Uint8Array(SPEECH_FIXTURE.durationSec * PCM_BYTES_PER_SEC);
  pcmBytes.set(
    wavBytes.subarray(parseWavHeader(wavBytes).dataOffset),
    SPEECH_FIXTURE.startSec * PCM_BYTES_PER_SEC,
  );
  return pcmBytes;
}

/** Records the fixture in a loop, and returns the chunks that the splitter makes of it. */
async function recordChunks(format) {
  const device = createRecordingDevice(format);
  device.recorder.setAudio({ format, bytes: readCaptureAudio(format) });
  await device.launch();
  const sessionId = await device.recording.begin({ appointmentId: null });
  device.recorder.recordFor(RECORDING_SEC);
  await device.recording.finish();
  const { chunkCount } = device.localRecordings.get(sessionId);
  return Promise.all(
    Array.from({ length: chunkCount }, (_, chunkIndex) =>
      device.localRecordings.readChunk(sessionId, chunkIndex),
    ),
  );
}

async function processChunks(chunks) {
  const { uid, userRef, idToken } = await createServerUser();
  await admin.firestore.collection('devControls').doc(uid).set({ transcriber: 'pocketsphinx' });
  const callForSession = (name, params, bytes) =>
    callFunction(name, { idToken, params: { sessionId: 'speech', ...params }, bytes });

  await callForSession('createSession', { recordedAt: '2026-03-04T15:00:00.000Z', consent: true });
  for (const [chunkIndex, bytes] of chunks.entries()) {
    await callForSession('uploadChunk', { chunkIndex }, bytes);
    await callForSession('transcribeChunk', { chunkIndex });
  }
  await callForSession('finishSession', { chunkCount: chunks.length });
  const { body } = await callForSession('analyzeSession');
  const transcript = await userRef.collection('transcripts').doc('speech').get();
  return { session: body.session, segments: transcript.get('segments') };
}

describeWithPocketSphinx('human speech, repeated every 32 s', () => {
  test.each(['aac', 'wav'])('is found at its times in a ready %s session', async (format) => {
    const chunks = await recordChunks(format);

    const { session, segments } = await processChunks(chunks);

    expect(session).toMatchObject({ status: 'ready', chunkCount: 3, hasSpeech: true });
    // PocketSphinx misrecognizes the middle of the sentence, depending on the codec's noise.
    expect(segments.map(({ startSec, text }) => [Math.round(startSec), text])).toEqual(
      [1, 33, 65, 97, 129].map((startSec) => [
        startSec,
        expect.stringMatching(/^he might even .* himself$/),
      ]),
    );
  });
});
