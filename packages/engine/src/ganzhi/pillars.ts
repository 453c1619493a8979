import { cyclic, mod } from './cycle';
import { branchAt, indexOfSign, indexOfSignIn, stemAt, type Branch, type Stem } from './signs';

export type Pillar = `${Stem}${Branch}`;

export interface FourPillars {
  year: Pillar;
  month: Pillar;
  day: Pillar;
  hour: Pillar;
}

/** A birth's pillars; the hour is null when it is not known. */
export interface NatalPillars extends Omit<FourPillars, 'hour'> {
  hour: Pillar | null;
}

export const PILLAR_POSITIONS = ['year', 'month', 'day', 'hour'] as const;
export type PillarPosition = (typeof PILLAR_POSITIONS)[number];

/** The sixty-cycle, from 甲子. */
export const PILLARS: readonly Pillar[] = Array.from(
  { length: 60 },
  (_, index): Pillar => `${stemAt(index)}${branchAt(index)}`,
);

export const pillarAt = (index: number): Pillar => cyclic(PILLARS, index);
// charAt would make a new string, which every table keyed by sign must then hash.
export const stemOf = (pillar: Pillar): Stem => stemAt(indexOfSignIn(pillar, 0));
export const branchOf = (pillar: Pillar): Branch => branchAt(indexOfSignIn(pillar, 1));
export const isPillar = (text: string): text is Pillar => (PILLARS as readonly string[]).includes(text);

export function indexOfPillar(pillar: Pillar): number {
  return mod(6 * indexOfSign(stemOf(pillar)) - 5 * indexOfSign(branchOf(pillar)), 60);
}

/** The pillar of the year that opens at this civil year's 立春; 1984 is 甲子. */
export const pillarOfYear = (year: number): Pillar => pillarAt(year - 1984);

/** 五鼠遁: hours run through the sixty-cycle without a break, so 甲 and 己 days open with 甲子. */
export function pillarOfHour(dayStem: Stem, hourBranch: Branch): Pillar {
  return pillarAt(indexOfSign(dayStem) * 12 + indexOfSign(hourBranch));
}

/** 旬空: the two branches that the pillar's run of ten leaves without a stem. */
export function voidBranches(pillar: Pillar): [Branch, Branch] {
  const head = indexOfSign(branchOf(pillar)) - indexOfSign(stemOf(pillar));
  return [branchAt(head + 10), branchAt(head + 11)];
}
