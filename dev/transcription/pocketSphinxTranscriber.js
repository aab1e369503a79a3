import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { detectSpeechRanges, FRAMES_PER_SEC } from './detectSpeechRanges.js';

export const POCKETSPHINX_COMMAND = 'pocketsphinx_batch';

const runCommand = promisify(execFile);

/** A hypothesis line is `<words> (<utterance ID> <score>)`. */
const HYPOTHESIS_PATTERN = /^(.*)\((\d+) -?\d+\)$/gm;

function convertToPcm16(samples) {
  return Int16Array.from(samples, (sample) => Math.max(-1, Math.min(1, sample)) * 32_767);
}

async function recognizeRanges(directory, samples, ranges) {
  const controlLines = ranges.map(
    ({ startFrame, endFrame }, rangeIndex) => `audio ${startFrame} ${endFrame} ${rangeIndex}\n`,
  );
  await writeFile(join(directory, 'audio.raw'), convertToPcm16(samples));
  await writeFile(join(directory, 'ranges.ctl'), controlLines.join(''));
  await runCommand(
    POCKETSPHINX_COMMAND,
    [
      ...['-adcin', 'yes', '-cepdir', '.', '-cepext', '.raw', '-ctl', 'ranges.ctl'],
      ...['-remove_silence', 'no', '-hyp', 'hypotheses.txt', '-logfn', 'decoder.log'],
    ],
    { cwd: directory },
  );
  const hypotheses = await readFile(join(directory, 'hypotheses.txt'), 'utf8');
  return Array.from(hypotheses.matchAll(HYPOTHESIS_PATTERN), ([, text, rangeIndex]) => ({
    startSec: ranges[rangeIndex].startFrame / FRAMES_PER_SEC,
    endSec: ranges[rangeIndex].endFrame / FRAMES_PER_SEC,
    text: text.trim(),
  }));
}

/**
 * Real recognition that needs no download, too inaccurate to ship. PocketSphinx outputs words for
 * silence, so it is given only the audible ranges.
 */
export const pocketSphinxTranscriber = {
  async transcribeAudio(samples) {
    const ranges = detectSpeechRanges(samples);
    if (ranges.length === 0) return [];
    const directory = await mkdtemp(join(tmpdir(), 'afterword-pocketsphinx-'));
    try {
      return await recognizeRanges(directory, samples, ranges);
    } finally {
      await rm(directory, { recursive: true });
    }
  },
};
