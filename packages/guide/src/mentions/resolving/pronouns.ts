import { agree } from '../kinship/path';
import type { PronounEntry } from '../lexicon/entry';
import { EDITORIAL_WE_AFTER, PAIRED_BETWEEN } from '../lexicon/followUpCues';
import type { Passage } from '../reading/Passage';
import type { Phrase } from '../reading/phrases';
import { oneOf, outsider, recent, type Referent, type Scene, type Selection } from './referent';

function fits(referent: Referent, { refers, gender }: PronounEntry): boolean {
  if (refers !== 'one') return true;
  if (referent.members.length === 0) return !referent.isPlural && agree(referent.gender, gender);
  return !referent.isPlural && referent.members.some(({ person }) => agree(person.gender, gender));
}

/** The earlier phrase of this message that a pronoun repeats. In "my husband and him" it repeats none. */
export const antecedentOf = (phrase: Phrase, pronoun: PronounEntry, scene: Scene): Referent | undefined =>
  recent(scene).find(
    (referent) =>
      fits(referent, pronoun) &&
      (referent.phrase.root.kind !== 'pronoun' || referent.phrase.terms.length > 0) &&
      (phrase.terms.length > 0 ||
        !PAIRED_BETWEEN.test(scene.passage.between(referent.phrase.to, phrase.from))),
  );

/** Who a pronoun with no antecedent keeps from the last turn. */
export function carriedBy(phrase: Phrase, pronoun: PronounEntry, { passage, previous }: Scene): Referent {
  if (pronoun.refers === 'userAndOther' && EDITORIAL_WE_AFTER.test(passage.after(phrase.to)))
    return outsider(phrase);
  if (pronoun.refers !== 'one') return { phrase, members: previous, isSure: true, isPlural: true };
  const fitting = previous.filter(({ person }) => agree(person.gender, pronoun.gender));
  // Keyboards offer 他 first, and people leave it for 她.
  const isLoose = fitting.length === 0 && previous.length === 1 && passage.wordAt(phrase.from) === '他';
  return { phrase, ...oneOf(isLoose ? previous : fitting), gender: pronoun.gender };
}

const isGroupPronoun = ({ phrase: { root, terms } }: Referent): boolean =>
  root.kind === 'pronoun' && root.refers !== 'one' && terms.length === 0;

/** In "we argue a lot, my dad and I", the "we" looks ahead and not back to the last turn. */
export function withoutIdlePronouns(referents: readonly Referent[]): Referent[] {
  const namesSomeone = referents.some(
    ({ phrase, members, missing }) =>
      phrase.root.kind !== 'pronoun' && (members.length > 0 || missing?.length),
  );
  return referents.filter(
    (referent) =>
      !namesSomeone ||
      !isGroupPronoun(referent) ||
      (referent.members.length > 1 &&
        referent.phrase.root.kind === 'pronoun' &&
        referent.phrase.root.refers === 'several'),
  );
}

/** A later pronoun can say which was meant: "Alex from work, she's so blunt". 他 is too loosely used for that. */
export function withPronounsAbsorbed(referents: readonly Referent[], passage: Passage): Referent[] {
  const telling = referents.filter(
    ({ repeats, gender, phrase }) => repeats && gender && passage.wordAt(phrase.from) !== '他',
  );
  const genders = new Map(telling.reverse().map(({ repeats, gender }) => [repeats, gender]));
  return referents
    .filter(({ repeats }) => !repeats)
    .map((referent) => {
      const gender = genders.get(referent);
      if (!gender || referent.members.length < 2) return referent;
      return { ...referent, ...oneOf(referent.members.filter(({ person }) => person.gender === gender)) };
    });
}

/** In "Helen's husband is ill, so she is tired", the pronoun brings back someone who was only an owner. */
export function namedOwnerFor({ gender }: PronounEntry, scene: Scene): Selection | undefined {
  const ids = recent(scene).flatMap(({ phrase: { root } }) => (root.kind === 'name' ? root.ids : []));
  const members = scene.household.withIds(ids).filter(({ person }) => person.gender === gender);
  return members.length > 0 ? oneOf(members) : undefined;
}
