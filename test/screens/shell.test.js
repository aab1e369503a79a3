import { act, render, screen } from '@testing-library/react-native';
import { AppRoot } from '../../src/components/shell/AppRoot.js';
import { launchPhone, launchSignedInPhone } from '../support/phones.js';
import { navigate, press, renderApp, routes } from '../support/renderApp.js';

// The error screen's own provider renders nothing until the native view reports its insets.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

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

describe('the error screen', () => {
  /** Renders the app with stored data that fails to open once. */
  async function renderUnopenedApp() {
    const phone = await launchPhone();
    const getServices = jest
      .fn()
      .mockRejectedValueOnce(new Error('keychain is locked'))
      .mockResolvedValue(phone.appServices);
    render(<AppRoot adapters={phone.adapters} getServices={getServices} routes={routes} />);
    return phone;
  }

  test('offers crisis help when the journal cannot be opened', async () => {
    const phone = await renderUnopenedApp();

    await press('Crisis help');
    await press('Call 988');

    expect(phone.adapters.linking.openedUrls).toEqual(['tel:988']);
  });

  test('Try again opens the journal', async () => {
    await renderUnopenedApp();

    await press('Try again');

    expect(await screen.findByRole('button', { name: 'Continue with email' })).toBeOnTheScreen();
  });

  test('Try again leaves a screen that keeps throwing', async () => {
    const phone = await launchSignedInPhone();
    await renderApp(phone);
    const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
    jest.spyOn(phone.services.recording, 'getRecordableSec').mockImplementation(() => {
      throw new Error('disk is unreadable');
    });
    await navigate('/record');

    await press('Try again');

    expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
    consoleSpy.mockRestore();
  });
});

describe('crisis help', () => {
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
});
