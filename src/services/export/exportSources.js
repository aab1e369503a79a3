/**
 * A source reads one collection, or `transcripts`, with `await readPages(collection, onPage)`.
 * It holds one page at a time, and waits for `onPage(records)` before it reads the next.
 * `readSegments(sessionId)` resolves to the segments of one transcript, or null.
 */

const PHONE_PAGE_SIZE = 500;

/** Reads what this phone holds, unsent changes included. */
export function createPhoneSource({ records, transcripts }) {
  async function readTranscripts(onPage) {
    for (const id of transcripts.store.getState().cachedIds) {
      const segments = await transcripts.getCached(id);
      if (segments !== null && !records.isDeleted('sessions', id)) await onPage([{ id, segments }]);
    }
  }

  async function readPages(collection, onPage) {
    if (collection === 'transcripts') return readTranscripts(onPage);
    const allRecords = await records.getAll(collection);
    for (let start = 0; start < allRecords.length; start += PHONE_PAGE_SIZE) {
      await onPage(allRecords.slice(start, start + PHONE_PAGE_SIZE));
    }
  }

  return { readPages, readSegments: transcripts.getCached };
}

/** Reads the account through `exportData`, with this phone's unsent changes applied on top. */
export function createServerSource({ api, records, outbox, transcripts }) {
  async function fetchPages(collection, onPage) {
    let cursor = null;
    do {
      const page = await api.call('exportData', { collection, cursor });
      await onPage(page.records);
      cursor = page.nextCursor;
    } while (cursor !== null);
  }

  /** Returns the IDs with an outbox entry, and those of sessions that the server has yet to see. */
  async function getUnsentIds(collection) {
    const entries = outbox.store.getState().entries;
    const provisionalRecords = (await records.getAll(collection)).filter(
      ({ revision }) => revision === 0,
    );
    return new Set([
      ...entries.filter((entry) => entry.collection === collection).map((entry) => entry.recordId),
      ...provisionalRecords.map(({ id }) => id),
    ]);
  }

  function readTranscripts(onPage) {
    return fetchPages('transcripts', (page) =>
      onPage(page.filter(({ id }) => !records.isDeleted('sessions', id))),
    );
  }

  async function readPages(collection, onPage) {
    if (collection === 'transcripts') return readTranscripts(onPage);
    const unsentIds = await getUnsentIds(collection);
    const getLocalRecord = (id) => records.getLoaded(collection, id);

    /** At the same revision the phone's copy wins, since an offline deletion can redact it. */
    function mergeRecord(serverRecord) {
      if (records.isDeleted(collection, serverRecord.id)) return null;
      const localRecord = getLocalRecord(serverRecord.id);
      return localRecord?.revision >= serverRecord.revision ? localRecord : serverRecord;
    }

    await fetchPages(collection, (page) =>
      onPage(
        page
          .filter(({ id }) => !unsentIds.has(id))
          .map(mergeRecord)
          .filter(Boolean),
      ),
    );
    await onPage([...unsentIds].map(getLocalRecord).filter(Boolean));
  }

  return { readPages, readSegments: transcripts.get };
}
