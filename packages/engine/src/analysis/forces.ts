import { placedPillars, type Interaction } from '../bazi';
import { HIDDEN_STEMS, PILLAR_POSITIONS, branchOf, cyclic, elementOf, roleOf, stemOf } from '../ganzhi';
import type { Branch, Element, NatalPillars, PillarPosition, Sign, Stem } from '../ganzhi';
import type { PlacedSign } from './types';

/** A stem that shows, or one that a branch stores, with the weight it carries in this chart. */
export interface Force extends PlacedSign {
  stem: Stem;
  /** The stem's own, unless a complete frame or direction has turned it. */
  element: Element;
  weight: number;
  shows: boolean;
  shaken: boolean;
}

/** A rooted stem weighs 1. The month leads, and the year stands furthest from the day master. */
export const BRANCH_WEIGHTS: Record<PillarPosition, number> = { year: 1.5, month: 3, day: 2, hour: 2 };
/** How a branch divides among one, two or three stored stems. */
const STORED_SHARES = [[1], [0.7, 0.3], [0.6, 0.3, 0.1]];
const STORE_SHARES = [0.5, 0.3, 0.2];
const HALF = 0.5;

export const weightOf = (forces: readonly Force[]): number =>
  forces.reduce((sum, { weight }) => sum + weight, 0);

export const forcesOf = (forces: readonly Force[], element: Element): Force[] =>
  forces.filter((force) => force.element === element);

/** The characters behind some forces, each named once. */
export const signsOf = (forces: readonly Force[]): PlacedSign[] => [
  ...new Map(forces.map(({ place, sign }) => [place + sign, { place, sign }])).values(),
];

export function areNeighbours(places: readonly PillarPosition[]): boolean {
  const indexes = places.map((place) => PILLAR_POSITIONS.indexOf(place));
  return Math.max(...indexes) - Math.min(...indexes) === 1;
}

export function sustains(source: Element, subject: Element): boolean {
  const role = roleOf(subject, source);
  return role === 'companion' || role === 'resource';
}

/** 地支: in a clash the side that the season sustains wins; otherwise the controlling element does. */
export function losesClash(own: Sign, rival: Sign, month: Branch): boolean {
  const favoured = (sign: Sign): boolean => sustains(elementOf(month), elementOf(sign));
  if (favoured(own) !== favoured(rival)) return favoured(rival);
  return roleOf(elementOf(own), elementOf(rival)) === 'officer';
}

function storedForces(
  place: PillarPosition,
  branch: Branch,
  month: Branch,
  interactions: readonly Interaction[],
): Force[] {
  const own = interactions.filter(({ places }) => places.includes(place));
  const turned = own.find(({ kind }) => kind === '三会' || kind === '三合')?.element;
  const rival = own
    .find(({ kind, places }) => kind === '六冲' && areNeighbours(places))
    ?.signs.find((sign) => sign !== branch);
  const stems = HIDDEN_STEMS[branch];
  const shares = elementOf(branch) === 'earth' ? STORE_SHARES : cyclic(STORED_SHARES, stems.length - 1);

  return stems.flatMap((stem, index) => {
    // A clash scatters what both sides store, and the loser's main qi too.
    const shaken = rival !== undefined && (index > 0 || losesClash(branch, rival, month));
    const weight = BRANCH_WEIGHTS[place] * cyclic(shares, index) * (shaken ? HALF : 1);
    const force: Force = {
      place,
      sign: branch,
      stem,
      element: elementOf(stem),
      weight,
      shows: false,
      shaken,
    };
    if (!turned || turned === force.element) return [force];
    const half = { ...force, weight: weight * HALF };
    return [half, { ...half, element: turned }];
  });
}

/** 衰旺: branches outweigh stems, and a stem with no root in them counts half. */
export function weighForces(pillars: NatalPillars, interactions: readonly Interaction[]): Force[] {
  const placed = placedPillars(pillars);
  const stored = placed.flatMap(({ place, pillar }) =>
    storedForces(place, branchOf(pillar), branchOf(pillars.month), interactions),
  );
  const showing = placed.map(({ place, pillar }): Force => {
    const stem = stemOf(pillar);
    const element = elementOf(stem);
    const weight = forcesOf(stored, element).length > 0 ? 1 : HALF;
    return { place, sign: stem, stem, element, weight, shows: true, shaken: false };
  });
  return [...showing, ...stored];
}
