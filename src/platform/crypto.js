import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  randomUUID,
} from 'expo-crypto';

/** AES-256-GCM. Encrypted bytes are the 12-byte nonce, the ciphertext and the 16-byte tag. */
export const crypto = {
  createId: () => randomUUID(),

  /** Resolves to a new key as hexadecimal text. */
  async generateKey() {
    const key = await AESEncryptionKey.generate(256);
    return key.encoded('hex');
  },

  async createCipher(hexKey) {
    const key = await AESEncryptionKey.import(hexKey, 'hex');
    return {
      async encrypt(bytes) {
        const sealedData = await aesEncryptAsync(bytes, key);
        return sealedData.combined('bytes');
      },
      async decrypt(bytes) {
        return aesDecryptAsync(AESSealedData.fromCombined(bytes), key, { output: 'bytes' });
      },
    };
  },
};
