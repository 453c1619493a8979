import { readFileSync } from 'node:fs';
import { globSync } from 'tinyglobby';
import { expect, test } from 'vitest';
import dialogues from './suites/dialogues';
import mentions from './suites/mentions';
import safety from './suites/safety';

// Model-written and model-labelled, in the formats of the reference files.
test.each([dialogues, mentions, safety])(
  'our own sets of $file reach its floor',
  ({ file, floor, score }) => {
    const results = globSync(`fixtures/*/${file}`, { cwd: import.meta.dirname, absolute: true }).flatMap(
      (path) => score(readFileSync(path, 'utf8')),
    );
    const missed = results.filter(({ misses }) => misses.length > 0);
    expect(1 - missed.length / results.length, JSON.stringify(missed)).toBeGreaterThanOrEqual(floor);
  },
);
