import { isStem } from '../ganzhi';
import type { Spirit } from './spirits';
import { LISTED_SPIRITS, MONTHLY_SPIRITS, SEASONAL_SPIRITS, STANDING_SPIRITS } from './spiritTables';

export interface SpiritBasis {
  period: 'month' | 'season' | 'always';
  part: 'stem' | 'branch' | 'pillar';
}

type Table = Partial<Record<Spirit, string | readonly string[]>>;

const TABLES: readonly [SpiritBasis['period'], Table][] = [
  ['month', { ...MONTHLY_SPIRITS, ...LISTED_SPIRITS }],
  ['season', SEASONAL_SPIRITS],
  ['always', STANDING_SPIRITS],
];

/** What a tabled spirit is looked up by. The officers and their companions go by month and branch. */
export function basisOf(spirit: Spirit): SpiritBasis {
  for (const [period, table] of TABLES) {
    const [mark] = [table[spirit] ?? []].flat().flatMap((row) => row.split(' '));
    if (mark?.length === 2) return { period, part: 'pillar' };
    if (mark) return { period, part: isStem(mark) ? 'stem' : 'branch' };
  }
  return { period: 'month', part: 'branch' };
}
