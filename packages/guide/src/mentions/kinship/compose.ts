import type { Gender } from '../types';
import { agree, type Path, type Step } from './path';

/** What decides who "the child's father" is. */
export interface Couple {
  user?: Gender;
  mate?: Gender;
}

function parentsOfOwnChild(gender: Gender | undefined, couple: Couple): Path[] {
  const canBeUser = agree(gender, couple.user);
  const canBeMate = !gender || gender !== couple.user || gender === couple.mate;
  return [...(canBeMate ? [[{ link: 'mate' as const, gender }]] : []), ...(canBeUser ? [[]] : [])];
}

/** Takes one more step, cutting out detours: a brother's mother is one's own mother. */
function extend(path: Path, next: Step, couple: Couple): Path[] {
  const last = path.at(-1);
  const stem = path.slice(0, -1);
  const { gender } = next;
  if (!last || last.bond || next.bond) return [[...path, next]];
  switch (`${last.link}.${next.link}`) {
    case 'sibling.parent':
      return [[...stem, next]];
    case 'sibling.sibling':
    case 'parent.child':
      return [[...stem, { link: 'sibling', gender }]];
    case 'child.sibling':
      return [[...stem, { link: 'child', gender }]];
    case 'mate.child':
      return [[...stem, { ...next, bond: 'step' }], ...(last.wed === false ? [] : [[...stem, next]])];
    case 'mate.mate':
      return [stem];
    case 'parent.mate':
      return [[...stem, { link: 'parent', gender, bond: stem.length === 0 ? 'step' : undefined }]];
    case 'child.parent':
      if (stem.length === 0) return parentsOfOwnChild(gender, couple);
      return stem
        .slice(-1)
        .flatMap((step) => [
          ...(agree(step.gender, gender) ? [[...stem.slice(0, -1), { ...step, gender }]] : []),
          [...stem, { link: 'mate' as const, gender }],
        ]);
    default:
      return [[...path, next]];
  }
}

/** Every way to read "A's B" as a path from the user. */
export const compose = (owners: readonly Path[], relatives: readonly Path[], couple: Couple): Path[] =>
  owners.flatMap((owner) =>
    relatives.flatMap((relative) =>
      relative.reduce<Path[]>((paths, step) => paths.flatMap((path) => extend(path, step, couple)), [owner]),
    ),
  );
