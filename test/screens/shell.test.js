import { act, screen } from '@testing-library/react-native';
import { launchSignedInPhone } from '../support/phones.js';
import { press, renderApp } from '../support/renderApp.js';

test('a tab says when the phone is offline', async () => {
  const phone = await launchSignedInPhone();
  await renderApp(phone);

  await act(async () => phone.adapters.network.setOnline(false));

  expect(await screen.findByText(/^Offline/)).toBeOnTheScreen();
});

test('an unknown link offers the way to Home', async () => {
  await renderApp(await launchSignedInPhone(), '/unknown');

  await press('Go to Home');

  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
});
