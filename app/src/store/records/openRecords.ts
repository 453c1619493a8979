import type { AxiosInstance } from 'axios';
import { AccountCache } from '../../services/cache/AccountCache';
import { readWrites } from '../../services/cache/outboxStorage';
import { STARTUP_COLLECTIONS } from '../../services/cache/pageLayout';
import { RecordPages } from '../../services/cache/RecordPages';
import { Vault } from '../../services/cache/Vault';
import type { DeviceStorage } from '../../services/device/storage.types';
import { SyncClient } from '../../services/sync/SyncClient';
import { AccountRecords } from './AccountRecords';
import { Outbox } from './Outbox';
import { Synchronizer } from './Synchronizer';

export interface AccountData {
  cache: AccountCache;
  /** The same, for what is too large for the small store. */
  files: Omit<AccountCache, 'keys'>;
  records: AccountRecords;
  sync: Synchronizer;
  close: () => void;
}

interface Surroundings {
  userId: string;
  api: AxiosInstance;
  storage: DeviceStorage;
  newId: () => string;
  /** Called when there is something new to send or to pull. */
  onWork: (sync: Synchronizer) => void;
}

/** Puts the sync core together. Nothing under it imports React Native, so tests and benchmarks run it in Node. */
export async function openRecords({
  userId,
  api,
  storage,
  newId,
  onWork,
}: Surroundings): Promise<AccountData> {
  const vault = await Vault.open(storage, userId);
  const [pages, writes] = await Promise.all([RecordPages.open(vault), readWrites(vault)]);
  const outbox = new Outbox(vault, newId, writes);
  const client = new SyncClient(api);
  const sync = new Synchronizer({ client, outbox, pages, onChanges: (changes) => records.apply(changes) });
  const records: AccountRecords = new AccountRecords({ pages, outbox, requestSync: () => onWork(sync) });
  await Promise.all(STARTUP_COLLECTIONS.map((name) => records[name].load()));
  const close = (): void => {
    client.close();
    vault.close();
  };
  return {
    cache: new AccountCache(vault),
    files: new AccountCache(vault, vault.files),
    records,
    sync,
    close,
  };
}
