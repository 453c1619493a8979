import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { MOTHER } from '../../packages/contract/test/family';
import { DETAILS, call, exchange, postForm } from '../test/signInFlow';
import { startTestServer } from '../test/testServer';
import { readSettings } from './settings';

async function start(options = {}) {
  const server = await startTestServer(options);
  onTestFinished(server.close);
  return server;
}

test('settings default to loopback, skip empty values and name a wrong one', () => {
  expect(readSettings({ PORT: ' 8080 ', DATABASE_URL: '' })).toMatchObject({ HOST: '127.0.0.1', PORT: 8080 });
  expect(() => readSettings({ PORT: 'eighty' })).toThrow(/PORT/);
  expect(() => readSettings({ GUIDE_MODEL_URL: 'localhost:11434' })).toThrow(/http:\/\//);
});

test('serves the web build compressed, and caches only files named by their content', async () => {
  const webRoot = mkdtempSync(join(tmpdir(), '.web-'));
  onTestFinished(() => rmSync(webRoot, { recursive: true }));
  const bundle = `index-${'a'.repeat(32)}.js`;
  writeFileSync(join(webRoot, 'index.html'), 'the app');
  writeFileSync(join(webRoot, `${bundle}.gz`), gzipSync('code'));
  const { app } = await start({ webRoot });

  for (const url of ['/', `/signed-in?code=${'a'.repeat(64)}`]) {
    const { body, headers } = await app.inject(url);
    expect([body, headers['cache-control']]).toEqual(['the app', 'no-cache']);
  }
  expect(
    (await app.inject({ url: `/${bundle}`, headers: { 'accept-encoding': 'gzip, br' } })).headers,
  ).toMatchObject({
    'content-encoding': 'gzip',
    'cache-control': expect.stringContaining('immutable'),
  });
  expect((await app.inject('/nowhere')).json().code).toBe('notFound');
});

test('bad bodies are refused in the one error shape', async () => {
  const user = await (await start()).signIn();
  const codeFor = async (body) =>
    (await user.send('PUT', '/account', body, { 'content-type': 'application/json' })).json().code;
  expect(await codeFor('{')).toBe('invalid');
  expect(await codeFor('{"locale":"fr"}')).toBe('invalid');
  expect(await codeFor(JSON.stringify({ locale: 'x'.repeat(2 ** 20) }))).toBe('tooLarge');
});

test('each account has its own rate limit', async () => {
  const server = await start({ env: { REQUESTS_PER_MINUTE: '1' } });
  const [busy, quiet] = [await server.signIn(), await server.signIn()];
  await busy.get('/account');
  expect((await busy.get('/people')).json().code).toBe('rateLimited');
  expect((await quiet.get('/people')).statusCode).toBe(200);
});

test('logs hold no births, typed text or secrets, even from a failure', async () => {
  let logged = '';
  const server = await start({
    env: { LOG_LEVEL: 'info' },
    logStream: { write: (line) => (logged += line) },
  });
  server.app.post('/failing', ({ body }) => Promise.reject(new Error(`Bad row\n${JSON.stringify(body)}`)));
  const url = await server.listen();

  const { grant, recoveryCode } = await postForm(url, { mode: 'create' });
  const { accessToken: token, refreshToken } = (await exchange(url, grant)).body;
  await call(url, 'GET', `/signed-in?code=${grant.code}`);
  await call(url, 'POST', '/people', { token, body: MOTHER });
  const failure = await call(url, 'POST', '/failing', {
    token,
    body: { ...MOTHER, text: 'my private worry' },
  });

  expect(failure.body).toEqual({ code: 'internal', message: 'The server failed' });
  expect(logged).toContain('Request failed');
  const secrets = [...Object.values(DETAILS), recoveryCode, grant.code, token, refreshToken];
  for (const text of [...secrets, MOTHER.birthDate, 'private worry']) expect(logged).not.toContain(text);
});
