import '../../src/platform/intlPolyfills.js';
import { act, screen } from '@testing-library/react-native';
import { launchPhoneWithJournal, reopenAt } from '../support/journalPhone.js';
import { buildAppointment } from '../support/journalRecords.js';
import { launchSignedInPhone } from '../support/phones.js';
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

test.each([
  ['spring', '2027-03-13T15:00:00.000Z', ['2027-03-14T01:00:00.000Z', '2027-03-15T00:00:00.000Z']],
  ['autumn', '2027-11-06T15:00:00.000Z', ['2027-11-07T00:00:00.000Z', '2027-11-08T01:00:00.000Z']],
])('a 20:00 nudge in New York stays at 20:00 across the %s change', async (_, now, expected) => {
  const phone = await launchSignedInPhone();
  const { network, clock, locale, nudgeSender, records } = phone.services;
  network.setOnline(false);
  clock.setNow(now);
  // The profile's zone decides, not the phone's.
  locale.timeZone = 'Asia/Kathmandu';
  await records.create('homework', { text: 'Take a walk', status: 'open', createdAt: now });
  await renderApp(phone, '/settings/nudges');

  await press('Nudges', 'switch');
  await press(/^Time/);
  await typeText('Time picker', '20:00');

  await screen.findByText(/Next nudge: Today at 8:00\spm/);
  const instants = nudgeSender.getScheduled().map((nudge) => nudge.scheduledFor);
  expect(instants.slice(0, 2)).toEqual(expected);
});
