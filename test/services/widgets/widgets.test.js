import { summarizeWeek } from '../../../src/services/widgets/summarizeWeek.js';
import { launchSignedInPhone, stopPhones } from '../../support/phones.js';

afterEach(stopPhones);

function summarizeAt(now, journal) {
  const emptyJournal = { reflections: [], homework: [] };
  return summarizeWeek({ ...emptyJournal, ...journal, now, timeZone: 'America/New_York' });
}

async function launchPhoneWithReflection() {
  const phone = await launchSignedInPhone();
  await phone.services.reflections.create({ body: 'Private words' });
  await phone.services.widgets.refresh();
  return phone;
}

test.each([
  ['late on Sunday', '2027-05-10T03:59:00.000Z', '2027-05-10T04:00:00.000Z'],
  ['at the start of Monday', '2027-05-10T04:00:00.000Z', '2027-05-17T04:00:00.000Z'],
  ['before a clock change', '2027-11-02T12:00:00.000Z', '2027-11-08T05:00:00.000Z'],
])('%s the week ends at the next local midnight of a Monday', (_, now, expected) => {
  expect(summarizeAt(now).endsAt).toBe(expected);
});

test('only reflections since Monday count', () => {
  const reflections = [
    { createdAt: '2027-05-10T03:59:59.999Z' },
    { createdAt: '2027-05-10T04:00:00.000Z' },
  ];

  expect(summarizeAt('2027-05-12T12:00:00.000Z', { reflections }).reflectionCount).toBe(1);
});

test('only homework that was done since Monday counts', () => {
  const homework = [
    { status: 'done', doneAt: '2027-05-09T12:00:00.000Z' },
    { status: 'done', doneAt: '2027-05-11T12:00:00.000Z' },
    { status: 'open', doneAt: null },
  ];

  expect(summarizeAt('2027-05-12T12:00:00.000Z', { homework }).homeworkCount).toBe(1);
});

test('the widgets receive counts and no text', async () => {
  const { adapters } = await launchPhoneWithReflection();

  expect(adapters.homeScreen.week).toEqual({
    endsAt: expect.stringMatching(/^20.*Z$/),
    reflectionCount: 1,
    homeworkCount: 0,
  });
});

test('leaving the app applies a change that is still delayed', async () => {
  const phone = await launchPhoneWithReflection();
  await phone.services.reflections.create({ body: 'More words' });

  phone.adapters.appState.setState('background');
  await phone.services.widgets.stop();

  expect(phone.adapters.homeScreen.week.reflectionCount).toBe(2);
});

test('unchanged counts are not drawn again', async () => {
  const { adapters, services } = await launchPhoneWithReflection();
  const { updateCount } = adapters.homeScreen;

  await services.widgets.refresh();

  expect(adapters.homeScreen.updateCount).toBe(updateCount);
});

test('signing out removes the counts', async () => {
  const { adapters, services } = await launchPhoneWithReflection();

  await services.account.signOut();

  expect(adapters.homeScreen.week).toBeNull();
});

test('deleting the account removes the counts', async () => {
  const { adapters, services } = await launchPhoneWithReflection();

  await services.accountDeletion.deleteAccount();

  expect(adapters.homeScreen.week).toBeNull();
});
