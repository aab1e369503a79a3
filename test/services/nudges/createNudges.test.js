import { launchSignedInPhone, stopPhones, waitForState } from '../../support/phones.js';

const DETAILED = { nudgeTimes: ['09:00', '20:00'], nudgeStyle: 'detailed' };

let phone;
let sender;
let nudges;
let homework;

beforeEach(async () => {
  phone = await launchSignedInPhone();
  phone.adapters.network.setOnline(false);
  // 08:00 in New York.
  phone.adapters.clock.setNow('2027-05-10T12:00:00Z');
  sender = phone.adapters.nudgeSender;
  nudges = phone.services.nudges;
  const fields = { text: 'Take a walk', status: 'open', createdAt: '2027-05-10T11:00:00.000Z' };
  homework = await phone.services.records.create('homework', fields);
});
afterEach(stopPhones);

function waitForNextNudge(expectedInstant) {
  return waitForState(nudges.store, (state) => state.nextNudgeAt === expectedInstant);
}

test('nothing is asked or scheduled while nudges are off', async () => {
  await nudges.refresh();

  expect(sender.calls).toEqual([]);
});

test('turning nudges on asks permission and schedules them', async () => {
  await nudges.savePreference(DETAILED);

  expect(sender.getScheduled()[0]).toMatchObject({
    body: 'Take a walk',
    url: `/homework/${homework.id}`,
    scheduledFor: '2027-05-10T13:00:00.000Z',
  });
});

test('denied permission schedules nothing', async () => {
  sender.permissionAnswer = 'denied';

  await nudges.savePreference(DETAILED);

  expect(sender.calls).toEqual([{ name: 'requestPermission' }]);
});

test('permission granted in system settings takes effect on foreground', async () => {
  sender.permission = 'denied';
  await nudges.savePreference(DETAILED);
  phone.adapters.appState.setState('background');

  sender.permission = 'granted';
  phone.adapters.appState.setState('active');
  await waitForNextNudge('2027-05-10T13:00:00.000Z');

  expect(sender.getScheduled()).toHaveLength(28);
});

test('an unchanged plan is not scheduled again', async () => {
  await nudges.savePreference(DETAILED);
  sender.calls = [];

  await nudges.refresh();

  expect(sender.calls).toEqual([]);
});

test('completing the homework cancels its nudges', async () => {
  await nudges.savePreference(DETAILED);

  await phone.services.records.update('homework', homework.id, { status: 'done' });
  await waitForNextNudge(null);

  expect(sender.getScheduled()).toEqual([]);
});

test('face lock makes scheduled nudges discreet', async () => {
  await nudges.savePreference(DETAILED);

  await phone.services.userPreferences.update({ isFaceLockOn: true });
  await nudges.refresh();

  expect(new Set(sender.getScheduled().map((nudge) => nudge.title))).toEqual(
    new Set(['Afterword']),
  );
});

test('a recording suspends the nudges within its longest duration', async () => {
  await nudges.savePreference(DETAILED);

  await phone.services.recording.begin({ appointmentId: null });
  await waitForNextNudge('2027-05-11T00:00:00.000Z');

  expect(sender.getScheduled().filter(({ id }) => id.startsWith('nudge-'))).toHaveLength(27);
});

test("rescheduling keeps the recorder's warning of its time limit", async () => {
  await nudges.savePreference(DETAILED);
  await phone.services.recording.begin({ appointmentId: null });

  await nudges.refresh();

  expect(await sender.listScheduledIds()).toContain('recording-limit');
});

test('nudges return when the recording ends', async () => {
  await nudges.savePreference(DETAILED);
  await phone.services.recording.begin({ appointmentId: null });
  await waitForNextNudge('2027-05-11T00:00:00.000Z');
  phone.adapters.recorder.recordFor(5);

  await phone.services.recording.finish();
  await waitForNextNudge('2027-05-10T13:00:00.000Z');

  expect(sender.getScheduled()).toHaveLength(28);
});

test('moving the times after two nudges adds no third that day', async () => {
  await nudges.savePreference(DETAILED);
  // 21:00 in New York.
  phone.adapters.clock.setNow('2027-05-11T01:00:00Z');

  await nudges.savePreference({ ...DETAILED, nudgeTimes: ['22:00'] });

  expect(sender.getScheduled()[0].scheduledFor).toBe('2027-05-12T02:00:00.000Z');
});

test('signing out cancels and dismisses every nudge', async () => {
  await nudges.savePreference(DETAILED);
  sender.fireNext();

  await phone.services.account.signOut();

  expect([sender.getScheduled(), sender.delivered]).toEqual([[], []]);
});
