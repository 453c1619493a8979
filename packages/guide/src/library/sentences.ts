const SENTENCE = /[^。！？；!?;\n]*(?:[。！？；!?;]+[”’」』）)】〉]*\s*|\n+|$)/gu;
/** In unpunctuated text, a span ends after a closing particle, a note or a gap, or failing those after 16 characters. */
const CLAUSE = /[^]{4,24}?(?:[也矣焉哉乎耳】]|\s|$)[】\s]*|[^]{1,16}/gu;
const UNPUNCTUATED_RUN = /[^，,、：:．]{50}/u;
/** Enough for any real sentence, and well inside what can be quoted. */
const LONGEST = /[^]{1,400}/gu;

const piecesOf = (text: string, pattern: RegExp): string[] => text.match(pattern)?.filter(Boolean) ?? [];

/** The spans that can be selected in a passage. They join up to exactly its text. */
export const sentencesIn = (text: string): string[] =>
  piecesOf(text, SENTENCE).flatMap((sentence) =>
    piecesOf(sentence, UNPUNCTUATED_RUN.test(sentence) ? CLAUSE : LONGEST),
  );
