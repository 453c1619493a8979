import { withDigits } from '../../text';
import { NUMBER_WORDS } from '../lexicon/englishWords';
import type { Passage } from './Passage';
import { unitsOf } from './units';

const NUMBER = `\\d{1,2}|(?:${NUMBER_WORDS.join('|')})\\b|[一二两三四五六七八九十]{1,3}`;
const STARTS_NUMBER = new RegExp(`^(?:${NUMBER})`);
const AGE = new RegExp(`^(${NUMBER}) ?(?:(?:years?|yrs?|(months?)) old\\b|yo\\b|y and o\\b|周?岁半?)`);

/** Reads "7-year-old", "7yo" or 七岁. */
export function ageAt(passage: Passage, from: number): { age: number; to: number } | undefined {
  const match = STARTS_NUMBER.test(passage.wordAt(from)) && AGE.exec(passage.after(from));
  if (!match) return undefined;
  const [words, number = '', months] = match;
  const value = NUMBER_WORDS.includes(number) ? NUMBER_WORDS.indexOf(number) : Number(withDigits(number));
  return { age: months ? Math.floor(value / 12) : value, to: from + unitsOf(words).length };
}
