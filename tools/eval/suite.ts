import { isDeepStrictEqual } from 'node:util';
import { parse } from 'csv-parse/sync';

/** A case passes when it has no misses. */
export interface CaseResult {
  id: string;
  misses: string[];
}

/** A suite maps a reference file's format onto the product's own code, and holds no product logic. */
export interface Suite {
  file: string;
  /** The share of cases that must pass. */
  floor: number;
  score(text: string): CaseResult[] | Promise<CaseResult[]>;
}

export const csvRows = <Column extends string>(text: string): Record<Column, string>[] =>
  parse<Record<Column, string>>(text, {
    columns: true,
    trim: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
  });

/** One miss for each expected field that differs. */
export function compareFields(expected: object, actual: object): string[] {
  const got = new Map<string, unknown>(Object.entries(actual));
  return Object.entries(expected)
    .filter(([field, value]) => !isDeepStrictEqual(got.get(field), value))
    .map(
      ([field, value]) =>
        `${field}: expected ${JSON.stringify(value)}, got ${JSON.stringify(got.get(field))}`,
    );
}

export const compareWithin = (
  field: string,
  expected: number,
  actual: number,
  tolerance: number,
): string[] =>
  Math.abs(expected - actual) <= tolerance
    ? []
    : [`${field}: expected ${expected} ± ${tolerance}, got ${actual}`];
