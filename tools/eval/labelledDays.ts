import { almanacDay } from '@astrology/engine/almanac';
import { epochDayOf } from '@astrology/engine/civil';
import { PURPOSES, judgeDay, type Purpose } from '@astrology/engine/dates';
import { csvRows, type Suite } from './suite';

/** A `good` cell passes if the day is recommended with no person, and a `bad` cell if it is not. */
export const labelledDaySuite = (label: 'good' | 'bad', floor: number): Suite => ({
  file: 'almanac.csv',
  floor,
  score: (text) =>
    csvRows<'date' | Purpose>(text).flatMap((row) =>
      PURPOSES.filter((purpose) => row[purpose] === label).map((purpose) => {
        const { tier } = judgeDay(almanacDay(epochDayOf(row.date)), purpose);
        const agrees = (tier === 'recommended') === (label === 'good');
        return { id: `${row.date} ${purpose}`, misses: agrees ? [] : [`labelled ${label}, got ${tier}`] };
      }),
    ),
});
