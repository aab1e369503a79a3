import { act, screen, waitFor } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { launchSignedInPhone } from '../support/phones.js';
import { navigate, press, renderApp, typeText } from '../support/renderApp.js';

const PROMPT_TEXT = 'When did you feel a little lighter this week?';
const WORK_TEXT = 'My boss moved the deadline at work.';
const SELF_HARM_TEXT = 'Sometimes I want to kill myself.';

let phone;

beforeEach(async () => {
  phone = await launchSignedInPhone();
  phone.adapters.network.setOnline(false);
  useKeyboardState.mockImplementation((select) => select({ isVisible: false }));
});

function getReflections() {
  return phone.services.records.getAll('reflections');
}

async function openSavedReflection() {
  const reflection = await phone.services.reflections.create({ body: WORK_TEXT });
  await renderApp(phone, '/reflect');
  await press(new RegExp(WORK_TEXT));
  return reflection;
}

async function saveText(text) {
  await typeText('Your reflection', text);
  await press('Save');
  await screen.findByRole('switch', { name: 'Bring this up' });
}

test('an answer is saved with its prompt and shows its topic', async () => {
  await renderApp(phone, '/reflect');
  await press(PROMPT_TEXT);

  await saveText(WORK_TEXT);

  expect(await screen.findByRole('button', { name: 'Work' })).toBeOnTheScreen();
  expect(await getReflections()).toMatchObject([{ body: WORK_TEXT, promptId: 'general-lighter' }]);
});

test('a reflection saved while the tab is not focused is listed on return', async () => {
  await renderApp(phone, '/reflect');
  await screen.findByText(PROMPT_TEXT);
  await press(/Home/, 'tab');
  await act(() => phone.services.reflections.create({ body: WORK_TEXT }));

  await press(/Reflect/, 'tab');

  expect(await screen.findByText(WORK_TEXT)).toBeOnTheScreen();
});

test('a dismissed prompt returns with Undo', async () => {
  await renderApp(phone, '/reflect');
  await press(`Dismiss “${PROMPT_TEXT}”`);
  await waitFor(() => expect(screen.queryByText(PROMPT_TEXT)).toBeNull());

  await press('Undo');

  expect(await screen.findByText(PROMPT_TEXT)).toBeOnTheScreen();
});

test('a session note can be written without opening Record', async () => {
  await renderApp(phone, '/reflect');
  await press('Session note');

  await saveText(WORK_TEXT);

  expect(await getReflections()).toMatchObject([{ kind: 'sessionNote' }]);
});

test('an edit replaces the text', async () => {
  await openSavedReflection();
  await press('Edit');

  await saveText('I asked for another week.');

  expect(await screen.findByText('I asked for another week.')).toBeOnTheScreen();
});

test('a deleted reflection returns with Undo, on its own date', async () => {
  const { createdAt } = await openSavedReflection();
  await press('Delete');

  await press('Undo');

  expect(await screen.findByText(WORK_TEXT)).toBeOnTheScreen();
  expect(await getReflections()).toMatchObject([{ createdAt }]);
});

test('"Bring this up" marks the reflection', async () => {
  await openSavedReflection();

  await press('Bring this up', 'switch');

  expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
});

test('"Bring this up" turns off once the appointment has passed', async () => {
  const { appointments, reflections, clock } = phone.services;
  await appointments.createSchedule({ therapistLabel: 'Dr. K', weekday: 4, time: '16:00' });
  const { id } = await reflections.create({ body: WORK_TEXT });
  await reflections.setBringUp(id, true);
  clock.advance(8 * 86_400_000);

  await renderApp(phone, `/reflection/${id}`);

  expect(await screen.findByRole('switch', { name: 'Bring this up' })).not.toBeChecked();
});

test('a discarded draft is gone', async () => {
  await renderApp(phone, '/reflection/new');
  await typeText('Your reflection', WORK_TEXT);

  await press('Discard draft');
  await press('Discard');

  await waitFor(() => expect(screen.queryByLabelText('Your reflection')).toBeNull());
  expect(await phone.services.drafts.getAll()).toEqual([]);
});

