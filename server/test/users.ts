import { randomUUID } from 'node:crypto';
import type { Session } from '@astrology/contract/account';
import { accountFor, readUser } from '../src/account/users';
import { openSession } from '../src/auth/sessions';
import { premiumFrom, recordEntitlement } from '../src/billing/subscription';
import type { ServerContext } from '../src/context';

/** A new account and its session, skipping the sign-in page and its deliberately slow password hash. */
export async function quickSession(context: ServerContext, { premium = false } = {}): Promise<Session> {
  const credentialId = randomUUID();
  await context.db
    .insertInto('credentials')
    .values({
      id: credentialId,
      email: `${credentialId.slice(0, 8)}@example.com`,
      passwordHash: '',
      recoveryHash: '',
      lastUsedAt: context.now().toISOString(),
    })
    .execute();
  const id = await accountFor(context, credentialId, 'en');
  if (premium) await recordEntitlement(context, id, premiumFrom(context.now(), 'monthly'));
  return { ...(await openSession(context, id)), user: await readUser(context, { id, timeZone: 'Etc/UTC' }) };
}
