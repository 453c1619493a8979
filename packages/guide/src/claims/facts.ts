import {
  HIDDEN_STEMS,
  PILLAR_POSITIONS,
  STEMS,
  branchOf,
  elementOf,
  stemOf,
  tenGodOf,
} from '@astrology/engine/ganzhi';
import type { NatalPillars, Pillar, Stem, TenGod } from '@astrology/engine/ganzhi';
import type { Naming, Part } from './types';

const merged = (namings: readonly Naming[]): Omit<Naming, 'form'> =>
  namings.reduce((all, naming) => ({ ...all, ...naming }), {});

export const namesBranch = (namings: readonly Naming[]): boolean => merged(namings).branch !== undefined;
export const namesStem = (namings: readonly Naming[]): boolean => merged(namings).stem !== undefined;
export const namesPillar = (namings: readonly Naming[]): boolean =>
  namesStem(namings) && namesBranch(namings);

/** 庚午, or "Metal Horse". */
export const namesWholePillar = (namings: readonly Naming[]): boolean =>
  namesBranch(namings) && (namesStem(namings) || namings[0]?.form === 'element');

/** "Yang Metal 辛" is wrong whoever it is said of. */
export function agree(namings: readonly Naming[]): boolean {
  const { stem, branch } = merged(namings);
  return namings.every((naming) => (naming.stem ?? stem) === stem && (naming.branch ?? branch) === branch);
}

export function stemsIn(pillar: Pillar, part: Part): readonly Stem[] {
  const hidden = HIDDEN_STEMS[branchOf(pillar)];
  return { stem: [stemOf(pillar)], branch: hidden, pillar: [stemOf(pillar), ...hidden] }[part];
}

/** Whether the namings fit that part of a pillar. A lone stem or element may be one hidden in the branch. */
export function describes(namings: readonly Naming[], pillar: Pillar | null, part: Part): boolean {
  if (!pillar) return false;
  const { stem, branch, element } = merged(namings);
  if (!branch)
    return stemsIn(pillar, part).some(
      (each) => (stem ?? each) === each && (element ?? elementOf(each)) === elementOf(each),
    );
  // In "Metal Horse" the element is the stem's; in 午火 it is the branch's own.
  const ofStem =
    namings.findIndex((naming) => naming.element) < namings.findIndex(({ form }) => form === 'animal');
  const elements =
    ofStem && part !== 'branch'
      ? [elementOf(stemOf(pillar))]
      : [elementOf(stemOf(pillar)), elementOf(branch)];
  return (
    branch === branchOf(pillar) &&
    (!stem || stem === stemOf(pillar)) &&
    (!element || elements.includes(element))
  );
}

/** The stems that the namings could stand for. */
export function stemsNamed(namings: readonly Naming[]): readonly Stem[] {
  const { stem, branch, element } = merged(namings);
  // Only "Wu" names neither.
  if (!stem && !branch && !element) return ['戊', ...HIDDEN_STEMS.午];
  const isBranchOwn = branch && namings[0]?.form !== 'element';
  const above = stem ? [stem] : STEMS.filter((each) => !isBranchOwn && elementOf(each) === element);
  return [...above, ...(branch ? HIDDEN_STEMS[branch] : [])];
}

export const includesGod = (
  stems: readonly Stem[],
  gods: readonly TenGod[],
  { day }: NatalPillars,
): boolean => stems.some((stem) => gods.includes(tenGodOf(stemOf(day), stem)));

/** Every stem of a chart but the day master: those on show, or the hidden ones too. */
export const stemsOfChart = (pillars: NatalPillars, part: 'stem' | 'pillar'): Stem[] =>
  PILLAR_POSITIONS.flatMap((position) => {
    const pillar = pillars[position];
    return pillar ? stemsIn(pillar, part).slice(position === 'day' ? 1 : 0) : [];
  });
