import { almanacDay } from '../almanac';
import { FIRST_DATE, LAST_DATE } from '../calendar';
import { addDays, epochDayOf, weekdayOf, type CivilDate } from '../civil';
import { judgeDay } from './judge';
import type { JudgedDay, Participant, Purpose, Taboo } from './types';

export const MAX_RANGE_DAYS = 90;

export interface DateRange {
  from: CivilDate;
  to: CivilDate;
}

export type RangeProblem = 'outside' | 'reversed' | 'tooLong';

export interface DayFilter {
  /** The days of the week allowed, 0 being Sunday. Null allows all. */
  weekdays: number[] | null;
  excludedDates: CivilDate[];
  excludedTaboos: Taboo[];
}

export const NO_FILTER: DayFilter = { weekdays: null, excludedDates: [], excludedTaboos: [] };

export const isInCalendar = (date: CivilDate): boolean => date >= FIRST_DATE && date <= LAST_DATE;

/** Both ends count. */
export const daysIn = ({ from, to }: DateRange): number => epochDayOf(to) - epochDayOf(from) + 1;

/** Cut short at the calendar's last day. */
export function rangeFrom(from: CivilDate, days: number): DateRange {
  const to = addDays(from, days - 1);
  return { from, to: to > LAST_DATE ? LAST_DATE : to };
}

export function rangeProblem(range: DateRange): RangeProblem | null {
  if (!isInCalendar(range.from) || !isInCalendar(range.to)) return 'outside';
  if (range.to < range.from) return 'reversed';
  return daysIn(range) > MAX_RANGE_DAYS ? 'tooLong' : null;
}

/** Every day of the range, in order of date. */
export function judgeRange(range: DateRange, purpose: Purpose, people: readonly Participant[]): JudgedDay[] {
  const problem = rangeProblem(range);
  if (problem) throw new RangeError(`Cannot search ${range.from} to ${range.to}: ${problem}`);
  const first = epochDayOf(range.from);
  return Array.from({ length: daysIn(range) }, (_, offset) =>
    judgeDay(almanacDay(first + offset), purpose, people),
  );
}

export function passesFilter({ date, reasons }: JudgedDay, filter: DayFilter): boolean {
  if (filter.excludedDates.includes(date)) return false;
  if (filter.weekdays && !filter.weekdays.includes(weekdayOf(epochDayOf(date)))) return false;
  return !filter.excludedTaboos.some((taboo) =>
    reasons.some((reason) => reason.kind === 'taboo' && reason.spirit === taboo),
  );
}

/** Ties go to the earlier date. */
export const byMerit = (a: JudgedDay, b: JudgedDay): number =>
  b.score - a.score || (a.date < b.date ? -1 : 1);

/** Only recommended days are ranked, even if that leaves none. */
export const rankDays = (days: readonly JudgedDay[], filter: DayFilter = NO_FILTER): JudgedDay[] =>
  days.filter((day) => day.tier === 'recommended' && passesFilter(day, filter)).sort(byMerit);
