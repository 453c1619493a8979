import { cyclic, mod } from './cycle';
import type { Element } from './elements';
import { indexOfSign, type Branch, type Stem } from './signs';

export interface BranchTrio {
  branches: readonly [Branch, Branch, Branch];
  element: Element;
}

/** 三合: an element's birth, peak and store. In this order, a branch's index picks its frame. */
export const FRAMES: readonly BranchTrio[] = [
  { branches: ['申', '子', '辰'], element: 'water' },
  { branches: ['巳', '酉', '丑'], element: 'metal' },
  { branches: ['寅', '午', '戌'], element: 'fire' },
  { branches: ['亥', '卯', '未'], element: 'wood' },
];

/** 三会: the three months of a season. */
export const DIRECTIONS: readonly BranchTrio[] = [
  { branches: ['寅', '卯', '辰'], element: 'wood' },
  { branches: ['巳', '午', '未'], element: 'fire' },
  { branches: ['申', '酉', '戌'], element: 'metal' },
  { branches: ['亥', '子', '丑'], element: 'water' },
];

// prettier-ignore
const PUNISHED: Record<Branch, Branch> = {
  子: '卯', 丑: '戌', 寅: '巳', 卯: '子', 辰: '辰', 巳: '申', 午: '午', 未: '丑', 申: '寅', 酉: '酉', 戌: '未', 亥: '亥',
};
const HORSES: readonly Branch[] = ['寅', '亥', '申', '巳'];
const PEACH_BLOSSOMS: readonly Branch[] = ['酉', '午', '卯', '子'];
const SALARIES: readonly Branch[] = ['寅', '卯', '巳', '午', '巳', '午', '申', '酉', '亥', '子'];
const STEM_PAIR_ELEMENTS: readonly Element[] = ['earth', 'metal', 'water', 'wood', 'fire'];

export const frameOf = (branch: Branch): BranchTrio => cyclic(FRAMES, indexOfSign(branch));

/** 五合: 甲己 乙庚 丙辛 丁壬 戊癸. */
export const stemsCombine = (a: Stem, b: Stem): boolean => mod(indexOfSign(a) - indexOfSign(b), 10) === 5;
/** The element that a stem's pair may transform into. */
export const stemPairElement = (stem: Stem): Element => cyclic(STEM_PAIR_ELEMENTS, indexOfSign(stem));
/** 甲庚 乙辛 丙壬 丁癸; earth, at the centre, has no opposite. */
export const stemsClash = (a: Stem, b: Stem): boolean => Math.abs(indexOfSign(a) - indexOfSign(b)) === 6;

/** 六冲 */
export const branchesClash = (a: Branch, b: Branch): boolean =>
  mod(indexOfSign(a) - indexOfSign(b), 12) === 6;
/** 六合 */
export const branchesCombine = (a: Branch, b: Branch): boolean =>
  (indexOfSign(a) + indexOfSign(b)) % 12 === 1;
/** 六害 */
export const branchesHarm = (a: Branch, b: Branch): boolean => (indexOfSign(a) + indexOfSign(b)) % 12 === 7;
/** Two different branches of one 三合 frame. */
export const branchesShareFrame = (a: Branch, b: Branch): boolean => a !== b && frameOf(a) === frameOf(b);
/** 刑 has a direction: 寅 punishes 巳, and 巳 punishes 申. 辰 午 酉 亥 punish themselves. */
export const punishedBy = (branch: Branch): Branch => PUNISHED[branch];
export const branchesPunish = (a: Branch, b: Branch): boolean => PUNISHED[a] === b || PUNISHED[b] === a;

/** 驿马 */
export const horseOf = (branch: Branch): Branch => cyclic(HORSES, indexOfSign(branch));
/** 桃花 */
export const peachBlossomOf = (branch: Branch): Branch => cyclic(PEACH_BLOSSOMS, indexOfSign(branch));
/** 禄 */
export const salaryOf = (stem: Stem): Branch => cyclic(SALARIES, indexOfSign(stem));
