import type { Member } from '../archive/Household';
import { compose } from '../kinship/compose';
import { isSiblingOrCousin, seniorityOf, shapeOf, type Path } from '../kinship/path';
import { isWorthOffering } from '../kinship/relationships';
import { ELDER_OF_BEFORE, ONE_OF_BEFORE, YOUNGER_OF_BEFORE } from '../lexicon/cues';
import type { Traits } from '../lexicon/entry';
import { birthAfter } from '../reading/births';
import type { Phrase } from '../reading/phrases';
import { pathsOfTerm } from '../reading/termPaths';
import type { Term } from '../reading/terms';
import { candidatesFor, likeliest } from './candidates';
import { withoutLastMentioned } from './ellipsis';
import { bornAs, narrow } from './narrow';
import { oneOf, outsider, type Referent, type Scene, type Selection } from './referent';

/** Whose relative comes next: the user, or the person the chain has reached. */
export type Owner = Pick<Referent, 'members' | 'paths'>;
export const THE_USER: Owner = { members: [], paths: [[]] };

/** Past this many links, the readings multiply and nobody is meant in earnest. */
const LONGEST_CHAIN = 4;
const MOST_OWNERS = 4;

function traitsOf({ traits, paths }: Term, before: string): Traits {
  const single = { ...traits, plural: false };
  if (ELDER_OF_BEFORE.test(before)) return { ...single, rank: 1 };
  if (YOUNGER_OF_BEFORE.test(before)) return { ...single, rank: 'last' };
  if (ONE_OF_BEFORE.test(before)) return single;
  if (!traits.seniority || traits.rank || paths.some(isSiblingOrCousin)) return traits;
  return { ...traits, rank: traits.seniority === 'older' ? 1 : 'last' };
}

/** "His younger brother" is not he himself, and was born after him. */
function seenFrom(
  owner: Owner,
  said: readonly Path[],
  { traits }: Term,
  members: readonly Member[],
): readonly Member[] {
  const [anchor] = owner.members;
  if (!anchor || owner.members.length > 1) return members;
  const seniority = said[0]?.length === 1 ? said[0][0]?.seniority : undefined;
  return members.filter(
    (member) =>
      member !== anchor &&
      (!traits.twin || member.person.birthDate === anchor.person.birthDate) &&
      (!seniority || seniorityOf(member.person.birthDate, anchor.person.birthDate) === seniority),
  );
}

/** A user has one mother and one father, so "my parents" can find one and offer the other. */
function missingAmong(paths: readonly Path[], isAnyFound: boolean, { household }: Scene): Path[] {
  if (paths.length > 1 && paths.every((path) => shapeOf(path) === 'parent'))
    return paths.filter((path) => household.at([path]).length === 0);
  return isAnyFound || paths.some((path) => path.length === 0)
    ? []
    : paths.filter(isWorthOffering).slice(0, 1);
}

function select(peers: readonly Member[], paths: readonly Path[], term: Term, scene: Scene): Selection {
  const { traits } = term;
  const pool = traits.other ? withoutLastMentioned(peers, scene) : peers;
  const found = narrow(traits.plural ? pool : likeliest(pool, paths), traits, scene);
  if (found.members.length < 2 || traits.plural) return found;
  const described = bornAs(found.members, birthAfter(scene.passage, term.to), scene);
  return described.length > 0 ? oneOf(described) : found;
}

/**
 * Of two grandmothers, "Nana" is the one saved as Nana. A nickname that is not true kinship, such as 妹妹
 * for a daughter, competes with the real sister unless "my" settles it.
 */
function withNicknames(found: Selection, called: readonly Member[], { root }: Phrase): Selection {
  if (called.length === 0) return found;
  const both = found.members.filter((member) => called.includes(member));
  if (both.length > 0) return oneOf(both);
  return root.kind === 'mine' && found.members.length > 0 ? found : oneOf([...found.members, ...called]);
}

function follow(owner: Owner, term: Term, phrase: Phrase, scene: Scene): Referent {
  const { passage, household } = scene;
  const said = pathsOfTerm(passage, term);
  const starts = owner.paths ?? owner.members.slice(0, MOST_OWNERS).flatMap(({ places }) => places);
  const paths = compose(starts, said, household.couple);
  const traits = traitsOf(term, passage.before(phrase.from));
  const word = owner === THE_USER && !traits.plural ? passage.between(term.from, term.to) : '';
  const candidates = candidatesFor(paths, word, scene);
  const selected = select(
    seenFrom(owner, said, term, candidates.members),
    candidates.isSure ? paths : [],
    { ...term, traits },
    scene,
  );
  const found = withNicknames(
    { ...selected, isSure: selected.isSure && candidates.isSure },
    household.called(word),
    phrase,
  );
  return {
    phrase,
    ...found,
    paths,
    missing: missingAmong(paths, found.members.length > 0, scene),
    gender: traits.plural ? undefined : said[0]?.at(-1)?.gender,
    isPlural: traits.plural,
  };
}

/** Walks a chain from its owner. Only the last person of the chain is meant. */
export function resolveChain(phrase: Phrase, owner: Owner, scene: Scene): Referent {
  if (phrase.terms.length > LONGEST_CHAIN) return outsider(phrase);
  let reached: Referent | undefined;
  for (const term of phrase.terms) reached = follow(reached ?? owner, term, phrase, scene);
  return reached ?? outsider(phrase);
}
