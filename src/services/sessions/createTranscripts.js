import { sortNewestFirst } from 'afterword-functions/domain/sorting';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { RequestError } from '../../utils/RequestError.js';

const NAME_PREFIX = 'transcripts/';

function getValueName(sessionId) {
  return NAME_PREFIX + sessionId;
}

/**
 * The transcripts of ready sessions, each one encrypted value that loads on demand. They are also
 * fetched in the background, so that reading, search and export work offline.
 *
 * `store` holds `cachedIds`, the sessions whose transcript is on this phone.
 */
export async function createTranscripts(dependencies) {
  const { uid, api, database, localStore, records, sync, network, logger } = dependencies;
  const store = createStore(() => ({ cachedIds: [] }));
  const runExclusively = pLimit(1);
  const runPrefetch = pLimit(1);
  let unsubscribe = null;
  let isStopped = false;
  store.setState({ cachedIds: await localStore.listNames(NAME_PREFIX) });

  function saveSegments(sessionId, segments) {
    return runExclusively(async () => {
      if (isStopped || records.isDeleted('sessions', sessionId)) return;
      await localStore.set(getValueName(sessionId), segments);
      const { cachedIds } = store.getState();
      if (!cachedIds.includes(sessionId)) store.setState({ cachedIds: [...cachedIds, sessionId] });
    });
  }

  async function fetchSegments(sessionId) {
    const transcript = await api.runAuthorized(() =>
      database.getRecord(uid, 'transcripts', sessionId),
    );
    return transcript?.segments ?? null;
  }

  /** Resolves to `[{ startSec, endSec, text }]`, or null when it is not on this phone. */
  function getCached(sessionId) {
    return localStore.get(getValueName(sessionId));
  }

  /** Like `getCached`, but asks the server for a missing transcript. */
  async function get(sessionId) {
    const cachedSegments = await getCached(sessionId);
    if (cachedSegments !== null) return cachedSegments;
    const segments = await fetchSegments(sessionId);
    // A full disk must not keep the transcript from being read.
    if (segments !== null) await saveSegments(sessionId, segments).catch(logger.error);
    return segments;
  }

  function remove(sessionId) {
    return runExclusively(async () => {
      await localStore.remove(getValueName(sessionId));
      const cachedIds = store.getState().cachedIds.filter((id) => id !== sessionId);
      store.setState({ cachedIds });
    });
  }

  async function fetchMissing() {
    const cachedIds = new Set(store.getState().cachedIds);
    const missingSessions = (await records.getAll('sessions')).filter(
      ({ id, status }) => status === 'ready' && !cachedIds.has(id),
    );
    for (const { id } of sortNewestFirst(missingSessions, 'recordedAt')) {
      if (isStopped || !network.isOnline()) return;
      const segments = await fetchSegments(id);
      if (segments !== null) await saveSegments(id, segments);
    }
  }

  /** A failed request is repeated after the next sync. */
  function schedulePrefetch() {
    if (runPrefetch.pendingCount > 0) return;
    runPrefetch(fetchMissing).catch((error) => {
      if (!(error instanceof RequestError)) logger.error(error);
    });
  }

  function start() {
    unsubscribe = sync.store.subscribe((state, previousState) => {
      if (previousState.isSyncing && !state.isSyncing && !state.hasFailed) schedulePrefetch();
    });
  }

  function stop() {
    isStopped = true;
    unsubscribe?.();
    return runExclusively(() => {});
  }

  return { store, get, getCached, remove, schedulePrefetch, start, stop };
}
