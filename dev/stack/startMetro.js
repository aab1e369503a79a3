import { startProcess } from './startProcess.js';
import { PORTS } from '../emulatorSettings.js';

/** Serves the dev entry to development builds and to the browser preview. */
export function startMetro({ isOpenToLan, onLine }) {
  return startProcess({
    command: 'expo',
    args: [
      ...['start', 'dev', '--dev-client'],
      ...['--port', String(PORTS.metro)],
      isOpenToLan ? '--lan' : '--localhost',
    ],
    env: {
      BROWSER: 'none',
      EXPO_NO_DEPENDENCY_VALIDATION: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      NODE_OPTIONS: '--dns-result-order=ipv4first',
    },
    readyPattern: /Waiting on http/,
    onLine,
  });
}
