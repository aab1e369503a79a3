import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  randomUUID,
} from 'expo-crypto';

const NONCE_LENGTH = 12;
const NONCE_BASE64_LENGTH = (NONCE_LENGTH / 3) * 4;
const TAG_LENGTH = 16;

/**
 * AES-256-GCM. Encrypted bytes are the nonce, the ciphertext and the tag. Their base64 form is
 * converted natively, because in JavaScript that takes longer than the rest of loading a value.
 */
export const crypto = {
  createId: () => randomUUID(),

  /** Resolves to a new key as hexadecimal text. */
  async generateKey() {
    const key = await AESEncryptionKey.generate(256);
    return key.encoded('hex');
  },

  async createCipher(hexKey) {
    const key = await AESEncryptionKey.import(hexKey, 'hex');

    async function encryptAs(encoding, bytes) {
      const sealedData = await aesEncryptAsync(bytes, key);
      return sealedData.combined(encoding);
    }

    async function decryptSealedData(sealedData) {
      const buffer = await aesDecryptAsync(sealedData, key, { output: 'bytes' });
      // Android returns its whole output buffer, which older versions make one tag too long.
      return buffer.subarray(0, sealedData.combinedSize - NONCE_LENGTH - TAG_LENGTH);
    }

    return {
      encrypt: (bytes) => encryptAs('bytes', bytes),
      decrypt: async (bytes) => decryptSealedData(AESSealedData.fromCombined(bytes)),
      encryptToBase64: (bytes) => encryptAs('base64', bytes),
      /** On Android, `fromParts` accepts base64 and `fromCombined` does not. */
      async decryptFromBase64(text) {
        const nonce = text.slice(0, NONCE_BASE64_LENGTH);
        const ciphertextWithTag = text.slice(NONCE_BASE64_LENGTH);
        return decryptSealedData(AESSealedData.fromParts(nonce, ciphertextWithTag, TAG_LENGTH));
      },
    };
  },
};
