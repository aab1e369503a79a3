import { createStore } from 'zustand/vanilla';
import { createUploadQueue } from '../../src/services/upload/createUploadQueue.js';
import { createRecordingDevice } from './recordingDevice.js';

const PROFILE = { plan: 'plus', revision: 1 };

/** The part of `records` that the upload queue uses, for one session that outlives relaunches. */
function createSessionRecords() {
  const store = createStore(() => ({ records: [] }));
  const getLoaded = () => store.getState().records[0];
  return {
    getStore: () => store,
    getLoaded,
    load: async () => {},
    isDeleted: () => false,
    async applyServerRecords(_, [session]) {
      if (session.revision > (getLoaded()?.revision ?? 0)) store.setState({ records: [session] });
    },
  };
}

/** A device of recordingDevice.js whose `launch` also opens the real upload queue on `api`. */
export function createUploadingDevice(format, api) {
  const device = createRecordingDevice(format);
  const launchRecording = device.launch;
  const collaborators = {
    api,
    records: createSessionRecords(),
    getProfile: () => PROFILE,
    accountStore: createStore(() => ({ isSignInRequired: false })),
    appointments: { findFollowingDate: async () => null },
    sync: { pushNow() {}, pull: async () => {} },
    transcripts: { schedulePrefetch() {} },
  };
  device.launch = async () => {
    await device.uploads?.stop();
    await launchRecording();
    device.uploads = await createUploadQueue({ ...device, ...collaborators });
    device.uploads.start();
  };
  return device;
}
