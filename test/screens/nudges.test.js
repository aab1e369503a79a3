import { act, screen } from '@testing-library/react-native';
import { launchSignedInPhone } from '../support/phones.js';
import { press, renderApp } from '../support/renderApp.js';

let phone;

beforeEach(async () => {
  phone = await launchSignedInPhone();
  phone.adapters.network.setOnline(false);
});

async function turnNudgesOn() {
  await renderApp(phone, '/settings/nudges');
  await press('Nudges', 'switch');
}

test('discreet text is preselected', async () => {
  await turnNudgesOn();

  expect(await screen.findByRole('radio', { name: /^Discreet/ })).toBeChecked();
});

test('the preview follows the chosen style', async () => {
  await turnNudgesOn();

  await press(/^Detailed/, 'radio');

  expect(await screen.findByLabelText(/^Preview: Something to try/)).toBeOnTheScreen();
});

test('face lock disables detailed text', async () => {
  await turnNudgesOn();

  await act(() => phone.services.userPreferences.update({ isFaceLockOn: true }));

  expect(await screen.findByRole('radio', { name: /^Detailed/ })).toBeDisabled();
});

test('denied permission shows a banner in Settings that opens system settings', async () => {
  phone.adapters.nudgeSender.permissionAnswer = 'denied';
  await phone.services.nudges.savePreference({ nudgeTimes: ['09:00'], nudgeStyle: 'discreet' });
  await renderApp(phone, '/settings');

  await press('Open phone settings');

  expect(phone.adapters.linking.openedUrls).toEqual(['app-settings:']);
});

test('a tapped nudge opens its homework', async () => {
  const { records, nudges, nudgeSender, clock } = phone.services;
  const createdAt = clock.now().toISOString();
  await records.create('homework', { text: 'Take a walk', status: 'open', createdAt });
  await nudges.savePreference({ nudgeTimes: ['09:00'], nudgeStyle: 'discreet' });
  await renderApp(phone);

  await act(async () => nudgeSender.open(nudgeSender.fireNext()));

  expect(await screen.findByRole('button', { name: 'Mark done' })).toBeOnTheScreen();
});
