import { COLLECTION_NAMES } from 'afterword-functions/domain/collections';
import { i18n } from '../../locales/i18n.js';
import { createArchive } from './createArchive.js';
import { createDateFormatter } from './createDateFormatter.js';
import { describeSessions } from './describeSessions.js';
import { createPhoneSource, createServerSource } from './exportSources.js';
import { listJournalSections } from './journalSections.js';
import { writeAudio } from './writeAudio.js';
import { writeJournal } from './writeJournal.js';
import { writeCollection, writeTranscriptTexts } from './writeRecords.js';

const FORMAT_VERSION = 1;

/** The approximate cost of each kind of item, which keeps the progress bar even. */
const COSTS = { record: 1, transcript: 50, chunk: 200 };

function sum(numbers) {
  return numbers.reduce((total, number) => total + number, 0);
}

/** Returns a function from a kind of item to the callback that reports `count` of them done. */
function createProgressReporter({ totalCounts, onProgress }) {
  const totalCost = sum(Object.entries(totalCounts).map(([kind, count]) => COSTS[kind] * count));
  let doneCost = 0;
  return (kind) =>
    (count = 1) => {
      doneCost += COSTS[kind] * count;
      return onProgress(Math.min(doneCost / totalCost, 1));
    };
}

async function writeRecordings(dependencies, { archive, recordings, sessionsById, onChunk }) {
  let unreadableChunkCount = 0;
  for (const recording of recordings) {
    const description = sessionsById.get(recording.id);
    description.audioPath = `audio/${description.fileName}.${recording.format}`;
    const entry = archive.openEntry(description.audioPath);
    unreadableChunkCount += await writeAudio(dependencies, { entry, recording, onChunk });
  }
  return unreadableChunkCount;
}

/**
 * Writes the archive to `path`, from the account or, with `isPhoneOnly`, from this phone alone.
 * Resolves to its manifest. `onProgress(fraction)` is awaited, and may reject to abort.
 */
export async function writeExport(dependencies, { path, isPhoneOnly, includesAudio, onProgress }) {
  const { records, drafts, localRecordings, fileSystem, clock, locale, getTimeZone } = dependencies;
  const exportedAt = clock.now().toISOString();
  const timeZone = getTimeZone();
  const dates = createDateFormatter({ timeZone, uses24HourClock: locale.uses24HourClock() });
  const collections = await Promise.all(COLLECTION_NAMES.map(records.getAll));
  const draftRows = (await drafts.getAll()).map(({ baseRecord, ...draft }) => draft);
  const sessionsById = await describeSessions({ records, dates });
  const sections = listJournalSections({ records, sessionsById, draftRows, dates });
  const recordings = localRecordings.store
    .getState()
    .recordings.filter(
      ({ id, chunkCount }) => includesAudio && chunkCount > 0 && sessionsById.has(id),
    );

  const recordLists = [...collections, ...sections.map(({ rows }) => rows)];
  const getReporter = createProgressReporter({
    totalCounts: {
      record: sum(recordLists.map((rows) => rows.length)),
      // Once as JSON and once as text.
      transcript: 2 * sessionsById.size,
      chunk: sum(recordings.map(({ chunkCount }) => chunkCount)),
    },
    onProgress,
  });
  const onRecords = getReporter('record');
  const source = isPhoneOnly ? createPhoneSource(dependencies) : createServerSource(dependencies);
  const archive = createArchive({ fileSystem, path });

  const counts = { drafts: draftRows.length, recordings: recordings.length };
  for (const collection of COLLECTION_NAMES) {
    counts[collection] = await writeCollection({ archive, source, collection, onRecords });
  }
  archive.addText('data/drafts.json', JSON.stringify(draftRows));
  const onTranscripts = getReporter('transcript');
  counts.transcripts = await writeCollection({
    archive,
    source,
    collection: 'transcripts',
    onRecords: onTranscripts,
  });
  await writeTranscriptTexts({ archive, source, sessionsById, dates, onSession: onTranscripts });
  const unreadableChunkCount = await writeRecordings(dependencies, {
    archive,
    recordings,
    sessionsById,
    onChunk: getReporter('chunk'),
  });

  const notes = [
    i18n.t('privacy.journal.exportedAt', { date: dates.formatInstant(exportedAt), timeZone }),
    isPhoneOnly && i18n.t('privacy.journal.phoneOnly'),
  ];
  const entry = archive.openEntry('journal.html');
  await writeJournal({ entry, sections, notes, onRows: onRecords });

  const manifest = {
    formatVersion: FORMAT_VERSION,
    exportedAt,
    timeZone,
    isPhoneOnly,
    counts,
    unreadableChunkCount,
  };
  archive.addText('manifest.json', JSON.stringify(manifest, null, 2));
  archive.close();
  return manifest;
}
