import { listMissingModelFileNames } from 'afterword-functions/src/transcription/moonshineModel';
import which from 'which';
import { SetupError } from '../stack/prerequisites.js';
import { POCKETSPHINX_COMMAND } from './pocketSphinxTranscriber.js';
import { TRANSCRIBERS } from './transcribers.js';

export function isPocketSphinxInstalled() {
  return which.sync(POCKETSPHINX_COMMAND, { nothrow: true }) !== null;
}

async function hasMoonshineModel() {
  return (await listMissingModelFileNames()).length === 0;
}

/**
 * Returns `requestedName` if that transcriber can run here, and throws a SetupError if not. Without
 * a request it returns Moonshine when its weights are present, and otherwise `fallbackName`.
 */
export async function selectTranscriberName({ requestedName, fallbackName }) {
  const name = requestedName ?? ((await hasMoonshineModel()) ? 'moonshine' : fallbackName);
  if (!Object.hasOwn(TRANSCRIBERS, name)) {
    const knownNames = Object.keys(TRANSCRIBERS).join(', ');
    throw new SetupError(`--transcriber must be one of ${knownNames}, received ${name}`);
  }
  if (name === 'moonshine' && !(await hasMoonshineModel())) {
    throw new SetupError('The Moonshine weights are missing. Run "npm run download-model".');
  }
  if (name === 'pocketsphinx' && !isPocketSphinxInstalled()) {
    throw new SetupError(
      `"${POCKETSPHINX_COMMAND}" is not on PATH. Install pocketsphinx and pocketsphinx-en-us.`,
    );
  }
  return name;
}
