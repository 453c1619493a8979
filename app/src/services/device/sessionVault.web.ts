import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'session';

/** A browser has no keychain. The server's content security policy keeps other scripts away from this. */
export const sessionVault = {
  read: (): Promise<string | null> => AsyncStorage.getItem(KEY),
  write: (text: string): Promise<void> => AsyncStorage.setItem(KEY, text),
  clear: (): Promise<void> => AsyncStorage.removeItem(KEY),
};
