import { createFakeAnalyzer } from '../../fakes/createFakeAnalyzer.js';
import {
  createProcessingServer,
  failTranscriber,
  RECORDED_AT,
  stallTranscriber,
} from './processingFixtures.js';

const LEASE_EXPIRY_MS = 311_000;

let server;

beforeEach(async () => {
  server = await createProcessingServer();
});

async function uploadFirstChunk() {
  await server.createSession();
  await server.uploadChunk(0);
}

async function exhaustAttempts() {
  failTranscriber(server, 3);
  await server.transcribeChunk(0);
  await server.transcribeChunk(0);
  return server.transcribeChunk(0);
}

describe('uploading', () => {
  test('a repeated createSession returns the session unchanged', async () => {
    const first = await server.createSession();

    expect(await server.createSession({ appointmentId: 'other' })).toEqual(first);
  });

  test('a chunk sent three times at once is counted once', async () => {
    await server.createSession();

    await Promise.all([0, 0, 0].map((chunkIndex) => server.uploadChunk(chunkIndex)));

    expect(await server.readDocument('sessions/first')).toMatchObject({
      chunksUploaded: 1,
      durationSec: 2,
    });
    expect(await server.readUsedSec()).toBe(2);
  });

  test('a chunk of an unknown session gets 404', async () => {
    await expect(server.uploadChunk(0)).rejects.toMatchObject({ status: 404 });
  });

  test('a chunk past chunkCount is rejected', async () => {
    await server.createSession();
    await server.finishSession(1);

    await expect(server.uploadChunk(1)).rejects.toThrow(
      'chunkIndex must be less than chunkCount 1, received 1',
    );
  });

  test('a chunkCount that omits an uploaded chunk is rejected', async () => {
    await uploadFirstChunk();

    await expect(server.finishSession(0)).rejects.toThrow('chunkCount must exceed');
  });

  test('a repeated upload restores expired audio', async () => {
    await uploadFirstChunk();
    await (await server.listPendingAudio())[0].ref.delete();
    expect((await server.transcribeChunk(0)).state).toBe('audioMissing');

    await server.uploadChunk(0);

    expect((await server.transcribeChunk(0)).state).toBe('transcribed');
  });

  test('a repeated upload of a transcribed chunk stores no audio', async () => {
    await server.transcribeSession(1);

    await server.uploadChunk(0);

    expect(await server.listPendingAudio()).toEqual([]);
  });

  test('the status follows the counters from recording to ready', async () => {
    const results = [
      await server.createSession(),
      await server.finishSession(1),
      await server.uploadChunk(0),
      await server.transcribeChunk(0),
      await server.analyzeSession(),
    ];

    expect(results.map(({ session }) => session.status)).toEqual([
      'recording',
      'uploading',
      'transcribing',
      'analyzing',
      'ready',
    ]);
  });
});

describe('transcribing', () => {
  test('chunks processed in parallel are joined by index, in session time', async () => {
    await server.createSession();

    await Promise.all([
      server.finishSession(4),
      ...[3, 2, 1, 0].map(async (chunkIndex) => {
        await server.uploadChunk(chunkIndex);
        await server.transcribeChunk(chunkIndex);
      }),
    ]);
    await server.analyzeSession();

    expect((await server.readDocument('transcripts/first')).segments).toEqual([
      { startSec: 0.5, endSec: 1, text: 'chunk 0' },
      { startSec: 60.5, endSec: 61, text: 'chunk 1' },
      { startSec: 120.5, endSec: 121, text: 'chunk 2' },
      { startSec: 180.5, endSec: 181, text: 'chunk 3' },
    ]);
  });

  test('a chunk shorter than a minute does not shift the times of the next', async () => {
    await server.createSession();
    await server.uploadChunk(0, { durationSec: 1.5 });
    await server.uploadChunk(1);

    await server.transcribeChunk(1);

    const { segments } = await server.readDocument('sessions/first/chunks/1');
    expect(segments).toMatchObject([{ startSec: 60.5 }]);
  });

  test('calls during a slow transcription use no attempt', async () => {
    await uploadFirstChunk();
    const stall = stallTranscriber(server);
    const slowCall = server.transcribeChunk(0);
    await stall.started;

    const { state } = await server.transcribeChunk(0);
    stall.resume();
    await slowCall;

    expect(state).toBe('inProgress');
    expect((await server.readDocument('sessions/first/chunks/0')).attemptCount).toBe(1);
  });

  test('a transcription that outlives its lease is counted once', async () => {
    await uploadFirstChunk();
    const stall = stallTranscriber(server);
    const slowCall = server.transcribeChunk(0);
    await stall.started;
    server.advanceClock(LEASE_EXPIRY_MS);

    await server.transcribeChunk(0);
    stall.resume();

    expect((await slowCall).session.chunksTranscribed).toBe(1);
  });

  test('two failed attempts do not fail the session', async () => {
    await uploadFirstChunk();
    failTranscriber(server, 2);

    await server.transcribeChunk(0);

    expect(await server.transcribeChunk(0)).toMatchObject({
      state: 'attemptFailed',
      session: { status: 'recording' },
    });
  });

  test('the third failed attempt fails the session', async () => {
    await uploadFirstChunk();

    expect(await exhaustAttempts()).toMatchObject({
      state: 'failed',
      session: { status: 'failed', errorCode: 'transcription-failed', failedChunkIndex: 0 },
    });
  });

  test('three killed instances fail the session', async () => {
    await uploadFirstChunk();
    for (let attemptIndex = 0; attemptIndex < 3; attemptIndex += 1) {
      const stall = stallTranscriber(server);
      server.transcribeChunk(0);
      await stall.started;
      server.advanceClock(LEASE_EXPIRY_MS);
    }

    expect(await server.transcribeChunk(0)).toMatchObject({
      state: 'failed',
      session: { status: 'failed' },
    });
  });

  test('retrySession gives a failed chunk new attempts', async () => {
    await uploadFirstChunk();
    await exhaustAttempts();

    await server.retrySession();

    expect(await server.transcribeChunk(0)).toMatchObject({
      state: 'transcribed',
      session: { errorCode: null },
    });
  });

  test('skipping a failed chunk completes the session and deletes its audio', async () => {
    await uploadFirstChunk();
    await server.finishSession(1);
    await exhaustAttempts();

    const { session } = await server.retrySession(0);

    expect(session).toMatchObject({ status: 'analyzing', skippedChunkIndexes: [0] });
    expect(await server.listPendingAudio()).toEqual([]);
  });

  test('a skipped chunk that was never accepted keeps its minute in the duration', async () => {
    await server.createSession();
    await server.uploadChunk(1);
    await server.transcribeChunk(1);
    await server.finishSession(2);

    await server.retrySession(0);
    await server.retrySession(0);

    expect((await server.analyzeSession()).session).toMatchObject({
      status: 'ready',
      durationSec: 62,
      skippedChunkIndexes: [0],
    });
  });
});

