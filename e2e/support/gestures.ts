import type { Locator, Page } from '@playwright/test';

export const tap = (scope: Page | Locator, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true }).click();

export const type = (scope: Page | Locator, name: string | RegExp, text: string) =>
  scope.getByRole('textbox', { name }).fill(text);

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true }).click();

export async function choosePlace(page: Page, field: RegExp) {
  await tap(page, field);
  await type(page, 'Town', 'urumqi');
  await tap(page, 'Ürümqi Xinjiang, China');
}

export async function chooseFromMenu(page: Page, field: string, option: string) {
  await page.getByTestId(`${field}-dropdown`).click();
  await page.getByRole('dialog').getByText(option, { exact: true }).click();
}
