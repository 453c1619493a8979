import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/ui/ConfirmDialog';
import { useAccount } from '../../../store/useAccount';
import { RequestStatus } from '../../shell/RequestStatus';
import { useRequest } from '../../shell/useRequest';

export function CancelPlanDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('account');
  const { plan } = useAccount();
  const request = useRequest();
  return (
    <ConfirmDialog
      title={t('subscription.endTitle')}
      body={t('subscription.endBody')}
      confirmLabel={t('subscription.end')}
      disabled={request.isBusy}
      onConfirm={() => request.run(() => plan.cancel().then(onClose))}
      onCancel={onClose}
    >
      <RequestStatus request={request} />
    </ConfirmDialog>
  );
}
