import { dayPillarOf, fourPillarsAt, termAt, type TermName } from '../calendar';
import { HOUR_MS, MINUTE_MS, epochDayOf, wallTimeOf, type CivilDate } from '../civil';
import type { NatalPillars, Stem } from '../ganzhi';
import { solarMomentOfClock, type ClockRule, type Locality, type SolarMoment } from '../time';
import { commandingStemAt } from './command';
import { castLuck, type Gender, type Luck } from './luck';

/** Recorded birth times are often rounded to the quarter hour. */
export const BOUNDARY_MINUTES = 15;

export interface Birth extends Locality {
  birthDate: CivilDate;
  birthTime: string | null;
  clockRule?: ClockRule;
  gender: Gender;
}

/** The chart on the other side of a nearby boundary. */
export interface Boundary {
  /** The 节 that is near, or null at the edge of an hour. */
  term: TermName | null;
  otherwise: NatalPillars;
}

/** Holds no place and no clock time, so it can be sent to the guide as it is. */
export interface BaziChart {
  gender: Gender;
  pillars: NatalPillars;
  commandingStem: Stem;
  luck: Luck;
  boundaries: Boundary[];
}

/** Noon stands in for an unknown hour. */
export const birthMoment = (birth: Birth): SolarMoment =>
  solarMomentOfClock(wallTimeOf(birth.birthDate, birth.birthTime ?? '12:00'), birth, birth.clockRule);

function findBoundaries({ instant, solar }: SolarMoment, pillars: NatalPillars): Boundary[] {
  const margin = pillars.hour ? BOUNDARY_MINUTES * MINUTE_MS : 12 * HOUR_MS;
  const boundaries: Boundary[] = [];
  for (const shift of [-margin, margin]) {
    const { year, month, day, hour } = fourPillarsAt({ instant: instant + shift, solar: solar + shift });
    if (month !== pillars.month) {
      boundaries.push({ term: termAt(instant + margin).name, otherwise: { ...pillars, year, month } });
    }
    if (pillars.hour && hour !== pillars.hour)
      boundaries.push({ term: null, otherwise: { ...pillars, day, hour } });
  }
  return boundaries;
}

export function castBazi(birth: Birth): BaziChart {
  const moment = birthMoment(birth);
  const pillars: NatalPillars =
    birth.birthTime === null
      ? { ...fourPillarsAt(moment), day: dayPillarOf(epochDayOf(birth.birthDate)), hour: null }
      : fourPillarsAt(moment);
  return {
    gender: birth.gender,
    pillars,
    commandingStem: commandingStemAt(moment.instant),
    luck: castLuck(moment.instant, birth.gender),
    boundaries: findBoundaries(moment, pillars),
  };
}
