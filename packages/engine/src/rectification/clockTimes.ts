import { birthMoment, type Birth, type Gender } from '../bazi';
import { fourPillarsAt } from '../calendar';
import { DAY_MS, MINUTE_MS, formatWallTime, wallTimeOf, type WallTime } from '../civil';
import { BRANCHES, branchOf, cyclic, type Branch, type Pillar } from '../ganzhi';
import { readClock } from '../time';
import type { ZiweiChart } from '../ziwei';
import type { HourCharts } from './ties';

export interface ClockHour {
  hour: Branch;
  birthTime: string;
}

const STEP_MS = 5 * MINUTE_MS;

/**
 * For each of the twelve hours, a clock time on the birth date whose true solar time lies well inside it.
 * A time that the clocks skipped or showed twice is avoided.
 */
export function clockTimesOfHours(birth: Birth): ClockHour[] {
  const runs = new Map<Pillar, string[]>();
  for (let elapsed = 0; elapsed < DAY_MS; elapsed += STEP_MS) {
    const birthTime = formatWallTime(elapsed).slice(11, 16);
    const { hour } = fourPillarsAt(birthMoment({ ...birth, birthTime }));
    runs.set(hour, [...(runs.get(hour) ?? []), birthTime]);
  }
  // The hour that spans midnight occurs at both ends of the date, and its longer part stands for it.
  const longestFirst = [...runs].sort(([, a], [, b]) => b.length - a.length);
  return BRANCHES.flatMap((branch) => {
    const [, times] = longestFirst.find(([pillar]) => branchOf(pillar) === branch) ?? [];
    if (!times) return [];
    const plain = times.filter(
      (time) => readClock(birth.tzName, wallTimeOf(birth.birthDate, time)).kind === 'unique',
    );
    const choices = plain.length > 0 ? plain : times;
    return { hour: branch, birthTime: cyclic(choices, choices.length >> 1) };
  });
}

/** Zi Wei's caster is passed in, since the app loads it only when it is needed. */
export const chartsOfHours = (
  birth: Birth,
  castZiwei: (solar: WallTime, gender: Gender) => ZiweiChart,
): HourCharts[] =>
  clockTimesOfHours(birth).map(({ birthTime }) => {
    const moment = birthMoment({ ...birth, birthTime });
    return { pillars: fourPillarsAt(moment), ziwei: castZiwei(moment.solar, birth.gender) };
  });
