import { screen } from '@testing-library/react-native';
import { press, renderApp } from './renderApp.js';

/** Goes from consent to Stop with `durationSec` of the sample. Resolves to the session ID. */
export async function recordThroughScreens(phone, durationSec) {
  await renderApp(phone, '/record');
  await press('My therapist agreed', 'checkbox');
  await press('Start recording');
  await screen.findByRole('button', { name: 'Stop' });
  const { sessionId } = phone.services.recording.store.getState();
  phone.adapters.recorder.recordFor(durationSec);
  await press('Stop');
  await press('Stop and save');
  return sessionId;
}
