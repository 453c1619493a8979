import { entitlementSchema } from '@astrology/contract/account';
import { OFFER_IDS } from '@astrology/contract/plans';
import { z } from 'zod';
import type { Routes } from '../context';
import { FREE_ENTITLEMENT, premiumFrom, recordEntitlement } from './subscription';

const response = { 200: entitlementSchema };

export const billingRoutes: Routes = (app, context, done) => {
  app.put(
    '/subscription',
    { schema: { summary: 'Record a purchase', body: z.object({ offerId: z.enum(OFFER_IDS) }), response } },
    ({ user, body }) => recordEntitlement(context, user.id, premiumFrom(context.now(), body.offerId)),
  );
  app.delete('/subscription', { schema: { summary: 'Return to the free plan', response } }, ({ user }) =>
    recordEntitlement(context, user.id, FREE_ENTITLEMENT),
  );
  done();
};
