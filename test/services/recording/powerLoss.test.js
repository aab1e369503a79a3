import { SILENT_ADTS_FRAME } from '../../fakes/audioSource.js';
import { launchSignedInPhone, stopPhones, waitForState } from '../../support/phones.js';

afterEach(stopPhones);

test('a session that lost power at 47:30, inside a frame, reaches ready', async () => {
  const phone = await launchSignedInPhone();
  const { recorder, fileSystem } = phone.adapters;
  // Silence keeps the server's decoding of 48 chunks short.
  recorder.setAudio({ format: 'aac', bytes: SILENT_ADTS_FRAME });
  const sessionId = await phone.services.recording.begin();
  recorder.recordFor(2_850);
  fileSystem.appendBytes(recorder.getCapturePath(), SILENT_ADTS_FRAME.subarray(0, 9));

  await phone.restart();
  const { recording, records } = phone.services;
  await recording.finish();

  await waitForState(
    records.getStore('sessions'),
    () => records.getLoaded('sessions', sessionId).status === 'ready',
  );
  expect(await records.get('sessions', sessionId)).toMatchObject({
    chunkCount: 48,
    durationSec: 2_850,
  });
});
