import type { TermName } from '../calendar';
import type { LuoshuNumber, OuterPalace } from '../divination';
import type { Branch, Stem } from '../ganzhi';

// prettier-ignore
export const HOME_STARS = {
  1: '天蓬', 2: '天芮', 3: '天冲', 4: '天辅', 5: '天禽', 6: '天心', 7: '天柱', 8: '天任', 9: '天英',
} as const;
export type QimenStar = (typeof HOME_STARS)[LuoshuNumber];

// prettier-ignore
export const HOME_DOORS = {
  1: '休门', 2: '死门', 3: '伤门', 4: '杜门', 6: '开门', 7: '惊门', 8: '生门', 9: '景门',
} as const;
export type QimenDoor = (typeof HOME_DOORS)[OuterPalace];

export const GODS = ['值符', '螣蛇', '太阴', '六合', '白虎', '玄武', '九地', '九天'] as const;
export type QimenGod = (typeof GODS)[number];

export const YUANS = ['上', '中', '下'] as const;

/** The six 仪, which hide the six 甲 in this order, then the three 奇. */
export const PLATE_STEMS: readonly Stem[] = ['戊', '己', '庚', '辛', '壬', '癸', '丁', '丙', '乙'];

/** Each term's 局 for its upper, middle and lower yuan. */
// prettier-ignore
export const TERM_JU: Record<TermName, readonly LuoshuNumber[]> = {
  冬至: [1, 7, 4], 小寒: [2, 8, 5], 大寒: [3, 9, 6], 立春: [8, 5, 2], 雨水: [9, 6, 3], 惊蛰: [1, 7, 4],
  春分: [3, 9, 6], 清明: [4, 1, 7], 谷雨: [5, 2, 8], 立夏: [4, 1, 7], 小满: [5, 2, 8], 芒种: [6, 3, 9],
  夏至: [9, 3, 6], 小暑: [8, 2, 5], 大暑: [7, 1, 4], 立秋: [2, 5, 8], 处暑: [1, 4, 7], 白露: [9, 3, 6],
  秋分: [7, 1, 4], 寒露: [6, 9, 3], 霜降: [5, 8, 2], 立冬: [6, 9, 3], 小雪: [5, 8, 2], 大雪: [4, 7, 1],
};

// prettier-ignore
export const BRANCH_PALACES: Record<Branch, OuterPalace> = {
  子: 1, 丑: 8, 寅: 8, 卯: 3, 辰: 4, 巳: 4, 午: 9, 未: 2, 申: 2, 酉: 7, 戌: 6, 亥: 6,
};
