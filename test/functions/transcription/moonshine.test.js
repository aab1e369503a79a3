import { readFile } from 'node:fs/promises';
import { decodeChunk } from 'afterword-functions/src/processing/chunkAudio';
import { createMoonshineTranscriber } from 'afterword-functions/src/transcription/createMoonshineTranscriber';
import {
  importMoonshine,
  listModelFiles,
  loadRecognizer,
} from 'afterword-functions/src/transcription/moonshineModel';
import { SPEECH_FIXTURE } from './speechFixture.js';

/** Without weights the library still runs its real voice detection, and returns empty text. */
async function loadVoiceDetector() {
  const { ModelArch, Transcriber } = await importMoonshine();
  return Transcriber.load({
    files: {},
    modelArch: ModelArch.SmallStreaming,
    options: { skip_transcription: 'true' },
  });
}

test('segments are timed in seconds around the speech', async () => {
  const transcriber = createMoonshineTranscriber({ loadRecognizer: loadVoiceDetector });
  const samples = await decodeChunk(await readFile(SPEECH_FIXTURE.path));

  const segments = await transcriber.transcribeAudio(samples.subarray(0, 8 * 16_000));

  expect(Math.abs(segments[0].startSec - SPEECH_FIXTURE.startSec)).toBeLessThan(1);
  expect(Math.abs(segments.at(-1).endSec - SPEECH_FIXTURE.endSec)).toBeLessThan(1);
});

test('missing weights are an error that names the download command', async () => {
  await expect(loadRecognizer('/nonexistent')).rejects.toThrow('npm run download-model');
});

test("every model file comes from the makers' site, with a CRC32C", async () => {
  const sources = (await listModelFiles()).map(
    (file) => `${new URL(file.url).origin} ${file.checksum_type}`,
  );

  expect(new Set(sources)).toEqual(new Set(['https://download.moonshine.ai crc32c']));
});
