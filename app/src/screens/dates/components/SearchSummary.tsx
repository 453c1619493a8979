import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { useLanguage } from '../../../helpers/i18n';
import { spanOf } from '../sharing/report';
import type { DateSearch } from '../../../store/DateSearch';

export const SearchSummary = observer(function SearchSummary({ search }: { search: DateSearch }) {
  const { t } = useTranslation('calendar');
  const names = search.people.map(({ name }) => name).join(t('separator'));
  return (
    <View>
      <AppText size="heading">
        {t('results.count', { good: search.ranked.length, all: search.days.length })}
      </AppText>
      <AppText size="small" tone="muted">
        {[names, spanOf(search.query, useLanguage())].join(' · ')}
      </AppText>
    </View>
  );
});
