import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Segments } from '../../components/form/Segments';
import { Screen } from '../../components/layouts/Screen';
import { Section } from '../../components/layouts/Section';
import { AppText } from '../../components/ui/AppText';
import { useAppStores } from '../../store/AppStoresProvider';
import { THEME_CHOICES } from '../../store/PreferenceStore';
import { AccountCard } from './components/AccountCard';
import { DataCard } from './components/DataCard';
import { LanguageSwitch } from './components/LanguageSwitch';

export const Settings = observer(function Settings() {
  const { t } = useTranslation('account');
  const { preferences, notices } = useAppStores();
  return (
    <Screen title={t('settings.title')}>
      <Section title={t('settings.account')}>
        <AccountCard />
      </Section>
      <Section title={t('settings.language')}>
        <LanguageSwitch />
      </Section>
      <Section title={t('settings.theme')}>
        <Segments
          label={t('settings.theme')}
          options={THEME_CHOICES.map((value) => ({ value, label: t(`themes.${value}`) }))}
          value={preferences.theme}
          onChange={(theme) => notices.watch(preferences.setTheme(theme))}
        />
      </Section>
      <Section title={t('settings.data')}>
        <DataCard />
      </Section>
      {(['disclaimer', 'credits'] as const).map((notice) => (
        <Section key={notice} title={t(`settings.${notice}`)}>
          <AppText size="small" tone="muted">
            {t(notice)}
          </AppText>
        </Section>
      ))}
    </Screen>
  );
});
