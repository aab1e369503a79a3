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

/** Writes each transcript as plain text, and sets `transcriptPath` on its session's description. */
export async function writeTranscriptTexts({ archive, source, sessionsById, dates, onSession }) {
  for (const description of sessionsById.values()) {
    const { session, title, fileName } = description;
    const segments = session.status === 'ready' ? await source.readSegments(session.id) : null;
    if (segments !== null) {
      const lines = segments.map(({ startSec, text }) => `[${formatOffset(startSec)}] ${text}`);
      description.transcriptPath = `transcripts/${fileName}.txt`;
      archive.addText(
        description.transcriptPath,
        [title, dates.formatInstant(session.recordedAt), '', ...lines, ''].join('\n'),
      );
    }
    await onSession();
  }
}
