import type { Token } from './types';

export type Kind = Token['kind'];
export type TokenOf<Of extends Kind> = Token & { kind: Of };

export const is = <Of extends Kind>(token: Token | undefined, ...kinds: Of[]): token is TokenOf<Of> =>
  kinds.some((kind) => token?.kind === kind);

export const isLinkedBy = (token: Token | undefined, ...links: string[]): boolean =>
  token?.via.some((link) => links.includes(link)) ?? false;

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

/** What is only supposed, or said of people at large, is no claim about anyone here. */
export function asserted(tokens: readonly Token[]): readonly Token[] {
  const start = tokens.findIndex((token, index) => {
    if (token.kind !== 'supposing') return false;
    const next = tokens.slice(index).find((each) => is(each, 'pause', 'signs', 'place', 'unit', 'birth'));
    return next !== undefined && next.kind !== 'pause';
  });
  return start < 0 ? tokens : tokens.slice(0, start);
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
      is(before, 'relation', 'toward') &&
      (isLinkedBy(after, 'is', 'are', '是', '为', 'sits', 'stands', '的') || head === 'year');
    const possesses = head === 'place' && ["'s", '的'].includes(after?.via[0] ?? '');
    const isAside = is(after, 'pause') && (!beyond || is(beyond, 'pause', 'stop'));
    // In "Fire feeds Earth, your Resource" the aside names what came just before it.
    const glosses =
      head === 'god' &&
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
