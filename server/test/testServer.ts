import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { refreshSession } from '../src/auth/sessions';
import { connectPostgres, connectSqlite } from '../src/db/connect';
import { migrate } from '../src/db/migrate';
import { createServer } from '../src/server';
import { readSettings } from '../src/settings';
import { scratchPostgres } from './database';
import { quickSession } from './users';

/** Keeps ticking from wherever it is moved to. */
function movableClock() {
  let shift = 0;
  return {
    now: () => new Date(Date.now() + shift),
    advance: (milliseconds) => void (shift += milliseconds),
    set: (timestamp) => void (shift = Date.parse(timestamp) - Date.now()),
  };
}

function clientOf(app, context, session) {
  const send = (method, url, payload?, headers = {}) =>
    app.inject({ method, url, payload, headers: { ...client.headers, ...headers } });
  const client = {
    id: session.user.id,
    session,
    headers: { authorization: `Bearer ${session.accessToken}` },
    send,
    get: (url) => send('GET', url),
    post: (url, body?) => send('POST', url, body),
    put: (url, body?) => send('PUT', url, body),
    delete: (url) => send('DELETE', url),
    /** Call after moving the clock past the access token's hour. */
    async refresh() {
      Object.assign(session, await refreshSession(context, session.refreshToken));
      client.headers.authorization = `Bearer ${session.accessToken}`;
    },
  };
  return client;
}

/**
 * The real server on an in-memory database, or on a fresh PostgreSQL one when DATABASE_URL is set.
 * `env` holds settings; every other option goes to `createServer`.
 */
export async function startTestServer({ env = {}, ...options } = {}) {
  const postgres = await scratchPostgres();
  const db = postgres.url ? connectPostgres(postgres.url) : connectSqlite(':memory:');
  await migrate(db);
  const clock = movableClock();
  const dataDir = mkdtempSync(join(tmpdir(), 'astrology-'));
  const context = { db, now: clock.now, settings: readSettings({ DATA_DIR: dataDir, ...env }) };
  const app = await createServer({ ...context, ...options });

  return {
    app,
    db,
    clock,
    context,
    signIn: async (user = {}) => clientOf(app, context, await quickSession(context, user)),
    /** Opens a loopback port and returns its address. */
    listen: () => app.listen({ port: 0, host: '127.0.0.1' }),
    async close() {
      const closing = app.close();
      app.server.closeAllConnections();
      await closing;
      await db.destroy();
      await postgres.drop();
      rmSync(dataDir, { recursive: true });
    },
  };
}
