import { act, screen, waitFor } from '@testing-library/react-native';
import { launchPhone, launchSignedInPhone } from '../support/phones.js';
import { press, renderApp, typeText } from '../support/renderApp.js';

const TEXT = 'I had not finished this';

test('a draft survives the background, a failed unlock and a kill', async () => {
  const phone = await launchSignedInPhone();
  const { appState, biometrics, clock, fileSystem } = phone.adapters;
  await phone.services.lock.setEnabled(true);
  await renderApp(phone, '/reflection/new');
  await typeText('Your reflection', TEXT);

  await act(async () => appState.setState('background'));
  await waitFor(() => expect(fileSystem.listPaths('document/Drafts')).toHaveLength(1));
  clock.advance(6 * 60_000);
  biometrics.result = 'failed';
  await act(async () => appState.setState('active'));
  await waitFor(() => expect(phone.services.lock.store.getState().failure).toBe('failed'));

  // The first launch is not stopped, since a killed app runs no clean-up.
  biometrics.result = 'passed';
  const relaunchedPhone = await launchPhone(phone.adapters);
  screen.unmount();
  await renderApp(relaunchedPhone);
  await press('Reflect', 'tab');
  await press(new RegExp(TEXT));

  expect(await screen.findByLabelText('Your reflection')).toHaveDisplayValue(TEXT);
});
