import { writeFileSync } from 'node:fs';

/** Writes a generated table, given its path from the project's root. */
export function writeTable(path: string, table: unknown): void {
  writeFileSync(new URL(`../../${path}`, import.meta.url), `${JSON.stringify(table)}\n`);
  console.log(`Wrote ${path}`);
}
