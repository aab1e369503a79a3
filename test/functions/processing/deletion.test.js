import { createProcessingServer, stallTranscriber } from './processingFixtures.js';

const TOMBSTONE = {
  isDeleted: true,
  revision: expect.any(Number),
  serverUpdatedAt: expect.anything(),
};
const DELETED_ERROR = { status: 410, code: 'session-deleted' };

let server;

beforeEach(async () => {
  server = await createProcessingServer();
});

async function createReadySession() {
  await server.transcribeSession(1);
  await server.analyzeSession();
}

function runDuringAnalysis(action) {
  const { analyzer } = server.dependencies;
  server.dependencies.analyzer = {
    async analyzeTranscript(input) {
      await action();
      return analyzer.analyzeTranscript(input);
    },
  };
}

/** uploadChunk asks for the plan between reading the session and writing the chunk. */
function runDuringUpload(action) {
  server.dependencies.getCurrentPlan = async () => {
    await action();
    return 'plus';
  };
}

test('deletion leaves only tombstones of the session and its results', async () => {
  await createReadySession();

  await server.deleteSession();

  for (const path of [
    'sessions/first',
    'keyMoments/first_moment0',
    'topicMentions/first_work',
    'prompts/first_prompt0',
    'homework/first_homework0',
  ]) {
    expect(await server.readDocument(path)).toEqual(TOMBSTONE);
  }
  expect(await server.readDocument('transcripts/first')).toBeUndefined();
  expect(await server.listLiveRecords('sessions/first/chunks')).toEqual([]);
});

test('accepted homework stays, unlinked', async () => {
  await createReadySession();
  await server.userRef.collection('homework').doc('first_homework0').update({ status: 'open' });

  await server.deleteSession();

  expect(await server.listLiveRecords('homework')).toMatchObject([
    { text: 'chunk 0', sessionId: null, startSec: null, revision: 2 },
  ]);
});

test('a recap of the session loses its generated text and keeps its notes', async () => {
  const recaps = server.userRef.collection('recaps');
  const recap = { summary: 'Quote', bringUp: ['Quote'], generatedAt: 'then', userNotes: 'Mine' };
  await recaps.doc('affected').set({ ...recap, sessionIds: ['other', 'first'] });
  await recaps.doc('unrelated').set({ ...recap, sessionIds: ['other'] });

  await server.deleteSession();

  expect(await server.listLiveRecords('recaps')).toMatchObject([
    { summary: null, bringUp: [], sessionIds: [], generatedAt: null, userNotes: 'Mine' },
    recap,
  ]);
});

test("deletion removes the session's pending audio and no other", async () => {
  for (const sessionId of ['first', 'second']) {
    await server.createSession({ sessionId });
    await server.uploadChunk(0, { sessionId });
  }

  await server.deleteSession();

  expect(await server.listPendingAudio()).toMatchObject([{ id: `${server.userRef.id}:second:0` }]);
});

test('a session deleted before it reached the server cannot be created', async () => {
  await server.deleteSession();

  await expect(server.createSession()).rejects.toMatchObject(DELETED_ERROR);
});

test('an upload in flight does not restore a deleted session', async () => {
  await server.createSession();
  runDuringUpload(server.deleteSession);

  await expect(server.uploadChunk(0)).rejects.toMatchObject(DELETED_ERROR);

  expect(await server.readDocument('sessions/first')).toEqual(TOMBSTONE);
  expect(await server.listPendingAudio()).toEqual([]);
});

test('a transcription in flight stores no text for a deleted session', async () => {
  await server.createSession();
  await server.uploadChunk(0);
  const stall = stallTranscriber(server);
  const transcription = server.transcribeChunk(0);
  await stall.started;

  await server.deleteSession();
  stall.resume();

  await expect(transcription).rejects.toMatchObject(DELETED_ERROR);
  expect(await server.listLiveRecords('sessions/first/chunks')).toEqual([]);
});

test('an analysis in flight stores no result for a deleted session', async () => {
  await server.transcribeSession(1);
  runDuringAnalysis(server.deleteSession);

  await expect(server.analyzeSession()).rejects.toMatchObject(DELETED_ERROR);

  expect(await server.listLiveRecords('keyMoments')).toEqual([]);
});

test('an upload in flight writes nothing under a deleted user', async () => {
  await server.createSession();
  runDuringUpload(() => server.userRef.delete());

  await expect(server.uploadChunk(0)).rejects.toMatchObject({ code: 'account-missing' });

  expect(await server.listLiveRecords('sessions/first/chunks')).toEqual([]);
});

test('an analysis in flight writes nothing under a deleted user', async () => {
  await server.transcribeSession(1);
  runDuringAnalysis(() => server.userRef.delete());

  await expect(server.analyzeSession()).rejects.toMatchObject({ code: 'account-missing' });

  expect(await server.readDocument('transcripts/first')).toBeUndefined();
});

test('deleteSession writes no tombstone under a deleted user', async () => {
  await server.userRef.delete();

  await expect(server.deleteSession()).rejects.toMatchObject({ code: 'account-missing' });

  expect(await server.readDocument('sessions/first')).toBeUndefined();
});
