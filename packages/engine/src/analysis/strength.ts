import type { Element, Sign } from '../ganzhi';
import { findFollowing } from './following';
import { BRANCH_WEIGHTS, signsOf, sustains, type Force } from './forces';
import { closenessOf, facesOf, type Survey } from './survey';
import type { Root, Strength } from './types';

const STRONG_FROM = 50;

/** 衰旺: a light root outweighs one stem, and a heavy root two. */
const ROOT_WEIGHTS: Record<Root['weight'], number> = { heavy: 3, light: 1.5 };

/** 衰旺: wet earth cannot dam water, and dry earth does not feed metal. */
const SLACK_EARTH: Partial<Record<Element, readonly Sign[]>> = { water: ['辰', '丑'], metal: ['未', '戌'] };

interface Pull {
  toward: number;
  away: number;
}

/** What one character does for the day master and against it. A root in a hostile branch does both. */
function pullOf(face: Force, self: Element, roots: readonly Root[]): Pull {
  const slack = SLACK_EARTH[self]?.includes(face.sign) ?? false;
  const weight = face.shows ? face.weight : BRANCH_WEIGHTS[face.place] / (face.shaken || slack ? 2 : 1);
  const root = roots.find(({ place }) => !face.shows && place === face.place);
  const held = root ? ROOT_WEIGHTS[root.weight] / (root.shaken ? 2 : 1) : 0;
  if (!sustains(face.element, self)) return { toward: held, away: weight };
  // Help does half as much for a day master with no root to take it up.
  return {
    toward: roots.length > 0 ? Math.max(held, root && face.element === self ? 0 : weight) : weight / 2,
    away: 0,
  };
}

/** 衰旺: companions, resource and roots against output, wealth and officer. */
export function judgeStrength(survey: Survey, roots: readonly Root[]): Strength {
  const faces = facesOf(survey);
  const pulls = faces.map((face) => pullOf(face, survey.self, roots));
  const total = (side: keyof Pull): number => pulls.reduce((sum, pull) => sum + pull[side], 0);
  const support = Math.round((100 * total('toward')) / (total('toward') + total('away')));
  const following = findFollowing(survey, roots, support);
  const helps = ({ element }: Force): boolean => sustains(element, survey.self);
  const evidence = {
    following,
    support,
    helpers: signsOf(faces.filter(helps)),
    drains: signsOf(faces.filter((face) => !helps(face))),
  };
  if (following)
    return { ...evidence, verdict: 'follow', closeness: following.genuine ? 'clear' : 'leaning' };
  return {
    ...evidence,
    verdict: support >= STRONG_FROM ? 'strong' : 'weak',
    // A missing hour leaves twice the room for doubt.
    closeness: closenessOf(support - STRONG_FROM, survey.pillars.hour ? 5 : 10),
  };
}

/** A chart that follows its own element counts as strong, and one that yields as weak. */
export const isStrong = ({ strength }: { strength: Strength }): boolean =>
  strength.verdict === 'strong' || strength.following?.kind === 'dominant';
