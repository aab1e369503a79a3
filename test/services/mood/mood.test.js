import { jest } from '@jest/globals';
import { launchSignedInPhone, stopPhones } from '../../support/phones.js';

const START_MS = Date.parse('2027-05-07T16:00:00.000Z');
const MINUTE_MS = 60_000;

afterEach(stopPhones);

function getInstantAt(minute) {
  return new Date(START_MS + minute * MINUTE_MS).toISOString();
}

async function checkIn(phone, { minute, ...fields }) {
  phone.adapters.clock.now = () => new Date(getInstantAt(minute));
  const entry = await phone.services.mood.checkIn(fields);
  await phone.services.mood.mergeEntries();
  return entry;
}

/** Resolves to `[face, note]` for each entry, oldest first. */
async function readEntries(phone) {
  await phone.services.mood.mergeEntries();
  const entries = await phone.services.records.getAll('moodEntries');
  return [...entries].sort((a, b) => a.at.localeCompare(b.at)).map((e) => [e.face, e.note]);
}

async function launchOfflinePhone(options) {
  const phone = await launchSignedInPhone(options);
  phone.adapters.network.setOnline(false);
  return phone;
}

async function launchOfflinePair() {
  const first = await launchOfflinePhone();
  return [first, await launchOfflinePhone({ email: first.services.user.email })];
}

/** Each phone syncs, applies the rule and goes offline again. */
async function syncInOrder(...phones) {
  for (const { adapters, services } of phones) {
    adapters.network.setOnline(true);
    await services.sync.syncNow();
    adapters.network.setOnline(false);
    await services.mood.mergeEntries();
  }
}

describe('on one phone', () => {
  let phone;
  beforeEach(async () => {
    phone = await launchOfflinePhone();
  });

  test('an offline check-in survives a restart', async () => {
    await checkIn(phone, { minute: 0, face: 'good' });

    await phone.restart();

    expect(await readEntries(phone)).toEqual([['good', null]]);
  });

  test('a check-in is saved while the history is still loading', async () => {
    await phone.restart();
    const history = { finishLoading: null };
    jest
      .spyOn(phone.services.records, 'getAll')
      .mockReturnValue(new Promise((resolve) => (history.finishLoading = () => resolve([]))));

    const entry = await phone.services.mood.checkIn({ face: 'good' });

    expect(entry.face).toBe('good');
    history.finishLoading();
  });

  test('a check-in after 29 minutes replaces the last and keeps its note', async () => {
    await checkIn(phone, { minute: 0, face: 'low', note: 'Tired' });
    await checkIn(phone, { minute: 29, face: 'good' });

    expect(await readEntries(phone)).toEqual([['good', 'Tired']]);
  });

  test('a check-in after 30 minutes is a second entry', async () => {
    await checkIn(phone, { minute: 0, face: 'low' });
    await checkIn(phone, { minute: 30, face: 'good' });

    expect(await readEntries(phone)).toHaveLength(2);
  });

  test('notes too long to join stay on separate entries', async () => {
    await checkIn(phone, { minute: 0, face: 'low', note: 'a'.repeat(15_000) });
    await checkIn(phone, { minute: 5, face: 'good', note: 'b'.repeat(15_000) });

    expect(await readEntries(phone)).toHaveLength(2);
  });

  test('Undo removes a first check-in', async () => {
    await checkIn(phone, { minute: 0, face: 'good' });

    await phone.services.mood.undoCheckIn();

    expect(await readEntries(phone)).toEqual([]);
  });

  test('Undo brings back the replaced face and note', async () => {
    await checkIn(phone, { minute: 0, face: 'low', note: 'Tired' });
    await checkIn(phone, { minute: 10, face: 'great' });

    await phone.services.mood.undoCheckIn();

    expect(await readEntries(phone)).toEqual([['low', 'Tired']]);
  });

  test('a backdated entry replaces a later one within 30 minutes', async () => {
    const { localDate } = await checkIn(phone, { minute: 10, face: 'low', note: 'Tired' });

    await phone.services.mood.addEntry({ face: 'good', at: getInstantAt(0), localDate });

    expect(await readEntries(phone)).toEqual([['good', 'Tired']]);
  });

  test('an edit keeps a note that arrived after the editor opened', async () => {
    await checkIn(phone, { minute: 0, face: 'low', note: 'Tired' });
    const openedEntry = await checkIn(phone, { minute: 1, face: 'okay' });

    await phone.services.mood.updateEntry(openedEntry, { note: 'Better' });

    expect(await readEntries(phone)).toEqual([['okay', 'Tired\n\nBetter']]);
  });

  test('an entry keeps the day on which it was logged after a move to another zone', async () => {
    const { records, uid } = phone.services;
    await records.update('profile', uid, { timeZone: 'Pacific/Auckland' });
    const entry = await checkIn(phone, { minute: 0, face: 'good' });
    await records.update('profile', uid, { timeZone: 'Asia/Kathmandu' });

    await phone.services.mood.updateEntry(entry, { face: 'great' });

    expect((await records.get('moodEntries', entry.id)).localDate).toBe('2027-05-08');
  });
});

describe('on two phones', () => {
  let first;
  let second;
  beforeEach(async () => {
    [first, second] = await launchOfflinePair();
    await checkIn(first, { minute: 0, face: 'low', note: 'Tired' });
    await checkIn(second, { minute: 10, face: 'good', note: 'Walked' });
  });

  async function expectOnBothPhones(expectedEntries) {
    expect(await readEntries(first)).toEqual(expectedEntries);
    expect(await readEntries(second)).toEqual(expectedEntries);
  }

  test('the later face wins with both notes when the earlier phone syncs first', async () => {
    await syncInOrder(first, second, second, first);

    await expectOnBothPhones([['good', 'Tired\n\nWalked']]);
  });

  test('the later face wins with both notes when the later phone syncs first', async () => {
    await syncInOrder(second, first, first, second);

    await expectOnBothPhones([['good', 'Tired\n\nWalked']]);
  });

  test('no note is repeated when both phones merge before either pushes', async () => {
    await syncInOrder(first, second, first, second, first, second);

    await expectOnBothPhones([['good', 'Tired\n\nWalked']]);
  });

  test('a note edited offline on a replaced entry is kept', async () => {
    await syncInOrder(first, second, second);
    const [entry] = await first.services.records.getAll('moodEntries');
    await first.services.mood.updateEntry(entry, { note: 'Slept badly' });

    await syncInOrder(first, first, second);

    await expectOnBothPhones([['good', 'Slept badly\n\nTired\n\nWalked']]);
  });

  test('the end of a sync applies the rule by itself', async () => {
    await syncInOrder(first);
    second.adapters.network.setOnline(true);

    await second.services.sync.syncNow();
    await second.services.mood.stop();

    expect(await second.services.records.getAll('moodEntries')).toHaveLength(1);
  });
});
