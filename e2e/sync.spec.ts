import { readFile } from 'node:fs/promises';
import { accountExportSchema } from '@astrology/contract/accountExport';
import { sampleRecord } from '../packages/contract/test/sampleRecords';
import { expectAccessible } from './support/accessibility';
import { expect, launch, MOTHER, SELF, test } from './support/fixtures';

const button = (page, name) => page.getByRole('button', { name });

async function renameMother(page, name) {
  await button(page, 'Edit').click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill(name);
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

test('an offline edit reaches a second device after reconnecting', async ({
  page,
  context,
  browser,
  openApp,
}) => {
  const user = await openApp({ people: [SELF, MOTHER] });
  await button(page, 'Family archive').click();
  await context.setOffline(true);
  await button(page, MOTHER.name).click();
  await renameMother(page, 'Renamed offline');
  await button(page, 'Back').click();
  await expect(page.getByText('1 change is saved on this device').last()).toBeVisible();

  await context.setOffline(false);
  await expect.poll(async () => (await user.get(`/people/${MOTHER.id}`)).json().name).toBe('Renamed offline');
  const second = await browser.newPage();
  await launch(second, { session: user.session });
  await button(second, 'Family archive').click();
  await expect(button(second, 'Renamed offline')).toBeVisible();
  await second.close();
});

test('a failed write is marked, outlives a restart and can be retried', async ({ page, openApp }) => {
  const user = await openApp({ people: [SELF, MOTHER] });
  await page.route('**/people/*', (route) => route.fulfill({ status: 500 }));
  await button(page, 'Family archive').click();
  await button(page, MOTHER.name).click();
  await renameMother(page, 'Renamed');

  await page.reload();
  await expect(page.getByText('1 change could not be synced')).toBeVisible();
  await button(page, 'Family archive').click();
  await button(page, 'Renamed').click();
  await expect(button(page, 'Not synced')).toBeVisible();
  await expectAccessible(page);
  await page.unrouteAll();
  await button(page, 'Not synced').click();
  await expect(button(page, 'Not synced')).toBeHidden();
  expect((await user.get(`/people/${MOTHER.id}`)).json().name).toBe('Renamed');
});

test('the browser keeps records sealed, and exports them offline', async ({ page, context, openApp }) => {
  const records = Object.fromEntries(
    ['charts', 'notes', 'conversations', 'messages'].map((name) => [name, [sampleRecord(name)]]),
  );
  await openApp({ people: [SELF, MOTHER], records });
  await page.reload();
  await button(page, 'Settings').click();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(MOTHER.birthDate);

  await context.setOffline(true);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export everything').click(),
  ]);
  const exported = accountExportSchema.parse(JSON.parse(await readFile(await download.path(), 'utf8')));
  expect(exported.records).toMatchObject({ ...records, people: expect.arrayContaining([SELF, MOTHER]) });
});
