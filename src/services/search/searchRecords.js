import { sortNewestFirst } from 'afterword-functions/domain/sorting';
import { foldText } from '../../utils/foldText.js';
import { containsTerms } from './searchTerms.js';

/** The searched collections, in the order of their results. An empty text is never a result. */
const SOURCES = {
  sessions: {
    instantField: 'recordedAt',
    getText: ({ title, defaultTitle }) => title ?? defaultTitle,
  },
  keyMoments: {
    instantField: 'createdAt',
    getText: ({ quote, note }) => (note ? `“${quote}” · ${note}` : `“${quote}”`),
  },
  reflections: { instantField: 'createdAt', getText: ({ body }) => body },
  homework: {
    instantField: 'createdAt',
    getText: ({ status, text }) => (status === 'dismissed' ? null : text),
  },
  moodEntries: { instantField: 'at', getText: ({ note }) => note },
};

/** Records are immutable, so each is folded once and not on every keystroke. Nothing is stored. */
const foldedTextsByRecord = new WeakMap();

function getFoldedText(record, text) {
  if (!foldedTextsByRecord.has(record)) foldedTextsByRecord.set(record, foldText(text));
  return foldedTextsByRecord.get(record);
}

function searchCollection({ collection, records, terms }) {
  const { instantField, getText } = SOURCES[collection];
  const matches = [];
  for (const record of records) {
    const text = getText(record);
    if (!text || !containsTerms(getFoldedText(record, text), terms)) continue;
    const id = `${collection}/${record.id}`;
    matches.push({ id, collection, record, text, at: record[instantField] });
  }
  return sortNewestFirst(matches, 'at');
}

/**
 * Scans `journal`, which holds records by collection. Returns `[{ collection, matches }]` for the
 * collections with a match. Matches are `{ id, collection, record, text, at }`, newest first.
 */
export function searchRecords(journal, terms) {
  if (terms.length === 0) return [];
  return Object.keys(SOURCES)
    .map((collection) => ({
      collection,
      matches: searchCollection({ collection, records: journal[collection], terms }),
    }))
    .filter(({ matches }) => matches.length > 0);
}
