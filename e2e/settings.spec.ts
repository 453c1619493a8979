import { readFileSync } from 'node:fs';
import { fillAccount } from '../server/test/fillAccount';
import { expectAccessible } from './support/accessibility';
import { MOTHER, SELF, expect, launch, test } from './support/fixtures';
import { tap } from './support/gestures';
import { completeOnboarding } from './support/onboarding';
import { DETAILS, createAccount, signIn } from './support/signIn';

/** Every key in localStorage and IndexedDB. */
async function storedKeys(context) {
  const [stored] = (await context.storageState({ indexedDB: true })).origins;
  const stores = stored?.indexedDB?.flatMap((database) => database.stores) ?? [];
  return [
    ...(stored?.localStorage ?? []).map(({ name }) => name),
    ...stores.flatMap(({ records }) => records.map(({ key }) => key)),
  ];
}

test('acceptance 12: after deletion, signing in again gives Onboarding and an empty app', async ({
  page,
  context,
  server,
}) => {
  await launch(page);
  await createAccount(page);
  await expect(page.getByRole('heading', { name: 'About you' })).toBeVisible();
  await fillAccount(server.db, (await server.db.selectFrom('users').select('id').executeTakeFirst()).id);
  await page.reload();
  await expect(page.getByText('About Mum')).toBeVisible();

  await tap(page, 'Settings');
  await tap(page, 'Delete account');
  await expect(page.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await tap(page, 'Delete my account');
  await expect(page.getByText('Your account was deleted.')).toBeVisible();
  expect(await storedKeys(context)).toEqual([]);

  await signIn(page);
  await completeOnboarding(page);
  await expect(page.getByRole('button', { name: 'Ask your first question' })).toBeVisible();
  await page.getByRole('tab', { name: 'Charts' }).click();
  await expect(page.getByRole('button', { name: 'Create a chart' })).toBeVisible();
});

test('unsent work is warned of, hidden from a second account, and sent at the next sign-in', async ({
  page,
  server,
}) => {
  await launch(page);
  await createAccount(page);
  await page.route('**/people/*', (route) => route.abort());
  await completeOnboarding(page);
  await tap(page, 'Settings');
  await tap(page, 'Sign out');
  await expect(page.getByText(/1 change has not been sent yet/)).toBeVisible();
  await tap(page.getByRole('dialog'), 'Sign out');

  await createAccount(page, { ...DETAILS, email: 'second@example.com' });
  await page.unrouteAll();
  await expect(page.getByRole('heading', { name: 'About you' })).toBeVisible();
  await tap(page, 'Sign out');
  await tap(page.getByRole('dialog'), 'Sign out');

  await signIn(page);
  const owners = server.db
    .selectFrom('records')
    .innerJoin('users', 'users.id', 'ownerId')
    .innerJoin('credentials', 'credentials.id', 'credentialId')
    .select('email');
  await expect.poll(() => owners.execute()).toEqual([{ email: DETAILS.email }]);
});

test('an export holds the records, and clearing at sign-out leaves nothing', async ({
  page,
  context,
  openApp,
}) => {
  const user = await openApp({ people: [SELF, MOTHER] });
  await tap(page, 'Settings');
  await expectAccessible(page);
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, /^Export everything/)]);
  expect(readFileSync(await download.path(), 'utf8')).toContain(MOTHER.birthDate);

  await tap(page, 'Sign out');
  await page.getByRole('checkbox').click();
  await tap(page, 'Clear and sign out');
  await expect(page.getByRole('button', { name: 'Browse as a guest' })).toBeVisible();
  expect(await storedKeys(context)).toEqual([]);
  await expect.poll(async () => (await user.get('/account')).statusCode).toBe(401);
});

test('the paywall takes no payment, and restores a plan bought elsewhere', async ({ page, openApp }) => {
  const user = await openApp();
  await tap(page, 'Settings');
  await tap(page, /^Free plan/);
  await expect(page.getByText('No payment is taken')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Restore purchase');
  await expect(page.getByText('no subscription to restore')).toBeVisible();

  await user.put('/subscription', { offerId: 'yearly' });
  await tap(page, 'Restore purchase');
  await tap(page, /^Premium · Yearly/);
  await tap(page, 'End subscription');
  await expect(page.getByText('Messages left today: 10')).toBeVisible();
});
