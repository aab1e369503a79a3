import { jest } from '@jest/globals';
import fc from 'fast-check';
import { findAdtsFrameOffsets } from '../../../functions/domain/audio/adts.js';
import { parseChunk } from '../../../functions/domain/audio/chunks.js';
import { encodeMulaw } from '../../../functions/domain/audio/mulaw.js';
import { createFakeProcessingApi } from '../../fakes/createFakeProcessingApi.js';
import { REQUEST_FAULTS } from '../../support/requestFaults.js';
import { createUploadingDevice } from '../../support/uploadingDevice.js';

const SEED = 20_260_507;
const SCHEDULES_PER_FORMAT = 120;

// Ticks and retries come only from the schedule.
jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'performance'] });

const durationArbitrary = fc.oneof(
  fc.integer({ min: 100, max: 3_000 }).map((ms) => ms / 1000),
  fc.constantFrom(30, 59, 59.5, 60, 60.5, 61, 62),
);

/** Each step records, then does `event`. `killAtWrite` kills the app at that write of the event. */
const stepArbitrary = fc.record({
  durationSec: durationArbitrary,
  event: fc.constantFrom('tick', 'tick', 'missedTick', 'pause', 'overwrite', 'powerLoss'),
  lostByteCount: fc.oneof(fc.nat(600), fc.nat(100_000)),
  killAtWrite: fc.option(fc.nat(8), { freq: 2 }),
});

const scheduleArbitrary = fc.record({
  steps: fc.array(stepArbitrary, { minLength: 2, maxLength: 8 }),
  killAtFinishWrite: fc.option(fc.nat(10), { freq: 2 }),
  // Requests take these faults in order, and those after the last one succeed.
  faults: fc.array(fc.constantFrom(...Object.keys(REQUEST_FAULTS)), {
    minLength: 6,
    maxLength: 20,
  }),
});

function trimToWholeFrames(format, bytes) {
  const length = format === 'aac' ? findAdtsFrameOffsets(bytes).at(-1) : bytes.length & ~1;
  return bytes.subarray(0, length);
}

/** Runs `action` with every write from `writeIndex` on failing, and relaunches after a kill. */
async function runWithKill(device, writeIndex, action) {
  const kill = new Error('killed');
  let writeCount = 0;
  function countWrite() {
    writeCount += 1;
    if (writeIndex !== null && writeCount > writeIndex) throw kill;
  }
  device.fileSystem.beforeWrite = device.keyValueStore.beforeWrite = countWrite;
  await action().catch((error) => {
    if (error !== kill) throw error;
  });
  device.fileSystem.beforeWrite = device.keyValueStore.beforeWrite = () => {};
  if (writeIndex !== null && writeCount > writeIndex) await device.launch();
}

function addFaults(server, faults) {
  const remainingFaults = [...faults];
  return {
    call: (...args) =>
      REQUEST_FAULTS[remainingFaults.shift() ?? 'none'](() => server.call(...args)),
  };
}

/** Ends the queue's backoff delays, and lets its pending requests and writes advance. */
function advanceUploads(device) {
  device.uploads.resume();
  return new Promise((resolve) => setImmediate(resolve));
}

/** Returns every upload of each chunk, and the capture bytes that the chunks must contain. */
async function runSchedule(format, { steps, killAtFinishWrite, faults }) {
  const server = createFakeProcessingApi();
  const device = createUploadingDevice(format, addFaults(server, faults));
  const { recorder, fileSystem } = device;
  await device.launch();
  const sessionId = await device.recording.begin();
  const savedSegments = [];
  let unsavedBytes = Buffer.alloc(0);

  function markSaved() {
    savedSegments.push(unsavedBytes);
    unsavedBytes = Buffer.alloc(0);
  }

  for (const { durationSec, event, lostByteCount, killAtWrite } of steps) {
    await advanceUploads(device);
    await device.recording.resume();
    const path = recorder.getCapturePath();
    const previousSize = fileSystem.getSize(path);
    recorder.recordFor(durationSec);
    unsavedBytes = Buffer.concat([
      unsavedBytes,
      fileSystem.readRange(path, previousSize, Infinity),
    ]);

    if (event === 'overwrite') {
      recorder.endCall({ overwritesFile: true });
      unsavedBytes = Buffer.alloc(0);
    } else if (event === 'powerLoss') {
      const keptLength = Math.max(0, fileSystem.getSize(path) - lostByteCount);
      fileSystem.writeBytes(path, fileSystem.readRange(path, 0, keptLength));
      const keptBytes = unsavedBytes.subarray(0, Math.max(0, unsavedBytes.length - lostByteCount));
      unsavedBytes = trimToWholeFrames(format, keptBytes);
      await runWithKill(device, killAtWrite, device.launch);
      markSaved();
    } else if (event !== 'missedTick') {
      const { saveProgress, pause } = device.recording;
      await runWithKill(device, killAtWrite, event === 'tick' ? saveProgress : pause);
      markSaved();
    }
  }
  await runWithKill(device, killAtFinishWrite, device.recording.finish);
  await device.recording.finish();
  markSaved();
  while (!device.uploads.getState(sessionId).isComplete) await advanceUploads(device);
  await device.uploads.stop();
  const { uploadsByIndex } = server;
  return {
    uploadsByChunk: Array.from({ length: uploadsByIndex.size }, (_, index) =>
      uploadsByIndex.get(index),
    ),
    captureBytes: Buffer.concat(savedSegments),
  };
}

test.each(['aac', 'wav'])(
  'every %s frame is uploaded in exactly one chunk, in order',
  async (format) => {
    async function assertNoFrameIsLost(schedule) {
      const { uploadsByChunk, captureBytes } = await runSchedule(format, schedule);

      const chunks = uploadsByChunk.map(([bytes]) => parseChunk(bytes));
      const expectedBytes = format === 'wav' ? encodeMulaw(captureBytes) : captureBytes;
      const chunkBytes = Buffer.concat(chunks.map((chunk) => chunk.audioBytes));
      expect(chunkBytes).toHaveLength(expectedBytes.length);
      expect(chunkBytes.equals(expectedBytes)).toBe(true);
      for (const chunk of chunks.slice(0, -1)) expect(chunk.durationSec).toBeCloseTo(60, 1);
      for (const chunk of chunks) expect(chunk.durationSec).toBeLessThan(61);
      for (const [firstBytes, ...repeats] of uploadsByChunk) {
        expect(repeats.every((bytes) => Buffer.compare(bytes, firstBytes) === 0)).toBe(true);
      }
    }

    await fc.assert(fc.asyncProperty(scheduleArbitrary, assertNoFrameIsLost), {
      seed: SEED,
      numRuns: SCHEDULES_PER_FORMAT,
    });
  },
);
