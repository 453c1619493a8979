import type { Page } from '@playwright/test';
import { choosePlace, tap, type } from './gestures';

export async function completeOnboarding(page: Page) {
  await type(page, 'Name', 'Aynur');
  await page.getByRole('radio', { name: 'Female' }).click();
  await type(page, 'Birth date', '1990-06-15');
  await type(page, 'Birth time', '12:00');
  await choosePlace(page, /^Birth place/);
  await tap(page, 'Save and continue');
}
