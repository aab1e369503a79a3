import { createProcessingServer } from './processingFixtures.js';

const MINUTE_MS = 60_000;

let server;

// The function scans every user. With a clock in the past it finds only this file's documents.
beforeEach(async () => {
  server = await createProcessingServer({ startTime: Date.parse('2001-01-01') });
  await server.createSession();
  await server.uploadChunk(0);
});

afterEach(() => server.deleteSession());

async function resumeAfter(elapsedMs) {
  server.advanceClock(elapsedMs);
  await server.resumeStalledSessions();
  return server.readDocument('sessions/first');
}

test('an uploaded session reaches ready without the phone', async () => {
  await server.uploadChunk(1);
  await server.finishSession(2);

  expect(await resumeAfter(10 * MINUTE_MS)).toMatchObject({ status: 'ready', resumeAt: null });
});

test('a transcribed session is analyzed without the phone', async () => {
  await server.transcribeChunk(0);
  await server.finishSession(1);

  expect((await resumeAfter(10 * MINUTE_MS)).status).toBe('ready');
});

test('a session with recent activity is left to the phone', async () => {
  await server.finishSession(1);

  expect((await resumeAfter(9 * MINUTE_MS)).chunksTranscribed).toBe(0);
});

test('an unfinished recording is transcribed but not analyzed', async () => {
  expect(await resumeAfter(10 * MINUTE_MS)).toMatchObject({
    status: 'recording',
    chunksTranscribed: 1,
  });
});

test('no transcription starts once the time budget is used', async () => {
  await server.uploadChunk(1);
  server.dependencies.transcriber.transcribeAudio = () => {
    server.advanceClock(5 * MINUTE_MS);
    return [];
  };

  expect((await resumeAfter(10 * MINUTE_MS)).chunksTranscribed).toBe(1);
});

test('audio older than 24 hours is deleted, and its session waits for the phone', async () => {
  const session = await resumeAfter(24 * 60 * MINUTE_MS + 1);

  expect(await server.listPendingAudio()).toEqual([]);
  expect(session).toMatchObject({ chunksTranscribed: 0, resumeAt: null });
});
