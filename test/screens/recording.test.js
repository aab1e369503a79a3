import { screen, waitFor } from '@testing-library/react-native';
import * as controlsModule from '../../src/components/recording/RecordingControls.js';
import {
  consentAndStart,
  launchOfflinePhone,
  openRecording,
  recordFor,
} from '../support/recordingScreens.js';
import { navigate, press, renderApp } from '../support/renderApp.js';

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
