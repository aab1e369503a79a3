/** A development build has the real microphone, so these controls exist only in the preview. */
function createRecorderControl(label, operate) {
  return {
    label,
    async run({ services }) {
      if (!services.recorder.recordFor)
        throw new Error(`${label} needs the preview's fake recorder`);
      await operate(services);
      await services.recording?.saveProgress();
    },
  };
}

function createToggleControl(label, propertyName) {
  return createRecorderControl(label, ({ recorder }) => {
    recorder[propertyName] = !recorder[propertyName];
  });
}

export const RECORDING_CONTROLS = [
  createRecorderControl('Fast-forward 1 minute', ({ recorder }) => recorder.recordFor(60)),
  createRecorderControl('Fast-forward 5 minutes', ({ recorder }) => recorder.recordFor(300)),
  createRecorderControl('Fast-forward 85 minutes', ({ recorder }) => recorder.recordFor(5_100)),
  createRecorderControl('Begin a phone call', ({ recorder }) => recorder.beginCall()),
  createRecorderControl('End the phone call', ({ recorder }) => recorder.endCall()),
  createToggleControl('Mute or unmute the microphone', 'isSilent'),
  createToggleControl('Deny or allow the microphone', 'isPermissionGranted'),
  createRecorderControl('Fill the disk', ({ fileSystem }) => fileSystem.setAvailableBytes(5e7)),
  createRecorderControl('Free the disk', ({ fileSystem }) => fileSystem.setAvailableBytes(3e10)),
  createRecorderControl('Crash and recover the recording', async ({ recording }) => {
    await recording.stop();
    recording.start();
  }),
];
