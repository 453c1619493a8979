import type { Period } from '@astrology/contract/turn';
import { lunarMonthsOfYear, solarYearOf, termOfDay } from '@astrology/engine/calendar';
import {
  addDays,
  dateOfEpochDay,
  epochDayOf,
  weekdayOf,
  yearOf,
  type CivilDate,
} from '@astrology/engine/civil';
import { indexOfPillar, mod, pillarOfYear } from '@astrology/engine/ganzhi';
import type { PERIODS } from '../vocabulary/en/periods';
import { days, decade, existingDate, isMonth, lengthOfMonth, monthOf, months, years } from './spans';

export interface TimeContext {
  today: CivilDate;
  birthYear: number;
  /** The periods of the question before, which "the year after" counts from. */
  earlier: readonly Period[];
  /** A day in the last of them, or today. */
  anchor: CivilDate;
  /** The year that this message names, for its months and days to fall in. */
  namedYear: number | undefined;
  phrase: string;
}

type Reader = (context: TimeContext, ...numbers: number[]) => Period[];

const SEASON_LENGTH = 3;
const NEW_YEAR_FESTIVAL_DAYS = 15;
const firstMonthOf = (season: number): number => 3 + SEASON_LENGTH * season;

/** The year in which a run of months next ends, counting one that is under way. */
const comingYear = (today: CivilDate, lastMonth: number): number =>
  yearOf(today) + Math.ceil((monthOf(today) - lastMonth) / 12);

function yearFor({ namedYear, anchor, today }: TimeContext, lastMonth: number): number {
  return namedYear ?? (yearOf(anchor) === yearOf(today) ? comingYear(today, lastMonth) : yearOf(anchor));
}

const monthRun = (context: TimeContext, first: number, count: number): Period[] =>
  isMonth(first) ? months(yearFor(context, first + count - 1), first, count) : [];

function day(year: number, month: number, date: number): Period[] {
  const found = existingDate(year, month, date);
  return found ? days(found) : [];
}

const dayRun: Reader = (context, month, date, lastMonth, lastDate) => {
  const year = yearFor(context, month);
  const from = existingDate(year, month, date);
  // December to January crosses the new year; April to March is a slip, and is left reversed to be reported.
  const to = existingDate(month - lastMonth > 6 ? year + 1 : year, lastMonth, lastDate);
  return from && to ? [{ kind: 'days', from, to }] : [];
};

function lunarDays(
  { namedYear, today }: TimeContext,
  month: number,
  first: number,
  count?: number,
): Period[] {
  const year = yearOf(today);
  const found = (namedYear ? [namedYear] : [year - 1, year, year + 1])
    .flatMap((each) => lunarMonthsOfYear(each))
    .find((each) => each.month === month && (namedYear ?? each.firstDay + each.days > epochDayOf(today)));
  return found ? days(dateOfEpochDay(found.firstDay + first - 1), count ?? found.days) : [];
}

/** The first year from `start` on that has this place in a cycle of 12 animals or 60 pillars. */
const yearInCycle = (start: number, place: number, length = 12): number =>
  start + mod(place - indexOfPillar(pillarOfYear(start)), length);

/** In January the old animal's year is still running. */
const runningYear = (today: CivilDate): number => solarYearOf(termOfDay(epochDayOf(today)));

function ownYear({ today, birthYear, namedYear }: TimeContext, shift: number): Period[] {
  const start = yearOf(today) + shift;
  return namedYear ? [] : [{ kind: 'year', year: start + mod(birthYear - start, 12), ownAnimal: true }];
}

function neighbour({ earlier }: TimeContext, step: 1 | -1): Period[] {
  const period = earlier.at(step > 0 ? -1 : 0);
  if (!period) return [];
  if (period.kind === 'decade') return decade(period.offset + step);
  if (period.kind === 'year') return years(period.year + step);
  if (period.kind === 'month') return months(period.year, period.month + step);
  const length = Math.abs(epochDayOf(period.to) - epochDayOf(period.from)) + 1;
  return days(addDays(period.from, step * length), length);
}

