import type { Cipher } from './storage.types';

const NONCE_BYTES = 12;

export const webCipher = (key: CryptoKey): Cipher => ({
  async encrypt(plain) {
    const iv = crypto.getRandomValues(new Uint8Array(NONCE_BYTES));
    const body = new Uint8Array(await crypto.subtle.encrypt({ name: 'AES-GCM', iv }, key, plain));
    const sealed = new Uint8Array(NONCE_BYTES + body.length);
    sealed.set(iv);
    sealed.set(body, NONCE_BYTES);
    return sealed;
  },

  async decrypt(sealed) {
    const [iv, body] = [sealed.slice(0, NONCE_BYTES), sealed.slice(NONCE_BYTES)];
    return new Uint8Array(await crypto.subtle.decrypt({ name: 'AES-GCM', iv }, key, body));
  },
});
