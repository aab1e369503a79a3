import { createProcessingServer } from './processingFixtures.js';

const REFUSAL = { status: 402, code: 'allowance-spent' };

async function createServerWithSessions(profile, sessionIds = ['first']) {
  const server = await createProcessingServer({ profile });
  for (const sessionId of sessionIds) await server.createSession({ sessionId });
  return server;
}

test('a free user with 7,200 s used cannot start a session', async () => {
  await expect(createServerWithSessions({ freeSecondsUsed: 7_200 })).rejects.toMatchObject(REFUSAL);
});

test('a session that starts at 7,199 s runs past the allowance', async () => {
  const server = await createServerWithSessions({ freeSecondsUsed: 7_199 });

  await server.uploadChunk(0);
  await server.uploadChunk(1);

  expect(await server.readUsedSec()).toBe(7_203);
});

test('fractions of a second add up across chunks', async () => {
  const server = await createServerWithSessions({});

  for (const chunkIndex of [0, 1, 2]) await server.uploadChunk(chunkIndex, { durationSec: 0.4 });

  expect(await server.readUsedSec()).toBe(2);
});

test('a charged chunk cannot be replaced by longer audio', async () => {
  const server = await createServerWithSessions({});
  await server.uploadChunk(0, { durationSec: 1 });

  await expect(server.uploadChunk(0, { durationSec: 5 })).rejects.toThrow('body must last 1000 ms');
});

test('deleting a session refunds nothing', async () => {
  const server = await createServerWithSessions({});
  await server.uploadChunk(0);

  await server.deleteSession();

  expect(await server.readUsedSec()).toBe(2);
});

test('only one of several sessions opened in advance passes the allowance', async () => {
  const sessionIds = ['first', 'second', 'third', 'fourth'];
  const server = await createServerWithSessions({ freeSecondsUsed: 7_199 }, sessionIds);

  await Promise.allSettled(sessionIds.map((sessionId) => server.uploadChunk(0, { sessionId })));

  expect(await server.readUsedSec()).toBe(7_201);
  expect(await server.listPendingAudio()).toHaveLength(1);
});

test('parallel uploads stop at the hard cap of 18,000 s', async () => {
  const server = await createServerWithSessions({ freeSecondsUsed: 7_199 });
  await server.userRef.update({ freeSecondsUsed: 17_996 });
  await server.userRef.collection('sessions').doc('first').update({ freeSec: 10_797 });

  await Promise.allSettled([0, 1, 2, 3, 4, 5].map((chunkIndex) => server.uploadChunk(chunkIndex)));

  expect(await server.readUsedSec()).toBe(18_000);
  expect(await server.listPendingAudio()).toHaveLength(2);
});

test('a refused chunk is accepted after an upgrade', async () => {
  const server = await createServerWithSessions({});
  await server.userRef.update({ freeSecondsUsed: 7_200 });
  await expect(server.uploadChunk(0)).rejects.toMatchObject(REFUSAL);

  await server.userRef.update({ plan: 'plus' });

  expect((await server.uploadChunk(0)).session.chunksUploaded).toBe(1);
});

test('time on Plus is not free usage', async () => {
  const server = await createServerWithSessions({ plan: 'plus' }, ['first', 'second']);

  await server.uploadChunk(0);

  expect(await server.readUsedSec()).toBe(0);
});

test('the session in progress when Plus ends runs to completion, uncharged', async () => {
  const server = await createServerWithSessions({ plan: 'plus', freeSecondsUsed: 7_200 });
  await server.userRef.update({ plan: 'free' });

  await server.uploadChunk(0);

  expect(await server.readUsedSec()).toBe(7_200);
});

test('sessions stockpiled on Plus are refused after it ends', async () => {
  const profile = { plan: 'plus', freeSecondsUsed: 7_200 };
  const server = await createServerWithSessions(profile, ['first', 'second']);

  await server.userRef.update({ plan: 'free' });

  await expect(server.uploadChunk(0)).rejects.toMatchObject(REFUSAL);
});

describe('a session that was recorded offline on Plus and arrives after its end', () => {
  const EXPIRES_AT = '2026-03-04T18:00:00.000Z';

  function createLapsedServer({ status = 'expired', now = '2026-03-05T09:00:00.000Z' } = {}) {
    const profile = { freeSecondsUsed: 7_200, subscription: { status, expiresAt: EXPIRES_AT } };
    return createProcessingServer({ profile, startTime: Date.parse(now) });
  }

  test('is processed uncharged', async () => {
    const server = await createLapsedServer();

    await server.createSession();
    await server.uploadChunk(0);

    expect(await server.readUsedSec()).toBe(7_200);
  });

  test('is the only one, also among parallel calls', async () => {
    const server = await createLapsedServer();

    await Promise.allSettled(
      ['a', 'b', 'c'].map((sessionId) => server.createSession({ sessionId })),
    );

    expect(await server.listLiveRecords('sessions')).toHaveLength(1);
  });

  test.each([
    ['after a refund', { status: 'refunded' }, {}],
    ['a week later', { now: '2026-03-11T18:00:00.000Z' }, {}],
    ['when it began after the end', {}, { recordedAt: '2026-03-04T18:00:01.000Z' }],
  ])('is refused %s', async (_name, options, params) => {
    const server = await createLapsedServer(options);

    await expect(server.createSession(params)).rejects.toMatchObject(REFUSAL);
  });
});