describe('analyzing', () => {
  test('a session with an untranscribed chunk gets 409', async () => {
    await uploadFirstChunk();
    await server.finishSession(1);

    await expect(server.analyzeSession()).rejects.toMatchObject({
      status: 409,
      code: 'not-transcribed',
    });
  });

  test('two calls at once write each result once', async () => {
    await server.transcribeSession(1);

    await Promise.all([server.analyzeSession(), server.analyzeSession()]);

    expect(await server.listLiveRecords('keyMoments')).toMatchObject([
      { quote: 'chunk 0', rank: 0, createdAt: RECORDED_AT, revision: 1 },
    ]);
    expect(await server.listLiveRecords('topicMentions')).toMatchObject([{ topicId: 'work' }]);
    expect(await server.listLiveRecords('homework')).toMatchObject([{ status: 'suggested' }]);
    expect(await server.listLiveRecords('prompts')).toMatchObject([{ sourceSessionId: 'first' }]);
  });

  test("the session keeps the analyzer's order of themes", async () => {
    const themes = [{ themeId: 'work' }, { themeId: 'anger' }];
    server.dependencies.analyzer = {
      analyzeTranscript: (input) => ({ ...createFakeAnalyzer().analyzeTranscript(input), themes }),
    };
    await server.transcribeSession(1);

    const { session } = await server.analyzeSession();

    expect(session.themeIds).toEqual(['work', 'anger']);
  });

  test("the owner's title and topic name are kept", async () => {
    await server.transcribeSession(1);
    await server.userRef.collection('sessions').doc('first').update({ title: 'A hard week' });
    await server.userRef.collection('topics').doc('work').set({ name: 'The office' });

    const { session } = await server.analyzeSession();

    expect(session).toMatchObject({ title: 'A hard week', defaultTitle: 'The office' });
    expect(await server.readDocument('topics/work')).toEqual({ name: 'The office' });
  });

  test('the analyzer gets the markers, the next appointment and the used prompts', async () => {
    await server.transcribeSession(1);
    await server.analyzeSession();
    const second = { sessionId: 'second' };
    await server.createSession(second);
    await server.finishSession(0, {
      ...second,
      markerOffsetsSec: [12],
      nextAppointmentDate: '2026-03-11',
    });

    await server.analyzeSession(second);

    expect(server.dependencies.analyzer.inputs[1]).toMatchObject({
      markerOffsetsSec: [12],
      nextAppointmentDate: '2026-03-11',
      usedPromptIds: ['work-1'],
      timeZone: 'UTC',
    });
  });

  test('a recording with no chunks is ready with no speech', async () => {
    await server.transcribeSession(0);

    expect((await server.analyzeSession()).session).toMatchObject({
      status: 'ready',
      hasSpeech: false,
      defaultTitle: null,
    });
  });

  test('an analyzer error fails the session, so that the user can retry', async () => {
    await server.transcribeSession(1);
    server.dependencies.analyzer.analyzeTranscript = () => Promise.reject(new Error('scripted'));

    expect((await server.analyzeSession()).session).toMatchObject({
      status: 'failed',
      errorCode: 'analysis-failed',
    });
    expect((await server.retrySession()).session.status).toBe('analyzing');
  });
});
