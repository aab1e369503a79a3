import { COLLECTIONS } from 'afterword-functions/domain/collections';
import {
  buildUpdateEntry,
  getChangedTextFields,
  outlivesDeletion,
} from '../records/outboxEntries.js';
import { pickFields, pickOwnerFields } from '../records/ownerFields.js';
import { hashTextField } from '../records/textHashes.js';

/** Whether the server holds text in `field` that this phone's user has not seen. */
function isUnseenText(entry, serverRecord, field) {
  return (
    Boolean(serverRecord[field]) &&
    serverRecord[field] !== entry.fields[field] &&
    !entry.replacedTextHashes.includes(hashTextField(serverRecord, field))
  );
}

/** Only whole parts count: "not tired" does not hold the note "tired". */
function includesPart(text, part, separator) {
  return (separator + text + separator).includes(separator + part + separator);
}

/** The containment checks make a replay after a lost response change nothing. */
function joinTexts(serverText, localText, separator) {
  if (!localText || includesPart(serverText, localText, separator)) return serverText;
  if (includesPart(localText, serverText, separator)) return localText;
  return serverText + separator + localText;
}

function mergeDeletion(entry, serverRecord) {
  if (serverRecord?.isDeleted) return {};
  const hasUnseenText =
    serverRecord !== null &&
    COLLECTIONS[entry.collection].textFields.some((field) =>
      isUnseenText(entry, serverRecord, field),
    );
  const copy = hasUnseenText ? pickOwnerFields(entry.collection, serverRecord) : undefined;
  return { replacement: { isDeleted: true }, copy };
}

function mergeUpdate(entry, serverRecord) {
  const { conflictSeparator } = COLLECTIONS[entry.collection];
  const changes = pickFields(entry.fields, entry.changedFields);
  let copy;
  for (const field of getChangedTextFields(entry)) {
    if (!isUnseenText(entry, serverRecord, field)) continue;
    if (conflictSeparator) {
      changes[field] = joinTexts(serverRecord[field], entry.fields[field], conflictSeparator);
    } else {
      delete changes[field];
      if (entry.fields[field]) copy = entry.fields;
    }
  }
  return { changes: Object.keys(changes).length > 0 ? changes : undefined, copy };
}

/**
 * Decides what pushing an outbox entry writes, given the server's record or null.
 *
 * @returns {{ replacement?: object, changes?: object, copy?: object }} `replacement` is the whole
 *   document, `changes` updates some of its fields, and `copy` is a new record that keeps text
 *   which would otherwise be lost.
 */
export function mergeEntry(entry, serverRecord) {
  if (entry.isDeleted) return mergeDeletion(entry, serverRecord);
  if (serverRecord === null) return { replacement: entry.fields };
  if (serverRecord.isDeleted) return outlivesDeletion(entry) ? { copy: entry.fields } : {};
  return mergeUpdate(entry, serverRecord);
}

/**
 * An editor can outlast a change on its own phone, which it then conflicts with as if another
 * phone had made it. Takes the arguments of `buildUpdateEntry`, and returns `{ changes?, copy? }`.
 */
export function mergeWithUnsentEntry({ previousEntry, ...edit }) {
  if (previousEntry === null || (!previousEntry.isDeleted && edit.baseRecord === edit.record)) {
    return { changes: edit.changes };
  }
  const entry = buildUpdateEntry({ ...edit, previousEntry: null });
  return mergeEntry(entry, previousEntry.isDeleted ? { isDeleted: true } : edit.record);
}
