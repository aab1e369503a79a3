import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  randomUUID,
} from 'expo-crypto';

const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;

/** AES-256-GCM. Encrypted bytes are the nonce, the ciphertext and the tag. */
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
        const sealedData = AESSealedData.fromCombined(bytes);
        const buffer = await aesDecryptAsync(sealedData, key, { output: 'bytes' });
        // Android returns its whole output buffer, which older versions make one tag too long.
        return buffer.subarray(0, bytes.length - NONCE_LENGTH - TAG_LENGTH);
      },
    };
  },
};
