import { existsSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { loadModule, moduleNamesIn } from '../modulesIn';
import type { Suite } from './suite';

const SUITES = new URL('suites/', import.meta.url);

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { data: { type: 'string' }, floors: { type: 'boolean', default: false } },
});
const folder = values.data
  ? resolve(process.env.INIT_CWD ?? '.', values.data)
  : resolve('../shared/reference');

function fail(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

let suitesRun = 0;
for (const name of positionals.length > 0 ? positionals : moduleNamesIn(SUITES)) {
  const suite = await loadModule<Suite>(SUITES, name);
  const path = resolve(folder, suite.file);
  if (!existsSync(path)) {
    if (positionals.length > 0 || values.floors) fail(`${name}: ${path} is missing`);
    continue;
  }
  const results = await suite.score(new TextDecoder().decode(readFileSync(path)));
  const missed = results.filter(({ misses }) => misses.length > 0);
  const passed = results.length - missed.length;
  for (const { id, misses } of missed) console.log(`miss ${id}: ${misses.join('; ')}`);
  if (results.length === 0) fail(`${name} has no cases`);
  if (values.floors && passed < suite.floor * results.length)
    fail(`${name} is below its floor of ${suite.floor}`);
  console.log(JSON.stringify({ suite: name, cases: results.length, passed }));
  suitesRun += 1;
}
if (suitesRun === 0) fail(`No reference files in ${folder}. Name their folder with --data.`);
