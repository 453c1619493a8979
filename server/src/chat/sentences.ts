const CLOSERS = `["'”’」』）)*_]*`;
const NOT_ABBREVIATED = String.raw`(?<!\b(?:Mr|Mrs|Ms|Dr|St|vs|e\.g|i\.e|ch)|^\s*\d{1,2})`;
/** A full stop ends a sentence only once the next one has begun, so that "3.5" and a closing quote stay whole. */
const SENTENCE_END = new RegExp(
  String.raw`(?:${NOT_ABBREVIATED}[.!?]${CLOSERS}\s|[。！？]${CLOSERS}|\n)\s*(?=[^\s”’」』）)。！？*_]|(?<=\s)[*_])`,
  'g',
);

const countOf = (text: string, marks: RegExp): number => text.match(marks)?.length ?? 0;

const endsInsideQuotation = (text: string): boolean =>
  countOf(text, /[“「『]/g) > countOf(text, /[”」』]/g) || countOf(text, /"/g) % 2 === 1;

/** A quotation is kept in one piece, so that the claim check sees all of it. */
function firstSentenceOf(text: string): string | null {
  for (const end of text.matchAll(SENTENCE_END)) {
    const sentence = text.slice(0, end.index + end[0].length);
    if (end[0].includes('\n\n') || !endsInsideQuotation(sentence)) return sentence;
  }
  return null;
}

/** Regroups text into sentences, each with the space after it, so that they join up to the same text. */
export async function* sentencesOf(pieces: AsyncIterable<string> | Iterable<string>): AsyncIterable<string> {
  let rest = '';
  for await (const piece of pieces) {
    rest += piece;
    for (let sentence = firstSentenceOf(rest); sentence; sentence = firstSentenceOf(rest)) {
      yield sentence;
      rest = rest.slice(sentence.length);
    }
  }
  if (rest) yield rest;
}
