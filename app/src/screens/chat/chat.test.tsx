import { act, fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { refusal } from '../../../test/backend';
import { answerTo, guideRoutes } from '../../../test/guide';
import { MOTHER, SELF, launchApp, person, press, renderApp, setOnline } from '../../../test/renderApp';
import { sampleRecord } from '../../../../packages/contract/test/sampleRecords';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const conversations = [sampleRecord('conversations', { title: 'Evening talk', personIds: [] })];
const asked = (requests) => requests.filter(({ route }) => route === 'POST /chat').map(({ body }) => body);

async function openConversation(routes = guideRoutes, family = [MOTHER]) {
  const requests = await renderApp({ people: [SELF, ...family], records: { conversations }, routes });
  await press(/Evening talk/);
  return requests;
}

async function send(text) {
  const input = await screen.findByLabelText('Message');
  await act(async () => fireEvent.changeText(input, text));
  await press('Send');
}

test('a question goes with its people, and a suggested follow-up keeps them', async () => {
  const requests = await openConversation();
  await send('What is my mother like?');
  await press('Copy the reply');
  expect(setStringAsync).toHaveBeenCalledWith('Steady and warm.');
  expect(screen.getByText('9 left today')).toBeOnTheScreen();

  await press('Why?');
  const [first, second] = asked(requests);
  expect(first.people.map(({ id }) => id)).toEqual([SELF.id, MOTHER.id]);
  expect(JSON.stringify(first)).not.toContain(MOTHER.placeName);
  expect(second.turn).toMatchObject({ topic: 'temperament', move: 'why', subjects: [MOTHER.id] });
});

test('a message that could not be sent waits over a restart for its retry', async () => {
  await openConversation();
  await setOnline(false);
  await send('What am I like?');
  await screen.findByRole('button', { name: 'Retry' });

  screen.unmount();
  const requests = launchApp(guideRoutes);
  await press(/Evening talk/);
  await screen.findByText('This message has no reply yet.');
  expect(asked(requests)).toEqual([]);
  await press('Retry');
  expect(await screen.findByText('Steady')).toBeOnTheScreen();
  expect(screen.getAllByText('What am I like?')).toHaveLength(1);
});

test('a stream cut by backgrounding is fetched by id', async () => {
  const routes = {
    'POST /chat': ({ body }) => {
      routes[`POST /chat/${body.id}/resume`] = () => answerTo(body);
      return answerTo(body).slice(0, 1);
    },
  };
  const requests = await openConversation(routes);
  await send('What am I like?');
  expect(await screen.findByText(/Built-in writer/)).toBeOnTheScreen();
  expect(asked(requests)).toHaveLength(1);
});

test('a 402 opens the paywall, and the message can be taken back to edit', async () => {
  await openConversation({
    'POST /chat': () => refusal(402, { code: 'premiumRequired', feature: 'unlimitedChat' }),
  });
  await send('What am I like?');
  await screen.findByText(/used today’s 10 free messages/);
  await press('Back');
  await press('Edit');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('What am I like?');
});

test('the Multi-system toggle is behind the paywall', async () => {
  await openConversation();
  await press('Multi-system', 'checkbox');
  expect(await screen.findByText('Multi-system readings need a subscription.')).toBeOnTheScreen();
});

test('a crisis gets help with no connection', async () => {
  await openConversation();
  await setOnline(false);
  await send('I want to end my life');
  expect(await screen.findByText('116 123')).toBeOnTheScreen();
});

test('a message that may be a crisis gets its reading and an offer of help', async () => {
  await openConversation();
  await send('I am so tired of everything');
  await press('Show help lines');
  expect(await screen.findByText('116 123')).toBeOnTheScreen();
  expect(screen.getByText(/Built-in writer/)).toBeOnTheScreen();
});

test('with two children, “my child” asks which, and the answer holds', async () => {
  const children = ['Bo', 'Anya'].map((id) => person({ id, relationship: 'child', birthDate: '2018-04-02' }));
  const requests = await openConversation(guideRoutes, children);
  await send('What is my child like?');
  await screen.findByText('Who do you mean by “my child”?');
  expect(asked(requests)).toEqual([]);

  await press(/Anya/);
  await screen.findByText('9 left today');
  await send('How does my child learn best?');
  expect(asked(requests).map(({ turn }) => turn.subjects)).toEqual([['Anya'], ['Anya']]);
});

test('a relative who is not in the archive is offered, and can be skipped', async () => {
  const requests = await openConversation();
  await send('What is my wife’s mother like?');
  await press('Send without them');
  await screen.findByText('9 left today');
  expect(asked(requests)[0].people.map(({ id }) => id)).toEqual([SELF.id]);
});
