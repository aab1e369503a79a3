import { act, screen } from '@testing-library/react-native';
import { launchPhoneWithJournal, reopenAt } from '../support/journalPhone.js';
import { buildJournal } from '../support/journalRecords.js';
import { waitForState } from '../support/phones.js';
import { press, renderApp } from '../support/renderApp.js';

// The appointment is on Thursday 13 May at 16:00.
const BEFORE_LEAD_TIME = '2027-05-12T15:55:00-04:00';
const LEAD_TIME_START = '2027-05-12T16:00:00-04:00';

async function openHome(now) {
  const phone = await launchPhoneWithJournal({ journal: buildJournal(), now });
  await renderApp(phone);
  await screen.findByText(/^Tomorrow, 4:00\spm$/);
  return phone;
}

test('the recap of one new session appears on Home 24 hours before the appointment', async () => {
  const phone = await openHome(BEFORE_LEAD_TIME);
  expect(screen.queryByRole('button', { name: 'Read recap' })).toBeNull();

  await act(async () => reopenAt(phone, LEAD_TIME_START));
  await press('Read recap');

  expect(await screen.findByText('Mostly about work and boundaries.')).toBeOnTheScreen();
  expect(screen.getByText('“Resting isn’t something I have to earn.”')).toBeOnTheScreen();
});

test('Home fetches a due recap by itself, so it opens offline', async () => {
  const { services } = await openHome(LEAD_TIME_START);
  await waitForState(services.records.getStore('recaps'), ({ records }) => records?.length > 0);

  await act(async () => services.network.setOnline(false));
  await press('Read recap');

  expect(await screen.findByText('Mostly about work and boundaries.')).toBeOnTheScreen();
});
