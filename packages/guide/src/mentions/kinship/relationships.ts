import type { Relationship } from '@astrology/contract/person';
import { isFamily, type Link, type Path } from './path';

/** The archive files these narrower ties under a broader one. */
export const BROADER_TIES: Partial<Record<Link, 'friend' | 'colleague'>> = {
  friend: 'friend',
  bestFriend: 'friend',
  classmate: 'friend',
  roommate: 'friend',
  colleague: 'colleague',
  boss: 'colleague',
  report: 'colleague',
  cofounder: 'colleague',
};

/** How the archive would file the person at the end of a path. */
export function relationshipAt(path: Path): Relationship {
  const [step] = path;
  if (!step || path.length > 1 || step.bond) return 'other';
  switch (step.link) {
    case 'parent':
      return step.gender === 'male' ? 'father' : 'mother';
    case 'mate':
      return step.wed ? 'spouse' : 'partner';
    case 'child':
    case 'sibling':
      return step.link;
    default:
      return BROADER_TIES[step.link] ?? 'other';
  }
}

/** Relatives, friends and colleagues belong in the archive. A landlord or a friend's husband does not. */
export const isWorthOffering = (path: Path): boolean =>
  path[0] !== undefined &&
  ((isFamily(path) && (path.length === 1 || path[0].bond !== 'ex')) ||
    (path.length === 1 && path[0].link in BROADER_TIES));
