import { cyclic, type Element } from '../ganzhi';
import { TRIGRAM_ELEMENTS, type Trigram } from './trigrams';

export const LUOSHU_NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8, 9] as const;
export type LuoshuNumber = (typeof LUOSHU_NUMBERS)[number];
export type OuterPalace = Exclude<LuoshuNumber, 5>;

/** The nine palaces as they are drawn, with south at the top. */
// prettier-ignore
export const LUOSHU_ROWS: readonly (readonly LuoshuNumber[])[] = [[4, 9, 2], [3, 5, 7], [8, 1, 6]];

/** Clockwise from north. */
export const PALACE_RING: readonly OuterPalace[] = [1, 8, 3, 4, 9, 2, 7, 6];

// prettier-ignore
export const PALACE_TRIGRAMS: Record<OuterPalace, Trigram> = {
  1: '坎', 2: '坤', 3: '震', 4: '巽', 6: '乾', 7: '兑', 8: '艮', 9: '离',
};

export const palaceElement = (palace: LuoshuNumber): Element =>
  palace === 5 ? 'earth' : TRIGRAM_ELEMENTS[PALACE_TRIGRAMS[palace]];

/** Counts on through 1 to 9 and round again; negative steps count back. */
export const countOn = (start: LuoshuNumber, steps: number): LuoshuNumber =>
  cyclic(LUOSHU_NUMBERS, start - 1 + steps);
