import { cyclic, tabulate } from './cycle';
import { ELEMENTS, type Element } from './elements';

export const STEMS = ['甲', '乙', '丙', '丁', '戊', '己', '庚', '辛', '壬', '癸'] as const;
export const BRANCHES = ['子', '丑', '寅', '卯', '辰', '巳', '午', '未', '申', '酉', '戌', '亥'] as const;
// prettier-ignore
export const ANIMALS = [
  'rat', 'ox', 'tiger', 'rabbit', 'dragon', 'snake', 'horse', 'goat', 'monkey', 'rooster', 'dog', 'pig',
] as const;

export type Stem = (typeof STEMS)[number];
export type Branch = (typeof BRANCHES)[number];
export type Sign = Stem | Branch;
export type Animal = (typeof ANIMALS)[number];

// prettier-ignore
const BRANCH_ELEMENTS: Record<Branch, Element> = {
  子: 'water', 丑: 'earth', 寅: 'wood', 卯: 'wood', 辰: 'earth', 巳: 'fire',
  午: 'fire', 未: 'earth', 申: 'metal', 酉: 'metal', 戌: 'earth', 亥: 'water',
};

/** The stems stored in each branch, its main qi first. */
// prettier-ignore
export const HIDDEN_STEMS: Record<Branch, readonly [Stem, ...Stem[]]> = {
  子: ['癸'], 丑: ['己', '癸', '辛'], 寅: ['甲', '丙', '戊'], 卯: ['乙'],
  辰: ['戊', '乙', '癸'], 巳: ['丙', '庚', '戊'], 午: ['丁', '己'], 未: ['己', '丁', '乙'],
  申: ['庚', '壬', '戊'], 酉: ['辛'], 戌: ['戊', '辛', '丁'], 亥: ['壬', '甲'],
};

// Every rule asks for a sign's place, and reading it by character code is several times faster than by key.
const INDEX_BY_CODE = new Uint8Array(2 ** 16);
for (const signs of [STEMS, BRANCHES])
  signs.forEach((sign, index) => (INDEX_BY_CODE[sign.charCodeAt(0)] = index));
const SIGN_ELEMENTS = { ...tabulate(STEMS, (_, index) => cyclic(ELEMENTS, index >> 1)), ...BRANCH_ELEMENTS };

export const stemAt = (index: number): Stem => cyclic(STEMS, index);
export const branchAt = (index: number): Branch => cyclic(BRANCHES, index);
export const indexOfSignIn = (text: string, position: number): number =>
  INDEX_BY_CODE[text.charCodeAt(position)] ?? 0;
/** A stem's place from 甲, or a branch's from 子, counted from 0. */
export const indexOfSign = (sign: Sign): number => indexOfSignIn(sign, 0);
export const elementOf = (sign: Sign): Element => SIGN_ELEMENTS[sign];
export const isYang = (sign: Sign): boolean => indexOfSign(sign) % 2 === 0;
export const animalOf = (branch: Branch): Animal => cyclic(ANIMALS, indexOfSign(branch));
export const shiftBranch = (branch: Branch, steps: number): Branch => branchAt(indexOfSign(branch) + steps);
export const isStem = (text: string): text is Stem => (STEMS as readonly string[]).includes(text);
export const isBranch = (text: string): text is Branch => (BRANCHES as readonly string[]).includes(text);
