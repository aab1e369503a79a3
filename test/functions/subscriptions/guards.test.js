import { randomUUID } from 'node:crypto';
import { PROJECT_ID } from '../../../dev/emulatorSettings.js';
import { createFakePurchaseToken } from '../../fakes/fakePurchases.js';
import { callFunction, createServerUser } from '../../support/adminEmulators.js';
import { exhaustStoreRequests } from './planFixture.js';

const DATABASE_PATH = `projects/${PROJECT_ID}/databases/(default)/documents`;
const DATABASE_URL = `http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/${DATABASE_PATH}`;
const SPENT_PROFILE = { plan: 'free', freeSecondsUsed: 7_200 };

let user;

beforeEach(async () => {
  const profile = { ...SPENT_PROFILE, billingAccountToken: randomUUID() };
  user = await createServerUser({ profile });
});

async function requestAsUser(method, path, body) {
  const headers = { Authorization: `Bearer ${user.idToken}` };
  const response = await fetch(DATABASE_URL + path, {
    method,
    headers,
    body: JSON.stringify(body),
  });
  return response.status;
}

/** Writes `fields` under the rules with valid sync fields, so only `fields` can be refused. */
function writeAsUser(path, fields, revision) {
  const allFields = { ...fields, revision: { integerValue: revision } };
  const write = {
    update: { name: `${DATABASE_PATH}/${path}`, fields: allFields },
    updateMask: { fieldPaths: Object.keys(allFields) },
    updateTransforms: [{ fieldPath: 'serverUpdatedAt', setToServerValue: 'REQUEST_TIME' }],
  };
  return requestAsUser('POST', ':commit', { writes: [write] });
}

function verifyPurchase(params) {
  const accountToken = randomUUID();
  const purchaseToken = createFakePurchaseToken({ planId: 'yearly', accountToken });
  return callFunction('verifyPurchase', {
    idToken: user.idToken,
    params: { store: 'appStore', purchaseToken, accountToken, ...params },
  });
}

describe('rules', () => {
  test('the owner can write a setting', async () => {
    expect(await writeAsUser(`users/${user.uid}`, { haptics: { booleanValue: false } }, 2)).toBe(
      200,
    );
  });

  test.each([
    ['plan', { stringValue: 'plus' }],
    ['planRenewsAt', { stringValue: '2099-01-01T00:00:00.000Z' }],
    ['subscription', { mapValue: { fields: { status: { stringValue: 'active' } } } }],
    ['billingAccountToken', { stringValue: randomUUID() }],
    ['freeSecondsUsed', { integerValue: 0 }],
    ['longestFreeSessionSec', { integerValue: 10_800 }],
    ['lastPlusSessionId', { stringValue: 'session' }],
    ['lateSessionExpiry', { nullValue: null }],
  ])('the owner cannot write %s', async (field, value) => {
    expect(await writeAsUser(`users/${user.uid}`, { [field]: value }, 2)).toBe(403);
  });

  test('the owner cannot delete the user document', async () => {
    expect(await requestAsUser('DELETE', `/users/${user.uid}`)).toBe(403);
  });

  test('the owner cannot recreate the user document', async () => {
    await user.userRef.delete();

    expect(await writeAsUser(`users/${user.uid}`, { haptics: { booleanValue: true } }, 1)).toBe(
      403,
    );
  });

  test('a user cannot write a subscription', async () => {
    const fields = { uid: { stringValue: user.uid }, status: { stringValue: 'active' } };

    expect(await writeAsUser(`subscriptions/${randomUUID()}`, fields, 1)).toBe(403);
  });

  test('a user cannot read subscriptions', async () => {
    expect(await requestAsUser('GET', '/subscriptions')).toBe(403);
  });
});

describe('functions', () => {
  test('calling createProfile again does not reset usage', async () => {
    const { body } = await callFunction('createProfile', {
      idToken: user.idToken,
      params: { timeZone: 'UTC' },
    });

    expect(body.profile).toMatchObject(SPENT_PROFILE);
  });

  test.each([
    ['a token that the store does not know', { purchaseToken: '2000000123' }, 404],
    ['a token that is a path', { purchaseToken: '../../tokens' }, 400],
    ['a choice of store environment', { environment: 'Sandbox' }, 400],
    ['a claimed plan', { plan: 'plus' }, 400],
  ])('verifyPurchase refuses %s', async (_name, params, expectedStatus) => {
    const { status } = await verifyPurchase(params);

    expect(status).toBe(expectedStatus);
    expect((await user.userRef.get()).data()).toMatchObject(SPENT_PROFILE);
  });

  test('too many refreshPlan calls are refused, and do not block a purchase', async () => {
    await exhaustStoreRequests('refreshPlan', user.uid);

    const refresh = await callFunction('refreshPlan', { idToken: user.idToken, params: {} });
    const verification = await verifyPurchase();

    expect([refresh.status, verification.status]).toEqual([429, 200]);
  });

  test('verifyPurchase does not recreate a deleted user document', async () => {
    await user.userRef.delete();

    const { status } = await verifyPurchase();

    expect(status).toBe(403);
    expect((await user.userRef.get()).exists).toBe(false);
  });
});
