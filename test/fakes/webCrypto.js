import { bytesToHex, concatBytes, hexToBytes, randomBytes } from '@noble/hashes/utils.js';
import base64 from 'base64-js';

const NONCE_LENGTH = 12;

/** Real AES-256-GCM through Web Crypto, in the byte layout of src/platform/crypto.js. */
export const webCrypto = {
  createId: () => crypto.randomUUID(),
  generateKey: async () => bytesToHex(randomBytes(32)),
  async createCipher(hexKey) {
    const usages = ['encrypt', 'decrypt'];
    const key = await crypto.subtle.importKey('raw', hexToBytes(hexKey), 'AES-GCM', false, usages);

    async function encrypt(bytes) {
      const iv = randomBytes(NONCE_LENGTH);
      const ciphertext = await crypto.subtle.encrypt({ name: 'AES-GCM', iv }, key, bytes);
      return concatBytes(iv, new Uint8Array(ciphertext));
    }

    async function decrypt(bytes) {
      const algorithm = { name: 'AES-GCM', iv: bytes.subarray(0, NONCE_LENGTH) };
      const plaintext = await crypto.subtle.decrypt(algorithm, key, bytes.subarray(NONCE_LENGTH));
      return new Uint8Array(plaintext);
    }

    return {
      encrypt,
      decrypt,
      encryptToBase64: async (bytes) => base64.fromByteArray(await encrypt(bytes)),
      decryptFromBase64: async (text) => decrypt(base64.toByteArray(text)),
    };
  },
};
