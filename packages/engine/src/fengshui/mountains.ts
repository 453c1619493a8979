import { PALACE_RING, type OuterPalace } from '../divination';
import { cyclic, mod } from '../ganzhi';

/** Clockwise, three to a palace. 子 is centred on north. */
// prettier-ignore
export const MOUNTAINS = [
  '壬', '子', '癸', '丑', '艮', '寅', '甲', '卯', '乙', '辰', '巽', '巳',
  '丙', '午', '丁', '未', '坤', '申', '庚', '酉', '辛', '戌', '乾', '亥',
] as const;
export type Mountain = (typeof MOUNTAINS)[number];

export const MOUNTAIN_DEGREES = 15;
/** The ordinary chart (下卦) is meant for the middle nine degrees of a mountain. */
const SAFE_DEGREES = 4.5;

export const bearingOfMountain = (mountain: Mountain): number =>
  mod((MOUNTAINS.indexOf(mountain) - 1) * MOUNTAIN_DEGREES, 360);

export const mountainAt = (degrees: number): Mountain =>
  cyclic(MOUNTAINS, Math.round(degrees / MOUNTAIN_DEGREES) + 1);

export const palaceOfMountain = (mountain: Mountain): OuterPalace =>
  cyclic(PALACE_RING, Math.floor(MOUNTAINS.indexOf(mountain) / 3));

/** The neighbouring mountain, when a bearing is near its edge. */
export function mountainNear(degrees: number): Mountain | null {
  const offCentre = degrees - Math.round(degrees / MOUNTAIN_DEGREES) * MOUNTAIN_DEGREES;
  return Math.abs(offCentre) > SAFE_DEGREES
    ? mountainAt(degrees + Math.sign(offCentre) * MOUNTAIN_DEGREES)
    : null;
}