test('self-harm language offers support and is saved unchanged', async () => {
  await renderApp(phone, '/reflection/new');
  await typeText('Your reflection', SELF_HARM_TEXT);
  await screen.findByRole('button', { name: 'Get support' });

  await press('Save');

  expect(await screen.findByText(SELF_HARM_TEXT)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Get support' })).toBeOnTheScreen();
});

test('text over the limit is reported and kept', async () => {
  const text = '🌱'.repeat(100_002);
  await renderApp(phone, '/reflection/new');
  await typeText('Your reflection', text);

  await press('Save');

  expect(await screen.findByText(/2 over the limit of 100,000/)).toBeOnTheScreen();
  expect(await phone.services.drafts.getAll()).toMatchObject([{ text }]);
});

test('Save, dictation and crisis help stay on screen above the keyboard', async () => {
  useKeyboardState.mockImplementation((select) => select({ isVisible: true }));

  await renderApp(phone, '/reflection/new');

  for (const name of ['Hide keyboard', 'Save', 'Dictate', 'Crisis help']) {
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  }
});

test('online dictation starts only after the user agrees', async () => {
  const { speechRecognizer } = phone.adapters;
  speechRecognizer.isOnDeviceSupported = false;
  await renderApp(phone, '/reflection/new');
  await press('Dictate');
  await press('I’ll type');
  await press('Dictate');

  await press('Use online dictation');

  await screen.findByRole('button', { name: 'Stop dictating' });
  expect(speechRecognizer.runs).toEqual([{ isOnDevice: false }]);
});

test('leaving the editor ends dictation', async () => {
  await renderApp(phone, '/reflection/new');
  await press('Dictate');
  await screen.findByRole('button', { name: 'Stop dictating' });

  await navigate('/crisis');

  expect(phone.adapters.speechRecognizer.isListening()).toBe(false);
});

test('dictation is disabled during a recording', async () => {
  await renderApp(phone, '/reflection/new');

  await act(() => phone.services.recording.begin({ appointmentId: null }));

  expect(await screen.findByRole('button', { name: 'Dictate' })).toBeDisabled();
});

describe('nudges', () => {
  async function turnNudgesOn() {
    await renderApp(phone, '/settings/nudges');
    await press('Nudges', 'switch');
  }

  test('discreet text is preselected', async () => {
    await turnNudgesOn();

    expect(await screen.findByRole('radio', { name: /^Discreet/ })).toBeChecked();
  });

  test('the preview follows the chosen style', async () => {
    await turnNudgesOn();

    await press(/^Detailed/, 'radio');

    expect(await screen.findByLabelText(/^Preview: Something to try/)).toBeOnTheScreen();
  });

  test('face lock disables detailed text', async () => {
    await turnNudgesOn();

    await act(() => phone.services.userPreferences.update({ isFaceLockOn: true }));

    expect(await screen.findByRole('radio', { name: /^Detailed/ })).toBeDisabled();
  });

  test('denied permission shows a banner in Settings that opens system settings', async () => {
    phone.adapters.nudgeSender.permissionAnswer = 'denied';
    await phone.services.nudges.savePreference({ nudgeTimes: ['09:00'], nudgeStyle: 'discreet' });
    await renderApp(phone, '/settings');

    await press('Open phone settings');

    expect(phone.adapters.linking.openedUrls).toEqual(['app-settings:']);
  });

  test('a tapped nudge opens its homework', async () => {
    const { records, nudges, nudgeSender, clock } = phone.services;
    const createdAt = clock.now().toISOString();
    await records.create('homework', { text: 'Take a walk', status: 'open', createdAt });
    await nudges.savePreference({ nudgeTimes: ['09:00'], nudgeStyle: 'discreet' });
    await renderApp(phone);

    await act(async () => nudgeSender.open(nudgeSender.fireNext()));

    expect(await screen.findByRole('button', { name: 'Mark done' })).toBeOnTheScreen();
  });
});
