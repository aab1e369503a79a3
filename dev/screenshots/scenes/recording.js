function operateRecorder(page, operate) {
  return page.evaluate(`(async () => {
    await (${operate})(afterword.services);
    await afterword.services.recording.saveProgress();
  })()`);
}

async function startRecording({ navigate, press, page }) {
  await navigate('/record');
  await press('My therapist agreed', 'checkbox');
  await press('Start recording');
  await page.getByRole('button', { name: 'Pause' }).waitFor();
}

export const scenes = {
  async consent({ page, capture, signIn, navigate, press }) {
    await signIn();
    await navigate('/record');
    await capture('consent');
    await operateRecorder(page, ({ recorder }) => (recorder.isPermissionGranted = false));
    await press('My therapist agreed', 'checkbox');
    await press('Start recording');
    await capture('consent-permission-denied');
    await press('Close');
    await operateRecorder(page, ({ fileSystem }) => fileSystem.setAvailableBytes(75_000_000));
    await navigate('/record');
    await capture('consent-low-storage');
  },

  async live(scene) {
    const { page, capture, signIn, press } = scene;
    await signIn();
    await page.evaluate(() => afterword.services.network.setOnline(false));
    await startRecording(scene);
    await operateRecorder(page, ({ recorder }) => recorder.recordFor(1_930));
    await press('Mark moment');
    await page.waitForTimeout(4_000);
    await capture('recording');
    await press('Stop');
    await capture('stop-confirmation');
    await press('Keep recording');
    await operateRecorder(page, ({ recorder }) => recorder.beginCall());
    await capture('interrupted');
    await operateRecorder(page, ({ recorder, clock }) => {
      recorder.endCall();
      recorder.recordFor(8_300);
      recorder.isSilent = true;
      clock.advance(10_000);
    });
    await capture('warnings');
    await press('Pause');
    await capture('paused');
  },

  async recovery(scene) {
    const { page, capture, signIn, navigate, press } = scene;
    await signIn();
    await startRecording(scene);
    await operateRecorder(page, ({ recorder }) => recorder.recordFor(50));
    await press('Close');
    await capture('bar');
    await operateRecorder(page, ({ recording }) => recording.stop().then(recording.start));
    await capture('recovered-offer');
    await navigate('/record');
    await capture('recovered');
    await press('Resume');
    await page.getByRole('button', { name: 'Pause' }).waitFor();
    await operateRecorder(page, ({ fileSystem }) => fileSystem.setAvailableBytes(50_000_000));
    await capture('storage-full');
    await press('Close');
    await operateRecorder(page, ({ recording }) => recording.finish({ endReason: 'notification' }));
    await capture('ended-offer');
  },
};
