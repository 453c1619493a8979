import type { EpochDay } from '../civil';
import lunarYears from './lunarYears.generated.json' with { type: 'json' };
import { FIRST_YEAR, findSpan, tableEntry } from './range';

export interface LunarDate {
  year: number;
  month: number;
  leap: boolean;
  day: number;
}

export interface LunarMonth extends Omit<LunarDate, 'day'> {
  firstDay: EpochDay;
  days: number;
}

// A row is the year's first day, the month that a leap month repeats (or 0), then each month's length.
const MONTHS = lunarYears.flatMap(([newYear = 0, repeated = 0, ...lengths], yearIndex) => {
  let nextDay = newYear;
  return lengths.map((days, index): LunarMonth => {
    const firstDay = nextDay;
    nextDay += days;
    const month = repeated > 0 && index >= repeated ? index : index + 1;
    return {
      year: FIRST_YEAR - 1 + yearIndex,
      month,
      leap: repeated > 0 && index === repeated,
      firstDay,
      days,
    };
  });
});
const FIRST_DAYS = MONTHS.map(({ firstDay }) => firstDay);

export const lunarMonthOf = (day: EpochDay): LunarMonth => tableEntry(MONTHS, findSpan(FIRST_DAYS, day));
export const lunarMonthsOfYear = (year: number): LunarMonth[] =>
  MONTHS.filter((month) => month.year === year);

export function lunarDateOf(day: EpochDay): LunarDate {
  const { year, month, leap, firstDay } = lunarMonthOf(day);
  return { year, month, leap, day: day - firstDay + 1 };
}

/** Null when that year has no such leap month, or the month no such day. */
export function epochDayOfLunar({ year, month, leap, day }: LunarDate): EpochDay | null {
  const found = lunarMonthsOfYear(year).find((each) => each.month === month && each.leap === leap);
  return found && day >= 1 && day <= found.days ? found.firstDay + day - 1 : null;
}
