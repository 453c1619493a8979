import type { Gender } from '../bazi';
import { branchOf, cyclic, indexOfSign, pillarOfYear, shiftBranch, stemOf, tabulate } from '../ganzhi';
import type { Branch, Stem } from '../ganzhi';
import { TRANSFORMATIONS, ZIWEI_PALACES, isMajorStar } from './names';
import type { Brightness, Bureau, Transformation, ZiweiPalaceName, ZiweiStarName } from './names';

export interface ZiweiStar {
  name: ZiweiStarName;
  brightness: Brightness | null;
}

export interface ZiweiPalace {
  name: ZiweiPalaceName;
  stem: Stem;
  branch: Branch;
  stars: ZiweiStar[];
  /** 大限: the nominal age (虚岁) at which this palace's ten years begin. */
  decadeFrom: number;
}

/** Holds no place and no clock time, so it can be sent to the guide as it is. */
export interface ZiweiChart {
  gender: Gender;
  /** The year of birth. In Zi Wei every year turns at the lunar New Year. */
  lunarYear: number;
  bureau: Bureau;
  lifeBranch: Branch;
  bodyBranch: Branch;
  /** From 子 to 亥. */
  palaces: ZiweiPalace[];
}

/** 四化: the stars that each stem turns to 禄, 权, 科 and 忌. */
const TRANSFORMED: Record<Stem, readonly ZiweiStarName[]> = {
  甲: ['廉贞', '破军', '武曲', '太阳'],
  乙: ['天机', '天梁', '紫微', '太阴'],
  丙: ['天同', '天机', '文昌', '廉贞'],
  丁: ['太阴', '天同', '天机', '巨门'],
  戊: ['贪狼', '太阴', '右弼', '天机'],
  己: ['武曲', '贪狼', '天梁', '文曲'],
  庚: ['太阳', '武曲', '太阴', '天同'],
  辛: ['巨门', '太阳', '文曲', '文昌'],
  壬: ['天梁', '紫微', '左辅', '武曲'],
  癸: ['破军', '巨门', '太阴', '贪狼'],
};

/** The birth year gives the natal transformations, and any other year its own. */
export const transformedStars = (lunarYear: number): Record<Transformation, ZiweiStarName> =>
  tabulate(TRANSFORMATIONS, (_, index) => cyclic(TRANSFORMED[stemOf(pillarOfYear(lunarYear))], index));

export const transformationOf = (star: ZiweiStarName, lunarYear: number): Transformation | null =>
  TRANSFORMATIONS[TRANSFORMED[stemOf(pillarOfYear(lunarYear))].indexOf(star)] ?? null;

export const palaceOn = ({ palaces }: ZiweiChart, branch: Branch): ZiweiPalace =>
  cyclic(palaces, indexOfSign(branch));

export const palaceNamed = (chart: ZiweiChart, name: ZiweiPalaceName): ZiweiPalace =>
  palaceOn(chart, shiftBranch(chart.lifeBranch, -ZIWEI_PALACES.indexOf(name)));

export const oppositePalace = (chart: ZiweiChart, { branch }: ZiweiPalace): ZiweiPalace =>
  palaceOn(chart, shiftBranch(branch, 6));

export const trinePalaces = (chart: ZiweiChart, { branch }: ZiweiPalace): ZiweiPalace[] =>
  [4, 8].map((steps) => palaceOn(chart, shiftBranch(branch, steps)));

/** 借星: a palace with no major star is read by those of its opposite. */
export function leadingStars(chart: ZiweiChart, palace: ZiweiPalace): ZiweiStar[] {
  const own = palace.stars.filter(isMajorStar);
  return own.length > 0 ? own : oppositePalace(chart, palace).stars.filter(isMajorStar);
}

/** The decade's life palace. Null in early childhood and after the twelfth decade. */
export function decadePalace(chart: ZiweiChart, lunarYear: number): ZiweiPalace | null {
  const age = lunarYear - chart.lunarYear + 1;
  return chart.palaces.find(({ decadeFrom }) => age >= decadeFrom && age < decadeFrom + 10) ?? null;
}

/** 流年命宫: the palace on the year's own branch. */
export const yearPalace = (chart: ZiweiChart, lunarYear: number): ZiweiPalace =>
  palaceOn(chart, branchOf(pillarOfYear(lunarYear)));
