import { DAY_MS, HOUR_MS } from '@astrology/engine/civil';
import { expectAccessible } from './support/accessibility';
import { expect, launch, test } from './support/fixtures';
import { completeOnboarding } from './support/onboarding';
import { DETAILS, createAccount, openSignInPage } from './support/signIn';

test('acceptance 1: a first sign-in leads through Onboarding to an empty Home', async ({ page }) => {
  await launch(page);
  await expect(page.getByText(/never medical, legal or financial advice/)).toBeVisible();
  await expectAccessible(page);
  await createAccount(page);
  await completeOnboarding(page);

  await expect(page.getByRole('button', { name: 'Ask your first question' })).toBeVisible();
  await page.getByRole('tab', { name: 'Charts' }).click();
  await expect(page.getByRole('button', { name: 'Create a chart' })).toBeVisible();
});

test('a guest who signs in lands where they were going', async ({ page }) => {
  await launch(page);
  await page.getByRole('button', { name: 'Browse as a guest' }).click();
  await expect(page.getByRole('tab', { name: 'Calendar', selected: true })).toBeVisible();
  await page.getByRole('tab', { name: 'Charts' }).click();
  await createAccount(page);
  await completeOnboarding(page);
  await expect(page.getByRole('tab', { name: 'Charts', selected: true })).toBeVisible();
});

test('the sign-in page follows the language and theme, and keeps a refused email', async ({ page }) => {
  await launch(page, { theme: 'dark' });
  await page.getByRole('radio', { name: '简体中文' }).click();
  const popup = await openSignInPage(page, '登录或注册');
  await popup.getByLabel('邮箱').fill(DETAILS.email);
  await popup.getByLabel('密码').fill(DETAILS.password);
  await popup.getByRole('button', { name: '登录' }).click();

  await expect(popup.getByRole('alert')).toContainText('邮箱或密码不正确');
  await expect(popup.getByLabel('邮箱')).toHaveValue(DETAILS.email);
  await expect(popup.locator('body')).toHaveCSS('background-color', 'rgb(11, 11, 11)');
  await expectAccessible(popup);
});

test('a 401 is met with a refresh, and a refused refresh returns to Welcome', async ({
  page,
  server,
  openApp,
}) => {
  await openApp();
  server.clock.advance(2 * HOUR_MS);
  await Promise.all([
    page.waitForResponse((response) => response.url().endsWith('/auth/refresh') && response.ok()),
    page.reload(),
  ]);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();

  server.clock.advance(91 * DAY_MS);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Browse as a guest' })).toBeVisible();
});

test('a slow backend shows a spinner, then a retry after fifteen seconds', async ({ page, openApp }) => {
  let isSlow = true;
  await page.route('**/changes*', (route) => (isSlow ? undefined : route.continue()));
  await openApp({ people: [] });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await expect(page.getByText('This is taking too long.')).toBeVisible({ timeout: 25_000 });

  isSlow = false;
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('heading', { name: 'About you' })).toBeVisible();
});

test('a signed-in app opens, with its plan, while the backend is unreachable', async ({ page, openApp }) => {
  await openApp();
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Free plan' }).click();
  await page.getByRole('button', { name: 'Start Premium' }).click();
  await expect(page.getByText('Premium is active.')).toBeVisible();

  await page.route(/\/(health|changes|account|subscription)/, (route) => route.abort());
  await page.reload();
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Premium · Monthly' }).click();
  await page.getByRole('button', { name: 'End subscription' }).click();
  await expect(page.getByText('Needs connection')).toBeVisible();
});
