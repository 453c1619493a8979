import { monthGrid } from '@astrology/engine/calendar';
import { addDays, yearOf, type CivilDate } from '@astrology/engine/civil';
import { isInCalendar } from '@astrology/engine/dates';
import { useMemo } from 'react';
import { FIRST_WEEKDAY } from '../../components/calendar/WeekGrid';
import { useLanguage } from '../../helpers/i18n';
import { useToday } from '../../helpers/useToday';
import { useAppNavigation, useRouteParams } from '../../navigation/routes';
import { archiveOf } from '../../store/ArchiveStore';
import { useOptionalAccountStore } from '../../store/useAccount';
import { occasionsOn, type MarkedDay } from './occasions';

export interface CalendarState {
  today: CivilDate;
  /** The first day of the month on show. */
  month: CivilDate;
  /** Null for the days of the months on either side. */
  cells: (MarkedDay | null)[];
  /** Null at an end of the calendar. */
  previousMonth: CivilDate | null;
  nextMonth: CivilDate | null;
  showMonthOf: (date: CivilDate) => void;
  openDay: (date: CivilDate) => void;
  findDate: () => void;
}

const ifInCalendar = (date: CivilDate): CivilDate | null => (isInCalendar(date) ? date : null);

export function useCalendar(): CalendarState {
  const navigation = useAppNavigation();
  const language = useLanguage();
  const people = useOptionalAccountStore(archiveOf)?.people;
  const today = useToday();
  const prefix = (useRouteParams<'Calendar'>()?.date ?? today).slice(0, 7);
  const month = `${prefix}-01`;
  const cells = useMemo(
    () =>
      monthGrid(yearOf(prefix), Number(prefix.slice(5)), FIRST_WEEKDAY[language]).map((day) =>
        day.date.startsWith(prefix) ? { ...day, occasions: occasionsOn(day, people ?? [], language) } : null,
      ),
    [prefix, people, language],
  );
  return {
    today,
    month,
    cells,
    previousMonth: ifInCalendar(addDays(month, -1)),
    nextMonth: ifInCalendar(addDays(month, 31)),
    showMonthOf: (date) => navigation.setParams({ date }),
    openDay: (date) => navigation.navigate('Day', { date }),
    findDate: () => navigation.navigate('DateSelection', {}),
  };
}
