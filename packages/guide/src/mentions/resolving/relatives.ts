import type { Member } from '../archive/Household';
import { compose } from '../kinship/compose';
import { isSiblingOrCousin, seniorityOf, shapeOf, withLast, type Path } from '../kinship/path';
import { isWorthOffering } from '../kinship/relationships';
import { ELDER_OF_BEFORE, ONE_OF_BEFORE, YOUNGER_OF_BEFORE } from '../lexicon/cues';
import type { Traits } from '../lexicon/entry';
import type { Phrase } from '../reading/phrases';
import { pathsOfTerm } from '../reading/termPaths';
import type { Term } from '../reading/terms';
import { candidatesFor, likeliest } from './candidates';
import { withoutLastMentioned } from './ellipsis';
import { narrow } from './narrow';
import { outsider, type Referent, type Scene } from './referent';

/** Whose relative comes next: the user, or the person the chain has reached. */
export type Owner = Pick<Referent, 'members' | 'paths'>;
export const THE_USER: Owner = { members: [], paths: [[]] };

/** Past this many links, the readings multiply and nobody is meant in earnest. */
const LONGEST_CHAIN = 4;

function traitsOf({ traits, paths }: Term, before: string): Traits {
  const single = { ...traits, plural: false };
  if (ELDER_OF_BEFORE.test(before)) return { ...single, rank: 1 };
  if (YOUNGER_OF_BEFORE.test(before)) return { ...single, rank: 'last' };
  if (ONE_OF_BEFORE.test(before)) return single;
  if (!traits.seniority || traits.rank || paths.some(isSiblingOrCousin)) return traits;
  return { ...traits, rank: traits.seniority === 'older' ? 1 : 'last' };
}

/** "His younger brother" is not he himself, and was born after him. */
function seenFrom(owner: Owner, said: readonly Path[], members: readonly Member[]): readonly Member[] {
  const [anchor] = owner.members;
  if (!anchor || owner.members.length > 1) return members;
  const seniority = said[0]?.length === 1 ? said[0][0]?.seniority : undefined;
  return members.filter(
    (member) =>
      member !== anchor &&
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

function follow(owner: Owner, term: Term, phrase: Phrase, scene: Scene): Referent {
  const { passage, household } = scene;
  const said = pathsOfTerm(passage, term);
  const paths = compose(
    owner.paths ?? owner.members.slice(0, LONGEST_CHAIN).flatMap(({ places }) => places),
    said,
    household.couple,
  );
  const word = owner === THE_USER ? passage.between(term.head.from, term.to) : '';
  const called = term.from === term.head.from ? household.called(word) : [];
  const traits = traitsOf(term, passage.before(phrase.from));
  const candidates = candidatesFor(paths, word, scene);
  const peers = seenFrom(owner, said, candidates.members);
  const pool = traits.other
    ? withoutLastMentioned(peers, scene)
    : traits.plural
      ? peers
      : likeliest(peers, paths);
  const found = narrow(pool, traits, scene);
  // A nickname such as 妹妹 for a daughter competes with the real sister unless "my" settles it.
  const nicknamed =
    phrase.root.kind === 'mine' && found.members.length > 0
      ? []
      : called.filter((member) => !peers.includes(member));
  const isPetName =
    called.length === 1 && !traits.plural && found.members.some((member) => called.includes(member));
  const members = isPetName ? called : [...found.members, ...nicknamed];
  return {
    phrase,
    members,
    isSure: isPetName || nicknamed.length > 0 ? members.length === 1 : found.isSure && candidates.isSure,
    paths,
    peers: household.at(paths.map((path) => withLast(path, { seniority: undefined }))),
    missing: missingAmong(paths, members.length > 0, scene),
    gender: said.length === 1 || !traits.plural ? said[0]?.at(-1)?.gender : undefined,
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
