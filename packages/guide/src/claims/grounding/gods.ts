import { roleOfGod, stemOf, tenGodOf, type NatalPillars, type Stem } from '@astrology/engine/ganzhi';
import { includesGod, namesBranch, stemsIn, stemsNamed, stemsOfChart } from '../facts';
import { is, isDayMaster, isFalseOf, isLinkedBy, speaksOf, type TokenOf } from '../pairing';
import type { Check, Token } from '../types';
import { NEAR, all, beside, between, isExact, isPredicate, pillarsAt } from './sentence';

type God = TokenOf<'god'>;

interface Source {
  token: Token;
  stems: readonly Stem[];
}

const isLoneStem = (token: Token): boolean => isExact(token) && !namesBranch(token.namings);

/** A stem of a year, or one that is somebody's god, is not named as the day master. */
const couldBeDayMaster = (tokens: readonly Token[], token: Token): boolean =>
  !isExact(token) ||
  (isLoneStem(token) &&
    (beside(tokens, token).some(isDayMaster) || !is(beside(tokens, token)[1], 'year', 'god')));

function stemsAt(token: Token): readonly Stem[] {
  if (is(token, 'signs')) return stemsNamed(token.namings);
  return pillarsAt(token).flatMap((pillar) => stemsIn(pillar, is(token, 'place') ? token.part : 'pillar'));
}

/** What a sentence's gods could be. A branch, place or year that holds a named stem only says where that is. */
function sourcesIn(tokens: readonly Token[], master: Stem): Source[] {
  const named = tokens
    .filter(isLoneStem)
    .flatMap((token) => stemsAt(token).filter((stem) => stem !== master || !couldBeDayMaster(tokens, token)));
  return all(tokens, 'signs', 'place', 'year')
    .map((token) => ({ token, stems: stemsAt(token) }))
    .filter(({ token, stems }) => isLoneStem(token) || !stems.some((stem) => named.includes(stem)));
}

function isSaidOf(
  tokens: readonly Token[],
  god: God,
  { token, stems }: Source,
  pillars: NatalPillars,
): boolean {
  const gap = between(tokens, token, god);
  const isOfPeriod = speaksOf(tokens, 'date', 'passing');
  if (speaksOf(gap, 'passing', 'lacking') || (is(token, 'year') && isOfPeriod)) return false;

  // Taking the direct god for the indirect one is the commonest slip, however far apart they stand.
  const [role] = stems.map((stem) => roleOfGod(tenGodOf(stemOf(pillars.day), stem)));
  if (isExact(token) && god.gods.some((each) => roleOfGod(each) === role)) return true;
  if (speaksOf(gap, 'relation')) return false;

  const follows = tokens.indexOf(token) < tokens.indexOf(god);
  if (follows && isPredicate(god) && (isExact(token) || gap.length <= NEAR)) return true;
  const isLocated = is(token, 'place') && isLinkedBy(token, 'in', 'on', '在', '于', '落在');
  if (isLocated && !follows && gap.length <= NEAR && gap.every((each) => is(each, 'word'))) return true;

  const isNowhere = !includesGod(stemsOfChart(pillars, 'pillar'), god.gods, pillars);
  return isNowhere && !isOfPeriod && !speaksOf(tokens, 'lacking') && (isExact(token) || !is(token, 'signs'));
}

export const strayGod: Check = (tokens) => {
  const gods = all(tokens, 'god');
  const isGrounded = (god: God, pillars: NatalPillars): boolean => {
    const master = stemOf(pillars.day);
    const sources = sourcesIn(tokens, master);
    const theirGods = gods.filter(({ owners }) => owners.some((owner) => owner.pillars === pillars));
    const isAccountedFor = ({ token, stems }: Source): boolean =>
      (stems.includes(master) && couldBeDayMaster(tokens, token)) ||
      theirGods.some((other) => includesGod(stems, other.gods, pillars));
    return (
      sources.some(({ stems }) => includesGod(stems, god.gods, pillars)) ||
      sources.every((source) => isAccountedFor(source) || !isSaidOf(tokens, god, source, pillars))
    );
  };
  return gods.some((god) => isFalseOf(god, (pillars) => isGrounded(god, pillars))) ? 'tenGod' : null;
};
