import { isFamily } from '../kinship/path';
import { LIST_BETWEEN } from '../lexicon/cues';
import type { PronounEntry } from '../lexicon/entry';
import { isFigurative, ownershipOf } from '../reading/ownership';
import type { Phrase } from '../reading/phrases';
import type { Term } from '../reading/terms';
import { resolveEllipsis } from './ellipsis';
import { antecedentOf, carriedBy, namedOwnerFor } from './pronouns';
import { oneOf, outsider, type Referent, type Scene } from './referent';
import { resolveChain, THE_USER } from './relatives';

function fromPronoun(phrase: Phrase, pronoun: PronounEntry, scene: Scene): Referent | undefined {
  const antecedent = antecedentOf(phrase, pronoun, scene);
  const [term] = phrase.terms;
  const owner = antecedent ? undefined : namedOwnerFor(pronoun, scene);
  if (!term && owner) return { phrase, ...owner };
  if (!term)
    return antecedent
      ? { ...outsider(phrase), repeats: antecedent, gender: pronoun.gender }
      : carriedBy(phrase, pronoun, scene);
  if (pronoun.refers === 'userAndOther') return fromUser(phrase, term, scene);
  const relative = resolveChain(phrase, antecedent ?? carriedBy(phrase, pronoun, scene), scene);
  // "My sister is worn out by her kids" is about the sister. "My brother and his wife" is about both.
  const isInPassing =
    antecedent && !LIST_BETWEEN.test(scene.passage.between(antecedent.phrase.to, phrase.from));
  return isInPassing ? { ...relative, missing: [] } : relative;
}

const fromUser = (phrase: Phrase, term: Term, scene: Scene): Referent =>
  term.paths.length === 0 && phrase.terms.length === 1
    ? resolveEllipsis(phrase, term, scene)
    : resolveChain(phrase, THE_USER, scene);

/** While talking of one child, a parent's bare 弟弟 may be that child's brother. */
function withChildsSiblings(referent: Referent, term: Term, scene: Scene): Referent {
  const { previous, passage } = scene;
  const isAboutChild = previous.length === 1 && previous[0]?.person.relationship === 'child';
  if (!isAboutChild || term.paths[0]?.[0]?.link !== 'sibling' || !passage.isChineseAt(term.from))
    return referent;
  const { members } = resolveChain(referent.phrase, { members: previous }, scene);
  return members.length > 0
    ? { phrase: referent.phrase, ...oneOf([...members, ...referent.members]) }
    : referent;
}

function fromUnstatedOwner(phrase: Phrase, term: Term, scene: Scene): Referent | undefined {
  switch (ownershipOf(scene.passage, term)) {
    case 'mine':
      return withChildsSiblings(fromUser(phrase, term, scene), term, scene);
    case 'doubtful':
      return { ...fromUser(phrase, term, scene), isSure: false, missing: [] };
    case 'unclear':
      if (scene.household.called(scene.passage.between(term.from, term.to)).length > 0)
        return fromUser(phrase, term, scene);
      return term.paths.every(isFamily) ? undefined : outsider(phrase);
    case 'stranger':
      return outsider(phrase);
    case 'nobody':
      return undefined;
  }
}

/** Who a phrase speaks of, or nothing when it adds nobody to the message. */
export function resolvePhrase(phrase: Phrase, scene: Scene): Referent | undefined {
  const { root } = phrase;
  const [term] = phrase.terms;
  if (term && isFigurative(scene.passage, phrase)) return undefined;
  switch (root.kind) {
    case 'name': {
      const members = scene.household.withIds(root.ids);
      return term
        ? resolveChain(phrase, { members }, scene)
        : { phrase, members, isSure: root.isSure && members.length === 1 };
    }
    case 'pronoun':
      return fromPronoun(phrase, root, scene);
    case 'stranger':
      return outsider(phrase);
    case 'mine':
      return term && fromUser(phrase, term, scene);
    case 'unstated':
      return term && fromUnstatedOwner(phrase, term, scene);
  }
}
