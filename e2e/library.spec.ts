import { sampleRecord } from '../packages/contract/test/sampleRecords';
import { SAMPLE_CATALOGUE, importSamples } from '../server/test/sampleLibrary';
import { expectAccessible } from './support/accessibility';
import { ask, latestReply } from './support/chat';
import { expect, launch, test } from './support/fixtures';
import { openTab, tap, type } from './support/gestures';

test.use({ serverOptions: { catalogue: SAMPLE_CATALOGUE } });

async function openWork(page, query) {
  await openTab(page, 'Library');
  await type(page, 'Search titles', query);
  await tap(page, /chapter|imported/);
}

const longPress = (page, sentence) => page.getByText(sentence, { exact: true }).last().click({ delay: 600 });

test('acceptance 9: a downloaded work opens offline, and Ask AI needs a connection', async ({
  page,
  context,
  server,
  openApp,
}) => {
  await importSamples(server.context);
  await openApp({ premium: true });
  await openWork(page, '四時');
  await tap(page, 'Download for offline reading');
  await expect(page.getByRole('button', { name: 'Remove download' })).toBeVisible();

  await page.reload();
  await context.setOffline(true);
  await openWork(page, 'sishi');
  await tap(page, 'Next chapter');
  await longPress(page, '其□未详。');
  await tap(page, 'Ask AI');
  await expect(page.getByText('Needs connection')).toBeVisible();

  await tap(page, 'Remove download');
  await tap(page.getByRole('dialog'), 'Remove');
  await expect(page.getByRole('button', { name: 'Download for offline reading' })).toBeVisible();
  await tap(page, 'Back');
  await tap(page, /chapter/);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
});

test('a rendering is credited, a highlight records its edition, and the guide speaks of the quote', async ({
  page,
  server,
  openApp,
}) => {
  await importSamples(server.context);
  const user = await openApp({ premium: true });
  await openWork(page, 'stillness');
  await expect(page.getByText(/^Machine-made translation.*samples\/texts.*CC0/)).toBeVisible();
  await expectAccessible(page);

  await longPress(page, '清则见底。');
  await tap(page, 'Highlight');
  await expect
    .poll(async () => (await user.get('/highlights')).json())
    .toMatchObject([{ edition: 'en', chapter: 0, start: 5, end: 10 }]);

  await longPress(page, '清则见底。');
  await tap(page, 'Ask AI');
  await ask(page, 'What does this passage mean?');
  await expect(latestReply(page)).toContainText(/On Stillness.*machine-made rendering.*Still water clears/);
});

test('the Reader reopens at the last chapter and text size', async ({ page, server, openApp }) => {
  await importSamples(server.context);
  await openApp();
  await openWork(page, 'four seasons');
  await expect(page.getByText(/no modern rendering.*CC-CEDICT/)).toBeVisible();
  await tap(page, 'Text size and edition');
  await page.getByRole('radio', { name: '28' }).click();
  await tap(page, 'Close');
  await tap(page, 'Contents');
  await tap(page, '卷二');
  await expect(page.getByRole('heading', { name: '卷二' })).toBeVisible();

  await page.reload();
  await openWork(page, 'four seasons');
  await expect(page.getByText('其□未详。', { exact: true })).toHaveCSS('font-size', '28px');
});

test('a citation opens the Reader at its passage, with our note', async ({ page, server, openApp }) => {
  await importSamples(server.context);
  const citation = {
    workId: 'zhong-yong',
    chapterTitle: '第十五章',
    phrase: '行远必自迩',
    label: 'Mean, 15',
  };
  const question = sampleRecord('messages', { personIds: [], chartIds: [] });
  const details = { followUps: ['a', 'b', 'c'], citations: [citation] };
  const answer = sampleRecord('messages', {
    ...question,
    id: `${question.id}-a`,
    role: 'assistant',
    model: null,
    wasStopped: false,
    details,
  });
  await openApp({
    records: {
      conversations: [sampleRecord('conversations', { personIds: [] })],
      messages: [question, answer],
    },
  });
  await tap(page, /^About Mum/);
  await tap(page, citation.label);
  await expect(page.getByTestId('passage').first()).toContainText('Our note on 行远必自迩 (model-written)');
});

test('a guest browses the catalogue, sees what is not yet imported, and is asked to sign in to read', async ({
  page,
}) => {
  await launch(page);
  await tap(page, 'Browse as a guest');
  await openTab(page, 'Library');
  await tap(page, 'Samples 4 works');
  await tap(page, /^Tending Trees.*Not imported yet/);
  await expect(page.getByRole('button', { name: /^Sign in/ })).toBeVisible();
});
