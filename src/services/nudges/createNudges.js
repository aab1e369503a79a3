import { MAX_SESSION_SEC } from 'afterword-functions/domain/limits';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { createNudgeSchedule } from './createNudgeSchedule.js';
import { listSubjects, SUBJECT_COLLECTIONS } from './listSubjects.js';
import { getEffectiveStyle } from './nudgePreference.js';
import { planNudges } from './planNudges.js';

/** Record changes come in bursts, and planning must not delay launch or the save that caused it. */
const REFRESH_DELAY_MS = 1_000;

function subscribeToField(store, field, listener) {
  return store.subscribe((state, previous) => state[field] !== previous[field] && listener());
}

/**
 * Keeps the scheduled nudges in step with the journal, the preference and the permission.
 * `store` holds `permission` (null until read) and `nextNudgeAt`, an instant or null.
 */
export function createNudges(dependencies) {
  const { uid, records, getProfile, getTimeZone, userPreferences, recording } = dependencies;
  const { nudgeSender, appState, clock, logger } = dependencies;
  const store = createStore(() => ({ permission: null, nextNudgeAt: null }));
  const schedule = createNudgeSchedule(dependencies);
  const runExclusively = pLimit(1);
  let refreshTimer = null;
  let unsubscribers = [];
  let isStopped = false;

  async function loadJournal() {
    const lists = await Promise.all(SUBJECT_COLLECTIONS.map((name) => records.getAll(name)));
    return Object.fromEntries(SUBJECT_COLLECTIONS.map((name, index) => [name, lists[index]]));
  }

  /** Later nudges stay scheduled, so they still arrive if the app is killed while recording. */
  function getSilentUntil(now) {
    const isRecordingOpen = recording.store.getState().status !== 'idle';
    return isRecordingOpen ? new Date(now.getTime() + MAX_SESSION_SEC * 1_000) : now;
  }

  async function planCurrentNudges({ now, deliveredInstants }) {
    const { nudgeTimes = [], nudgeStyle } = getProfile() ?? {};
    if (nudgeTimes.length === 0 || store.getState().permission !== 'granted') return [];
    const { isFaceLockOn } = userPreferences.store.getState();
    return planNudges({
      subjects: listSubjects(await loadJournal(), now),
      nudgeTimes,
      style: getEffectiveStyle({ nudgeStyle, isFaceLockOn }),
      now,
      silentUntil: getSilentUntil(now),
      timeZone: getTimeZone(),
      deliveredInstants,
    });
  }

  async function reschedule() {
    if (isStopped) return;
    store.setState({ permission: await nudgeSender.getPermission() });
    const now = clock.now();
    const deliveredInstants = await schedule.listDeliveredInstants(now);
    const nudges = await planCurrentNudges({ now, deliveredInstants });
    await schedule.replace({ nudges, deliveredInstants });
    store.setState({ nextNudgeAt: nudges[0]?.scheduledFor ?? null });
  }

  /** Reschedules at once. A failure is logged, and the next change or foreground retries. */
  function refresh() {
    clearTimeout(refreshTimer);
    return runExclusively(reschedule).catch(logger.error);
  }

  function scheduleRefresh() {
    clearTimeout(refreshTimer);
    refreshTimer = setTimeout(refresh, REFRESH_DELAY_MS);
  }

  /** Shows the system's dialog if it may still be shown. */
  async function requestPermission() {
    await nudgeSender.requestPermission();
    await refresh();
  }

  /** Saves `{ nudgeTimes, nudgeStyle }` whatever the permission, and asks when nudges turn on. */
  async function savePreference({ nudgeTimes, nudgeStyle }) {
    const isTurningOn = nudgeTimes.length > 0 && getProfile().nudgeTimes.length === 0;
    await records.update('profile', uid, { nudgeTimes, nudgeStyle });
    await (isTurningOn ? requestPermission() : refresh());
  }

  function start() {
    unsubscribers = [
      ...['profile', ...SUBJECT_COLLECTIONS].map((collection) =>
        records.getStore(collection).subscribe(scheduleRefresh),
      ),
      subscribeToField(userPreferences.store, 'isFaceLockOn', refresh),
      subscribeToField(recording.store, 'status', refresh),
      // Timers stop in the background, so leaving the app also applies a delayed change.
      appState.subscribe(refresh),
    ];
    scheduleRefresh();
  }

  function stop() {
    isStopped = true;
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    clearTimeout(refreshTimer);
    return runExclusively(() => {});
  }

  return { store, refresh, requestPermission, savePreference, start, stop, erase: schedule.erase };
}
