import { startModelStandIn } from '../../server/test/modelStandIn';
import { composer, latestReply, newConversation, send } from '../support/chat';
import { expect, test as base } from '../support/fixtures';

const test = base.extend({
  dialect: 'ollama',
  model: async ({ dialect }, use) => {
    const model = await startModelStandIn(dialect);
    await use(model);
    model.close();
  },
  serverOptions: ({ model }, use) => use({ env: model.env }),
  call: async ({ page, openApp, model }, use) => {
    await openApp();
    await newConversation(page);
    await send(page, 'What am I like?');
    const call = await model.nextCall();
    call.say('You notice small things. You');
    await expect(page.getByText('You notice small things.')).toBeVisible();
    await use(call);
  },
});

test('Send is disabled while a reply streams, and Stop cancels it upstream', async ({ page, call }) => {
  const sendButton = page.getByRole('button', { name: 'Send' });
  await composer(page).fill('And at work?');
  await expect(sendButton).toBeDisabled();

  await page.getByRole('button', { name: 'Stop' }).click();
  await call.closed;
  await expect(page.getByText('Stopped · Language model: stand-in')).toBeVisible();
  await expect(latestReply(page)).toHaveText('You notice small things.');
  await expect(sendButton).toBeEnabled();
});

test('a reply that breaks off costs nothing, and its retry posts once', async ({ page, call, model }) => {
  call.fail();
  await expect(page.getByRole('alert')).toContainText('The reply broke off');
  await expect(page.getByText('10 left today')).toBeVisible();

  await page.getByRole('button', { name: 'Retry' }).click();
  (await model.nextCall()).refuse(503);
  await expect(page.getByText('Built-in writer')).toBeVisible();
  await expect(page.getByTestId('entry')).toHaveCount(1);
  await expect(page.getByText('9 left today')).toBeVisible();
});

test('Markdown fetches no image, opens no link, and bolds beside Chinese punctuation', async ({
  page,
  context,
  call,
}) => {
  call.say(' rest.\n\n**要点：**静 ![x](/tracker.png) [more](/elsewhere)');
  call.finish();
  await expect(latestReply(page).getByText('要点：', { exact: true })).toHaveCSS('font-weight', '600');
  await expect(page.locator('img[src*="tracker"]')).toHaveCount(0);
  await latestReply(page).getByText('more').click();
  expect(context.pages()).toHaveLength(1);
});
