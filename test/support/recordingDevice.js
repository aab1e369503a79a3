import { parseChunk } from '../../functions/domain/audio/chunks.js';
import { createRecording } from '../../src/services/recording/createRecording.js';
import { openLocalRecordings } from '../../src/services/recording/openLocalRecordings.js';
import { createLocalStore } from '../../src/services/storage/createLocalStore.js';
import { createFakeDevice } from '../fakes/createFakeDevice.js';

const PCM_POOL_LENGTH = 9_000_002;
const ADTS_POOL_FRAME_COUNT = 5_003;

/** A fixed pseudorandom sequence (xorshift32), so that no two stretches of audio are equal. */
function createNoise(length) {
  const bytes = new Uint8Array(length);
  let state = 1;
  for (let index = 0; index < length; index += 1) {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    bytes[index] = state;
  }
  return bytes;
}

/** Valid 16 kHz mono headers around payloads of varying length, which no decoder could play. */
function createNoiseAdts() {
  const noise = createNoise(ADTS_POOL_FRAME_COUNT * 320);
  let offset = 0;
  for (let index = 0; index < ADTS_POOL_FRAME_COUNT; index += 1) {
    const length = 200 + ((index * 37) % 120);
    noise.set([0xff, 0xf1, 0x60, 0x40, length >> 3, ((length & 7) << 5) | 0x1f, 0xfc], offset);
    offset += length;
  }
  return noise.subarray(0, offset);
}

export const NOISE_AUDIO = { aac: createNoiseAdts(), wav: createNoise(PCM_POOL_LENGTH) };

/**
 * The recording services alone on a fake device, with no server. `launch` opens them on the stored
 * data and waits for recovery. `sessions` holds the provisional session records by ID.
 */
export function createRecordingDevice(format, overrides = {}) {
  const adapters = { ...createFakeDevice(), ...overrides };
  adapters.recorder.setAudio({ format, bytes: NOISE_AUDIO[format] });
  const sessions = new Map();
  const records = {
    applyServerRecords: async (_, [session]) => void sessions.set(session.id, session),
  };

  async function launch() {
    await device.recording?.stop();
    const localStore = createLocalStore({ ...adapters, scope: 'user' });
    device.localStore = localStore;
    const dependencies = { ...adapters, uid: 'user', localStore, records };
    device.localRecordings = await openLocalRecordings(dependencies);
    device.recording = createRecording({
      ...dependencies,
      localRecordings: device.localRecordings,
    });
    device.recording.start();
    await device.recording.saveProgress();
  }

  /** Resolves to the result of `parseChunk` for each chunk of a session. */
  function readChunks(sessionId) {
    const { chunkCount } = device.localRecordings.get(sessionId);
    const readChunk = async (_, index) =>
      parseChunk(await device.localRecordings.readChunk(sessionId, index));
    return Promise.all(Array.from({ length: chunkCount }, readChunk));
  }

  const device = { ...adapters, sessions, launch, readChunks };
  return device;
}
