import { parsePaths, type Path, type Seniority, type Step } from '../kinship/path';
import type { Gender } from '../types';

/** What narrows a kin word to some of the people it fits. */
export interface Traits {
  gender?: Gender;
  seniority?: Seniority;
  /** "Little" makes a sister younger, but is only fond of a daughter. */
  junior?: boolean;
  /** Birth order, from 1. */
  rank?: number | 'middle' | 'last';
  ages?: readonly [youngest: number, oldest: number];
  /** The last digits of the birth year. */
  yearEnding?: string;
  /** The zodiac animal, from 0 for the Rat. */
  animal?: number;
  bond?: Step['bond'];
  plural?: boolean;
  count?: number;
  twin?: boolean;
  /** "The other sister": not the one just spoken of. */
  other?: boolean;
  /** "My future wife" is nobody yet. */
  imagined?: boolean;
}

/**
 * When a word with no possessive still means the user's own. `free`: nearly always (Mum, 老公).
 * `household`: also after "the" (the kids). `noun`: in clipped speech ("husband won't talk").
 * `owned`: never (old man, 对象).
 */
export type Usage = 'free' | 'household' | 'noun' | 'owned';

export interface KinEntry {
  kind: 'kin';
  /** Empty for a word that takes its kin from what went before: the younger "one". */
  paths: readonly Path[];
  usage: Usage;
  traits: Traits;
}

export interface PronounEntry {
  kind: 'pronoun';
  refers: 'one' | 'several' | 'userAndOther';
  gender?: Gender;
  canOwn: boolean;
}

export type Entry =
  | KinEntry
  | PronounEntry
  | { kind: 'modifier'; traits: Traits }
  /** `idiom` only keeps its words from being read one by one. */
  | { kind: 'mine' | 'genitive' | 'stranger' | 'idiom' };

/** Spellings parted by commas or line breaks, and what they all mean. */
export type Listing = readonly [words: string, entry: Entry];

export const spellingsIn = (words: string): string[] => words.trim().split(/\s*[,\n]\s*/);

export const kin = (
  notation: string,
  words: Partial<Record<Usage, string>>,
  traits: Traits = {},
): Listing[] =>
  (Object.entries(words) as [Usage, string][]).map(([usage, spellings]) => [
    spellings,
    { kind: 'kin', paths: notation ? parsePaths(notation) : [], usage, traits },
  ]);

export const modifier = (words: string, traits: Traits = {}): Listing => [
  words,
  { kind: 'modifier', traits },
];

export const pronoun = (words: string, meaning: Omit<PronounEntry, 'kind'>): Listing => [
  words,
  { kind: 'pronoun', ...meaning },
];

/** Every head followed by every tail. */
export const joined = (heads: string, tails: string, gap = ''): string =>
  spellingsIn(heads)
    .flatMap((head) => spellingsIn(tails).map((tail) => head + gap + tail))
    .join(',');

export const PLURAL: Traits = { plural: true };
