import type { Gender } from '../bazi';

// prettier-ignore
export const MATTERS = [
  'work', 'livelihood', 'love', 'parents', 'home', 'study', 'children', 'friends', 'siblings', 'travel', 'other',
] as const;
/** What a question is about. It decides which part of a board stands for the question. */
export type Matter = (typeof MATTERS)[number];

export interface Inquiry {
  matter: Matter;
  /** The asker's: tradition reads a partner from wealth for a man and from the officer for a woman. */
  gender: Gender;
}
