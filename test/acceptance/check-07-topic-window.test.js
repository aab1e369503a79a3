import { screen } from '@testing-library/react-native';
import { launchPhoneWithJournal } from '../support/journalPhone.js';
import { buildJournal, buildMention, buildSession } from '../support/journalRecords.js';
import { press, renderApp } from '../support/renderApp.js';

const IN_MARCH = '2027-03-11T21:00:00.000Z';

test('in May, a topic from March is absent under This month and present under This year', async () => {
  const journal = buildJournal({
    sessions: [buildSession(), buildSession({ id: 'march', recordedAt: IN_MARCH })],
    topicMentions: [
      buildMention({ topicId: 'work' }),
      buildMention({ topicId: 'boundaries', sourceId: 'march', at: IN_MARCH }),
    ],
  });
  await renderApp(await launchPhoneWithJournal({ journal, now: '2027-05-12T16:00:00Z' }));
  await press('Explore', 'tab');
  await press('See all topics');

  await press('This month', 'tab');
  expect(
    await screen.findByRole('button', { name: 'Work, 1 mention, 1 session' }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Boundaries/ })).toBeNull();

  await press('This year', 'tab');
  expect(
    screen.getByRole('button', { name: 'Boundaries, 1 mention, 1 session' }),
  ).toBeOnTheScreen();
});
