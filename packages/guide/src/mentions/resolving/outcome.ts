import { NAME_LENGTH } from '@astrology/contract/person';
import { hasHan } from '../../text';
import { aliasAt } from '../kinship/labels';
import { shapeOf, type Path } from '../kinship/path';
import { relationshipAt } from '../kinship/relationships';
import type { Passage } from '../reading/Passage';
import type { Phrase } from '../reading/phrases';
import { vocabulary } from '../reading/vocabulary';
import type { MentionSpan, PersonOffer, WhichQuestion } from '../types';
import type { Referent } from './referent';

const keyOf = (path: Path): string =>
  path
    .map(({ seniority, gender, bond, link }) => [seniority, gender, bond, link].filter(Boolean).join('-'))
    .join('.');

/** The key comes from the meaning, so that an answer for "my kid" also holds for "my child" and 孩子. */
export function questionKey({ phrase, paths, members }: Referent, passage: Passage): string {
  const traits = phrase.terms.at(-1)?.traits;
  if (!traits) return `${phrase.root.kind}:${passage.between(phrase.from, phrase.to)}`;
  const group = paths?.map(keyOf) ?? members.map(({ person }) => person.id);
  return [
    group.join('|'),
    traits.rank,
    traits.count && `${traits.count} of`,
    traits.ages?.join('-'),
    traits.other && 'other',
  ]
    .filter(Boolean)
    .join(':');
}

export function questionOf(referent: Referent, key: string, passage: Passage): WhichQuestion {
  const { phrase, members } = referent;
  return {
    key,
    words: passage.asTyped(phrase),
    candidates: members.map(({ person }) => person.id),
    isLasting: phrase.root.kind !== 'pronoun' && !phrase.terms.some(({ traits }) => traits.other),
  };
}

/** The alias under which these words will find the person next time. Plain ties need none. */
function aliasesFor(path: Path, { root, terms }: Phrase, passage: Passage): string[] {
  const [term] = terms;
  const isPlain = ['parent', 'child', 'sibling', 'mate', 'friend', 'colleague'].includes(shapeOf(path));
  if (!term || isPlain) return [];
  const typed = passage.asTyped(term.head);
  const isOwnWord =
    terms.length === 1 && !term.traits.bond && (root.kind === 'mine' || root.kind === 'unstated');
  const isSpeltRight = vocabulary().entries.longestAt(passage.units, term.head.from)?.hasAddedS === false;
  const alias =
    isOwnWord && isSpeltRight && !term.traits.plural ? typed : aliasAt(path)[hasHan(typed) ? 'zh' : 'en'];
  return alias.length <= NAME_LENGTH ? [alias] : [];
}

export const offersOf = ({ phrase, missing = [], name }: Referent, passage: Passage): PersonOffer[] =>
  missing.map((path) => ({
    key: [keyOf(path), name?.toLowerCase()].filter(Boolean).join(':'),
    words: name ?? passage.asTyped(phrase),
    prefill: {
      relationship: relationshipAt(path),
      gender: path.at(-1)?.gender,
      name,
      aliases: aliasesFor(path, phrase, passage),
    },
  }));

export function spansOf({ from, rootTo, root, terms }: Phrase, passage: Passage): MentionSpan[] {
  const rootSpans: MentionSpan[] =
    root.kind === 'name' || root.kind === 'pronoun'
      ? [{ ...passage.spanOf({ from, to: rootTo }), kind: root.kind }]
      : [];
  return [...rootSpans, ...terms.map((term): MentionSpan => ({ ...passage.spanOf(term), kind: 'kin' }))];
}
