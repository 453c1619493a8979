import { PILLAR_POSITIONS, cyclic, pillarOfYear, type NatalPillars } from '@astrology/engine/ganzhi';
import {
  agree,
  describes,
  includesGod,
  namesBranch,
  namesPillar,
  namesStem,
  stemsIn,
  stemsNamed,
  stemsOfChart,
} from './facts';
import { OWNED, is, isDayMaster, isFalseOf, isLinkedBy, isYearUnit } from './pairing';
import { pairsIn, speaksOf, without, withoutPeople } from './pairing';
import { partNamedAt } from './places';
import type { Check, Token } from './types';

/** By the later of two tokens, the sentence has said whose they are. */
const later = (tokens: readonly Token[], a: Token, b: Token): Token =>
  tokens.indexOf(a) > tokens.indexOf(b) ? a : b;

const misnamedSign: Check = (tokens) =>
  tokens.some((token) => token.kind === 'signs' && !agree(token.namings)) ? 'pillar' : null;

/** "Your month pillar is 壬午", and, where a birth is spoken of, "born in the Horse month". */
const misplacedSign: Check = (all) => {
  const tokens = without(withoutPeople(all), ({ kind }) => kind === 'zodiac' || kind === 'chart');
  const wrong = pairsIn(tokens, 'place', 'signs').find(([place, signs]) => {
    const isOfPeriod =
      is(tokens[tokens.indexOf(place) - 1], 'year', 'date', 'passing') && !isLinkedBy(place, OWNED);
    return (
      !isOfPeriod &&
      isFalseOf(later(tokens, place, signs), (pillars) =>
        describes(signs.namings, pillars[place.position], place.part),
      )
    );
  });
  return wrong ? (isDayMaster(wrong[0]) ? 'dayMaster' : 'pillar') : null;
};

/** "You are Yin Metal" states a day master; "you are a Horse" and 你属马 state the year's animal. */
const mistakenIdentity: Check = (tokens) => {
  for (const [index, token] of tokens.entries()) {
    if (token.kind !== 'signs') continue;
    const [further, before, after] = [-2, -1, 1].map((step) => tokens[index + step]);
    const isBranch = namesBranch(token.namings);
    const saysIs =
      isLinkedBy(token, 'is', 'are', "'re", '是', '属于') ||
      (isLinkedBy(before, 'makes', 'making') && isLinkedBy(token, 'a', 'an'));
    const isSubject =
      !is(further, 'relation', 'toward') && (!is(further, 'word') || isBranch || namesStem(token.namings));
    const isEquated =
      is(before, 'person') &&
      saysIs &&
      isSubject &&
      !before.isPossessive &&
      !['的', '逢', '见', "'s"].some((link) => token.via[0] === link && token.via.length > 1) &&
      !isLinkedBy(token, 'in', 'under', '来说', '而言');
    const isIntroduced =
      (!before && isLinkedBy(token, 'as', 'being', '作为', '身为') && !isLinkedBy(after, 'is')) ||
      (!isBranch && is(after, 'birth')) ||
      (is(after, 'likening') && is(tokens[index + 2], 'person')) ||
      (is(further, 'likening') && is(before, 'person')) ||
      (!isBranch &&
        is(after, 'person') &&
        after.via.at(-1) === '的' &&
        !is(before, 'word', 'relation', 'place'));
    const isZodiac =
      isBranch &&
      (is(before, 'zodiac') ||
        is(after, 'zodiac') ||
        (is(after, 'person') && is(tokens[index + 2], 'zodiac'))) &&
      speaksOf(tokens.slice(Math.max(0, index - 3), index + 2), 'person') &&
      !isLinkedBy(after, '的');
    if (!(isEquated || isIntroduced || isZodiac) || is(after, 'place', 'unit', 'passing', 'god')) continue;
    const holds = ({ year, day }: NatalPillars): boolean =>
      isBranch
        ? describes(token.namings, year, 'pillar') ||
          (namesPillar(token.namings) && describes(token.namings, day, 'pillar'))
        : describes(token.namings, day, 'stem');
    const owner = isIntroduced
      ? (tokens.find((each, at) => is(each, 'person') && !is(tokens[at + 1], 'person')) ?? token)
      : token;
    if (isFalseOf(is(after, 'person') && isZodiac ? after : owner, holds))
      return isBranch ? 'animal' : 'dayMaster';
  }
  return null;
};

