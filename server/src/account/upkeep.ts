import { DAY_MS, HOUR_MS } from '@astrology/engine/civil';
import type { FastifyBaseLogger } from 'fastify';
import { renewDuePlans } from '../billing/subscription';
import { timestampAfter } from '../clock';
import type { ServerContext } from '../context';

/** A day short of the promised 30, so that an hourly job or a short outage cannot overrun it. */
const RETENTION_MS = 29 * DAY_MS;
const EXPIRING_TABLES = ['tokens', 'authorizationCodes', 'signInAttempts'] as const;

/** Each step is one idempotent statement, so any number of processes may run this at once. */
export async function runUpkeep(context: ServerContext): Promise<void> {
  const { db, now } = context;
  const cutoff = timestampAfter(now(), -RETENTION_MS);
  // Every table of a user's data cascades from `users`.
  await db.deleteFrom('users').where('deletedAt', '<=', cutoff).execute();
  await db
    .deleteFrom('credentials')
    .where('lastUsedAt', '<=', cutoff)
    .where((row) =>
      row.not(
        row.exists(
          row.selectFrom('users').select('users.id').whereRef('credentialId', '=', 'credentials.id'),
        ),
      ),
    )
    .execute();
  for (const table of EXPIRING_TABLES) {
    await db.deleteFrom(table).where('expiresAt', '<=', now().toISOString()).execute();
  }
  await renewDuePlans(context);
}

/** Runs now and then hourly, until the returned function is called. */
export function startUpkeep(context: ServerContext, log: FastifyBaseLogger): () => void {
  const run = (): void =>
    void runUpkeep(context).catch((err: unknown) => log.error({ err }, 'Upkeep failed'));
  run();
  const timer = setInterval(run, HOUR_MS);
  return () => clearInterval(timer);
}
