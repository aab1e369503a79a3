import { jest } from '@jest/globals';
import { createEmptyRecap } from '../../../src/services/recaps/createRecapNotes.js';
import { createUnreachableError } from '../../../src/utils/RequestError.js';
import { launchPhoneWithJournal, reopenAt } from '../../support/journalPhone.js';
import { buildJournal } from '../../support/journalRecords.js';
import { emulatorAdmin, stopPhones, waitForState } from '../../support/phones.js';

const RECAP_ID = 'weekly_2027-05-13';
const OCCURRENCE = { appointmentId: 'weekly', date: '2027-05-13' };

afterEach(stopPhones);

function launchOnWednesday() {
  return launchPhoneWithJournal({ journal: buildJournal(), now: '2027-05-12T22:00:00Z' });
}

function waitForRecap({ records }, predicate) {
  return waitForState(records.getStore('recaps'), (state) => state.records?.some(predicate));
}

describe('generation', () => {
  test('a watched recap takes in a new record and keeps the notes', async () => {
    const { services } = await launchOnWednesday();
    await services.recaps.saveNotes(createEmptyRecap(OCCURRENCE), 'Ask about sleep');
    await services.recaps.refresh();
    services.recaps.watch();

    await services.mood.checkIn({ face: 'low', note: null });
    await waitForRecap(services, ({ bringUp }) => bringUp.length === 3);

    const recap = await emulatorAdmin.readDocument(`users/${services.uid}/recaps/${RECAP_ID}`);
    expect(recap.bringUp[0].text).toBe('You felt low on Wednesday');
    expect(recap.userNotes).toBe('Ask about sleep');
  });

  test('notes added to a generated recap reach the server beside its summary', async () => {
    const { services } = await launchOnWednesday();
    await services.recaps.refresh();

    await services.recaps.saveNotes(
      await services.records.get('recaps', RECAP_ID),
      'Ask about sleep',
    );
    await services.sync.pushNow();

    expect(
      await emulatorAdmin.readDocument(`users/${services.uid}/recaps/${RECAP_ID}`),
    ).toMatchObject({ summary: 'Mostly about work and boundaries.', userNotes: 'Ask about sleep' });
  });

  test('a recap that is up to date is not requested again', async () => {
    const { services } = await launchOnWednesday();
    await services.recaps.refresh();

    await services.recaps.refresh();

    expect(await services.records.get('recaps', RECAP_ID)).toMatchObject({ revision: 1 });
  });

  test('deleting the session regenerates the recap without it', async () => {
    const { services } = await launchOnWednesday();
    await services.recaps.refresh();

    await services.sessions.remove('session');
    await services.recaps.refresh();

    expect(await services.records.get('recaps', RECAP_ID)).toMatchObject({
      sessionIds: [],
      highlights: [],
      hasNewData: false,
    });
  });

  test('a failed request is reported and retried', async () => {
    const { services } = await launchOnWednesday();
    jest.spyOn(services.api, 'call').mockRejectedValueOnce(createUnreachableError('generateRecap'));
    services.recaps.watch();

    await services.recaps.refresh();

    expect(services.recaps.store.getState().hasFailed).toBe(true);
    await waitForRecap(services, ({ summary }) => summary === 'Mostly about work and boundaries.');
  });

  test('the server refuses a date on which there is no appointment', async () => {
    const { services } = await launchOnWednesday();

    const request = services.api.call('generateRecap', {
      appointmentId: 'weekly',
      occurrenceDate: '2027-05-14',
    });

    await expect(request).rejects.toMatchObject({ status: 404, code: 'occurrence-not-found' });
  });
});

describe('notes, offline', () => {
  async function launchWithNotes() {
    const phone = await launchOnWednesday();
    phone.adapters.network.setOnline(false);
    await phone.services.recaps.saveNotes(createEmptyRecap(OCCURRENCE), 'Ask about sleep');
    return phone;
  }

  async function getNotesByDate({ recaps, records }) {
    await recaps.refresh();
    const recapsWithNotes = (await records.getAll('recaps')).filter(({ userNotes }) => userNotes);
    return Object.fromEntries(
      recapsWithNotes.map((recap) => [recap.occurrenceDate, recap.userNotes]),
    );
  }

  test.each([
    ['a skip', '2027-05-20', (appointments) => appointments.skipOccurrence(OCCURRENCE)],
    [
      'a move',
      '2027-05-14',
      (appointments) =>
        appointments.moveOccurrence(OCCURRENCE, { startDate: '2027-05-14', startTime: '09:00' }),
    ],
    [
      'a break',
      '2027-06-03',
      (appointments) =>
        appointments.saveBreak('weekly', {
          breakStartDate: '2027-05-13',
          breakEndDate: '2027-05-31',
        }),
    ],
    [
      'a new weekday',
      '2027-05-17',
      (appointments) => appointments.updateSchedule('weekly', { startDate: '2027-05-17' }),
    ],
  ])('after %s the notes carry forward to %s', async (label, expectedDate, changeSchedule) => {
    const { services } = await launchWithNotes();

    await changeSchedule(services.appointments);

    expect(await getNotesByDate(services)).toEqual({ [expectedDate]: 'Ask about sleep' });
  });

  test('the notes return when a skip is undone', async () => {
    const { services } = await launchWithNotes();
    await services.appointments.skipOccurrence(OCCURRENCE);
    await services.recaps.refresh();

    await services.appointments.restoreOccurrence(OCCURRENCE);

    expect(await getNotesByDate(services)).toEqual({ '2027-05-13': 'Ask about sleep' });
  });

  test('the notes stay with an appointment that took place', async () => {
    const phone = await launchWithNotes();

    reopenAt(phone, '2027-05-15T12:00:00Z');

    expect(await getNotesByDate(phone.services)).toEqual({ '2027-05-13': 'Ask about sleep' });
  });
});
