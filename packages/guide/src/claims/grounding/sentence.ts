import { pillarOfYear, type Pillar } from '@astrology/engine/ganzhi';
import { describes, namesBranch, namesStem, namesWholePillar } from '../facts';
import { is, isLinkedBy, type Kind, type TokenOf } from '../pairing';
import { partNamedAt } from '../places';
import type { Token } from '../types';

export type Signs = TokenOf<'signs'>;

/** How many words may part two things that are still said of each other. */
export const NEAR = 4;

export const all = <Of extends Kind>(tokens: readonly Token[], ...kinds: Of[]): TokenOf<Of>[] =>
  tokens.filter((token) => is(token, ...kinds));

export const beside = (tokens: readonly Token[], token: Token): (Token | undefined)[] =>
  [-1, 1].map((step) => tokens[tokens.indexOf(token) + step]);

export function between(tokens: readonly Token[], a: Token, b: Token): Token[] {
  const [from = 0, to] = [tokens.indexOf(a), tokens.indexOf(b)].sort((x, y) => x - y);
  return tokens.slice(from + 1, to);
}

export function clauseOf(tokens: readonly Token[], token: Token): Token[] {
  let [start, end] = [tokens.indexOf(token), tokens.indexOf(token)];
  while (start > 0 && !is(tokens[start - 1], 'pause', 'stop')) start -= 1;
  while (end < tokens.length && !is(tokens[end], 'pause', 'stop')) end += 1;
  return tokens.slice(start, end);
}

export const isPredicate = (token: Token): boolean =>
  isLinkedBy(token, 'is', 'are', 'as', 'be', 'plays', 'becomes', ':', '是', '为', '正是', '即', '属于');

/** An element alone is named too freely to be held to a place. */
export const isExact = (token: Token): token is Signs =>
  is(token, 'signs') && (namesStem(token.namings) || namesBranch(token.namings));

export const isWholePillar = ({ namings }: Signs): boolean => namesWholePillar(namings);

export function pillarsAt(token: Token): Pillar[] {
  if (is(token, 'year', 'present', 'date')) return token.years.map(pillarOfYear);
  return is(token, 'place') ? token.owners.flatMap(({ pillars }) => pillars[token.position] ?? []) : [];
}

export const fits = (signs: Signs, anchor: Token): boolean =>
  pillarsAt({ ...anchor, owners: [...anchor.owners, ...signs.owners] }).some((pillar) =>
    describes(signs.namings, pillar, is(anchor, 'place') ? anchor.part : (partNamedAt(signs) ?? 'pillar')),
  );

/** The stems and branches that fit no year and no place of their sentence. */
export const straySigns = (tokens: readonly Token[]): Signs[] =>
  tokens.filter(isExact).filter((signs) => !tokens.some((anchor) => fits(signs, anchor)));

export const isUnfilled = (tokens: readonly Token[], anchor: Token): boolean =>
  !tokens.some((token) => isExact(token) && fits(token, anchor));
