import { screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { launchPhoneWithJournal } from '../support/journalPhone.js';
import { buildHomework } from '../support/journalRecords.js';
import { press, renderApp } from '../support/renderApp.js';

afterEach(() => useReducedMotion.mockReturnValue(false));

async function completeHomework(profile) {
  const journal = { homework: [buildHomework()] };
  const phone = await launchPhoneWithJournal({ journal, profile, now: '2027-05-12T16:00:00Z' });
  await renderApp(phone);
  await press('Leave work by six, Due tomorrow');
  await press('Mark done');
  await screen.findByText('Nicely done');
  return phone;
}

function queryConfetti() {
  return screen.queryByTestId('confetti', { includeHiddenElements: true });
}

test('with haptics off, Mark done completes and celebrates without a haptic', async () => {
  const { services, adapters } = await completeHomework({ haptics: false });

  expect(queryConfetti()).not.toBeNull();
  expect(await services.records.get('homework', 'homework')).toMatchObject({ status: 'done' });
  expect(adapters.hapticsEngine.playedKinds).toEqual([]);
});

test('with haptics on, Mark done plays one haptic', async () => {
  const { adapters } = await completeHomework({ haptics: true });

  expect(adapters.hapticsEngine.playedKinds).toEqual(['success']);
});

test('with reduced motion the celebration is still', async () => {
  useReducedMotion.mockReturnValue(true);

  await completeHomework();

  expect(queryConfetti()).toBeNull();
});

test('Undo reopens the homework', async () => {
  const { services } = await completeHomework();

  await press('Undo');

  await screen.findByRole('button', { name: 'Mark done' });
  expect(await services.records.get('homework', 'homework')).toMatchObject({
    status: 'open',
    doneAt: null,
  });
});
