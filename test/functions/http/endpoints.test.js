import { authenticateRequest } from 'afterword-functions/src/http/authenticateRequest';
import { getFunctionsUrl } from '../../../dev/emulatorSettings.js';
import { admin, callFunction, createServerUser } from '../../support/adminEmulators.js';

const PARAMS = { sessionId: 'first', recordedAt: '2026-03-04T15:00:00.000Z', consent: true };

function callCreateSession(idToken, params = {}) {
  return callFunction('createSession', { idToken, params: { ...PARAMS, ...params } });
}

test.each([
  ['a missing token', undefined],
  ['a malformed token', 'not-a-token'],
])('%s gets 401', async (description, idToken) => {
  expect(await callCreateSession(idToken)).toMatchObject({
    status: 401,
    body: { error: { code: 'unauthenticated' } },
  });
});

test('the token of a deleted account gets 401', async () => {
  const { uid, idToken } = await createServerUser();
  await admin.auth.deleteUser(uid);

  expect((await callCreateSession(idToken)).status).toBe(401);
});

test('an unverified address gets 403', async () => {
  const { idToken } = await createServerUser({ emailVerified: false });

  expect(await callCreateSession(idToken)).toMatchObject({
    status: 403,
    body: { error: { code: 'email-unverified' } },
  });
});

test('an outage of the Auth service is not reported as a rejected token', async () => {
  const outage = Object.assign(new Error('unavailable'), { code: 'auth/internal-error' });
  const auth = { verifyIdToken: () => Promise.reject(outage) };

  await expect(authenticateRequest(auth, { get: () => 'Bearer token' })).rejects.toBe(outage);
});

test('GET gets 405', async () => {
  expect((await fetch(`${getFunctionsUrl()}/createSession`)).status).toBe(405);
});

test.each([
  ['consent', false],
  ['recordedAt', 'yesterday'],
  ['sessionId', 'first/chunks/0'],
])('an invalid %s gets 400 with its name', async (name, value) => {
  const { idToken } = await createServerUser();

  const { status, body } = await callCreateSession(idToken, { [name]: value });

  expect(status).toBe(400);
  expect(body.error.message).toMatch(new RegExp(`^${name}: `));
});

test('a user ID in the body is ignored', async () => {
  const [caller, otherUser] = await Promise.all([createServerUser(), createServerUser()]);

  await callCreateSession(caller.idToken, { uid: otherUser.uid, userId: otherUser.uid });

  expect((await caller.userRef.collection('sessions').get()).size).toBe(1);
  expect((await otherUser.userRef.collection('sessions').get()).size).toBe(0);
});
