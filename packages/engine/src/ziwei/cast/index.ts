import { astro, star } from 'iztro';
import type { Gender } from '../../bazi';
import { chartDayAt, lunarDateOf } from '../../calendar';
import { HOUR_MS, dateOfEpochDay, type WallTime } from '../../civil';
import { BRANCHES, cyclic, indexOfSign, mod, shiftBranch, type Stem } from '../../ganzhi';
import type { ZiweiChart, ZiweiPalace, ZiweiStar } from '../chart';
import { ZIWEI_PALACES, type Bureau } from '../names';

/** iztro lists palaces from 寅. */
const FIRST_BRANCH = '寅';

type Plate = ReturnType<typeof star.getMajorStar>;
const majorPlates: Plate[] = [];

/** The major stars all follow 紫微, so there are only twelve plates, and iztro is slow to lay one out. */
const majorPlateOf = (birth: Parameters<typeof star.getMajorStar>[0]): Plate =>
  (majorPlates[star.getStartIndex(birth).ziweiIndex] ??= star.getMajorStar(birth));

/**
 * Casts from a birth's true solar time. A birth after 23:00 is passed as the next day's first hour, because
 * iztro's own late 子 hour goes wrong at a month's end. Only the plates that the board shows are asked for,
 * which takes a fraction of the time of a whole astrolabe.
 */
export function castZiwei(solar: WallTime, gender: Gender): ZiweiChart {
  const day = chartDayAt(solar);
  const timeIndex = mod(Math.floor((solar + HOUR_MS) / (2 * HOUR_MS)), 12);
  const birth = { solarDate: dateOfEpochDay(day), timeIndex, gender, fixLeap: true };
  const { soulIndex, bodyIndex, heavenlyStemOfSoul, earthlyBranchOfSoul } = astro.getSoulAndBody(birth);
  const plates = [majorPlateOf(birth), star.getMinorStar(birth.solarDate, timeIndex, birth.fixLeap)];
  const { decadals } = astro.getHoroscope(birth);

  // iztro types each name as any of its six languages; it answers in Simplified Chinese unless told otherwise.
  const palaces = BRANCHES.map((branch): ZiweiPalace => {
    const index = indexOfSign(branch) - indexOfSign(FIRST_BRANCH);
    const { heavenlyStem, range } = cyclic(decadals, index);
    const stars = plates
      .flatMap((plate) => cyclic(plate, index))
      .map(({ name, brightness }) => ({ name, brightness: brightness || null }) as ZiweiStar);
    return {
      name: cyclic(ZIWEI_PALACES, soulIndex - index),
      stem: heavenlyStem as Stem,
      branch,
      stars,
      decadeFrom: range[0],
    };
  });
  return {
    gender,
    lunarYear: lunarDateOf(day).year,
    bureau: astro.getFiveElementsClass(heavenlyStemOfSoul, earthlyBranchOfSoul) as Bureau,
    lifeBranch: shiftBranch(FIRST_BRANCH, soulIndex),
    bodyBranch: shiftBranch(FIRST_BRANCH, bodyIndex),
    palaces,
  };
}
