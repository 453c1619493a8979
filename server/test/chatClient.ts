import { randomUUID } from 'node:crypto';
import type { Session } from '@astrology/contract/account';
import { chatEventSchema, factsOf, type ChatEvent, type ChatRequest } from '@astrology/contract/chat';
import type { Turn } from '@astrology/contract/turn';
import { understandTurn } from '@astrology/guide/understanding';
import { EventSourceParserStream } from 'eventsource-parser/stream';
import type { FastifyInstance } from 'fastify';
import { MOTHER, SELF } from '../../packages/contract/test/family';
import { sampleRecord } from '../../packages/contract/test/sampleRecords';
import { readUser } from '../src/account/users';
import type { ServerContext } from '../src/context';
import { RecordRepository } from '../src/records/RecordRepository';

export const TODAY = '2027-01-06';

export async function* eventsOf(response: Response) {
  if (!response.ok || !response.body) throw new Error(await response.text());
  const events = response.body
    .pipeThrough(new TextDecoderStream())
    .pipeThrough(new EventSourceParserStream());
  for await (const { data } of events) yield chatEventSchema.parse(JSON.parse(data));
}

/** Reads a stream to its end: the last event, with the text of the chunks before it. */
export async function outcomeOf(events: AsyncIterable<ChatEvent>) {
  const all = [];
  for await (const event of events) all.push(event);
  const chunks = all.flatMap((event) => (event.type === 'chunk' ? event.text : []));
  return { ...all.at(-1), chunks, streamed: chunks.join('') };
}

/** Begins a conversation and talks in it over HTTP, the way the app does. */
export async function openChat(
  { app, context }: { app: FastifyInstance; context: ServerContext },
  { session }: { session: Session },
  people = [SELF, MOTHER],
) {
  if (!app.server.listening) await app.listen({ port: 0, host: '127.0.0.1' });
  const headers = { authorization: `Bearer ${session.accessToken}`, 'content-type': 'application/json' };
  const records = new RecordRepository(context.db).of(session.user.id);
  const id = randomUUID();
  for (const person of people) await records.put('people', person);
  await records.put(
    'conversations',
    sampleRecord('conversations', { id, title: 'New', hasWorkingTitle: true, personIds: [] }),
  );

  let previous: Turn | null = null;
  function request(text: string, changes = {}): ChatRequest {
    const turn = (previous = understandTurn({ text, today: TODAY, people, previous }));
    const facts = people.filter((person) => person.isSelf || turn.subjects.includes(person.id)).map(factsOf);
    return {
      id: randomUUID(),
      conversationId: id,
      text,
      turn,
      today: TODAY,
      people: facts,
      focus: null,
      attachment: null,
      ...changes,
    };
  }
  const post = (body: object, path = '/chat') =>
    fetch(app.listeningOrigin + path, { method: 'POST', headers, body: JSON.stringify(body) });
  const send = async (body: object, path = '/chat') => outcomeOf(eventsOf(await post(body, path)));

  return {
    id,
    records,
    request,
    post,
    send,
    ask: (text: string, changes = {}) => send(request(text, changes)),
    messages: () => records.list('messages', { within: id }),
    used: async () => (await readUser(context, { id: session.user.id, timeZone: 'Etc/UTC' })).chatUsedToday,
  };
}
