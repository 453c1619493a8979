import { existsSync } from 'node:fs';
import { chromium } from '@playwright/test';
import which from 'which';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** `CHROMIUM_PATH`, else a Chromium on the PATH, else Playwright's own download. */
export function findBrowser(): string | undefined {
  const onPath = COMMANDS.map((command) => which.sync(command, { nothrow: true }));
  return [process.env.CHROMIUM_PATH, ...onPath, chromium.executablePath()].find(
    (path): path is string => typeof path === 'string' && existsSync(path),
  );
}
