import { act, screen } from '@testing-library/react-native';
import { launchSignedInPhone } from './phones.js';
import { press, renderApp } from './renderApp.js';

/** Offline, so that these tests upload nothing. */
export async function launchOfflinePhone() {
  const phone = await launchSignedInPhone();
  phone.adapters.network.setOnline(false);
  phone.adapters.recorder.isRealTime = true;
  return phone;
}

export async function consentAndStart() {
  await press('My therapist agreed', 'checkbox');
  await press('Start recording');
}

export async function openRecording() {
  const phone = await launchOfflinePhone();
  await renderApp(phone, '/record');
  await consentAndStart();
  await screen.findByRole('button', { name: 'Pause' });
  return phone;
}

export function recordFor(phone, durationSec) {
  phone.adapters.recorder.recordFor(durationSec);
  return act(() => phone.services.recording.saveProgress());
}
