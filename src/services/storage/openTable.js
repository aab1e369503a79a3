import pLimit from 'p-limit';
import { CORRUPT_VALUE } from './createLocalStore.js';

/** A page holds this much JSON, or one larger row. It bounds the cost of a write. */
const MAX_PAGE_LENGTH = 32_000;
const READ_BATCH_SIZE = 16;

const rowLengths = new WeakMap();

function getRowLength(row) {
  if (!rowLengths.has(row)) rowLengths.set(row, JSON.stringify(row).length);
  return rowLengths.get(row);
}

function canHoldRow(page, row, maxPageLength) {
  let length = getRowLength(row);
  for (const other of page.values()) if (other.id !== row.id) length += getRowLength(other);
  return length <= maxPageLength || length === getRowLength(row);
}

/** Reads past one missing page, so that it does not hide the pages after it. */
async function readPages(localStore, getPageName) {
  const pages = [];
  do {
    const names = Array.from({ length: READ_BATCH_SIZE }, (_, i) => getPageName(pages.length + i));
    pages.push(...(await localStore.getMany(names)));
  } while (pages.slice(-2).some((page) => page !== null));
  return pages.slice(0, pages.findLastIndex((page) => page !== null) + 1);
}

/**
 * Loads a table of `{ id, … }` rows into memory. Rows are stored in pages named `<name>/<index>`,
 * so a write encrypts one page and a load decrypts few values, whatever the number of rows.
 * A change is visible only once it is stored. `onPageLoss` runs before a lost page is emptied.
 */
export async function openTable({ localStore, name, maxPageLength = MAX_PAGE_LENGTH, onPageLoss }) {
  const getPageName = (index) => `${name}/${index}`;
  const runExclusively = pLimit(1);
  const pages = [];
  const pageIndexById = new Map();
  /** Pages whose stored value still holds a row that has moved, or cannot be read. */
  const staleIndexes = new Set();

  /** An interrupted move leaves a row on two pages. The later page has the newer row. */
  function setPage(index, page) {
    for (const id of pages[index]?.keys() ?? []) pageIndexById.delete(id);
    for (const id of page.keys()) {
      const earlierIndex = pageIndexById.get(id);
      if (pages[earlierIndex]?.delete(id)) staleIndexes.add(earlierIndex);
      pageIndexById.set(id, index);
    }
    pages[index] = page;
  }

  async function writePage(index, page) {
    await localStore.set(getPageName(index), [...page.values()]);
    staleIndexes.delete(index);
    setPage(index, page);
  }

  async function rewriteStalePages() {
    for (const index of staleIndexes) await writePage(index, pages[index]);
  }

  async function load() {
    for (const [index, storedRows] of (await readPages(localStore, getPageName)).entries()) {
      const isLost = storedRows === CORRUPT_VALUE || storedRows === null;
      if (isLost) {
        localStore.reportLoss(getPageName(index));
        await onPageLoss?.();
        staleIndexes.add(index);
      }
      setPage(index, new Map(isLost ? [] : storedRows.map((row) => [row.id, row])));
    }
    await rewriteStalePages();
    while (pages.at(-1)?.size === 0) {
      await localStore.remove(getPageName(pages.length - 1));
      pages.pop();
    }
  }

  /** Returns the pages that change when `rows` are stored, as a map from index to new page. */
  function planPut(rows) {
    const plannedPages = [...pages];
    const changedPages = new Map();
    function editPage(index) {
      if (!changedPages.has(index)) changedPages.set(index, new Map(plannedPages[index]));
      plannedPages[index] = changedPages.get(index);
      return plannedPages[index];
    }
    for (const row of rows) {
      const currentIndex = pageIndexById.get(row.id);
      const lastIndex = plannedPages.length - 1;
      const candidateIndex = currentIndex ?? lastIndex;
      const fits = lastIndex >= 0 && canHoldRow(plannedPages[candidateIndex], row, maxPageLength);
      if (!fits && currentIndex !== undefined) editPage(currentIndex).delete(row.id);
      editPage(fits ? candidateIndex : lastIndex + 1).set(row.id, row);
    }
    return changedPages;
  }

  async function commitPages(changedPages) {
    // A stale copy of a row would otherwise return at the next load, after the row is removed.
    await rewriteStalePages();
    // New pages go first, so a moved row is stored before its old page drops it.
    const indexes = [...changedPages.keys()].sort((a, b) => a - b);
    const newIndexes = indexes.filter((index) => index >= pages.length);
    const existingIndexes = indexes.filter((index) => index < pages.length);
    for (const index of [...newIndexes, ...existingIndexes]) {
      await writePage(index, changedPages.get(index));
    }
  }

  function putMany(rows) {
    const latestRows = [...new Map(rows.map((row) => [row.id, row])).values()];
    return runExclusively(() => commitPages(planPut(latestRows)));
  }

  function removeMany(ids) {
    return runExclusively(() => {
      const changedPages = new Map();
      for (const id of ids.filter((candidateId) => pageIndexById.has(candidateId))) {
        const index = pageIndexById.get(id);
        if (!changedPages.has(index)) changedPages.set(index, new Map(pages[index]));
        changedPages.get(index).delete(id);
      }
      return commitPages(changedPages);
    });
  }

  await load();
  return {
    get: (id) => pages[pageIndexById.get(id)]?.get(id) ?? null,
    getAll: () => pages.flatMap((page) => [...page.values()]),
    putMany,
    removeMany,
  };
}
