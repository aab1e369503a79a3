const MAX_HEADER_LENGTH = 16_384;
const FINGERPRINT_LENGTH = 64;

/** Leading zeros are skipped, because every recording can start with digital silence. */
function createFingerprint(bytes, fileOffset) {
  const index = bytes.findIndex((byte) => byte !== 0);
  if (index === -1) return null;
  return {
    offset: fileOffset + index,
    bytes: [...bytes.subarray(index, index + FINGERPRINT_LENGTH)],
  };
}

/**
 * After a phone call, iOS can restart the capture file. The size does not reveal that: the new
 * audio may already be longer than the old, and a power loss also shortens a file.
 */
function isOverwritten(fileSystem, { path, offset, fingerprint }, size) {
  if (fingerprint === null) return size < offset;
  const bytes = fileSystem.readRange(path, fingerprint.offset, fingerprint.bytes.length);
  return bytes.some((byte, index) => byte !== fingerprint.bytes[index]);
}

function createCursor({ fileSystem, format, path }) {
  const offset = format.findDataOffset(fileSystem.readRange(path, 0, MAX_HEADER_LENGTH));
  return offset === null ? null : { path, offset, fingerprint: null };
}

/**
 * Reads up to `maxFrameCount` whole frames that follow `cursor` in the capture file at `path`. A
 * cursor of another file, or of overwritten audio, is ignored. Returns null when there is no new
 * frame, and otherwise `{ audioBytes, frameCount, cursor }` with the cursor after those frames.
 */
export function readCapture({ fileSystem, format, path, cursor, maxFrameCount }) {
  const size = fileSystem.getSize(path);
  if (size === null) return null;
  const isCursorValid = cursor?.path === path && !isOverwritten(fileSystem, cursor, size);
  const start = isCursorValid ? cursor : createCursor({ fileSystem, format, path });
  if (start === null || size <= start.offset) return null;

  const length = Math.min(size - start.offset, maxFrameCount * format.maxFrameLength);
  const bytes = fileSystem.readRange(path, start.offset, length);
  const { audioBytes, frameCount, byteCount } = format.takeFrames(bytes, maxFrameCount);
  if (frameCount === 0) return null;

  const fingerprint =
    start.fingerprint ?? createFingerprint(bytes.subarray(0, byteCount), start.offset);
  return {
    audioBytes,
    frameCount,
    cursor: { path, offset: start.offset + byteCount, fingerprint },
  };
}
