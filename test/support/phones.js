import { connectEmulators } from '../../dev/connectEmulators.js';
import { connectEmulatorAdmin } from '../../dev/emulatorAdmin.js';
import { readSampleAudio } from '../../dev/sample/readSampleAudio.js';
import { signInAsTestUser } from '../../dev/testLogins.js';
import { openServices } from '../../src/services/openServices.js';
import { createFakeDevice } from '../fakes/createFakeDevice.js';

export const emulatorAdmin = connectEmulatorAdmin();

const openPhones = new Set();

export function createTestEmail() {
  return `${crypto.randomUUID()}@example.com`;
}

/**
 * Launches the real services on a fake device against the emulators, signed out.
 * `phone.services` is what `useServices()` returns. `overrides` replaces adapters.
 */
export async function launchPhone(overrides = {}) {
  const fakeDevice = createFakeDevice();
  fakeDevice.recorder.setAudio({ format: 'aac', bytes: readSampleAudio() });
  const device = { ...fakeDevice, ...overrides };
  const adapters = { ...connectEmulators(device), ...device };
  const phone = {
    adapters,
    appServices: await openServices(adapters),
    get services() {
      return { ...phone.appServices, ...phone.appServices.account.store.getState().userServices };
    },
    /** Ends the app and launches it again on the same storage. */
    async restart() {
      await phone.appServices.account.stop();
      phone.appServices = await openServices(adapters);
    },
  };
  openPhones.add(phone);
  return phone;
}

/** Launches a phone signed in as a new user, or as `email` for a second phone of one user. */
export async function launchSignedInPhone({
  email = createTestEmail(),
  overrides,
  ...options
} = {}) {
  const phone = await launchPhone(overrides);
  await signInAsTestUser({ services: phone.appServices, admin: emulatorAdmin, email, ...options });
  return phone;
}

/** Stops the background work of every phone. Pass it to `afterEach`. */
export async function stopPhones() {
  await Promise.all([...openPhones].map((phone) => phone.appServices.account.stop()));
  openPhones.clear();
}

/** Resolves with the state of a zustand `store` once `predicate` accepts it. */
export function waitForState(store, predicate) {
  return new Promise((resolve) => {
    function checkState(state) {
      if (!predicate(state)) return;
      unsubscribe();
      resolve(state);
    }
    const unsubscribe = store.subscribe(checkState);
    checkState(store.getState());
  });
}
