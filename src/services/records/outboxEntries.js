import { COLLECTIONS } from 'afterword-functions/domain/collections';
import { pickFields, pickOwnerFields } from './ownerFields.js';
import { hashTextField } from './textHashes.js';

/**
 * The outbox holds one entry for each record with changes that the server has not confirmed.
 *
 * @typedef {object} OutboxEntry
 * @property {string} id `<collection>/<recordId>`
 * @property {string} collection
 * @property {string} recordId
 * @property {object} fields Every owner field, so the record can be rebuilt after a remote deletion.
 * @property {string[]} changedFields The fields that overwrite the server's values.
 * @property {string[]} replacedTextHashes The text versions that the user saw and replaced. Any
 *   other text on the server was written on another phone and is kept.
 * @property {boolean} isDeleted
 * @property {boolean} isRejected The server refused the entry. It is kept and shown.
 */

export function getEntryId(collection, recordId) {
  return `${collection}/${recordId}`;
}

function createEmptyEntry(collection, recordId) {
  return {
    id: getEntryId(collection, recordId),
    collection,
    recordId,
    fields: {},
    changedFields: [],
    replacedTextHashes: [],
    isDeleted: false,
    isRejected: false,
  };
}

function addReplacedHashes(entry, record, textFields) {
  const hashes = textFields.map((field) => hashTextField(record, field));
  return [...new Set([...entry.replacedTextHashes, ...hashes])];
}

/** If the document already exists, a creation contributes only its text. */
export function buildCreationEntry({ collection, recordId, fields }) {
  const changedFields = COLLECTIONS[collection].textFields.filter((field) => fields[field]);
  return { ...createEmptyEntry(collection, recordId), fields, changedFields };
}

/** `baseRecord` is the version that the user edited, which may be older than `record`. */
export function buildUpdateEntry({ collection, previousEntry, record, baseRecord, changes }) {
  const entry = previousEntry ?? createEmptyEntry(collection, record.id);
  const textFields = COLLECTIONS[collection].textFields.filter((field) => field in changes);
  return {
    ...entry,
    fields: { ...pickOwnerFields(collection, record), ...changes },
    changedFields: [...new Set([...entry.changedFields, ...Object.keys(changes)])],
    replacedTextHashes: addReplacedHashes(entry, baseRecord, textFields),
    isDeleted: false,
    isRejected: false,
  };
}

export function buildDeletionEntry({ collection, previousEntry, record }) {
  const entry = previousEntry ?? createEmptyEntry(collection, record.id);
  return {
    ...createEmptyEntry(collection, record.id),
    replacedTextHashes: addReplacedHashes(entry, record, COLLECTIONS[collection].textFields),
    isDeleted: true,
  };
}

export function getChangedTextFields(entry) {
  return COLLECTIONS[entry.collection].textFields.filter((field) =>
    entry.changedFields.includes(field),
  );
}

/** Whether `entry` holds text that becomes a new record if another phone deletes this one. */
export function outlivesDeletion(entry) {
  if (COLLECTIONS[entry.collection].isCreatedByServer) return false;
  // The other phone can know an unedited creation only from a push whose response was lost.
  if (entry.replacedTextHashes.length === 0) return false;
  return getChangedTextFields(entry).some((field) => entry.fields[field]);
}

/** Returns the record that the user sees: the server's version with `entry` applied, or null. */
export function applyEntry(serverRecord, entry) {
  const isDeletedOnServer = serverRecord?.isDeleted === true;
  if (entry === null) return isDeletedOnServer ? null : serverRecord;
  if (entry.isDeleted || (isDeletedOnServer && !outlivesDeletion(entry))) return null;
  if (serverRecord === null || isDeletedOnServer) return { ...entry.fields, id: entry.recordId };
  return { ...serverRecord, ...pickFields(entry.fields, entry.changedFields) };
}
