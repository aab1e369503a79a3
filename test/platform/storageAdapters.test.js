import AsyncStorage from '@react-native-async-storage/async-storage';
import * as ExpoCrypto from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { crypto } from '../../src/platform/crypto.js';
import { createAuthPersistence } from '../../src/platform/firebase/createAuthPersistence.js';
import { keyValueStore } from '../../src/platform/keyValueStore.js';
import { secretStore } from '../../src/platform/secretStore.js';
import { createPhoneStorage } from '../support/localStores.js';
import { webCrypto } from '../fakes/webCrypto.js';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock-this-device-only',
  setItemAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  AESEncryptionKey: { import: jest.fn(async () => 'key') },
  AESSealedData: {
    fromCombined: jest.fn((bytes) => ({ combinedSize: bytes.length })),
    fromParts: jest.fn(() => ({ combinedSize: 28 })),
  },
  aesDecryptAsync: jest.fn(async () => new Uint8Array()),
}));

test('values are returned in the order of their keys, which Android does not keep', async () => {
  AsyncStorage.multiGet.mockResolvedValueOnce([
    ['second', '2'],
    ['first', '1'],
  ]);

  expect(await keyValueStore.getMany(['first', 'missing', 'second'])).toEqual(['1', null, '2']);
});

test('removing no keys does not call the native module', async () => {
  await keyValueStore.removeMany([]);

  expect(AsyncStorage.multiRemove).not.toHaveBeenCalled();
});

test('a key stays readable while the phone is locked, and never leaves the phone', async () => {
  await secretStore.set('key.user', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key.user', 'secret', {
    keychainAccessible: 'after-first-unlock-this-device-only',
  });
});

test('combined data is passed as bytes, the only form that Android accepts', async () => {
  const bytes = new Uint8Array([1, 2, 3]);

  await (await crypto.createCipher('00')).decrypt(bytes);

  expect(ExpoCrypto.AESSealedData.fromCombined).toHaveBeenCalledWith(bytes);
  expect(ExpoCrypto.aesDecryptAsync).toHaveBeenCalledWith({ combinedSize: 3 }, 'key', {
    output: 'bytes',
  });
});

test('base64 is split after the 12 bytes of the nonce', async () => {
  const nonce = btoa('n'.repeat(12));
  const ciphertextWithTag = btoa('c'.repeat(17));
  const cipher = await crypto.createCipher('00');

  await cipher.decryptFromBase64(btoa('n'.repeat(12) + 'c'.repeat(17)));

  expect(ExpoCrypto.AESSealedData.fromParts).toHaveBeenCalledWith(nonce, ciphertextWithTag, 16);
});

test('decryption removes the zeros that an older Android appends to the plaintext', async () => {
  ExpoCrypto.aesDecryptAsync.mockResolvedValueOnce(new Uint8Array([7, 8, ...Array(16).fill(0)]));
  const cipher = await crypto.createCipher('00');

  const bytes = await cipher.decrypt(new Uint8Array(12 + 2 + 16));

  expect([...bytes]).toEqual([7, 8]);
});

test("Firebase's session is written through the encrypted store", async () => {
  const storage = createPhoneStorage();
  const Persistence = createAuthPersistence({ ...storage, crypto: webCrypto });

  await new Persistence()._set('session', { email: 'owner@example.com' });

  expect(await storage.openLocalStore('auth').get('session')).toBe('{"email":"owner@example.com"}');
});
