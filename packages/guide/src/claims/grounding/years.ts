import { PILLAR_POSITIONS } from '@astrology/engine/ganzhi';
import { OWNED, is, isLinkedBy, isYearUnit, speaksOf } from '../pairing';
import { partNamedAt } from '../places';
import type { Check, Token } from '../types';
import {
  all,
  beside,
  clauseOf,
  fits,
  isPredicate,
  isUnfilled,
  isWholePillar,
  straySigns,
  type Signs,
} from './sentence';

const isOtherPeriod = (token: Token | undefined): boolean =>
  is(token, 'passing', 'unit') && !isYearUnit(token);

function isCalledAYear(tokens: readonly Token[], signs: Signs): boolean {
  const [before, after] = beside(tokens, signs);
  const clause = clauseOf(tokens, signs);
  if (isYearUnit(after) || (isYearUnit(before) && !isOtherPeriod(after))) return true;
  return (
    isWholePillar(signs) &&
    clause.some(isYearUnit) &&
    !clause.some(isOtherPeriod) &&
    !isLinkedBy(signs, OWNED)
  );
}

/** Whether a named year is all that the signs could belong to. */
function hasNoOtherHome(tokens: readonly Token[], signs: Signs): boolean {
  const clause = clauseOf(tokens, signs);
  const soFar = [...tokens.slice(0, tokens.indexOf(signs)), ...clause];
  if (!speaksOf(tokens, 'year') || speaksOf(tokens, 'date') || soFar.some(isOtherPeriod)) return false;
  if (isWholePillar(signs))
    return !PILLAR_POSITIONS.some((position) =>
      fits(signs, { ...signs, kind: 'place', position, part: 'pillar' }),
    );
  return (
    partNamedAt(...(isPredicate(signs) ? clause : [signs])) !== null &&
    !speaksOf(clause, 'place', 'chart') &&
    !isLinkedBy(signs, OWNED)
  );
}

export const strayInYear: Check = (tokens) => {
  const named = all(tokens, 'year');
  const years = named.length > 0 || speaksOf(tokens, 'birth') ? named : all(tokens, 'present', 'date');
  // A date or a birth early in a civil year still falls in the year before.
  const fitsYearBefore = (signs: Signs): boolean =>
    speaksOf(tokens, 'date', 'birth') &&
    named.some((year) => fits(signs, { ...year, years: year.years.map((each) => each - 1) }));
  const isWrong = straySigns(tokens).some(
    (signs) =>
      (isCalledAYear(tokens, signs) || hasNoOtherHome(tokens, signs)) &&
      !fitsYearBefore(signs) &&
      years.some(
        (year) => year.years.length > 0 && (partNamedAt(signs) !== null || isUnfilled(tokens, year)),
      ),
  );
  return isWrong ? 'year' : null;
};
