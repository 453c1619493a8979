export const PLANS = ['free', 'premium'] as const;
export type Plan = (typeof PLANS)[number];

/** What a free user can run into: each is a reason for the paywall and for a 402. */
// prettier-ignore
export const PREMIUM_FEATURES = [
  'unlimitedChat', 'multiSystem', 'compatibility', 'rectification', 'longDateRange', 'libraryAsk',
] as const;
export type PremiumFeature = (typeof PREMIUM_FEATURES)[number];

export interface PlanRules {
  /** Null is no limit. */
  dailyMessages: number | null;
  dateRangeDays: number;
  features: readonly PremiumFeature[];
}

export const PLAN_RULES = {
  free: { dailyMessages: 10, dateRangeDays: 7, features: [] },
  premium: { dailyMessages: null, dateRangeDays: 90, features: PREMIUM_FEATURES },
} as const satisfies Record<Plan, PlanRules>;

export const planAllows = (plan: Plan, feature: PremiumFeature): boolean =>
  PLAN_RULES[plan].features.some((allowed) => allowed === feature);

export const OFFER_IDS = ['monthly', 'yearly'] as const;
export type OfferId = (typeof OFFER_IDS)[number];

/** A way to subscribe to the premium plan. */
export interface Offer {
  id: OfferId;
  months: number;
}

export const OFFERS: Record<OfferId, Offer> = {
  monthly: { id: 'monthly', months: 1 },
  yearly: { id: 'yearly', months: 12 },
};
