import { once } from 'node:events';
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { jest } from '@jest/globals';
import { downloadModelFiles } from '../../../functions/scripts/downloadModelFiles.js';

// The standard check value of CRC32C, 0xE3069283.
const CONTENT = '123456789';
const CHECKSUM = '4waSgw==';

const BODIES_BY_PATH = { '/valid': CONTENT, '/corrupt': '123456780' };

const server = createServer((request, response) => {
  const body = BODIES_BY_PATH[request.url];
  response.writeHead(body ? 200 : 404, { Connection: 'close' }).end(body);
});
let outputDirectory;

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(server.close(), 'close'));
beforeEach(async () => {
  outputDirectory = await mkdtemp(join(tmpdir(), 'afterword-model-'));
});
afterEach(() => rm(outputDirectory, { recursive: true }));

function downloadFrom(path, onDownload = jest.fn()) {
  const url = `http://127.0.0.1:${server.address().port}${path}`;
  const files = [{ name: 'encoder.ort', url, checksum: CHECKSUM }];
  return downloadModelFiles({ files, outputDirectory, onDownload });
}

test('a file with the expected checksum is stored', async () => {
  await downloadFrom('/valid');

  expect(await readFile(join(outputDirectory, 'encoder.ort'), 'utf8')).toBe(CONTENT);
});

test('a file with another checksum is rejected and not stored', async () => {
  await expect(downloadFrom('/corrupt')).rejects.toThrow('must be 4waSgw==');

  expect(await readdir(outputDirectory)).toEqual([]);
});

test('an HTTP error names its status', async () => {
  await expect(downloadFrom('/missing')).rejects.toThrow('returned HTTP 404');
});

test('a verified file is not downloaded again', async () => {
  await downloadFrom('/valid');
  const onDownload = jest.fn();

  await downloadFrom('/valid', onDownload);

  expect(onDownload).not.toHaveBeenCalled();
});

test('a damaged file is replaced', async () => {
  await writeFile(join(outputDirectory, 'encoder.ort'), '1234');

  await downloadFrom('/valid');

  expect(await readFile(join(outputDirectory, 'encoder.ort'), 'utf8')).toBe(CONTENT);
});
