import { signInAsTestUser } from '../../../dev/testLogins.js';
import {
  emulatorAdmin,
  launchSignedInPhone,
  stopPhones,
  waitForState,
} from '../../support/phones.js';
import { recordSession } from '../../support/sessions.js';

afterEach(stopPhones);

/** The phone is offline, with one reflection on the server and one in the outbox. */
async function launchPhoneWithUnsentText() {
  const phone = await launchSignedInPhone();
  const { reflections, sync, network } = phone.services;
  await reflections.create({ body: 'synced' });
  await sync.syncNow();
  network.setOnline(false);
  await reflections.create({ body: 'unsent' });
  await reflections.waitForTagging();
  return phone;
}

async function restartWithCorruptValue(phone, name, scope = phone.services.uid) {
  await phone.appServices.account.stop();
  phone.adapters.keyValueStore.values.set(`${scope}/${name}`, 'AAAA');
  await phone.restart();
}

async function syncAndListBodies({ services }) {
  services.network.setOnline(true);
  await services.sync.syncNow();
  return (await services.records.getAll('reflections')).map(({ body }) => body).sort();
}

async function waitForLossKinds({ services }) {
  const state = await waitForState(services.userPreferences.store, ({ lossKinds }) => lossKinds);
  return state.lossKinds;
}

test('a corrupt cached page loses no record', async () => {
  const phone = await launchPhoneWithUnsentText();

  await restartWithCorruptValue(phone, 'records/reflections/0');
  await phone.services.records.load('reflections');

  expect(await syncAndListBodies(phone)).toEqual(['synced', 'unsent']);
  expect(await waitForLossKinds(phone)).toEqual(['records']);
});

test('a phone counts as restoring until a corrupt page has been fetched again', async () => {
  const phone = await launchPhoneWithUnsentText();
  await restartWithCorruptValue(phone, 'records/reflections/0');
  await phone.services.records.load('reflections');

  await phone.restart();

  expect(phone.services.sync.store.getState().isRestored).toBe(false);
});

test('a loss of unsent changes is still reported after the next restart', async () => {
  const phone = await launchPhoneWithUnsentText();
  await restartWithCorruptValue(phone, 'outbox/0');

  await phone.restart();

  expect(await waitForLossKinds(phone)).toEqual(['unsentChanges']);
});

test('corrupt preferences leave the journal locked', async () => {
  const phone = await launchSignedInPhone();
  await phone.services.lock.setEnabled(true);
  phone.adapters.biometrics.result = 'failed';

  await restartWithCorruptValue(phone, 'preferences');

  expect(phone.services.lock.store.getState().isLocked).toBe(true);
});

test('a dismissed loss is not reported again', async () => {
  const phone = await launchSignedInPhone();
  await restartWithCorruptValue(phone, 'preferences');

  await phone.services.recovery.dismiss();
  await phone.restart();

  expect(phone.services.userPreferences.store.getState().lossKinds).toBeNull();
});

test('a corrupt draft is reported', async () => {
  const phone = await launchSignedInPhone();
  const { uid, fileSystem, drafts } = phone.services;
  fileSystem.writeBytes(`document/Drafts/${uid}/corrupt.draft`, new Uint8Array(40));

  await drafts.getAll();

  expect(await waitForLossKinds(phone)).toEqual(['drafts']);
});

test('a corrupt stored user costs only a new sign-in', async () => {
  const phone = await launchPhoneWithUnsentText();
  const { email } = phone.services.user;
  await restartWithCorruptValue(phone, 'user', 'device');

  phone.adapters.network.setOnline(true);
  await signInAsTestUser({ services: phone.appServices, admin: emulatorAdmin, email });

  expect(await syncAndListBodies(phone)).toEqual(['synced', 'unsent']);
});

test('files that lost their key are removed', async () => {
  const phone = await launchPhoneWithUnsentText();
  const { uid, drafts, fileSystem, secretStore } = phone.services;
  await recordSession(phone, 5);
  drafts.put({ id: 'new/', text: 'Half a thought' });
  secretStore.values.delete(`key.${uid}`);

  await phone.restart();

  expect(fileSystem.listPaths('document')).toEqual([]);
});

test('a plaintext capture file is removed when its key is lost in a crash', async () => {
  const phone = await launchPhoneWithUnsentText();
  const { uid, recording, recorder, fileSystem, secretStore } = phone.services;
  await recording.begin();
  recorder.recordFor(5);
  secretStore.values.delete(`key.${uid}`);

  await phone.restart();

  expect(fileSystem.listPaths('document')).toEqual([]);
});
