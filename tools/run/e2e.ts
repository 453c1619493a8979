import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { findBrowser } from './browser';
import { run } from './commands';

const RULE = '!'.repeat(78);

if (findBrowser()) {
  run('npm run -s build');
  const playwright = fileURLToPath(import.meta.resolve('@playwright/test/cli'));
  const tests = spawnSync(process.execPath, [playwright, 'test', ...process.argv.slice(2)], {
    stdio: 'inherit',
  });
  process.exitCode = tests.status ?? 1;
} else {
  console.error(`${RULE}
THE BROWSER TESTS DID NOT RUN: no Chromium was found.
Install one (apt-get install chromium, or npx playwright install chromium)
or set CHROMIUM_PATH, then run: npm run test:e2e
${RULE}`);
  if (process.env.CI) process.exitCode = 1;
}
