import fc from 'fast-check';
import { GENDERS, castBazi } from '../src/bazi';
import { dateOfEpochDay, epochDayOf } from '../src/civil';

export const HANGZHOU = { longitude: 120.16, tzName: 'Asia/Shanghai' };

export const anyDate = (from: string, to: string) =>
  fc.noBias(fc.integer({ min: epochDayOf(from), max: epochDayOf(to) })).map(dateOfEpochDay);

/** A birth on any day of the span, at any minute. */
export const anyBirth = ([from, to] = ['1945-01-01', '2005-12-31']) =>
  fc
    .record({
      birthDate: anyDate(from, to),
      birthTime: fc
        .noBias(fc.nat(1439))
        .map((minutes) => new Date(minutes * 60_000).toISOString().slice(11, 16)),
      gender: fc.constantFrom(...GENDERS),
    })
    .map((birth) => ({ ...HANGZHOU, ...birth }));

export const anyChart = anyBirth().map(castBazi);

/** A chart with the given year, month, day and hour pillars. */
export function chartWith(pillars: string) {
  const [year, month, day, hour = null] = pillars.split(' ');
  const { luck, gender } = castBazi({
    ...HANGZHOU,
    birthDate: '1990-06-15',
    birthTime: '12:00',
    gender: 'male',
  });
  return { luck, gender, boundaries: [], pillars: { year, month, day, hour } };
}
