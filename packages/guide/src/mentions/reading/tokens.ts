import { parsePaths } from '../kinship/path';
import { DESCRIBING_KIN } from '../lexicon';
import { DAY_TERM } from '../lexicon/cues';
import type { Entry, Traits } from '../lexicon/entry';
import { NOT_SLIPS } from '../lexicon/names';
import { birthAt } from './births';
import { nameAt, type NameBook, type NameMeaning } from './names';
import type { Passage, Stretch } from './Passage';
import { vocabulary } from './vocabulary';
import type { WordMatch } from './WordTree';

export interface Token extends Stretch {
  meaning: Entry | NameMeaning;
  /** A plural, or a possessive without its apostrophe. */
  hasAddedS?: boolean;
  /** What a kin word means when another follows it. */
  describes?: Traits;
}

const CHILD = parsePaths('child');
const LONGEST_KIN_WORD = 4;

function birthToken(passage: Passage, from: number): Token | undefined {
  const found = birthAt(passage, from);
  if (!found) return undefined;
  const { traits } = found;
  return passage.isChineseAt(found.to - 1)
    ? { from, to: found.to, meaning: { kind: 'modifier', traits } }
    : {
        from,
        to: found.to,
        meaning: { kind: 'kin', paths: CHILD, usage: 'household', traits },
        describes: traits,
      };
}

function misspeltKinAt({ units }: Passage, from: number, isKinDue: boolean): WordMatch<Entry> | undefined {
  const unit = units[from];
  if (unit?.script !== 'latin' || NOT_SLIPS.has(unit.text)) return undefined;
  const unstretched = unit.text.replace(/([a-z])\1{2,}/g, '$1');
  const text =
    unstretched === unit.text ? isKinDue && vocabulary().findKinSlip(unit.text)?.word : unstretched;
  const match =
    text &&
    vocabulary().entries.longestAt([{ ...unit, text }, ...units.slice(from + 1, from + LONGEST_KIN_WORD)], 0);
  return match && match.value.kind === 'kin' ? { ...match, to: from + match.to } : undefined;
}

/** Misspellings are only looked for where a kin word is due, or half the dictionary would be family. */
function expectsKin(passage: Passage, last: Token | undefined, at: number): boolean {
  if (last?.to === at)
    return last.describes !== undefined || ['mine', 'genitive', 'modifier'].includes(last.meaning.kind);
  return at === 0 && passage.wordAt(at).length > 5;
}

function knownWordAt(passage: Passage, from: number): WordMatch<Entry> | undefined {
  const { entries } = vocabulary();
  const longest = entries.longestAt(passage.units, from);
  // "My father's day master" is not about Father's Day.
  const overruns = longest?.value.kind === 'idiom' && DAY_TERM.test(passage.after(longest.to - 1));
  return overruns ? entries.longestAt(passage.units.slice(0, longest.to - 1), from) : longest;
}

function tokenAt(
  passage: Passage,
  from: number,
  names: NameBook | undefined,
  last: Token | undefined,
): Token | undefined {
  const known = knownWordAt(passage, from);
  const name = names && nameAt(passage, from, names, known?.to ?? from);
  const special = name ?? birthToken(passage, from);
  if (special) return special;
  const match = known ?? misspeltKinAt(passage, from, expectsKin(passage, last, from));
  if (!match) return undefined;
  const { value: meaning, to, hasAddedS } = match;
  return {
    from,
    to,
    meaning,
    hasAddedS,
    describes: meaning.kind === 'kin' ? DESCRIBING_KIN.get(passage.between(from, to)) : undefined,
  };
}

/** The words that matter, longest first, from left to right. */
export function tokensOf(passage: Passage, names?: NameBook): Token[] {
  const tokens: Token[] = [];
  for (let at = 0; at < passage.units.length;) {
    const token = tokenAt(passage, at, names, tokens.at(-1));
    if (token) tokens.push(token);
    at = token?.to ?? at + 1;
  }
  return tokens;
}
