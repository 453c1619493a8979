import type { Locator, Page } from '@playwright/test';

export const tap = (scope: Page | Locator, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true }).click();

export const type = (scope: Page | Locator, name: string | RegExp, text: string) =>
  scope.getByRole('textbox', { name }).fill(text);
