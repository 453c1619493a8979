import { randomUUID } from 'node:crypto';
import { personFactsSchema } from '@astrology/contract/bazi';
import { chatEventSchema } from '@astrology/contract/chat';
import { castBazi } from '@astrology/engine/bazi';
import { understandTurn } from '@astrology/guide/understanding';
import { EventSourceParserStream } from 'eventsource-parser/stream';
import { MOTHER, SELF } from '../../packages/contract/test/family';
import { RecordRepository } from '../src/records/RecordRepository';

export const TODAY = '2027-01-06';

export async function* eventsOf(response) {
  const events = response.body
    .pipeThrough(new TextDecoderStream())
    .pipeThrough(new EventSourceParserStream());
  for await (const { data } of events) yield chatEventSchema.parse(JSON.parse(data));
}

/** Reads a stream to its end: the last event, with the text of the chunks before it. */
export async function outcomeOf(events) {
  const all = [];
  for await (const event of events) all.push(event);
  const chunks = all.filter(({ type }) => type === 'chunk').map(({ text }) => text);
  return { ...all.at(-1), chunks, streamed: chunks.join('') };
}

/** Begins a conversation and talks in it over HTTP, the way the app does. */
export async function openChat(server, user, people = [SELF, MOTHER]) {
  const origin = server.app.server.listening ? server.app.listeningOrigin : await server.listen();
  const records = new RecordRepository(server.db).of(user.id);
  const [id, at] = [randomUUID(), new Date().toISOString()];
  for (const person of people) await records.put('people', person);
  await records.put('conversations', {
    id,
    title: 'New',
    hasWorkingTitle: true,
    mode: 'normal',
    createdAt: at,
    updatedAt: at,
  });

  let previous = null;
  const chat = {
    id,
    records,
    request(text, changes = {}) {
      const turn = understandTurn({ text, today: TODAY, people, previous });
      const facts = people
        .filter((person) => person.isSelf || turn.subjects.includes(person.id))
        .map((person) => personFactsSchema.parse({ ...person, chart: castBazi(person) }));
      previous = turn;
      return { id: randomUUID(), conversationId: id, text, turn, today: TODAY, people: facts, ...changes };
    },
    post: (body, path = '/chat') =>
      fetch(origin + path, {
        method: 'POST',
        headers: { ...user.headers, 'content-type': 'application/json' },
        body: JSON.stringify(body),
      }),
    send: async (body, path = '/chat') => outcomeOf(eventsOf(await chat.post(body, path))),
    ask: (text, changes = {}) => chat.send(chat.request(text, changes)),
    messages: () => records.list('messages', { within: id }),
    used: async () => (await user.get('/account')).json().chatUsedToday,
  };
  return chat;
}
