import { POSSESSION_AFTER } from '../lexicon/cues';
import * as cue from '../lexicon/nameCues';
import { CALENDAR_NAMES, CHINESE_SEASON, EVERYDAY_NAMES, NOT_SLIPS } from '../lexicon/names';
import type { Passage, Stretch } from './Passage';
import type { SlipFinder } from './slips';
import { vocabulary } from './vocabulary';
import type { WordTree } from './WordTree';

/** The ids of those who go by a name. A `guess` is a form that the user never saved, such as 老赵 for 赵磊. */
export interface Bearers {
  ids: string[];
  form: 'saved' | 'part' | 'guess';
}

export interface NameBook {
  tree: WordTree<Bearers>;
  findSlip: SlipFinder;
}

export interface NameMeaning {
  kind: 'name';
  ids: readonly string[];
  isSure: boolean;
}

type NameToken = Stretch & { meaning: NameMeaning | { kind: 'stranger' }; hasAddedS?: boolean };
type Verdict = 'person' | 'doubtful' | 'word';

const PRONOUN_REACH = 12;
const undoubled = (word: string): string => word.replace(/(.)\1/g, '$1');

/** A capital letter means something only inside a sentence that is not All In Title Case. */
function standsOut({ units }: Passage, at: number): boolean {
  const neighbours = units.slice(Math.max(0, at - 3), at + 4);
  const isTitleCase =
    neighbours.length > 3 && neighbours.every((unit) => unit.isCapitalised || unit.text.length < 3);
  return at > 0 && units[at - 1]?.text !== '.' && units[at]?.isCapitalised === true && !isTitleCase;
}

export const isUnknownNameAt = (passage: Passage, at: number): boolean =>
  passage.units[at]?.isCapitalised === true &&
  standsOut(passage, at) &&
  !cue.NOT_A_SURNAME.test(passage.wordAt(at));

function judgeChineseWord(before: string, after: string): Verdict {
  if (cue.WORD_BEFORE.test(before) && !cue.PERSON_BEFORE.test(before)) return 'word';
  if (cue.WORD_AFTER.test(after)) return 'word';
  if (cue.PERSON_AFTER.test(after) || cue.PERSON_BEFORE.test(before)) return 'person';
  if (before !== '' && !cue.BARE_ASKING_BEFORE.test(before)) return 'word';
  return after === '' ? 'doubtful' : 'person';
}

function judgeEverydayWord(passage: Passage, { from, to }: Stretch, word: string): Verdict {
  const before = passage.before(from);
  const after = passage.after(to);
  if (passage.isChineseAt(from) && cue.TIME_BEFORE.test(before) && CHINESE_SEASON.test(word)) return 'word';
  if (passage.isChineseAt(from)) return judgeChineseWord(before, after);
  if (passage.isChineseAt(from - 1) || passage.isChineseAt(to)) return 'person';
  const isPossessive = after.startsWith("'s");
  if (
    CALENDAR_NAMES.has(word) &&
    !isPossessive &&
    (cue.TIME_BEFORE.test(before) || cue.TIME_AFTER.test(after))
  )
    return 'word';
  if (standsOut(passage, from))
    return cue.NOT_A_NAME_ALONE.test(passage.between(from - 1, to + 1)) ? 'word' : 'person';
  if (cue.WORD_BEFORE.test(before)) return 'word';
  if (isPossessive || cue.PERSON_BEFORE.test(before)) return 'person';
  if (cue.WORD_AFTER.test(after)) return 'word';
  const awaitsPronoun =
    cue.COMPANY_BEFORE.test(before) && !/\b(?:my|s?he|her|his|mum|mom|dad)\b/.test(passage.between(0, from));
  if (awaitsPronoun && cue.PRONOUN.test(passage.between(to, to + PRONOUN_REACH))) return 'person';
  if (cue.PERSON_AFTER.test(after) && cue.SUBJECT_BEFORE.test(before)) return 'person';
  return after === '' && (before === '' || cue.BARE_ASKING_BEFORE.test(before)) ? 'person' : 'word';
}

/** "May and Grace": a name listed with another name is a name too. */
function isListedWithName(passage: Passage, { from, to }: Stretch, names: NameBook): boolean {
  const isAnd = (at: number): boolean => /^(?:and|or|vs|versus|和|跟|与)$/.test(passage.wordAt(at));
  const partner = isAnd(to) ? to + 1 : isAnd(from - 1) ? from - 2 : -1;
  if (!names.tree.longestAt(passage.units, partner)) return false;
  const words = [from, partner].map((at) => passage.wordAt(at));
  return (
    !words.every((word) => CALENDAR_NAMES.has(word)) &&
    cue.SUBJECT_BEFORE.test(passage.before(Math.min(from, partner)))
  );
}

function judge(passage: Passage, stretch: Stretch, hasAddedS: boolean, names: NameBook): Verdict {
  if (passage.wordAt(stretch.from - 1) === '@') return 'person';
  const word = passage.between(stretch.from, stretch.to).slice(0, hasAddedS ? -1 : undefined);
  if (word.length > 1 && !EVERYDAY_NAMES.has(word)) return 'person';
  if (hasAddedS) return POSSESSION_AFTER.test(passage.after(stretch.to)) ? 'person' : 'word';
  return isListedWithName(passage, stretch, names) ? 'person' : judgeEverydayWord(passage, stretch, word);
}

/** Sohpie is Sophie, but Sophia may be somebody else. */
function misspeltNameAt(passage: Passage, from: number, names: NameBook): NameToken | undefined {
  const unit = passage.units[from];
  if (unit?.script !== 'latin' || unit.text.length < 5 || EVERYDAY_NAMES.has(unit.text)) return undefined;
  const slip = names.findSlip(unit.text);
  const ids = slip && names.tree.get(slip.word)?.ids;
  if (!slip || !ids || EVERYDAY_NAMES.has(slip.word) || NOT_SLIPS.has(unit.text)) return undefined;
  if (slip.kind !== 'swapped' && !isUnknownNameAt(passage, from)) return undefined;
  const isSure = !slip.isAtEnd && (slip.kind !== 'changed' || undoubled(unit.text) === undoubled(slip.word));
  return { from, to: from + 1, meaning: { kind: 'name', ids, isSure } };
}

/** The name that starts here, unless a longer known word does. */
export function nameAt(
  passage: Passage,
  from: number,
  names: NameBook,
  knownTo: number,
): NameToken | undefined {
  const match = names.tree.longestAt(passage.units, from);
  if (!match) return knownTo > from ? undefined : misspeltNameAt(passage, from, names);
  const { value, to, hasAddedS } = match;
  const verdict = to < knownTo ? 'word' : judge(passage, { from, to }, hasAddedS, names);
  if (verdict === 'word') return undefined;
  const hasOtherSurname =
    !passage.isChineseAt(from) &&
    isUnknownNameAt(passage, to) &&
    !names.tree.longestAt(passage.units, to) &&
    !vocabulary().entries.get(passage.wordAt(to));
  if (hasOtherSurname && value.form !== 'saved') return { from, to: to + 1, meaning: { kind: 'stranger' } };
  if (cue.ANOTHER_BEFORE.test(passage.before(from))) return { from, to, meaning: { kind: 'stranger' } };
  const isSure = verdict === 'person' && value.form !== 'guess' && !hasOtherSurname;
  return { from, to, hasAddedS, meaning: { kind: 'name', ids: value.ids, isSure } };
}
