import { sortNewestFirst } from 'afterword-functions/domain/sorting';
import { createStore } from 'zustand/vanilla';
import { foldText } from '../../utils/foldText.js';
import { waitForNextTask } from '../../utils/waitForNextTask.js';
import { containsTerms } from './searchTerms.js';

/** The scan yields to the event loop after this much work, a quarter of a frame. */
const TIME_SLICE_MS = 4;

/** The scan pauses at the end of the session that brings this many new matches. */
const PAGE_MATCH_COUNT = 50;

function toMatch(session, { startSec, text }, segmentIndex) {
  return {
    id: `transcripts/${session.id}/${segmentIndex}`,
    collection: 'transcripts',
    record: { sessionId: session.id, startSec },
    text,
    at: session.recordedAt,
  };
}

/**
 * Scans the transcripts of `sessionIds` for `terms`, newest session first, one page for each call
 * of `scanNextPage`. `store` holds `matches`, shaped like those of `searchRecords`, and `status`:
 * `pending`, `scanning`, `paused`, `done` or `failed`.
 */
export function createTranscriptScan({ records, transcripts, clock, logger, sessionIds, terms }) {
  const store = createStore(() => ({ matches: [], status: 'pending' }));
  let remainingSessions = null;
  let isCancelled = false;

  async function listSessions() {
    const sessions = await records.getAll('sessions');
    const includedIds = new Set(sessionIds);
    return sortNewestFirst(
      sessions.filter(({ id }) => includedIds.has(id)),
      'recordedAt',
    );
  }

  async function findMatches(session) {
    const segments = (await transcripts.getCached(session.id)) ?? [];
    const matches = [];
    let sliceEndMs = clock.getMonotonicMs() + TIME_SLICE_MS;
    for (const [index, segment] of segments.entries()) {
      if (clock.getMonotonicMs() >= sliceEndMs) {
        await waitForNextTask();
        sliceEndMs = clock.getMonotonicMs() + TIME_SLICE_MS;
      }
      if (isCancelled) break;
      if (containsTerms(foldText(segment.text), terms))
        matches.push(toMatch(session, segment, index));
    }
    return matches;
  }

  async function scanSessions() {
    remainingSessions ??= await listSessions();
    let matchCount = 0;
    while (remainingSessions.length > 0 && matchCount < PAGE_MATCH_COUNT && !isCancelled) {
      const newMatches = await findMatches(remainingSessions[0]);
      remainingSessions.shift();
      if (newMatches.length === 0) continue;
      matchCount += newMatches.length;
      store.setState(({ matches }) => ({ matches: [...matches, ...newMatches] }));
    }
  }

  /** After a failure, the next call continues with the session that could not be read. */
  async function scanNextPage() {
    if (['scanning', 'done'].includes(store.getState().status)) return;
    store.setState({ status: 'scanning' });
    try {
      await scanSessions();
      store.setState({ status: remainingSessions.length === 0 ? 'done' : 'paused' });
    } catch (error) {
      logger.error(error);
      store.setState({ status: 'failed' });
    }
  }

  function cancel() {
    isCancelled = true;
  }

  return { store, scanNextPage, cancel };
}
