import { launchSignedInPhone, stopPhones, waitForState } from '../../support/phones.js';

const LAST_NIGHT = {
  startMs: Date.parse('2027-05-06T23:00-04:00'),
  endMs: Date.parse('2027-05-07T06:30-04:00'),
};
const SLEEP_DAYS = [{ date: '2027-05-07', minutesAsleep: 450 }];

let phone;
let healthStore;

beforeEach(async () => {
  phone = await launchSignedInPhone();
  phone.adapters.clock.setNow('2027-05-07T16:00:00Z');
  ({ healthStore } = phone.adapters);
  healthStore.intervals = [LAST_NIGHT];
});
afterEach(stopPhones);

function getSleepState() {
  return phone.services.sleep.store.getState();
}

test('turning the switch on reads the recent nights', async () => {
  await phone.services.sleep.setEnabled(true);

  expect(getSleepState().days).toEqual(SLEEP_DAYS);
});

test('sleep and its switch are never queued for upload', async () => {
  phone.adapters.network.setOnline(false);

  await phone.services.sleep.setEnabled(true);

  expect(phone.services.outbox.store.getState().entries).toEqual([]);
});

test('no sleep is read after a denial', async () => {
  healthStore.promptAnswer = 'denied';

  await phone.services.sleep.setEnabled(true);

  expect(healthStore.calls).toEqual(['requestAccess']);
});

test('a failed read after a restart keeps the cached nights', async () => {
  await phone.services.sleep.setEnabled(true);
  healthStore.readError = new Error('The health database is locked');

  await phone.restart();

  const state = await waitForState(phone.services.sleep.store, ({ hasFailed }) => hasFailed);
  expect(state.days).toEqual(SLEEP_DAYS);
});

test('turning the switch off erases the cached nights', async () => {
  await phone.services.sleep.setEnabled(true);

  await phone.services.sleep.setEnabled(false);

  expect(await phone.services.localStore.get('sleepDays')).toBeNull();
});

test('access revoked in the background turns the switch off on return', async () => {
  await phone.services.sleep.setEnabled(true);
  phone.adapters.appState.setState('background');
  healthStore.access = 'denied';

  phone.adapters.appState.setState('active');

  const state = await waitForState(phone.services.sleep.store, ({ isEnabled }) => !isEnabled);
  expect(state.accessProblem).toBe('denied');
});
