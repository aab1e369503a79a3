import { randomUUID } from 'node:crypto';
import { connectAdmin } from 'afterword-functions/src/firestore/connectAdmin';
import { addSyncFields, getUserRef } from 'afterword-functions/src/firestore/userRecords';
import { getFunctionsUrl, LOOPBACK_HOST, PORTS, PROJECT_ID } from '../../dev/emulatorSettings.js';

Object.assign(process.env, {
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
  GCLOUD_PROJECT: PROJECT_ID,
  METADATA_SERVER_DETECTION: 'none',
});

/** The Admin SDK, connected to the emulators: `{ auth, firestore, clock }`. */
export const admin = connectAdmin();

const PASSWORD = 'emulator-password';

async function fetchIdToken(email) {
  const response = await fetch(
    `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=demo`,
    {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ email, password: PASSWORD, returnSecureToken: true }),
    },
  );
  return (await response.json()).idToken;
}

/** Creates a free user with a profile. Each test creates its own, so tests share no data. */
export async function createServerUser({ profile = {}, emailVerified = true } = {}) {
  const email = `${randomUUID()}@example.com`;
  const { uid } = await admin.auth.createUser({ email, password: PASSWORD, emailVerified });
  const userRef = getUserRef(admin.firestore, uid);
  await userRef.set(
    addSyncFields({
      email,
      plan: 'free',
      planRenewsAt: null,
      freeSecondsUsed: 0,
      timeZone: 'UTC',
      ...profile,
    }),
  );
  return { uid, email, userRef, idToken: await fetchIdToken(email) };
}

/** Calls an emulated function as the app does, and returns `{ status, body }`. */
export async function callFunction(name, { idToken, params = {}, bytes } = {}) {
  const query = bytes ? `?${new URLSearchParams(params)}` : '';
  const response = await fetch(`${getFunctionsUrl()}/${name}${query}`, {
    method: 'POST',
    headers: {
      'Content-Type': bytes ? 'application/octet-stream' : 'application/json',
      ...(idToken && { Authorization: `Bearer ${idToken}` }),
    },
    body: bytes ?? JSON.stringify(params),
  });
  return { status: response.status, body: await response.json() };
}
