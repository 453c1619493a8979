import type { Bilingual } from '@astrology/contract/primitives';
import type { Gender } from '@astrology/engine/bazi';
import type { Line } from '../content/line';

/** Whom a line's "you" stands for. */
export interface Subject {
  id: string;
  name: string;
  gender: Gender;
  isReader: boolean;
}

/** A line in a slot is worded like the line around it. Bilingual text, such as a user's, is left as it is. */
export type Slots = Record<string, Line | Phrase | Bilingual | number>;

/** A line with all that it takes to word it. */
export interface Phrase {
  line: Line;
  /** Null is the reader. */
  about: Subject | null;
  slots: Slots;
  /** What in the subject's chart shows it. */
  evidence?: Phrase | Bilingual;
}

export const phrase = (line: Line, slots: Slots = {}): Phrase => ({ line, about: null, slots });
export const verbatim = (text: string): Bilingual => ({ en: text, zh: text });

/** The phrase that a slot holds, if it holds more than plain text. */
export function phraseIn(outer: Phrase, slot: string): Phrase | null {
  const value = outer.slots[slot];
  if (typeof value !== 'object' || 'en' in value) return null;
  if ('line' in value) return value;
  const { [slot]: filled, ...slots } = outer.slots;
  return { line: value, about: outer.about, slots };
}
