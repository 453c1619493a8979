import type { KnownPerson } from '@astrology/contract/person';
import { yearOf } from '@astrology/engine/civil';
import { compose } from '../kinship/compose';
import {
  agree,
  generationsUp,
  implies,
  isFamily,
  isSiblingOrCousin,
  parsePaths,
  seniorityOf,
  withLast,
  type Path,
} from '../kinship/path';
import { CANTONESE_READINGS } from '../lexicon/chineseKin';
import type { Traits } from '../lexicon/entry';
import { Passage } from '../reading/Passage';
import { phrasesOf } from '../reading/phrases';
import { pathsOfTerm } from '../reading/termPaths';

/** A name or alias read as kinship: 外婆, "wife's mother", "Auntie Pat". */
export interface KinTitle {
  typed: string;
  /** The folded kin word, where the title is no more than that. */
  word?: string;
  isKinOnly: boolean;
  paths: Path[];
  rank: Traits['rank'];
}

/** A 婆婆 this many years older than the user is a Cantonese grandmother, not a mother-in-law. */
const GRANDPARENT_GAP = 48;

function titleOf(typed: string, person: KnownPerson, user: KnownPerson | undefined): KinTitle[] {
  const passage = new Passage(typed);
  const phrase = phrasesOf(passage).find(({ terms }) => terms.length > 0);
  const last = phrase?.terms.at(-1);
  if (!phrase || !last) return [];
  const isKinOnly = phrase.from === 0 && phrase.to === passage.units.length;
  const isPartOfName =
    last.usage === 'owned' ||
    /^(?:son|ma|nan|[哥姐弟妹娃]|[大小].)$/.test(passage.between(last.from, last.to));
  if (!isKinOnly && isPartOfName) return [];
  const word =
    isKinOnly && last.head.from === phrase.rootTo ? passage.between(last.head.from, last.to) : undefined;
  const gap = user ? yearOf(user.birthDate) - yearOf(person.birthDate) : 0;
  const asGrandparent = CANTONESE_READINGS.get(word ?? '')?.filter(
    (path) => gap >= GRANDPARENT_GAP && generationsUp(path) === 2,
  );
  const paths = asGrandparent?.length
    ? asGrandparent
    : phrase.terms.reduce<Path[]>(
        (owners, term) => compose(owners, pathsOfTerm(passage, term), { user: user?.gender }),
        [[]],
      );
  const fitting = paths.filter((path) => path.length > 0 && agree(path.at(-1)?.gender, person.gender));
  return [{ typed, word, isKinOnly, paths: fitting, rank: last.traits.rank }];
}

export const titlesOf = (person: KnownPerson, user?: KnownPerson): KinTitle[] =>
  [...person.aliases, person.name].flatMap((typed) => titleOf(typed, person, user));

/** Someone filed as a mother but called 婆婆 is an in-law. One the children call Grandma is still the mother. */
function reconciled(filed: Path, titled: readonly Path[]): Path[] {
  const social = titled.filter((path) => !isFamily(path));
  if (!isFamily(filed)) return [...social, filed];
  const exact = titled.filter(
    (path) =>
      isFamily(path) && generationsUp(path) === generationsUp(filed) && (path.length > 1 || path[0]?.bond),
  );
  return [...exact, ...(exact.length === 0 || filed[0]?.link === 'child' ? [filed] : []), ...social];
}

/** Every path that may lead to a person, the most telling first. */
export function placesOf(person: KnownPerson, user?: KnownPerson, titles = titlesOf(person, user)): Path[] {
  const { relationship, gender, birthDate } = person;
  if (relationship === 'self') return [[]];
  const titled = titles.flatMap((title) => title.paths);
  const paths =
    relationship === 'other'
      ? titled
      : parsePaths(relationship).flatMap((filed) => reconciled(filed, titled));
  const seniority = seniorityOf(birthDate, user?.birthDate);
  const places = paths.map((path) =>
    withLast(path, seniority && isSiblingOrCousin(path) ? { gender, seniority } : { gender }),
  );
  // "Nana" beside "maternal grandmother" must not leave the father's side open.
  return places.filter((place) => !places.some((other) => implies(other, place) && !implies(place, other)));
}
