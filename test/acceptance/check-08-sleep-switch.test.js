import { screen } from '@testing-library/react-native';
import { launchSignedInPhone } from '../support/phones.js';
import { navigate, press, renderApp } from '../support/renderApp.js';

async function openSettings(promptAnswer) {
  const phone = await launchSignedInPhone();
  const { clock, healthStore } = phone.adapters;
  clock.setNow('2027-05-07T16:00:00Z');
  healthStore.promptAnswer = promptAnswer;
  healthStore.intervals = [
    { startMs: Date.parse('2027-05-06T23:00-04:00'), endMs: Date.parse('2027-05-07T06:30-04:00') },
  ];
  await renderApp(phone, '/settings');
  return healthStore;
}

test('on a fresh install the switch is off and no health permission is asked', async () => {
  const healthStore = await openSettings('granted');

  expect(await screen.findByRole('switch', { name: 'Sleep' })).not.toBeChecked();
  expect(healthStore.calls).toEqual([]);
});

test('allowing access shows the sleep card', async () => {
  await openSettings('granted');

  await press('Sleep', 'switch');
  await navigate('/explore');

  expect(await screen.findByLabelText('Friday, 7 h 30 min, No check-in')).toBeOnTheScreen();
});

test('denying access turns the switch back off, with a link to system settings', async () => {
  const healthStore = await openSettings('denied');

  await press('Sleep', 'switch');
  await press('Open phone settings');

  expect(await screen.findByRole('switch', { name: 'Sleep', checked: false })).toBeOnTheScreen();
  expect(healthStore.calls).toEqual(['requestAccess', 'openSettings']);
});

test('when iOS hides the answer, the note covers denial and an empty store', async () => {
  await openSettings('unreadable');

  await press('Sleep', 'switch');

  expect(await screen.findByText(/Either access is off, or Apple Health has no/)).toBeOnTheScreen();
});
