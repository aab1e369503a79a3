import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { createDraftFiles } from './createDraftFiles.js';

/** Changes within this time are written together. It is also the most that a crash can lose. */
const WRITE_DELAY_MS = 600;

/**
 * Unsaved reflections and mood notes, which stay on this phone. A draft is
 * `{ id, kind, text, baseRecord, updatedAt }`, plus the fields that reopen its form. `baseRecord`
 * is the record being edited, or null.
 *
 * `store` holds the written `drafts` (undefined until loaded) and `writeStatus`: `saved`, `saving`
 * or `failed`.
 */
export function createDrafts(dependencies) {
  const { appState, clock, logger } = dependencies;
  const files = createDraftFiles(dependencies);
  const store = createStore(() => ({ drafts: undefined, writeStatus: 'saved' }));
  const unwrittenDrafts = new Map();
  const runExclusively = pLimit(1);
  let writeTimer = null;
  let unsubscribe = null;

  async function loadOnce() {
    if (store.getState().drafts === undefined) store.setState({ drafts: await files.readAll() });
  }

  function listOtherDrafts(id) {
    return store.getState().drafts.filter((draft) => draft.id !== id);
  }

  async function writeDrafts() {
    for (const draft of [...unwrittenDrafts.values()]) {
      await loadOnce();
      await files.write(draft);
      if (unwrittenDrafts.get(draft.id) === draft) unwrittenDrafts.delete(draft.id);
      store.setState({ drafts: [...listOtherDrafts(draft.id), draft] });
    }
    store.setState({ writeStatus: unwrittenDrafts.size === 0 ? 'saved' : 'saving' });
  }

  /** Writes at once. After a failure the text stays in memory, and the next change retries. */
  async function flush() {
    clearTimeout(writeTimer);
    writeTimer = null;
    await runExclusively(writeDrafts).catch((error) => {
      logger.error(error);
      store.setState({ writeStatus: 'failed' });
    });
  }

  /** Called on each keystroke, so it only schedules the write. */
  function put(draft) {
    unwrittenDrafts.set(draft.id, { ...draft, updatedAt: clock.now().toISOString() });
    if (store.getState().writeStatus === 'saved') store.setState({ writeStatus: 'saving' });
    writeTimer ??= setTimeout(flush, WRITE_DELAY_MS);
  }

  function remove(id) {
    unwrittenDrafts.delete(id);
    return runExclusively(async () => {
      await loadOnce();
      files.remove(id);
      store.setState({ drafts: listOtherDrafts(id) });
      if (unwrittenDrafts.size === 0) store.setState({ writeStatus: 'saved' });
    });
  }

  /** Resolves to every draft, including changes that are not written yet. */
  async function getAll() {
    await runExclusively(loadOnce);
    const writtenDrafts = store.getState().drafts.filter(({ id }) => !unwrittenDrafts.has(id));
    return [...writtenDrafts, ...unwrittenDrafts.values()];
  }

  async function get(id) {
    return (await getAll()).find((draft) => draft.id === id) ?? null;
  }

  function start() {
    unsubscribe = appState.subscribe((state) => state !== 'active' && flush());
  }

  function stop() {
    unsubscribe?.();
    return flush();
  }

  return { store, get, getAll, put, remove, flush, start, stop, erase: files.removeAll };
}
