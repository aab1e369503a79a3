import { describeSchemaError } from 'afterword-functions/domain/fieldSchemas';
import { z } from 'zod';

const entrySchema = z.object({ file: z.string().min(1), reference: z.string() });

function parseEntry({ text, lineNumber }) {
  try {
    return entrySchema.parse(JSON.parse(text));
  } catch (cause) {
    const reason = cause instanceof z.ZodError ? describeSchemaError(cause) : cause.message;
    throw new Error(
      `manifest.jsonl line ${lineNumber} must be one {"file", "reference"} object: ${reason}`,
      { cause },
    );
  }
}

/** Returns the `{ file, reference }` entries of a manifest in JSON Lines. Blank lines are skipped. */
export function parseManifest(manifestText) {
  const entries = manifestText
    .split(/\r\n?|\n/)
    .map((line, index) => ({ text: line.trim(), lineNumber: index + 1 }))
    .filter(({ text }) => text !== '')
    .map(parseEntry);
  if (entries.length === 0) throw new Error('manifest.jsonl must list at least one file');
  return entries;
}
