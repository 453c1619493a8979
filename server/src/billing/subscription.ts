import type { Entitlement } from '@astrology/contract/account';
import { OFFERS, type OfferId } from '@astrology/contract/plans';
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import type { ServerContext } from '../context';

dayjs.extend(utc);

export const FREE_ENTITLEMENT: Entitlement = { plan: 'free', offerId: null, planRenewsAt: null };

export const premiumFrom = (start: Date, offerId: OfferId): Entitlement => ({
  plan: 'premium',
  offerId,
  planRenewsAt: dayjs.utc(start).add(OFFERS[offerId].months, 'month').toISOString(),
});

export async function recordEntitlement(
  { db }: ServerContext,
  userId: string,
  entitlement: Entitlement,
): Promise<Entitlement> {
  await db.updateTable('users').set(entitlement).where('id', '=', userId).execute();
  return entitlement;
}

/** No payment is taken, so a plan renews until it is cancelled. */
export async function renewDuePlans({ db, now }: ServerContext): Promise<void> {
  for (const { id } of Object.values(OFFERS)) {
    await db
      .updateTable('users')
      .set(premiumFrom(now(), id))
      .where('offerId', '=', id)
      .where('planRenewsAt', '<=', now().toISOString())
      .execute();
  }
}
