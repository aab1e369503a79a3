const URI_PREFIX = 'file:///fake/';
const DEFAULT_CAPACITY_BYTES = 32_000_000_000;

/**
 * src/platform/fileSystem.js in memory. A file is a list of appended segments, so a recording of
 * three hours is never copied whole. `beforeWrite` may throw, to simulate a kill.
 */
export function createFakeFileSystem() {
  const files = new Map();
  let capacityBytes = DEFAULT_CAPACITY_BYTES;
  let usedBytes = 0;

  function getSize(path) {
    return files.get(path)?.size ?? null;
  }

  function readRange(path, offset, length) {
    if (!files.has(path)) throw new Error(`path ${path} does not exist`);
    const { size, segments } = files.get(path);
    const bytes = new Uint8Array(Math.max(0, Math.min(length, size - offset)));
    const firstIndex = segments.findLastIndex((segment) => segment.offset <= offset);
    for (const segment of segments.slice(firstIndex)) {
      const start = segment.offset - offset;
      if (start >= bytes.length) break;
      bytes.set(
        segment.bytes.subarray(Math.max(0, -start), bytes.length - start),
        Math.max(0, start),
      );
    }
    return bytes;
  }

  function assertWritable(path, byteCount) {
    fileSystem.beforeWrite(path);
    if (usedBytes + byteCount > capacityBytes) {
      throw new Error(`No space left on device for ${byteCount} bytes at path ${path}`);
    }
  }

  function addSegment(path, bytes) {
    const file = files.get(path) ?? { size: 0, segments: [] };
    file.segments.push({ offset: file.size, bytes: new Uint8Array(bytes) });
    file.size += bytes.length;
    usedBytes += bytes.length;
    files.set(path, file);
  }

  function deleteFile(path) {
    usedBytes -= getSize(path) ?? 0;
    files.delete(path);
  }

  function listPaths(directoryPath) {
    return [...files.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
  }

  const fileSystem = {
    getUri: (path) => URI_PREFIX + path,
    getAvailableBytes: () => capacityBytes - usedBytes,
    getSize,
    listNames(path) {
      const names = listPaths(path).map((child) => child.slice(path.length + 1).split('/')[0]);
      return [...new Set(names)];
    },
    readBytes: async (path) => readRange(path, 0, Infinity),
    readRange,
    writeBytes(path, bytes) {
      assertWritable(path, bytes.length);
      deleteFile(path);
      addSegment(path, bytes);
    },
    appendBytes(path, bytes) {
      assertWritable(path, bytes.length);
      addSegment(path, bytes);
    },
    removeFile(path) {
      fileSystem.beforeWrite(path);
      deleteFile(path);
    },
    removeDirectory(path) {
      fileSystem.beforeWrite(path);
      listPaths(path).forEach(deleteFile);
    },

    beforeWrite: () => {},
    listPaths,
    readUri: (uri) => readRange(uri.slice(URI_PREFIX.length), 0, Infinity),
    setAvailableBytes(byteCount) {
      capacityBytes = usedBytes + byteCount;
    },
  };
  return fileSystem;
}
