import { act, screen, waitFor } from '@testing-library/react-native';
import * as controlsModule from '../../src/components/recording/RecordingControls.js';
import { launchSignedInPhone } from '../support/phones.js';
import { navigate, press, renderApp } from '../support/renderApp.js';

/** Offline, so that these tests upload nothing. */
async function launchOfflinePhone() {
  const phone = await launchSignedInPhone();
  phone.adapters.network.setOnline(false);
  phone.adapters.recorder.isRealTime = true;
  return phone;
}

async function consentAndStart() {
  await press('My therapist agreed', 'checkbox');
  await press('Start recording');
}

async function openRecording() {
  const phone = await launchOfflinePhone();
  await renderApp(phone, '/record');
  await consentAndStart();
  await screen.findByRole('button', { name: 'Pause' });
  return phone;
}

function recordFor(phone, durationSec) {
  phone.adapters.recorder.recordFor(durationSec);
  return act(() => phone.services.recording.saveProgress());
}

function getLocalRecordings(phone) {
  return phone.services.localRecordings.store.getState().recordings;
}

test('consent is unticked every time, and Start waits for it', async () => {
  await renderApp(await launchOfflinePhone(), '/record');
  await press('My therapist agreed', 'checkbox');
  await press('Close');

  await navigate('/record');

  expect(await screen.findByRole('checkbox', { name: 'My therapist agreed' })).not.toBeChecked();
  expect(screen.getByRole('button', { name: 'Start recording' })).toBeDisabled();
});

test('a denied microphone leads to the phone’s settings', async () => {
  const phone = await launchOfflinePhone();
  phone.adapters.recorder.isPermissionGranted = false;
  await renderApp(phone, '/record');
  await consentAndStart();

  await press('Open phone settings');

  expect(phone.adapters.linking.openedUrls).toEqual(['app-settings:']);
});

test('low disk space is announced before recording starts', async () => {
  const phone = await launchOfflinePhone();
  phone.adapters.fileSystem.setAvailableBytes(75_000_000);

  await renderApp(phone, '/record');

  expect(await screen.findByText('There’s room for about 30 min of recording.')).toBeOnTheScreen();
});

test('a recording belongs to the nearest appointment', async () => {
  const phone = await launchOfflinePhone();
  await phone.services.appointments.createSchedule({
    therapistLabel: 'Dr. K',
    weekday: 4,
    time: '16:00',
  });
  await renderApp(phone, '/record');

  await consentAndStart();

  expect(await screen.findByRole('heading', { name: 'Session with Dr. K' })).toBeOnTheScreen();
});

test('Stop asks first, and Keep recording continues', async () => {
  const phone = await openRecording();

  await press('Stop');
  await press('Keep recording');

  expect(phone.adapters.recorder.isRecording()).toBe(true);
});

test('Mark moment shows the marked offset', async () => {
  const phone = await openRecording();
  await recordFor(phone, 120);

  await press('Mark moment');

  expect(await screen.findByText(/^1 moment marked, at 2:\d\d$/)).toBeOnTheScreen();
});

test('the bar leads back to the recording from another screen', async () => {
  await openRecording();
  await press('Close');

  await press('Recording. Back to your session');

  expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

test('the timer and the level meter do not re-render the screen', async () => {
  const renderControls = jest.spyOn(controlsModule, 'RecordingControls');
  const phone = await openRecording();
  await screen.findByRole('heading', { name: /session/i });
  const getLevelDb = jest.spyOn(phone.services.recording, 'getLevelDb');
  const renderCount = renderControls.mock.calls.length;

  await recordFor(phone, 120);
  await screen.findByText(/^2:\d\d$/);
  await waitFor(() => expect(getLevelDb.mock.calls.length).toBeGreaterThan(2));

  expect(renderCount).toBeGreaterThan(0);
  expect(renderControls).toHaveBeenCalledTimes(renderCount);
});

test('field case 1: after a call at 2:30, Resume continues the same session', async () => {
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
  expect(getLocalRecordings(phone)).toMatchObject([{ chunkCount: 4, isFinished: true }]);
});

test('field case 2: after a crash, Home offers the recovered session', async () => {
  const phone = await launchOfflinePhone();
  await phone.services.recording.begin();
  phone.adapters.recorder.recordFor(2_820);
  await phone.restart();
  await renderApp(phone);
  await screen.findByText(/47 min of audio was saved/);

  await press('Finish session');

  expect(await screen.findByText('Will process when online')).toBeOnTheScreen();
});

test('field case 3: a flat input level shows a warning', async () => {
  const phone = await openRecording();

  phone.adapters.recorder.isSilent = true;
  phone.adapters.clock.advance(10_000);
  await recordFor(phone, 10);

  expect(await screen.findByText('We can’t hear anything')).toBeOnTheScreen();
});
