import type { AxiosInstance } from 'axios';
import { createContext, use, useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { asGuest, createApi } from '../helpers/http/api';
import { backendUrl } from '../services/device/backendUrl';
import { CatalogueStore } from './library/CatalogueStore';
import { ConnectionStore } from './ConnectionStore';
import { NoticeStore } from './NoticeStore';
import { PreferenceStore } from './PreferenceStore';
import { SessionStore } from './SessionStore';

export interface AppStores {
  /** For public routes: it sends no token. */
  api: AxiosInstance;
  catalogue: CatalogueStore;
  connection: ConnectionStore;
  notices: NoticeStore;
  preferences: PreferenceStore;
  session: SessionStore;
}

const StoresContext = createContext<AppStores | null>(null);

function startStores(): AppStores {
  const baseUrl = backendUrl();
  const api = createApi({ baseUrl, authorize: asGuest });
  const connection = new ConnectionStore(baseUrl);
  const preferences = new PreferenceStore();
  const session = new SessionStore({ baseUrl, api, connection });
  void preferences.load();
  return {
    api,
    catalogue: new CatalogueStore(api),
    connection,
    notices: new NoticeStore(),
    preferences,
    session,
  };
}

export function AppStoresProvider({ children }: PropsWithChildren): ReactElement {
  const [stores] = useState(startStores);
  // Android can destroy the screen and keep the JavaScript alive: two open copies must not share one cache.
  useEffect(() => {
    void stores.session.resume();
    return () => stores.session.account?.close();
  }, [stores]);
  return <StoresContext value={stores}>{children}</StoresContext>;
}

export function useAppStores(): AppStores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useAppStores needs an AppStoresProvider above it');
  return stores;
}
