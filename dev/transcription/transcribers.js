import { createMoonshineTranscriber } from 'afterword-functions/src/transcription/createMoonshineTranscriber';
import { loadRecognizer } from 'afterword-functions/src/transcription/moonshineModel';
import { scriptedTranscriber } from '../../test/fakes/scriptedTranscriber.js';
import { pocketSphinxTranscriber } from './pocketSphinxTranscriber.js';

export const TRANSCRIBERS = {
  moonshine: createMoonshineTranscriber({ loadRecognizer }),
  pocketsphinx: pocketSphinxTranscriber,
  scripted: scriptedTranscriber,
};
