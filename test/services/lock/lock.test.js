import { createStore } from 'zustand/vanilla';
import { createLock } from '../../../src/services/lock/createLock.js';
import { createLocalStore } from '../../../src/services/storage/createLocalStore.js';
import { openPreferences } from '../../../src/services/storage/openPreferences.js';
import { createFakeDevice } from '../../fakes/createFakeDevice.js';

const MINUTE_MS = 60_000;

function waitForPrompt() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Launches the lock, turned on. The launch prompt has `launchResult`, and later prompts fail. */
async function launchLock({ launchResult = 'passed', ...preferences } = {}) {
  const device = createFakeDevice();
  const localStore = createLocalStore({ ...device, scope: 'user' });
  const userPreferences = await openPreferences(localStore, { isFaceLockOn: true, ...preferences });
  const playbackStore = createStore(() => ({ isPlaying: false }));
  const playback = {
    store: playbackStore,
    pause: () => playbackStore.setState({ isPlaying: false }),
  };
  const lock = createLock({ ...device, userPreferences, playback });
  device.biometrics.result = launchResult;
  lock.start();
  await waitForPrompt();
  device.biometrics.result = 'failed';

  async function runInBackground(action) {
    device.appState.setState('background');
    action();
    device.appState.setState('active');
    await waitForPrompt();
  }

  return {
    ...device,
    lock,
    playback,
    runInBackground,
    isLocked: () => lock.store.getState().isLocked,
    getPreferences: userPreferences.store.getState,
  };
}

test('a launch stays locked when the prompt fails', async () => {
  const phone = await launchLock({ launchResult: 'failed' });

  expect(phone.isLocked()).toBe(true);
});

test('with the switch off, nothing locks or prompts', async () => {
  const phone = await launchLock({ isFaceLockOn: false });

  await phone.runInBackground(() => phone.clock.advance(60 * MINUTE_MS));

  expect(phone.isLocked()).toBe(false);
  expect(phone.biometrics.promptCount).toBe(0);
});

test.each([
  [299, false],
  [300, true],
])('after %i s in the background, isLocked is %s', async (durationSec, expected) => {
  const phone = await launchLock();

  await phone.runInBackground(() => phone.clock.advance(durationSec * 1_000));

  expect(phone.isLocked()).toBe(expected);
});

test('setting the clock back does not bypass the lock', async () => {
  const phone = await launchLock();
  const leftAt = phone.clock.now();

  await phone.runInBackground(() => {
    phone.clock.advance(6 * MINUTE_MS);
    phone.clock.setNow(leftAt);
  });

  expect(phone.isLocked()).toBe(true);
});

test('a clock set to one minute later, after a sleep of unknown length, locks', async () => {
  const phone = await launchLock();

  await phone.runInBackground(() => phone.clock.setNow(phone.clock.now().getTime() + MINUTE_MS));

  expect(phone.isLocked()).toBe(true);
});

test('with a timeout of 0, any time in the background locks', async () => {
  const phone = await launchLock({ lockTimeoutMs: 0 });

  await phone.runInBackground(() => {});

  expect(phone.isLocked()).toBe(true);
});

test('a passcode prompt that backgrounds the app does not lock it again', async () => {
  const phone = await launchLock({ launchResult: 'failed', lockTimeoutMs: 0 });
  phone.biometrics.result = 'passed';

  const unlocking = phone.lock.unlock();
  phone.appState.setState('background');
  await unlocking;
  phone.appState.setState('active');

  expect(phone.isLocked()).toBe(false);
});

test('a cancelled passcode prompt does not open another', async () => {
  const phone = await launchLock({ launchResult: 'failed' });
  phone.biometrics.promptCount = 0;

  const unlocking = phone.lock.unlock();
  phone.appState.setState('background');
  await unlocking;
  phone.appState.setState('active');

  expect(phone.biometrics.promptCount).toBe(1);
});

test.each([true, false])('a failed prompt leaves isFaceLockOn at %s', async (isFaceLockOn) => {
  const phone = await launchLock({ isFaceLockOn });

  await phone.lock.setEnabled(!isFaceLockOn);

  expect(phone.getPreferences().isFaceLockOn).toBe(isFaceLockOn);
});

test('a failed prompt keeps the shorter timeout', async () => {
  const phone = await launchLock({ lockTimeoutMs: 0 });

  await phone.lock.setLockTimeout(5 * MINUTE_MS);

  expect(phone.getPreferences().lockTimeoutMs).toBe(0);
});

test('a phone without a passcode cannot turn the lock on', async () => {
  const phone = await launchLock({ isFaceLockOn: false });
  phone.biometrics.result = 'unavailable';

  await phone.lock.setEnabled(true);

  expect(phone.getPreferences().isFaceLockOn).toBe(false);
});

test('a phone whose passcode was removed can turn the lock off', async () => {
  const phone = await launchLock({ launchResult: 'unavailable' });
  phone.biometrics.result = 'unavailable';

  await phone.lock.setEnabled(false);

  expect(phone.isLocked()).toBe(false);
});

test.each([
  [{ isFaceLockOn: false }, true],
  [{ isFaceLockOn: false, isSwitcherCoverOn: false }, false],
  [{ isFaceLockOn: true, isSwitcherCoverOn: false }, true],
])(
  'with the settings %j, whether the app switcher is covered is %s',
  async (settings, expected) => {
    const phone = await launchLock(settings);

    phone.appState.setState('inactive');

    expect(phone.lock.store.getState().isCovered).toBe(expected);
    expect(phone.screenPrivacy.isEnabled).toBe(expected);
  },
);

test('turning the cover off allows screenshots at once', async () => {
  const phone = await launchLock({ isFaceLockOn: false });

  await phone.lock.setCoverEnabled(false);

  expect(phone.screenPrivacy.isEnabled).toBe(false);
});

test('audio that starts behind the lock is paused', async () => {
  const phone = await launchLock({ launchResult: 'failed' });

  phone.playback.store.setState({ isPlaying: true });
  await waitForPrompt();

  expect(phone.playback.store.getState().isPlaying).toBe(false);
});
