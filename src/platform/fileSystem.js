import { Directory, File, FileMode, Paths } from 'expo-file-system';

/** iOS moves the app's directories on an update, so the app stores only relative paths. */
function resolvePath(path) {
  const [rootName, ...names] = path.split('/');
  if (rootName !== 'document' && rootName !== 'cache') {
    throw new RangeError(`path must start with document/ or cache/, received ${path}`);
  }
  return [Paths[rootName], ...names];
}

const getFile = (path) => new File(...resolvePath(path));
const getDirectory = (path) => new Directory(...resolvePath(path));

function withHandle(file, mode, operation) {
  const handle = file.open(mode);
  try {
    return operation(handle);
  } finally {
    handle.close();
  }
}

/**
 * Files by relative path, such as `cache/Export/data.zip`. Only `readBytes` is asynchronous.
 * Writes create missing directories, and throw when the disk is full.
 */
export const fileSystem = {
  getUri: (path) => getFile(path).uri,
  getAvailableBytes: () => Paths.availableDiskSpace,

  /** Returns null when the file does not exist. */
  getSize(path) {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },

  /** Returns the names in a directory, or none when it does not exist. */
  listNames(path) {
    const directory = getDirectory(path);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  readBytes: async (path) => getFile(path).bytes(),

  /** Returns fewer than `length` bytes at the end of the file. */
  readRange(path, offset, length) {
    return withHandle(getFile(path), FileMode.ReadOnly, (handle) => {
      handle.offset = offset;
      return handle.readBytes(length);
    });
  },

  /** Writes through a temporary file, so a kill never leaves a partial file at `path`. */
  writeBytes(path, bytes) {
    const temporaryFile = getFile(`${path}.tmp`);
    temporaryFile.create({ intermediates: true, overwrite: true });
    temporaryFile.write(bytes);
    temporaryFile.moveSync(getFile(path), { overwrite: true });
  },

  /** Uses a handle because, on iOS, `write` with `append` crashes when the disk is full. */
  appendBytes(path, bytes) {
    const file = getFile(path);
    if (!file.exists) file.create({ intermediates: true });
    withHandle(file, FileMode.Append, (handle) => handle.writeBytes(bytes));
  },

  removeFile(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },

  removeDirectory(path) {
    const directory = getDirectory(path);
    if (directory.exists) directory.delete();
  },
};
