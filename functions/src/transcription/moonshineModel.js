import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const MODEL_DIRECTORY = fileURLToPath(new URL('../../models/moonshine', import.meta.url));

/** Imports the library on demand, since only the functions that transcribe need it. */
export function importMoonshine() {
  // The library sizes its thread pool from `navigator`, which Node defines only from version 21.
  globalThis.navigator ??= { hardwareConcurrency: availableParallelism() };
  return import('@moonshine-ai/moonshine-wasm');
}

/** Returns `[{ name, url, size, checksum }]` from the manifest that is built into the library. */
export async function listModelFiles() {
  const { loadMoonshineModule, ModelArch } = await importMoonshine();
  const wasmModule = await loadMoonshineModule();
  const includeSpelling = false;
  const manifest = wasmModule.sttDependencies(
    'en',
    String(ModelArch.SmallStreaming),
    includeSpelling,
  );
  return JSON.parse(manifest).groups.flatMap((group) => group.files);
}

export async function listMissingModelFileNames(modelDirectory = MODEL_DIRECTORY) {
  const names = (await listModelFiles()).map(({ name }) => name);
  return names.filter((name) => !existsSync(join(modelDirectory, name)));
}

/** Loads the recognizer from local files only. Missing weights are an error, never a download. */
export async function loadRecognizer(modelDirectory = MODEL_DIRECTORY) {
  const missingNames = await listMissingModelFileNames(modelDirectory);
  if (missingNames.length > 0) {
    throw new Error(
      `modelDirectory ${modelDirectory} lacks ${missingNames.join(', ')}. ` +
        'Run "npm run download-model".',
    );
  }
  const files = {};
  for (const { name } of await listModelFiles()) {
    files[name] = await readFile(join(modelDirectory, name));
  }
  const { ModelArch, Transcriber } = await importMoonshine();
  return Transcriber.load({ files, modelArch: ModelArch.SmallStreaming });
}
