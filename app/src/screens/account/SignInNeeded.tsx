import { useNavigationState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layouts/Screen';
import { EmptyState } from '../../components/ui/EmptyState';
import { SignInButton } from './components/SignInButton';

export function SignInNeeded(): ReactElement {
  const { t } = useTranslation('account');
  const isFirstInStack = useNavigationState((state) => state.index === 0);
  return (
    <Screen title={t('signIn.title')} top={isFirstInStack} footer={<SignInButton />}>
      <EmptyState icon="lock" title={t('signIn.needed')} body={t('signIn.why')} />
    </Screen>
  );
}
