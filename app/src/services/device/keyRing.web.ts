import { createStore, del, get, update } from 'idb-keyval';
import type { KeyRing } from './storage.types';
import { webCipher } from './webCipher';

const keys = createStore('astrology-keys', 'keys');

/** A browser has no keychain. It keeps a key that scripts can use but never read. */
export const keyRing: KeyRing = {
  async find(userId) {
    const key = await get<CryptoKey>(userId, keys);
    return key ? webCipher(key) : null;
  },

  async create(userId) {
    let key = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, [
      'encrypt',
      'decrypt',
    ]);
    // Another tab may have stored its key first.
    await update<CryptoKey>(userId, (stored) => (key = stored ?? key), keys);
    return webCipher(key);
  },

  remove: (userId) => del(userId, keys),
};
