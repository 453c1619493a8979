import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/ui/Callout';
import { useAppStores } from '../../store/AppStoresProvider';
import { useOptionalAccount } from '../../store/useAccount';
import { useSyncRetry } from './useSyncRetry';

/** Says why work has not reached the server. Shows nothing while all is well. */
export const SyncBanner = observer(function SyncBanner() {
  const sync = useOptionalAccount()?.sync;
  const { connection } = useAppStores();
  const { t } = useTranslation(['sync', 'common']);
  const { isRetrying, retry } = useSyncRetry();
  if (!sync) return null;

  const action = { label: t('common:retry'), busy: isRetrying, onPress: () => retry(sync) };
  if (sync.isStorageFull) return <Callout tone="caution" text={t('storageFull')} action={action} />;
  if (sync.unsentCount === 0) return null;
  if (!connection.isOnline)
    return <Callout icon="cloud-off" text={t('offline', { count: sync.unsentCount })} />;
  if (sync.failedCount === 0) return null;
  const text = sync.isAccountFull ? t('accountFull') : t('failed', { count: sync.unsentCount });
  return <Callout tone="caution" text={text} action={action} />;
});
