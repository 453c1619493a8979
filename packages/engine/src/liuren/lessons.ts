import { branchOf, elementOf, roleOf, shiftBranch, stemOf } from '../ganzhi';
import type { Branch, Pillar, Sign, Stem } from '../ganzhi';

export interface Lesson {
  upper: Branch;
  lower: Sign;
}
export type FourLessons = [Lesson, Lesson, Lesson, Lesson];

/** 寄宫: the branch in which each stem lodges. */
// prettier-ignore
export const LODGINGS: Record<Stem, Branch> = {
  甲: '寅', 乙: '辰', 丙: '巳', 丁: '未', 戊: '巳', 己: '未', 庚: '申', 辛: '戌', 壬: '亥', 癸: '丑',
};

export const overcomes = (a: Sign, b: Sign): boolean => roleOf(elementOf(a), elementOf(b)) === 'wealth';

/** 四课: what stands over the day stem and over that, then the same for the day branch. */
export function lessonsOf(day: Pillar, turn: number): FourLessons {
  const over = (lower: Branch): Lesson => ({ upper: shiftBranch(lower, turn), lower });
  const first = { ...over(LODGINGS[stemOf(day)]), lower: stemOf(day) };
  const third = over(branchOf(day));
  return [first, over(first.upper), third, over(third.upper)];
}
