import {
  ACCEPTED_HOMEWORK_STATUSES,
  EMPTY_RECAP_FIELDS,
} from 'afterword-functions/domain/sessionDeletion';
import pLimit from 'p-limit';
import { getEntryId } from '../records/outboxEntries.js';

const DERIVED_COLLECTIONS = ['keyMoments', 'topicMentions', 'prompts', 'homework', 'recaps'];

function isRestoring({ isSyncing, isRestored }) {
  return isSyncing && !isRestored;
}

function getIds(rows) {
  return rows.map((row) => row.id);
}

/**
 * Removes from this phone whatever belongs to a deleted session, as deleteSession does on the
 * server. It runs whenever the records change, which covers a deletion on another phone, a crash
 * during a deletion and results that arrive after it.
 */
export function createSessionCleanup(dependencies) {
  const { records, outbox, recording, localRecordings, uploads, transcripts } = dependencies;
  const { playback, sync, logger } = dependencies;
  const runExclusively = pLimit(1);
  const isDeleted = (sessionId) => records.isDeleted('sessions', sessionId);
  let unsubscribers = [];
  let isStopped = false;

  /** A collection that has not loaded is cleaned when it does. */
  function filterLoaded(collection, predicate) {
    return (records.getStore(collection).getState().records ?? []).filter(predicate);
  }

  async function removeLocalData() {
    if (isDeleted(playback.store.getState().sessionId)) playback.close();
    for (const id of getIds(localRecordings.store.getState().recordings).filter(isDeleted)) {
      await recording.discard(id);
    }
    for (const id of Object.keys(uploads.store.getState().statesById).filter(isDeleted)) {
      await uploads.removeState(id);
    }
    for (const id of transcripts.store.getState().cachedIds.filter(isDeleted)) {
      await transcripts.remove(id);
    }
  }

  /** A moment that outlasts the server's deletion was pushed after it and needs its own. */
  async function removeKeyMoments() {
    const moments = filterLoaded('keyMoments', ({ sessionId }) => isDeleted(sessionId));
    for (const { id, sessionId } of moments) {
      const isDeletionQueued = outbox.get(getEntryId('sessions', sessionId))?.isDeleted;
      if (isDeletionQueued) await records.purge('keyMoments', [id]);
      else await records.remove('keyMoments', id);
    }
  }

  async function removeHomework() {
    const items = filterLoaded('homework', ({ sessionId }) => isDeleted(sessionId));
    for (const { id, status } of items) {
      if (ACCEPTED_HOMEWORK_STATUSES.includes(status)) {
        await records.update('homework', id, { sessionId: null, startSec: null });
      } else {
        await records.purge('homework', [id]);
      }
    }
  }

  function listRecapsToRedact() {
    return filterLoaded('recaps', ({ sessionIds }) => sessionIds?.some(isDeleted));
  }

  async function removeAll() {
    if (isStopped) return;
    await removeLocalData();
    await removeKeyMoments();
    await removeHomework();
    const mentions = filterLoaded(
      'topicMentions',
      ({ sourceType, sourceId }) => sourceType === 'session' && isDeleted(sourceId),
    );
    await records.purge('topicMentions', getIds(mentions));
    const prompts = filterLoaded('prompts', ({ sourceSessionId }) => isDeleted(sourceSessionId));
    await records.purge('prompts', getIds(prompts));
    await records.redact('recaps', getIds(listRecapsToRedact()), EMPTY_RECAP_FIELDS);
  }

  /** A scan after each page of a restore would take quadratic time, so one follows its end. */
  function scheduleCleanup() {
    if (isRestoring(sync.store.getState())) return;
    if (runExclusively.pendingCount === 0) runExclusively(removeAll).catch(logger.error);
  }

  /** Resolves once nothing of a deleted session is left in any collection. */
  async function runCleanup() {
    await Promise.all(DERIVED_COLLECTIONS.map(records.load));
    await runExclusively(removeAll);
  }

  function start() {
    unsubscribers = [
      ...['sessions', 'keyMoments', 'prompts', 'homework'].map((name) =>
        records.getStore(name).subscribe(scheduleCleanup),
      ),
      // Each saved mood or reflection regenerates a due recap, which must not cause a full scan.
      records.getStore('recaps').subscribe(() => {
        if (listRecapsToRedact().length > 0) scheduleCleanup();
      }),
      // Only a load or a pull adds a deleted session's mention, so tagging causes no scan.
      records.getStore('topicMentions').subscribe((_, previous) => {
        if (previous.records === undefined) scheduleCleanup();
      }),
      sync.store.subscribe((state, previous) => {
        if (state.pulledCount !== previous.pulledCount || isRestoring(previous)) scheduleCleanup();
      }),
    ];
    scheduleCleanup();
  }

  function stop() {
    isStopped = true;
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    return runExclusively(() => {});
  }

  return { runCleanup, start, stop };
}
