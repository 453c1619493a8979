import type { AxiosInstance } from 'axios';
import { reaction } from 'mobx';
import { AppState } from 'react-native';
import { newId } from '../helpers/newId';
import { Vault } from '../services/cache/Vault';
import { fileStore } from '../services/device/fileStore';
import { keyRing } from '../services/device/keyRing';
import { discardSharedFiles } from '../services/device/share';
import { smallStore } from '../services/device/smallStore';
import { openRecords, type AccountData } from './records/openRecords';
import type { Synchronizer } from './records/Synchronizer';

export type { AccountCache } from '../services/cache/AccountCache';
export type { AccountRecords } from './records/AccountRecords';
export type { RecordSet } from './records/RecordSet';
export type { RecordShelf } from './records/RecordShelf';
export type { AccountData, Synchronizer };

const SYNC_EVERY_MS = 30_000;
const storage = { small: smallStore, files: fileStore, keyRing };

interface AccountLink {
  userId: string;
  api: AxiosInstance;
  connection: { readonly isOnline: boolean };
}

/** Calls back now, on reconnecting, on coming to the foreground and at intervals there. Returns how to stop. */
function whenSyncIsDue(connection: AccountLink['connection'], onDue: () => void): () => void {
  const ifActive = (): void => {
    if (AppState.currentState === 'active') onDue();
  };
  const stopWatching = reaction(() => connection.isOnline, onDue, { fireImmediately: true });
  const foreground = AppState.addEventListener('change', ifActive);
  const timer = setInterval(ifActive, SYNC_EVERY_MS);
  return () => {
    stopWatching();
    foreground.remove();
    clearInterval(timer);
  };
}

/** Opens an account's records on this device, and keeps them in step with the server until closed. */
export async function openAccountData({ userId, api, connection }: AccountLink): Promise<AccountData> {
  const syncQuietly = (sync: Synchronizer): void => {
    if (connection.isOnline) sync.runInBackground();
  };
  const data = await openRecords({ userId, api, storage, newId, onWork: syncQuietly });
  const stopSyncing = whenSyncIsDue(connection, () => syncQuietly(data.sync));
  const close = (): void => {
    stopSyncing();
    data.close();
    discardSharedFiles();
  };
  return { ...data, close };
}

export const eraseAccountData = (userId: string): Promise<void> => Vault.erase(storage, userId);
