import type { Period } from '@astrology/contract/turn';
import { LAST_YEAR, dayPillarOf, monthOpener, monthPillarOf, termOfDay } from '@astrology/engine/calendar';
import {
  addDays,
  civilDate,
  dateOfEpochDay,
  epochDayOf,
  yearOf,
  type CivilDate,
} from '@astrology/engine/civil';
import { pillarOfYear } from '@astrology/engine/ganzhi';
import { PERIOD_NAMES } from '../../../content/timing/periods';
import { dayName, monthName, pillarName } from '../../../terms';
import { labelled } from '../../names';
import { phrase } from '../../phrase';
import type { Portrait } from '../../Portrait';
import { Stretch } from './Stretch';
import { springOf } from './yearTurn';

/** A longer run of days is read by its months. */
const MOST_DAYS = 14;
const MOST_MONTHS = 24;

const upTo = (count: number): number[] => Array.from({ length: count }, (_, index) => index);

/** The last year of the tables has no closing term. */
const isReadable = ({ facts }: Portrait, year: number): boolean =>
  year >= yearOf(facts.birthDate) && year < LAST_YEAR;

function yearStretch(person: Portrait, year: number, age?: number): Stretch {
  const name =
    age === undefined ? phrase(PERIOD_NAMES.year, { year }) : phrase(PERIOD_NAMES.age, { year, age });
  const [from, to] = [springOf(year), addDays(springOf(year + 1), -1)];
  return new Stretch(person, { unit: 'year', pillar: pillarOfYear(year), from, to }, name);
}

export const yearsFrom = (person: Portrait, first: number, count: number): Stretch[] =>
  upTo(count).flatMap((ahead) =>
    isReadable(person, first + ahead) ? yearStretch(person, first + ahead) : [],
  );

/** Solar months, from the one that holds `date`. */
export const monthsFrom = (person: Portrait, date: CivilDate, count: number): Stretch[] =>
  upTo(count)
    .filter(
      (ahead) => isReadable(person, yearOf(addDays(date, 31 * ahead))) && isReadable(person, yearOf(date)),
    )
    .map((ahead) => {
      const opens = monthOpener(termOfDay(epochDayOf(date)), ahead);
      const dates = { from: dateOfEpochDay(opens.day), to: dateOfEpochDay(monthOpener(opens, 1).day - 1) };
      const name = phrase(PERIOD_NAMES.month, { month: monthName(dates.from), year: yearOf(dates.from) });
      return new Stretch(person, { unit: 'month', pillar: monthPillarOf(opens), ...dates }, name);
    });

export function decadesOf(person: Portrait): Stretch[] {
  const { cycles } = person.facts.chart.luck;
  return cycles.flatMap(({ pillar, startDate: from }, index) => {
    const next = cycles[index + 1]?.startDate;
    if (!next || yearOf(from) >= LAST_YEAR) return [];
    const slots = { pillar: labelled(pillarName(pillar)), first: yearOf(from), last: yearOf(next) };
    const span = { unit: 'decade', pillar, from, to: addDays(next, -1) } as const;
    return new Stretch(person, span, phrase(PERIOD_NAMES.decade, slots));
  });
}

/** The decade `offset` steps from the one that holds `date`. There is none in early childhood. */
export function decadeOn(person: Portrait, date: CivilDate, offset = 0): Stretch | undefined {
  const decades = decadesOf(person);
  return decades[decades.filter(({ span }) => span.from <= date).length - 1 + offset];
}

function daysOf(person: Portrait, from: CivilDate, to: CivilDate): Stretch[] {
  const count = epochDayOf(to) - epochDayOf(from) + 1;
  if (count > MOST_DAYS) return monthsFrom(person, from, MOST_MONTHS).filter(({ span }) => span.from <= to);
  return upTo(isReadable(person, yearOf(from)) ? count : 0).map((ahead) => {
    const date = addDays(from, ahead);
    const span = { unit: 'day', pillar: dayPillarOf(epochDayOf(date)), from: date, to: date } as const;
    return new Stretch(person, span, dayName(date, person.today));
  });
}

/** The periods that were named, less any outside the person's life or the tables. */
export const stretchesOf = (person: Portrait, periods: readonly Period[]): Stretch[] =>
  periods.flatMap((period) => {
    switch (period.kind) {
      case 'year':
        return isReadable(person, period.year) ? yearStretch(person, period.year, period.age) : [];
      case 'month':
        return isReadable(person, period.year)
          ? monthsFrom(person, civilDate(period.year, period.month, 15), 1)
          : [];
      case 'days':
        return daysOf(person, period.from, period.to);
      case 'decade':
        return decadeOn(person, person.today, period.offset) ?? [];
    }
  });

/** The first period named, or else this year. */
export const stretchInHand = (person: Portrait, periods: readonly Period[]): Stretch =>
  stretchesOf(person, periods)[0] ?? yearStretch(person, yearOf(person.today));

export const bestFirst = (stretches: readonly Stretch[]): Stretch[] =>
  [...stretches].sort((a, b) => b.judgement.score - a.judgement.score);

/** A decade's years or a year's months. Of one under way, only those still to come. */
export function partsOf({ person, span, isPast }: Stretch): Stretch[] {
  if (span.unit === 'month' || span.unit === 'day') return [];
  const parts =
    span.unit === 'year'
      ? monthsFrom(person, span.from, 12)
      : yearsFrom(person, yearOf(span.from), 11).filter(
          ({ middle }) => middle >= span.from && middle <= span.to,
        );
  return parts.filter((part) => isPast || !part.isPast);
}
