import { CHINA_OFFSET_MS, DAY_MS, epochDayAt, type EpochDay, type Instant } from '../civil';
import { cyclic, pillarAt, pillarOfYear, type Pillar } from '../ganzhi';
import { FIRST_YEAR, findSpan, tableEntry } from './range';
import termSeconds from './termSeconds.generated.json' with { type: 'json' };

/** In the order of a civil year. Even indexes are the 节, which open a solar month. */
// prettier-ignore
export const TERM_NAMES = [
  '小寒', '大寒', '立春', '雨水', '惊蛰', '春分', '清明', '谷雨', '立夏', '小满', '芒种', '夏至',
  '小暑', '大暑', '立秋', '处暑', '白露', '秋分', '寒露', '霜降', '立冬', '小雪', '大雪', '冬至',
] as const;
export type TermName = (typeof TERM_NAMES)[number];

export const START_OF_SPRING = 2;

export interface SolarTerm {
  year: number;
  index: number;
  name: TermName;
  instant: Instant;
  /** Its date in UTC+8. */
  day: EpochDay;
}

/** An index outside 0–23 runs on into the neighbouring years. */
export function solarTerm(year: number, index: number): SolarTerm {
  const row = (year - FIRST_YEAR + 1) * 24 + index;
  const instant = tableEntry(termSeconds, row) * 1000;
  return {
    year: FIRST_YEAR - 1 + Math.floor(row / 24),
    index: row % 24,
    name: cyclic(TERM_NAMES, row),
    instant,
    day: epochDayAt(instant + CHINA_OFFSET_MS),
  };
}

/** The term in force at an instant. */
export const termAt = (instant: Instant): SolarTerm =>
  solarTerm(FIRST_YEAR - 1, findSpan(termSeconds, instant / 1000));

/** The term in force on an almanac day: the whole date on which a term falls belongs to it. */
export const termOfDay = (day: EpochDay): SolarTerm => termAt((day + 1) * DAY_MS - CHINA_OFFSET_MS - 1);

/** The 节 that opened the term's solar month, or the one `months` later. */
export const monthOpener = ({ year, index }: SolarTerm, months = 0): SolarTerm =>
  solarTerm(year, index - (index % 2) + 2 * months);

/** The year turns at 立春. */
export const solarYearOf = ({ year, index }: SolarTerm): number =>
  index < START_OF_SPRING ? year - 1 : year;
export const yearPillarOf = (term: SolarTerm): Pillar => pillarOfYear(solarYearOf(term));

/** Months run through the sixty-cycle without a break; 小寒 of 1984 opened 乙丑. */
export const monthPillarOf = ({ year, index }: SolarTerm): Pillar =>
  pillarAt((year - 1984) * 12 + (index >> 1) + 1);
