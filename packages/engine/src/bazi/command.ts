import { monthOpener, monthPillarOf, termAt } from '../calendar';
import { DAY_MS, type Instant } from '../civil';
import { HIDDEN_STEMS, branchOf, type Branch, type Stem } from '../ganzhi';

/** Each stem that rules before the month's main qi, with the day of the month on which it hands over. */
// prettier-ignore
const EARLY_COMMAND: Record<Branch, readonly (readonly [Stem, number])[]> = {
  寅: [['戊', 7], ['丙', 14]], 卯: [['甲', 10]], 辰: [['乙', 9], ['癸', 12]],
  巳: [['戊', 5], ['庚', 14]], 午: [['丙', 10], ['己', 19]], 未: [['丁', 9], ['乙', 12]],
  申: [['戊', 10], ['壬', 13]], 酉: [['庚', 10]], 戌: [['辛', 9], ['丁', 12]],
  亥: [['戊', 7], ['甲', 12]], 子: [['壬', 10]], 丑: [['癸', 9], ['辛', 12]],
};

/** 人元司令: the stem in command, by the days since the month's 节. */
export function commandingStemAt(instant: Instant): Stem {
  const opener = monthOpener(termAt(instant));
  const month = branchOf(monthPillarOf(opener));
  const days = (instant - opener.instant) / DAY_MS;
  return EARLY_COMMAND[month].find(([, until]) => days < until)?.[0] ?? HIDDEN_STEMS[month][0];
}
