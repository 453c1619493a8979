import { readFileSync } from 'node:fs';
import { castBazi } from '@astrology/engine/bazi';
import { judgeRange, participantOf, rankDays } from '@astrology/engine/dates';
import ICAL from 'ical.js';
import { expectAccessible } from './support/accessibility';
import { ask, composer, latestReply, newConversation } from './support/chat';
import { MOTHER, SELF, expect, launch, person, test } from './support/fixtures';
import { chooseFromMenu, choosePlace, openTab, tap, type } from './support/gestures';

const PARTNER = person({
  id: 'partner',
  name: 'Kai; Jr, "K"',
  relationship: 'partner',
  gender: 'male',
  birthDate: '1990-02-14',
});
const SPRING = { from: '2040-03-01', to: '2040-05-29' };

// Far from China and from Greenwich, where a date read in the device's zone would slip.
test.use({ timezoneId: 'Pacific/Pago_Pago' });

async function searchForWedding(page) {
  await tap(page, 'Pick a date');
  await chooseFromMenu(page, 'purpose', 'Wedding');
  await type(page, 'First day', SPRING.from);
  await type(page, 'Last day', SPRING.to);
  await choosePlace(page, /^Where it happens/);
}

test('a wedding for two is ranked, saved and exported offline', async ({ page, context, openApp }) => {
  const user = await openApp({ people: [SELF, PARTNER], premium: true });
  await searchForWedding(page);
  await context.setOffline(true);
  await tap(page, `Add ${PARTNER.name}`);
  await tap(page, 'Find dates');

  const ranked = rankDays(
    judgeRange(
      SPRING,
      'wedding',
      [SELF, PARTNER].map((each) => participantOf(each.id, castBazi(each))),
    ),
  );
  await expect(page.getByText(`Recommended: ${ranked.length} of 90 days`)).toBeVisible();
  await expectAccessible(page);

  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'Export to a calendar')]);
  const calendar = new ICAL.Component(ICAL.parse(readFileSync(await download.path(), 'utf8')));
  const [best] = calendar.getAllSubcomponents('vevent').map((each) => new ICAL.Event(each));
  expect([best.startDate.toString(), best.summary]).toEqual([
    ranked[0].date,
    expect.stringContaining(PARTNER.name),
  ]);

  await openTab(page, 'Heat map');
  await page.getByRole('button', { name: /Avoid/ }).first().click();
  await expect(page.getByRole('dialog')).toContainText('What rules it out');
  await tap(page.getByRole('dialog'), 'Close');

  await tap(page, 'Save picks');
  await context.setOffline(false);
  await expect
    .poll(async () => (await user.get('/date-picks')).json()[0]?.results[0].date)
    .toBe(ranked[0].date);
});

test('on the free plan a reversed range names its cause, and more than a week opens the paywall', async ({
  page,
  openApp,
}) => {
  await openApp();
  await searchForWedding(page);
  const search = async (to) => {
    await type(page, 'Last day', to);
    await tap(page, 'Find dates');
  };
  await search('2040-02-20');
  await expect(page.getByText('The last day is before the first.')).toBeVisible();
  await search('2040-03-08');
  await expect(page.getByText(/No payment is taken/i)).toBeVisible();
  await tap(page, 'Back');
  await search('2040-03-07');
  await expect(page.getByText(/of 7 days/)).toBeVisible();
});

test('the chat picks a day for my mother, and follows up on it', async ({ page, openApp }) => {
  await openApp({ people: [SELF, MOTHER], premium: true });
  await newConversation(page);
  const { attachment } = await ask(page, 'a good day for my mother to move in March 2040?');
  const [best] = rankDays(
    judgeRange({ from: '2040-03-01', to: '2040-03-31' }, 'moving', [
      participantOf(MOTHER.id, castBazi(MOTHER)),
    ]),
  );
  expect(attachment.facts.purpose).toBe('moving');
  await expect(latestReply(page)).toContainText(`${Number(best.date.slice(8))} March 2040`);

  await ask(page, 'Why the 12th?');
  await expect(latestReply(page)).toContainText('Monday 12 March 2040');
  expect((await ask(page, 'only weekends')).turn.dates.weekdays.sort()).toEqual([0, 6]);
  expect((await ask(page, 'what about April?')).turn.dates.range).toEqual({
    from: '2040-04-01',
    to: '2040-04-30',
  });
});

test('the chat keeps to the free plan’s week, and never guesses a purpose', async ({ page, openApp }) => {
  await openApp();
  await newConversation(page);
  await ask(page, 'Pick me a good day in March 2040');
  await expect(latestReply(page)).toContainText(/wedding/i);
  await composer(page).fill('for a wedding');
  await tap(page, 'Send');
  await expect(page.getByText(/No payment is taken/i)).toBeVisible();
});

test('a guest opens the calendar and a day’s page', async ({ page }) => {
  await launch(page);
  await tap(page, 'Browse as a guest');
  await openTab(page, 'Calendar');
  await tap(page, /Jump to a date/);
  await type(page, 'Date', '2033年12月22日');
  await tap(page, 'Show this day');
  await expect(page.getByText(/leap/i).filter({ visible: true }).first()).toBeVisible();
  await expectAccessible(page);
});
