import { act, screen, waitFor } from '@testing-library/react-native';
import { launchPhoneWithJournal, reopenAt } from '../support/journalPhone.js';
import {
  buildHomework,
  buildJournal,
  buildReflection,
  buildSession,
} from '../support/journalRecords.js';
import { navigate, press, renderApp, typeText } from '../support/renderApp.js';

const MONDAY = '2027-05-10T18:00:00-04:00';
const SELF_HARM_TEXT = 'Call someone when I want to hurt myself';

async function openApp(url, overrides) {
  const phone = await launchPhoneWithJournal({ journal: buildJournal(overrides), now: MONDAY });
  await renderApp(phone, url);
  return phone;
}

describe('Home', () => {
  test('a session note ends the invitation to record a first session', async () => {
    await openApp(null, { sessions: [], reflections: [buildReflection({ kind: 'sessionNote' })] });

    expect(await screen.findByText('with Dr. K')).toBeOnTheScreen();
    expect(screen.queryByText('Record your first session')).toBeNull();
  });

  test('homework from a session that must not resurface is listed without its words', async () => {
    await openApp(null, {
      sessions: [buildSession({ canResurface: false })],
      homework: [buildHomework({ sessionId: 'session', startSec: 5 })],
    });

    expect(await screen.findByText('Private homework')).toBeOnTheScreen();
    expect(screen.queryByText('Leave work by six')).toBeNull();
  });

  test('homework with self-harm language is listed without its words', async () => {
    await openApp(null, { homework: [buildHomework({ text: SELF_HARM_TEXT })] });

    expect(await screen.findByText('Private homework')).toBeOnTheScreen();
    expect(screen.queryByText(SELF_HARM_TEXT)).toBeNull();
  });
});

describe('homework', () => {
  const lateItem = buildHomework({ dueDate: '2027-05-07' });

  test('a late item can be rescheduled', async () => {
    await openApp('/homework/homework', { homework: [lateItem] });

    await press('Move to tomorrow');

    expect(await screen.findByRole('button', { name: 'Due, Tomorrow' })).toBeOnTheScreen();
  });

  test('a late item can be let go', async () => {
    await openApp('/homework/homework', { homework: [lateItem] });

    await press('Let it go');

    expect(await screen.findByText('Nothing to do right now')).toBeOnTheScreen();
  });

  test('an item completed on Home stays viewable in the list', async () => {
    await openApp(null, { homework: [buildHomework()] });

    await press('Mark done: Leave work by six');
    await press('All homework');

    expect(
      await screen.findByRole('button', { name: 'Leave work by six, Done today' }),
    ).toBeOnTheScreen();
  });

  test('edited text is shown on Home', async () => {
    await openApp('/homework/homework', { homework: [buildHomework()] });

    await press('Edit');
    await typeText('What do you want to try?', 'Leave by five');
    await press('Save');

    expect(
      await screen.findByRole('button', { name: 'Leave by five, Due Thursday' }),
    ).toBeOnTheScreen();
  });

  test('typed text is saved after another phone deletes the item', async () => {
    const { services } = await openApp('/homework/edit?id=homework', {
      homework: [buildHomework()],
    });
    await typeText('What do you want to try?', 'Leave by five');
    const tombstone = { id: 'homework', isDeleted: true, revision: 2 };
    await act(() => services.records.applyServerRecords('homework', [tombstone]));

    await press('Save');

    expect(
      await screen.findByRole('button', { name: 'Leave by five, Due Thursday' }),
    ).toBeOnTheScreen();
  });

  test('Cancel asks before it discards typed text', async () => {
    await openApp('/homework/edit');
    await typeText('What do you want to try?', 'Leave by five');

    await press('Cancel');
    await press('Keep writing');

    expect(await screen.findByDisplayValue('Leave by five')).toBeOnTheScreen();
  });

  test('a double tap does not complete the item that moves up', async () => {
    const nextItem = buildHomework({ id: 'next', text: 'Write the letter', dueDate: null });
    const { services } = await openApp(null, { homework: [buildHomework(), nextItem] });
    services.clock.getMonotonicMs = () => 0;
    await press('Mark done: Leave work by six');
    await screen.findByText('Nicely done');

    await press('Mark done: Write the letter');

    expect(await services.records.get('homework', 'next')).toMatchObject({ status: 'open' });
  });

  test('a deleted item comes back with Undo', async () => {
    await openApp('/homework/edit?id=homework', { homework: [buildHomework()] });
    await press('Delete homework');
    await screen.findByText('Nothing to do right now');

    await press('Undo');

    expect(await screen.findByText('Leave work by six')).toBeOnTheScreen();
  });

  test('the list omits suggestions of a session that must not resurface', async () => {
    const suggestion = { status: 'suggested', startSec: 5 };
    await openApp('/homework', {
      sessions: [buildSession(), buildSession({ id: 'hidden', canResurface: false })],
      homework: [
        buildHomework({ ...suggestion, sessionId: 'session' }),
        buildHomework({
          ...suggestion,
          id: 'other',
          sessionId: 'hidden',
          text: 'Write the letter',
        }),
      ],
    });

    expect(await screen.findByText('Leave work by six')).toBeOnTheScreen();
    expect(screen.queryByText('Write the letter')).toBeNull();
  });
});

