import { createPhoneStorage } from '../../support/localStores.js';

test('a value is read back unchanged after a restart', async () => {
  const { openLocalStore } = createPhoneStorage();
  await openLocalStore().set('note', { text: 'café 🙂 שלום' });

  expect(await openLocalStore().get('note')).toEqual({ text: 'café 🙂 שלום' });
});

test('a stored value does not contain its text', async () => {
  const { openLocalStore, keyValueStore } = createPhoneStorage();

  await openLocalStore().set('note', 'private words');

  const storedBytes = Buffer.from(keyValueStore.values.get('user/note'), 'base64');
  expect(storedBytes.includes('private')).toBe(false);
});

test("one scope cannot decrypt another scope's value", async () => {
  const { openLocalStore, keyValueStore } = createPhoneStorage();
  await openLocalStore('first').set('note', 'private words');
  keyValueStore.values.set('second/note', keyValueStore.values.get('first/note'));

  expect(await openLocalStore('second').get('note')).toBeNull();
});

test('a corrupt value is reported by name', async () => {
  const { openLocalStore, keyValueStore } = createPhoneStorage();
  await openLocalStore().set('note', 'text');
  keyValueStore.values.set('user/note', 'corrupt');
  const localStore = openLocalStore();

  await localStore.get('note');

  expect(localStore.losses.getState().corruptNames).toEqual(['note']);
});

test('values restored without their key are reported as lost', async () => {
  const { openLocalStore, secretStore } = createPhoneStorage();
  await openLocalStore().set('note', 'text');
  secretStore.values.clear();
  const localStore = openLocalStore();

  expect(await localStore.get('note')).toBeNull();
  expect(localStore.losses.getState().isKeyLost).toBe(true);
});

test('a keychain error removes nothing, and the next read succeeds', async () => {
  const { openLocalStore, secretStore } = createPhoneStorage();
  await openLocalStore().set('note', 'text');
  const localStore = openLocalStore();
  const { get } = secretStore;
  secretStore.get = () => Promise.reject(new Error('keychain is locked'));
  await expect(localStore.get('note')).rejects.toThrow('keychain is locked');
  secretStore.get = get;

  expect(await localStore.get('note')).toBe('text');
});

test('data of a newer format version is refused', async () => {
  const { openLocalStore, keyValueStore } = createPhoneStorage();
  keyValueStore.values.set('user/formatVersion', '2');

  await expect(openLocalStore().get('note')).rejects.toThrow('formatVersion must be at most 1');
});

test('a value over 1 MB is refused', async () => {
  const localStore = createPhoneStorage().openLocalStore();

  await expect(localStore.set('note', 'a'.repeat(800_000))).rejects.toThrow(RangeError);
});

test('erasing a scope leaves only the values and key of other scopes', async () => {
  const { openLocalStore, keyValueStore, secretStore } = createPhoneStorage();
  await openLocalStore('user').set('note', 'text');
  await openLocalStore('user2').set('note', 'text');

  await openLocalStore('user').erase();

  expect([...keyValueStore.values.keys()]).toEqual(['user2/formatVersion', 'user2/note']);
  expect([...secretStore.values.keys()]).toEqual(['key.user2']);
});
