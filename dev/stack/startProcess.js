import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { execa } from 'execa';
import { SetupError } from './prerequisites.js';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

const RETAINED_LINE_COUNT = 30;
const STOP_TIMEOUT_MS = 20_000;

/**
 * Starts a server process. `ready` resolves when it prints `readyPattern`, and `exited` rejects
 * with its last output if it ends before `stop` is called. Lines after `ready` go to `onLine`.
 */
export function startProcess({ command, args, env, readyPattern, onLine }) {
  // A detached process misses the terminal's Ctrl-C, so it receives exactly one SIGINT, from stop.
  const child = execa(command, args, {
    all: true,
    buffer: false,
    cwd: ROOT_DIRECTORY,
    detached: true,
    env,
    preferLocal: true,
    reject: false,
    stdin: 'ignore',
  });
  const recentLines = [];
  let isReady = false;
  let isStopping = false;

  const started = new Promise((resolve) => {
    createInterface({ input: child.all }).on('line', (line) => {
      recentLines.push(line);
      if (recentLines.length > RETAINED_LINE_COUNT) recentLines.shift();
      if (isReady) onLine(line);
      isReady ||= readyPattern.test(line);
      if (isReady) resolve();
    });
  });
  const exited = child.then(({ exitCode }) => {
    if (isStopping) return;
    throw new SetupError(`"${command}" exited with code ${exitCode}:\n${recentLines.join('\n')}`);
  });

  async function stop() {
    isStopping = true;
    const timer = setTimeout(() => process.kill(-child.pid, 'SIGKILL'), STOP_TIMEOUT_MS);
    child.kill('SIGINT');
    await child;
    clearTimeout(timer);
  }

  return { ready: Promise.race([started, exited]), exited, stop };
}
