import { agree, isFamily } from '../kinship/path';
import { isWorthOffering } from '../kinship/relationships';
import { AMONG_BETWEEN, FAMILIAR_NAME, SAME_PERSON_BETWEEN } from '../lexicon/cues';
import { isUnknownNameAt } from '../reading/names';
import type { Passage } from '../reading/Passage';
import { oneOf, type Referent } from './referent';

const FAMILIAR_NAME_AFTER = new RegExp(`^${FAMILIAR_NAME}`);

const isName = ({ phrase }: Referent): boolean => phrase.root.kind === 'name' && phrase.terms.length === 0;
const isSocial = ({ paths }: Referent): boolean => paths?.some((path) => !isFamily(path)) === true;

const namesake = (role: Referent, name: string): Referent => ({
  ...role,
  members: [],
  isSure: true,
  name,
  missing: role.paths?.filter(isWorthOffering).slice(0, 1),
});

/** "My friend Sarah" is not the one friend who happens to be saved. */
function withUnknownName(role: Referent, passage: Passage): Referent {
  const { to } = role.phrase;
  if (!role.paths || role.isPlural) return role;
  const length = isUnknownNameAt(passage, to)
    ? 1
    : isSocial(role) && FAMILIAR_NAME_AFTER.test(passage.after(to))
      ? 2
      : 0;
  if (length === 0) return role;
  const isOnlyOneOfKind = role.paths.every(
    (path) => path.length === 1 && (path[0]?.link === 'parent' || path[0]?.link === 'mate'),
  );
  const isSavedWithoutName = role.members.some(({ person, titles }) =>
    titles.some((title) => title.isKinOnly && title.typed === person.name),
  );
  if (role.members.length > 0 && (isOnlyOneOfKind || isSavedWithoutName)) return role;
  return namesake(role, passage.asTyped({ from: to, to: to + length }));
}

/** One referent for two phrases that speak of one person: "my sister Claire", "Tom is my best friend". */
function merged(first: Referent, second: Referent, passage: Passage): Referent | undefined {
  const gap = passage.between(first.phrase.to, second.phrase.from);
  if (first.isPlural && AMONG_BETWEEN.test(gap)) return second;
  if (!SAME_PERSON_BETWEEN.test(gap) || first.isPlural || second.isPlural) return undefined;
  // In "wrong brother, Martin" the second replaces the first.
  if (passage.wordAt(first.phrase.from - 1) === 'wrong') return second;
  const phrase = { ...first.phrase, to: second.phrase.to };
  const isCopula = gap !== '' && gap !== ',';
  const shared =
    isName(first) !== isName(second) || isCopula
      ? first.members.filter((member) => second.members.includes(member))
      : [];
  if (shared.length > 0) return { ...first, phrase, ...oneOf(shared) };
  if (isCopula && isSocial(second) && first.members.length > 0) return { ...first, phrase };
  if (gap !== '' || !first.paths || !isName(second)) return undefined;
  const couldHoldRole = second.members.every(
    ({ person, places }) =>
      agree(person.gender, first.gender) && (isSocial(first) ? !places.some(isFamily) : places.length === 0),
  );
  if (couldHoldRole) return { ...second, phrase };
  return isSocial(first) || first.members.length === 0
    ? namesake(first, passage.asTyped(second.phrase))
    : undefined;
}

export function withAppositionsJoined(referents: readonly Referent[], passage: Passage): Referent[] {
  const joined: Referent[] = [];
  referents.forEach((referent, at) => {
    const last = joined.at(-1);
    const one = last && merged(last, referent, passage);
    if (one) joined.splice(-1, 1, one);
    else
      joined.push(
        referents[at + 1]?.phrase.from === referent.phrase.to ? referent : withUnknownName(referent, passage),
      );
  });
  return joined;
}
