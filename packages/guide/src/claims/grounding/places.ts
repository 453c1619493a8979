import { namesBranch } from '../facts';
import { is, isDayMaster, isPossessed, speaksOf, type TokenOf } from '../pairing';
import type { Check, Token } from '../types';
import {
  NEAR,
  all,
  beside,
  between,
  clauseOf,
  isPredicate,
  isUnfilled,
  isWholePillar,
  straySigns,
} from './sentence';
import type { Signs } from './sentence';

type Place = TokenOf<'place'>;

const couldFill = ({ part }: Place, { namings }: Signs): boolean =>
  part === 'pillar' || (part === 'branch') === namesBranch(namings);

/** Not so in "what feeds your day master is 戊", or in "your day master's friend is 庚". */
function isSubject(tokens: readonly Token[], place: Place): boolean {
  const [before, after] = beside(tokens, place);
  const possesses = isDayMaster(place) && isPossessed(after);
  return !is(before, 'relation', 'toward') && !possesses;
}

function isSaidOf(tokens: readonly Token[], signs: Signs, place: Place): boolean {
  const gap = between(tokens, place, signs);
  const isOfPeriod = beside(tokens, signs).some((token) => is(token, 'unit', 'year', 'passing'));
  if (isOfPeriod || !couldFill(place, signs) || speaksOf(gap, 'relation', 'year', 'passing')) return false;

  const isOfChartAlone =
    !speaksOf(tokens, 'year', 'passing', 'present', 'date') &&
    !speaksOf([...clauseOf(tokens, place), ...clauseOf(tokens, signs)], 'relation');
  if (isWholePillar(signs) && isOfChartAlone) return true;

  const isOfGod = isDayMaster(place) && beside(tokens, signs).some((token) => is(token, 'god'));
  if (isOfGod || speaksOf(gap, 'signs', 'place', 'god', 'toward', 'joining')) return false;
  if (tokens.indexOf(place) < tokens.indexOf(signs) && isPredicate(signs)) return isSubject(tokens, place);
  return isOfChartAlone && !isDayMaster(place) && gap.length <= NEAR;
}

export const strayInChart: Check = (tokens) => {
  const strays = straySigns(tokens);
  const wrong = all(tokens, 'place').find(
    (place) =>
      place.owners.length > 0 &&
      isUnfilled(tokens, place) &&
      strays.some((signs) => signs.owners.length > 0 && isSaidOf(tokens, signs, place)),
  );
  return wrong ? (isDayMaster(wrong) ? 'dayMaster' : 'pillar') : null;
};
