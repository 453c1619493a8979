import { castBazi } from '@astrology/engine/bazi';
import { expectAccessible } from './support/accessibility';
import { ask, chatRequests, composer, newConversation, replies, send } from './support/chat';
import { MOTHER, SELF, expect, person, test } from './support/fixtures';
import { choosePlace, tap, type } from './support/gestures';

const BO = person({ id: 'bo', name: 'Bo', relationship: 'child', gender: 'male', birthDate: '2016-04-02' });
const AN = person({ id: 'an', name: 'Anya', relationship: 'child', birthDate: '2020-08-19' });
const idsIn = (request) => request.people.map(({ id }) => id);

test('acceptance 3: “my mother” shows her chip and sends her chart, and nobody else’s', async ({
  page,
  openApp,
}) => {
  await openApp({ people: [SELF, MOTHER, BO] });
  await newConversation(page);
  await composer(page).fill('how do I get along with my mother');
  await expect(page.getByRole('group', { name: 'People in this message' })).toContainText('Lan');

  const request = await ask(page, 'how do I get along with my mother?');
  expect(idsIn(request)).toEqual([SELF.id, MOTHER.id]);
  expect(request.people[1].chart).toEqual(castBazi(MOTHER));
  expect(JSON.stringify(request)).not.toMatch(/Hangzhou|120\.16|30\.29|Shanghai/);
  await tap(page.getByTestId('entry'), 'Lan · Mother');
  await expect(page.getByRole('button', { name: 'Ask about Lan' })).toBeVisible();
});

test('acceptance 4: with two children, “my child” asks which before sending', async ({ page, openApp }) => {
  await openApp({ people: [SELF, BO, AN] });
  const requests = chatRequests(page);
  await newConversation(page);
  await send(page, 'my child');
  const question = page.getByRole('dialog');
  await expect(question).toContainText(/Who do you mean.*Bo.*Anya.*All of them/);
  await expectAccessible(page);
  expect(requests).toEqual([]);

  await tap(question, /Anya/);
  await expect(replies(page)).toHaveCount(1);
  await ask(page, 'How does my child learn best?');
  expect(requests.map(idsIn)).toEqual([
    [SELF.id, AN.id],
    [SELF.id, AN.id],
  ]);
  await expect(page.getByText('8 left today')).toBeVisible();
});

test('a missing relative is added on the way, and one who is skipped is not offered again', async ({
  page,
  openApp,
}) => {
  await openApp();
  await newConversation(page);
  await send(page, 'What is my father like?');
  await tap(page, 'Add this person');
  await expect(page.getByRole('radio', { name: 'Male', exact: true })).toBeChecked();
  await type(page, /^Name$/, 'Jun');
  await type(page, 'Birth date', '1960-01-20');
  await type(page, 'Birth time', '05:40');
  await choosePlace(page, /^Birth place/);
  await tap(page, 'Save');
  await expect(composer(page)).toHaveValue('What is my father like?');
  expect((await ask(page, 'What is my father like?')).people[1]).toMatchObject({
    name: 'Jun',
    relationship: 'father',
  });

  await send(page, 'Why do I argue with my sister?');
  await tap(page, 'Send without them');
  await expect(replies(page)).toHaveCount(2);
  expect(idsIn(await ask(page, 'How do I talk to my sister?'))).toEqual([SELF.id]);
});

test('@ picks a person, an edited birth is used at once, and a deleted person never again', async ({
  page,
  openApp,
}) => {
  await openApp({ people: [SELF, MOTHER] });
  await newConversation(page);
  await composer(page).pressSequentially('@');
  await tap(page.getByRole('dialog'), /Lan/);
  await expect(composer(page)).toHaveValue(/Lan/);
  await ask(page, 'What is Lan like?');

  const openPerson = () => tap(page.getByTestId('entry').first(), 'Lan · Mother');
  await openPerson();
  await tap(page, 'Edit');
  await type(page, 'Birth date', '1963-07-01');
  await tap(page, 'Save');
  await expect(page.getByRole('button', { name: 'Ask about Lan' })).toBeVisible();
  await tap(page, 'Back');
  expect((await ask(page, 'And next year?')).people[1].chart.pillars.year).toBe('癸卯');

  await openPerson();
  await tap(page, 'Delete this person');
  await tap(page.getByRole('dialog'), 'Delete');
  expect(idsIn(await ask(page, 'Why?'))).toEqual([SELF.id]);
});
