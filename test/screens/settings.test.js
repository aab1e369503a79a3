import { screen } from '@testing-library/react-native';
import { RequestError } from '../../src/utils/RequestError.js';
import { readSignInCode } from '../support/inbox.js';
import { emulatorAdmin, launchSignedInPhone } from '../support/phones.js';
import { press, renderApp, typeText } from '../support/renderApp.js';
import { interceptCalls, recordSession, storePlayableSession } from '../support/sessions.js';

async function confirmDeletion() {
  await press('I understand this can’t be undone', 'checkbox');
  await press('Delete my account');
}

test('with the haptics switch off, no haptic plays', async () => {
  const phone = await launchSignedInPhone();
  await renderApp(phone, '/settings');

  await press('Haptics', 'switch');
  await screen.findByRole('switch', { name: 'Haptics', checked: false });
  phone.services.haptics.play('success');

  expect(phone.adapters.hapticsEngine.playedKinds).toEqual([]);
});

test('the chosen theme is saved', async () => {
  const phone = await launchSignedInPhone();
  await renderApp(phone, '/settings/appearance');

  await press('Dark', 'radio');

  await screen.findByRole('radio', { name: 'Dark', checked: true });
  expect(await phone.services.deviceStore.get('preferences')).toMatchObject({ appearance: 'dark' });
});

test('a phone without a passcode is told why face lock stays off', async () => {
  const phone = await launchSignedInPhone();
  phone.adapters.biometrics.result = 'unavailable';
  await renderApp(phone, '/settings');

  await press('Face lock', 'switch');

  expect(await screen.findByText(/^Set a passcode/)).toBeOnTheScreen();
});

test('sign-out lists what exists only on this phone, and offers an export', async () => {
  const phone = await launchSignedInPhone();
  const sessionId = await storePlayableSession(phone);
  phone.adapters.network.setOnline(false);
  await phone.services.records.update('sessions', sessionId, { title: 'Renamed' });
  phone.services.drafts.put({ id: 'new/', text: 'Half a thought', promptId: null });

  await renderApp(phone, '/settings/sign-out');

  expect(await screen.findByText('1 draft')).toBeOnTheScreen();
  expect(screen.getByText('1 change not yet synced')).toBeOnTheScreen();
  expect(screen.getByText('Audio of 1 session')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export my data first' })).toBeOnTheScreen();
});

test('one tap on sign-out does not erase the only copy of a recording', async () => {
  const phone = await launchSignedInPhone();
  phone.adapters.network.setOnline(false);
  const sessionId = await recordSession(phone, 5);
  await renderApp(phone, '/settings/sign-out');

  await press('Erase these and sign out');

  expect(await screen.findByText('Erase them for good?')).toBeOnTheScreen();
  expect(phone.services.localRecordings.get(sessionId).chunkCount).toBe(1);
});

test('signing out leads to Welcome', async () => {
  await renderApp(await launchSignedInPhone(), '/settings/sign-out');

  await press('Sign out');

  expect(await screen.findByRole('button', { name: 'Continue with email' })).toBeOnTheScreen();
});

test('a subscriber is told that the subscription is cancelled separately', async () => {
  const expiresAt = '2099-01-01T00:00:00.000Z';
  const subscription = { store: 'appStore', planId: 'yearly', status: 'active', expiresAt };
  const profile = { plan: 'plus', planRenewsAt: expiresAt, subscription };

  await renderApp(await launchSignedInPhone({ profile }), '/settings/delete-account');

  expect(await screen.findByText('Your subscription is cancelled separately')).toBeOnTheScreen();
});

test('after an old sign-in, the account is deleted once an emailed code confirms it', async () => {
  const phone = await launchSignedInPhone();
  const { uid, email } = phone.services.user;
  // The server's clock cannot be advanced, so its refusal of an old sign-in is scripted.
  let isSignInRecent = false;
  interceptCalls(phone, ({ name, sendCall }) => {
    isSignInRecent ||= name === 'verifySignInCode';
    if (name !== 'deleteAccount' || isSignInRecent) return sendCall();
    throw new RequestError({ status: 409, code: 'recent-sign-in-required', message: name });
  });
  await renderApp(phone, '/settings/delete-account');

  await confirmDeletion();
  await press('Email me a code');
  await screen.findByText('Check your email');
  await typeText('Six-digit code', await readSignInCode(email));

  expect(await screen.findByText('Your account was deleted')).toBeOnTheScreen();
  expect(await emulatorAdmin.readDocument(`users/${uid}`)).toBeNull();
});

test('a deletion on another phone ends on Welcome, with no trace of the address', async () => {
  const phone = await launchSignedInPhone();
  const { user, api, sync } = phone.services;
  await renderApp(phone);

  await api.call('deleteAccount');
  await sync.syncNow();
  await screen.findByText('Your account was deleted');
  await press('Close');

  expect(await screen.findByRole('button', { name: 'Continue with email' })).toBeOnTheScreen();
  expect(screen.queryByDisplayValue(user.email, { includeHiddenElements: true })).toBeNull();
});