/** "Your chart is 庚午 壬午 辛亥 壬辰", "your branches are 午, 午, 亥 and 辰". */
const misreadChart: Check = (all) => {
  if (speaksOf(all, 'year', 'passing')) return null;
  const tokens = without(withoutPeople(all), (token) => is(token, 'pause', 'unit', 'joining'));
  const start = tokens.findIndex((_, index) => [0, 1, 2].every((step) => is(tokens[index + step], 'signs')));
  const listed = start < 0 ? [] : tokens.slice(start, start + 4).filter((token) => is(token, 'signs'));
  const [first] = listed;
  if (!first || isLinkedBy(first, 'hidden', '藏') || !speaksOf(all, 'chart', 'person')) return null;
  const isRow = isLinkedBy(first, OWNED) && isLinkedBy(first, 'are', '是', '为');
  const part = listed.every(({ namings }) => namesPillar(namings))
    ? (isRow || speaksOf(all, 'chart')) && 'pillar'
    : isRow && listed.length === 4 && partNamedAt(first);
  const isInOrder = (pillars: NatalPillars): boolean =>
    listed.every(
      ({ namings }, at) => !part || describes(namings, pillars[cyclic(PILLAR_POSITIONS, at)], part),
    );
  return isFalseOf(first, isInOrder) ? 'pillar' : null;
};

/** "2028 is 戊申", "next year is the year of the Monkey". */
const misnamedYear: Check = (all) => {
  const isOfShorterOrLonger = (token: Token | undefined): boolean =>
    is(token, 'passing', 'unit', 'place') && !isYearUnit(token);
  const candidates = all.map((token, index): Token =>
    token.kind === 'signs' && isOfShorterOrLonger(all[index + 1]) ? { ...token, kind: 'word' } : token,
  );
  const tokens = without(
    candidates,
    (token, index) =>
      isYearUnit(token) ||
      token.kind === 'zodiac' ||
      (token.kind === 'place' && token.position === 'year') ||
      (token.kind === 'toward' && !is(all[index - 1], 'year')),
  );
  // A date or a birth early in a civil year still falls in the year before.
  const mayBeEarly = speaksOf(all, 'date', 'birth');
  const wrong = pairsIn(tokens, 'year', 'signs').some(([year, { namings }]) => {
    const isDated = is(tokens[tokens.indexOf(year) - 1], 'date');
    if ((isDated || !namesBranch(namings)) && !all.some(isYearUnit)) return false;
    const years = mayBeEarly ? year.years.flatMap((each) => [each, each - 1]) : year.years;
    return !years.some((each) => describes(namings, pillarOfYear(each), 'pillar'));
  });
  return wrong ? 'year' : null;
};

/** "壬 is your Hurting Officer", "Seven Killings sits in your month branch", "2027 is a Seven Killings year". */
const mistakenGod: Check = (all) => {
  const tokens = withoutPeople(without(all, (token) => token.kind === 'chart' || isYearUnit(token)));
  const wrong =
    pairsIn(tokens, 'god', 'signs').some(([god, signs]) =>
      isFalseOf(later(tokens, god, signs), (pillars) =>
        includesGod(stemsNamed(signs.namings), god.gods, pillars),
      ),
    ) ||
    pairsIn(tokens, 'place', 'god').some(
      ([place, god]) =>
        !isDayMaster(place) &&
        isFalseOf(later(tokens, god, place), (pillars) => {
          const pillar = pillars[place.position];
          return pillar !== null && includesGod(stemsIn(pillar, place.part), god.gods, pillars);
        }),
    ) ||
    pairsIn(tokens, 'year', 'god').some(
      ([{ years }, god]) =>
        isLinkedBy(god, 'is', 'brings', 'be', '是', '逢') &&
        !speaksOf(all, 'date', 'passing') &&
        isFalseOf(god, (pillars) =>
          includesGod(
            years.flatMap((year) => stemsIn(pillarOfYear(year), 'pillar')),
            god.gods,
            pillars,
          ),
        ),
    );
  return wrong ? 'tenGod' : null;
};

/** "You have Seven Killings" needs one anywhere; "you have no Seven Killings" needs none on show. */
const miscountedGod: Check = (tokens) => {
  if (speaksOf(tokens, 'year', 'passing', 'unit', 'date', 'place')) return null;
  const wrong = tokens.some((token, index) => {
    if (token.kind !== 'god') return false;
    const [further, before] = [tokens[index - 2], tokens[index - 1]];
    if (is(before, 'lacking') && is(further, 'person', 'chart'))
      return isFalseOf(token, (pillars) => !includesGod(stemsOfChart(pillars, 'stem'), token.gods, pillars));
    const saysHas =
      is(before, 'person', 'chart') && isLinkedBy(token, 'has', 'have', 'carries', 'holds', '有', '带');
    return (
      saysHas &&
      isFalseOf(token, (pillars) => includesGod(stemsOfChart(pillars, 'pillar'), token.gods, pillars))
    );
  });
  return wrong ? 'tenGod' : null;
};

/** Each reads one common way of stating a fact. */
export const STATEMENT_CHECKS: readonly Check[] = [
  misplacedSign,
  mistakenIdentity,
  misreadChart,
  misnamedYear,
  mistakenGod,
  miscountedGod,
  misnamedSign,
];
