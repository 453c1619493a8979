import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStores } from '../../store/AppStoresProvider';
import type { Synchronizer } from '../../store/accountData';

interface SyncRetry {
  isRetrying: boolean;
  retry: (sync: Synchronizer) => void;
}

/** A retry that the user asked for says so when it changes nothing. */
export function useSyncRetry(): SyncRetry {
  const { notices, connection } = useAppStores();
  const { t } = useTranslation();
  const [isRetrying, setRetrying] = useState(false);

  async function retry(sync: Synchronizer): Promise<void> {
    setRetrying(true);
    const [outcome] = await Promise.allSettled([sync.run()]);
    setRetrying(false);
    if (outcome.status === 'rejected' || sync.failedCount > 0)
      notices.show(connection.isOnline ? t('stillFailing', { ns: 'sync' }) : t('needsConnection'));
  }

  return { isRetrying, retry: (sync) => void retry(sync) };
}
