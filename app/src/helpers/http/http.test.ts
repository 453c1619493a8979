import { fetch } from 'expo/fetch';
import { z } from 'zod';
import { refusal, scriptBackend } from '../../../test/backend';
import { asGuest, createApi } from './api';
import { asBearer } from './bearer';
import { failureOfResponse } from './failure';
import { createStream } from './stream';

const baseUrl = 'https://backend.test';

async function eventsFrom(authorize = asGuest) {
  const events = [];
  await createStream({ baseUrl, authorize })(
    '/chat',
    {},
    { schema: z.string(), onEvent: (event) => events.push(event) },
  );
  return events;
}

const streamReads = (read) => fetch.mockResolvedValue({ ok: true, body: { getReader: () => ({ read }) } });

afterEach(() => jest.useRealTimers());

test('calls and streams refused together share one refresh, then succeed', async () => {
  const source = {
    tokens: { accessToken: 'old' },
    renew: jest.fn(async () => {
      await new Promise(setImmediate);
      source.tokens = { accessToken: 'new' };
    }),
  };
  const route = ({ headers }) =>
    headers.Authorization === 'Bearer new' ? ['hello'] : refusal(401, { code: 'unauthorized' });
  scriptBackend({ 'GET /people': route, 'POST /chat': route });
  const authorize = asBearer(source, () => 'Asia/Shanghai');

  const [{ data }, events] = await Promise.all([
    createApi({ baseUrl, authorize }).get('/people'),
    eventsFrom(authorize),
  ]);
  expect([data, events]).toEqual([['hello'], ['hello']]);
  expect(source.renew).toHaveBeenCalledTimes(1);
});

test('failures say what went wrong', async () => {
  scriptBackend({ 'POST /chat': () => refusal(402, { code: 'premiumRequired', feature: 'unlimitedChat' }) });
  await expect(eventsFrom()).rejects.toMatchObject({ kind: 'premium', feature: 'unlimitedChat' });
  await expect(createApi({ baseUrl, authorize: asGuest }).get('/people')).rejects.toMatchObject({
    kind: 'offline',
  });
  expect(failureOfResponse(502, '<h1>Bad Gateway</h1>').kind).toBe('server');
});

test('a character split between chunks arrives whole', async () => {
  const chunks = [...Buffer.from(': ping\n\ndata: "日主"\n\n')].map((byte) => Uint8Array.of(byte)).values();
  streamReads(async () => chunks.next());
  expect(await eventsFrom()).toEqual(['日主']);
});

test('a stream silent for fifteen seconds is slow, and is hung up', async () => {
  jest.useFakeTimers();
  streamReads(() => new Promise(() => {}));
  const outcome = eventsFrom().catch(({ kind }) => kind);
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await outcome).toBe('slow');
  expect(fetch.mock.lastCall[1].signal.aborted).toBe(true);
});
