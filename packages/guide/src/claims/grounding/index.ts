import { withoutPeople } from '../pairing';
import type { Check } from '../types';
import { strayGod } from './gods';
import { strayInChart } from './places';
import { strayInYear } from './years';

/**
 * Needs no particular wording. Whatever a sentence names should account for something else in it:
 * a year that fits none of its signs, beside a sign that fits none of its years, is a misstatement.
 */
export const ungrounded: Check = (sentence) => {
  const tokens = withoutPeople(sentence);
  return strayInChart(tokens) ?? strayInYear(tokens) ?? strayGod(tokens);
};
