import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { PORT_OFFSET, PORTS, PROJECT_ID } from '../emulatorSettings.js';
import { ROOT_DIRECTORY, startProcess } from './startProcess.js';

const EMULATOR_NAMES = ['auth', 'firestore', 'functions', 'hub', 'logging', 'eventarc', 'tasks'];

/** The CLI takes hosts and ports only from a file, which must sit at the project root. */
function writeConfig(host) {
  const emulators = Object.fromEntries(
    EMULATOR_NAMES.map((name) => [name, { host, port: PORTS[name] }]),
  );
  emulators.firestore.websocketPort = PORTS.firestoreWebsocket;
  const config = {
    firestore: { rules: 'firebase/firestore.rules' },
    functions: { source: 'dev/functions', runtime: 'nodejs20' },
    emulators: { ...emulators, ui: { enabled: false }, singleProjectMode: false },
  };
  const configPath = join(ROOT_DIRECTORY, `firebase.dev.${PORT_OFFSET}.json`);
  writeFileSync(configPath, JSON.stringify(config));
  return configPath;
}

function createDirectory(...segments) {
  const directory = join(ROOT_DIRECTORY, ...segments);
  mkdirSync(directory, { recursive: true });
  return directory;
}

/** Starts the Auth, Firestore and Functions emulators. `env` reaches the functions. */
export function startEmulators({ host, env, shouldKeepData, onLine }) {
  const dataArgs = shouldKeepData
    ? ['--import', createDirectory('.emulator-data', String(PORT_OFFSET)), '--export-on-exit']
    : [];
  return startProcess({
    command: 'firebase',
    args: [
      'emulators:start',
      ...['--only', 'auth,firestore,functions'],
      ...['--project', PROJECT_ID],
      ...['--config', writeConfig(host)],
      ...['--log-verbosity', 'INFO'],
      ...dataArgs,
    ],
    env: {
      ...env,
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      // Java's optimizing compiler and parallel collector cost more CPU here than they save.
      JAVA_TOOL_OPTIONS: '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC',
      METADATA_SERVER_DETECTION: 'none',
      NO_UPDATE_NOTIFIER: '1',
    },
    readyPattern: /All emulators ready/,
    onLine,
  });
}
