import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layouts/Screen';
import { ActionButton } from '../../components/ui/ActionButton';
import { EmptyState } from '../../components/ui/EmptyState';
import { useAppStores } from '../../store/AppStoresProvider';
import { useAccount } from '../../store/useAccount';
import { RequestStatus } from '../shell/RequestStatus';
import { useRequest } from '../shell/useRequest';

/** A new device learns what the account holds before it chooses between Onboarding and Home. */
export const FirstPull = observer(function FirstPull() {
  const { t } = useTranslation('account');
  const { session } = useAppStores();
  const { sync } = useAccount();
  const request = useRequest();
  const { run } = request;
  useEffect(() => run(() => sync.run()), [run, sync]);

  const footer = (
    <>
      <RequestStatus request={request} />
      <ActionButton
        kind="plain"
        label={t('signOut.title')}
        onPress={() => void session.signOut({ erase: false })}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <EmptyState icon="download-cloud" title={t('firstPull')} />
    </Screen>
  );
});
