import { CAPTURE_FORMATS } from './captureFormats.js';

/** Leaves room to encrypt the backlog of a locked phone, and for the system itself. */
const RESERVED_BYTES = 60_000_000;

export const MIN_RECORDABLE_SEC = 60;

/** Returns how long the phone can record before its free space falls to the reserve. */
export function getRecordableSec({ fileSystem, recorder }) {
  const usableBytes = Math.max(0, fileSystem.getAvailableBytes() - RESERVED_BYTES);
  return Math.floor(usableBytes / CAPTURE_FORMATS[recorder.getFormat()].diskBytesPerSec);
}
