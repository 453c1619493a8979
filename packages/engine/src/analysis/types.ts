import type { Interaction } from '../bazi';
import type { Branch, Element, ElementRole, NatalPillars, Pillar, PillarPosition } from '../ganzhi';
import type { Sign, Stem, TenGod } from '../ganzhi';

/** How near a verdict came to going the other way. */
export type Closeness = 'clear' | 'leaning' | 'close';

/** One of the chart's eight characters. */
export interface PlacedSign {
  place: PillarPosition;
  sign: Sign;
}

export type SeasonName = 'spring' | 'summer' | 'autumn' | 'winter';

export interface Season {
  name: SeasonName;
  month: Branch;
  /** What the month's main element is to the day master. */
  role: ElementRole;
  inSeason: boolean;
  commandingStem: Stem;
  commandShows: boolean;
}

export interface Root {
  place: PillarPosition;
  branch: Branch;
  weight: 'heavy' | 'light';
  /** A clash has loosened it, or a frame has turned it away. */
  shaken: boolean;
}

export interface Following {
  kind: 'yielding' | 'dominant';
  /** The current that is followed. */
  role: ElementRole;
  /** False when token help or token opposition remains (假从). */
  genuine: boolean;
}

export type StrengthVerdict = 'strong' | 'weak' | 'follow';

export interface Strength {
  verdict: StrengthVerdict;
  following: Following | null;
  /** The percentage of the chart's force that stands with the day master. */
  support: number;
  closeness: Closeness;
  helpers: PlacedSign[];
  drains: PlacedSign[];
}

export interface Climate {
  kind: 'cold' | 'hot' | 'mild';
  remedy: Element | null;
  /** The remedy has a root in the chart. */
  remedied: boolean;
}

export interface Structure {
  god: TenGod;
  stem: Stem;
  /** The pillar whose branch stores the stem. */
  place: PillarPosition;
  shows: boolean;
  /** Set when the month is the day master's own 禄 or blade. */
  monthSeat: 'salary' | 'blade' | null;
  /** Set in a true transformation (化象). */
  transformsInto: Element | null;
}

export interface LeadingGod {
  god: TenGod;
  role: ElementRole;
  stem: Stem;
  /** Percent of the chart's force. */
  share: number;
  /** The stems that show it and the branches that store it. */
  signs: PlacedSign[];
}

export type Fault =
  | 'much-resource'
  | 'many-companions'
  | 'light-officer'
  | 'heavy-officer'
  | 'much-output'
  | 'heavy-wealth'
  | 'level-officer'
  | 'following';

export type Stance = 'useful' | 'favourable' | 'idle' | 'unfavourable';

export interface UsefulGod {
  element: Element;
  role: ElementRole;
  fault: Fault;
  /** Where the element shows or is stored. Empty when the chart must wait for a period to bring it. */
  carriers: PlacedSign[];
  closeness: Closeness;
  runnerUp: Element | null;
  favourable: Element[];
  /** The most harmful first. */
  unfavourable: Element[];
}

export type Effect = 'helps' | 'harms' | 'neutral';

export interface JudgedInteraction extends Interaction {
  effect: Effect;
  /** The element that it strengthens, uproots or ties up. */
  touches: Element | null;
}

export type PatternKey =
  | 'fierce-fire'
  | 'rushing-water'
  | 'wood-spent-on-fire'
  | 'strong-metal-meets-water'
  | 'weak-metal-in-water'
  | 'bright-metal-shut'
  | 'dark-fire-shut'
  | 'blade-strong'
  | 'blade-weak'
  | 'hurting-officer-clear'
  | 'hurting-officer-muddied'
  | 'scattered-aims'
  | 'withered-hour';

export interface TemperamentPattern {
  key: PatternKey;
  signs: PlacedSign[];
  easedBy: Element[];
}

export interface ChartAnalysis {
  pillars: NatalPillars;
  dayMaster: Stem;
  element: Element;
  season: Season;
  roots: Root[];
  /** Whole percentages that sum to 100. Zero means absent, even from the hidden stems. */
  balance: Record<Element, number>;
  strength: Strength;
  climate: Climate;
  structure: Structure;
  /** The three weightiest ten gods, the day master itself aside. */
  leadingGods: LeadingGod[];
  useful: UsefulGod;
  interactions: JudgedInteraction[];
  patterns: TemperamentPattern[];
}

/** What a reading would become under one birth hour. */
export interface HourReading {
  hour: Pillar;
  strength: StrengthVerdict;
  useful: Element;
}

export type PeriodScale = 'decade' | 'year' | 'month' | 'day';
export type PeriodVerdict = 'helpful' | 'mixed' | 'testing';

export type PeriodFactorKind =
  | 'stem'
  | 'branch'
  /** 盖头: the stem controls its own branch. */
  | 'capped'
  /** 截脚: the branch controls its own stem. */
  | 'footless'
  | 'climate'
  | 'clash'
  /** 天克地冲 */
  | 'double-clash'
  | 'stem-tied'
  | 'branch-tied'
  | 'completes-trio';

export interface PeriodFactor {
  kind: PeriodFactorKind;
  /** Positive helps. The factors sum to the score. */
  points: number;
  element: Element;
  /** The period's own sign first. */
  signs: Sign[];
  against: PillarPosition | 'decade' | null;
}

export interface PeriodJudgement {
  pillar: Pillar;
  scale: PeriodScale;
  verdict: PeriodVerdict;
  closeness: Closeness;
  /** Roughly −100 to 100. */
  score: number;
  stemGod: TenGod;
  branchGod: TenGod;
  /** The weightiest first. */
  factors: PeriodFactor[];
}
