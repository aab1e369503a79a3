import { Zip, ZipPassThrough } from 'fflate';

/** Text is written to the file in pieces of about this length. */
const TEXT_BUFFER_LENGTH = 128_000;

/**
 * Streams a ZIP file to `path`, one entry at a time. Entries are stored without compression: audio
 * does not shrink, and the library keeps the buffers of every compressed entry until the end.
 */
export function createArchive({ fileSystem, path }) {
  const encoder = new TextEncoder();
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    if (bytes.length > 0) fileSystem.appendBytes(path, bytes);
  });

  /** Returns the writer of a new entry, which must be closed before the next one is opened. */
  function openEntry(name) {
    const entry = new ZipPassThrough(name);
    let bufferedText = '';
    zip.add(entry);

    function flushText(isFinal) {
      entry.push(encoder.encode(bufferedText), isFinal);
      bufferedText = '';
    }

    return {
      writeBytes: (bytes) => entry.push(bytes),
      writeText(text) {
        bufferedText += text;
        if (bufferedText.length >= TEXT_BUFFER_LENGTH) flushText(false);
      },
      close: () => flushText(true),
    };
  }

  function addText(name, text) {
    const entry = openEntry(name);
    entry.writeText(text);
    entry.close();
  }

  return { openEntry, addText, close: () => zip.end() };
}
