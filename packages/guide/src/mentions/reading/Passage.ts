import type { Span } from '../types';
import { unitsOf, type Unit } from './units';

/** Units `from` up to but not including `to`. */
export interface Stretch {
  from: number;
  to: number;
}

/** How many units a cue can see on either side. */
const REACH = 12;

const isStop = (unit: Unit | undefined): boolean => !unit || unit.text === ',' || unit.text === '.';

/** A message as units, with the folded words around any place in it. */
export class Passage {
  readonly units: Unit[];
  readonly folded: string;
  private readonly offsets: number[] = [];

  constructor(private readonly typed: string) {
    this.units = unitsOf(typed);
    let folded = '';
    this.units.forEach((unit, at) => {
      if (at > 0 && unit.script !== 'han' && this.units[at - 1]?.script !== 'han') folded += ' ';
      this.offsets.push(folded.length);
      folded += unit.text;
    });
    this.folded = folded;
  }

  wordAt(at: number): string {
    return this.units[at]?.text ?? '';
  }

  isChineseAt(at: number): boolean {
    return this.units[at]?.script === 'han';
  }

  between(from: number, to: number): string {
    return from < to ? this.folded.slice(this.offsets[from] ?? Infinity, this.offsets[to]).trim() : '';
  }

  /** The words of the same clause that lead up to a place. */
  before(at: number): string {
    let from = at;
    while (at - from < REACH && !isStop(this.units[from - 1])) from -= 1;
    return this.between(from, at);
  }

  /** The words of the same clause from a place on. */
  after(at: number): string {
    let to = at;
    while (to - at < REACH && !isStop(this.units[to])) to += 1;
    return this.between(at, to);
  }

  spanOf({ from, to }: Stretch): Span {
    return { start: this.units[from]?.start ?? 0, end: this.units[to - 1]?.end ?? 0 };
  }

  asTyped(stretch: Stretch): string {
    const { start, end } = this.spanOf(stretch);
    return this.typed.slice(start, end);
  }
}
