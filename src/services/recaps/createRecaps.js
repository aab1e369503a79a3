import { findCurrentOccurrence } from 'afterword-functions/domain/appointments';
import { getLocalDate } from 'afterword-functions/domain/localDates';
import { getRecapId, getRecapPeriod } from 'afterword-functions/domain/recap';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { getBackoffDelayMs } from '../../utils/backoff.js';
import { RequestError } from '../../utils/RequestError.js';
import { createRecapNotes } from './createRecapNotes.js';
import { hashRecapInput, RECAP_COLLECTIONS } from './recapInput.js';

/** Changes within this time cause one refresh, and the first waits until Home has been drawn. */
const REFRESH_DELAY_MS = 1_500;

/** Keeps the recap of the next appointment up to date. `store` holds `hasFailed`. */
export function createRecaps(dependencies) {
  const { records, api, sync, network, appState, accountStore } = dependencies;
  const { clock, getTimeZone, logger } = dependencies;
  const store = createStore(() => ({ hasFailed: false }));
  const { carryNotesForward, ...notes } = createRecapNotes(dependencies);
  const runExclusively = pLimit(1);
  let watcherCount = 0;
  let failureCount = 0;
  let timer = null;
  let unsubscribers = [];
  let isStopped = false;

  async function readJournal() {
    const entries = RECAP_COLLECTIONS.map(async (name) => [name, await records.getAll(name)]);
    return Object.fromEntries(await Promise.all(entries));
  }

  async function generateIfOutdated(occurrence) {
    const journal = await readJournal();
    const timeZone = getTimeZone();
    const period = getRecapPeriod({ appointments: journal.appointments, occurrence, timeZone });
    const inputHash = hashRecapInput({
      journal,
      period,
      today: getLocalDate(clock.now(), timeZone),
    });
    const storedRecap = await records.get('recaps', getRecapId(occurrence));
    if (storedRecap?.generatedAt && storedRecap.inputHash === inputHash) return;
    const { appointmentId, date: occurrenceDate } = occurrence;
    const { recap } = await api.call('generateRecap', { appointmentId, occurrenceDate, inputHash });
    await records.applyServerRecords('recaps', [recap]);
  }

  /** Resolves to false when the outbox could not be pushed, since the server would miss records. */
  async function updateRecap() {
    const appointments = await records.getAll('appointments');
    const timeZone = getTimeZone();
    const occurrence = findCurrentOccurrence({ appointments, now: clock.now(), timeZone });
    if (occurrence === null) return true;
    await carryNotesForward(occurrence);
    if (!network.isOnline()) return true;
    if (!(await sync.pushNow())) return false;
    await generateIfOutdated(occurrence);
    return true;
  }

  function scheduleRefresh(delayMs) {
    clearTimeout(timer);
    if (watcherCount > 0 && !isStopped) timer = setTimeout(refresh, delayMs);
  }

  function handleError(error) {
    if (!(error instanceof RequestError)) logger.error(error);
    return false;
  }

  /** Never rejects: a failure is stored, and retried while a screen watches. */
  function refresh() {
    return runExclusively(async () => {
      if (isStopped) return;
      const hasSucceeded = await updateRecap().catch(handleError);
      failureCount = hasSucceeded ? 0 : failureCount + 1;
      store.setState({ hasFailed: !hasSucceeded });
      if (!hasSucceeded) scheduleRefresh(getBackoffDelayMs(failureCount));
    });
  }

  /** Refreshes the recap whenever its records change, until the returned function is called. */
  function watch() {
    watcherCount += 1;
    scheduleRefresh(REFRESH_DELAY_MS);
    return () => {
      watcherCount -= 1;
      if (watcherCount === 0) clearTimeout(timer);
    };
  }

  function start() {
    const sources = [...RECAP_COLLECTIONS.map(records.getStore), network, appState, accountStore];
    unsubscribers = sources.map((source) =>
      source.subscribe(() => scheduleRefresh(REFRESH_DELAY_MS)),
    );
  }

  /** Resolves once the running refresh has ended. */
  function stop() {
    isStopped = true;
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    clearTimeout(timer);
    return runExclusively(() => {});
  }

  return { store, refresh, watch, ...notes, start, stop };
}
