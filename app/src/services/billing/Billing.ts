import type { Entitlement } from '@astrology/contract/account';
import type { Offer, OfferId } from '@astrology/contract/plans';

/** All that the app knows of billing. Taking payment means writing another one of these. */
export interface Billing {
  getPlans(): Promise<Offer[]>;
  purchase(planId: OfferId): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  cancel(): Promise<Entitlement>;
  /** Works offline. Undefined until one has been stored. */
  currentEntitlement(): Promise<Entitlement | undefined>;
}
