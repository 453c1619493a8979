import { analyseChart } from '../analysis';
import type { BaziChart } from '../bazi';
import type { CivilDate } from '../civil';
import { weigh } from '../judgement';
import { RULES } from './factors';
import { DIMENSIONS, type DimensionScore, type Fit, type Party, type Side } from './types';

export const EVEN_SCORE = 50;
/** About three random pairs in ten fall above the first, and two in ten below the second. */
const EASY_FROM = 60;
const EFFORTFUL_BELOW = 51;

const partyOf = (chart: BaziChart, side: Side): Party => ({ ...analyseChart(chart), luck: chart.luck, side });

/** The eight dimensions. Every rule treats the two alike, so their order changes no score. */
export function compareCharts(first: BaziChart, second: BaziChart, today: CivilDate): DimensionScore[] {
  const [a, b] = [partyOf(first, 0), partyOf(second, 1)];
  return DIMENSIONS.map((key) => {
    const { score, factors } = weigh(RULES[key].flatMap((rule) => rule(a, b, today)));
    return { key, score: Math.min(100, Math.max(0, EVEN_SCORE + score)), factors };
  });
}

/** The mean of the dimensions that hold for life, which is all but timing. */
export function overallFit(dimensions: readonly DimensionScore[]): { score: number; fit: Fit } {
  const lasting = dimensions.filter(({ key }) => key !== 'timing');
  const score = Math.round(lasting.reduce((sum, each) => sum + each.score, 0) / lasting.length);
  if (score >= EASY_FROM) return { score, fit: 'easy' };
  return { score, fit: score < EFFORTFUL_BELOW ? 'effortful' : 'workable' };
}
