import {
  generalOn,
  heavenTurnOf,
  monthGeneralOf,
  nobleOf,
  type CastMoment,
  type General,
} from '../divination';
import { branchAt, elementOf, isYang, pillarOfHour, roleOf, shiftBranch, stemOf } from '../ganzhi';
import type { Branch, Pillar, Sign } from '../ganzhi';
import { GENERAL_BRANCHES, JINKOU_POSITIONS, MONTH_SPIRITS, MOVEMENTS } from './tables';
import type { JinkouPosition, MonthSpirit, Movement } from './tables';

export interface JinkouBoard {
  monthGeneral: Branch;
  /** The sign that gives each position its element and polarity. */
  signs: Record<JinkouPosition, Sign>;
  /** 贵神 */
  general: { name: General; pillar: Pillar };
  /** 将神 */
  spirit: { name: MonthSpirit; pillar: Pillar };
  use: JinkouPosition;
  movements: Movement[];
}

/** 地分 from the asker's number: 1 is 子 and 12 is 亥, repeating. */
export const groundOfNumber = (number: number): Branch => branchAt(number - 1);

/** 用爻: the one position unlike the rest in polarity; 贵神 when all are yang; otherwise 将神. */
function findUse(signs: JinkouBoard['signs']): JinkouPosition {
  const yang = JINKOU_POSITIONS.filter((position) => isYang(signs[position]));
  const yin = JINKOU_POSITIONS.filter((position) => !isYang(signs[position]));
  const alone = [yang, yin].find((group) => group.length === 1)?.[0];
  return alone ?? (yin.length === 0 ? '贵神' : '将神');
}

/** Unlike Da Liu Ren, the generals are counted on the earth plate, from the noble's own branch. */
export function castJinkou(moment: CastMoment, ground: Branch): JinkouBoard {
  const withStem = (branch: Branch): Pillar => pillarOfHour(stemOf(moment.pillars.day), branch);
  const general = generalOn(ground, nobleOf(moment.pillars));
  const signs = {
    人元: stemOf(withStem(ground)),
    贵神: GENERAL_BRANCHES[general],
    将神: shiftBranch(ground, heavenTurnOf(moment)),
    地分: ground,
  };
  const stirred = MOVEMENTS.filter(
    ({ from, to, role }) => roleOf(elementOf(signs[from]), elementOf(signs[to])) === role,
  );
  return {
    monthGeneral: monthGeneralOf(moment.term),
    signs,
    general: { name: general, pillar: withStem(signs.贵神) },
    spirit: { name: MONTH_SPIRITS[signs.将神], pillar: withStem(signs.将神) },
    use: findUse(signs),
    movements: stirred.map(({ name }) => name),
  };
}
