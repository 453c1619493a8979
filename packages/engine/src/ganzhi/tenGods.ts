import { cyclic } from './cycle';
import { ELEMENT_ROLES, roleOf, type ElementRole } from './elements';
import { elementOf, isYang, type Stem } from './signs';

// prettier-ignore
export const TEN_GODS = ['比肩', '劫财', '食神', '伤官', '偏财', '正财', '七杀', '正官', '偏印', '正印'] as const;
export type TenGod = (typeof TEN_GODS)[number];

/** Each role has two gods: first for the day master's own polarity, then for the other. */
export function tenGodOf(dayMaster: Stem, other: Stem): TenGod {
  const role = ELEMENT_ROLES.indexOf(roleOf(elementOf(dayMaster), elementOf(other)));
  return cyclic(TEN_GODS, role * 2 + (isYang(dayMaster) === isYang(other) ? 0 : 1));
}

export const roleOfGod = (god: TenGod): ElementRole => cyclic(ELEMENT_ROLES, TEN_GODS.indexOf(god) >> 1);
