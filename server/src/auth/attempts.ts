import { MINUTE_MS } from '@astrology/engine/civil';
import { timestampAfter } from '../clock';
import type { ServerContext } from '../context';
import { digest } from './secrets';

const ATTEMPTS = 10;
export const ATTEMPT_WINDOW_MINUTES = 15;

/** Counts a guess at one email's password, from any address and on any process. False past the limit. */
export async function allowAttempt({ db, now }: ServerContext, email: string): Promise<boolean> {
  const emailHash = digest(email);
  await db
    .deleteFrom('signInAttempts')
    .where('emailHash', '=', emailHash)
    .where('expiresAt', '<=', now().toISOString())
    .execute();
  const { attempts } = await db
    .insertInto('signInAttempts')
    .values({ emailHash, attempts: 1, expiresAt: timestampAfter(now(), ATTEMPT_WINDOW_MINUTES * MINUTE_MS) })
    .onConflict((conflict) =>
      conflict
        .column('emailHash')
        .doUpdateSet((column) => ({ attempts: column('signInAttempts.attempts', '+', 1) })),
    )
    .returning('attempts')
    .executeTakeFirstOrThrow();
  return attempts <= ATTEMPTS;
}

export async function forgetAttempts({ db }: ServerContext, email: string): Promise<void> {
  await db.deleteFrom('signInAttempts').where('emailHash', '=', digest(email)).execute();
}
