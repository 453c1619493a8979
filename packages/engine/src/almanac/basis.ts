import { isStem } from '../ganzhi';
import type { Spirit } from './spirits';
import { LISTED_SPIRITS, MONTHLY_SPIRITS, SEASONAL_SPIRITS, STANDING_SPIRITS } from './spiritTables';

interface SpiritBasis {
  period: 'month' | 'season' | 'always';
  part: 'stem' | 'branch' | 'pillar';
}

type Row = string | readonly string[];

function partOf(row: Row): SpiritBasis['part'] {
  const [mark = ''] = [row].flat().join(' ').split(' ');
  if (mark.length === 2) return 'pillar';
  return isStem(mark) ? 'stem' : 'branch';
}

const basesIn = (table: Record<string, Row>, period: SpiritBasis['period']): [string, SpiritBasis][] =>
  Object.entries(table).map(([spirit, row]) => [spirit, { period, part: partOf(row) }]);

const BASES = new Map([
  ...basesIn({ ...MONTHLY_SPIRITS, ...LISTED_SPIRITS }, 'month'),
  ...basesIn(SEASONAL_SPIRITS, 'season'),
  ...basesIn(STANDING_SPIRITS, 'always'),
]);

/** What a tabled spirit is looked up by. The officers and their companions go by month and branch. */
export const basisOf = (spirit: Spirit): SpiritBasis =>
  BASES.get(spirit) ?? { period: 'month', part: 'branch' };
