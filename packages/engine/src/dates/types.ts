import type { PathGod, Spirit } from '../almanac';
import type { CivilDate } from '../civil';
import type { Element, Pillar } from '../ganzhi';

export const PURPOSES = ['wedding', 'moving', 'opening', 'travel', 'signing'] as const;
export type Purpose = (typeof PURPOSES)[number];

export const TIERS = ['recommended', 'plain', 'avoid'] as const;
export type Tier = (typeof TIERS)[number];

export const TABOOS = ['杨公忌', '受死', '三娘煞', '鬼月', '红沙'] as const;
export type Taboo = (typeof TABOOS)[number];

// prettier-ignore
export const PERSONAL_RULES = [
  'year-double-clash', 'year-same-stem-clash', 'year-clash', 'day-double-clash', 'spouse-seat-clash', 'day-clash',
  'stem-control', 'year-friction', 'day-friction', 'year-pair', 'year-frame', 'stem-pair', 'noble', 'salary', 'horse',
  'day-harmony',
] as const;
export type PersonalRule = (typeof PERSONAL_RULES)[number];

/** `ceiling` holds a day down to plain; `virtue` is the credit for having one. */
export const SPIRIT_EFFECTS = ['veto', 'ceiling', 'favour', 'virtue', 'taboo'] as const;

/** Someone whom the date has to suit. */
export interface Participant {
  id: string;
  year: Pillar;
  day: Pillar;
  /** Null without a birth hour. */
  useful: Element | null;
}

export type Finding =
  | { kind: (typeof SPIRIT_EFFECTS)[number]; spirit: Spirit }
  | { kind: 'lifted'; spirit: Spirit; by: Spirit }
  /** `virtue` is set when it changed the outcome. */
  | { kind: 'harm'; spirits: Spirit[]; grade: number; virtue: Spirit | null }
  | { kind: 'path'; god: PathGod }
  | { kind: 'personal'; rule: PersonalRule; personId: string; natal: Pillar }
  | { kind: 'element'; personId: string; useful: Element }
  /** No spirit favours the purpose; the tier's starting points; the points cut off at the tier's edge. */
  | { kind: 'unfavoured' | 'base' | 'limit' };

/** `allows` is the best tier that a day with this reason can reach. */
export type Reason = Finding & { points: number; allows: Tier };

export interface JudgedDay {
  date: CivilDate;
  pillar: Pillar;
  monthPillar: Pillar;
  yearPillar: Pillar;
  tier: Tier;
  /** The sum of the reasons' points. */
  score: number;
  reasons: Reason[];
}
