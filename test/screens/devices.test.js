import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as ExpoLinking from 'expo-linking';
import { Linking } from 'react-native';
import { signInAsTestUser, TEST_PASSWORD } from '../../dev/testLogins.js';
import {
  getCheckInContent,
  getRecordContent,
  getShowingUpContent,
} from '../../src/widgets/widgetContent.js';
import { createUnreachableError } from '../../src/utils/RequestError.js';
import {
  createTestEmail,
  emulatorAdmin,
  launchPhone,
  launchSignedInPhone,
} from '../support/phones.js';
import { press, renderApp } from '../support/renderApp.js';
import { storeReadySession } from '../support/sessions.js';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: jest.fn(),
}));

const RESTORE_TITLE = 'Bringing back your journal';
const GOOD_FACE_URL = getCheckInContent().faces.find(({ face }) => face === 'good').url;

/** The router reads the launch link from expo-linking on iOS and from React Native on Android. */
function setLaunchUrl(url) {
  ExpoLinking.getLinkingURL.mockReturnValue(url);
  Linking.getInitialURL.mockResolvedValue(url);
}

beforeEach(() => setLaunchUrl(null));

describe('a widget link', () => {
  const findGoodFace = () => screen.findByRole('radio', { name: 'Good', checked: true });

  test.each([
    ['check-in', GOOD_FACE_URL, findGoodFace],
    ['record', getRecordContent().url, () => screen.findByText('My therapist agreed')],
    [
      'showing-up',
      getShowingUpContent(null).url,
      () => screen.findByRole('tab', { name: 'Reflect', selected: true }),
    ],
  ])('of the %s widget launches its screen', async (_, url, findContent) => {
    setLaunchUrl(url);

    await renderApp(await launchSignedInPhone());

    expect(await findContent()).toBeOnTheScreen();
  });

  test('opens in the running app', async () => {
    await renderApp(await launchSignedInPhone());

    const [, handleUrl] = Linking.addEventListener.mock.lastCall;
    await act(() => handleUrl({ url: GOOD_FACE_URL }));

    expect(await findGoodFace()).toBeOnTheScreen();
  });

  test('waits for the unlock of a locked launch', async () => {
    const phone = await launchSignedInPhone();
    await phone.services.lock.setEnabled(true);
    phone.adapters.biometrics.result = 'failed';
    await phone.restart();
    setLaunchUrl(GOOD_FACE_URL);
    await renderApp(phone);

    phone.adapters.biometrics.result = 'passed';
    await press('Unlock');

    expect(await findGoodFace()).toBeOnTheScreen();
  });
});

describe('a first sign-in whose pull fails', () => {
  /** `reconnect` ends the failures. */
  async function signInWithFailingPull(email) {
    const phone = await launchPhone();
    const { auth, database } = phone.adapters;
    const { listChanges } = database;
    database.listChanges = () => Promise.reject(createUnreachableError('Firestore'));
    await phone.services.account.completeSignIn(
      await auth.signInWithPassword(email, TEST_PASSWORD),
    );
    return { phone, reconnect: () => (database.listChanges = listChanges) };
  }

  async function renderRestoringPhone() {
    const oldPhone = await launchSignedInPhone();
    await storeReadySession(oldPhone);
    const { phone, reconnect } = await signInWithFailingPull(oldPhone.services.user.email);
    await renderApp(phone);
    await screen.findByRole('progressbar', { name: 'Restore progress' });
    return reconnect;
  }

  test('does not ask an existing user for a first session', async () => {
    await renderRestoringPhone();

    await screen.findByRole('button', { name: 'Try again' });

    expect(screen.queryByText('Record your first session')).not.toBeOnTheScreen();
  });

  test('restores the journal after Try again', async () => {
    const reconnect = await renderRestoringPhone();
    const retryButton = await screen.findByRole('button', { name: 'Try again' });

    reconnect();
    fireEvent.press(retryButton);

    await waitFor(() => expect(screen.queryByText(RESTORE_TITLE)).not.toBeOnTheScreen());
    await press('Sessions', 'tab');
    expect(await screen.findByText('Work and rest')).toBeOnTheScreen();
  });

  test('shows a new account no restore', async () => {
    const email = createTestEmail();
    await emulatorAdmin.createUser({ email, password: TEST_PASSWORD });
    const { phone } = await signInWithFailingPull(email);
    const { uid, records, clock } = phone.services;
    await records.update('profile', uid, { onboardedAt: clock.now().toISOString() });

    await renderApp(phone);

    expect(await screen.findByText('Record your first session')).toBeOnTheScreen();
    expect(screen.queryByText(RESTORE_TITLE)).not.toBeOnTheScreen();
  });
});

describe('a backup restored without its keys', () => {
  async function restoreBackup() {
    const phone = await launchSignedInPhone();
    const { email } = phone.services.user;
    await storeReadySession(phone);
    phone.adapters.secretStore.values.clear();
    await phone.restart();
    return { phone, email };
  }

  test('explains why it asks for a sign-in', async () => {
    const { phone } = await restoreBackup();

    await renderApp(phone);

    expect(screen.getByText('Sign in to get your journal back')).toBeOnTheScreen();
  });

  test('says what came back and what did not after the sign-in', async () => {
    const { phone, email } = await restoreBackup();
    await signInAsTestUser({ services: phone.appServices, admin: emulatorAdmin, email });

    await renderApp(phone);

    expect(await screen.findByText('Everything that had synced: 1 session')).toBeOnTheScreen();
    expect(screen.getByText('Any changes that hadn’t synced')).toBeOnTheScreen();
  });
});
