import { CHINA_OFFSET_MS, DAY_MS } from '@astrology/engine/civil';
import { LunarYear, SolarTerm } from 'tyme4ts';
import { FIRST_YEAR, LAST_YEAR } from '../../packages/engine/src/calendar/range';
import { writeTable } from './writeTable';

const JULIAN_EPOCH = 2_440_587.5;
const years = Array.from({ length: LAST_YEAR - FIRST_YEAR + 3 }, (_, index) => FIRST_YEAR - 1 + index);

function termSecond(year: number, index: number): number {
  const chinaDays =
    SolarTerm.fromIndex(year, index + 1)
      .getJulianDay()
      .getDay() - JULIAN_EPOCH;
  return Math.round((chinaDays * DAY_MS - CHINA_OFFSET_MS) / 1000);
}

function lunarYearRow(year: number): number[] {
  const lunarYear = LunarYear.fromYear(year);
  const newYear = Math.floor(lunarYear.getFirstMonth().getFirstJulianDay().getDay() - JULIAN_EPOCH);
  return [newYear, lunarYear.getLeapMonth(), ...lunarYear.getMonths().map((month) => month.getDayCount())];
}

writeTable(
  'packages/engine/src/calendar/termSeconds.generated.json',
  years.flatMap((year) => Array.from({ length: 24 }, (_, index) => termSecond(year, index))),
);
writeTable('packages/engine/src/calendar/lunarYears.generated.json', years.map(lunarYearRow));
