import { civilDate, dateOfEpochDay, epochDayOf, weekdayOf, type CivilDate, type EpochDay } from '../civil';
import { mod, type Pillar } from '../ganzhi';
import { lunarDateOf, type LunarDate } from './lunar';
import { dayPillarOf } from './pillars';
import { termOfDay, type TermName } from './solarTerms';

export interface CalendarDay {
  date: CivilDate;
  lunar: LunarDate;
  pillar: Pillar;
  /** The term that begins on this date. */
  term: TermName | null;
}

export function calendarDay(day: EpochDay): CalendarDay {
  const term = termOfDay(day);
  return {
    date: dateOfEpochDay(day),
    lunar: lunarDateOf(day),
    pillar: dayPillarOf(day),
    term: term.day === day ? term.name : null,
  };
}

/** Six whole weeks around a civil month. `firstWeekday` is 0 for Sunday. */
export function monthGrid(year: number, month: number, firstWeekday: number): CalendarDay[] {
  const first = epochDayOf(civilDate(year, month, 1));
  const start = first - mod(weekdayOf(first) - firstWeekday, 7);
  return Array.from({ length: 42 }, (_, cell) => calendarDay(start + cell));
}
