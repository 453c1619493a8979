import { parsePaths } from '../kinship/path';
import { DESCRIBING_KIN } from '../lexicon';
import type { Entry, Traits } from '../lexicon/entry';
import { NOT_SLIPS } from '../lexicon/names';
import { ageAt } from './ages';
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

function ageToken(passage: Passage, from: number): Token | undefined {
  const found = ageAt(passage, from);
  if (!found) return undefined;
  const traits: Traits = { ages: [found.age, found.age] };
  return passage.isChineseAt(found.to - 1)
    ? { from, to: found.to, meaning: { kind: 'modifier', traits } }
    : {
        from,
        to: found.to,
        meaning: { kind: 'kin', paths: CHILD, usage: 'household', traits },
        describes: traits,
      };
}

function misspeltKinAt({ units }: Passage, from: number): WordMatch<Entry> | undefined {
  const [unit, ...rest] = units.slice(from, from + LONGEST_KIN_WORD);
  const slip = unit && !NOT_SLIPS.has(unit.text) && vocabulary().findKinSlip(unit.text);
  const match = slip && vocabulary().entries.longestAt([{ ...unit, text: slip.word }, ...rest], 0);
  return match ? { ...match, to: from + match.to } : undefined;
}

/** Misspellings are only looked for where a kin word is due, or "bother" and "rather" would be family. */
const expectsKin = (last: Token | undefined, at: number): boolean =>
  last?.to === at &&
  ['mine', 'genitive', 'modifier'].includes(last.describes ? 'modifier' : last.meaning.kind);

function tokenAt(
  passage: Passage,
  from: number,
  names: NameBook | undefined,
  last: Token | undefined,
): Token | undefined {
  const known = vocabulary().entries.longestAt(passage.units, from);
  const name = names && nameAt(passage, from, names, known?.to ?? from);
  const special = name ?? ageToken(passage, from);
  if (special) return special;
  const match = known ?? (expectsKin(last, from) ? misspeltKinAt(passage, from) : undefined);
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
