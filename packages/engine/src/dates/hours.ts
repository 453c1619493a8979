import { isYellowPath, pathGodOf, type PathGod } from '../almanac';
import { HOUR_MS, MINUTE_MS, formatWallTime, wallTimeOf, type CivilDate, type WallTime } from '../civil';
import { BRANCHES, branchOf, branchesClash, branchesCombine, branchesShareFrame, elementOf } from '../ganzhi';
import { horseOf, indexOfSign, pillarOfHour, punishedBy, salaryOf, stemOf } from '../ganzhi';
import type { Branch, Pillar } from '../ganzhi';
import { solarMomentOfSundial, type Locality } from '../time';
import { isKilling, isNobleOf } from './stemRules';
import type { JudgedDay, Participant, Purpose, Tier } from './types';

type DayPillars = Pick<JudgedDay, 'date' | 'pillar' | 'monthPillar' | 'yearPillar'>;

export const HOUR_MERITS = [
  'yellow-path',
  'noble',
  'salary',
  'horse',
  'same-branch',
  'pair',
  'frame',
] as const;
export type HourMerit = (typeof HOUR_MERITS)[number];
export type HourFault =
  'clashes-day' | 'clashes-person' | 'clashes-month' | 'clashes-year' | 'unmet' | 'road-cut';

export interface JudgedHour {
  pillar: Pillar;
  pathGod: PathGod;
  merits: HourMerit[];
  /** What rejects the hour, if anything does. */
  fault: HourFault | null;
  points: number;
  tier: Tier;
}

/** Both are `HH:mm`. */
export interface ClockSpan {
  from: string;
  to: string;
}

export type BestHour = Pick<JudgedHour, 'pillar' | 'merits'> & ClockSpan;

const LARGE_EVENTS: readonly Purpose[] = ['wedding', 'moving', 'opening'];
const DAYTIME: readonly Branch[] = ['卯', '辰', '巳', '午', '未', '申', '酉'];
export const BEST_HOUR_COUNT = 3;

/** 卷三十四, 用时法: 时破, 五不遇, 截路空亡 for a journey, and clashes with the person, month or year. */
function faultOf(
  hour: Pillar,
  day: DayPillars,
  purpose: Purpose | null,
  people: readonly Participant[],
): HourFault | null {
  const clashes = (pillar: Pillar): boolean => branchesClash(branchOf(hour), branchOf(pillar));
  const isLarge = purpose !== null && LARGE_EVENTS.includes(purpose);
  if (clashes(day.pillar)) return 'clashes-day';
  if (people.some(({ year }) => clashes(year))) return 'clashes-person';
  if (isLarge && clashes(day.monthPillar)) return 'clashes-month';
  if (isLarge && clashes(day.yearPillar)) return 'clashes-year';
  if (isKilling(stemOf(hour), stemOf(day.pillar))) return 'unmet';
  return purpose === 'travel' && elementOf(stemOf(hour)) === 'water' ? 'road-cut' : null;
}

function meritsOf(hour: Branch, day: Pillar): HourMerit[] {
  const [stem, branch] = [stemOf(day), branchOf(day)];
  const holds: Record<HourMerit, boolean> = {
    'yellow-path': isYellowPath(pathGodOf(branch, hour)),
    noble: isNobleOf(hour, stem),
    salary: salaryOf(stem) === hour,
    horse: horseOf(branch) === hour,
    'same-branch': branch === hour,
    pair: branchesCombine(branch, hour),
    frame: branchesShareFrame(branch, hour),
  };
  return HOUR_MERITS.filter((merit) => holds[merit]);
}

/** The twelve hours from 子. A merit is a point, the yellow path two, and the day's punishment costs two. */
export function judgeHours(
  day: DayPillars,
  purpose: Purpose | null = null,
  people: readonly Participant[] = [],
): JudgedHour[] {
  const dayBranch = branchOf(day.pillar);
  return BRANCHES.map((branch) => {
    const pillar = pillarOfHour(stemOf(day.pillar), branch);
    const pathGod = pathGodOf(dayBranch, branch);
    const merits = meritsOf(branch, day.pillar);
    const points =
      merits.length + (isYellowPath(pathGod) ? 1 : 0) - (punishedBy(dayBranch) === branch ? 2 : 0);
    const fault = faultOf(pillar, day, purpose, people);
    const standing = points > 0 ? 'recommended' : 'plain';
    return { pillar, pathGod, merits, fault, points, tier: fault ? 'avoid' : standing };
  });
}

/** A double hour on the place's clocks, or on the sundial if there is no place. 子 opens the evening before. */
export function clockSpanOf(date: CivilDate, hour: Pillar, place: Locality | null): ClockSpan {
  const middle = wallTimeOf(date, '00:00') + 2 * indexOfSign(branchOf(hour)) * HOUR_MS;
  const clockAt = (solar: WallTime): string => {
    const clock = place ? solarMomentOfSundial(solar, place).clock : solar;
    return formatWallTime(clock + MINUTE_MS / 2).slice(11, 16);
  };
  return { from: clockAt(middle - HOUR_MS), to: clockAt(middle + HOUR_MS) };
}

/** The best daytime hours, the best first. None without a place, and none on a day to avoid. */
export function bestHours(
  day: JudgedDay,
  purpose: Purpose,
  people: readonly Participant[],
  place: Locality | null,
): BestHour[] {
  if (!place || day.tier === 'avoid') return [];
  return judgeHours(day, purpose, people)
    .filter(({ pillar, tier }) => tier === 'recommended' && DAYTIME.includes(branchOf(pillar)))
    .sort((a, b) => b.points - a.points)
    .slice(0, BEST_HOUR_COUNT)
    .map(({ pillar, merits }) => ({ pillar, merits, ...clockSpanOf(day.date, pillar, place) }));
}
