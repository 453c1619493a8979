import type { Language } from '@astrology/contract/primitives';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Segments } from '../../../components/form/Segments';
import { useAppStores } from '../../../store/AppStoresProvider';
import { useOptionalAccount } from '../../../store/useAccount';

/** Each language is named in itself, so that it can be found from the other. */
const OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'zh', label: '简体中文' },
] as const;

export const LanguageSwitch = observer(function LanguageSwitch() {
  const { t } = useTranslation('account');
  const { preferences, notices } = useAppStores();
  const account = useOptionalAccount();
  const choose = (locale: Language): void => {
    notices.watch(preferences.setLanguage(locale));
    // The device's choice is the one that counts. If this is lost, the next sign-in records it.
    account?.api.put('/account', { locale }).catch(() => undefined);
  };
  return (
    <Segments
      label={t('settings.language')}
      options={OPTIONS}
      value={preferences.language}
      onChange={choose}
    />
  );
});
