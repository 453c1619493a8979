import { createContext, use, useState, type PropsWithChildren, type ReactElement } from 'react';
import { NoticeStore } from './NoticeStore';
import { PreferenceStore } from './PreferenceStore';

export interface AppStores {
  notices: NoticeStore;
  preferences: PreferenceStore;
}

const StoresContext = createContext<AppStores | null>(null);

function startStores(): AppStores {
  const preferences = new PreferenceStore();
  void preferences.load();
  return { notices: new NoticeStore(), preferences };
}

export function AppStoresProvider({ children }: PropsWithChildren): ReactElement {
  const [stores] = useState(startStores);
  return <StoresContext value={stores}>{children}</StoresContext>;
}

export function useAppStores(): AppStores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useAppStores needs an AppStoresProvider above it');
  return stores;
}
