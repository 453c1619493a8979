import { DAY_MS, HOUR_MS } from '@astrology/engine/civil';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { MOTHER } from '../../../packages/contract/test/family';
import { everyRow } from '../../test/database';
import { call, exchange, postForm, sessionBy } from '../../test/signInFlow';
import { fillAccount } from '../../test/fillAccount';
import { startTestServer } from '../../test/testServer';
import { runUpkeep } from './upkeep';

let server, url, session, rowsWithoutThem;
beforeEach(async () => {
  server = await startTestServer();
  url = await server.listen();
  await fillAccount(server.db, (await server.signIn()).id);
  rowsWithoutThem = await everyRow(server.db);
  session = await sessionBy(url, 'create');
  await fillAccount(server.db, session.user.id);
  await saveMother();
});
afterEach(() => server.close());

const saveMother = () =>
  call(url, 'PUT', '/people/mother?writeId=first', { token: session.accessToken, body: MOTHER });
const deleteAccount = () => call(url, 'DELETE', '/account', { token: session.accessToken });

async function purge() {
  server.clock.advance(30 * DAY_MS - HOUR_MS);
  await Promise.all([runUpkeep(server.context), runUpkeep(server.context)]);
}

test('deletion ends every sign-in, finished or not, and tells other devices why', async () => {
  const { refreshToken } = await sessionBy(url, 'signIn');
  const { grant } = await postForm(url, {});
  expect((await deleteAccount()).status).toBe(204);

  expect((await saveMother()).status).toBe(401);
  expect((await exchange(url, grant)).status).toBe(401);
  expect(await call(url, 'POST', '/auth/refresh', { body: { refreshToken } })).toMatchObject({
    status: 401,
    body: { accountDeleted: true },
  });
});

test('within thirty days every row is gone, and nobody else loses one', async () => {
  await deleteAccount();
  await purge();
  expect(await everyRow(server.db)).toEqual(rowsWithoutThem);
});

test('the same details open a new, empty account that outlives the purge', async () => {
  await deleteAccount();
  const fresh = await sessionBy(url, 'signIn');
  expect((await saveMother()).status).toBe(401);
  expect((await call(url, 'GET', '/changes', { token: fresh.accessToken })).body.changes).toEqual([]);

  await purge();
  expect(JSON.stringify(await everyRow(server.db))).not.toContain(session.user.id);
  expect((await sessionBy(url, 'signIn')).user.id).toBe(fresh.user.id);
});
