import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import type { Database } from './db/tables';
import type { Settings } from './settings';

export interface ServerContext {
  db: Database;
  settings: Settings;
  now: () => Date;
}

/** One feature's routes. `Extra` is what else the feature lets a caller of `createServer` supply. */
export type Routes<Extra = unknown> = FastifyPluginCallbackZod<ServerContext & Extra>;
