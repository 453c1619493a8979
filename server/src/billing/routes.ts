import { entitlementSchema } from '@astrology/contract/account';
import { OFFER_IDS } from '@astrology/contract/plans';
import { z } from 'zod';
import { readUser } from '../account/users';
import type { Routes } from '../context';
import { FREE_ENTITLEMENT, premiumFrom, recordEntitlement } from './subscription';

const response = { 200: entitlementSchema };

export const billingRoutes: Routes = (app, context, done) => {
  app.get('/subscription', { schema: { summary: 'The recorded plan', response } }, ({ user }) =>
    readUser(context, user),
  );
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
