import { fileURLToPath } from 'node:url';

const SOURCE_PATH =
  '/usr/share/pocketsphinx/test/data/librivox/sense_and_sensibility_01_austen_64kb-0930.wav';

/**
 * One sentence of a public-domain LibriVox reading from Debian's pocketsphinx-testdata, "he might
 * even have been made amiable himself", within 32 s of silence, as Android's recorder writes it:
 *
 *     ffmpeg -i SOURCE_PATH -af adelay=1000,apad -c:a aac -b:a 32k -frames:a 500 speech.aac
 */
export const SPEECH_FIXTURE = {
  path: fileURLToPath(new URL('speech.aac', import.meta.url)),
  sourcePath: SOURCE_PATH,
  durationSec: 32,
  startSec: 1,
  endSec: 4.3,
};
