import { createStore } from 'zustand/vanilla';

const FORMAT_VERSION = 1;

/** Android's AsyncStorage cannot read a row of about 2 MB, so values stay well below that. */
const MAX_VALUE_LENGTH = 1_000_000;

/** Returned by `getMany` in place of a value that fails authentication. */
export const CORRUPT_VALUE = Symbol('corrupt value');

/**
 * Encrypted JSON values under one `scope`, such as a user ID. Each scope has its own AES-GCM key
 * in the secret store. Names are stored in plaintext, so they must hold no journal text.
 *
 * `losses` reports what could not be read: `isKeyLost` when a restored backup held values but no
 * key, and `corruptNames` for single values.
 */
export function createLocalStore({ scope, keyValueStore, secretStore, crypto }) {
  const prefix = `${scope}/`;
  const versionKey = `${prefix}formatVersion`;
  const secretName = `key.${scope}`;
  const losses = createStore(() => ({ isKeyLost: false, corruptNames: [] }));
  let cipherPromise = null;
  let isErased = false;

  async function removeAllValues() {
    const keys = await keyValueStore.getKeys();
    await keyValueStore.removeMany(keys.filter((key) => key.startsWith(prefix)));
  }

  async function openCipher() {
    const [storedVersion] = await keyValueStore.getMany([versionKey]);
    if (Number(storedVersion) > FORMAT_VERSION) {
      throw new Error(`formatVersion must be at most ${FORMAT_VERSION}, found ${storedVersion}`);
    }
    const storedKey = await secretStore.get(secretName);
    if (storedKey !== null && storedVersion !== null) return crypto.createCipher(storedKey);

    if (storedVersion !== null) {
      await removeAllValues();
      losses.setState({ isKeyLost: true });
    }
    const key = storedKey ?? (await crypto.generateKey());
    await secretStore.set(secretName, key);
    await keyValueStore.set(versionKey, String(FORMAT_VERSION));
    return crypto.createCipher(key);
  }

  /** Resolves to `{ encrypt(bytes), decrypt(bytes) }`, which also protects this scope's files. */
  function getCipher() {
    if (isErased) return Promise.reject(new Error(`scope ${scope} has been erased`));
    cipherPromise ??= openCipher().catch((error) => {
      // The keychain can be unavailable for a moment, so the next call tries again.
      cipherPromise = null;
      throw error;
    });
    return cipherPromise;
  }

  /** Adds `name`, a value or a kind of encrypted file that could not be read, to `losses`. */
  function reportLoss(name) {
    losses.setState(({ corruptNames }) => ({
      corruptNames: [...new Set([...corruptNames, name])],
    }));
  }

  async function decodeValue(cipher, name, storedText) {
    if (storedText === null) return null;
    try {
      const bytes = await cipher.decryptFromBase64(storedText);
      return JSON.parse(new TextDecoder().decode(bytes));
    } catch {
      reportLoss(name);
      return CORRUPT_VALUE;
    }
  }

  async function getMany(names) {
    const cipher = await getCipher();
    const storedTexts = await keyValueStore.getMany(names.map((name) => prefix + name));
    return Promise.all(names.map((name, index) => decodeValue(cipher, name, storedTexts[index])));
  }

  /** Resolves to null when the value is missing or corrupt. */
  async function get(name) {
    const [value] = await getMany([name]);
    return value === CORRUPT_VALUE ? null : value;
  }

  async function set(name, value) {
    const cipher = await getCipher();
    const bytes = new TextEncoder().encode(JSON.stringify(value));
    const storedText = await cipher.encryptToBase64(bytes);
    if (storedText.length > MAX_VALUE_LENGTH) {
      throw new RangeError(
        `value ${name} must be at most ${MAX_VALUE_LENGTH} bytes, received ${storedText.length}`,
      );
    }
    if (isErased) throw new Error(`scope ${scope} has been erased`);
    await keyValueStore.set(prefix + name, storedText);
  }

  /** Resolves to the names of the stored values that start with `namePrefix`, without it. */
  async function listNames(namePrefix) {
    const keyPrefix = prefix + namePrefix;
    const keys = await keyValueStore.getKeys();
    return keys
      .filter((key) => key.startsWith(keyPrefix))
      .map((key) => key.slice(keyPrefix.length));
  }

  function remove(name) {
    return keyValueStore.removeMany([prefix + name]);
  }

  /** Removes every value and the key. Later reads and writes reject. */
  async function erase() {
    isErased = true;
    await removeAllValues();
    await secretStore.remove(secretName);
  }

  return { losses, reportLoss, getCipher, get, getMany, listNames, set, remove, erase };
}
