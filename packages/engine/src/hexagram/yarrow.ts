import { cyclic } from '../ganzhi';
import { LINE_VALUES, type Figure, type LineValue } from './figure';

const STALKS = 49;
const CHANGES_PER_LINE = 3;
const LINE_NUMBERS = [1, 2, 3, 4, 5, 6];
/** A multiple of four gives the traditional odds exactly, and a divisor of 256 keeps a byte's draw even. */
const SPLITS = 16;

/** One random byte for each of the eighteen changes. */
export const YARROW_BYTES = LINE_NUMBERS.length * CHANGES_PER_LINE;

const remainderByFours = (heap: number): number => heap % 4 || 4;

/** 大衍筮法: part the stalks near the middle, set one aside from the right, and count both heaps off in fours. */
function change(stalks: number, randomByte: number): number {
  const left = Math.floor(stalks / 2) - SPLITS / 2 + (randomByte % SPLITS);
  const right = stalks - left - 1;
  return left - remainderByFours(left) + right - remainderByFours(right);
}

/** Three changes leave 24, 28, 32 or 36 stalks, and a quarter of that is the line. */
export function linesOfYarrow(randomBytes: Uint8Array): LineValue[] {
  if (randomBytes.length !== YARROW_BYTES) throw new RangeError(`A cast takes ${YARROW_BYTES} random bytes`);
  return LINE_NUMBERS.map((line) => {
    const draws = randomBytes.subarray((line - 1) * CHANGES_PER_LINE, line * CHANGES_PER_LINE);
    return cyclic(LINE_VALUES, draws.reduce(change, STALKS) / 4 - LINE_VALUES[0]);
  });
}

/**
 * Zhu Xi's rule (易学启蒙, 考变占): with one or two moving lines, read the upper of them; with four or five,
 * the lower still line, in the changed hexagram. Otherwise whole hexagrams are read and no line rules.
 */
export function rulingLineOf({ moving }: Figure): number | null {
  if (moving.length % 3 === 0) return null;
  if (moving.length < 3) return Math.max(...moving);
  return Math.min(...LINE_NUMBERS.filter((line) => !moving.includes(line)));
}

/** 当位: yang belongs in the odd places and yin in the even. */
export const isInPlace = ({ lines }: Figure['primary'], line: number): boolean =>
  lines[line - 1] === (line % 2 === 1);
