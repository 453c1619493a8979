import { TRIGRAMS, type Trigram } from '../divination';
import { cyclic } from '../ganzhi';
import { IMAGES, KING_WEN, NUMBERS, type HexagramName } from './tables';

/** Moving yin, still yang, still yin, moving yang. Lines are always listed from the bottom and numbered from 1. */
export const LINE_VALUES = [6, 7, 8, 9] as const;
export type LineValue = (typeof LINE_VALUES)[number];

export interface Hexagram {
  number: number;
  name: HexagramName;
  /** With its two images, as in 天泽履. */
  fullName: string;
  upper: Trigram;
  lower: Trigram;
  /** True is yang. */
  lines: boolean[];
}

// Fu Xi's order counts in binary, with yin as 1 and the bottom line as the highest bit.
const linesOfTrigram = (trigram: Trigram): boolean[] =>
  [4, 2, 1].map((bit) => (TRIGRAMS.indexOf(trigram) & bit) === 0);
const trigramOfLines = (lines: readonly boolean[]): Trigram =>
  cyclic(
    TRIGRAMS,
    lines.reduce((index, yang) => 2 * index + (yang ? 0 : 1), 0),
  );

export function stackTrigrams(upper: Trigram, lower: Trigram): Hexagram {
  const number = cyclic(NUMBERS[upper], TRIGRAMS.indexOf(lower));
  const name = cyclic(KING_WEN, number - 1);
  const fullName = upper === lower ? `${name}为${IMAGES[upper]}` : IMAGES[upper] + IMAGES[lower] + name;
  return {
    number,
    name,
    fullName,
    upper,
    lower,
    lines: [...linesOfTrigram(lower), ...linesOfTrigram(upper)],
  };
}

const hexagramOfLines = (lines: readonly boolean[]): Hexagram =>
  stackTrigrams(trigramOfLines(lines.slice(3)), trigramOfLines(lines.slice(0, 3)));

export const flipLines = ({ lines }: Hexagram, flipped: readonly number[]): Hexagram =>
  hexagramOfLines(lines.map((yang, index) => yang !== flipped.includes(index + 1)));

export const halfOfLine = (line: number): 'lower' | 'upper' => (line <= 3 ? 'lower' : 'upper');

/** 应: the line in the same place of the other trigram. */
export const partnerLine = (line: number): number => ((line + 2) % 6) + 1;

/** 互卦: lines 2 to 4 below, and 3 to 5 above. */
export const mutualOf = ({ lines }: Hexagram): Hexagram =>
  hexagramOfLines([...lines.slice(1, 4), ...lines.slice(2, 5)]);

/** What six cast lines show, whichever of the three hexagram systems reads them. */
export interface Figure {
  primary: Hexagram;
  moving: number[];
  /** Null when no line moves. */
  changed: Hexagram | null;
}

export function figureOf(values: readonly LineValue[]): Figure {
  const primary = hexagramOfLines(values.map((value) => value % 2 === 1));
  const moving = values.flatMap((value, index) => (value === 6 || value === 9 ? [index + 1] : []));
  return { primary, moving, changed: moving.length > 0 ? flipLines(primary, moving) : null };
}
