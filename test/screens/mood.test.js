import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { i18n } from '../../src/locales/i18n.js';
import { launchPhone, launchSignedInPhone, waitForState } from '../support/phones.js';
import { navigate, press, renderApp, typeText } from '../support/renderApp.js';

const NOTE_LABEL = 'Note (optional)';
const GOOD_ENTRY = { face: 'good', note: 'Long walk', at: '2027-05-03T16:00:00.000Z' };
const LOW_ENTRY = { face: 'low', at: '2027-03-10T17:00:00.000Z' };

let phone;

/** Opens `url` offline at noon on Friday, May 7, 2027. */
async function openApp(url, entries = []) {
  phone = await launchSignedInPhone();
  phone.adapters.clock.setNow('2027-05-07T16:00:00Z');
  phone.adapters.network.setOnline(false);
  for (const entry of entries) {
    await phone.services.mood.addEntry({ ...entry, localDate: entry.at.slice(0, 10) });
  }
  await renderApp(phone, url);
}

function expectEntries(expectedEntries) {
  return waitFor(async () =>
    expect(await phone.services.records.getAll('moodEntries')).toMatchObject(expectedEntries),
  );
}

function findButton(name) {
  return screen.findByRole('button', { name });
}

describe('check-in', () => {
  test('one tap on Home logs a face with a haptic', async () => {
    await openApp();

    await press('Good');

    await expectEntries([{ face: 'good', localDate: '2027-05-07' }]);
    expect(phone.adapters.hapticsEngine.playedKinds).toEqual(['impact']);
  });

  test('Undo takes a check-in back, also after a second tap on its face', async () => {
    await openApp();
    await press('Good');
    await findButton('Undo');
    await press('Good');

    await press('Undo');

    await expectEntries([]);
  });

  test('a note can follow a check-in and leaves no draft', async () => {
    await openApp();
    await press('Good');

    await press('Add a note');
    await typeText(NOTE_LABEL, 'Sunshine');
    await press('Save');

    await expectEntries([{ face: 'good', note: 'Sunshine' }]);
    await waitFor(async () => expect(await phone.services.drafts.getAll()).toEqual([]));
  });

  test('Awful offers to write or get support', async () => {
    await openApp();

    await press('Awful');

    expect(await findButton('Write about it')).toBeOnTheScreen();
    expect(await findButton('Get support')).toBeOnTheScreen();
  });

  test('a link preselects its face and saves nothing by itself', async () => {
    await openApp('/check-in?face=low');

    expect(await screen.findByRole('radio', { name: 'Low' })).toBeChecked();
    await expectEntries([]);
  });

  test('a link with an unknown face and date selects nothing', async () => {
    await openApp('/check-in?face=angry&date=soon');

    expect(await findButton('Save')).toBeDisabled();
  });

  test('a note about self-harm shows the crisis card and still saves', async () => {
    await openApp('/check-in?face=low');

    await typeText(NOTE_LABEL, 'I want to kill myself');
    await screen.findByText(i18n.t('crisis.card.title'));
    await press('Save');

    await expectEntries([{ note: 'I want to kill myself' }]);
  });

  test('an unsaved note survives a crash and is offered on Reflect', async () => {
    await openApp('/check-in');
    await typeText(NOTE_LABEL, 'Half a thought');
    await waitForState(phone.services.drafts.store, (state) => state.drafts.length === 1);
    screen.unmount();

    // The first launch is not stopped, since a crashed app runs no clean-up.
    await renderApp(await launchPhone(phone.adapters), '/reflect');
    await press(/Mood note/);

    expect(await screen.findByLabelText(NOTE_LABEL)).toHaveDisplayValue('Half a thought');
  });

  test('the draft of a note can be saved after its entry is gone', async () => {
    await openApp(null, [GOOD_ENTRY]);
    const [entry] = await phone.services.records.getAll('moodEntries');
    await navigate(`/mood-entry/${entry.id}`);
    await typeText(NOTE_LABEL, 'Long walk, then soup');
    await act(async () => router.back());
    await act(() => phone.services.records.remove('moodEntries', entry.id));

    await navigate(`/mood-entry/${entry.id}`);
    await press('Save');

    await expectEntries([{ face: 'good', note: 'Long walk, then soup' }]);
  });

  test('Back asks before it discards a note', async () => {
    await openApp('/check-in');
    await typeText(NOTE_LABEL, 'Half a thought');

    await act(async () => void phone.adapters.backButton.press());
    await press('Keep writing');

    expect(await screen.findByLabelText(NOTE_LABEL)).toHaveDisplayValue('Half a thought');
  });
});

describe('history', () => {
  test('an entry from March counts this year but not this month', async () => {
    await openApp('/mood', [GOOD_ENTRY, LOW_ENTRY]);
    await findButton('Good, 1 check-in');
    expect(screen.queryByRole('button', { name: 'Low, 1 check-in' })).toBeNull();

    await press('This year', 'tab');

    expect(await findButton('Low, 1 check-in')).toBeOnTheScreen();
  });

  test('tapping a face lists only its entries', async () => {
    await openApp('/mood', [GOOD_ENTRY, LOW_ENTRY]);
    await press('This year', 'tab');

    await press('Low, 1 check-in');

    expect(await findButton(/^Low\. March 10/)).toBeOnTheScreen();
    expect(screen.queryByText('Long walk')).toBeNull();
  });

  test('the calendar marks a session on its local day', async () => {
    await openApp('/mood', [GOOD_ENTRY]);
    const session = {
      id: 's',
      revision: 1,
      status: 'ready',
      recordedAt: '2027-05-04T01:00:00.000Z',
    };

    await act(() => phone.services.records.applyServerRecords('sessions', [session]));

    expect(await findButton('Monday, May 3, Good, Session day')).toBeOnTheScreen();
  });

  test('a missed day is added from the calendar', async () => {
    await openApp('/mood');

    await press('Wednesday, May 5, No check-in');
    await press('Okay', 'radio');
    await press('Save');

    expect(await findButton('Wednesday, May 5, Okay')).toBeOnTheScreen();
  });

  test('editing the face keeps the time and the note', async () => {
    await openApp('/mood', [GOOD_ENTRY]);

    await press(/^Good\. May 3/);
    await press('Great', 'radio');
    await press('Save');

    await expectEntries([{ ...GOOD_ENTRY, face: 'great' }]);
  });

  test('Undo restores a deleted entry with its note', async () => {
    await openApp('/mood', [GOOD_ENTRY]);
    await press(/^Good\. May 3/);
    await press('Delete check-in');
    await expectEntries([]);

    await press('Undo');

    expect(await screen.findByText('Long walk')).toBeOnTheScreen();
  });
});
