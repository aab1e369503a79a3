import { logger } from '../../src/platform/logger.js';
import { createFakeDevice } from '../../test/fakes/createFakeDevice.js';
import { FakeDateTimePicker } from '../../test/fakes/FakeDateTimePicker.js';
import { connectEmulators } from '../connectEmulators.js';
import { connectEmulatorAdmin } from '../emulatorAdmin.js';
import { createBrowserAudioPlayer } from './createBrowserAudioPlayer.js';
import { PreviewSwitch } from './PreviewSwitch.js';
import { buildSampleSleep } from '../sampleHistory/buildSampleSleep.js';

/** The browser preview: a fake phone in memory, so each page load is a new phone. */
export function createPreviewSetup() {
  const host = window.location.hostname;
  const device = {
    ...createFakeDevice(),
    DateTimePicker: FakeDateTimePicker,
    Switch: PreviewSwitch,
    logger,
  };
  device.audioPlayer = createBrowserAudioPlayer(device.fileSystem);
  device.healthStore.intervals = buildSampleSleep(device.clock.now());
  return {
    adapters: { ...device, ...connectEmulators({ network: device.network, host }) },
    admin: connectEmulatorAdmin(host),
  };
}
