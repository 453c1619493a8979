import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ui/ActionButton';
import { Callout } from '../../../components/ui/Callout';
import { useAppTheme } from '../../../constants/theme';
import { RequestFailure } from '../../../helpers/http/failure';
import { useLanguage } from '../../../helpers/i18n';
import { promptSignIn } from '../../../services/account/signInPrompt';
import { useAppStores } from '../../../store/AppStoresProvider';
import { FailureNotice } from '../../shell/FailureNotice';
import { useRequest } from '../../shell/useRequest';

export function SignInButton(): ReactElement {
  const { t } = useTranslation('account');
  const { session, connection } = useAppStores();
  const look = { language: useLanguage(), theme: useAppTheme().dark ? 'dark' : 'light' } as const;
  const request = useRequest();
  const [isBlocked, setBlocked] = useState(false);

  async function signIn(): Promise<void> {
    setBlocked(false);
    if (!connection.isOnline) throw new RequestFailure('offline');
    const grant = await promptSignIn(look).catch(() => setBlocked(true));
    if (grant) await session.signIn(grant);
  }

  return (
    <>
      {isBlocked && <Callout tone="danger" text={t('signIn.blocked')} />}
      {request.failure && <FailureNotice failure={request.failure} onRetry={request.retry} />}
      <ActionButton label={t('signIn.action')} busy={request.isBusy} onPress={() => request.run(signIn)} />
    </>
  );
}
