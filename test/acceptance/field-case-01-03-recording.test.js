import { act, screen } from '@testing-library/react-native';
import { SILENT_ADTS_FRAME } from '../fakes/audioSource.js';
import { launchOfflinePhone, openRecording, recordFor } from '../support/recordingScreens.js';
import { press, renderApp } from '../support/renderApp.js';

test('case 1: after a call at 2:30, Resume continues the same session', async () => {
  const phone = await openRecording();
  await recordFor(phone, 150);
  phone.adapters.recorder.beginCall();
  await screen.findByText('Recording was interrupted');

  await press('Resume');
  await screen.findByRole('button', { name: 'Pause' });
  await recordFor(phone, 45);
  await press('Stop');
  await press('Stop and save');

  expect(await screen.findByText('Will process when online')).toBeOnTheScreen();
  expect(phone.services.localRecordings.store.getState().recordings).toMatchObject([
    { chunkCount: 4, isFinished: true },
  ]);
});

describe('case 2: after power is lost at 47:30, inside a frame', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchOfflinePhone();
    const { recorder, fileSystem } = phone.adapters;
    recorder.isRealTime = false;
    await phone.services.recording.begin();
    recorder.recordFor(2_850);
    fileSystem.appendBytes(recorder.getCapturePath(), SILENT_ADTS_FRAME.subarray(0, 9));
    await phone.restart();
    await renderApp(phone);
  });

  test('Home offers to finish the recovered session', async () => {
    await screen.findByText(/4[78] min of audio was saved/);

    await press('Finish session');

    expect(await screen.findByText('Will process when online')).toBeOnTheScreen();
  });

  test('Continue recording turns the microphone on', async () => {
    await press('Continue recording');

    await screen.findByRole('button', { name: 'Pause' });
    expect(phone.adapters.recorder.isRecording()).toBe(true);
  });
});

test('case 3: 10 minutes with no timer are chunked on return to the foreground', async () => {
  const phone = await openRecording();
  const { appState, clock, recorder } = phone.adapters;
  await act(async () => appState.setState('background'));
  clock.advance(605_000);
  recorder.recordFor(605);

  await act(async () => appState.setState('active'));

  await screen.findByText(/^10:\d\d$/);
  expect(phone.services.localRecordings.store.getState().recordings).toMatchObject([
    { chunkCount: 10 },
  ]);
});

test('case 3: a flat input level shows a warning', async () => {
  const phone = await openRecording();

  phone.adapters.recorder.isSilent = true;
  phone.adapters.clock.advance(10_000);
  await recordFor(phone, 10);

  expect(await screen.findByText('We can’t hear anything')).toBeOnTheScreen();
});
