import {
  buildCreationEntry,
  buildDeletionEntry,
  buildUpdateEntry,
} from '../../../src/services/records/outboxEntries.js';
import { mergeEntry, mergeWithUnsentEntry } from '../../../src/services/sync/mergeEntry.js';

function buildNotesEdit(baseNotes, userNotes) {
  const record = { id: 'recap', userNotes: baseNotes };
  const changes = { userNotes };
  return buildUpdateEntry({
    collection: 'recaps',
    previousEntry: null,
    record,
    baseRecord: record,
    changes,
  });
}

test('notes replace the version that the user edited', () => {
  const { changes } = mergeEntry(buildNotesEdit('old', 'new'), { userNotes: 'old' });

  expect(changes).toEqual({ userNotes: 'new' });
});

test('notes are joined with a version from another phone', () => {
  const { changes } = mergeEntry(buildNotesEdit('old', 'mine'), { userNotes: 'theirs' });

  expect(changes).toEqual({ userNotes: 'theirs\n\nmine' });
});

test('replaying joined notes does not repeat them', () => {
  const { changes } = mergeEntry(buildNotesEdit('old', 'mine'), { userNotes: 'theirs\n\nmine' });

  expect(changes).toEqual({ userNotes: 'theirs\n\nmine' });
});

test('clearing notes keeps a version from another phone', () => {
  const { changes } = mergeEntry(buildNotesEdit('old', ''), { userNotes: 'theirs' });

  expect(changes).toEqual({ userNotes: 'theirs' });
});

test('creating a topic that exists keeps its rename', () => {
  const fields = { name: 'Work', color: '#9CCBFA' };
  const entry = buildCreationEntry({ collection: 'topics', recordId: 'work', fields });

  expect(mergeEntry(entry, { name: 'My job', color: '#9CCBFA' }).changes).toBeUndefined();
});

test('a note that is a substring of the other version is kept', () => {
  const { changes } = mergeEntry(buildNotesEdit('old', 'tired'), { userNotes: 'not tired' });

  expect(changes).toEqual({ userNotes: 'not tired\n\ntired' });
});

describe('a renamed session', () => {
  const record = { id: 'session', title: null };
  const entry = buildUpdateEntry({
    collection: 'sessions',
    previousEntry: null,
    record,
    baseRecord: record,
    changes: { title: 'Mine' },
  });

  test('keeps the title from another phone too', () => {
    expect(mergeEntry(entry, { title: 'Theirs' }).changes).toEqual({ title: 'Theirs / Mine' });
  });

  test('does not return after its deletion', () => {
    expect(mergeEntry(entry, { isDeleted: true })).toEqual({});
  });
});

test('an editor keeps unsent notes that were saved after it opened', () => {
  const { changes } = mergeWithUnsentEntry({
    collection: 'recaps',
    previousEntry: buildNotesEdit('old', 'moved'),
    record: { id: 'recap', userNotes: 'moved' },
    baseRecord: { id: 'recap', userNotes: 'old' },
    changes: { userNotes: 'typed' },
  });

  expect(changes).toEqual({ userNotes: 'moved\n\ntyped' });
});

test('an editor that outlasts an unsent deletion saves a new record', () => {
  const record = { id: 'reflection', body: 'old' };
  const edit = { collection: 'reflections', record, baseRecord: record };
  const previousEntry = buildDeletionEntry({ ...edit, previousEntry: null });

  const result = mergeWithUnsentEntry({ ...edit, previousEntry, changes: { body: 'typed' } });

  expect(result).toEqual({ copy: { body: 'typed' } });
});

test('a replayed creation does not bring back text that another phone deleted', () => {
  const fields = { body: 'regretted' };
  const entry = buildCreationEntry({ collection: 'reflections', recordId: 'reflection', fields });

  expect(mergeEntry(entry, { isDeleted: true })).toEqual({});
});
