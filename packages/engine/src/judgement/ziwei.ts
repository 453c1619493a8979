import { lunarDateOf } from '../calendar';
import { epochDayOf, type CivilDate } from '../civil';
import type { Matter } from '../divination';
import {
  isLuckyStar,
  isMaleficStar,
  leadingStars,
  oppositePalace,
  palaceNamed,
  transformationOf,
  trinePalaces,
} from '../ziwei';
import type { Brightness, Transformation, ZiweiChart, ZiweiPalace, ZiweiStarName } from '../ziwei';
import { factor, weigh, type Factor, type Judgement } from './factors';
import { significatorsOf } from './significators';

export type ZiweiFactor = Factor<'brightness' | 'company' | 'natal' | 'yearly', ZiweiStarName>;

export interface ZiweiJudgement extends Judgement<ZiweiFactor> {
  palace: ZiweiPalace;
  /** The year whose transformations were counted. */
  lunarYear: number;
}

const LIGHT: Record<Brightness, number> = { 庙: 1, 旺: 1, 得: 0, 利: 0, 平: 0, 不: -1, 陷: -1 };
/** One 忌 weighs as much as the other three together. */
const TURNS: Record<Transformation, number> = { 禄: 1, 权: 1, 科: 1, 忌: -3 };

function turnPoints(star: ZiweiStarName, lunarYear: number): number {
  const transformation = transformationOf(star, lunarYear);
  return transformation ? TURNS[transformation] : 0;
}

/** 三方四正: the matter's palace with its opposite and two trines, under the birth year's and this year's 四化. */
export function judgeZiwei(chart: ZiweiChart, matter: Matter, date: CivilDate): ZiweiJudgement {
  const palace = palaceNamed(chart, significatorsOf({ matter, gender: chart.gender }).palace);
  const lunarYear = lunarDateOf(epochDayOf(date)).year;
  const met = [palace, oppositePalace(chart, palace), ...trinePalaces(chart, palace)].flatMap(
    ({ stars }) => stars,
  );
  const factors: ZiweiFactor[] = [
    ...leadingStars(chart, palace).map(({ name, brightness }) =>
      factor('brightness', name, brightness ? LIGHT[brightness] : 0),
    ),
    ...met.flatMap((star) => [
      factor('natal', star.name, turnPoints(star.name, chart.lunarYear)),
      factor('yearly', star.name, turnPoints(star.name, lunarYear)),
      factor('company', star.name, Number(isLuckyStar(star)) - Number(isMaleficStar(star))),
    ]),
  ];
  return { ...weigh(factors), palace, lunarYear };
}