const daysUntil = (today: CivilDate, weekday: number): number =>
  mod(weekday - weekdayOf(epochDayOf(today)), 7);
const nextMonday = (today: CivilDate): CivilDate => addDays(today, daysUntil(today, 0) + 1);
const monthsFrom = (date: CivilDate, shift: number, count = 1): Period[] =>
  months(yearOf(date), monthOf(date) + shift, count);
/** 大后年 and 大前年 lie one year further off than 后年 and 前年. */
const yearsOff = (phrase: string): number => (phrase.startsWith('大') ? 3 : 2);

export const READERS: Record<keyof typeof PERIODS, Reader> = {
  year: (_, year) => years(year),
  shortYear: (_, year) => years(2000 + year),
  yearRange: (_, start, end) => {
    const first = start < 100 ? 2000 + start : start;
    const last = end < 100 ? first - (first % 100) + end : end;
    return years(Math.min(first, last), Math.abs(last - first) + 1);
  },
  thisYear: ({ today }) => years(yearOf(today)),
  nextYear: ({ today }) => years(yearOf(today) + 1),
  lastYear: ({ today }) => years(yearOf(today) - 1),
  thisAndNextYear: ({ today }) => years(yearOf(today), 2),
  yearAfterNext: ({ today, phrase }) => years(yearOf(today) + yearsOff(phrase)),
  yearBeforeLast: ({ today, phrase }) => years(yearOf(today) - yearsOff(phrase)),
  yearsAhead: ({ today }, count) => years(yearOf(today) + count),
  yearsAgo: ({ today }, count) => years(yearOf(today) - count),
  comingYears: ({ today, namedYear }, count) => years(namedYear ?? yearOf(today), count),
  pastYears: ({ today }, count) => years(yearOf(today) - count, count),
  yearsLater: ({ anchor }, count) => years(yearOf(anchor) + count),
  yearsEarlier: ({ anchor }, count) => years(yearOf(anchor) - count),
  followingYear: ({ anchor, namedYear }) => years((namedYear ?? yearOf(anchor)) + 1),
  precedingYear: ({ anchor, namedYear }) => years((namedYear ?? yearOf(anchor)) - 1),

  ownYear: (context) => ownYear(context, 0),
  nextOwnYear: (context) => ownYear(context, 1),
  previousOwnYear: (context) => ownYear(context, -12),
  animalYear: ({ today, namedYear }, animal) =>
    namedYear ? [] : years(yearInCycle(runningYear(today), animal)),
  // In 下1个a6年 the animal is the second number.
  nextAnimalYear: ({ today }, first, animal = first) => years(yearInCycle(runningYear(today) + 1, animal)),
  previousAnimalYear: ({ today }, first, animal = first) => years(yearInCycle(yearOf(today) - 12, animal)),
  pillarYear: ({ today, namedYear }, pillar) =>
    namedYear ? [] : years(yearInCycle(yearOf(today) - 30, pillar, 60)),

  age: ({ birthYear }, age) => [{ kind: 'year', year: birthYear + age, age }],
  nominalAge: ({ birthYear }, age) => [{ kind: 'year', year: birthYear + age - 1, age: age - 1 }],
  ageSpan: ({ birthYear }, age) => years(birthYear + age, 10),

  thisDecade: () => decade(0),
  nextDecade: () => decade(1),
  previousDecade: () => decade(-1),
  decadeAfterNext: () => decade(2),
  followingDecade: (context) =>
    context.earlier.at(-1)?.kind === 'decade' ? neighbour(context, 1) : decade(1),

  month: (context, month) => monthRun(context, month, 1),
  monthOfYear: (_, month, year) => months(year, month),
  monthRange: (context, first, last) => monthRun(context, first, mod(last - first, 12) + 1),
  comingNamedMonth: ({ today, phrase }, month) =>
    months(comingYear(today, phrase.startsWith('next') ? month - 1 : month), month),
  lastNamedMonth: ({ today }, month) => months(comingYear(today, month) - 1, month),
  thisMonth: ({ today }) => monthsFrom(today, 0),
  nextMonth: ({ today }) => monthsFrom(today, 1),
  lastMonth: ({ today }) => monthsFrom(today, -1),
  monthAfterNext: ({ today }) => monthsFrom(today, 2),
  monthsAhead: ({ today }, count) => monthsFrom(today, count),
  comingMonths: ({ today }, count) => monthsFrom(today, 0, count),
  monthsLater: ({ anchor }, count) => monthsFrom(anchor, count),
  followingMonth: ({ anchor }) => monthsFrom(anchor, 1),
  precedingMonth: ({ anchor }) => monthsFrom(anchor, -1),
  firstHalf: (context) => monthRun(context, 1, 6),
  secondHalf: (context) => monthRun(context, 7, 6),
  quarter: (context, quarter) => monthRun(context, 3 * quarter - 2, 3),
  yearOpening: (context) => monthRun(context, 1, 2),
  yearEnd: (context) => monthRun(context, 11, 2),
  season: (context, season) => monthRun(context, firstMonthOf(season), SEASON_LENGTH),
  comingSeason: (context, season) =>
    monthRun({ ...context, anchor: context.today }, firstMonthOf(season), SEASON_LENGTH),
  lastSeason: ({ today }, season) =>
    months(comingYear(today, firstMonthOf(season + 1) - 1) - 1, firstMonthOf(season), SEASON_LENGTH),

  lunarMonth: (context, month) => lunarDays(context, month, 1),
  lunarDay: (context, month, date) => lunarDays(context, month, date, 1),
  lunarNewYear: (context) => lunarDays(context, 1, 1, NEW_YEAR_FESTIVAL_DAYS),

  isoDate: (_, year, month, date) => day(year, month, date),
  dayMonthYear: (_, date, month, year) => day(year, month, date),
  monthDayYear: (_, month, date, year) => day(year, month, date),
  monthDay: (context, month, date) => day(yearFor(context, month), month, date),
  dayMonth: (context, date, month) => day(yearFor(context, month), month, date),
  dayOfMonth: ({ anchor }, date) => day(yearOf(anchor), monthOf(anchor), date),
  firstHalfOfMonth: (context, month) => dayRun(context, month, 1, month, 15),
  secondHalfOfMonth: (context, month) =>
    dayRun(context, month, 16, month, lengthOfMonth(yearFor(context, month), month)),
  monthDayToMonthDay: dayRun,
  dayMonthToDayMonth: (context, date, month, lastDate, lastMonth) =>
    dayRun(context, month, date, lastMonth, lastDate),
  monthDayToDay: (context, month, date, lastDate) => dayRun(context, month, date, month, lastDate),
  dayToDayMonth: (context, date, lastDate, month) => dayRun(context, month, date, month, lastDate),
  today: ({ today }) => days(today),
  tomorrow: ({ today }) => days(addDays(today, 1)),
  dayAfterTomorrow: ({ today }) => days(addDays(today, 2)),
  yesterday: ({ today }) => days(addDays(today, -1)),
  comingDays: ({ today }, count) => days(today, count),
  comingWeeks: ({ today }, count) => days(today, 7 * count),
  thisWeek: ({ today }) => days(today, daysUntil(today, 0) + 1),
  nextWeek: ({ today }) => days(nextMonday(today), 7),
  weekday: ({ today }, weekday) => days(addDays(today, daysUntil(today, weekday))),
  weekdayNextWeek: ({ today }, weekday) => days(addDays(nextMonday(today), mod(weekday - 1, 7))),

  following: (context) => neighbour(context, 1),
  preceding: (context) => neighbour(context, -1),
};
