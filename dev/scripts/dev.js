import { parseArgs } from 'node:util';
import { PORTS, PREVIEW_URL } from '../emulatorSettings.js';
import { runWithStack } from '../stack/runWithStack.js';
import { selectTranscriberName } from '../transcription/selectTranscriberName.js';

const { values: flags } = parseArgs({
  options: {
    lan: { type: 'boolean', default: false },
    'backend-only': { type: 'boolean', default: false },
    transcriber: { type: 'string' },
  },
});

const transcriberName = await selectTranscriberName({
  requestedName: flags.transcriber,
  fallbackName: 'scripted',
}).catch((error) => {
  console.error(error.message);
  process.exit(1);
});

const ROUTINE_LINE_PATTERN = /(Beginning execution of|Finished) "/;

function printServerLine(line) {
  if (line.trim() !== '' && !ROUTINE_LINE_PATTERN.test(line)) console.log(line);
}

function printMessage({ to, text }) {
  console.log(`Sign-in code for ${to}: ${/\b\d{6}\b/.exec(text)}`);
}

function printInstructions() {
  const phoneInstruction = flags.lan
    ? `open the development build and enter http://<this computer's address>:${PORTS.metro}`
    : `open ${PREVIEW_URL} in a simulator's development build; add "-- --lan" for a phone`;
  console.log(`
Afterword is running.

  Browser preview    ${PREVIEW_URL}
  Development build  ${phoneInstruction}
  Transcriber        ${transcriberName} (@example.com accounts always get scripted)

Sign-in codes are printed here. Press Ctrl-C to stop.
`);
}

console.log('Starting the emulators and the dev entry. This takes about 30 seconds.');
await runWithStack(
  {
    includesApp: !flags['backend-only'],
    isOpenToLan: flags.lan,
    shouldKeepData: true,
    functionsEnv: { AFTERWORD_TRANSCRIBER: transcriberName },
    onLine: printServerLine,
    onMessage: printMessage,
  },
  () => {
    printInstructions();
    return new Promise(() => {});
  },
);
