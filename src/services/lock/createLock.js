import { createStore } from 'zustand/vanilla';
import { i18n } from '../../locales/i18n.js';
import { DEFAULT_LOCK_TIMEOUT_MS, isTimeoutExpired, readClocks } from './lockTimeout.js';

const UNLOCKED_STATE = { isLocked: false, isLockedSinceLaunch: false, failure: null };

/** Returns the lock's settings from the state of `userPreferences`. */
export function getLockSettings({
  isFaceLockOn = false,
  isSwitcherCoverOn = true,
  lockTimeoutMs = DEFAULT_LOCK_TIMEOUT_MS,
}) {
  // The app switcher's picture would bypass the lock, so the lock implies the cover.
  return { isFaceLockOn, lockTimeoutMs, isSwitcherCoverOn: isFaceLockOn || isSwitcherCoverOn };
}

/**
 * The face lock and the app switcher's cover. The lock is locked from its creation, so the first
 * frame is already covered.
 *
 * `store` holds `isLocked`, `isLockedSinceLaunch`, `isCovered` (the app is not in front),
 * `isAuthenticating` and `failure`, the result of the last unsuccessful unlock.
 */
export function createLock(dependencies) {
  const { userPreferences, biometrics, screenPrivacy, playback } = dependencies;
  const { appState, clock, logger } = dependencies;
  const getSettings = () => getLockSettings(userPreferences.store.getState());
  const store = createStore(() => ({
    isLocked: getSettings().isFaceLockOn,
    isLockedSinceLaunch: getSettings().isFaceLockOn,
    isCovered: false,
    isAuthenticating: false,
    failure: null,
  }));
  let backgroundClocks = null;
  let isPromptDue = true;
  let unsubscribers = [];

  function applyScreenPrivacy() {
    return getSettings().isSwitcherCoverOn ? screenPrivacy.enable() : screenPrivacy.disable();
  }

  async function authenticate(reason) {
    store.setState({ isAuthenticating: true });
    try {
      const result = await biometrics.authenticate(i18n.t(`lock.prompts.${reason}`));
      if (result === 'passed') {
        // Android's passcode prompt sends the app to the background, which must not lock it again.
        backgroundClocks = null;
        store.setState(UNLOCKED_STATE);
      }
      return result;
    } finally {
      store.setState({ isAuthenticating: false });
    }
  }

  async function unlock() {
    if (store.getState().isAuthenticating) return;
    const result = await authenticate('unlock');
    if (result !== 'passed') store.setState({ failure: result });
  }

  function lockNow() {
    if (getSettings().isFaceLockOn) store.setState({ isLocked: true });
  }

  /**
   * Resolves to the result of the authentication. Removing a phone's passcode requires that
   * passcode, so the lock can be turned off on a phone that has none.
   */
  async function setEnabled(isFaceLockOn) {
    const result = await authenticate(isFaceLockOn ? 'enable' : 'disable');
    const isAllowed = result === 'passed' || (result === 'unavailable' && !isFaceLockOn);
    if (!isAllowed) return result;
    await userPreferences.update({ isFaceLockOn });
    store.setState({ ...UNLOCKED_STATE, isCovered: false });
    await applyScreenPrivacy();
    return result;
  }

  async function setCoverEnabled(isSwitcherCoverOn) {
    await userPreferences.update({ isSwitcherCoverOn });
    await applyScreenPrivacy();
  }

  /** A longer timeout weakens the lock, so it needs authentication. */
  async function setLockTimeout(lockTimeoutMs) {
    const isLonger = lockTimeoutMs > getSettings().lockTimeoutMs;
    if (isLonger && (await authenticate('changeTimeout')) !== 'passed') return;
    await userPreferences.update({ lockTimeoutMs });
  }

  function handleForeground() {
    const timeoutMs = getSettings().lockTimeoutMs;
    const start = backgroundClocks;
    if (start !== null && isTimeoutExpired({ start, end: readClocks(clock), timeoutMs })) lockNow();
    backgroundClocks = null;
    store.setState({ isCovered: false });
    applyScreenPrivacy().catch(logger.error);
    if (isPromptDue && store.getState().isLocked) unlock().catch(logger.error);
    isPromptDue = false;
  }

  function handleAppState(state) {
    if (state === 'active') return handleForeground();
    const { isAuthenticating } = store.getState();
    if (state === 'background') {
      backgroundClocks ??= readClocks(clock);
      // The prompt itself changes the app state, so a cancelled prompt must not open another.
      isPromptDue = !isAuthenticating;
    }
    const isBehindPrompt = isAuthenticating && state === 'inactive';
    store.setState({ isCovered: getSettings().isSwitcherCoverOn && !isBehindPrompt });
  }

  /** A deep link can start the player behind the lock. */
  function pauseLockedPlayback() {
    if (store.getState().isLocked && playback.store.getState().isPlaying) playback.pause();
  }

  function start() {
    unsubscribers = [
      appState.subscribe(handleAppState),
      store.subscribe(pauseLockedPlayback),
      // The player is created after its state changes, and must exist before it is paused.
      playback.store.subscribe(() => queueMicrotask(pauseLockedPlayback)),
    ];
    handleAppState(appState.getState());
  }

  function stop() {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  const erase = () => screenPrivacy.disable();

  return {
    store,
    unlock,
    lockNow,
    setEnabled,
    setCoverEnabled,
    setLockTimeout,
    start,
    stop,
    erase,
  };
}
