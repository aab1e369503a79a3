import { createStore } from 'zustand/vanilla';
import { applyResult, EMPTY_TRANSCRIPT, finalizeTranscript } from './transcript.js';

/** The recognizer gets this long after Stop to deliver its final result. */
const STOP_TIMEOUT_MS = 2_000;

/** A run that ends this early with no result has failed, even without an error. */
const MIN_RUN_MS = 1_000;
const MAX_FAILURE_COUNT = 3;
const RETRY_DELAY_MS = 400;

/**
 * Live dictation with no time limit: the recognizer is restarted whenever it ends by itself.
 *
 * `store` holds `status` (`idle`, `starting`, `listening` or `stopping`), the `transcript` and the
 * `problem` that ended dictation: null, `permission`, `unavailable`, `interrupted`, `failed`, or
 * `onlineConsent` when only the system's online recognizer could do it.
 * `getLevel()` returns the input level, from 0 to 1.
 */
export function createDictation(dependencies) {
  const { speechRecognizer, recording, keepAwake, appState, clock, logger } = dependencies;
  const store = createStore(() => ({
    status: 'idle',
    transcript: EMPTY_TRANSCRIPT,
    problem: null,
  }));
  const getStatus = () => store.getState().status;
  const isRecordingOpen = () => recording.store.getState().status !== 'idle';
  let isOnlineAllowed = false;
  let isOnDevice = true;
  let failureCount = 0;
  let level = 0;
  let run = null;
  let timer = null;
  let unsubscribers = [];

  /** Ends at once and keeps the text so far. */
  function endDictation(problem = null) {
    const { status, transcript } = store.getState();
    if (status === 'idle') return;
    clearTimeout(timer);
    run?.abort();
    run = null;
    if (status !== 'starting') keepAwake.setActive(false).catch(logger.error);
    store.setState({ status: 'idle', transcript: finalizeTranscript(transcript), problem });
  }

  function handleResult(result) {
    const atMs = clock.getMonotonicMs();
    failureCount = 0;
    run.hasResult = true;
    store.setState(({ transcript }) => ({
      transcript: applyResult(transcript, { ...result, atMs }),
    }));
  }

  function handleRunEnd(errorCode) {
    const isShortRun = !run.hasResult && clock.getMonotonicMs() - run.startedAtMs < MIN_RUN_MS;
    run = null;
    if (getStatus() === 'stopping') return endDictation();
    if (errorCode === 'unavailable' && isOnDevice) return endDictation('onlineConsent');
    if (errorCode !== null && errorCode !== 'failed') return endDictation(errorCode);

    failureCount = errorCode === 'failed' || isShortRun ? failureCount + 1 : 0;
    if (failureCount >= MAX_FAILURE_COUNT) return endDictation('failed');
    store.setState(({ transcript }) => ({ transcript: finalizeTranscript(transcript) }));
    if (failureCount === 0) startRun();
    else timer = setTimeout(startRun, RETRY_DELAY_MS);
  }

  function startRun() {
    const controls = speechRecognizer.start({
      isOnDevice,
      onResult: handleResult,
      onLevel: (newLevel) => void (level = newLevel),
      onEnd: handleRunEnd,
    });
    run = { ...controls, startedAtMs: clock.getMonotonicMs(), hasResult: false };
  }

  async function startListening() {
    if (!speechRecognizer.isAvailable()) return endDictation('unavailable');
    isOnDevice = !isOnlineAllowed;
    if (isOnDevice && !speechRecognizer.supportsOnDevice()) return endDictation('onlineConsent');
    const isGranted = await speechRecognizer.requestPermission({ isOnDevice });
    if (getStatus() !== 'starting') return;
    if (!isGranted) return endDictation('permission');
    failureCount = 0;
    startRun();
    keepAwake.setActive(true).catch(logger.error);
    store.setState({ status: 'listening' });
  }

  /** Starts with an empty transcript. It does nothing while a recording has the microphone. */
  async function begin() {
    if (getStatus() !== 'idle' || isRecordingOpen()) return;
    store.setState({ status: 'starting', transcript: EMPTY_TRANSCRIPT, problem: null });
    await startListening().catch((error) => {
      logger.error(error);
      endDictation('failed');
    });
  }

  /** Stops listening, and becomes idle once the last words have arrived. */
  function finish() {
    if (getStatus() !== 'listening' || run === null) return endDictation();
    store.setState({ status: 'stopping' });
    timer = setTimeout(endDictation, STOP_TIMEOUT_MS);
    run.stop();
  }

  /** Records the user's answer to `onlineConsent`. Consent lasts until the app is closed. */
  async function answerOnlineConsent(isAllowed) {
    isOnlineAllowed = isAllowed;
    store.setState({ problem: null });
    if (isAllowed) await begin();
  }

  function cancel() {
    endDictation();
    store.setState({ transcript: EMPTY_TRANSCRIPT, problem: null });
  }

  function handleAppState(state) {
    // Android reports the background while its permission dialog is open.
    if (state === 'background' && getStatus() !== 'starting') endDictation();
  }

  function start() {
    unsubscribers = [
      appState.subscribe(handleAppState),
      recording.store.subscribe(() => isRecordingOpen() && endDictation()),
    ];
  }

  function stop() {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    cancel();
  }

  return { store, getLevel: () => level, begin, finish, cancel, answerOnlineConsent, start, stop };
}
