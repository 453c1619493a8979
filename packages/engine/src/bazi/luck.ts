import { START_OF_SPRING, monthOpener, monthPillarOf, solarTerm, termAt, yearPillarOf } from '../calendar';
import type { SolarTerm } from '../calendar';
import { CHINA_OFFSET_MS, DAY_MS, dateOfEpochDay, epochDayAt, type CivilDate, type Instant } from '../civil';
import { indexOfPillar, isYang, pillarAt, stemOf, type Pillar } from '../ganzhi';

export const GENDERS = ['male', 'female'] as const;
export type Gender = (typeof GENDERS)[number];

export const LUCK_CYCLE_COUNT = 13;
const YEAR_MS = 365.2422 * DAY_MS;

export interface LuckCycle {
  pillar: Pillar;
  /** In years, with the fraction. */
  startAge: number;
  startDate: CivilDate;
}

export interface Luck {
  direction: 'forward' | 'backward';
  cycles: LuckCycle[];
}

export interface SolarMonth {
  pillar: Pillar;
  opens: SolarTerm;
  closes: SolarTerm;
}

/**
 * 大运 runs on from the month pillar: forward for yang-year men and yin-year women, otherwise backward.
 * Three days to the 节 in that direction make one year of starting age.
 */
export function castLuck(birth: Instant, gender: Gender): Luck {
  const term = termAt(birth);
  const forward = isYang(stemOf(yearPillarOf(term))) === (gender === 'male');
  const firstAge = Math.abs(monthOpener(term, forward ? 1 : 0).instant - birth) / (3 * DAY_MS);
  const month = indexOfPillar(monthPillarOf(term));
  const cycles = Array.from({ length: LUCK_CYCLE_COUNT }, (_, decade): LuckCycle => {
    const startAge = firstAge + 10 * decade;
    return {
      pillar: pillarAt(month + (forward ? 1 : -1) * (decade + 1)),
      startAge: Math.round(startAge * 1000) / 1000,
      startDate: dateOfEpochDay(epochDayAt(birth + startAge * YEAR_MS + CHINA_OFFSET_MS)),
    };
  });
  return { direction: forward ? 'forward' : 'backward', cycles };
}

/** Null in early childhood, before the first cycle. */
export const luckCycleOn = ({ cycles }: Luck, date: CivilDate): LuckCycle | null =>
  cycles.filter((cycle) => cycle.startDate <= date).at(-1) ?? null;

/** 流月: the twelve months from this year's 立春 to the next. */
export function solarMonthsOf(year: number): SolarMonth[] {
  const spring = solarTerm(year, START_OF_SPRING);
  return Array.from({ length: 12 }, (_, month) => {
    const opens = monthOpener(spring, month);
    return { pillar: monthPillarOf(opens), opens, closes: monthOpener(opens, 1) };
  });
}
