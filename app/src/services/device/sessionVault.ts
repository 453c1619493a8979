import * as SecureStore from 'expo-secure-store';

const KEY = 'session';
// A refresh may finish after the phone is locked, and a backup must not carry the session elsewhere.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const sessionVault = {
  read: (): Promise<string | null> => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (text: string): Promise<void> => SecureStore.setItemAsync(KEY, text, OPTIONS),
  clear: (): Promise<void> => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
