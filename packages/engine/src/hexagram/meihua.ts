import { chartDayAt, lunarDateOf } from '../calendar';
import type { WallTime } from '../civil';
import { TRIGRAMS, TRIGRAM_ELEMENTS, type Trigram } from '../divination';
import {
  branchOf,
  cyclic,
  indexOfSign,
  mod,
  pillarOfYear,
  roleOf,
  type Branch,
  type ElementRole,
} from '../ganzhi';
import { figureOf, mutualOf, stackTrigrams, type Figure, type Hexagram, type LineValue } from './figure';

const RELATIONS = {
  companion: '比和',
  resource: '用生体',
  wealth: '体克用',
  output: '体生用',
  officer: '用克体',
} as const;
export type BodyUseRelation = (typeof RELATIONS)[ElementRole];

export interface MeihuaBoard extends Figure {
  changed: Hexagram;
  mutual: Hexagram;
  /** The half that holds the moving line. */
  useHalf: 'upper' | 'lower';
  body: Trigram;
  use: Trigram;
  relation: BodyUseRelation;
}

/** Trigrams are counted off in eights and the moving line in sixes. */
function countOff(upper: number, lower: number, moving: number): LineValue[] {
  const { lines } = stackTrigrams(cyclic(TRIGRAMS, upper - 1), cyclic(TRIGRAMS, lower - 1));
  return lines.map((yang, index) => {
    if (index === mod(moving - 1, 6)) return yang ? 9 : 6;
    return yang ? 7 : 8;
  });
}

/** Two positive whole numbers give the upper and the lower trigram, and their sum the moving line. */
export const linesOfNumbers = (first: number, second: number): LineValue[] =>
  countOff(first, second, first + second);

/** 年月日时起例: year, month and day give the upper trigram; with the hour, the lower and the moving line. */
export function linesOfLunarTime(
  date: { yearBranch: Branch; month: number; day: number },
  hour: Branch,
): LineValue[] {
  const dateSum = indexOfSign(date.yearBranch) + 1 + date.month + date.day;
  const timeSum = dateSum + indexOfSign(hour) + 1;
  return countOff(dateSum, timeSum, timeSum);
}

/** The year turns at the lunar New Year here, so it is not taken from the year pillar. */
export function linesOfSolarTime(solar: WallTime, hour: Branch): LineValue[] {
  const { year, month, day } = lunarDateOf(chartDayAt(solar));
  return linesOfLunarTime({ yearBranch: branchOf(pillarOfYear(year)), month, day }, hour);
}

/** The trigram that moves is the use, and the still one the body. 乾 and 坤 take the changed hexagram's mutual. */
export function castMeihua(values: readonly LineValue[]): MeihuaBoard {
  const { primary, moving, changed } = figureOf(values);
  if (!changed || moving.length > 1) throw new RangeError('Mei Hua reads exactly one moving line');
  const useHalf = changed.upper === primary.upper ? 'lower' : 'upper';
  const body = useHalf === 'upper' ? primary.lower : primary.upper;
  const use = primary[useHalf];
  const mutual = mutualOf(primary.name === '乾' || primary.name === '坤' ? changed : primary);
  const relation = RELATIONS[roleOf(TRIGRAM_ELEMENTS[body], TRIGRAM_ELEMENTS[use])];
  return { primary, moving, changed, mutual, useHalf, body, use, relation };
}
