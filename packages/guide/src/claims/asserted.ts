import { is, isDayMaster, isLinkedBy, speaksOf } from './pairing';
import type { Token } from './types';

/** Where a sentence starts to speak of people at large, or of a chart that is only supposed. */
function startOfSupposing(tokens: readonly Token[]): number {
  if (tokens.some((token, index) => is(token, 'likening') && is(tokens[index + 1], 'person')))
    return Infinity;
  const [first, second] = tokens.filter((token) => !is(token, 'toward'));
  const teachesGods =
    is(first, 'signs') &&
    (isDayMaster(second) || isLinkedBy(second, 'person', 'native')) &&
    speaksOf(tokens, 'god');
  if (!speaksOf(tokens, 'person') && (teachesGods || speaksOf(tokens, 'generalising'))) return 0;
  const start = tokens.findIndex((token, index) => {
    if (token.kind !== 'supposing') return false;
    const next = tokens.slice(index).find((each) => is(each, 'pause', 'signs', 'place', 'unit', 'birth'));
    return next !== undefined && next.kind !== 'pause';
  });
  return start < 0 ? Infinity : start;
}

/** "Your day master is not Yang Metal" names a place and a sign, and claims neither. */
function withoutDenied(tokens: readonly Token[]): Token[] {
  let isDenying = false;
  return tokens.map((token, index) => {
    isDenying = is(token, 'denying') || (isDenying && !is(token, 'pause', 'stop', 'contrasting'));
    const next = tokens.slice(index + 1).find((each) => !is(each, 'word'));
    const isDenied = isDenying
      ? is(token, 'signs', 'god', 'place', 'year')
      : is(token, 'place', 'year') && is(next, 'denying');
    return isDenied ? { ...token, kind: 'word' } : token;
  });
}

/** After "you and Tom both", a statement must hold for each of them. */
function withSharing(tokens: readonly Token[]): Token[] {
  let joined: Token['owners'] = [];
  let saysBoth = false;
  return tokens.map((token, index) => {
    const [further, before] = [tokens[index - 2], tokens[index - 1]];
    if (is(token, 'pause', 'stop')) [joined, saysBoth] = [[], false];
    if (is(token, 'person') && is(before, 'joining') && is(further, 'person'))
      joined = [...further.owners, ...(tokens[index + 1] ?? token).owners];
    saysBoth ||= isLinkedBy(token, 'both', 'share', 'same', '都', '同为', '同是', '一样');
    const isShared = saysBoth && speaksOf(tokens.slice(0, index), 'person');
    return isShared ? { ...token, owners: [...joined, ...token.owners], isShared } : token;
  });
}

/** Marks of whom each part of a sentence is claimed: one person, each of several, or nobody. */
export function asserted(tokens: readonly Token[]): Token[] {
  const supposedFrom = startOfSupposing(tokens);
  return withSharing(withoutDenied(tokens)).map((token, index) =>
    index < supposedFrom ? token : { ...token, owners: [] },
  );
}
