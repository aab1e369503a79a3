import { createRecordingDevice } from './recordingDevice.js';

export async function launchDevice(format = 'aac') {
  const device = createRecordingDevice(format);
  await device.launch();
  return device;
}

/** A device with an open recording, and shortcuts that advance it by one tick. */
export async function beginRecording(format) {
  const device = await launchDevice(format);
  const sessionId = await device.recording.begin({ appointmentId: 'appointment' });
  return Object.assign(device, {
    sessionId,
    getState: () => device.recording.store.getState(),
    getRow: () => device.localRecordings.get(sessionId),
    async recordAndTick(durationSec) {
      device.clock.advance(durationSec * 1000);
      device.recorder.recordFor(durationSec);
      await device.recording.saveProgress();
    },
    async waitAndTick(durationSec) {
      device.clock.advance(durationSec * 1000);
      await device.recording.saveProgress();
    },
    async getChunkDurations() {
      return (await device.readChunks(sessionId)).map((chunk) => Math.round(chunk.durationSec));
    },
  });
}
