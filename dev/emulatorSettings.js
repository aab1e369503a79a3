export const PROJECT_ID = 'demo-afterword';
export const LOOPBACK_HOST = '127.0.0.1';

/** Shifts every port, so that several stacks can run on one machine. */
export const PORT_OFFSET = Number(process.env.EXPO_PUBLIC_PORT_OFFSET ?? 0);

const BASE_PORTS = {
  smtp: 2525,
  inbox: 2625,
  hub: 4400,
  logging: 4500,
  functions: 5001,
  metro: 8081,
  firestore: 8280,
  auth: 9099,
  firestoreWebsocket: 9199,
  eventarc: 9299,
  tasks: 9499,
};

export const PORTS = Object.fromEntries(
  Object.entries(BASE_PORTS).map(([name, port]) => [name, port + PORT_OFFSET]),
);

export function getFunctionsUrl(host = LOOPBACK_HOST) {
  return `http://${host}:${PORTS.functions}/${PROJECT_ID}/us-central1`;
}

export const PREVIEW_URL = `http://${LOOPBACK_HOST}:${PORTS.metro}`;
export const INBOX_URL = `http://${LOOPBACK_HOST}:${PORTS.inbox}`;
