import { TURN_LIMITS, type Period } from '@astrology/contract/turn';
import { yearOf } from '@astrology/engine/civil';
import { phraseTable } from '../../phrases';
import * as en from '../vocabulary/en/periods';
import * as zh from '../vocabulary/zh/periods';
import { READERS, type TimeContext } from './readers';
import { rangeOf } from './spans';
import { withTimeTokens } from './tokens';

export { rangeOf, type DateRange } from './spans';

const PHRASES = phraseTable(en.PERIODS, zh.PERIODS);
const MEANINGS = Object.keys(PHRASES) as (keyof typeof PHRASES)[];
const LARGEST_NUMBER = 2299;

const hasFourDigitYear = (period: Period): boolean => !('year' in period) || period.year >= 1000;
const lastDayOf = (period: Period | undefined): string | undefined => period && rangeOf(period)?.to;

/** "March next year" names one period, not a month and a year. */
function withoutEnclosingYears(periods: Period[]): Period[] {
  const parts = periods.flatMap((period) => (period.kind === 'year' ? [] : (rangeOf(period) ?? [])));
  return periods.filter(
    (period) => period.kind !== 'year' || !parts.some(({ from }) => yearOf(from) === period.year),
  );
}

export function distinctPeriods(periods: readonly Period[]): Period[] {
  const bySpan = new Map(periods.map((period) => [JSON.stringify(rangeOf(period) ?? period), period]));
  return [...bySpan.values()].slice(0, TURN_LIMITS.periods);
}

/** The periods that the words name, in the order they were named. */
export function findPeriods(
  words: string,
  setting: Pick<TimeContext, 'today' | 'birthYear' | 'earlier'>,
): Period[] {
  const found: { period: Period; position: number }[] = [];
  let rest = withTimeTokens(words);
  for (const meaning of MEANINGS) {
    const before = found.map(({ period }) => period);
    const namedYear = before.find((period) => period.kind === 'year')?.year;
    const anchor = lastDayOf(before.at(-1)) ?? lastDayOf(setting.earlier.at(-1)) ?? setting.today;
    rest = PHRASES[meaning].takeFrom(rest, (phrase, position) => {
      const numbers = (phrase.match(/\d+/g) ?? []).map(Number);
      if (numbers.some((number) => number > LARGEST_NUMBER)) return;
      const periods = READERS[meaning]({ ...setting, anchor, namedYear, phrase }, ...numbers);
      found.push(...periods.filter(hasFourDigitYear).map((period) => ({ period, position })));
    });
  }
  const inOrder = found.sort((a, b) => a.position - b.position).map(({ period }) => period);
  return withoutEnclosingYears(distinctPeriods(inOrder));
}
