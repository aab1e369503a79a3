import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import crc32c from 'crc-32/crc32c.js';

/** Returns the CRC32C as the manifest states it: four big-endian bytes in base64. */
function computeChecksum(bytes) {
  const checksum = Buffer.alloc(4);
  checksum.writeInt32BE(crc32c.buf(bytes));
  return checksum.toString('base64');
}

async function fetchVerifiedBytes({ url, checksum }) {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} returned HTTP ${response.status}`);
  const bytes = Buffer.from(await response.arrayBuffer());
  const actualChecksum = computeChecksum(bytes);
  if (actualChecksum !== checksum) {
    throw new Error(`CRC32C of ${url} must be ${checksum}, received ${actualChecksum}`);
  }
  return bytes;
}

/**
 * Downloads each of `files` (`{ name, url, checksum }`) that `outputDirectory` lacks or holds with
 * another checksum. A file gets its name only once it is complete and verified.
 */
export async function downloadModelFiles({ files, outputDirectory, onDownload }) {
  await mkdir(outputDirectory, { recursive: true });
  for (const file of files) {
    const path = join(outputDirectory, file.name);
    if (existsSync(path) && computeChecksum(await readFile(path)) === file.checksum) continue;
    onDownload(file);
    await writeFile(`${path}.partial`, await fetchVerifiedBytes(file));
    await rename(`${path}.partial`, path);
  }
}
