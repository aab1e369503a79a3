import { act, screen } from '@testing-library/react-native';
import { launchPhoneWithJournal, reopenAt } from '../support/journalPhone.js';
import { buildAppointment } from '../support/journalRecords.js';
import { navigate, press, renderApp, typeText } from '../support/renderApp.js';

test('moving from Auckland to Kathmandu changes no mood day and no due date', async () => {
  // It is still 9 May in Kathmandu.
  const now = '2027-05-10T02:00:00+12:00';
  const profile = { timeZone: 'Pacific/Auckland' };
  const phone = await launchPhoneWithJournal({ journal: {}, profile, now });
  await renderApp(phone);
  await press('Good');
  await press('Add homework');
  await typeText('What do you want to try?', 'Walk at lunch');
  await press(/^Due,/);
  await typeText('Due picker', '2027-05-25');
  await press('Save');
  await screen.findByRole('button', { name: 'Walk at lunch, Due May 25' });

  phone.adapters.locale.timeZone = 'Asia/Kathmandu';
  await act(async () => reopenAt(phone, '2027-05-11T12:00:00+05:45'));
  await navigate('/settings/time-zone');
  await press(/This phone’s time zone/, 'radio');

  expect(
    await screen.findByRole('button', { name: 'Walk at lunch, Due May 25' }),
  ).toBeOnTheScreen();
  expect(phone.services.getTimeZone()).toBe('Asia/Kathmandu');
  await navigate('/mood');
  expect(await screen.findByRole('button', { name: 'Monday, May 10, Good' })).toBeOnTheScreen();
});

test('a weekly 15:00 appointment keeps its time across both clock changes', async () => {
  const appointments = [buildAppointment({ startDate: '2027-03-04', startTime: '15:00' })];
  const phone = await launchPhoneWithJournal({
    journal: { appointments },
    now: '2027-03-10T12:00:00-05:00',
  });
  await renderApp(phone);

  for (const wednesday of ['2027-03-17T15:00:00-04:00', '2027-11-10T15:00:00-05:00']) {
    await act(async () => reopenAt(phone, Date.parse(wednesday) - 60_000));
    expect(await screen.findByText(/^Tomorrow, 3:00\spm/)).toBeOnTheScreen();
    expect(screen.queryByText('Read recap')).toBeNull();

    await act(async () => reopenAt(phone, wednesday));
    expect(await screen.findByText('Read recap')).toBeOnTheScreen();
  }
});
