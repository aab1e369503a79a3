import { screen } from '@testing-library/react-native';
import { launchPhone } from '../support/phones.js';
import { press, renderApp } from '../support/renderApp.js';

/** Opens crisis help signed out and offline. */
async function openCrisisHelp(regionCode) {
  const phone = await launchPhone();
  phone.adapters.locale.regionCode = regionCode;
  phone.adapters.network.setOnline(false);
  await renderApp(phone);
  await press('In crisis? Get help now');
  return phone;
}

test.each([
  ['US', 'Call 988', 'tel:988'],
  ['AU', 'Text 0477 13 11 14', 'sms:0477131114'],
  ['GB', /In immediate danger/, 'tel:999'],
])('in %s, %s opens %s', async (regionCode, buttonName, expectedUrl) => {
  const phone = await openCrisisHelp(regionCode);

  await press(buttonName);

  expect(phone.adapters.linking.openedUrls).toEqual([expectedUrl]);
});

test('a device that cannot dial shows the number', async () => {
  const phone = await openCrisisHelp('US');
  phone.adapters.linking.canOpenUrls = false;

  await press('Call 988');

  expect(await screen.findByText(/From any phone, call 988/)).toBeOnTheScreen();
});

test('a country with no known line is given no number', async () => {
  await openCrisisHelp('BR');

  expect(await screen.findByText(/call your local emergency number/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /\d/ })).toBeNull();
});

test('the user can change the country', async () => {
  await openCrisisHelp('US');

  await press(/United States/);
  await press('New Zealand', 'radio');

  expect(await screen.findByRole('button', { name: 'Call 1737' })).toBeOnTheScreen();
});
