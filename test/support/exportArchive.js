import { strFromU8, unzipSync } from 'fflate';

/** Opens the archive that `phone` shared last. */
export function readSharedArchive(phone) {
  const files = unzipSync(phone.adapters.sharing.sharedFiles.at(-1).bytes);
  const readText = (name) => strFromU8(files[name]);
  return { files, readText, readJson: (name) => JSON.parse(readText(name)) };
}
