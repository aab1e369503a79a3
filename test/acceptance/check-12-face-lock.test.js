// Also field cases 4 and 10, which need the same locked phone.
import { act, screen } from '@testing-library/react-native';
import * as ExpoLinking from 'expo-linking';
import { Linking } from 'react-native';
import { launchSignedInPhone } from '../support/phones.js';
import { navigate, press, renderApp, typeText } from '../support/renderApp.js';
import { storePlayableSession } from '../support/sessions.js';

const PRIVATE_TEXT = 'I have not told anyone about the letter.';

afterEach(() => jest.restoreAllMocks());

/** The lock is on and open, and every later prompt fails until the test says otherwise. */
async function launchPhoneWithLock() {
  const phone = await launchSignedInPhone();
  await phone.services.lock.setEnabled(true);
  phone.adapters.biometrics.result = 'failed';
  return phone;
}

async function leaveApp({ adapters }, minuteCount) {
  await act(async () => adapters.appState.setState('background'));
  adapters.clock.advance(minuteCount * 60_000);
  await act(async () => adapters.appState.setState('active'));
}

async function unlock(phone) {
  phone.adapters.biometrics.result = 'passed';
  await press('Unlock');
}

async function relaunch(phone) {
  screen.unmount();
  await phone.restart();
  await renderApp(phone);
}

async function openPrivateReflection() {
  const phone = await launchPhoneWithLock();
  const { id } = await phone.services.reflections.create({ body: PRIVATE_TEXT });
  const url = `/reflection/${id}`;
  await renderApp(phone, url);
  await screen.findByText(PRIVATE_TEXT);
  return { phone, url };
}

test('with face lock on, six minutes in the background require an unlock', async () => {
  const phone = await launchSignedInPhone();
  await renderApp(phone, '/settings');
  await press('Face lock', 'switch');
  await screen.findByRole('switch', { name: 'Face lock', checked: true });
  phone.adapters.biometrics.result = 'failed';

  await leaveApp(phone, 6);

  expect(screen.getByText('Afterword is locked')).toBeOnTheScreen();
  expect(screen.queryByRole('switch', { name: 'Face lock' })).toBeNull();
  await unlock(phone);
  expect(await screen.findByRole('switch', { name: 'Face lock' })).toBeVisible();
});

describe('field case 4', () => {
  async function typeAndGetLocked() {
    const phone = await launchPhoneWithLock();
    await renderApp(phone, '/reflection/new');
    await typeText('Your reflection', PRIVATE_TEXT);
    await leaveApp(phone, 6);
    return phone;
  }

  test('unsaved text is still in its editor after an unlock', async () => {
    const phone = await typeAndGetLocked();

    await unlock(phone);

    expect(await screen.findByDisplayValue(PRIVATE_TEXT)).toBeVisible();
  });

  test('the draft is restored after a failed unlock and a kill', async () => {
    const phone = await typeAndGetLocked();

    await relaunch(phone);
    await unlock(phone);
    await screen.findByRole('tab', { name: 'Home' });
    await navigate('/reflection/new');

    expect(await screen.findByDisplayValue(PRIVATE_TEXT)).toBeVisible();
  });
});

describe('field case 10', () => {
  test('a locked journal is invisible and hidden from screen readers', async () => {
    const { phone } = await openPrivateReflection();

    await leaveApp(phone, 6);

    expect(screen.queryByText(PRIVATE_TEXT)).toBeNull();
    expect(screen.getByText(PRIVATE_TEXT, { includeHiddenElements: true })).not.toBeVisible();
  });

  test('the app switcher shows a cover', async () => {
    const { phone } = await openPrivateReflection();

    await act(async () => phone.adapters.appState.setState('inactive'));

    expect(screen.getByTestId('privacy-cover')).toBeOnTheScreen();
    expect(phone.adapters.screenPrivacy.isEnabled).toBe(true);
  });

  async function expectTextOnlyAfterUnlock(phone) {
    await screen.findByText('Afterword is locked');
    expect(screen.queryByText(PRIVATE_TEXT, { includeHiddenElements: true })).toBeNull();
    await unlock(phone);
    expect(await screen.findByText(PRIVATE_TEXT)).toBeVisible();
  }

  test('a link that launches the app opens only after the unlock', async () => {
    const { phone, url } = await openPrivateReflection();
    // The router reads the launch link through expo-linking on iOS, and React Native on Android.
    jest.spyOn(ExpoLinking, 'getLinkingURL').mockReturnValue(`afterword:/${url}`);
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`afterword:/${url}`);

    await relaunch(phone);

    await expectTextOnlyAfterUnlock(phone);
  });

  test('a link that arrives before the first unlock opens only after it', async () => {
    const { phone, url } = await openPrivateReflection();
    await relaunch(phone);
    const [, onLink] = Linking.addEventListener.mock.lastCall;

    await act(() => onLink({ url: `afterword:/${url}` }));

    await expectTextOnlyAfterUnlock(phone);
  });

  test('a nudge tapped before the first unlock opens only after it', async () => {
    const { phone, url } = await openPrivateReflection();
    await relaunch(phone);

    await act(async () => phone.adapters.nudgeSender.open({ url }));

    await expectTextOnlyAfterUnlock(phone);
  });

  test('the lock covers an open dialog', async () => {
    const phone = await launchPhoneWithLock();
    await renderApp(phone, `/session/${await storePlayableSession(phone)}`);
    await press('Session options');
    await screen.findByRole('button', { name: 'Delete session' });

    await leaveApp(phone, 6);

    expect(screen.getAllByRole('button')).toEqual([
      screen.getByRole('button', { name: 'Unlock' }),
      screen.getByRole('button', { name: 'Crisis help' }),
    ]);
  });
});

test('a crisis line can be called without unlocking', async () => {
  const phone = await launchPhoneWithLock();
  await renderApp(phone);
  await leaveApp(phone, 6);

  await press('Crisis help');
  await press('Call 988');

  expect(phone.adapters.linking.openedUrls).toEqual(['tel:988']);
});

test('a recording continues behind the lock', async () => {
  const phone = await launchPhoneWithLock();
  phone.adapters.network.setOnline(false);
  await phone.services.recording.begin({ appointmentId: null });
  await renderApp(phone);

  phone.adapters.recorder.recordFor(360);
  await leaveApp(phone, 6);

  expect(await screen.findByText('Still recording')).toBeVisible();
  const sessionId = await act(() => phone.services.recording.finish());
  expect(phone.services.localRecordings.get(sessionId).chunkCount).toBe(6);
});
