import { lunarMonthOf } from '@astrology/engine/calendar';
import { dateOfEpochDay, epochDayOf } from '@astrology/engine/civil';
import { compareFields, csvRows, type Suite } from '../suite';

/** These new moons fall almost at midnight, so the reference accepts the next day too. */
const MIDNIGHT_MOONS = ['2057-09-28', '2097-08-07'].map(epochDayOf);

function compareMoon(field: string, expected: number, actual: number): string[] {
  const accepted = actual === expected || (MIDNIGHT_MOONS.includes(expected) && actual === expected + 1);
  return accepted ? [] : [`${field}: expected ${dateOfEpochDay(expected)}, got ${dateOfEpochDay(actual)}`];
}

export default {
  file: 'lunar-months.csv',
  floor: 1,
  score: (text) =>
    csvRows<'first_day' | 'lunar_year' | 'month' | 'leap' | 'days'>(text).map((row) => {
      const firstDay = epochDayOf(row.first_day);
      const month = lunarMonthOf(firstDay + 14);
      const misses = [
        ...compareFields(
          { year: Number(row.lunar_year), month: Number(row.month), leap: row.leap === '1' },
          month,
        ),
        ...compareMoon('first day', firstDay, month.firstDay),
        ...compareMoon('next first day', firstDay + Number(row.days), month.firstDay + month.days),
      ];
      return { id: row.first_day, misses };
    }),
} satisfies Suite;
