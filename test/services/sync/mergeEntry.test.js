import {
  buildCreationEntry,
  buildUpdateEntry,
} from '../../../src/services/records/outboxEntries.js';
import { mergeEntry } from '../../../src/services/sync/mergeEntry.js';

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
