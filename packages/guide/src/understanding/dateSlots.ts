import type { DateSlots, Period } from '@astrology/contract/turn';
import type { CivilDate } from '@astrology/engine/civil';
import { firstMeaning, type PhraseSet } from '../phrases';
import { rangeOf, type DateRange } from './periods';
import { DAYS_OF_WEEK, PURPOSES, SIGNALS, WEEKDAYS } from './vocabulary';

const WHOLE_WEEK = [0, 1, 2, 3, 4, 5, 6];
const DAY_GROUPS: [PhraseSet, number[]][] = [
  [WEEKDAYS.anyDay, WHOLE_WEEK],
  [WEEKDAYS.workdays, [1, 2, 3, 4, 5]],
  [WEEKDAYS.weekend, [0, 6]],
  ...DAYS_OF_WEEK.map((names, day): [PhraseSet, number[]] => [names, [day]]),
];

export const purposeIn = (words: string): DateSlots['purpose'] =>
  firstMeaning(PURPOSES, SIGNALS.noPurpose.replaceIn(words, '_'));

export const singleDays = (periods: readonly Period[]): CivilDate[] =>
  periods.flatMap((period) => (period.kind === 'days' && period.from === period.to ? period.from : []));

/** The days of the week that the words allow, or null if they speak of none. */
export function weekdaysIn(words: string): number[] | null {
  const named = DAY_GROUPS.filter(([names]) => names.foundIn(words));
  if (named.length === 0) return null;
  // "Not Mondays or Fridays" rules out both, so a list of days counts as one.
  const asOneList = named
    .reduce((rest, [names]) => names.replaceIn(rest, '_'), words)
    .replace(/_( or | and |和|或|,)?(?=_)/g, '');
  const isOneList = asOneList.indexOf('_') === asOneList.lastIndexOf('_');
  const isRuledOut = (names: PhraseSet): boolean =>
    SIGNALS.ruledOut.foundIn(isOneList ? asOneList : names.replaceIn(words, '_'));
  const wanted = named.flatMap(([names, days]) => (isRuledOut(names) ? [] : days));
  const unwanted = named.flatMap(([names, days]) => (isRuledOut(names) ? days : []));
  return WHOLE_WEEK.filter((day) => (wanted.length === 0 || wanted.includes(day)) && !unwanted.includes(day));
}

/** From the first period's start to the last one's end, less any days already gone. */
function rangeOver(periods: readonly Period[], today: CivilDate): DateRange | null {
  const ranges = periods.flatMap((period) => rangeOf(period) ?? []);
  const from = ranges.map((range) => range.from).sort()[0];
  const to = ranges
    .map((range) => range.to)
    .sort()
    .at(-1);
  return from && to ? { from: from < today && today <= to ? today : from, to } : null;
}

export function dateSlotsOf(
  words: string,
  named: readonly Period[],
  earlier: DateSlots,
  today: CivilDate,
): DateSlots {
  const days = singleDays(named);
  const weekdays = weekdaysIn(words) ?? earlier.weekdays;
  return {
    purpose: purposeIn(words) ?? earlier.purpose,
    range: named.length > days.length ? rangeOver(named, today) : earlier.range,
    weekdays: weekdays?.length === WHOLE_WEEK.length ? null : weekdays,
    days: named.length > 0 ? days : earlier.days,
  };
}