describe('appointments', () => {
  test('notes written early in the week follow a skipped appointment', async () => {
    const { services } = await openApp('/recap');
    await typeText('Your notes', 'Ask about sleep');
    await waitFor(async () => expect(await services.records.getAll('recaps')).toHaveLength(1));

    await navigate('/settings/appointments');
    await press(/^Thursday, May 13/);
    await press('Skip this one');
    await press('Back');

    expect(await screen.findByText(/^May 20, 4:00\spm with Dr. K$/)).toBeOnTheScreen();
    expect(await screen.findByDisplayValue('Ask about sleep')).toBeOnTheScreen();
  });

  test('one occurrence can be moved', async () => {
    await openApp('/settings/appointments');

    await press(/^Thursday, May 13/);
    await press('Move this one');
    await press(/^New date/);
    await typeText('New date picker', '2027-05-14');
    await press('Save');

    expect(
      await screen.findByRole('button', { name: /^Friday, May 14.*Moved from May 13/s }),
    ).toBeOnTheScreen();
  });

  test('a schedule can change to every two weeks', async () => {
    await openApp('/settings/appointments');

    await press(/^Thursdays/);
    await press('Every 2 weeks', 'tab');
    await press('Save');

    await waitFor(() => expect(screen.queryByText('Thursday, May 20')).toBeNull());
    expect(await screen.findByText(/^Every other Thursday/)).toBeOnTheScreen();
  });

  test('Home shows a break without an end', async () => {
    await openApp('/settings/appointments/break?id=weekly');

    await press('I know when I’m back', 'switch');
    await press('Save');

    expect(await screen.findByText('Taking a break')).toBeOnTheScreen();
  });
});

describe('the recap', () => {
  test('"Not recording today" opens a note that feeds the topics and the recap', async () => {
    const phone = await openApp(null, { sessions: [], keyMoments: [], topicMentions: [] });
    await act(async () => reopenAt(phone, '2027-05-13T17:30:00-04:00'));
    await press('Record');

    await press('Not recording today');
    await typeText('Your reflection', 'We talked about my boss and my job at the office.');
    await press('Save');
    await screen.findByRole('button', { name: 'Work' });
    await navigate('/recap');

    expect(await screen.findByText('Mostly about work.')).toBeOnTheScreen();
    expect(screen.getByText('From your note on May 13')).toBeOnTheScreen();
    expect(await phone.services.records.getAll('reflections')).toMatchObject([
      { kind: 'sessionNote', appointmentId: 'weekly' },
    ]);
  });

  test('offline and not yet generated, it still lists what the user marked', async () => {
    const reflection = buildReflection({ bringUpAt: '2027-05-10T17:00:00.000Z' });
    const { services } = await openApp(null, { reflections: [reflection] });
    await act(async () => services.network.setOnline(false));

    await press('Add notes');

    expect(await screen.findByText('Will process when online')).toBeOnTheScreen();
    expect(screen.getByText(reflection.body)).toBeOnTheScreen();
  });

  test('without new records it says that nothing is new', async () => {
    const phone = await openApp();
    await act(async () => reopenAt(phone, '2027-05-19T18:00:00-04:00'));

    await press('Read recap');

    expect(await screen.findByText('Nothing new since last session')).toBeOnTheScreen();
  });

  test('leaving notes that are too long to save asks first', async () => {
    await openApp('/recap');
    await typeText('Your notes', 'a'.repeat(20_001));

    await press('Back');
    await press('Keep writing');

    expect(await screen.findByDisplayValue('a'.repeat(20_001))).toBeOnTheScreen();
  });

  test('notes from last time can be kept', async () => {
    const recap = {
      id: 'weekly_2027-05-06',
      appointmentId: 'weekly',
      occurrenceDate: '2027-05-06',
    };
    await openApp('/recap', { recaps: [{ ...recap, userNotes: 'Ask about sleep' }] });

    await press('Keep for this appointment');

    expect(await screen.findByDisplayValue('Ask about sleep')).toBeOnTheScreen();
  });
});
