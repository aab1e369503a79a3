import { launchSignedInPhone, stopPhones } from '../../support/phones.js';

const WORK_TEXT = 'My boss praised my work at the office.';
const SLEEP_TEXT = 'I could not sleep and the insomnia is back.';
const MONEY_TEXT = 'The rent and my debt leave no money.';

afterEach(stopPhones);

async function launchOfflinePhone(options) {
  const phone = await launchSignedInPhone(options);
  phone.adapters.network.setOnline(false);
  return phone;
}

/** A conflict schedules a sync, whose tagging then needs another. */
async function syncInOrder(...phones) {
  for (const phone of phones) {
    phone.adapters.network.setOnline(true);
    for (let round = 0; round < 3; round += 1) {
      await phone.services.reflections.waitForTagging();
      await phone.services.sync.syncNow();
    }
  }
}

/** Resolves to `[topicId, body]` for each mention. The body of a deleted reflection is null. */
async function listMentions({ services: { records, reflections } }) {
  await reflections.waitForTagging();
  await records.load('reflections');
  return (await records.getAll('topicMentions'))
    .map(({ topicId, sourceId }) => [
      topicId,
      records.getLoaded('reflections', sourceId)?.body ?? null,
    ])
    .sort();
}

async function launchOfflinePair() {
  const first = await launchSignedInPhone();
  const reflection = await first.services.reflections.create({ body: WORK_TEXT });
  await syncInOrder(first);
  const second = await launchOfflinePhone({ email: first.services.user.email });
  first.adapters.network.setOnline(false);
  return { first, second, reflection };
}

test('a reflection written offline is tagged with its themes', async () => {
  const { services } = await launchOfflinePhone();

  const { id, createdAt } = await services.reflections.create({ body: WORK_TEXT });
  await services.reflections.waitForTagging();

  expect(await services.records.getAll('topics')).toMatchObject([{ id: 'work', name: 'Work' }]);
  expect(await services.records.getAll('topicMentions')).toEqual([
    { id: `${id}_work`, topicId: 'work', sourceType: 'reflection', sourceId: id, at: createdAt },
  ]);
});

test('an edit replaces the mentions', async () => {
  const phone = await launchOfflinePhone();
  const reflection = await phone.services.reflections.create({ body: WORK_TEXT });
  await phone.services.reflections.waitForTagging();

  await phone.services.reflections.update(reflection, SLEEP_TEXT);

  expect(await listMentions(phone)).toEqual([['sleep', SLEEP_TEXT]]);
});

test('a topic that an edit removed can return after a sync', async () => {
  const phone = await launchSignedInPhone();
  const { reflections } = phone.services;
  const original = await reflections.create({ body: WORK_TEXT });
  await syncInOrder(phone);
  const edited = await reflections.update(original, SLEEP_TEXT);
  await syncInOrder(phone);

  await reflections.update(edited, WORK_TEXT);
  await syncInOrder(phone);

  expect(await listMentions(phone)).toEqual([['work', WORK_TEXT]]);
});

test('deleting a reflection removes its mentions', async () => {
  const phone = await launchOfflinePhone();
  const { id } = await phone.services.reflections.create({ body: WORK_TEXT });
  await phone.services.reflections.waitForTagging();

  await phone.services.reflections.remove(id);

  expect(await listMentions(phone)).toEqual([]);
});

test('an unsent reflection without mentions is tagged at launch', async () => {
  const phone = await launchOfflinePhone();
  const at = '2027-05-07T16:00:00.000Z';
  await phone.services.records.create('reflections', {
    body: WORK_TEXT,
    createdAt: at,
    updatedAt: at,
  });

  await phone.restart();

  expect(await listMentions(phone)).toEqual([['work', WORK_TEXT]]);
});

test('a phone that has not pulled a renamed topic keeps the name', async () => {
  const first = await launchSignedInPhone();
  const second = await launchOfflinePhone({ email: first.services.user.email });
  await first.services.records.create(
    'topics',
    { name: 'The office', color: '#9CCBFA' },
    { id: 'work' },
  );
  await syncInOrder(first);

  await second.services.reflections.create({ body: WORK_TEXT });
  await syncInOrder(second);

  expect(await second.services.records.getAll('topics')).toMatchObject([{ name: 'The office' }]);
});

test('both texts of a conflicting edit have their own mentions', async () => {
  const { first, second, reflection } = await launchOfflinePair();
  await first.services.reflections.update(reflection, SLEEP_TEXT);
  await second.services.reflections.update(reflection, MONEY_TEXT);

  await syncInOrder(first, second, first);

  expect(await listMentions(first)).toEqual([
    ['money', MONEY_TEXT],
    ['sleep', SLEEP_TEXT],
  ]);
});

test('text that survives a conflicting deletion keeps one mention', async () => {
  const { first, second, reflection } = await launchOfflinePair();
  await first.services.reflections.update(reflection, SLEEP_TEXT);
  await second.services.reflections.remove(reflection.id);

  await syncInOrder(first, second, first);

  expect(await listMentions(first)).toEqual([['sleep', SLEEP_TEXT]]);
});
