import { createStore, get, promisifyRequest, set } from 'idb-keyval';
import type { TextStore } from './storage.types';

const files = createStore('astrology-files', 'files');

export const fileStore: TextStore = {
  read: async (path) => (await get<string>(path, files)) ?? null,
  write: (path, text) => set(path, text, files),
  remove: (path) =>
    files('readwrite', (store) => {
      store.delete(path);
      store.delete(IDBKeyRange.bound(`${path}/`, `${path}/\uffff`));
      return promisifyRequest(store.transaction);
    }),
};
