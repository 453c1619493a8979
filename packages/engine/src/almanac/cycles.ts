import type { EpochDay } from '../civil';
import { cyclic, indexOfSign, mod, type Branch } from '../ganzhi';

export const OFFICERS = ['建', '除', '满', '平', '定', '执', '破', '危', '成', '收', '开', '闭'] as const;
export type Officer = (typeof OFFICERS)[number];

// prettier-ignore
export const PATH_GODS = [
  '青龙', '明堂', '天刑', '朱雀', '金匮', '天德', '白虎', '玉堂', '天牢', '玄武', '司命', '勾陈',
] as const;
export type PathGod = (typeof PATH_GODS)[number];

const YELLOW_PATH: readonly PathGod[] = ['青龙', '明堂', '金匮', '天德', '玉堂', '司命'];

// prettier-ignore
const MANSIONS = [
  '角', '亢', '氐', '房', '心', '尾', '箕', '斗', '牛', '女', '虚', '危', '室', '壁',
  '奎', '娄', '胃', '昴', '毕', '觜', '参', '井', '鬼', '柳', '星', '张', '翼', '轸',
] as const;
export type Mansion = (typeof MANSIONS)[number];

/** The almanac's tables count months from 寅. */
export const monthColumn = (month: Branch): number => mod(indexOfSign(month) - 2, 12);

/** 卷四: 建 stands on the month's own branch, and the rest follow. */
export const officerOf = (month: Branch, day: Branch): Officer =>
  cyclic(OFFICERS, indexOfSign(day) - indexOfSign(month));

/** 卷七: 青龙 stands on 子 under 寅, and moves on two for each ruler. A month rules its days, a day its hours. */
export const pathGodOf = (ruler: Branch, branch: Branch): PathGod =>
  cyclic(PATH_GODS, indexOfSign(branch) - 2 * monthColumn(ruler));

export const isYellowPath = (god: PathGod): boolean => YELLOW_PATH.includes(god);

/** One mansion a day; 1970-01-01 was 斗. */
export const mansionOf = (day: EpochDay): Mansion => cyclic(MANSIONS, day + 7);
