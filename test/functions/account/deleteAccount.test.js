import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { createAppleRevoker } from 'afterword-functions/src/account/createAppleRevoker';
import { deleteAccount } from 'afterword-functions/src/account/deleteAccount';
import { getDeletionMarkerRef } from 'afterword-functions/src/account/deletionMarkers';
import { sweepDeletedAccounts } from 'afterword-functions/src/account/sweepDeletedAccounts';
import { createFakeAppleRevoker } from '../../fakes/appleRevoker.js';
import { createFakeLogger } from '../../fakes/system.js';
import { admin, callFunction, createServerUser } from '../../support/adminEmulators.js';
import { createProcessingServer } from '../processing/processingFixtures.js';

const { auth, firestore } = admin;
const logger = createFakeLogger();

function runDeletion(uid, { signInAgeSec = 0, appleAuthorizationCode, ...overrides } = {}) {
  const token = { auth_time: Math.floor(Date.now() / 1_000) - signInAgeSec };
  const dependencies = { ...admin, logger, appleRevoker: createFakeAppleRevoker(), ...overrides };
  return deleteAccount(dependencies, { uid, token, idToken: 'id-token', appleAuthorizationCode });
}

function runSweepLater() {
  const now = () => new Date(Date.now() + 16 * 60_000);
  return sweepDeletedAccounts({ ...admin, logger, clock: { now } });
}

/** Ends the deletion right after its commit point, as a killed instance does. */
function runInterruptedDeletion(uid) {
  const failingAuth = {
    getUser: (id) => auth.getUser(id),
    deleteUser: () => Promise.reject(new Error('instance killed')),
  };
  return expect(runDeletion(uid, { auth: failingAuth })).rejects.toThrow('instance killed');
}

/** Returns the paths of subcollections of the user, and of top-level documents that name them. */
async function scanFirestore({ uid, email }) {
  const userCollections = await firestore.doc(`users/${uid}`).listCollections();
  const paths = userCollections.map(({ path }) => path);
  for (const collection of await firestore.listCollections()) {
    const query = collection.id === 'pendingAudio' ? collection.select('uid') : collection;
    for (const snapshot of (await query.get()).docs) {
      const content = snapshot.ref.path + JSON.stringify(snapshot.data());
      if (content.includes(uid) || content.includes(email)) paths.push(snapshot.ref.path);
    }
  }
  return paths;
}

async function createUserWithData() {
  const server = await createProcessingServer();
  const { userRef } = server;
  await server.createSession();
  await server.uploadChunk(0);
  await userRef.collection('reflections').doc('first').set({ body: 'Private' });
  await userRef.collection('transcripts').doc('earlier').set({ segments: [] });
  await firestore.collection('subscriptions').add({ uid: userRef.id });
  return { server, uid: userRef.id, email: (await userRef.get()).get('email') };
}

async function createAppleUser() {
  const user = await createServerUser();
  await auth.updateUser(user.uid, { providerToLink: { providerId: 'apple.com', uid: user.uid } });
  return user;
}

test('a deletion leaves only its marker in Firestore', async () => {
  const user = await createUserWithData();

  await runDeletion(user.uid);

  expect(await scanFirestore(user)).toEqual([getDeletionMarkerRef(firestore, user.uid).path]);
});

test('after the sweep, a scan of Firestore finds nothing of the user', async () => {
  const user = await createUserWithData();
  await runDeletion(user.uid);
  await firestore.collection('pendingAudio').add({ uid: user.uid });

  await runSweepLater();

  expect(await scanFirestore(user)).toEqual([]);
});

test('a deletion removes the Auth user', async () => {
  const { uid } = await createServerUser();

  await runDeletion(uid);

  await expect(auth.getUser(uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

test("a deletion leaves another user's data alone", async () => {
  const [user, otherUser] = await Promise.all([createServerUser(), createUserWithData()]);
  const expectedPaths = await scanFirestore(otherUser);

  await runDeletion(user.uid);

  expect(await scanFirestore(otherUser)).toEqual(expectedPaths);
});

test('the sweep finishes an interrupted deletion', async () => {
  const user = await createUserWithData();
  await runInterruptedDeletion(user.uid);

  await runSweepLater();

  expect(await scanFirestore(user)).toEqual([]);
  await expect(auth.getUser(user.uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

test('a token that is still valid cannot recreate the profile', async () => {
  const { uid, idToken } = await createServerUser();
  await runInterruptedDeletion(uid);

  const { body } = await callFunction('createProfile', { idToken, params: { timeZone: 'UTC' } });

  expect(body.error.code).toBe('account-deleted');
});

test('a running function cannot store audio for a deleted account', async () => {
  const { server, uid } = await createUserWithData();
  await runInterruptedDeletion(uid);

  await expect(server.uploadChunk(1)).rejects.toMatchObject({ code: 'account-missing' });
});

test('a sign-in older than five minutes deletes nothing', async () => {
  const { uid, userRef } = await createServerUser();

  await expect(runDeletion(uid, { signInAgeSec: 301 })).rejects.toMatchObject({
    code: 'recent-sign-in-required',
  });

  expect((await userRef.get()).exists).toBe(true);
});

test("an Apple account's authorization code is revoked", async () => {
  const { uid } = await createAppleUser();
  const appleRevoker = createFakeAppleRevoker();

  const result = await runDeletion(uid, { appleRevoker, appleAuthorizationCode: 'code' });

  expect(appleRevoker.revokedCodes).toEqual(['code']);
  expect(result).toEqual({ isAppleLinked: false });
});

test('a failure at Apple does not block the deletion', async () => {
  const { uid, userRef } = await createAppleUser();
  const appleRevoker = { revokeCode: () => Promise.reject(new Error('Apple is unavailable')) };

  const result = await runDeletion(uid, { appleRevoker, appleAuthorizationCode: 'code' });

  expect(result).toEqual({ isAppleLinked: true });
  expect((await userRef.get()).exists).toBe(false);
});

test('the revocation request carries the code and the bundle ID', async () => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const revocation = createAppleRevoker({
    getSettings: () => ({ apiKey: 'key', bundleId: 'app.example' }),
    baseUrl: `http://127.0.0.1:${server.address().port}`,
  }).revokeCode({ code: 'code', idToken: 'id-token' });

  const [request, response] = await once(server, 'request');
  const body = await json(request);
  response.setHeader('Connection', 'close').end('{}');
  await revocation;
  server.close();

  expect(request.url).toBe('/v2/accounts:revokeToken?key=key');
  expect(request.headers['x-ios-bundle-identifier']).toBe('app.example');
  expect(body).toEqual({
    providerId: 'apple.com',
    tokenType: 'CODE',
    token: 'code',
    idToken: 'id-token',
  });
});
