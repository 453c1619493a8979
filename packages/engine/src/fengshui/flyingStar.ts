import { LUOSHU_NUMBERS, countOn, type LuoshuNumber } from '../divination';
import { mod } from '../ganzhi';
import { MOUNTAINS, mountainAt, palaceOfMountain, type Mountain } from './mountains';

export type HousePattern = '旺山旺向' | '上山下水' | '双星到向' | '双星到坐';
export type Timeliness = 'ruling' | 'rising' | 'fading' | 'spent';

export interface HousePalace {
  number: LuoshuNumber;
  base: LuoshuNumber;
  mountain: LuoshuNumber;
  water: LuoshuNumber;
}

export interface FlyingStarChart {
  period: LuoshuNumber;
  facing: Mountain;
  sitting: Mountain;
  /** Palaces 1 to 9. */
  palaces: HousePalace[];
  pattern: HousePattern;
}

type Plate = (palace: LuoshuNumber) => LuoshuNumber;

/** 三元九运: nine periods of twenty years, counted from 1864. */
const periodOfYear = (year: number): LuoshuNumber => countOn(1, Math.floor((year - 1864) / 20));

const fly =
  (centre: LuoshuNumber, direction: 1 | -1): Plate =>
  (palace) =>
    countOn(centre, direction * (palace - 5));

/**
 * The base star over a mountain enters the centre. It flies forward if the mountain in the same slot of the
 * star's home palace is yang: the first of a cardinal palace, the other two of a corner. 5 has no home and
 * follows the house's own mountain.
 */
function plateOf(mountain: Mountain, base: Plate): Plate {
  const star = base(palaceOfMountain(mountain));
  const home = star === 5 ? palaceOfMountain(mountain) : star;
  const isCardinal = home % 2 === 1;
  const isFirstSlot = MOUNTAINS.indexOf(mountain) % 3 === 0;
  return fly(star, isCardinal === isFirstSlot ? 1 : -1);
}

function patternOf(mountainStarSits: boolean, waterStarFaces: boolean): HousePattern {
  if (mountainStarSits) return waterStarFaces ? '旺山旺向' : '双星到坐';
  return waterStarFaces ? '双星到向' : '上山下水';
}

export function castFlyingStar(buildYear: number, facingDegrees: number): FlyingStarChart {
  const period = periodOfYear(buildYear);
  const [facing, sitting] = [mountainAt(facingDegrees), mountainAt(facingDegrees + 180)];
  const base = fly(period, 1);
  const [mountain, water] = [plateOf(sitting, base), plateOf(facing, base)];
  return {
    period,
    facing,
    sitting,
    palaces: LUOSHU_NUMBERS.map((number) => ({
      number,
      base: base(number),
      mountain: mountain(number),
      water: water(number),
    })),
    pattern: patternOf(
      mountain(palaceOfMountain(sitting)) === period,
      water(palaceOfMountain(facing)) === period,
    ),
  };
}

/** A star rules in its own period, rises through the two before it and fades in the one after. */
export function timelinessOf(star: LuoshuNumber, year: number): Timeliness {
  const periodsAhead = mod(star - periodOfYear(year), 9);
  if (periodsAhead === 0) return 'ruling';
  if (periodsAhead <= 2) return 'rising';
  return periodsAhead === 8 ? 'fading' : 'spent';
}
