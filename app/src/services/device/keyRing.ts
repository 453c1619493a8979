import { AESEncryptionKey, AESSealedData, aesDecryptAsync, aesEncryptAsync } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import type { Cipher, KeyRing } from './storage.types';

const entryFor = (userId: string): string => `cache-key.${userId}`;

const cipherWith = (key: AESEncryptionKey): Cipher => ({
  encrypt: async (plain) => (await aesEncryptAsync(plain, key)).combined(),
  decrypt: (sealed) => aesDecryptAsync(AESSealedData.fromCombined(sealed), key),
});

export const keyRing: KeyRing = {
  async find(userId) {
    const saved = await SecureStore.getItemAsync(entryFor(userId));
    return saved ? cipherWith(await AESEncryptionKey.import(saved, 'hex')) : null;
  },

  async create(userId) {
    const key = await AESEncryptionKey.generate();
    // The key stays out of backups, so a backed-up cache cannot be read on another phone.
    await SecureStore.setItemAsync(entryFor(userId), await key.encoded('hex'), {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    return cipherWith(key);
  },

  remove: (userId) => SecureStore.deleteItemAsync(entryFor(userId)),
};
