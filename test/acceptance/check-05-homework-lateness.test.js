import { act, screen } from '@testing-library/react-native';
import { launchPhoneWithJournal, reopenAt } from '../support/journalPhone.js';
import { buildHomework } from '../support/journalRecords.js';
import { renderApp } from '../support/renderApp.js';

// The user's zone is 5:45 ahead of UTC, and the phone's is New York.
const HALF_PAST_ELEVEN = '2027-05-13T23:30:00+05:45';
const ONE_PAST_MIDNIGHT = '2027-05-14T00:01:00+05:45';

async function openHome(now) {
  const journal = { homework: [buildHomework({ dueDate: '2027-05-13' })] };
  const profile = { timeZone: 'Asia/Kathmandu' };
  const phone = await launchPhoneWithJournal({ journal, profile, now });
  await renderApp(phone);
  return phone;
}

test('homework due today is not late at 23:30, and is late at 00:01', async () => {
  const phone = await openHome(HALF_PAST_ELEVEN);
  expect(await screen.findByText('Due today')).toBeOnTheScreen();
  expect(screen.queryByText(/Late/)).toBeNull();

  await act(async () => reopenAt(phone, ONE_PAST_MIDNIGHT));

  expect(await screen.findByText('Late · was due yesterday')).toBeOnTheScreen();
});

test('an open Home shows homework as late once midnight passes', async () => {
  await openHome('2027-05-13T23:59:58+05:45');

  expect(await screen.findByText('Late · was due yesterday')).toBeOnTheScreen();
});
