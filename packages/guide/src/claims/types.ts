import type { KnownPerson } from '@astrology/contract/person';
import type { Branch, Element, NatalPillars, PillarPosition, Stem, TenGod } from '@astrology/engine/ganzhi';
import type { MARKERS } from './vocabulary/statements';

export interface ClaimSubject extends Partial<Pick<KnownPerson, 'relationship' | 'gender'>> {
  name: string;
  isSelf: boolean;
  pillars: NatalPillars;
}

export type ClaimFault =
  'pillar' | 'dayMaster' | 'tenGod' | 'year' | 'animal' | 'quotation' | 'death' | 'illness' | 'verdict';

/** One way of naming a sign. "Yin Metal 辛" is two namings of the same stem. */
export interface Naming {
  form: 'characters' | 'pinyin' | 'polarity' | 'element' | 'animal';
  stem?: Stem;
  branch?: Branch;
  element?: Element;
}

export type Part = 'pillar' | 'stem' | 'branch';

export type Meaning =
  | { kind: 'signs'; namings: Naming[] }
  | { kind: 'place'; position: PillarPosition; part: Part }
  | { kind: 'unit'; position: PillarPosition; isPassing?: boolean }
  | { kind: 'god'; gods: readonly TenGod[] }
  | { kind: 'year'; years: number[] }
  /** "Right now", which is a year only where a year's sign is named. */
  | { kind: 'present'; years: number[] }
  /** A date within a year, which may fall before the year turns. With no year named, it is in one of these. */
  | { kind: 'date'; years: number[] }
  | { kind: 'person'; candidates: readonly ClaimSubject[]; isPronoun?: boolean; isPossessive?: boolean }
  | { kind: keyof typeof MARKERS | 'word' };

export type Token = Meaning & {
  /** The linking words between the token before and this one. */
  via: string[];
  /** Whom the sentence may be speaking of at this point. */
  owners: readonly ClaimSubject[];
  /** Whether it speaks of all of them, and not of any one. */
  isShared?: boolean;
};

export type Check = (tokens: readonly Token[]) => ClaimFault | null;
