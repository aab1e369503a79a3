import { hashText } from '../records/textHashes.js';

const EXTENSION = '.draft';

/**
 * One encrypted file for each draft. A draft can exceed the size limit of a local store value,
 * because text past the reflection limit is kept.
 */
export function createDraftFiles({ uid, fileSystem, localStore, logger }) {
  const directory = `document/Drafts/${uid}`;

  /** A draft ID contains link parameters, so it is not used as a path. */
  function getPath(draftId) {
    return `${directory}/${hashText(draftId)}${EXTENSION}`;
  }

  /** A file that fails authentication is reported once and removed. */
  async function readAll() {
    const cipher = await localStore.getCipher();
    const names = fileSystem.listNames(directory).filter((name) => name.endsWith(EXTENSION));
    const drafts = [];
    for (const name of names) {
      const path = `${directory}/${name}`;
      const bytes = await fileSystem.readBytes(path);
      const plainBytes = await cipher.decrypt(bytes).catch(logger.error);
      if (plainBytes) {
        drafts.push(JSON.parse(new TextDecoder().decode(plainBytes)));
      } else {
        localStore.reportLoss('drafts');
        fileSystem.removeFile(path);
      }
    }
    return drafts;
  }

  async function write(draft) {
    const cipher = await localStore.getCipher();
    const bytes = await cipher.encrypt(new TextEncoder().encode(JSON.stringify(draft)));
    fileSystem.writeBytes(getPath(draft.id), bytes);
  }

  return {
    readAll,
    write,
    remove: (draftId) => fileSystem.removeFile(getPath(draftId)),
    removeAll: () => fileSystem.removeDirectory(directory),
  };
}
