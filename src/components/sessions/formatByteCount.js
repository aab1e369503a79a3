import { i18n } from '../../locales/i18n.js';

const BYTES_PER_MEGABYTE = 1_000_000;
const BYTES_PER_GIGABYTE = 1_000_000_000;

/** "1.2 MB" or "3.4 GB", in the decimal units of the phone's own storage settings. */
export function formatByteCount(byteCount) {
  const isLarge = byteCount >= BYTES_PER_GIGABYTE;
  const size =
    Math.ceil((10 * byteCount) / (isLarge ? BYTES_PER_GIGABYTE : BYTES_PER_MEGABYTE)) / 10;
  return i18n.t(isLarge ? 'sessions.storage.gigabytes' : 'sessions.storage.megabytes', { size });
}
