import { setImmediate } from 'node:timers/promises';
import { COLLECTION_NAMES, COLLECTIONS } from '@astrology/contract/records';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { sampleRecord } from '../../../packages/contract/test/sampleRecords';
import { startTestServer } from '../../test/testServer';
import { RecordRepository } from './RecordRepository';

let server, user, records;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  user = await server.signIn();
  records = new RecordRepository(server.db).of(user.id);
  for (const name of COLLECTION_NAMES) await records.put(name, sampleRecord(name));
});

const read = async (url) => (await user.get(url)).json();
const person = (changes) => sampleRecord('people', changes);

test.each(COLLECTION_NAMES.filter((name) => COLLECTIONS[name].writer === 'device'))(
  'creates, lists and deletes %s',
  async (name) => {
    const { path } = COLLECTIONS[name];
    const record = sampleRecord(name, { id: 'second' });
    const created = await user.post(path, { ...record, ownerId: 'someone-else' });
    expect(created.statusCode).toBe(201);
    expect(created.json()).toEqual({ ...record, ownerId: user.id, version: expect.any(Number) });
    expect((await read(path)).at(-1)).toEqual(created.json());
    expect((await user.delete(`${path}/second`)).statusCode).toBe(204);
    expect((await user.get(`${path}/second`)).statusCode).toBe(404);
  },
);

test('another account neither sees nor changes anything', async () => {
  const stranger = await server.signIn();
  const before = await read('/changes');
  expect((await stranger.get('/changes')).json().changes).toEqual([]);
  expect((await stranger.post('/notes', sampleRecord('notes'))).json().code).toBe('missingParent');
  for (const name of COLLECTION_NAMES) {
    const url = `${COLLECTIONS[name].path}/${sampleRecord(name).id}`;
    expect((await stranger.get(url)).statusCode).toBe(404);
    expect((await stranger.delete(url)).statusCode).toBe(404);
    await stranger.put(url, sampleRecord(name));
    await stranger.delete(`${url}?writeId=${name}`);
  }
  expect(await read('/changes')).toEqual(before);
});

describe('writes', () => {
  test('an edit of an old version is a conflict', async () => {
    const url = `/people/person?baseVersion=${(await read('/people/person')).version}`;
    expect((await user.put(url, person({ name: 'First' }))).statusCode).toBe(200);
    expect((await user.put(url, person({ name: 'Second' }))).statusCode).toBe(409);
    expect((await user.post('/people', person({ name: 'Third' }))).statusCode).toBe(409);
    expect((await read('/people/person')).name).toBe('First');
  });

  test('a repeat changes nothing, even after a later edit', async () => {
    await user.put('/people/person?writeId=one', person({ name: 'First' }));
    const later = (await user.put('/people/person?writeId=two', person({ name: 'Second' }))).json();
    expect((await user.put('/people/person?writeId=one', person({ name: 'First' }))).json()).toEqual(later);
    expect((await user.post('/people', person({ name: 'Second' }))).json()).toEqual(later);
  });

  test('of several selves sent at once, one is accepted', async () => {
    const replies = await Promise.all(
      [...'abcd'].map((id) => user.post('/people', person({ id, isSelf: true }))),
    );
    expect(replies.map(({ statusCode }) => statusCode).sort()).toEqual([201, 409, 409, 409]);
  });

  test('bad input is refused with its cause', async () => {
    expect((await user.post('/people', { ...person({}), name: ' ' })).json().message).toContain('name');
    expect((await user.put('/people/other', person({}))).json().message).toContain('differ');
    expect((await user.post('/people', { name: 'x'.repeat(300_000) })).statusCode).toBe(413);
    const crowded = { ...sampleRecord('conversations'), personIds: Array(3000).fill('person') };
    expect((await user.post('/conversations', crowded)).statusCode).toBeOneOf([400, 413]);
    expect((await user.put('/messages/message', sampleRecord('messages'))).statusCode).toBe(404);
  });

  test('a full collection takes edits, and a new record once one is deleted', async () => {
    await records.transact(async (writer) => {
      for (let n = 1; n < COLLECTIONS.people.limit; n++) await writer.put('people', person({ id: `p${n}` }));
    });
    expect((await user.post('/people', person({ id: 'extra' }))).json().code).toBe('accountFull');
    expect((await user.put('/people/p1', person({ id: 'p1', name: 'Edited' }))).statusCode).toBe(200);
    await user.delete('/people/p2');
    expect((await user.post('/people', person({ id: 'extra' }))).statusCode).toBe(201);
  });
});

describe('deleting', () => {
  test('a person removes what is about them and unlinks the rest', async () => {
    await user.delete('/people/person');
    for (const path of ['/life-events', '/date-picks', '/compatibility', '/memories'])
      expect(await read(path)).toEqual([]);
    expect(await read('/charts')).toMatchObject([{ personId: null }]);
    expect(await read('/conversations')).toMatchObject([{ personIds: [] }]);
    expect(await read('/messages')).toMatchObject([{ personIds: [], receipt: null }]);
    expect(await read('/notes')).toHaveLength(1);
  });

  test('beats later writes to the record and under it', async () => {
    await user.delete('/people/person');
    expect((await user.put('/people/person', person({}))).statusCode).toBe(410);
    expect((await user.post('/life-events', sampleRecord('lifeEvents', { id: 'late' }))).statusCode).toBe(
      410,
    );
    expect((await user.post('/charts', sampleRecord('charts', { id: 'late' }))).json().personId).toBeNull();
  });

  test('a long conversation removes every message', async () => {
    await records.transact(async (writer) => {
      for (let n = 0; n < 450; n++) await writer.put('messages', sampleRecord('messages', { id: `m${n}` }));
    });
    const latest = await records.list('messages', { within: 'conversation', last: 2 });
    expect(latest.map(({ id }) => id)).toEqual(['m448', 'm449']);
    expect((await user.get('/messages?limit=400')).headers.link).toContain('offset=400');
    await user.delete('/conversations/conversation');
    for (const path of ['/messages', '/readings', '/memories']) expect(await read(path)).toEqual([]);
  });
});

describe('the change feed', () => {
  test('holds only what changed', async () => {
    const { cursor } = await read('/changes');
    await user.delete('/notes/note');
    expect((await read(`/changes?cursor=${cursor}`)).changes).toMatchObject([{ id: 'note', record: null }]);
  });

  test('skips nothing while others write, and comes in bounded pages', async () => {
    const notes = Array.from({ length: 150 }, (_, n) =>
      sampleRecord('notes', { id: `n${n}`, body: '命'.repeat(5000) }),
    );
    let isWriting = true;
    const writing = Promise.all(notes.map((note) => user.post('/notes', note))).then(
      () => (isWriting = false),
    );
    const seen = new Set();
    for (let cursor = 0, isDone = false; !isDone;) {
      await setImmediate();
      const wasWriting = isWriting;
      const page = await read(`/changes?cursor=${cursor}`);
      for (const { id } of page.changes) seen.add(id);
      [cursor, isDone] = [page.cursor, !wasWriting && !page.hasMore];
    }
    await writing;
    expect(notes.filter(({ id }) => !seen.has(id))).toEqual([]);
    expect((await read('/changes')).hasMore).toBe(true);
  });
});
