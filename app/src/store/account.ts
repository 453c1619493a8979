import type { User } from '@astrology/contract/account';
import type { AxiosInstance } from 'axios';
import { untracked } from 'mobx';
import { createApi, type Backend } from '../helpers/http/api';
import { RequestFailure } from '../helpers/http/failure';
import { createStream, type PostStream } from '../helpers/http/stream';
import { localBilling } from '../services/billing/localBilling';
import { openAccountData, type AccountData } from './accountData';
import { PlanStore } from './PlanStore';

type AreaStore = object & { dispose?: () => void };

/** Everything that belongs to the signed-in user. It is dropped whole at sign-out. */
export interface Account extends AccountData {
  userId: string;
  api: AxiosInstance;
  stream: PostStream;
  connection: { isOnline: boolean };
  plan: PlanStore;
}

export type StoreOf<Store> = (account: Account) => Store;

const areaStores = new WeakMap<Account, Map<StoreOf<object>, AreaStore>>();

/** Makes an area's store on first use, once per account. Its `dispose`, if any, runs at sign-out. */
export function perAccount<Store extends object>(make: StoreOf<Store>): StoreOf<Store> {
  return (account) => {
    const stores = areaStores.get(account) ?? new Map<StoreOf<object>, AreaStore>();
    areaStores.set(account, stores);
    if (!stores.has(make))
      stores.set(
        make,
        untracked(() => make(account)),
      );
    return stores.get(make) as Store;
  };
}

export function requireConnection({ connection }: Pick<Account, 'connection'>): void {
  if (!connection.isOnline) throw new RequestFailure('offline');
}

/** Posts once the records that the request may name have reached the server. */
export async function postSynced(account: Account, path: string, body: object): Promise<unknown> {
  requireConnection(account);
  await account.sync.flush();
  return (await account.api.post<unknown>(path, body)).data;
}

export async function openAccount(
  user: User,
  backend: Backend,
  connection: Account['connection'],
): Promise<Account> {
  const basics = { userId: user.id, api: createApi(backend), connection };
  const data = await openAccountData(basics);
  const plan = new PlanStore(user, {
    ...basics,
    cache: data.cache,
    billing: localBilling(basics.api, data.cache),
  });
  await plan.start();

  const account: Account = {
    ...basics,
    ...data,
    plan,
    stream: createStream(backend),
    close() {
      plan.dispose();
      areaStores.get(account)?.forEach((store) => store.dispose?.());
      data.close();
    },
  };
  return account;
}
