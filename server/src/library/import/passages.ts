import type { Chapter, Passage } from '@astrology/contract/library';
import { sentencesIn } from '@astrology/guide/library';

/** In characters. Highlights depend on how a text is cut, so a change here needs a migration. */
const LONGEST_PASSAGE = 400;
const SHORT_LINE = 40;
const LONGEST_STANZA = 160;
const LONGEST_CHAPTER = 8000;

/** Runs of neighbours, each ending where the next item would not `fit`. */
export function runsOf<Item>(
  items: readonly Item[],
  fits: (item: Item, run: readonly Item[]) => boolean,
): Item[][] {
  const runs: Item[][] = [];
  for (const item of items) {
    const run = runs.at(-1);
    if (run && fits(item, run)) run.push(item);
    else runs.push([item]);
  }
  return runs;
}

export const withinLength = (passages: readonly Passage[], most: number): Passage[][] =>
  runsOf(passages, (next, run) => run.reduce((sum, { text }) => sum + text.length, next.text.length) <= most);

/** Long paragraphs are cut between sentences, and the short lines of a verse or table stay together. */
export function passagesOf(lines: readonly string[]): Passage[] {
  const isStanza = (run: readonly string[]): boolean =>
    run.every((line) => line.length <= SHORT_LINE) && run.join('').length <= LONGEST_STANZA;
  return runsOf(lines, (line, run) => isStanza([...run, line]))
    .flatMap((run) =>
      runsOf(sentencesIn(run.join('\n')), (next, kept) => (kept.join('') + next).length <= LONGEST_PASSAGE),
    )
    .map((sentences) => ({ text: sentences.join('') }));
}

/** A long chapter is served in numbered parts, so that any of them opens at once. */
export function inParts(chapter: Chapter): Chapter[] {
  const parts = chapter.commentary ? [] : withinLength(chapter.passages, LONGEST_CHAPTER);
  if (parts.length < 2) return [chapter];
  return parts.map((passages, index) => ({ title: `${chapter.title} (${index + 1})`, passages }));
}
