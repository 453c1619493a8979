import { GENDERS } from '@astrology/engine/bazi';
import { dateOfEpochDay, epochDayOf } from '@astrology/engine/civil';
import fc from 'fast-check';
import type { Person } from '../src/person';
import { person } from './family';

/** Anyone born on any day of the span, at any minute. */
export const anyPerson = (
  fields: Partial<Person> & { id: string },
  [from, to] = ['1945-01-01', '2005-12-31'],
) =>
  fc
    .noBias(
      fc.record({
        birthDate: fc.integer({ min: epochDayOf(from), max: epochDayOf(to) }).map(dateOfEpochDay),
        birthTime: fc.nat(1439).map((minutes) => new Date(minutes * 60_000).toISOString().slice(11, 16)),
        gender: fc.constantFrom(...GENDERS),
      }),
    )
    .map((birth) => person({ ...birth, ...fields }));
