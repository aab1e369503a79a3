import { formatOffset } from '../../utils/formatting.js';

/** Removes the fields that only sync and billing use. */
function serializeRecord({ revision, billingAccountToken, ...fields }) {
  return JSON.stringify(fields);
}

/** Writes `data/<collection>.json`, an array with one record a line. Resolves to its length. */
export async function writeCollection({ archive, source, collection, onRecords }) {
  const entry = archive.openEntry(`data/${collection}.json`);
  let recordCount = 0;
  entry.writeText('[');
  await source.readPages(collection, (page) => {
    for (const record of page) {
      entry.writeText(`${recordCount === 0 ? '' : ','}\n${serializeRecord(record)}`);
      recordCount += 1;
    }
    return onRecords(page.length);
  });
  entry.writeText('\n]\n');
  entry.close();
  return recordCount;
}

/**
 * Writes each transcript as JSON and as plain text, and sets `transcriptPath` on its session's
 * description. A session that was deleted on this phone has none. Resolves to the count.
 */
export async function writeTranscripts({ archive, source, sessionsById, dates, onRecords }) {
  let transcriptCount = 0;
  await source.readPages('transcripts', (page) => {
    for (const transcript of page.filter(({ id }) => sessionsById.has(id))) {
      const description = sessionsById.get(transcript.id);
      const { session, title, fileName } = description;
      const lines = transcript.segments.map(
        ({ startSec, text }) => `[${formatOffset(startSec)}] ${text}`,
      );
      description.transcriptPath = `transcripts/${fileName}.txt`;
      archive.addText(`data/transcripts/${fileName}.json`, serializeRecord(transcript));
      archive.addText(
        description.transcriptPath,
        [title, dates.formatInstant(session.recordedAt), '', ...lines, ''].join('\n'),
      );
      transcriptCount += 1;
    }
    return onRecords(page.length);
  });
  return transcriptCount;
}
