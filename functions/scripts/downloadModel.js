import { listModelFiles, MODEL_DIRECTORY } from '../src/transcription/moonshineModel.js';
import { downloadModelFiles } from './downloadModelFiles.js';

await downloadModelFiles({
  files: await listModelFiles(),
  outputDirectory: MODEL_DIRECTORY,
  onDownload: ({ url, size }) => console.log(`Downloading ${url} (${(size / 1e6).toFixed(1)} MB)`),
});
console.log(`The Moonshine model in ${MODEL_DIRECTORY} is complete and verified.`);
