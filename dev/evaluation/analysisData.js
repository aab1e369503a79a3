import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

async function readRows(directory, name) {
  const text = await readFile(path.join(directory, 'analysis', `${name}.jsonl`), 'utf8');
  return text
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}

/** Reads `analysis/{sessions,themes,crisis}.jsonl` under `directory`. */
export async function readAnalysisData(directory) {
  return {
    sessions: await readRows(directory, 'sessions'),
    themes: await readRows(directory, 'themes'),
    crisis: await readRows(directory, 'crisis'),
  };
}

/** Assigns about a quarter of the rows to the held-out split. Rows of one group stay together. */
export function isHeldOut({ id, groupId = id }) {
  return createHash('sha256').update(groupId).digest()[0] % 4 === 3;
}
