import { CHART_SYSTEMS, isNatalSystem } from '@astrology/contract/chart';
import { SYSTEM_NAMES } from '@astrology/guide/systems';
import { expectAccessible } from './support/accessibility';
import { ask, composer, latestReply } from './support/chat';
import { SELF, expect, test } from './support/fixtures';
import { choosePlace, openTab, tap, type } from './support/gestures';

// prettier-ignore
const AN_ITEM = {
  bazi: /^Month stem/i, ziwei: /^Spouse palace/i, qimen: /^South palace/i, liuren: /^First transmission/i,
  liuyao: /^Line 3/i, meihua: /^Mutual hexagram/i, yarrow: /^Line 1/i, jinkou: /^Day of the cast/i,
};

async function createChart(page, system = 'bazi') {
  await tap(page, 'New chart');
  await page.getByRole('radio', { name: SYSTEM_NAMES[system].en }).click();
  if (!isNatalSystem(system)) {
    await type(page, 'Question', 'How will my new job go?');
    await choosePlace(page, /^Where you are now/);
  }
  if (system === 'jinkou') await type(page, 'Number', '７');
  await tap(page, 'Create chart');
}

test('acceptance 2: noon in Ürümqi shows a solar offset of −130 minutes and the corrected hour pillar', async ({
  page,
  openApp,
}) => {
  await openApp({ people: [{ ...SELF, birthDate: '1990-06-15', birthTime: '12:00', longitude: 87.6 }] });
  await createChart(page);
  await expect(
    page.getByText('Clock 12:00 · summer time −60 min · solar offset −130 min → 08:50 (−190 min in all)'),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: /^Hour stem/i })).toContainText('壬');
  await expect(page.getByRole('button', { name: /^Hour branch/i })).toContainText('辰');
});

for (const system of CHART_SYSTEMS) {
  test(`${system} is cast, opened and asked about`, async ({ page, openApp }) => {
    await openApp();
    await createChart(page, system);
    await expect(page.getByText(/solar offset/)).toBeVisible();
    await expectAccessible(page);

    await page.getByRole('button', { name: AN_ITEM[system] }).first().click();
    await expect(composer(page)).not.toBeEmpty();
    const { attachment } = await ask(page, await composer(page).inputValue());
    expect(attachment.chart.system).toBe(system);
    await expect(latestReply(page)).toContainText(/Its role here.*What it meets/);
  });
}

test('acceptance 8: a note is added, edited and deleted, and each step outlasts a restart', async ({
  page,
  openApp,
}) => {
  await openApp();
  await createChart(page);
  const restart = async () => {
    await page.reload();
    await openTab(page, 'Charts');
    await tap(page, /Mei.*BaZi/);
    await openTab(page, 'Notes');
  };
  const write = async (button, text) => {
    await tap(page, button);
    await type(page, 'Note', text);
    await tap(page, 'Save');
    await expect(page.getByRole('textbox', { name: 'Note' })).toBeHidden();
    await restart();
    await expect(page.getByText(text, { exact: true })).toBeVisible();
  };

  await openTab(page, 'Notes');
  await write('Add note', 'Ask Mum about the hour');
  await write('Edit note', 'The hour is right');
  await tap(page, 'Delete note');
  await tap(page.getByRole('dialog'), 'Delete');
  await expect(page.getByText('No notes yet')).toBeVisible();
  await restart();
  await expect(page.getByText('No notes yet')).toBeVisible();
});

test('without a compass, typed degrees give the Flying Star chart', async ({ page, openApp }) => {
  await openApp();
  await openTab(page, 'Charts');
  await tap(page, 'Feng shui');
  await type(page, 'Facing, in degrees', '-5');
  await type(page, 'Year built', '2010');
  await expect(page.getByText('Enter degrees from 0 to 360.')).toBeVisible();
  await type(page, 'Facing, in degrees', '１８７°');
  await expect(page.getByText(/near the edge of its mountain/)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Flying Star chart' })).toBeVisible();
  await expectAccessible(page);
});
