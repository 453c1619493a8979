import {
  DIRECTIONS,
  FRAMES,
  branchOf,
  branchesClash,
  branchesCombine,
  branchesHarm,
  branchesPunish,
  branchesShareFrame,
  frameOf,
  stemOf,
  stemPairElement,
  stemsClash,
  stemsCombine,
} from '../ganzhi';
import type { Element, PillarPosition, Sign } from '../ganzhi';
import type { PlacedPillar } from './columns';

// prettier-ignore
export const INTERACTION_KINDS = ['天干五合', '天干相冲', '三会', '三合', '半合', '六合', '六冲', '相刑', '六害'] as const;
export type InteractionKind = (typeof INTERACTION_KINDS)[number];

export interface Interaction<Place extends string = PillarPosition> {
  kind: InteractionKind;
  places: Place[];
  signs: Sign[];
  /** The element that a stem pair, frame or direction leans toward. */
  element: Element | null;
}

const TRIOS = [
  ...DIRECTIONS.map((trio) => ({ ...trio, kind: '三会' as const })),
  ...FRAMES.map((trio) => ({ ...trio, kind: '三合' as const })),
];

export function findTrios<Place extends string>(
  placed: readonly PlacedPillar<Place>[],
): Interaction<Place>[] {
  const present = placed.map(({ pillar }) => branchOf(pillar));
  const complete = TRIOS.filter(({ branches }) => branches.every((branch) => present.includes(branch)));
  return complete.map(({ kind, branches, element }) => {
    const members = placed.filter(({ pillar }) => branches.includes(branchOf(pillar)));
    const signs = members.map(({ pillar }) => branchOf(pillar));
    return { kind, places: members.map(({ place }) => place), signs, element };
  });
}

function findPairs<Place extends string>(
  a: PlacedPillar<Place>,
  b: PlacedPillar<Place>,
): Interaction<Place>[] {
  const stems = [stemOf(a.pillar), stemOf(b.pillar)] as const;
  const branches = [branchOf(a.pillar), branchOf(b.pillar)] as const;
  const frame = frameOf(branches[0]);
  const found: Interaction<Place>[] = [];
  const add = (kind: InteractionKind, signs: readonly Sign[], element: Element | null = null): void => {
    found.push({ kind, places: [a.place, b.place], signs: [...signs], element });
  };

  if (stemsCombine(...stems)) add('天干五合', stems, stemPairElement(stems[0]));
  if (stemsClash(...stems)) add('天干相冲', stems);
  // Half a frame holds only with its peak branch.
  if (branchesShareFrame(...branches) && branches.includes(frame.branches[1]))
    add('半合', branches, frame.element);
  if (branchesCombine(...branches)) add('六合', branches);
  if (branchesClash(...branches)) add('六冲', branches);
  if (branchesPunish(...branches)) add('相刑', branches);
  if (branchesHarm(...branches)) add('六害', branches);
  return found;
}

/** Every combination and conflict among the pillars. Add a decade or a year to see what it stirs. */
export function findInteractions<Place extends string>(
  placed: readonly PlacedPillar<Place>[],
): Interaction<Place>[] {
  const trios = findTrios(placed);
  const frames = trios.filter(({ kind }) => kind === '三合');
  const pairs = placed
    .flatMap((first, index) => placed.slice(index + 1).flatMap((second) => findPairs(first, second)))
    .filter((pair) => pair.kind !== '半合' || !frames.some(({ element }) => element === pair.element));
  return [...trios, ...pairs];
}
