import { isFamily, type Path } from '../kinship/path';
import { COMPOUND_AFTER, NOT_AN_ADJECTIVE, PLURAL_AFTER, POSSESSION_AFTER } from '../lexicon/cues';
import type { Traits, Usage } from '../lexicon/entry';
import type { Passage, Stretch } from './Passage';
import type { Token } from './tokens';

/** A kin word with the words that describe it: "two older sisters". */
export interface Term extends Stretch {
  paths: readonly Path[];
  usage: Usage;
  traits: Traits;
  /** The kin word alone. */
  head: Stretch;
  hasAddedS: boolean;
}

const MOST_ADJECTIVES = 2;
const MOST_MODIFIERS = 6;

/** English lets any adjective stand after a possessive: "my narcissistic mother". */
const areAdjectives = (passage: Passage, from: number, to: number): boolean =>
  to - from <= MOST_ADJECTIVES &&
  passage.units.slice(from, to).every((unit) => unit.script === 'latin' && !NOT_AN_ADJECTIVE.test(unit.text));

function describingTraits(token: Token, next: Token | undefined): Traits | undefined {
  if (token.meaning.kind === 'modifier') return token.meaning.traits;
  const leadsOn = next?.from === token.to && next.meaning.kind === 'kin';
  return leadsOn ? token.describes : undefined;
}

function isPluralHere(passage: Passage, token: Token, usage: Usage): boolean {
  const after = passage.after(token.to);
  return token.hasAddedS ? usage !== 'free' && !POSSESSION_AFTER.test(after) : PLURAL_AFTER.test(after);
}

/** Reads the term whose first token is at `index` and whose words begin at unit `from`. */
export function termAt(
  passage: Passage,
  tokens: readonly Token[],
  index: number,
  from: number,
): { term: Term; next: number } | undefined {
  let traits: Traits = {};
  let end = from;
  for (let at = index; at <= index + MOST_MODIFIERS; at += 1) {
    const token = tokens[at];
    if (!token) return undefined;
    const { meaning, to, hasAddedS = false } = token;
    const isLoose = token.from > end;
    if (
      isLoose &&
      !(/^(?:my|our|his)$/.test(passage.wordAt(from - 1)) && areAdjectives(passage, end, token.from))
    )
      return undefined;
    const described = describingTraits(token, tokens[at + 1]);
    end = to;
    if (described) traits = { ...traits, ...described };
    else if (meaning.kind === 'kin') {
      if (isLoose && meaning.usage === 'owned') return undefined;
      if (COMPOUND_AFTER.test(passage.after(to))) return undefined;
      const { paths, usage } = meaning;
      traits = { ...meaning.traits, ...(isPluralHere(passage, token, usage) && { plural: true }), ...traits };
      return { term: { from, to, paths, usage, traits, head: token, hasAddedS }, next: at + 1 };
    } else if (meaning.kind !== 'genitive' || at === index || !passage.isChineseAt(token.from))
      return undefined;
  }
  return undefined;
}

const CHAINING_PAIRS = new Set([
  'mate.parent',
  'mate.sibling',
  'child.parent',
  'child.mate',
  'sibling.mate',
  'sibling.child',
]);

/** With no 的 between them, 老公妈妈 is one person but 老婆孩子 and 爸爸妈妈 are lists. */
export function formsChain(owner: Term, relative: Term): boolean {
  const [first = []] = owner.paths;
  const [second = []] = relative.paths;
  if (!isFamily(first) || !isFamily(second)) return isFamily(first) !== isFamily(second);
  return !relative.traits.plural || first.at(-1)?.link === 'mate'
    ? CHAINING_PAIRS.has(`${first.at(-1)?.link}.${second[0]?.link}`)
    : false;
}
