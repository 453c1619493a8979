import { TRIGRAM_ELEMENTS, type Trigram } from '../divination';
import { roleOf, type ElementRole } from '../ganzhi';
import { castMeihua, figureOf, isInPlace, rulingLineOf } from '../hexagram';
import type { BodyUseRelation, Hexagram, HexagramName, LineValue } from '../hexagram';
import { BEARING, FEEDING, factor, weigh, type Factor, type Judgement } from './factors';

export type MeihuaFactor = Factor<'use' | 'mutual' | 'outcome', Trigram>;
export type YarrowFactor = Factor<'primary' | 'changed' | 'rulingLine', HexagramName>;

/** Heavy enough that the course and the outcome can soften the verdict but never reverse it. */
const BODY_AND_USE: Record<BodyUseRelation, number> = {
  用生体: 4,
  比和: 3,
  体克用: 3,
  体生用: -3,
  用克体: -4,
};

/** 体用总诀: the use is the start of the matter, the mutual its course and the changed its end, each as it treats the body. */
export function judgeMeihua(values: readonly LineValue[]): Judgement<MeihuaFactor> {
  const { body, use, useHalf, relation, mutual, changed } = castMeihua(values);
  const toBody = (trigram: Trigram): ElementRole => roleOf(TRIGRAM_ELEMENTS[body], TRIGRAM_ELEMENTS[trigram]);
  return weigh<MeihuaFactor>([
    factor('use', use, BODY_AND_USE[relation]),
    ...[...new Set([mutual.lower, mutual.upper])].map((trigram) =>
      factor('mutual', trigram, FEEDING[toBody(trigram)]),
    ),
    factor('outcome', changed[useHalf], BEARING[toBody(changed[useHalf])]),
  ]);
}

// Hexagrams whose judgement mainly encourages, and mainly warns. The rest depend on conduct.
// prettier-ignore
const ENCOURAGING: readonly HexagramName[] = [
  '乾', '坤', '比', '泰', '同人', '大有', '谦', '豫', '随', '临', '复', '大畜',
  '咸', '恒', '晋', '家人', '解', '益', '萃', '升', '鼎', '渐', '丰', '兑', '中孚',
];
// prettier-ignore
const WARNING: readonly HexagramName[] = ['屯', '讼', '否', '剥', '大过', '坎', '遁', '明夷', '睽', '蹇', '姤', '困', '归妹'];

const tenorOf = ({ name }: Hexagram): number =>
  Number(ENCOURAGING.includes(name)) - Number(WARNING.includes(name));

/** A central line is well placed whatever its polarity; any other counts against when it is out of place. */
function placeOfLine(hexagram: Hexagram, line: number): number {
  if (line === 2 || line === 5) return 1;
  return isInPlace(hexagram, line) ? 0 : -1;
}

/** By Zhu Xi's rule the cast hexagram leads while up to three lines move, and the changed one after that. */
export function judgeYarrow(values: readonly LineValue[]): Judgement<YarrowFactor> {
  const figure = figureOf(values);
  const { primary, changed, moving } = figure;
  const leading = changed && moving.length > 3 ? changed : primary;
  const pointsOf = (hexagram: Hexagram): number => tenorOf(hexagram) * (hexagram === leading ? 3 : 1);
  const rulingLine = rulingLineOf(figure);
  const factors: YarrowFactor[] = [factor('primary', primary.name, pointsOf(primary))];
  if (changed) factors.push(factor('changed', changed.name, pointsOf(changed)));
  if (rulingLine) factors.push(factor('rulingLine', leading.name, placeOfLine(leading, rulingLine)));
  return weigh(factors);
}
