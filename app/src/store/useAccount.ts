import { createContext, use } from 'react';
import type { Account, StoreOf } from './account';

export const AccountContext = createContext<Account | null>(null);

/** Null for a guest. */
export const useOptionalAccount = (): Account | null => use(AccountContext);

export function useAccount(): Account {
  const account = useOptionalAccount();
  if (!account) throw new Error('Wrap this screen in requireAccount');
  return account;
}

export const useAccountStore = <Store>(storeOf: StoreOf<Store>): Store => storeOf(useAccount());

export function useOptionalAccountStore<Store>(storeOf: StoreOf<Store>): Store | null {
  const account = useOptionalAccount();
  return account && storeOf(account);
}
