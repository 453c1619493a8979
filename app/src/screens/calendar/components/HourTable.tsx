import type { Place } from '@astrology/contract/person';
import type { AlmanacDay } from '@astrology/engine/almanac';
import { clockSpanOf, judgeHours } from '@astrology/engine/dates';
import { branchOf } from '@astrology/engine/ganzhi';
import { HOUR_NOTES, pathGodName } from '@astrology/guide/dates';
import { hourName } from '@astrology/guide/terms';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TIER_LOOKS } from '../../../components/calendar/TierBadge';
import { Section } from '../../../components/layouts/Section';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { useLanguage } from '../../../helpers/i18n';

export function HourTable({ day, place }: { day: AlmanacDay; place: Place | null }): ReactElement {
  const { t } = useTranslation('calendar');
  const language = useLanguage();
  return (
    <Section title={t('day.hours')}>
      <AppText size="small" tone="muted">
        {place ? t('day.clockHours', { place: place.placeName }) : t('day.solarHours')}
      </AppText>
      <Card flush>
        {judgeHours(day).map(({ pillar, pathGod, merits, fault, tier }) => {
          const { from, to } = clockSpanOf(day.date, pillar, place);
          const notes = [pathGodName(pathGod), ...(fault ? [fault] : merits).map((note) => HOUR_NOTES[note])];
          return (
            <ListRow
              key={pillar}
              title={`${from}–${to}  ${hourName(branchOf(pillar), language)}`}
              detail={notes.map((note) => note[language]).join(t('separator'))}
              leading={<AppText serif>{pillar}</AppText>}
              trailing={
                <AppText size="label" tone={TIER_LOOKS[tier].tone}>
                  {t(`day.hour.${tier}`)}
                </AppText>
              }
            />
          );
        })}
      </Card>
    </Section>
  );
}
