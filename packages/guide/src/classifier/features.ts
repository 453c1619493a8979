const PIECE = /[a-z]+|\d+|[\u3400-\u9fff]|[,.]/g;
const BEGINNING_LENGTH = 5;
const EDGE = '.';
/** What a rule has found counts as several words. */
const FINDING_COPIES = [1, 2, 3, 4];

/** A rough stem serves, since it only has to be the same in training and in use. */
function stemOf(piece: string): string {
  if (/^\d/.test(piece)) return /^(19|20)\d\d$/.test(piece) ? '%' : '#';
  return piece === ',' ? EDGE : piece.replace(/(?<=[a-z]{3})(ing|ed|es|s|e|ly)$/, '');
}

/**
 * What a classifier sees of `plainWords`: each word or character, each pair of neighbours, the beginnings of
 * long words, and the names of whatever the phrase rules found there.
 */
export function featuresOf(words: string, findings: readonly string[]): string[] {
  const pieces = (words.match(PIECE) ?? []).map(stemOf);
  const pairs = [...pieces, EDGE].map((piece, index) => `${pieces[index - 1] ?? EDGE} ${piece}`);
  const beginnings = pieces
    .filter(({ length }) => length >= BEGINNING_LENGTH)
    .map((piece) => `${piece.slice(0, BEGINNING_LENGTH)}*`);
  const found = findings.flatMap((finding) => FINDING_COPIES.map((copy) => `@${finding}${copy}`));
  return [...new Set([EDGE, ...pieces, ...pairs, ...beginnings, ...found])];
}
