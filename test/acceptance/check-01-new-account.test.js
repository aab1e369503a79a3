import { screen } from '@testing-library/react-native';
import { readSignInCode } from '../support/inbox.js';
import { createTestEmail, launchPhone } from '../support/phones.js';
import { press, renderApp, typeText } from '../support/renderApp.js';

async function signUpThroughScreens() {
  const phone = await launchPhone();
  const email = createTestEmail();
  await renderApp(phone);
  await press(/I understand/, 'checkbox');
  await press('Continue with email');
  await typeText('Email', ` ${email.toUpperCase()} `);
  await press('Email me a code');
  await screen.findByText('Check your email');
  await typeText('Six-digit code', await readSignInCode(email));
  await typeText('What do you call your therapist?', ' Dr. K ');
  await press('Thursday', 'radio');
  await press('Continue');
  await screen.findByText('Carry it into your week');
  await press('Continue');
  await screen.findByRole('switch', { name: 'Face lock', checked: false });
  await press('Open my journal');
  await screen.findByText(/Record your\sfirst session/);
  return phone;
}

test('a new account reaches an empty Home with no sample data', async () => {
  const { records } = (await signUpThroughScreens()).services;

  const collections = ['sessions', 'reflections', 'homework', 'moodEntries', 'topics', 'prompts'];
  const recordLists = await Promise.all(collections.map(records.getAll));

  expect(recordLists.flat()).toEqual([]);
});

test('onboarding creates the first appointment', async () => {
  const { appointments } = (await signUpThroughScreens()).services;

  const occurrence = await appointments.findNext();

  expect(occurrence).toMatchObject({ therapistLabel: 'Dr. K', time: '16:00' });
  expect(new Date(occurrence.date).getUTCDay()).toBe(4);
});
