import { findInteractions, placedPillars, type Interaction } from '../bazi';
import { ELEMENTS, branchOf, elementInRole, elementOf, stemOf, tabulate } from '../ganzhi';
import type { Branch, Element, ElementRole, NatalPillars, Stem } from '../ganzhi';
import { forcesOf, weighForces, weightOf, type Force } from './forces';
import type { Closeness } from './types';

/** Under this percentage an element is a token presence. */
export const TOKEN_SHARE = 10;

/** The measurements that every step of a reading draws on. */
export interface Survey {
  pillars: NatalPillars;
  dayMaster: Stem;
  self: Element;
  month: Branch;
  interactions: Interaction[];
  forces: Force[];
  /** Each element's percentage of the chart's force. */
  shares: Record<Element, number>;
}

export function surveyChart(pillars: NatalPillars): Survey {
  const interactions = findInteractions(placedPillars(pillars));
  const forces = weighForces(pillars, interactions);
  const dayMaster = stemOf(pillars.day);
  return {
    pillars,
    dayMaster,
    self: elementOf(dayMaster),
    month: branchOf(pillars.month),
    interactions,
    forces,
    shares: tabulate(ELEMENTS, (element) => (100 * weightOf(forcesOf(forces, element))) / weightOf(forces)),
  };
}

export const isDayMaster = ({ place, shows }: Force): boolean => shows && place === 'day';

/** The seven characters round the day master, each branch by its main qi. */
export const facesOf = ({ forces }: Survey): Force[] =>
  forces.filter(
    (force) =>
      !isDayMaster(force) && [force.sign, force.stem].every((sign) => elementOf(sign) === force.element),
  );

export const shareOfRole = ({ shares, self }: Survey, role: ElementRole): number =>
  shares[elementInRole(self, role)];

/** An element's forces, the day master itself aside. */
export const carriersOf = ({ forces }: Survey, element: Element): Force[] =>
  forcesOf(forces, element).filter((force) => !isDayMaster(force));

export const isShown = (survey: Survey, element: Element): boolean =>
  carriersOf(survey, element).some(({ shows }) => shows);

/** Earth only lodges in 寅 and 申; it cannot stand on them. */
const lodges = ({ element, sign }: Force): boolean => element === 'earth' && (sign === '寅' || sign === '申');

export const isRooted = (survey: Survey, element: Element): boolean =>
  carriersOf(survey, element).some((force) => !force.shows && !force.shaken && !lodges(force));

/** A margin under one step is close, and under two is leaning. */
export function closenessOf(margin: number, step: number): Closeness {
  if (Math.abs(margin) < step) return 'close';
  return Math.abs(margin) < 2 * step ? 'leaning' : 'clear';
}
