import { DAY_MS, HOUR_MS, MINUTE_MS } from '@astrology/engine/civil';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../../test/testServer';
import { openSession } from './sessions';

let server, user;
beforeEach(async () => {
  server = await startTestServer();
  user = await server.signIn();
});
afterEach(() => server.close());

const refresh = ({ refreshToken }) =>
  server.app.inject({ method: 'POST', url: '/auth/refresh', payload: { refreshToken } });
const statusWith = async ({ accessToken }) =>
  (await server.app.inject({ url: '/account', headers: { authorization: `Bearer ${accessToken}` } }))
    .statusCode;

test('an access token lasts an hour, and a refresh gives a new pair', async () => {
  server.clock.advance(HOUR_MS);
  expect(await statusWith(user.session)).toBe(401);
  const next = (await refresh(user.session)).json();
  expect(next.refreshToken).not.toBe(user.session.refreshToken);
  expect(await statusWith(next)).toBe(200);
});

test('the old pair ends a minute after the new one is first used', async () => {
  await statusWith((await refresh(user.session)).json());
  expect((await refresh(user.session)).statusCode).toBe(200);
  server.clock.advance(MINUTE_MS);
  expect((await refresh(user.session)).statusCode).toBe(401);
  expect(await statusWith(user.session)).toBe(401);
});

test('a lost reply signs nobody out, even if the device then stays offline', async () => {
  await refresh(user.session);
  server.clock.advance(7 * DAY_MS);
  expect((await refresh(user.session)).statusCode).toBe(200);
});

test('a sign-in unused for ninety days ends', async () => {
  server.clock.advance(90 * DAY_MS);
  expect((await refresh(user.session)).statusCode).toBe(401);
});

test('signing out ends every token of that sign-in, and no other', async () => {
  const otherDevice = await openSession(server.context, user.id);
  const next = (await refresh(user.session)).json();
  await user.delete('/auth/session');
  expect((await refresh(user.session)).statusCode).toBe(401);
  expect(await statusWith(next)).toBe(401);
  expect(await statusWith(otherDevice)).toBe(200);
});
