import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStores } from '../../store/AppStoresProvider';
import { useAccount } from '../../store/useAccount';

/** The props that make a list of synced records refresh when pulled. */
export function usePullToRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const { sync } = useAccount();
  const { notices } = useAppStores();
  const { t } = useTranslation();
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = (): void => {
    setRefreshing(true);
    notices.watch(
      sync.run().finally(() => setRefreshing(false)),
      t('needsConnection'),
    );
  };
  return { refreshing, onRefresh };
}
