import { analyseChart, judgePeriod, stanceOf, type ChartAnalysis, type PeriodVerdict } from '../analysis';
import { luckCycleOn, type BaziChart } from '../bazi';
import { termOfDay, yearPillarOf } from '../calendar';
import { epochDayOf, type CivilDate } from '../civil';
import type { Matter } from '../divination';
import {
  PILLAR_POSITIONS,
  branchOf,
  branchesClash,
  branchesCombine,
  elementInRole,
  elementOf,
  stemOf,
} from '../ganzhi';
import type { Branch, Element, ElementRole, NatalPillars, Pillar } from '../ganzhi';
import { factor, weigh, type Factor, type Judgement } from './factors';
import { significatorsOf } from './significators';

export type BaziFactor =
  | Factor<'decade' | 'year', Pillar>
  | Factor<'natal' | 'brought' | 'overcome', Element>
  | Factor<'seat' | 'stirred', Branch>;

export interface BaziJudgement extends Judgement<BaziFactor> {
  /** Empty when the useful god alone stands for the matter. */
  roles: ElementRole[];
}

const PERIODS: Record<PeriodVerdict, number> = { helpful: 1, mixed: 0, testing: -1 };

/** More of the matter's element helps unless the chart already suffers from it, and less of it the reverse. */
function elementFactors({ useful }: ChartAnalysis, element: Element, year: Pillar): BaziFactor[] {
  const welcome = stanceOf(useful, element) === 'unfavourable' ? -1 : 1;
  const arriving = [elementOf(stemOf(year)), elementOf(branchOf(year))];
  if (arriving.includes(element)) return [factor('brought', element, welcome)];
  return arriving.includes(elementInRole(element, 'officer')) ? [factor('overcome', element, -welcome)] : [];
}

function natalFactor({ useful }: ChartAnalysis, element: Element): BaziFactor {
  const points = { useful: 1, favourable: 1, idle: 0, unfavourable: -1 };
  return factor('natal', element, points[stanceOf(useful, element)]);
}

const seatFactor = (seat: Branch, year: Branch): BaziFactor =>
  factor('seat', seat, Number(branchesCombine(seat, year)) - Number(branchesClash(seat, year)));

/** A clash to any natal branch sets a person moving. */
function journeyFactors(pillars: NatalPillars, year: Branch): BaziFactor[] {
  const clashed = PILLAR_POSITIONS.map((position) => pillars[position]).find(
    (pillar) => pillar && branchesClash(branchOf(pillar), year),
  );
  return clashed ? [factor('stirred', branchOf(clashed), 1)] : [];
}

/** Whether the decade and year of `date` help the useful god, and what they do to the matter's element and pillar. */
export function judgeBazi(chart: BaziChart, matter: Matter, date: CivilDate): BaziJudgement {
  const analysis = analyseChart(chart);
  const { roles, pillar } = significatorsOf({ matter, gender: chart.gender });
  const elements = roles.map((role) => elementInRole(analysis.element, role));
  const decade = luckCycleOn(chart.luck, date)?.pillar;
  const year = yearPillarOf(termOfDay(epochDayOf(date)));
  const seat = pillar && chart.pillars[pillar];
  const factors: BaziFactor[] = [
    factor('year', year, 2 * PERIODS[judgePeriod(analysis, year, 'year', decade).verdict]),
    ...(decade ? [factor('decade', decade, PERIODS[judgePeriod(analysis, decade, 'decade').verdict])] : []),
    ...elements.slice(0, 1).map((element) => natalFactor(analysis, element)),
    ...elements.flatMap((element) => elementFactors(analysis, element, year)),
    ...(seat ? [seatFactor(branchOf(seat), branchOf(year))] : []),
    ...(matter === 'travel' ? journeyFactors(chart.pillars, branchOf(year)) : []),
  ];
  return { ...weigh(factors), roles };
}
