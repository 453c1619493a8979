import { mod } from '../ganzhi';
import { MINUTE_MS, type Instant, type WallTime } from '../civil';
import { equationOfTime } from './equationOfTime';
import { readClock, summerMinutesAt, utcOffsetAt } from './zones';

/**
 * How a recorded clock time is read: as the zone kept it, as standard time although summer time applied,
 * or by the offset before or after a change of the clocks.
 */
export const CLOCK_RULES = ['zone', 'standard', 'before', 'after'] as const;
export type ClockRule = (typeof CLOCK_RULES)[number];

export interface Locality {
  tzName: string;
  longitude: number;
}

export interface SolarMoment {
  instant: Instant;
  clock: WallTime;
  solar: WallTime;
  /** Solar time less clock time, summer time included. */
  offsetMinutes: number;
  /** The part of the clock's lead that is summer time. */
  summerMinutes: number;
}

/** Solar time is UTC + 4 min × longitude + the equation of time. */
function solarMoment(
  instant: Instant,
  utcOffset: number,
  summerMinutes: number,
  longitude: number,
): SolarMoment {
  const clock = instant + utcOffset * MINUTE_MS;
  // Folding keeps the local date where the date line bends away from 180°.
  const offsetMinutes = mod(4 * longitude + equationOfTime(instant) - utcOffset + 720, 1440) - 720;
  return { instant, clock, solar: clock + offsetMinutes * MINUTE_MS, offsetMinutes, summerMinutes };
}

export function solarMomentAt(instant: Instant, { tzName, longitude }: Locality): SolarMoment {
  return solarMoment(instant, utcOffsetAt(tzName, instant), summerMinutesAt(tzName, instant), longitude);
}

export function solarMomentOfClock(clock: WallTime, place: Locality, rule: ClockRule = 'zone'): SolarMoment {
  const { before, after } = readClock(place.tzName, clock);
  const shownOffset = rule === 'after' ? after : before;
  const shownAt = clock - shownOffset * MINUTE_MS;
  const standardOffset = utcOffsetAt(place.tzName, shownAt) - summerMinutesAt(place.tzName, shownAt);
  const offset = rule === 'standard' ? standardOffset : shownOffset;
  return solarMoment(
    clock - offset * MINUTE_MS,
    offset,
    Math.max(0, offset - standardOffset),
    place.longitude,
  );
}

/** The moment at which a sundial at the place shows `solar`. */
export function solarMomentOfSundial(solar: WallTime, place: Locality): SolarMoment {
  const correct = (guess: SolarMoment): SolarMoment =>
    solarMomentAt(guess.instant + solar - guess.solar, place);
  // The second pass takes up the seconds by which the equation of time drifts over the first correction.
  return correct(correct(solarMomentOfClock(solar, place)));
}
