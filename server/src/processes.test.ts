import { mkdtempSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { factsOf } from '@astrology/contract/chat';
import { understandTurn } from '@astrology/guide/understanding';
import { expect, onTestFinished, test } from 'vitest';
import { SELF } from '../../packages/contract/test/family';
import { sampleRecord } from '../../packages/contract/test/sampleRecords';
import { TODAY } from '../test/chatClient';
import { scratchPostgres } from '../test/database';
import { runServerCommand, spawnServer } from '../test/serverProcess';
import { call, exchange, postForm, sessionBy } from '../test/signInFlow';
import { connectDatabase, sqliteFileIn } from './db/connect';
import { readSettings } from './settings';

function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'astrology-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

async function start(env) {
  const server = await spawnServer(env);
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

test('two processes on one database share sign-ins, quota and the purge', { timeout: 180_000 }, async () => {
  const postgres = await scratchPostgres();
  onTestFinished(postgres.drop);
  const env = { DATA_DIR: scratchFolder(), DATABASE_URL: postgres.url };
  const [a, b] = await Promise.all([start(env), start(env)]);

  const { grant } = await postForm(a.url, { mode: 'create' });
  const { accessToken: token } = (await exchange(b.url, grant)).body;
  expect((await exchange(a.url, grant)).status).toBeGreaterThanOrEqual(400);

  const conversation = sampleRecord('conversations', { personIds: [] });
  await call(a.url, 'POST', '/people', { token, body: SELF });
  await call(b.url, 'POST', '/conversations', { token, body: conversation });
  const turn = understandTurn({ text: 'Hello', today: TODAY, people: [SELF], previous: null });
  const statuses = await Promise.all(
    Array.from({ length: 16 }, async (_, index) => {
      const body = JSON.stringify({
        id: `q${index}`,
        conversationId: conversation.id,
        text: 'Hello',
        turn,
        today: TODAY,
        people: [factsOf(SELF)],
      });
      const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
      const response = await fetch(`${[a, b][index % 2].url}/chat`, { method: 'POST', headers, body });
      return response.text().then(() => response.status);
    }),
  );
  expect(statuses.sort()).toEqual([...Array(10).fill(200), ...Array(6).fill(402)]);

  await call(a.url, 'DELETE', '/account', { token });
  expect((await call(b.url, 'GET', '/people', { token })).status).toBe(401);

  const db = connectDatabase(readSettings(env));
  onTestFinished(() => db.destroy());
  await db.updateTable('users').set({ deletedAt: '2000-01-01T00:00:00.000Z' }).execute();
  await Promise.all([start(env), start(env)]);
  await expect.poll(() => db.selectFrom('records').selectAll().execute(), { timeout: 20_000 }).toEqual([]);
});

test('a backup taken while serving restores the account', { timeout: 180_000 }, async () => {
  const [live, restored] = [scratchFolder(), scratchFolder()];
  const { url } = await start({ DATA_DIR: live });
  const { accessToken: token } = await sessionBy(url, 'create');
  await call(url, 'POST', '/people', { token, body: SELF });

  runServerCommand(['backup', join(live, 'copy.sqlite')], { DATA_DIR: live });
  renameSync(join(live, 'copy.sqlite'), sqliteFileIn(restored));
  const again = await start({ DATA_DIR: restored });
  expect((await call(again.url, 'GET', '/people', { token })).body).toMatchObject([SELF]);
});
