import { randomUUID } from 'node:crypto';
import type { Tokens } from '@astrology/contract/account';
import type { Plan } from '@astrology/contract/plans';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@astrology/engine/civil';
import type { AccountTables } from '../account/tables';
import { timestampAfter } from '../clock';
import type { ServerContext } from '../context';
import { ApiError } from '../http/errors';
import { digest, newToken } from './secrets';

const ACCESS_LIFE_MS = HOUR_MS;
const REFRESH_LIFE_MS = 90 * DAY_MS;
const GRACE_MS = MINUTE_MS;

const TOKEN_COLUMNS = {
  access: { hash: 'accessHash', expiry: 'accessExpiresAt' },
  refresh: { hash: 'refreshHash', expiry: 'expiresAt' },
} as const;

type Lineage = Pick<AccountTables['tokens'], 'ownerId' | 'sessionId' | 'replaces'>;

export interface Bearer {
  id: string;
  plan: Plan;
  sessionId: string;
}

async function issueTokens({ db, now }: ServerContext, lineage: Lineage): Promise<Tokens> {
  const tokens = { accessToken: newToken(), refreshToken: newToken() };
  await db
    .insertInto('tokens')
    .values({
      ...lineage,
      accessHash: digest(tokens.accessToken),
      refreshHash: digest(tokens.refreshToken),
      accessExpiresAt: timestampAfter(now(), ACCESS_LIFE_MS),
      expiresAt: timestampAfter(now(), REFRESH_LIFE_MS),
    })
    .execute();
  return tokens;
}

/** The old pair's grace starts only when the new one is used, so a lost reply signs nobody out. */
async function retire({ db, now }: ServerContext, ownerId: string, refreshHash: string): Promise<void> {
  const expiresAt = timestampAfter(now(), GRACE_MS);
  const owned = db.updateTable('tokens').where('ownerId', '=', ownerId);
  await owned
    .set({ expiresAt })
    .where('refreshHash', '=', refreshHash)
    .where('expiresAt', '>', expiresAt)
    .execute();
  await owned.set({ replaces: null }).where('replaces', '=', refreshHash).execute();
}

export async function bearerOf(
  context: ServerContext,
  kind: keyof typeof TOKEN_COLUMNS,
  token: string,
): Promise<Bearer> {
  const now = context.now().toISOString();
  const found = await context.db
    .selectFrom('tokens')
    .innerJoin('users', 'users.id', 'tokens.ownerId')
    .select(['id', 'plan', 'sessionId', 'replaces', 'expiresAt', 'deletedAt'])
    .where(TOKEN_COLUMNS[kind].hash, '=', digest(token))
    .where(TOKEN_COLUMNS[kind].expiry, '>', now)
    .executeTakeFirst();
  if (!found || found.expiresAt <= now) throw new ApiError('unauthorized', 'Sign in to continue');

  const { replaces, expiresAt, deletedAt, ...bearer } = found;
  if (deletedAt) throw new ApiError('unauthorized', 'This account was deleted', { accountDeleted: true });
  if (replaces) await retire(context, bearer.id, replaces);
  return bearer;
}

export const openSession = (context: ServerContext, ownerId: string): Promise<Tokens> =>
  issueTokens(context, { ownerId, sessionId: randomUUID(), replaces: null });

export async function refreshSession(context: ServerContext, refreshToken: string): Promise<Tokens> {
  const { id, sessionId } = await bearerOf(context, 'refresh', refreshToken);
  return issueTokens(context, { ownerId: id, sessionId, replaces: digest(refreshToken) });
}

export async function closeSession({ db }: ServerContext, { id, sessionId }: Bearer): Promise<void> {
  await db.deleteFrom('tokens').where('ownerId', '=', id).where('sessionId', '=', sessionId).execute();
}
