import { concatBytes } from '@noble/hashes/utils.js';

const NEWLINE = 0x0a;

/**
 * The encrypted audio that is not yet in a chunk, one file for each tick of the splitter.
 *
 * A part is `{ startFrame, frameCount, cursor, audioBytes }`. Its file is named after `startFrame`
 * and holds a line of JSON followed by the audio, so one atomic write stores the audio together
 * with the position in the capture file.
 */
export function createPartFiles({ fileSystem, cipher, logger, directory }) {
  async function write({ audioBytes, ...metadata }) {
    const metadataLine = new TextEncoder().encode(`${JSON.stringify(metadata)}\n`);
    const encryptedBytes = await cipher.encrypt(concatBytes(metadataLine, audioBytes));
    fileSystem.writeBytes(`${directory}/${metadata.startFrame}`, encryptedBytes);
  }

  /** A power loss can leave a part corrupt. It counts as missing, so its audio is read again. */
  async function read(startFrame) {
    const path = `${directory}/${startFrame}`;
    if (fileSystem.getSize(path) === null) return null;
    const encryptedBytes = await fileSystem.readBytes(path);
    try {
      const bytes = await cipher.decrypt(encryptedBytes);
      const newlineIndex = bytes.indexOf(NEWLINE);
      const metadata = JSON.parse(new TextDecoder().decode(bytes.subarray(0, newlineIndex)));
      return { ...metadata, audioBytes: bytes.subarray(newlineIndex + 1) };
    } catch (cause) {
      logger.error(new Error(`part with startFrame ${startFrame} is corrupt`, { cause }));
      return null;
    }
  }

  /** Resolves to the consecutive parts that begin at `startFrame`. */
  async function readFrom(startFrame) {
    const parts = [];
    let part = await read(startFrame);
    while (part !== null) {
      parts.push(part);
      part = await read(part.startFrame + part.frameCount);
    }
    return parts;
  }

  function removeAllExcept(parts) {
    const keptNames = new Set(parts.map((part) => String(part.startFrame)));
    for (const name of fileSystem.listNames(directory)) {
      if (!keptNames.has(name)) fileSystem.removeFile(`${directory}/${name}`);
    }
  }

  return { write, readFrom, removeAllExcept };
}
