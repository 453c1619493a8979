import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import { useLanguage } from '../../../helpers/i18n';
import { useAppNavigation } from '../../../navigation/routes';
import { exportAccount } from '../../../services/export/exportAccount';
import { useAccount } from '../../../store/useAccount';
import { RequestStatus } from '../../shell/RequestStatus';
import { useRequest } from '../../shell/useRequest';
import { DeleteAccountDialog } from './DeleteAccountDialog';

export function DataCard(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const account = useAccount();
  const locale = useLanguage();
  const exporting = useRequest();
  const [isDeleting, setDeleting] = useState(false);
  const startExport = (): void => {
    if (!exporting.isBusy) exporting.run(() => exportAccount(account, { ...account.plan.user, locale }));
  };

  return (
    <>
      <RequestStatus request={exporting} />
      <Card flush>
        <ListRow
          leading={<Icon name="bookmark" />}
          title={t('settings.memory')}
          detail={t('settings.memoryDetail')}
          onPress={() => navigation.navigate('Memory')}
        />
        <ListRow
          leading={<Icon name="share" />}
          title={t('settings.export')}
          detail={t('settings.exportDetail')}
          onPress={startExport}
        />
        <ListRow
          leading={<Icon name="trash-2" tone="danger" />}
          tone="danger"
          title={t('deletion.title')}
          onPress={() => setDeleting(true)}
        />
        {isDeleting && <DeleteAccountDialog onClose={() => setDeleting(false)} />}
      </Card>
    </>
  );
}
