import type { Member } from '../archive/Household';
import { implies, withLast, type Path } from '../kinship/path';
import { SECOND_READINGS } from '../lexicon';
import { CANTONESE_READINGS } from '../lexicon/chineseKin';
import { CANTONESE } from '../lexicon/cues';
import { preferring, type Scene, type Selection } from './referent';

/** A best friend may be saved as just a friend, and a husband as a partner. */
function loosened(path: Path): Path[] {
  const [step] = path;
  if (!step || path.length > 1) return [];
  if (step.link === 'bestFriend') return [withLast(path, { link: 'friend' })];
  return step.wed && !step.bond ? [withLast(path, { wed: undefined })] : [];
}

/** Everyone whom a kin word may mean, eldest first. Unsure when another reading of the word finds someone. */
export function candidatesFor(
  paths: readonly Path[],
  word: string,
  { household, passage }: Scene,
): Selection {
  const exact = household.at(paths);
  const members = exact.length > 0 ? exact : household.at(paths.flatMap(loosened));
  const regional =
    CANTONESE_READINGS.has(word) && CANTONESE.test(passage.folded) ? CANTONESE_READINGS.get(word) : undefined;
  const others = household.at(
    regional ?? (members.length === 0 ? SECOND_READINGS.get(word) : undefined) ?? [],
  );
  if (others.length > 0) return { members: [...members, ...others], isSure: false };
  return { members, isSure: true };
}

/** Of several who might be meant, those known to fit: 舅舅 before a plain "uncle" for a mother's brother. */
export const likeliest = (members: readonly Member[], paths: readonly Path[]): readonly Member[] =>
  paths.every((path) => path.length === 1)
    ? members
    : preferring(members, ({ places }) => places.some((place) => paths.some((path) => implies(place, path))));
