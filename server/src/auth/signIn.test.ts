import { MINUTE_MS } from '@astrology/engine/civil';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { everyRow } from '../../test/database';
import { DETAILS, call, exchange, pagePath, postForm, sessionBy } from '../../test/signInFlow';
import { startTestServer } from '../../test/testServer';

const EXPO_GO = 'exp://192.168.1.5:8081/--/signed-in';
const env = { PUBLIC_URL: 'https://stars.example', EXTRA_REDIRECT_URIS: EXPO_GO };

let server, url;
beforeEach(async () => {
  server = await startTestServer({ env });
  url = await server.listen();
});
afterEach(() => server.close());

describe('the form', () => {
  test('opens the same account however the email is typed', async () => {
    const created = await sessionBy(url, 'create');
    const again = await sessionBy(url, 'signIn', { ...DETAILS, email: ' Ｍei＠Example。com ' });
    expect(created.user).toMatchObject({ email: DETAILS.email, plan: 'free' });
    expect(again.user.id).toBe(created.user.id);
  });

  test.each([
    ['create', { email: 'mei' }, 'Enter an email address'],
    ['create', { email: 'new@example.com', password: 'short' }, '8 to 200 characters'],
    ['create', {}, 'already registered'],
    ['signIn', { password: '' }, 'Enter your password'],
    ['signIn', { password: 'not the one' }, 'email or password is wrong'],
    ['signIn', { email: 'nobody@example.com' }, 'email or password is wrong'],
    ['recover', { recoveryCode: '' }, 'does not belong'],
  ])('%s with %j names the cause and keeps the email', async (mode, typed, message) => {
    await postForm(url, { mode: 'create' });
    const form = { ...DETAILS, ...typed };
    const { status, html } = await postForm(url, { mode }, form);
    expect(status).toBe(400);
    expect(html).toContain(message);
    expect(html).toContain(`value="${form.email}"`);
  });

  test('shows typed markup as text', async () => {
    const { html } = await postForm(url, { state: '"><b>' }, { email: '"><b>mei', password: 'x' });
    expect(html).toContain('&quot;&gt;&lt;b&gt;mei');
    expect(html).not.toContain('<b>');
  });

  test('a recovery code sets a new password once, and ends earlier sign-ins', async () => {
    const { grant, recoveryCode } = await postForm(url, { mode: 'create' });
    const before = (await exchange(url, grant)).body;
    const form = {
      ...DETAILS,
      password: 'a new password',
      recoveryCode: recoveryCode.toLowerCase().replaceAll('-', ' '),
    };

    expect((await sessionBy(url, 'recover', form)).user.id).toBe(before.user.id);
    expect((await call(url, 'GET', '/account', { token: before.accessToken })).status).toBe(401);
    expect((await postForm(url, { mode: 'recover' }, form)).status).toBe(400);
    expect((await postForm(url, {}, DETAILS)).status).toBe(400);
    expect((await postForm(url, {}, form)).status).toBe(303);
  });

  test('ten wrong passwords lock an email for fifteen minutes', async () => {
    await postForm(url, { mode: 'create' });
    await Promise.all(Array.from({ length: 10 }, () => postForm(url, {}, { ...DETAILS, password: 'wrong' })));
    expect((await postForm(url, {})).status).toBe(429);
    server.clock.advance(15 * MINUTE_MS);
    expect((await postForm(url, {})).status).toBe(303);
  });

  test('one address may post thirty times a minute', async () => {
    const posts = await Promise.all(
      Array.from({ length: 32 }, () => postForm(url, {}, { email: '', password: '' })),
    );
    expect(posts.filter(({ status }) => status === 429)).toHaveLength(2);
  });
});

describe('the link', () => {
  test.each([
    [200, EXPO_GO, 'localhost'],
    [200, 'https://stars.example/signed-in', 'stars.example'],
    [200, 'http://localhost:3000/signed-in', 'localhost:3000'],
    [400, 'http://localhost:4000/signed-in', 'localhost:3000'],
    [400, 'http://other.example/signed-in', 'other.example'],
    [400, 'https://stars.example/signed-in/elsewhere', 'stars.example'],
  ])('answers %i for a return to %s', async (status, redirect_uri, host) => {
    expect((await server.app.inject({ url: pagePath({ redirect_uri }), headers: { host } })).statusCode).toBe(
      status,
    );
  });

  test.each([
    { redirect_uri: 'https://other.example/signed-in' },
    { code_challenge: '' },
    { code_challenge_method: 'plain' },
  ])('makes no account with %j', async (query) => {
    expect((await postForm(url, { mode: 'create', ...query })).status).toBe(400);
    expect((await everyRow(server.db)).credentials).toEqual([]);
  });
});

describe('the code', () => {
  test('works once', async () => {
    const { grant } = await postForm(url, { mode: 'create' });
    const replies = await Promise.all([exchange(url, grant), exchange(url, grant)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 401]);
  });

  test.each([{ codeVerifier: 'w'.repeat(43) }, { redirectUri: EXPO_GO }])(
    'is refused with %j',
    async (change) => {
      const { grant } = await postForm(url, { mode: 'create' });
      expect((await exchange(url, { ...grant, ...change })).status).toBe(401);
    },
  );

  test('expires after ten minutes', async () => {
    const { grant } = await postForm(url, { mode: 'create' });
    server.clock.advance(11 * MINUTE_MS);
    expect((await exchange(url, grant)).status).toBe(401);
  });
});

test('the database holds no secret in the clear', async () => {
  const { grant, recoveryCode } = await postForm(url, { mode: 'create' });
  const { accessToken, refreshToken } = await sessionBy(url, 'signIn');
  const stored = JSON.stringify(await everyRow(server.db));
  expect(stored).toContain(DETAILS.email);
  for (const secret of [DETAILS.password, recoveryCode, grant.code, accessToken, refreshToken])
    expect(stored).not.toContain(secret);
});
