import type { Trigram } from '../divination';
import type { Pillar } from '../ganzhi';

/** The sixty-four in the order of the Book of Changes. */
// prettier-ignore
export const KING_WEN = [
  '乾', '坤', '屯', '蒙', '需', '讼', '师', '比', '小畜', '履', '泰', '否', '同人', '大有', '谦', '豫',
  '随', '蛊', '临', '观', '噬嗑', '贲', '剥', '复', '无妄', '大畜', '颐', '大过', '坎', '离', '咸', '恒',
  '遁', '大壮', '晋', '明夷', '家人', '睽', '蹇', '解', '损', '益', '夬', '姤', '萃', '升', '困', '井',
  '革', '鼎', '震', '艮', '渐', '归妹', '丰', '旅', '巽', '兑', '涣', '节', '中孚', '小过', '既济', '未济',
] as const;
export type HexagramName = (typeof KING_WEN)[number];

/** For each upper trigram, its King Wen number over each lower trigram in Fu Xi's order. */
export const NUMBERS: Record<Trigram, readonly number[]> = {
  乾: [1, 10, 13, 25, 44, 6, 33, 12],
  兑: [43, 58, 49, 17, 28, 47, 31, 45],
  离: [14, 38, 30, 21, 50, 64, 56, 35],
  震: [34, 54, 55, 51, 32, 40, 62, 16],
  巽: [9, 61, 37, 42, 57, 59, 53, 20],
  坎: [5, 60, 63, 3, 48, 29, 39, 8],
  艮: [26, 41, 22, 27, 18, 4, 52, 23],
  坤: [11, 19, 36, 24, 46, 7, 15, 2],
};

// prettier-ignore
export const IMAGES: Record<Trigram, string> = {
  乾: '天', 兑: '泽', 离: '火', 震: '雷', 巽: '风', 坎: '水', 艮: '山', 坤: '地',
};

/** 纳甲: lines 1 to 3 when the trigram is below, 4 to 6 when it is above. */
export const NAJIA: Record<Trigram, readonly Pillar[]> = {
  乾: ['甲子', '甲寅', '甲辰', '壬午', '壬申', '壬戌'],
  兑: ['丁巳', '丁卯', '丁丑', '丁亥', '丁酉', '丁未'],
  离: ['己卯', '己丑', '己亥', '己酉', '己未', '己巳'],
  震: ['庚子', '庚寅', '庚辰', '庚午', '庚申', '庚戌'],
  巽: ['辛丑', '辛亥', '辛酉', '辛未', '辛巳', '辛卯'],
  坎: ['戊寅', '戊辰', '戊午', '戊申', '戊戌', '戊子'],
  艮: ['丙辰', '丙午', '丙申', '丙戌', '丙子', '丙寅'],
  坤: ['乙未', '乙巳', '乙卯', '癸丑', '癸亥', '癸酉'],
};

/** Jing Fang's eight members of a palace: the lines flipped from its doubled trigram, and where 世 falls. */
export const PALACE_STAGES = [
  { stage: '本宫', flipped: [], selfLine: 6 },
  { stage: '一世', flipped: [1], selfLine: 1 },
  { stage: '二世', flipped: [1, 2], selfLine: 2 },
  { stage: '三世', flipped: [1, 2, 3], selfLine: 3 },
  { stage: '四世', flipped: [1, 2, 3, 4], selfLine: 4 },
  { stage: '五世', flipped: [1, 2, 3, 4, 5], selfLine: 5 },
  { stage: '游魂', flipped: [1, 2, 3, 5], selfLine: 4 },
  { stage: '归魂', flipped: [5], selfLine: 3 },
] as const;

export const SPIRITS = ['青龙', '朱雀', '勾陈', '螣蛇', '白虎', '玄武'] as const;

/** The spirit of line 1 for each day stem from 甲, as an index into SPIRITS. */
export const FIRST_SPIRITS = [0, 0, 1, 1, 2, 3, 4, 4, 5, 5];
