const { gcm } = require('@noble/ciphers/aes.js');
const { createHash, randomBytes, randomFillSync } = require('node:crypto');

const IV_BYTES = 12;
const keyOf = (buffer) => ({
  bytes: Uint8Array.from(buffer),
  encoded: async (encoding) => buffer.toString(encoding),
});

/** Real AES-GCM, in expo-crypto's layout: the IV, the ciphertext, then the tag. */
module.exports = {
  AESEncryptionKey: {
    generate: async () => keyOf(randomBytes(32)),
    import: async (text, encoding) => keyOf(Buffer.from(text, encoding)),
  },
  AESSealedData: { fromCombined: (bytes) => bytes },
  async aesEncryptAsync(plain, key) {
    const iv = Uint8Array.from(randomBytes(IV_BYTES));
    const sealed = Buffer.concat([iv, gcm(key.bytes, iv).encrypt(plain)]);
    return { combined: async () => Uint8Array.from(sealed) };
  },
  aesDecryptAsync: async (sealed, key) =>
    gcm(key.bytes, sealed.slice(0, IV_BYTES)).decrypt(sealed.slice(IV_BYTES)),
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  CryptoEncoding: { BASE64: 'base64' },
  digestStringAsync: async (algorithm, text, { encoding }) =>
    createHash(algorithm).update(text).digest(encoding),
  getRandomValues: randomFillSync,
};
