import { COLLECTIONS, COLLECTION_NAMES } from '@astrology/contract/records';
import { afterAll, describe, expect, test } from 'vitest';
import { SELF } from '../../packages/contract/test/family';
import { sampleRecord } from '../../packages/contract/test/sampleRecords';
import { openChat } from '../test/chatClient';
import { everyRow } from '../test/database';
import { fillAccount } from '../test/fillAccount';
import { compatibilityRequest, readingRequest, rectificationRequest } from '../test/readingRequests';
import { startTestServer } from '../test/testServer';

// The routes come from the server's own table, so a new one is tested without being listed here.
const server = await startTestServer();
afterAll(server.close);
const { paths } = (await server.app.inject('/openapi.json')).json();
const ROUTES = Object.entries(paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, { security }]) => ({
    method: method.toUpperCase(),
    path,
    isPublic: !security,
  })),
);

const SECRET = 'SECRET';
const owner = await server.signIn({ premium: true });
await fillAccount(server.db, owner.id, {
  name: SECRET,
  title: SECRET,
  body: SECRET,
  text: SECRET,
  question: SECRET,
  summary: SECRET,
});
const chat = await openChat(server, owner, [SELF]);
const { question } = await chat.ask(`What am I like? ${SECRET}`);
const [relative, conversation] = [sampleRecord('people'), sampleRecord('conversations')];

/** Valid bodies that name the owner's records. */
const BODIES = {
  '/chat': chat.request('Why?', { id: question.id }),
  '/readings': { ...readingRequest(relative, conversation.id), id: sampleRecord('readings').id },
  '/compatibility': { ...compatibilityRequest(SELF, relative), id: sampleRecord('compatibility').id },
  '/rectifications': { ...rectificationRequest(relative), id: sampleRecord('rectifications').id },
};

function requestTo({ method, path }) {
  const collection = COLLECTION_NAMES.find((name) => path.startsWith(COLLECTIONS[name].path));
  const record = collection ? sampleRecord(collection) : { id: question.id };
  return [
    method,
    path.replace(/\{\w+\}/g, record.id),
    ['POST', 'PUT'].includes(method) ? (BODIES[path] ?? record) : undefined,
  ];
}

const ownersRows = async () =>
  Object.values(await everyRow(server.db))
    .flat()
    .filter((row) => Object.values(row).includes(owner.id));

test('only these routes are public', () => {
  expect(new Set(ROUTES.filter(({ isPublic }) => isPublic).map(({ path }) => path))).toEqual(
    new Set([
      '/health',
      '/openapi.json',
      '/auth/authorize',
      '/auth/session',
      '/auth/refresh',
      '/library/categories',
      '/library/works/{workId}',
    ]),
  );
});

describe.each(ROUTES.filter(({ isPublic }) => !isPublic))('$method $path', (route) => {
  test('refuses a caller with no token', async () => {
    const [method, url, payload] = requestTo(route);
    expect((await server.app.inject({ method, url, payload })).statusCode).toBe(401);
  });

  test('neither serves nor changes another user’s records', async () => {
    const [before, stranger] = [await ownersRows(), await server.signIn({ premium: true })];
    const { statusCode, body } = await stranger.send(...requestTo(route));
    expect(statusCode).toBeLessThan(500);
    expect(body).not.toMatch(new RegExp(`${SECRET}|${owner.id}`));
    if (route.method === 'GET') expect(body).not.toMatch(/"version":/);
    expect(await ownersRows()).toEqual(before);
  });
});

test.each(
  ROUTES.filter(
    ({ method, path }) =>
      method === 'POST' &&
      Object.values(COLLECTIONS).some((each) => each.path === path && each.writer === 'server'),
  ),
)('$method $path refuses a free plan', async (route) => {
  const user = await server.signIn();
  await fillAccount(server.db, user.id);
  expect((await user.send(...requestTo(route))).json().code).toBe('premiumRequired');
});
