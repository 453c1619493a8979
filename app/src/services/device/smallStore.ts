import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ListedTextStore } from './storage.types';

export const smallStore: ListedTextStore = {
  read: (path) => AsyncStorage.getItem(path),
  write: (path, text) => AsyncStorage.setItem(path, text),
  remove: (path) => AsyncStorage.removeItem(path),
  paths: async (prefix) => (await AsyncStorage.getAllKeys()).filter((path) => path.startsWith(prefix)),
};
