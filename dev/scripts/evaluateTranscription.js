import { accessSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { execa } from 'execa';
import { parseManifest } from '../transcription/parseManifest.js';
import { selectTranscriberName } from '../transcription/selectTranscriberName.js';
import { countWordErrors, splitWords } from '../transcription/wordErrors.js';

const USAGE = `Usage: npm run evaluate:transcription -- DIRECTORY [--transcriber NAME]
DIRECTORY holds manifest.jsonl, with one {"file", "reference"} object a line, and the audio files,
as 16 kHz mono ADTS AAC or mu-law WAV.`;

const WORKER_PATH = fileURLToPath(new URL('../transcription/transcribeFiles.js', import.meta.url));

function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

/** `process.cpuUsage` omits child processes such as PocketSphinx, so the shell's `times` measures. */
async function transcribeAndMeasure(transcriberName, paths) {
  const command = [process.execPath, WORKER_PATH, transcriberName, ...paths];
  const { stdout } = await execa('sh', ['-c', '"$@" && times', 'sh', ...command], { lines: true });
  const [resultLine, , childTimesLine] = stdout.slice(-3);
  const userAndSystemSec = Array.from(
    childTimesLine.matchAll(/(\d+)m([\d.]+)s/g),
    ([, minutes, seconds]) => Number(minutes) * 60 + Number(seconds),
  );
  return { results: JSON.parse(resultLine), cpuSec: sumValues(userAndSystemSec) };
}

async function printEvaluation(directory, requestedName) {
  const name = await selectTranscriberName({ requestedName, fallbackName: 'pocketsphinx' });
  const entries = parseManifest(readFileSync(join(directory, 'manifest.jsonl'), 'utf8'));
  const paths = entries.map(({ file }) => resolve(directory, file));
  // A missing file fails here, not after minutes of recognition.
  paths.forEach((path) => accessSync(path));
  const { results, cpuSec } = await transcribeAndMeasure(name, paths);

  const references = entries.map(({ reference }) => splitWords(reference));
  const wordCount = references.flat().length;
  const errorCount = sumValues(
    references.map((words, index) => countWordErrors(words, splitWords(results[index].text))),
  );
  const audioSec = sumValues(results.map(({ durationSec }) => durationSec));
  console.log(`Transcriber      ${name}
Audio            ${entries.length} files, ${audioSec.toFixed(0)} s, ${wordCount} words
Word error rate  ${((100 * errorCount) / wordCount).toFixed(1)}%
CPU time         ${(cpuSec / audioSec).toFixed(2)} s per audio second, with start-up and decoding`);
}

const { values: flags, positionals } = parseArgs({
  allowPositionals: true,
  options: { transcriber: { type: 'string' } },
});

try {
  if (positionals.length !== 1) throw new Error(USAGE);
  await printEvaluation(positionals[0], flags.transcriber);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
