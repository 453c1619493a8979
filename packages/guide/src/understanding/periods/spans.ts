import { TURN_LIMITS, type Period } from '@astrology/contract/turn';
import { addDays, civilDate, type CivilDate } from '@astrology/engine/civil';
import { mod } from '@astrology/engine/ganzhi';

export interface DateRange {
  from: CivilDate;
  to: CivilDate;
}

const run = (count: number, make: (index: number) => Period): Period[] =>
  Array.from({ length: Math.min(count, TURN_LIMITS.periods) }, (_, index) => make(index));

export const years = (first: number, count = 1): Period[] =>
  run(count, (index) => ({ kind: 'year', year: first + index }));

/** `first` may run past either end of the year. */
export const months = (year: number, first: number, count = 1): Period[] =>
  run(count, (index) => {
    const elapsed = first + index - 1;
    return { kind: 'month', year: year + Math.floor(elapsed / 12), month: mod(elapsed, 12) + 1 };
  });

export const days = (from: CivilDate, count = 1): Period[] => [
  { kind: 'days', from, to: addDays(from, count - 1) },
];

export const decade = (offset: number): Period[] => [{ kind: 'decade', offset }];

export const monthOf = (date: CivilDate): number => Number(date.slice(5, 7));

export const lengthOfMonth = (year: number, month: number): number =>
  new Date(Date.UTC(year, month, 0)).getUTCDate();

export const isMonth = (month: number): boolean => month >= 1 && month <= 12;

export const existingDate = (year: number, month: number, day: number): CivilDate | null =>
  isMonth(month) && day >= 1 && day <= lengthOfMonth(year, month) ? civilDate(year, month, day) : null;

/** A decade has no dates until a chart gives it some. */
export function rangeOf(period: Period): DateRange | null {
  if (period.kind === 'decade') return null;
  if (period.kind === 'days') return { from: period.from, to: period.to };
  const [first, last] = period.kind === 'year' ? [1, 12] : [period.month, period.month];
  return {
    from: civilDate(period.year, first, 1),
    to: civilDate(period.year, last, lengthOfMonth(period.year, last)),
  };
}
