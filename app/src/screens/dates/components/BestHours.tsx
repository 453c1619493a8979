import type { JudgedDay } from '@astrology/engine/dates';
import { explainHour } from '@astrology/guide/dates';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { ReasonRow } from '../../../components/calendar/ReasonList';
import { Section } from '../../../components/layouts/Section';
import { PlacePicker } from '../../../components/people/PlacePicker';
import { AppText } from '../../../components/ui/AppText';
import { useLanguage } from '../../../helpers/i18n';
import type { DateResultsState } from '../useDateResults';

type BestHoursProps = Pick<DateResultsState, 'search' | 'cite'> & { day: JudgedDay };

export const BestHours = observer(function BestHours({ search, day, cite }: BestHoursProps) {
  const { t } = useTranslation('calendar');
  const language = useLanguage();
  const hours = search.hoursOf(day);
  return (
    <Section title={t('results.bestHours')}>
      {hours.map((hour) => (
        <ReasonRow key={hour.pillar} reason={explainHour(hour, language)} onCite={cite} />
      ))}
      {search.place ? (
        <AppText size="small" tone="muted">
          {hours.length > 0 ? t('results.hoursAt', { place: search.place.placeName }) : t('results.noHours')}
        </AppText>
      ) : (
        <PlacePicker
          label={t('form.place')}
          hint={t('form.placeHint')}
          value={null}
          onChange={(place) => search.setPlace(place)}
        />
      )}
    </Section>
  );
});
