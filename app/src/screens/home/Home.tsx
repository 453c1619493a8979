import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layouts/Screen';
import { localToday } from '../../helpers/dates';
import { TodayCard } from './components/TodayCard';

export function Home(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen top title={t('appName')}>
      <TodayCard today={localToday()} />
    </Screen>
  );
}
