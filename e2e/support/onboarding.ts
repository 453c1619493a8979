import type { Page } from '@playwright/test';
import { tap, type } from './gestures';

export async function completeOnboarding(page: Page) {
  await type(page, 'Name', 'Aynur');
  await page.getByRole('radio', { name: 'Female' }).click();
  await type(page, 'Birth date', '1990-06-15');
  await type(page, 'Birth time', '12:00');
  await tap(page, /^Birth place/);
  await type(page, 'Town', 'urumqi');
  await tap(page, 'Ürümqi Xinjiang, China');
  await tap(page, 'Save and continue');
}
