import { findTrios, placedPillars, type PlacedPillar } from '../bazi';
import { HIDDEN_STEMS, branchOf, branchesClash, branchesCombine, elementOf } from '../ganzhi';
import { roleOf, stemOf, stemsCombine, tenGodOf } from '../ganzhi';
import type { Element, Pillar, PillarPosition, Sign } from '../ganzhi';
import { closenessOf } from './survey';
import type {
  ChartAnalysis,
  PeriodFactor,
  PeriodJudgement,
  PeriodScale,
  PeriodVerdict,
  Stance,
} from './types';
import { stanceOf } from './useful';

type Standing = PlacedPillar<PillarPosition | 'decade'>;

const WORTH: Record<Stance, number> = { useful: 1, favourable: 0.5, idle: 0, unfavourable: -0.75 };
/** 岁运: of 100 points, a decade gives more to its branch and a year to its stem. */
const STEM_POINTS: Record<PeriodScale, number> = { decade: 40, year: 60, month: 40, day: 50 };
const CONTACT_POINTS = 10;
const DECISIVE_SCORE = 20;

const worthOf = ({ useful }: ChartAnalysis, element: Element): number => WORTH[stanceOf(useful, element)];
const controls = (a: Sign, b: Sign): boolean => roleOf(elementOf(a), elementOf(b)) === 'wealth';

/** 岁运: a wanted branch under a stem that controls it gives half; a wanted stem on such a branch, next to nothing. */
function ownFactors(chart: ChartAnalysis, pillar: Pillar, scale: PeriodScale): PeriodFactor[] {
  const [stem, branch] = [stemOf(pillar), branchOf(pillar)];
  const factorOf = (kind: 'stem' | 'branch', sign: Sign, weight: number): PeriodFactor => {
    const element = elementOf(sign);
    return { kind, points: weight * worthOf(chart, element), element, signs: [sign], against: null };
  };
  const above = factorOf('stem', stem, STEM_POINTS[scale]);
  const below = factorOf('branch', branch, 100 - STEM_POINTS[scale]);
  const factors = [above, below];
  if (below.points > 0 && controls(stem, branch))
    factors.push({ ...below, kind: 'capped', points: -0.5 * below.points, signs: [branch, stem] });
  if (above.points > 0 && controls(branch, stem))
    factors.push({ ...above, kind: 'footless', points: -0.8 * above.points, signs: [stem, branch] });
  if (below.element === chart.climate.remedy && !chart.climate.remedied && !chart.strength.following)
    factors.push({ ...below, kind: 'climate', points: CONTACT_POINTS });
  return factors;
}

/** A clash or a tie costs what the standing sign was worth. 天克地冲 costs more, and most to a weak day master. */
function contactFactors(chart: ChartAnalysis, pillar: Pillar, standing: Standing): PeriodFactor[] {
  const stems = [stemOf(pillar), stemOf(standing.pillar)] as const;
  const branches = [branchOf(pillar), branchOf(standing.pillar)] as const;
  const factors: PeriodFactor[] = [];
  const add = (kind: PeriodFactor['kind'], signs: readonly [Sign, Sign], upheaval = 0): void => {
    const element = elementOf(signs[1]);
    const points = -CONTACT_POINTS * (worthOf(chart, element) + upheaval);
    factors.push({ kind, points, element, signs: [...signs], against: standing.place });
  };

  if (branchesClash(...branches)) {
    const stemsFight = controls(...stems) || controls(stems[1], stems[0]);
    if (stemsFight) add('double-clash', branches, chart.strength.verdict === 'strong' ? 1 : 2);
    else add('clash', branches, 0.5);
  }
  if (branchesCombine(...branches)) add('branch-tied', branches);
  if (stemsCombine(...stems) && standing.place !== 'day') add('stem-tied', stems);
  return factors;
}

function trioFactors(chart: ChartAnalysis, pillar: Pillar, standing: readonly Standing[]): PeriodFactor[] {
  if (standing.some((each) => branchOf(each.pillar) === branchOf(pillar))) return [];
  return findTrios<string>([{ place: 'period', pillar }, ...standing]).flatMap(
    ({ element, places, signs }): PeriodFactor[] => {
      if (!element || !places.includes('period')) return [];
      const points = 2 * CONTACT_POINTS * worthOf(chart, element);
      return [{ kind: 'completes-trio', points, element, signs: [...new Set(signs)], against: null }];
    },
  );
}

function verdictOf(score: number): PeriodVerdict {
  if (Math.abs(score) < DECISIVE_SCORE) return 'mixed';
  return score > 0 ? 'helpful' : 'testing';
}

/** 岁运: a period helps if it supports the useful god. Give the decade that a year falls in to judge their meeting too. */
export function judgePeriod(
  chart: ChartAnalysis,
  pillar: Pillar,
  scale: PeriodScale,
  decade: Pillar | null = null,
): PeriodJudgement {
  const standing: Standing[] = placedPillars(chart.pillars);
  if (decade) standing.push({ place: 'decade', pillar: decade });
  const factors = [
    ...ownFactors(chart, pillar, scale),
    ...standing.flatMap((each) => contactFactors(chart, pillar, each)),
    ...trioFactors(chart, pillar, standing),
  ]
    .map((factor) => ({ ...factor, points: Math.round(factor.points) || 0 }))
    .sort((a, b) => Math.abs(b.points) - Math.abs(a.points));
  const score = factors.reduce((sum, { points }) => sum + points, 0);
  return {
    pillar,
    scale,
    verdict: verdictOf(score),
    closeness: closenessOf(Math.abs(score) - DECISIVE_SCORE, 8),
    score,
    stemGod: tenGodOf(chart.dayMaster, stemOf(pillar)),
    branchGod: tenGodOf(chart.dayMaster, HIDDEN_STEMS[branchOf(pillar)][0]),
    factors,
  };
}
