import { HIDDEN_STEMS, elementInRole, elementOf, isBranch, roleOf } from '../ganzhi';
import type { Element, ElementRole, Sign } from '../ganzhi';
import { signsOf, sustains, weightOf, type Force } from './forces';
import { carriersOf, closenessOf, isDayMaster, isRooted, isShown, shareOfRole, type Survey } from './survey';
import type { Following, Root, Strength } from './types';

/** Two of the five elements side with the day master, so an even chart gives it 40%. */
const STRONG_FROM = 40;
const YIELDS_BELOW = 20;
const DOMINATES_FROM = 75;
/** Under this percentage an element is a token presence. */
export const TOKEN_SHARE = 10;

/** 衰旺: wet earth cannot dam water, and dry earth neither feeds metal nor dims fire. */
const SLACK_EARTH: Partial<Record<Element, readonly Sign[]>> = {
  water: ['辰', '丑'],
  metal: ['未', '戌'],
  fire: ['未', '戌'],
};

/** 衰旺: 长生, 禄 and 旺 are heavy roots; the store and the leftover qi are light. */
export function findRoots(survey: Survey): Root[] {
  return carriersOf(survey, survey.self).flatMap(({ place, sign, stem, shaken }): Root[] => {
    if (!isBranch(sign) || elementOf(stem) !== survey.self) return [];
    const isBirthplace = '寅申巳亥'.includes(sign) && HIDDEN_STEMS[sign][1] === stem;
    const heavy = elementOf(sign) === survey.self || isBirthplace || sign === '午';
    return [{ place, branch: sign, weight: heavy ? 'heavy' : 'light', shaken }];
  });
}

function supportOf({ forces, self }: Survey): number {
  const felt = forces.map((force) =>
    force.element === 'earth' && SLACK_EARTH[self]?.includes(force.sign)
      ? { ...force, weight: force.weight / 2 }
      : force,
  );
  return (100 * weightOf(felt.filter(({ element }) => sustains(element, self)))) / weightOf(felt);
}

/** An element works when it both shows and has a root. */
function works(survey: Survey, role: ElementRole): boolean {
  const element = elementInRole(survey.self, role);
  return isShown(survey, element) && isRooted(survey, element);
}

/** 从象, 假从: with no root and no working help, the day master follows the strongest current. */
function findYielding(survey: Survey, roots: readonly Root[], support: number): Following | null {
  if (support >= YIELDS_BELOW || works(survey, 'resource') || roots.some(({ shaken }) => !shaken))
    return null;
  const role = (['output', 'wealth', 'officer'] as const).reduce((best, each) =>
    shareOfRole(survey, each) > shareOfRole(survey, best) ? each : best,
  );
  const helped = survey.forces.some((force) => !isDayMaster(force) && sustains(force.element, survey.self));
  return { kind: 'yielding', role, genuine: !helped };
}

/** 从象: companions and resource fill the chart, and no rooted officer opposes them. */
function findDominant(survey: Survey, support: number): Following | null {
  if (support < DOMINATES_FROM || works(survey, 'officer') || works(survey, 'wealth')) return null;
  const role = shareOfRole(survey, 'resource') > shareOfRole(survey, 'companion') ? 'resource' : 'companion';
  return { kind: 'dominant', role, genuine: shareOfRole(survey, 'officer') === 0 };
}

export function judgeStrength(survey: Survey, roots: readonly Root[]): Strength {
  const support = supportOf(survey);
  const following = findYielding(survey, roots, support) ?? findDominant(survey, support);
  const faces = survey.forces.filter(
    (force) => !isDayMaster(force) && force.element === elementOf(force.sign),
  );
  const helps = ({ element }: Force): boolean => sustains(element, survey.self);
  const evidence = {
    following,
    support: Math.round(support),
    helpers: signsOf(faces.filter(helps)),
    drains: signsOf(faces.filter((force) => !helps(force))),
  };
  if (following)
    return { ...evidence, verdict: 'follow', closeness: following.genuine ? 'clear' : 'leaning' };
  return {
    ...evidence,
    verdict: support >= STRONG_FROM ? 'strong' : 'weak',
    closeness: closenessOf(support - STRONG_FROM, 4),
  };
}
