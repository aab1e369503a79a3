// Usage: node transcribeFiles.js TRANSCRIBER FILE...
// Prints one line of JSON: the text and duration of each file.
import { readFile } from 'node:fs/promises';
import { SAMPLE_RATE_HZ } from 'afterword-functions/domain/limits';
import { decodeChunk } from 'afterword-functions/src/processing/chunkAudio';
import { TRANSCRIBERS } from './transcribers.js';

const [transcriberName, ...paths] = process.argv.slice(2);

const results = [];
for (const [chunkIndex, path] of paths.entries()) {
  const samples = await decodeChunk(await readFile(path));
  const segments = await TRANSCRIBERS[transcriberName].transcribeAudio(samples, { chunkIndex });
  results.push({
    text: segments.map(({ text }) => text).join(' '),
    durationSec: samples.length / SAMPLE_RATE_HZ,
  });
}
console.log(JSON.stringify(results));
