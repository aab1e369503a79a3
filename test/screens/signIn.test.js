import { act, screen, waitFor } from '@testing-library/react-native';
import { readSignInCode } from '../support/inbox.js';
import { createTestEmail, launchPhone, launchSignedInPhone } from '../support/phones.js';
import { navigate, press, renderApp, typeText } from '../support/renderApp.js';

const AT = '2027-05-07T16:00:00.000Z';

async function openWelcome() {
  const phone = await launchPhone();
  phone.adapters.identityProviders.email = createTestEmail();
  await renderApp(phone);
  return phone;
}

async function openEmailForm() {
  const phone = await openWelcome();
  await press(/I understand/, 'checkbox');
  await press('Continue with email');
  return phone;
}

async function enterEmailedCode(email) {
  await press('Email me a code');
  await screen.findByText('Check your email');
  await typeText('Six-digit code', await readSignInCode(email));
}

test('sign-in does not start until the disclaimer is acknowledged', async () => {
  const phone = await openWelcome();

  await press('Continue with Google');

  expect(await screen.findByText('Tick the box above to continue.')).toBeOnTheScreen();
  expect(phone.services.user).toBeUndefined();
});

test('a link to sign-in does not skip the disclaimer', async () => {
  await openWelcome();

  await navigate('/sign-in');

  expect(await screen.findByRole('checkbox', { name: /I understand/ })).not.toBeChecked();
  expect(screen.queryByLabelText('Email')).toBeNull();
});

test.each(['Apple', 'Google'])('signing in with %s leads to onboarding', async (provider) => {
  await openWelcome();
  await press(/I understand/, 'checkbox');

  await press(`Continue with ${provider}`);

  expect(await screen.findByText('When do you meet?')).toBeOnTheScreen();
});

test('an unreachable service is named as the cause', async () => {
  const phone = await openEmailForm();
  await act(async () => phone.adapters.network.setOnline(false));
  await typeText('Email', createTestEmail());

  await press('Email me a code');

  expect(await screen.findByText(/^Can’t sign in right now/)).toBeOnTheScreen();
});

test('an incorrect code is named as the cause', async () => {
  await openEmailForm();
  const email = createTestEmail();
  await typeText('Email', email);
  await press('Email me a code');
  await screen.findByText('Check your email');

  await typeText(
    'Six-digit code',
    (await readSignInCode(email)) === '000000' ? '111111' : '000000',
  );

  expect(await screen.findByText(/^That code isn’t right/)).toBeOnTheScreen();
});

test('a password set in Settings signs in', async () => {
  const phone = await launchSignedInPhone();
  const { email, uid } = phone.services.user;
  await renderApp(phone, '/settings/password');
  await typeText('New password', 'new pass 🙂 word');
  await press('Save password');
  await screen.findByText('Password saved');
  await act(() => phone.services.account.signOut());

  await press(/I understand/, 'checkbox');
  await press('Continue with email');
  await press('Use a password instead');
  await typeText('Email', email);
  await typeText('Password', 'new pass 🙂 word');
  await press('Sign in');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  expect(phone.services.uid).toBe(uid);
});

test('an existing session opens offline', async () => {
  const phone = await launchSignedInPhone();
  phone.adapters.network.setOnline(false);
  await phone.restart();

  await renderApp(phone);

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('a refused session leads to sign-in, after which queued work syncs', async () => {
  const phone = await launchSignedInPhone();
  const { records, outbox, user } = phone.services;
  await renderApp(phone);
  await phone.adapters.auth.signOut();
  await act(() => records.create('reflections', { body: 'queued', createdAt: AT, updatedAt: AT }));
  await screen.findByText('Please sign in again');

  await enterEmailedCode(user.email);

  await waitFor(() => expect(outbox.store.getState().entries).toEqual([]));
  expect(await records.getAll('reflections')).toMatchObject([{ body: 'queued', revision: 1 }]);
  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('Back in the time zone list returns to the answers of onboarding', async () => {
  const phone = await launchSignedInPhone({ isOnboarded: false });
  await renderApp(phone);
  await typeText('What do you call your therapist?', 'Dr. K');
  await press(/Time zone/);

  await act(async () => phone.adapters.backButton.press());

  expect(await screen.findByDisplayValue('Dr. K')).toBeOnTheScreen();
});

test('crisis help opens during onboarding', async () => {
  await renderApp(await launchSignedInPhone({ isOnboarded: false }));

  await press('Crisis help');

  expect(await screen.findByRole('button', { name: 'Call 988' })).toBeOnTheScreen();
});
