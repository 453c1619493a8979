import { elementInRole, elementOf, roleOf, type ElementRole } from '../ganzhi';
import { sustains } from './forces';
import { TOKEN_SHARE, facesOf, isRooted, isShown, shareOfRole, type Survey } from './survey';
import type { Following, Root } from './types';

/** A percentage of support. */
const YIELDS_BELOW = 25;

function works(survey: Survey, role: ElementRole): boolean {
  const element = elementInRole(survey.self, role);
  return isShown(survey, element) && isRooted(survey, element);
}

const strongestOf = (survey: Survey, roles: readonly ElementRole[]): ElementRole =>
  roles.reduce((best, each) => (shareOfRole(survey, each) > shareOfRole(survey, best) ? each : best));

/** 从象, 假从: no root holds and no help works. Token help makes it a false following. */
function findYielding(survey: Survey, roots: readonly Root[], support: number): Following | null {
  const helpers = facesOf(survey).filter(({ element }) => sustains(element, survey.self));
  // Resource that is only stored does no work.
  const fed =
    helpers.some(({ element }) => element !== survey.self) && shareOfRole(survey, 'resource') > TOKEN_SHARE;
  const helped = fed || helpers.length > 2;
  if (support >= YIELDS_BELOW || helped || roots.some(({ shaken }) => !shaken)) return null;
  const role = strongestOf(survey, ['output', 'wealth', 'officer']);
  return { kind: 'yielding', role, genuine: helpers.length + roots.length === 0 };
}

/** 顺局: output holds the month and leads, with wealth to receive it. Companions may stay; resource and officer may not. */
function findFollowingOutput(survey: Survey, roots: readonly Root[]): Following | null {
  const { self, month } = survey;
  const leads =
    roleOf(self, elementOf(month)) === 'output' && strongestOf(survey, ['output', 'companion']) === 'output';
  const checked = facesOf(survey).some(({ element }) =>
    ['resource', 'officer'].includes(roleOf(self, element)),
  );
  const anchored = roots.some(({ weight, shaken }) => weight === 'heavy' && !shaken);
  if (!leads || checked || anchored || shareOfRole(survey, 'wealth') === 0) return null;
  return { kind: 'yielding', role: 'output', genuine: shareOfRole(survey, 'resource') === 0 };
}

/** 从象: companions and resource fill the chart but for one stem at most, and that is no rooted opponent. */
function findDominant(survey: Survey): Following | null {
  const others = facesOf(survey).filter(({ element }) => !sustains(element, survey.self));
  const filled = others.length <= 1 && others.every(({ shows }) => shows);
  if (!filled || works(survey, 'officer') || works(survey, 'wealth')) return null;
  const role = strongestOf(survey, ['companion', 'resource']);
  return { kind: 'dominant', role, genuine: shareOfRole(survey, 'officer') === 0 };
}

/** One more pillar could bring a root or an opponent, so no chart is called an extreme without its hour. */
export function findFollowing(survey: Survey, roots: readonly Root[], support: number): Following | null {
  if (!survey.pillars.hour) return null;
  return findYielding(survey, roots, support) ?? findFollowingOutput(survey, roots) ?? findDominant(survey);
}
