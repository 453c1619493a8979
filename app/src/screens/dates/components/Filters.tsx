import { TABOOS_OF } from '@astrology/engine/dates';
import { spiritName } from '@astrology/guide/dates';
import { weekdayName } from '@astrology/guide/terms';
import { labelOf } from '@astrology/guide/terms';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckRow } from '../../../components/form/CheckRow';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { Row } from '../../../components/layouts/Row';
import { Sheet } from '../../../components/layouts/Sheet';
import { Pill } from '../../../components/ui/Pill';
import { formatDate } from '../../../helpers/dates';
import { useLanguage } from '../../../helpers/i18n';
import type { DateSearch } from '../../../store/DateSearch';

const ExclusionSheet = observer(function ExclusionSheet({
  search,
  onClose,
}: {
  search: DateSearch;
  onClose: () => void;
}) {
  const { t } = useTranslation('calendar');
  const language = useLanguage();
  const { excludedDates, excludedTaboos } = search.filter;
  return (
    <Sheet title={t('exclusions.title')} onClose={onClose}>
      <FieldFrame label={t('exclusions.taboos')} hint={t('exclusions.taboosHint')}>
        {TABOOS_OF[search.purpose].map((taboo) => (
          <CheckRow
            key={taboo}
            label={labelOf(spiritName(taboo), language)}
            checked={excludedTaboos.includes(taboo)}
            onChange={() => search.toggleTaboo(taboo)}
          />
        ))}
      </FieldFrame>
      <FieldFrame label={t('exclusions.dates')} hint={t('exclusions.datesHint')}>
        <Row wraps>
          {excludedDates.map((date) => {
            const restore = (): void => search.toggleExcluded(date);
            return (
              <Pill key={date} label={formatDate(date, language)} onPress={restore} onRemove={restore} />
            );
          })}
        </Row>
      </FieldFrame>
    </Sheet>
  );
});

export const Filters = observer(function Filters({ search }: { search: DateSearch }) {
  const { t } = useTranslation('calendar');
  const language = useLanguage();
  const [isExcluding, setExcluding] = useState(false);
  const { weekdays, excludedDates, excludedTaboos } = search.filter;
  const total = excludedDates.length + excludedTaboos.length;
  const isOn = (days: number[]): boolean =>
    days.length === weekdays?.length && days.every((day) => weekdays.includes(day));
  const choices: { label: string; days: number[] }[] = [
    { label: t('results.weekdays'), days: [1, 2, 3, 4, 5] },
    { label: t('results.weekends'), days: [6, 0] },
  ];
  // A search that came from chat may name other days, such as Saturdays only.
  if (weekdays && !choices.some(({ days }) => isOn(days)))
    choices.push({
      label: weekdays.map((day) => weekdayName(day)[language]).join(t('separator')),
      days: weekdays,
    });
  return (
    <Row wraps>
      {choices.map(({ label, days }) => (
        <Pill
          key={label}
          label={label}
          selected={isOn(days)}
          onPress={() => search.allowWeekdays(isOn(days) ? null : days)}
        />
      ))}
      <Pill
        icon="slash"
        label={total > 0 ? t('results.exclusionCount', { total }) : t('results.exclusions')}
        onPress={() => setExcluding(true)}
      />
      {isExcluding && <ExclusionSheet search={search} onClose={() => setExcluding(false)} />}
    </Row>
  );
});
