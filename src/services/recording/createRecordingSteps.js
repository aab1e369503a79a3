import { MAX_SESSION_SEC } from 'afterword-functions/domain/limits';
import { createStore } from 'zustand/vanilla';
import { createMicrophone } from './createMicrophone.js';
import { getRecordableSec } from './diskSpace.js';
import { LIMIT_WARNING_SEC } from './limitWarning.js';
import { openSplitter } from './openSplitter.js';
import { saveProvisionalSession } from './saveProvisionalSession.js';

/** Closer marks are one moment. This also keeps 3 hours under the server's 1,000 markers. */
const MIN_MARKER_INTERVAL_SEC = 12;

const IDLE_STATE = {
  status: 'idle',
  sessionId: null,
  pauseReason: null,
  hasGap: false,
  isSilent: false,
  isNearLimit: false,
  hasSaveFailed: false,
  canRecordInBackground: true,
};

/** The state transitions of createRecording.js, which ensures that calls do not overlap. */
export function createRecordingSteps(dependencies, microphoneListeners) {
  const { localRecordings, records, recorder, crypto, clock } = dependencies;
  const store = createStore(() => IDLE_STATE);
  const durationStore = createStore(() => ({ durationSec: 0 }));
  const microphone = createMicrophone(dependencies, microphoneListeners);
  let splitter = null;

  const getRow = () => localRecordings.get(store.getState().sessionId);
  const hasReachedLimit = () => splitter.getDurationSec() >= MAX_SESSION_SEC;

  /** Notifies subscribers only of a real change, since ticks mostly repeat the state. */
  function updateState(changes) {
    const state = store.getState();
    if (Object.keys(changes).some((key) => changes[key] !== state[key])) store.setState(changes);
  }

  /** A failed save loses nothing: the audio stays in the capture file until a later one succeeds. */
  async function saveAudio(operation) {
    try {
      await operation();
    } catch (error) {
      updateState({ hasSaveFailed: true });
      throw error;
    }
    const durationSec = splitter.getDurationSec();
    durationStore.setState({ durationSec });
    updateState({ hasSaveFailed: false, isNearLimit: durationSec >= LIMIT_WARNING_SEC });
  }

  async function openRecording(sessionId) {
    splitter = await openSplitter(dependencies, sessionId);
    const progress = { status: 'recording', durationSec: 0 };
    await saveProvisionalSession(records, localRecordings.get(sessionId), progress);
  }

  async function stopCapture(changes) {
    await microphone.stop();
    updateState({ ...changes, isSilent: false });
    await saveAudio(splitter.closeCapture);
  }

  async function createSession(appointmentId) {
    const id = crypto.createId();
    const recordedAt = clock.now().toISOString();
    await localRecordings.create({ id, recordedAt, appointmentId, format: recorder.getFormat() });
    await openRecording(id);
    return id;
  }

  /** `resolveSessionId` runs once the microphone is available, so a refusal creates no session. */
  async function startCapture(resolveSessionId) {
    const { path, canRecordInBackground } = await microphone.prepare();
    let sessionId = null;
    try {
      sessionId = await resolveSessionId();
      await localRecordings.update(sessionId, { capturePath: path });
      microphone.start(splitter.getDurationSec());
      const changes = { sessionId, canRecordInBackground, pauseReason: null, hasGap: false };
      updateState({ ...changes, status: 'recording' });
      return sessionId;
    } catch (error) {
      await microphone.stop();
      // The session exists by now, so it stays open for Resume or Stop.
      if (sessionId !== null) updateState({ sessionId, status: 'interrupted', pauseReason: null });
      throw error;
    }
  }

  async function begin({ appointmentId = null } = {}) {
    const { status } = store.getState();
    if (status !== 'idle') throw new Error(`status must be idle to begin, found ${status}`);
    return startCapture(() => createSession(appointmentId));
  }

  async function pause() {
    if (microphone.isOpen()) await stopCapture({ status: 'paused', pauseReason: 'user' });
  }

  async function resume() {
    const { status, sessionId } = store.getState();
    if (status === 'idle' || status === 'recording') return;
    await stopCapture({});
    await startCapture(() => sessionId);
  }

  async function release() {
    await microphone.stop();
    splitter = null;
    store.setState(IDLE_STATE);
    durationStore.setState({ durationSec: 0 });
  }

  /** Resolves to the session ID, or to null when the recording has already ended. */
  async function finish({ endReason = null } = {}) {
    const row = getRow();
    if (row === null) return null;
    await microphone.stop();
    try {
      await splitter.closeCapture();
      const durationSec = Math.round(splitter.getDurationSec());
      await saveProvisionalSession(records, row, { status: 'uploading', durationSec });
      await splitter.finish({ endReason });
    } catch (error) {
      updateState({ status: 'paused', pauseReason: 'user', hasSaveFailed: true });
      throw error;
    }
    await release();
    return row.id;
  }

  /** An interrupted capture stays open, so recording continues if the system resumes it. */
  async function saveProgress() {
    if (!microphone.isOpen()) return;
    if (getRecordableSec(dependencies) === 0) {
      await stopCapture({ status: 'paused', pauseReason: 'storageFull' });
      return;
    }
    await saveAudio(splitter.split);
    if (hasReachedLimit()) {
      await finish({ endReason: 'limit' });
      return;
    }
    const { isInterrupted, isSilent, hasGap } = microphone.checkHealth(splitter.getDurationSec());
    updateState({ status: isInterrupted ? 'interrupted' : 'recording', isSilent });
    if (hasGap) updateState({ hasGap });
  }

  async function handleCaptureEnd({ isStoppedByUser }) {
    if (!microphone.isOpen()) return;
    await stopCapture({ status: 'interrupted' });
    if (hasReachedLimit()) await finish({ endReason: 'limit' });
    else if (isStoppedByUser) await finish({ endReason: 'notification' });
  }

  async function markMoment() {
    await saveProgress();
    const row = getRow();
    if (row === null) return;
    const offsetSec = Math.floor(splitter.getDurationSec());
    if (offsetSec - (row.markerOffsetsSec.at(-1) ?? -Infinity) < MIN_MARKER_INTERVAL_SEC) return;
    await localRecordings.update(row.id, {
      markerOffsetsSec: [...row.markerOffsetsSec, offsetSec],
    });
  }

  async function recover(sessionId, { canResume }) {
    await openRecording(sessionId);
    await stopCapture({ status: 'paused', pauseReason: 'recovered', sessionId });
    if (!canResume || hasReachedLimit()) await finish({ endReason: 'recovered' });
  }

  return {
    store,
    durationStore,
    getLevelDb: microphone.getLevelDb,
    begin,
    pause,
    resume,
    markMoment,
    saveProgress,
    handleCaptureEnd,
    finish,
    recover,
    release,
  };
}
