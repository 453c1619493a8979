import type { CivilDate } from '@astrology/engine/civil';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/layouts/Row';
import { Pill } from '../../../components/ui/Pill';
import { formatDate } from '../../../helpers/dates';
import { useLanguage } from '../../../helpers/i18n';
import { reasonsFor } from '../sharing/report';
import { VerdictSheet } from '../../calendar/components/VerdictSheet';
import type { DateResultsState } from '../useDateResults';
import { BestHours } from './BestHours';
import { ShortlistPill } from './ShortlistPill';

type DaySheetProps = DateResultsState & { date: CivilDate; onClose: () => void };

/** Why this day, or why not. */
export const DaySheet = observer(function DaySheet({
  search,
  date,
  cite,
  openInCalendar,
  onClose,
}: DaySheetProps) {
  const { t } = useTranslation('calendar');
  const language = useLanguage();
  const day = search.judge(date);
  const isExcluded = search.filter.excludedDates.includes(date);
  return (
    <VerdictSheet
      title={formatDate(date, language, 'longDate')}
      day={day}
      reasons={reasonsFor(search, day, language)}
      onClose={onClose}
    >
      {day.tier !== 'avoid' && <BestHours search={search} day={day} cite={cite} />}
      <Row wraps>
        {!isExcluded && <ShortlistPill search={search} date={date} />}
        {day.tier === 'recommended' && (
          <Pill
            icon="slash"
            label={t('results.exclude')}
            selected={isExcluded}
            onPress={() => search.toggleExcluded(date)}
          />
        )}
        <Pill icon="calendar" label={t('results.openDay')} onPress={() => openInCalendar(date)} />
      </Row>
    </VerdictSheet>
  );
});
