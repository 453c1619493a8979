import { termOfDay } from '@astrology/engine/calendar';
import {
  CHINA_OFFSET_MS,
  MINUTE_MS,
  epochDayOf,
  formatWallTime,
  type CivilDate,
  type WallTime,
} from '@astrology/engine/civil';
import { solarTermName } from '@astrology/guide/terms';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/ui/Callout';
import { formatDate } from '../../../helpers/dates';
import { useLanguage } from '../../../helpers/i18n';

/** The calendar dates a term in China, so on the user's own clock it may fall a day earlier or later. */
export function TermMoment({ date }: { date: CivilDate }): ReactElement {
  const { t } = useTranslation('calendar');
  const language = useLanguage();
  const { name, instant } = termOfDay(epochDayOf(date));
  const show = (wall: WallTime): string => {
    const [day = '', time] = formatWallTime(wall).split('T');
    return `${formatDate(day, language, 'dayAndMonth')} ${time}`;
  };
  const local = show(instant - new Date(instant).getTimezoneOffset() * MINUTE_MS);
  return (
    <Callout
      icon="clock"
      text={t('day.term', {
        term: solarTermName(name)[language],
        local,
        china: show(instant + CHINA_OFFSET_MS),
      })}
    />
  );
}
