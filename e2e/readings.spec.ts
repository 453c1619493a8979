import { castBazi } from '@astrology/engine/bazi';
import { failingSystems } from '../server/test/failingSystems';
import { expectAccessible } from './support/accessibility';
import { ask, latestReply, newConversation, send } from './support/chat';
import { MOTHER, SELF, expect, test as base } from './support/fixtures';
import { chooseFromMenu, choosePlace, openTab, tap, type } from './support/gestures';

const NO_HOUR = { birthTime: null, timeSource: 'unknown' };

const test = base.extend({
  failing: [[], { option: true }],
  systems: ({ failing }, use) => use(failingSystems(...failing)),
  serverOptions: ({ systems }, use) => use(systems.options),
});

async function crossCheck(page) {
  await tap(page, 'Multi-system');
  await type(page, 'Question', 'How will my new job go?');
  await choosePlace(page, /^Where you are now/);
  await tap(page, 'Read with five systems');
}

test('acceptance 6: with two systems failing, a synthesis appears and two cards are marked failed', async ({
  page,
  openApp,
  systems,
}) => {
  systems.failing.add('qimen').add('liuyao');
  await openApp({ premium: true });
  await crossCheck(page);
  await expect(page.getByRole('article')).toContainText(
    /Taken together.*leaves out Qi Men Dun Jia and Liu Yao/,
  );
  await expect(page.getByText(/ · Failed$/)).toHaveCount(2);
  await expectAccessible(page);
  await tap(page, /^Da Liu Ren/);
  await expect(page.getByText(/solar offset/)).toBeVisible();
});

test('a failed reading is retried on the same charts, and can then be read offline', async ({
  page,
  context,
  openApp,
  systems,
}) => {
  systems.failing.add('bazi').add('qimen').add('liuyao');
  const user = await openApp({ premium: true });
  await crossCheck(page);
  await expect(page.getByRole('alert')).toContainText('The reading failed');
  systems.failing.clear();
  await tap(page, 'Retry');
  await expect(page.getByRole('article')).toContainText('Taken together');
  expect(systems.asked.slice(5)).toEqual(['bazi', 'qimen', 'liuyao']);
  expect((await user.get('/charts')).json()).toHaveLength(5);

  await tap(page, 'Back');
  await context.setOffline(true);
  await tap(page, 'Multi-system');
  await type(page, 'Question', 'And the move?');
  await tap(page, 'Read with five systems');
  await expect(page.getByRole('alert')).toContainText('Needs connection');
  await tap(page, /^How will my new job go/);
  await expect(page.getByRole('article')).toContainText('Taken together');
});

test('the chat toggle starts a reading, Zi Wei says why it fails, and the chat follows up', async ({
  page,
  openApp,
}) => {
  await openApp({ premium: true, people: [{ ...SELF, ...NO_HOUR }] });
  await newConversation(page);
  await page.getByRole('checkbox', { name: 'Multi-system' }).click();
  await send(page, 'Should I take the new job?');
  await choosePlace(page, /^Where you are now/);
  await tap(page, 'Read with five systems');
  await expect(page.getByRole('group', { name: 'Zi Wei Dou Shu' })).toContainText(/Failed.*birth hour/);

  await tap(page, 'Follow up in chat');
  await ask(page, 'What does Qi Men say?');
  await expect(latestReply(page)).toContainText(/^Qi Men Dun Jia.*palace/i);
});

test('acceptance 7: compatibility shows exactly eight dimensions, each scored 0–100', async ({
  page,
  openApp,
}) => {
  await openApp({ premium: true, people: [SELF, MOTHER] });
  await tap(page, 'Compatibility');
  await tap(page, /^Second person/);
  await tap(page.getByRole('dialog'), /Lan/);
  await tap(page, 'Compare');

  const meters = page.getByRole('meter');
  const names = [
    'Affection',
    'Commitment',
    'Family',
    'Friendship',
    'Work partnership',
    'Communication',
    'Values',
    'Timing',
  ];
  await expect(meters).toHaveText(names.map((name) => new RegExp(`^${name}(\\d\\d?|100)$`)));
  await expectAccessible(page);
});

test('acceptance 10: rectification ranks twelve hours, and Apply sets one until it is undone', async ({
  page,
  openApp,
}) => {
  const user = await openApp({ premium: true, people: [SELF, { ...MOTHER, ...NO_HOUR }] });
  const mother = async () => (await user.get(`/people/${MOTHER.id}`)).json();
  const addEvent = async (kind, year) => {
    await chooseFromMenu(page, 'type', kind);
    await type(page, 'Year', year);
    await tap(page, 'Add event');
    await expect(page.getByText(`${kind} in ${year}`)).toBeVisible();
  };
  await openTab(page, 'Charts');
  await tap(page, 'Rectification');
  await addEvent('Move', '1950');
  await expect(page.getByText('Move in 1950 is before Lan was born in 1962.')).toBeVisible();
  await addEvent('Marriage', '1987');
  await addEvent('Child born', '1992');
  await addEvent('Change of job', '2003');
  await tap(page, 'Rank the hours');
  await expect(page.getByRole('meter')).toHaveCount(12);
  await expectAccessible(page);

  await page
    .getByRole('button', { name: /^Apply/ })
    .first()
    .click();
  await expect.poll(mother).toMatchObject({ timeSource: 'rectified' });
  const [{ candidates }] = (await user.get('/rectifications')).json();
  expect(castBazi(await mother()).pillars.hour[1]).toBe(candidates[0].hour);

  await tap(page, 'Undo');
  await expect.poll(mother).toMatchObject(NO_HOUR);
});

test('acceptance 11: Zi Wei for an unknown hour prompts for rectification', async ({ page, openApp }) => {
  await openApp({ people: [{ ...SELF, ...NO_HOUR }] });
  await tap(page, 'New chart');
  await page.getByRole('radio', { name: 'Zi Wei Dou Shu' }).click();
  await expect(page.getByRole('button', { name: 'Create chart' })).toBeDisabled();
  await tap(page, 'Run rectification');
  await expect(page.getByRole('button', { name: 'Rank the hours' })).toBeVisible();
});
