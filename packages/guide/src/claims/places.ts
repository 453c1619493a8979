import { namesBranch, namesWholePillar } from './facts';
import { is, isDayMaster, isLinkedBy, isPossessed, speaksOf, type Kind } from './pairing';
import type { Part, Token } from './types';

const latest = (tokens: readonly Token[], index: number, ...kinds: Kind[]): Token | undefined =>
  tokens
    .slice(0, index)
    .reverse()
    .find((token) => is(token, ...kinds));

/** The part that these tokens' links narrow a pillar to, as "the stem of" and 地支是 do. */
export function partNamedAt(...tokens: (Token | undefined)[]): Part | null {
  const says = (...links: string[]): boolean => tokens.some((token) => isLinkedBy(token, ...links));
  const [stem, branch] = [
    says('stem', 'stems', 'heads', 'tops', '天干', '透', '透出'),
    says('branch', 'branches', '地支'),
  ];
  return stem === branch || says('hidden', '藏') ? null : stem ? 'stem' : 'branch';
}

/** "The Horse month" is a place in the chart only where a birth or a chart is spoken of. */
function isNatal(tokens: readonly Token[], index: number, part: Part | null): boolean {
  const isOwned = is(tokens[index - 1], 'person');
  const readsChart =
    (speaksOf(tokens.slice(0, index), 'chart', 'birth') || isOwned) &&
    !speaksOf(tokens, 'year', 'present', 'passing', 'relation', 'date') &&
    tokens.some((token) => is(token, 'signs') && namesWholePillar(token.namings));
  return (
    readsChart ||
    (isOwned && part !== null) ||
    is(latest(tokens, index, 'birth', 'word', 'year', 'relation', 'passing'), 'birth') ||
    is(tokens[index + 1], 'birth')
  );
}

/** The place that a sentence means after a token without naming it. */
function placeImpliedAfter(tokens: readonly Token[], token: Token, index: number): Token | undefined {
  const after = tokens[index + 1];
  const dayPart = (part: Part): Token => ({ ...token, kind: 'place', position: 'day', part, via: [] });
  // A day master sits on the day branch.
  const isSeat =
    is(after, 'signs') &&
    namesBranch(after.namings) &&
    (isLinkedBy(after, '坐') || (isLinkedBy(after, 'sits', 'sitting') && isLinkedBy(after, 'on')));
  if (isSeat && isDayMaster(latest(tokens, index + 1, 'place'))) return dayPart('branch');
  if (!is(token, 'person')) return;

  const possesses = token.isPossessive || isPossessed(after);
  const standsFor = isLinkedBy(token, 'represents', 'representing', 'stands for', '代表');
  if (standsFor && (isLinkedBy(after, '本人', '自己', '天干') || !(possesses || is(after, 'person', 'word'))))
    return dayPart('stem');
  // "Your year pillar is 庚午, and his is 丙寅."
  const earlier = latest(tokens, index, 'place', 'god', 'word');
  const repeats = possesses && is(after, 'signs') && isLinkedBy(after, 'is', 'holds', '是', '为');
  return repeats && is(earlier, 'place') ? { ...earlier, via: [], owners: token.owners } : undefined;
}

/** Turns every way of pointing into a chart into a place. */
export const withPlaces = (tokens: readonly Token[]): Token[] =>
  tokens.flatMap((token, index): Token[] => {
    const owners = is(tokens[index - 1], 'person') ? [tokens[index - 2], tokens[index - 1]] : [];
    const after = tokens[index + 1];
    const part = partNamedAt(
      ...owners.filter((each) => is(each, 'person')),
      token,
      is(after, 'signs') ? after : undefined,
    );
    const isWhole = is(token, 'place')
      ? token.part === 'pillar'
      : is(token, 'unit') && !token.isPassing && isNatal(tokens, index, part);
    if (isWhole && is(token, 'place', 'unit')) return [{ ...token, kind: 'place', part: part ?? 'pillar' }];
    const implied = placeImpliedAfter(tokens, token, index);
    return implied ? [token, implied] : [token];
  });
