import type { CivilDate } from '@astrology/engine/civil';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/ui/AppText';
import { Pill } from '../../../components/ui/Pill';
import type { DateSearch } from '../../../store/DateSearch';

export const ShortlistPill = observer(function ShortlistPill({
  search,
  date,
}: {
  search: DateSearch;
  date: CivilDate;
}) {
  const { t } = useTranslation('calendar');
  const selected = search.shortlist.includes(date);
  if (!selected && search.isShortlistFull) {
    return (
      <AppText size="small" tone="muted">
        {t('results.shortlistFull')}
      </AppText>
    );
  }
  return (
    <Pill
      icon={selected ? 'check' : 'bookmark'}
      label={t('results.shortlist')}
      selected={selected}
      onPress={() => search.toggleShortlisted(date)}
    />
  );
});
