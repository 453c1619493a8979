import { randomUUID } from 'node:crypto';
import type { User } from '@astrology/contract/account';
import type { Language } from '@astrology/contract/primitives';
import type { Caller } from '../auth/guard';
import { UNUSED_QUOTA, quotaAt } from '../billing/quota';
import { FREE_ENTITLEMENT } from '../billing/subscription';
import type { ServerContext } from '../context';
import { ApiError } from '../http/errors';

/** The id of the credential's account, which is new at the first sign-in and after a deletion. */
export async function accountFor(
  { db, now }: ServerContext,
  credentialId: string,
  locale: Language,
): Promise<string> {
  const createdAt = now().toISOString();
  const { id } = await db
    .insertInto('users')
    .values({ id: randomUUID(), credentialId, createdAt, locale, ...FREE_ENTITLEMENT, ...UNUSED_QUOTA })
    .onConflict((conflict) => conflict.column('credentialId').doUpdateSet({ locale }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function readUser(
  { db, now }: ServerContext,
  { id, timeZone }: Pick<Caller, 'id' | 'timeZone'>,
): Promise<User> {
  const { credentialId, deletedAt, ...user } = await db
    .selectFrom('users')
    .innerJoin('credentials', 'credentials.id', 'users.credentialId')
    .selectAll('users')
    .select('email')
    .where('users.id', '=', id)
    .executeTakeFirstOrThrow(() => new ApiError('unauthorized', 'This account was deleted'));
  const [displayName = ''] = user.email.split('@');
  return { ...user, ...quotaAt(user, now(), timeZone), displayName };
}

/**
 * Hides the account at once; the upkeep job removes its rows later.
 * Until then its tokens open nothing, and only tell each device to erase its copy.
 */
export async function deleteAccount({ db, now }: ServerContext, userId: string): Promise<void> {
  const deletedAt = now().toISOString();
  await db.transaction().execute(async (transaction) => {
    const credentialId = transaction.selectFrom('users').select('credentialId').where('id', '=', userId);
    await transaction
      .updateTable('credentials')
      .set({ lastUsedAt: deletedAt })
      .where('id', '=', credentialId)
      .execute();
    await transaction
      .updateTable('users')
      .set({ deletedAt, credentialId: null, ...FREE_ENTITLEMENT })
      .where('id', '=', userId)
      .execute();
  });
}
