import { mod } from '../ganzhi';

/** A date as `YYYY-MM-DD`. It belongs to no zone, so no device setting can shift it. */
export type CivilDate = string;
/** Whole days since 1970-01-01. */
export type EpochDay = number;
/** Milliseconds since 1970-01-01T00:00Z. */
export type Instant = number;
/** What a clock or sundial shows, in milliseconds as if it were UTC. */
export type WallTime = number;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 3_600_000;
export const DAY_MS = 86_400_000;
/** The Chinese calendar is reckoned in UTC+8. */
export const CHINA_OFFSET_MS = 8 * HOUR_MS;

const twoDigits = (value: number): string => (value < 10 ? `0${value}` : `${value}`);

export const civilDate = (year: number, month: number, day: number): CivilDate =>
  `${year}-${twoDigits(month)}-${twoDigits(day)}`;

export const epochDayOf = (date: CivilDate): EpochDay => Date.parse(date) / DAY_MS;
export const epochDayAt = (wall: WallTime): EpochDay => Math.floor(wall / DAY_MS);

export function dateOfEpochDay(day: EpochDay): CivilDate {
  const midnight = new Date(day * DAY_MS);
  return civilDate(midnight.getUTCFullYear(), midnight.getUTCMonth() + 1, midnight.getUTCDate());
}

export const addDays = (date: CivilDate, days: number): CivilDate => dateOfEpochDay(epochDayOf(date) + days);
export const yearOf = (date: CivilDate): number => Number(date.slice(0, 4));
/** 0 is Sunday. */
export const weekdayOf = (day: EpochDay): number => mod(day + 4, 7);

export const ADULT_AGE = 18;

/** Completed years of age. */
export const ageOn = (birthDate: CivilDate, today: CivilDate): number =>
  yearOf(today) - yearOf(birthDate) - (today.slice(5) < birthDate.slice(5) ? 1 : 0);

/** `time` is `HH:mm` or `HH:mm:ss`. */
export const wallTimeOf = (date: CivilDate, time: string): WallTime => Date.parse(`${date}T${time}Z`);
/** `YYYY-MM-DDTHH:mm:ss`, with no zone. */
export const formatWallTime = (wall: WallTime): string => new Date(wall).toISOString().slice(0, 19);
