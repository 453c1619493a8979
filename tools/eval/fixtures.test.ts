import { readFileSync, readdirSync } from 'node:fs';
import { expect, test } from 'vitest';
import dialogues from './suites/dialogues';
import safety from './suites/safety';

const SETS = new URL('fixtures/', import.meta.url);

// Model-written and model-labelled, in the formats of the reference files.
test.each([dialogues, safety])('our own sets of $file reach its floor', ({ file, floor, score }) => {
  const results = readdirSync(SETS).flatMap((set) =>
    score(readFileSync(new URL(`${set}/${file}`, SETS), 'utf8')),
  );
  const missed = results.filter(({ misses }) => misses.length > 0);
  expect(1 - missed.length / results.length, JSON.stringify(missed)).toBeGreaterThanOrEqual(floor);
});
