import { ANIMALS, indexOfPillar, isPillar } from '@astrology/engine/ganzhi';
import { PhraseSet } from '../../phrases';
import { ANIMAL_NAMES } from '../../terms';
import { withDigits } from '../../text';
import { DAYS_OF_WEEK } from '../vocabulary';
import * as en from '../vocabulary/en/periods';
import * as zh from '../vocabulary/zh/periods';

const NOT_PERIODS = new PhraseSet({ en: en.NOT_PERIODS, zh: zh.NOT_PERIODS });

const token = (en: string, zh: string, written: string) => [new PhraseSet({ en, zh }), written] as const;

const TOKENS = [
  ...Object.entries(zh.NUMBER_WORDS).map(([word, written]) => token('', word, written)),
  ...en.MONTH_NAMES.map((names, index) => token(names, '', `m${index + 1}`)),
  ...en.SEASON_NAMES.map((names, index) => token(names, zh.SEASON_NAMES[index] ?? '', `s${index}`)),
  ...en.AGE_SPANS.map((name, index) => token(name, '', `${index + 1}0s`)),
  ...ANIMALS.map((animal, index) => token(animal, ANIMAL_NAMES[animal].zh, `a${index}`)),
  ...DAYS_OF_WEEK.map((names, index) => [names, `w${index}`] as const),
];

const withEnglishDigits = (words: string): string =>
  words
    .replace(/[a-z]+/g, (word) => (Object.hasOwn(en.NUMBER_WORDS, word) ? `${en.NUMBER_WORDS[word]}` : word))
    .replace(/\b([2-9])0 ([1-9])\b/g, '$1$2');

/** 三四月 is March and April, not month 34. */
const withMonthsApart = (words: string): string =>
  words.replace(/([一二三四五六七八])([二三四五六七八九])月/g, '$1月,$2月');

const withPillarYears = (words: string): string =>
  words.replace(/(..)(?:年| year)/g, (whole, name: string) =>
    isPillar(name) ? `p${indexOfPillar(name)}` : whole,
  );

/** Writes every name of a number, month, season, weekday or year as digits, so that phrases can carry it. */
export function withTimeTokens(words: string): string {
  const named = TOKENS.reduce(
    (rest, [names, written]) => names.replaceIn(rest, written),
    NOT_PERIODS.replaceIn(words, '-'),
  );
  return withDigits(withEnglishDigits(withPillarYears(withMonthsApart(named))));
}
