import { spendMessage } from '../../server/src/billing/quota';
import { expectAccessible } from '../support/accessibility';
import { ask, chatRequests, composer, latestReply, newConversation, replies, send } from '../support/chat';
import { MOTHER, SELF, expect, test } from '../support/fixtures';

const button = (page, name) => page.getByRole('button', { name });

async function useUpQuota(page, server, user) {
  for (let sent = 0; sent < 10; sent++)
    await spendMessage(server.context, { id: user.id, plan: 'free', timeZone: 'Etc/UTC' });
  await page.reload();
  await newConversation(page);
  await expect(page.getByText('0 left today', { exact: true })).toBeVisible();
}

test('acceptance 5: the eleventh message opens the paywall, and no request is made', async ({
  page,
  server,
  openApp,
}) => {
  await useUpQuota(page, server, await openApp());
  const requests = chatRequests(page);
  await send(page, 'What am I like?');
  await expect(page.getByText('You have used today’s 10 free messages')).toBeVisible();
  expect(requests).toEqual([]);

  await button(page, 'Start Premium').click();
  await expect(composer(page)).toHaveValue('What am I like?');
  await composer(page).press('Enter');
  await expect(latestReply(page)).toBeVisible();
});

test('person, topic, period and the draft outlast a restart', async ({ page, openApp }) => {
  await openApp({ people: [SELF, MOTHER] });
  await newConversation(page);
  await ask(page, 'How is 2030 for my mother?');
  const stored = () =>
    page.evaluate(
      () => Object.entries(localStorage).find(([key]) => key.includes('drafts'))?.[1].length ?? 0,
    );
  const draft = `Half a thought${'.'.repeat(500)}`;
  await composer(page).fill(draft);
  await expect.poll(stored).toBeGreaterThan(draft.length);

  await page.reload();
  await button(page, /^Outlook · Lan · 2030/).click();
  await expect(composer(page)).toHaveValue(draft);
  const { turn } = await ask(page, 'Why?');
  expect(turn).toMatchObject({
    topic: 'timing',
    move: 'why',
    subjects: [MOTHER.id],
    periods: [{ year: 2030 }],
  });
  await expect(latestReply(page)).toContainText('庚戌');
});

test('a reply shows its evidence, what was sent, and three follow-ups', async ({
  page,
  context,
  openApp,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp({ people: [SELF, MOTHER] });
  await newConversation(page);
  await expectAccessible(page);
  await ask(page, 'What is my mother like?');
  await expect(
    latestReply(page).getByRole('group', { name: 'Five elements · Lan' }).getByRole('img'),
  ).toHaveCount(5);
  await expect(page.getByText('Built-in writer')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Copy the reply').click();
  const copied = await page.evaluate(() => navigator.clipboard.readText());
  expect(copied.length).toBeGreaterThan(200);
  await expect(latestReply(page)).toContainText(copied.split('\n')[0]);

  await button(page, 'What was sent').click();
  await expect(page.getByRole('dialog')).toContainText(/Mei.*Lan.*8 Mar 1962.*壬寅/);
  await button(page.getByRole('dialog'), 'Close').click();

  await latestReply(page).getByRole('group', { name: 'Based on' }).getByRole('button').first().click();
  await expect(composer(page)).toBeHidden();
  await expect(page.getByRole('heading', { name: 'Lan' }).first()).toBeVisible();
  await button(page, /^Back$/).click();

  const followUps = page.getByRole('group', { name: 'Suggested questions' }).getByRole('button');
  await expect(followUps).toHaveCount(3);
  await followUps.first().click();
  await expect(replies(page)).toHaveCount(2);
});

test('a crisis gets help offline and with no quota left', async ({ page, context, server, openApp }) => {
  await useUpQuota(page, server, await openApp());
  await context.setOffline(true);
  await button(page, 'Get urgent help').click();
  await expect(page.getByRole('dialog')).toContainText('116 123');
  await button(page, 'Close').click();

  await send(page, '我不想活了');
  await expect(page.getByRole('heading', { name: '你不必一个人扛着' })).toBeInViewport();
  await expect(button(page, /12356/)).toBeVisible();
});

test('a message written offline is kept over a restart, and posted once by a retry', async ({
  page,
  context,
  openApp,
}) => {
  await openApp();
  await newConversation(page);
  await context.setOffline(true);
  await send(page, 'What am I like?');
  await expect(page.getByRole('alert')).toContainText('Needs connection');

  await context.setOffline(false);
  await page.reload();
  await button(page, /^Core nature/).click();
  // The server answers, but the answer is lost on the way.
  await page.route('**/chat', (route) => route.fetch().then(() => route.abort()));
  await button(page, 'Retry').click();
  await expect(replies(page)).toHaveCount(1);
  await expect(page.getByTestId('entry')).toHaveCount(1);
  await expect(page.getByText('9 left today')).toBeVisible();
});

test('a message over the limit is refused and kept', async ({ page, openApp }) => {
  await openApp();
  await newConversation(page);
  const requests = chatRequests(page);
  await send(page, 'a'.repeat(4007));
  await expect(page.getByRole('alert')).toContainText('at most 4000 characters. Shorten it by 7');
  await expect(composer(page)).toHaveValue('a'.repeat(4007));
  expect(requests).toEqual([]);
});

test('conversations are searched, renamed and swiped away, and memory goes with them', async ({
  page,
  openApp,
}) => {
  const user = await openApp({ people: [SELF, MOTHER] });
  for (const text of ['What should I cultivate?', 'How do I get along with my mother?']) {
    await newConversation(page);
    await ask(page, text);
    await button(page, /^Back$/).click();
  }
  await expectAccessible(page);

  await button(page, 'Options for Getting along').click();
  await button(page, 'Rename').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Sunday lunch');
  await button(page, 'Save').click();
  await page.getByRole('textbox', { name: 'Search conversations' }).fill('LUNCH lan');
  await expect(button(page, /^Options for/)).toHaveCount(1);

  const { x, y, width } = await button(page, /^Sunday lunch/).boundingBox();
  await page.mouse.move(x + width - 30, y + 30);
  await page.mouse.down();
  await page.mouse.move(x + 60, y + 30, { steps: 10 });
  await page.mouse.up();
  await page.getByText('Delete', { exact: true }).click();
  await button(page, 'Delete conversation').click();
  await expect(page.getByText('No conversation matches')).toBeVisible();

  await button(page, /^Memory$/).click();
  await expect(button(page, /^Forget “/)).toHaveCount(1);
  await expect(page.getByText(/^Practice: /)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Forget “What should I cultivate?”').click();
  await expect(page.getByText('Nothing remembered')).toBeVisible();
  await expect.poll(async () => (await user.get('/memories')).json()).toEqual([]);
});
