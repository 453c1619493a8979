import type { Quota } from '@astrology/contract/account';
import { PLAN_RULES } from '@astrology/contract/plans';
import {
  HOUR_MS,
  MINUTE_MS,
  addDays,
  wallTimeOf,
  type CivilDate,
  type Instant,
} from '@astrology/engine/civil';
import { dateIn, readClock } from '@astrology/engine/time';
import { premiumRequired, type Caller } from '../auth/guard';
import type { ServerContext } from '../context';

/** The day on which summer time begins. */
const SHORTEST_DAY_MS = 23 * HOUR_MS;
const QUOTA_COLUMNS = ['chatUsedToday', 'chatDay', 'chatResetsAt'] as const;

export const UNUSED_QUOTA: Quota = {
  chatUsedToday: 0,
  chatDay: '1970-01-01',
  chatResetsAt: new Date(0).toISOString(),
};

function endOf(day: CivilDate, zone: string): Instant {
  const midnight = wallTimeOf(addDays(day, 1), '00:00');
  return midnight - readClock(zone, midnight).before * MINUTE_MS;
}

/**
 * A day's end is fixed by its first message. The next day has a later date and a full length,
 * so changing zone can neither end a day early nor repeat one.
 */
export function quotaAt(stored: Quota, now: Date, zone: string): Quota {
  const lastReset = Date.parse(stored.chatResetsAt);
  if (now.getTime() < lastReset) return stored;
  const today = dateIn(zone, now.getTime());
  const chatDay = today > stored.chatDay ? today : addDays(stored.chatDay, 1);
  const reset = Math.max(endOf(chatDay, zone), lastReset + SHORTEST_DAY_MS);
  return { chatUsedToday: 0, chatDay, chatResetsAt: new Date(reset).toISOString() };
}

/** Counts one message or refuses with 402. Both writes are conditional, so parallel sends win nothing. */
export async function spendMessage(
  { db, now }: Pick<ServerContext, 'db' | 'now'>,
  user: Caller,
): Promise<Quota> {
  const update = db.updateTable('users').where('id', '=', user.id);
  const stored = await db
    .selectFrom('users')
    .select(QUOTA_COLUMNS)
    .where('id', '=', user.id)
    .executeTakeFirstOrThrow();
  const current = quotaAt(stored, now(), user.timeZone);
  if (current !== stored) await update.set(current).where('chatDay', '=', stored.chatDay).execute();

  const limit = PLAN_RULES[user.plan].dailyMessages;
  const spent = await (limit === null ? update : update.where('chatUsedToday', '<', limit))
    .set((column) => ({ chatUsedToday: column('chatUsedToday', '+', 1) }))
    .returning(QUOTA_COLUMNS)
    .executeTakeFirst();
  if (!spent) throw premiumRequired('unlimitedChat');
  return spent;
}

/** Gives back a message whose reply failed, unless its day has already been replaced by the next. */
export async function refundMessage(
  { db }: Pick<ServerContext, 'db'>,
  user: Caller,
  spent: Quota,
): Promise<Quota> {
  const refunded = await db
    .updateTable('users')
    .set((column) => ({ chatUsedToday: column('chatUsedToday', '-', 1) }))
    .where('id', '=', user.id)
    .where('chatDay', '=', spent.chatDay)
    .where('chatUsedToday', '>', 0)
    .returning(QUOTA_COLUMNS)
    .executeTakeFirst();
  return refunded ?? spent;
}
