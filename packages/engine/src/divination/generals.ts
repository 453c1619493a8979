import { TERM_NAMES, type TermName } from '../calendar';
import { branchOf, cyclic, indexOfSign, mod, shiftBranch, stemOf } from '../ganzhi';
import type { Branch, FourPillars, Stem } from '../ganzhi';
import type { CastMoment } from './moment';

// prettier-ignore
const GENERALS = [
  '贵人', '螣蛇', '朱雀', '六合', '勾陈', '青龙', '天空', '白虎', '太常', '玄武', '太阴', '天后',
] as const;
export type General = (typeof GENERALS)[number];

/** 天乙贵人 */
// prettier-ignore
export const NOBLES: Record<Stem, readonly [day: Branch, night: Branch]> = {
  甲: ['丑', '未'], 乙: ['子', '申'], 丙: ['亥', '酉'], 丁: ['亥', '酉'], 戊: ['丑', '未'],
  己: ['子', '申'], 庚: ['丑', '未'], 辛: ['午', '寅'], 壬: ['巳', '卯'], 癸: ['巳', '卯'],
};

/** 月将: the sun's station, which steps back one branch at each mid-month term. */
export const monthGeneralOf = (term: TermName): Branch =>
  shiftBranch('丑', -Math.ceil(TERM_NAMES.indexOf(term) / 2));

/** 月将加时: how many branches the heaven plate turns to bring the month general over the hour. */
export const heavenTurnOf = ({ pillars, term }: CastMoment): number =>
  mod(indexOfSign(monthGeneralOf(term)) - indexOfSign(branchOf(pillars.hour)), 12);

/** The day stem has one noble for the hours 卯 to 申 and another for the night. */
export const nobleOf = ({ day, hour }: FourPillars): Branch =>
  NOBLES[stemOf(day)]['卯辰巳午未申'.includes(branchOf(hour)) ? 0 : 1];

/** The generals follow 贵人 forward when he sits from 亥 to 辰, and backward from 巳 to 戌. */
export function generalOn(seat: Branch, nobleSeat: Branch): General {
  const steps = indexOfSign(seat) - indexOfSign(nobleSeat);
  return cyclic(GENERALS, '亥子丑寅卯辰'.includes(nobleSeat) ? steps : -steps);
}
