import fc from 'fast-check';
import type { TermName } from '../../calendar';
import { CHINA_OFFSET_MS } from '../../civil';
import type { Pillar } from '../../ganzhi';
import { castMomentAt, type CastMoment } from '../moment';

export const momentOf = (term: TermName, day: Pillar, hour: Pillar, month: Pillar = '丙寅'): CastMoment => ({
  term,
  pillars: { year: '甲子', month, day, hour },
});

export const anyMoment = fc
  .integer({ min: Date.UTC(1900, 0, 1), max: Date.UTC(2100, 0, 1) })
  .map((instant) => castMomentAt({ instant, solar: instant + CHINA_OFFSET_MS }));

export function tally(values: (string | number)[]) {
  const counts: Record<string, number> = {};
  for (const value of values) counts[value] = (counts[value] ?? 0) + 1;
  return counts;
}
