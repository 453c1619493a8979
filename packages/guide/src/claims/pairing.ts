import type { NatalPillars } from '@astrology/engine/ganzhi';
import type { Token } from './types';

export type Kind = Token['kind'];
export type TokenOf<Of extends Kind> = Token & { kind: Of };

export const is = <Of extends Kind>(token: Token | undefined, ...kinds: Of[]): token is TokenOf<Of> =>
  kinds.some((kind) => token?.kind === kind);

export const isLinkedBy = (token: Token | undefined, ...links: string[]): boolean =>
  token?.via.some((link) => links.includes(link)) ?? false;

/** Whether 's or 的 ties a token to the one before. */
export const isPossessed = (token: Token | undefined): boolean => ["'s", '的'].includes(token?.via[0] ?? '');

export const speaksOf = (tokens: readonly Token[], ...kinds: Kind[]): boolean =>
  tokens.some(({ kind }) => kinds.includes(kind));
export const isYearUnit = (token: Token | undefined): boolean =>
  is(token, 'unit') && token.position === 'year';
export const isDayMaster = (token: Token | undefined): boolean =>
  is(token, 'place') && token.position === 'day' && token.part === 'stem';

/** A statement about someone whose chart we lack cannot be judged, and passes. */
export const isFalseOf = ({ owners, isShared }: Token, holds: (pillars: NatalPillars) => boolean): boolean =>
  owners.length > 0 && !owners[isShared ? 'every' : 'some'](({ pillars }) => holds(pillars));

/** Stands among a token's links where a word for its owner was. */
export const OWNED = '@';

/** Drops tokens, handing their links on, so that their neighbours meet. */
export function without(tokens: readonly Token[], drops: (token: Token, index: number) => boolean): Token[] {
  const kept: Token[] = [];
  const carried: string[] = [];
  tokens.forEach((token, index) => {
    if (drops(token, index)) carried.push(...token.via);
    else kept.push(carried.length > 0 ? { ...token, via: [...carried.splice(0), ...token.via] } : token);
  });
  return kept;
}

/** Each token knows its owner, so the words for people can go. "Seven Killings for Tom" names its owner after. */
export function withoutPeople(tokens: readonly Token[]): Token[] {
  const introducesOwner = (index: number): boolean =>
    is(tokens[index], 'toward') && is(tokens[index + 1], 'person') && !is(tokens[index + 2], 'place');
  const owned = tokens.map((token, index) => {
    if (token.kind === 'person') return { ...token, via: [...token.via, OWNED] };
    const owner = is(tokens[index + 3], 'person') ? tokens[index + 3] : tokens[index + 2];
    return owner && introducesOwner(index + 1) ? { ...token, owners: owner.owners } : token;
  });
  return without(owned, (token, index) => token.kind === 'person' || introducesOwner(index));
}

/**
 * Pairs each head with the value beside it, left to right, so that a list pairs off correctly in either order.
 * A value set off by commas counts too: "your day master, Yin Metal, is…".
 */
export function pairsIn<Head extends Kind, Value extends Kind>(
  tokens: readonly Token[],
  head: Head,
  value: Value,
): [TokenOf<Head>, TokenOf<Value>][] {
  const taken = new Set<Token>();
  const isFree = (token: Token | undefined): token is TokenOf<Value> => is(token, value) && !taken.has(token);
  return tokens.flatMap((token, index): [TokenOf<Head>, TokenOf<Value>][] => {
    if (!is(token, head)) return [];
    const [further, before, after, next, beyond] = [-2, -1, 1, 2, 3].map((step) => tokens[index + step]);
    const isActedOn =
      head === 'year'
        ? is(before, 'relation', 'toward', 'bounding')
        : is(before, 'relation', 'toward') &&
          isLinkedBy(after, 'is', 'are', '是', '为', 'sits', 'stands', '的');
    const possesses =
      head === 'place' && isPossessed(after) && after?.via[1] !== OWNED && isLinkedBy(token, OWNED);
    const isAside = is(after, 'pause') && (!beyond || is(beyond, 'pause', 'stop'));
    // In "Fire feeds Earth, your Resource" the aside names what came just before it.
    const glosses =
      head !== 'year' &&
      is(before, 'pause') &&
      (!after || is(after, 'pause', 'stop')) &&
      isLinkedBy(token, OWNED);
    const looksAhead = isFree(after) && isLinkedBy(after, 'is', '是', '为', ':');
    const candidates = [
      possesses || looksAhead ? undefined : before,
      isActedOn ? undefined : after,
      isAside && !isActedOn ? next : undefined,
      glosses ? further : undefined,
    ];
    const found = candidates.find(isFree);
    if (found) taken.add(found);
    return found ? [[token, found]] : [];
  });
}
