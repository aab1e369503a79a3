import { readFileSync } from 'node:fs';

/** Returns the sample's ADTS frames. The path is relative to the root, where npm scripts run. */
export function readSampleAudio() {
  return readFileSync('dev/sample/conversation.aac');
}
