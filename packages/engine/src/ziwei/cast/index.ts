import { astro } from 'iztro';
import type { Gender } from '../../bazi';
import { chartDayAt, lunarDateOf } from '../../calendar';
import { HOUR_MS, dateOfEpochDay, type WallTime } from '../../civil';
import { BRANCHES, cyclic, indexOfSign, isYang, mod, pillarOfYear, shiftBranch } from '../../ganzhi';
import { stemAt, stemOf, type Stem } from '../../ganzhi';
import type { ZiweiChart, ZiweiPalace } from '../chart';
import { BUREAUS, ZIWEI_PALACES, type Bureau } from '../names';
import { majorPlateOf, minorPlateOf } from './plates';

/** iztro lists palaces from 寅. */
const FIRST_BRANCH = '寅';

/**
 * Casts from a birth's true solar time. A birth after 23:00 is passed as the next day's first hour, because
 * iztro's own late 子 hour goes wrong at a month's end. Only the plates that the board shows are asked for,
 * which takes a fraction of the time of a whole astrolabe.
 */
export function castZiwei(solar: WallTime, gender: Gender): ZiweiChart {
  const day = chartDayAt(solar);
  const timeIndex = mod(Math.floor((solar + HOUR_MS) / (2 * HOUR_MS)), 12);
  const birth = { solarDate: dateOfEpochDay(day), timeIndex, fixLeap: true };
  const lunarYear = lunarDateOf(day).year;
  const year = pillarOfYear(lunarYear);
  const { soulIndex, bodyIndex, heavenlyStemOfSoul, earthlyBranchOfSoul } = astro.getSoulAndBody(birth);
  const bureau = astro.getFiveElementsClass(heavenlyStemOfSoul, earthlyBranchOfSoul) as Bureau;
  const plates = [majorPlateOf(birth), minorPlateOf(birth, year)];

  // 大限 opens in the life palace at the bureau's number, and runs forward for yang-year men and yin-year women.
  const firstAge = BUREAUS.indexOf(bureau) + 2;
  const direction = isYang(stemOf(year)) === (gender === 'male') ? 1 : -1;

  const palaces = BRANCHES.map((branch): ZiweiPalace => {
    const index = mod(indexOfSign(branch) - indexOfSign(FIRST_BRANCH), 12);
    const fromLife = index - soulIndex;
    return {
      name: cyclic(ZIWEI_PALACES, -fromLife),
      stem: stemAt(indexOfSign(heavenlyStemOfSoul as Stem) + fromLife),
      branch,
      stars: plates.flatMap((plate) => cyclic(plate, index)),
      decadeFrom: firstAge + 10 * mod(direction * fromLife, 12),
    };
  });
  return {
    gender,
    lunarYear,
    bureau,
    lifeBranch: shiftBranch(FIRST_BRANCH, soulIndex),
    bodyBranch: shiftBranch(FIRST_BRANCH, bodyIndex),
    palaces,
  };
}
