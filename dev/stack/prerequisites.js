import { once } from 'node:events';
import { connect } from 'node:net';
import which from 'which';
import { LOOPBACK_HOST } from '../emulatorSettings.js';

/** A problem with the developer's machine. Scripts print its message without a stack trace. */
export class SetupError extends Error {}

const PROGRAM_DESCRIPTIONS = {
  firebase: 'the Firebase CLI (npm install --global firebase-tools@14)',
  java: 'Java 17 or later, which the Firestore emulator runs on',
};

export function assertProgramsInstalled() {
  const missingDescriptions = Object.entries(PROGRAM_DESCRIPTIONS)
    .filter(([program]) => !which.sync(program, { nothrow: true }))
    .map(([program, description]) => `"${program}" is not on PATH. Install ${description}.`);
  if (missingDescriptions.length > 0) throw new SetupError(missingDescriptions.join('\n'));
}

export async function isPortInUse(port) {
  const socket = connect(port, LOOPBACK_HOST);
  try {
    await once(socket, 'connect');
    return true;
  } catch (error) {
    if (error.code === 'ECONNREFUSED') return false;
    throw error;
  } finally {
    socket.destroy();
  }
}

/** Throws for the first busy port of `portsByName`. */
export async function assertPortsFree(portsByName) {
  for (const [name, port] of Object.entries(portsByName)) {
    if (await isPortInUse(port)) {
      throw new SetupError(
        `Port ${port} (${name}) is busy. Stop the program that uses it, ` +
          'or shift all ports with EXPO_PUBLIC_PORT_OFFSET=10.',
      );
    }
  }
}
