import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckRow } from '../../../components/form/CheckRow';
import { Callout } from '../../../components/ui/Callout';
import { ConfirmDialog } from '../../../components/ui/ConfirmDialog';
import { useAppStores } from '../../../store/AppStoresProvider';
import { useAccount } from '../../../store/useAccount';

export const SignOutDialog = observer(function SignOutDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('account');
  const { session } = useAppStores();
  const count = useAccount().sync.unsentCount;
  const [erase, setErase] = useState(false);
  return (
    <ConfirmDialog
      title={t('signOut.title')}
      body={t('signOut.body')}
      confirmLabel={t(erase ? 'signOut.confirmErase' : 'signOut.title')}
      onConfirm={() => void session.signOut({ erase })}
      onCancel={onClose}
    >
      <CheckRow
        label={t('signOut.erase')}
        hint={t('signOut.eraseHint')}
        checked={erase}
        onChange={setErase}
      />
      {count > 0 && (
        <Callout
          tone={erase ? 'danger' : 'caution'}
          text={t(erase ? 'signOut.unsentLost' : 'signOut.unsentKept', { count })}
        />
      )}
    </ConfirmDialog>
  );
});
