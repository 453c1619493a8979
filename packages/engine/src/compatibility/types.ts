import type { ChartAnalysis, PeriodVerdict } from '../analysis';
import type { BaziChart } from '../bazi';
import type { Branch, Element, PillarPosition, Stem, TenGod } from '../ganzhi';
import type { Factor } from '../judgement';
import type { BranchMeeting, StemMeeting } from './meetings';

// prettier-ignore
export const DIMENSIONS = [
  'love', 'marriage', 'family', 'friendship', 'work', 'communication', 'values', 'timing',
] as const;
export type Dimension = (typeof DIMENSIONS)[number];

export type Both<Value> = readonly [Value, Value];
/** Which of the two people. */
export type Side = 0 | 1;

export interface Party extends ChartAnalysis {
  side: Side;
  luck: BaziChart['luck'];
}

/** What the person on side `from` brings to the other. */
interface Gift {
  from: Side;
  element: Element;
}

export type PairFactor =
  | Factor<'stems', { place: PillarPosition; meeting: StemMeeting; signs: Both<Stem> }>
  | Factor<'branches', { place: PillarPosition; meeting: BranchMeeting; signs: Both<Branch> }>
  | Factor<'polarity', 'opposite' | 'alike'>
  | Factor<'peachBlossom', { from: Side; sign: Branch }>
  | Factor<'supplies' | 'burdens' | 'keepsCompany', Gift>
  | Factor<'sharedElement' | 'opposedElement', Element>
  | Factor<'gods' | 'structures', Both<TenGod>>
  | Factor<'strength', 'unlike' | 'bothStrong' | 'bothWeak'>
  | Factor<'heard' | 'unheard', Side>
  | Factor<'voices', 'bothLoud' | 'bothQuiet'>
  | Factor<'sharedGods', TenGod[]>
  | Factor<'period', { year: number | null; verdicts: Both<PeriodVerdict> }>;

export interface DimensionScore {
  key: Dimension;
  /** 50 plus the factors' points, kept within 0 and 100. */
  score: number;
  /** Weightiest first. */
  factors: PairFactor[];
}

export type Fit = 'easy' | 'workable' | 'effortful';
