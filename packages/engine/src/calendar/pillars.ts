import { HOUR_MS, epochDayAt, type EpochDay, type Instant, type WallTime } from '../civil';
import { branchAt, pillarAt, pillarOfHour, stemOf, type FourPillars, type Pillar } from '../ganzhi';
import { monthPillarOf, termAt, yearPillarOf } from './solarTerms';

/** 1970-01-01 was 辛巳. */
export const dayPillarOf = (day: EpochDay): Pillar => pillarAt(day + 17);

/** A chart's day turns at 23:00, together with the 子 hour. */
export const chartDayAt = (solar: WallTime): EpochDay => epochDayAt(solar + HOUR_MS);

/** Year and month turn at a term's instant; day and hour follow solar time. */
export function fourPillarsAt({ instant, solar }: { instant: Instant; solar: WallTime }): FourPillars {
  const term = termAt(instant);
  const day = dayPillarOf(chartDayAt(solar));
  const hourBranch = branchAt(Math.floor((solar + HOUR_MS) / (2 * HOUR_MS)));
  return {
    year: yearPillarOf(term),
    month: monthPillarOf(term),
    day,
    hour: pillarOfHour(stemOf(day), hourBranch),
  };
}
