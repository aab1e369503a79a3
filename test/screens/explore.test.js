import { act, screen, waitFor } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { launchPhoneWithJournal } from '../support/journalPhone.js';
import { buildJournal, buildMention, buildReflection } from '../support/journalRecords.js';
import { launchSignedInPhone } from '../support/phones.js';
import { navigate, press, renderApp, typeText } from '../support/renderApp.js';
import { storeReadySession } from '../support/sessions.js';

async function renderJournal(url, overrides) {
  const journal = buildJournal(overrides);
  const phone = await launchPhoneWithJournal({ journal, now: '2027-05-12T16:00:00Z' });
  await renderApp(phone, url);
  return phone;
}

function findButton(name) {
  return screen.findByRole('button', { name });
}

afterEach(() => useReducedMotion.mockReturnValue(false));

describe('topic circles', () => {
  test('a circle is announced with its count and opens its sessions and reflections', async () => {
    const reflectionFields = { topicId: 'work', sourceType: 'reflection', sourceId: 'reflection' };
    await renderJournal('/explore', {
      reflections: [buildReflection()],
      topicMentions: [buildMention({ topicId: 'work' }), buildMention(reflectionFields)],
    });

    await press('Work, 2 mentions');

    expect(await findButton('Work and boundaries, May 6 · Session')).toBeOnTheScreen();
    expect(screen.getByText(/I took on the report/)).toBeOnTheScreen();
  });

  test('the sensor runs only while Explore is visible', async () => {
    const { accelerometer, appState } = (await renderJournal('/explore')).adapters;
    await waitFor(() => expect(accelerometer.isRunning()).toBe(true));

    await navigate('/timeline');
    expect(accelerometer.isRunning()).toBe(false);
    await press('Back');
    expect(accelerometer.isRunning()).toBe(true);
    await act(async () => appState.setState('background'));
    expect(accelerometer.isRunning()).toBe(false);
  });

  test('with reduced motion the circles are shown and the sensor stays off', async () => {
    useReducedMotion.mockReturnValue(true);
    const phone = await renderJournal('/explore');

    await findButton('Work, 1 mention');

    expect(phone.adapters.accelerometer.isRunning()).toBe(false);
  });
});

describe('topic detail', () => {
  test('a renamed topic keeps its count', async () => {
    await renderJournal('/topics');
    await press(/^Work, 1 mention/);

    await press('Rename topic');
    await typeText('Name', ' The office ');
    await press('Save');
    await screen.findByRole('heading', { name: 'The office' });
    await press('Back');

    expect(await findButton(/^The office, 1 mention/)).toBeOnTheScreen();
  });

  test('removing a topic from a session also removes a duplicate mention, and can be undone', async () => {
    const mention = buildMention({ topicId: 'work' });
    await renderJournal('/topics/work', {
      topicMentions: [mention, { ...mention, id: 'duplicate' }],
    });

    await press('Remove Work from Work and boundaries, May 6');
    await press('Remove topic');
    expect(await screen.findByLabelText('All time, 0 mentions')).toBeOnTheScreen();

    await press('Undo');
    expect(await screen.findByLabelText('All time, 1 mention')).toBeOnTheScreen();
  });
});

describe('search', () => {
  test('offline, a transcript match opens the transcript', async () => {
    const phone = await launchSignedInPhone();
    await phone.services.transcripts.get(await storeReadySession(phone));
    phone.adapters.network.setOnline(false);
    await renderApp(phone, '/search');

    await typeText('Search your journal', 'WÉEK');
    await press(/How has the week been/);

    expect(
      await screen.findByRole('tab', { name: 'Transcript', selected: true }),
    ).toBeOnTheScreen();
  });

  test('a section shows three matches until it is expanded', async () => {
    const reflections = ['a', 'b', 'c', 'd'].map((id) => buildReflection({ id }));
    await renderJournal('/search', { reflections });

    await typeText('Search your journal', 'report');
    expect(await screen.findAllByRole('button', { name: /the report/ })).toHaveLength(3);

    await press('Show all 4');
    expect(screen.getAllByRole('button', { name: /the report/ })).toHaveLength(4);
  });

  test('no result is explained together with the transcripts that are not on the phone', async () => {
    await renderJournal('/search');

    await typeText('Search your journal', 'xylophone');

    expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
    expect(screen.getByText(/^1 transcript isn’t on this phone yet/)).toBeOnTheScreen();
  });
});
