import type { CivilDate } from '../civil';

/** The tables run a year past each end, so that a month grid or a term's neighbour never falls off them. */
export const FIRST_YEAR = 1900;
export const LAST_YEAR = 2100;
export const FIRST_DATE: CivilDate = `${FIRST_YEAR}-01-01`;
export const LAST_DATE: CivilDate = `${LAST_YEAR}-12-31`;

export function tableEntry<Entry>(table: readonly Entry[], index: number): Entry {
  const entry = table[index];
  if (entry === undefined) throw new RangeError(`The calendar covers ${FIRST_YEAR} to ${LAST_YEAR}`);
  return entry;
}

/** The index of the last start at or before `value`. Starts are nearly evenly spaced, so a guess lands beside it. */
export function findSpan(starts: readonly number[], value: number): number {
  const first = tableEntry(starts, 0);
  const meanLength = (tableEntry(starts, starts.length - 1) - first) / (starts.length - 1);
  let index = Math.floor((value - first) / meanLength);
  while (tableEntry(starts, index) > value) index -= 1;
  while (tableEntry(starts, index + 1) <= value) index += 1;
  return index;
}
