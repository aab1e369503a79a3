import { LOOPBACK_HOST, PORTS } from '../emulatorSettings.js';
import {
  assertPortsFree,
  assertProgramsInstalled,
  isPortInUse,
  SetupError,
} from './prerequisites.js';
import { startEmulators } from './startEmulators.js';
import { startMailServer } from './startMailServer.js';
import { startMetro } from './startMetro.js';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

function ignoreOutput() {}

function waitForStopSignal() {
  return new Promise((resolve) => STOP_SIGNALS.forEach((signal) => process.on(signal, resolve)));
}

async function startServers({
  includesApp = true,
  isOpenToLan = false,
  shouldKeepData = false,
  functionsEnv = {},
  onLine = ignoreOutput,
  onMessage = ignoreOutput,
}) {
  const { metro: metroPort, ...backendPorts } = PORTS;
  assertProgramsInstalled();
  await assertPortsFree(includesApp ? PORTS : backendPorts);
  const host = isOpenToLan ? '0.0.0.0' : LOOPBACK_HOST;
  return [
    startMailServer({ onMessage }),
    startEmulators({ host, env: functionsEnv, shouldKeepData, onLine }),
    ...(includesApp ? [startMetro({ isOpenToLan, onLine })] : []),
  ];
}

/**
 * Starts the local servers, runs `task`, and stops them when it ends, a server exits or the user
 * presses Ctrl-C. With `canReuse`, a stack that `npm run dev` already started is used instead.
 */
export async function runWithStack({ canReuse = false, ...options }, task) {
  let servers = [];
  try {
    if (canReuse && (await isPortInUse(PORTS.hub))) return await task();
    const interrupted = waitForStopSignal().then(() => (process.exitCode = 130));
    servers = await startServers(options);
    const completed = Promise.all(servers.map((server) => server.ready)).then(task);
    await Promise.race([completed, interrupted, ...servers.map((server) => server.exited)]);
  } catch (error) {
    if (!(error instanceof SetupError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  } finally {
    await Promise.all(servers.map((server) => server.stop()));
  }
}
