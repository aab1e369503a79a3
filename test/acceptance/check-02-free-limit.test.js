import { screen } from '@testing-library/react-native';
import { launchSignedInPhone } from '../support/phones.js';
import { press, renderApp } from '../support/renderApp.js';

async function renderWithUsage(freeSecondsUsed) {
  const phone = await launchSignedInPhone({ profile: { freeSecondsUsed } });
  await renderApp(phone);
  return phone;
}

test('with 7,200 seconds used, Record opens the paywall', async () => {
  await renderWithUsage(7_200);

  await press('Record');

  expect(
    await screen.findByRole('button', { name: 'Subscribe for $69.99 a year' }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox', { name: 'My therapist agreed' })).toBeNull();
});

test('with 7,199 seconds used, Record shows the minute that is left', async () => {
  await renderWithUsage(7_199);

  await press('Record');

  expect(await screen.findByText('1 free minute left')).toBeOnTheScreen();
});

test('Home says that free time is spent', async () => {
  await renderWithUsage(7_200);

  expect(await screen.findByText('Your free recording time is used up')).toBeOnTheScreen();
});

test('the welcome to Plus returns to Record', async () => {
  await renderWithUsage(7_200);
  await press('Record');

  await press(/^Monthly/, 'radio');
  await press('Subscribe for $9.99 a month');
  await screen.findByText('Welcome to Plus');
  await press('Continue to recording');

  expect(await screen.findByRole('checkbox', { name: 'My therapist agreed' })).toBeOnTheScreen();
});
