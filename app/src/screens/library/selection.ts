import {
  QUOTE_LENGTH,
  type Chapter,
  type Edition,
  type Passage,
  type Quote,
  type Work,
} from '@astrology/contract/library';
import { sentencesIn } from '@astrology/guide/library';
import { plainTextOf } from '@astrology/guide/titles';

/** A sentence, placed by its offsets through the chapter. */
export interface Sentence {
  start: number;
  end: number;
  text: string;
  passage: Passage;
}

export interface PlacedPassage {
  index: number;
  start: number;
  passage: Passage;
}

/** The rendering of a longer passage says too much besides the one sentence. */
const LONGEST_RENDERED = 250;

export function placedPassages({ passages }: Chapter): PlacedPassage[] {
  let end = 0;
  return passages.map((passage, index) => ({
    index,
    passage,
    start: (end += passage.text.length) - passage.text.length,
  }));
}

export function sentencesOfPassage({ start, passage }: PlacedPassage): Sentence[] {
  let end = start;
  return sentencesIn(passage.text).map((text) => ({ text, passage, start: end, end: (end += text.length) }));
}

export function quoteOf(
  { text, passage }: Sentence,
  work: Work,
  edition: Edition,
  chapterTitle: string,
): Quote {
  const rendered = plainTextOf(passage.rendering ?? '');
  const isShort = passage.text.length <= LONGEST_RENDERED && rendered.length <= QUOTE_LENGTH;
  const hasRendering = edition.rendering !== null && !passage.words;
  return {
    workId: work.id,
    passage: text.trim(),
    setting: {
      title: work.title,
      chapterTitle,
      rendering: hasRendering
        ? { text: (isShort && rendered) || null, isMachineMade: edition.rendering?.madeBy === 'machine' }
        : null,
      words: (passage.words ?? []).filter(({ word }) => text.includes(word)),
    },
  };
}
