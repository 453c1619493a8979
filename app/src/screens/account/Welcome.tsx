import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layouts/Screen';
import { ActionButton } from '../../components/ui/ActionButton';
import { Callout } from '../../components/ui/Callout';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { useAppStores } from '../../store/AppStoresProvider';
import type { SignOutReason } from '../../store/SessionStore';
import { Hero } from './components/Hero';
import { LanguageSwitch } from './components/LanguageSwitch';
import { SignInButton } from './components/SignInButton';

const HIGHLIGHTS = [
  { name: 'guide', icon: 'message-circle' },
  { name: 'charts', icon: 'grid' },
  { name: 'almanac', icon: 'calendar' },
] as const;

export function Welcome({ reason }: { reason?: SignOutReason }): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { session } = useAppStores();
  const footer = (
    <>
      <SignInButton />
      <ActionButton kind="plain" label={t('welcome.browse')} onPress={() => session.browseAsGuest()} />
    </>
  );
  return (
    <Screen footer={footer}>
      {reason && <Callout tone={reason === 'deleted' ? 'good' : 'caution'} text={t(`signedOut.${reason}`)} />}
      <Hero title={t('common:appName')} body={t('welcome.tagline')} />
      <Card flush>
        {HIGHLIGHTS.map(({ name, icon }) => (
          <ListRow
            key={name}
            leading={<Icon name={icon} tone="primary" />}
            title={t(`welcome.${name}.title`)}
            detail={t(`welcome.${name}.detail`)}
          />
        ))}
      </Card>
      <Callout text={t('disclaimer')} />
      <LanguageSwitch />
    </Screen>
  );
}
