import { launchPhoneWithJournal } from '../../support/journalPhone.js';
import { buildAppointment } from '../../support/journalRecords.js';
import { stopPhones } from '../../support/phones.js';

const OCCURRENCE = { appointmentId: 'weekly', date: '2027-05-13' };
const FRIDAY_MORNING = { startDate: '2027-05-14', startTime: '09:00' };

afterEach(stopPhones);

async function launchOnMonday({ appointments = [buildAppointment()], ...options } = {}) {
  const now = '2027-05-10T20:00:00Z';
  return (await launchPhoneWithJournal({ journal: { appointments }, now, ...options })).services;
}

test('a schedule starts by the day of the user, not by that of the phone', async () => {
  const profile = { timeZone: 'Pacific/Auckland' };
  const { appointments } = await launchOnMonday({ appointments: [], profile });

  await appointments.createSchedule({ therapistLabel: 'Dr. K', weekday: 1, time: '18:00' });

  expect((await appointments.findNext()).startsAt).toEqual(new Date('2027-05-17T06:00:00Z'));
});

test('a recording that starts early is followed by the appointment after its own', async () => {
  const { appointments } = await launchOnMonday();

  expect(await appointments.findFollowingDate('2027-05-13T19:55:00.000Z')).toBe('2027-05-20');
});

test('moving one occurrence leaves the following one in place', async () => {
  const { appointments } = await launchOnMonday();

  await appointments.moveOccurrence(OCCURRENCE, FRIDAY_MORNING);

  const moved = await appointments.findNext();
  expect(moved).toMatchObject({ date: '2027-05-14', time: '09:00', therapistLabel: 'Dr. K' });
  expect((await appointments.findNext(moved.startsAt)).date).toBe('2027-05-20');
});

test('a new weekday changes future dates and keeps past ones', async () => {
  const { appointments } = await launchOnMonday();

  await appointments.updateSchedule('weekly', FRIDAY_MORNING);

  expect((await appointments.findNext()).date).toBe('2027-05-14');
  expect((await appointments.findNearest('2027-05-07T12:00:00Z')).date).toBe('2027-05-06');
});

test('removing a schedule removes its moved occurrence too', async () => {
  const { appointments } = await launchOnMonday();
  await appointments.moveOccurrence(OCCURRENCE, FRIDAY_MORNING);

  await appointments.removeSchedule('weekly');

  expect(await appointments.findNext()).toBeNull();
});

test('ending a break resumes the schedule and keeps the past weeks off', async () => {
  const paused = buildAppointment({ breakStartDate: '2027-04-20' });
  const { appointments } = await launchOnMonday({ appointments: [paused] });

  await appointments.endBreak('weekly');

  expect((await appointments.findNext()).date).toBe('2027-05-13');
  expect(await appointments.findNearest('2027-04-29T20:00:00Z')).toBeNull();
});
