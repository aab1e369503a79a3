import { createTimeoutError } from '../../../src/utils/RequestError.js';
import { signInAsTestUser } from '../../../dev/testLogins.js';
import {
  createTestEmail,
  emulatorAdmin,
  launchPhone,
  launchSignedInPhone,
  stopPhones,
  waitForState,
} from '../../support/phones.js';
import { interceptCalls, storePlayableSession } from '../../support/sessions.js';

afterEach(stopPhones);

const NOTHING_STORED = { keys: [], paths: [], secret: null, nudges: [] };

async function listStoredData({ adapters }, uid) {
  const { keyValueStore, fileSystem, secretStore, nudgeSender } = adapters;
  return {
    keys: (await keyValueStore.getKeys()).filter((key) => key.includes(uid)),
    paths: ['document', 'cache'].flatMap(fileSystem.listPaths),
    secret: await secretStore.get(`key.${uid}`),
    nudges: nudgeSender.getScheduled(),
  };
}

async function launchPhoneWithData() {
  const phone = await launchSignedInPhone();
  const { uid, drafts, nudges, dataExport } = phone.services;
  await storePlayableSession(phone);
  drafts.put({ id: 'new/', text: 'Half a thought', promptId: null });
  await nudges.savePreference({ nudgeTimes: ['09:00'], nudgeStyle: 'discreet' });
  await nudges.refresh();
  await dataExport.run({ includesAudio: true });
  return { phone, uid };
}

async function launchApplePhone() {
  const phone = await launchPhone();
  phone.adapters.identityProviders.email = createTestEmail();
  await phone.services.signIn.signInWithApple();
  return phone;
}

function waitForNotice(phone) {
  return waitForState(phone.services.accountDeletion.store, ({ notice }) => notice !== null);
}

test("a deletion erases the phone's values, files, key and nudges", async () => {
  const { phone, uid } = await launchPhoneWithData();

  await phone.services.accountDeletion.deleteAccount();

  expect(await listStoredData(phone, uid)).toEqual(NOTHING_STORED);
});

test('an interrupted sign-out finishes at the next launch, also offline', async () => {
  const { phone, uid } = await launchPhoneWithData();
  const { fileSystem, network } = phone.adapters;
  fileSystem.beforeWrite = (path) => {
    if (path.includes('Recordings')) throw new Error('process killed');
  };
  await expect(phone.services.account.signOut()).rejects.toThrow('process killed');
  fileSystem.beforeWrite = () => {};
  network.setOnline(false);

  await phone.restart();

  expect(phone.services.user).toBeUndefined();
  expect(await listStoredData(phone, uid)).toEqual(NOTHING_STORED);
});

test('a second account on the phone sees nothing of the first', async () => {
  const { phone } = await launchPhoneWithData();
  await phone.services.lock.setEnabled(true);
  await phone.services.account.signOut();

  const services = phone.appServices;
  await signInAsTestUser({ services, admin: emulatorAdmin, email: createTestEmail() });

  const { records, drafts, localRecordings, userPreferences } = phone.services;
  expect(await records.getAll('sessions')).toEqual([]);
  expect(await drafts.getAll()).toEqual([]);
  expect(localRecordings.store.getState().recordings).toEqual([]);
  expect(userPreferences.store.getState().isFaceLockOn).toBeUndefined();
});

test('a deletion whose response is lost still erases the phone', async () => {
  const phone = await launchSignedInPhone();
  interceptCalls(phone, async ({ name, sendCall }) => {
    const result = await sendCall();
    if (name === 'deleteAccount') throw createTimeoutError(name);
    return result;
  });

  await phone.services.accountDeletion.deleteAccount();

  expect(phone.services.user).toBeUndefined();
});

test('a deletion that never reached the server erases nothing', async () => {
  const phone = await launchSignedInPhone();
  interceptCalls(phone, ({ name, sendCall }) =>
    name === 'deleteAccount' ? Promise.reject(createTimeoutError(name)) : sendCall(),
  );

  await expect(phone.services.accountDeletion.deleteAccount()).rejects.toThrow('No response');

  expect(phone.services.user).toBeDefined();
});

test('a phone that was killed during the deletion is erased after its next launch', async () => {
  const phone = await launchSignedInPhone();
  const { uid, api } = phone.services;
  await phone.services.sync.stop();
  await api.call('deleteAccount');

  await phone.restart();
  await waitForNotice(phone);

  expect(await listStoredData(phone, uid)).toEqual(NOTHING_STORED);
});

test('a second phone with unsent text writes nothing and erases its copy', async () => {
  const phone = await launchSignedInPhone();
  const { uid, email } = phone.services.user;
  const secondPhone = await launchSignedInPhone({ email });
  secondPhone.adapters.network.setOnline(false);
  const { id } = await secondPhone.services.reflections.create({ body: 'Late' });
  await phone.services.accountDeletion.deleteAccount();

  secondPhone.adapters.network.setOnline(true);
  await waitForNotice(secondPhone);

  expect(await emulatorAdmin.readDocument(`users/${uid}/reflections/${id}`)).toBeNull();
  expect(await listStoredData(secondPhone, uid)).toEqual(NOTHING_STORED);
});

test('a refused session alone erases nothing', async () => {
  const phone = await launchSignedInPhone();
  const statusChecked = new Promise((resolve) =>
    interceptCalls(phone, ({ name, sendCall }) =>
      sendCall().finally(() => name === 'getDeletionStatus' && setImmediate(resolve)),
    ),
  );
  await phone.adapters.auth.signOut();

  await phone.services.sync.syncNow();
  await statusChecked;

  expect(await phone.services.deviceStore.get('user')).toEqual(phone.services.user);
});

test("cancelling Apple's prompt keeps the account", async () => {
  const phone = await launchApplePhone();
  phone.adapters.identityProviders.email = null;

  await phone.services.accountDeletion.deleteAccount();

  expect(await emulatorAdmin.readDocument(`users/${phone.services.uid}`)).not.toBeNull();
});

test.each([
  [true, 'deleted'],
  [false, 'deletedAppleLinked'],
])('when isAppleAvailable is %s, an Apple account ends as %s', async (isAvailable, expected) => {
  const phone = await launchApplePhone();
  phone.adapters.identityProviders.isAppleAvailable = isAvailable;

  await phone.services.accountDeletion.deleteAccount();

  expect(phone.services.accountDeletion.store.getState().notice).toBe(expected);
});
