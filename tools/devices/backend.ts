import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../server/src/context';
import { connectSqlite } from '../../server/src/db/connect';
import { migrate } from '../../server/src/db/migrate';
import { createServer } from '../../server/src/server';
import { readSettings } from '../../server/src/settings';

export interface Backend {
  app: FastifyInstance;
  context: ServerContext;
}

/** The real server on a given SQLite file. Closing it closes the database. */
export async function openBackend(file: string): Promise<Backend> {
  const context = { db: connectSqlite(file), settings: readSettings({}), now: () => new Date() };
  await migrate(context.db);
  const app = await createServer(context);
  app.addHook('onClose', () => context.db.destroy());
  return { app, context };
}
