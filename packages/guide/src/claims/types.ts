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
  | { kind: 'unit'; position: PillarPosition }
  | { kind: 'god'; gods: readonly TenGod[] }
  | { kind: 'year'; years: number[] }
  | { kind: 'person'; candidates: readonly ClaimSubject[]; isPronoun?: boolean }
  | { kind: keyof typeof MARKERS | 'word' };

export type Token = Meaning & {
  /** The linking words between the token before and this one. */
  via: string[];
  /** Whom the sentence may be speaking of at this point. */
  owners: readonly ClaimSubject[];
};
