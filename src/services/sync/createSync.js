import { COLLECTION_NAMES } from 'afterword-functions/domain/collections';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { getBackoffDelayMs } from '../../utils/backoff.js';
import { RequestError } from '../../utils/RequestError.js';
import { createPuller } from './createPuller.js';
import { createPusher } from './createPusher.js';

/** Edits made within this time are pushed together. */
const PUSH_DELAY_MS = 300;

/**
 * Pushes the outbox after each edit, and pushes and pulls on launch, foreground and reconnect.
 *
 * `store` holds `isSyncing`, `hasFailed`, `isRestored` (false until the first full pull on this
 * phone, and again after a loss of cached records), `restoredFraction` (the share of collections
 * that this pull has completed) and `pulledCount` (records received since launch).
 */
export function createSync(dependencies) {
  const { uid, outbox, records, api, network, appState, userPreferences, logger } = dependencies;
  const store = createStore(() => ({
    isSyncing: false,
    hasFailed: false,
    isRestored: userPreferences.store.getState().isRestored,
    restoredFraction: 0,
    pulledCount: 0,
  }));
  const pusher = createPusher(dependencies);
  const puller = createPuller({
    ...dependencies,
    onPage: (count) => store.setState((state) => ({ pulledCount: state.pulledCount + count })),
  });
  const runExclusively = pLimit(1);
  let failureCount = 0;
  let refetchCount = 0;
  let pushTimer = null;
  let retryTimer = null;
  let unsubscribers = [];
  let isStopped = false;

  function setRestored(isRestored) {
    store.setState({ isRestored, restoredFraction: 0 });
    return userPreferences.update({ isRestored });
  }

  async function restore() {
    const startRefetchCount = refetchCount;
    let collectionCount = 0;
    await puller.pullCollections(COLLECTION_NAMES, () => {
      collectionCount += 1;
      store.setState({ restoredFraction: collectionCount / COLLECTION_NAMES.length });
    });
    // A loss during this pull has queued another one, which completes the restore.
    if (refetchCount === startRefetchCount) await setRestored(true);
  }

  async function pushAndPull() {
    try {
      await pusher.pushOutbox();
    } finally {
      await (store.getState().isRestored ? puller.pullCollections(COLLECTION_NAMES) : restore());
    }
  }

  function handleFailure(error) {
    if (isStopped) return;
    if (!(error instanceof RequestError)) logger.error(error);
    if (error.isRefusal) return;
    failureCount += 1;
    clearTimeout(retryTimer);
    retryTimer = setTimeout(syncNow, getBackoffDelayMs(failureCount));
  }

  /** Resolves to whether `task` succeeded. A failure is retried in the background. */
  function runTask(task) {
    return runExclusively(async () => {
      if (isStopped || !network.isOnline()) return false;
      store.setState({ isSyncing: true });
      try {
        await api.runAuthorized(task);
        failureCount = 0;
        store.setState({ isSyncing: false, hasFailed: false });
        return true;
      } catch (error) {
        handleFailure(error);
        store.setState({ isSyncing: false, hasFailed: true });
        return false;
      }
    });
  }

  function syncNow() {
    clearTimeout(retryTimer);
    return runTask(pushAndPull);
  }

  function pushNow() {
    return runTask(pusher.pushOutbox);
  }

  function schedulePush() {
    const hasWork = outbox.store.getState().entries.some((entry) => !entry.isRejected);
    clearTimeout(pushTimer);
    if (hasWork && failureCount === 0) pushTimer = setTimeout(pushNow, PUSH_DELAY_MS);
  }

  /** Pulls only `collections`, as after a function call that changed them. Rejects on failure. */
  function pull(collections) {
    return api.runAuthorized(() => puller.pullCollections(collections));
  }

  /** Fetches `collection` again in the background, after part of its cache was lost. */
  async function refetch(collection) {
    refetchCount += 1;
    await Promise.all([puller.resetCursor(collection), setRestored(false)]);
    syncNow();
  }

  async function retryRejected() {
    const rejectedEntries = outbox.store.getState().entries.filter((entry) => entry.isRejected);
    await Promise.all(rejectedEntries.map((entry) => records.setEntryRejected(entry, false)));
    return syncNow();
  }

  function start() {
    const isNewAccount = records.getLoaded('profile', uid)?.onboardedAt === null;
    if (isNewAccount) setRestored(true).catch(logger.error);
    unsubscribers = [
      outbox.store.subscribe(schedulePush),
      network.subscribe((isOnline) => isOnline && syncNow()),
      appState.subscribe((state) => (state === 'active' ? syncNow() : pushNow())),
    ];
    retryRejected().catch(logger.error);
  }

  /** Resolves once the running task has ended. */
  function stop() {
    isStopped = true;
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    clearTimeout(pushTimer);
    clearTimeout(retryTimer);
    return runExclusively(() => {});
  }

  return { store, syncNow, pushNow, pull, refetch, retryRejected, start, stop };
}
