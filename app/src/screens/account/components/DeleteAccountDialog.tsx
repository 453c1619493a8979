import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { TextBox } from '../../../components/form/TextBox';
import { ConfirmDialog } from '../../../components/ui/ConfirmDialog';
import { useAppStores } from '../../../store/AppStoresProvider';
import { RequestStatus } from '../../shell/RequestStatus';
import { useRequest } from '../../shell/useRequest';

const WORD = 'DELETE';

export function DeleteAccountDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('account');
  const { session } = useAppStores();
  const request = useRequest();
  const [typed, setTyped] = useState('');
  const isConfirmed = typed.normalize('NFKC').trim().toUpperCase() === WORD;
  const label = t('deletion.prompt', { word: WORD });
  return (
    <ConfirmDialog
      title={t('deletion.title')}
      body={t('deletion.body')}
      confirmLabel={t('deletion.confirm')}
      disabled={!isConfirmed || request.isBusy}
      onConfirm={() => request.run(() => session.deleteAccount())}
      onCancel={onClose}
    >
      <FieldFrame label={label}>
        <TextBox
          label={label}
          value={typed}
          onChangeText={setTyped}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </FieldFrame>
      <RequestStatus request={request} />
    </ConfirmDialog>
  );
}
