import { z } from 'zod';
import { OFFER_IDS, PLANS } from './plans';
import { civilDateSchema, idSchema, languageSchema, timestampSchema } from './primitives';

export const OAUTH_CLIENT_ID = 'chinese-astrology-ai';
export const APP_SCHEME = 'chineseastrologyai';
/** Where sign-in returns to, under the app's scheme or the web build's origin. */
export const REDIRECT_PATH = 'signed-in';
/** Carries the device's IANA zone, which decides when the daily quota resets. */
export const TIME_ZONE_HEADER = 'x-time-zone';

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  createdAt: timestampSchema,
  locale: languageSchema,
  plan: z.enum(PLANS),
  offerId: z.enum(OFFER_IDS).nullable(),
  planRenewsAt: timestampSchema.nullable(),
  chatUsedToday: z.int(),
  chatDay: civilDateSchema,
  chatResetsAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

export const quotaSchema = userSchema.pick({ chatUsedToday: true, chatDay: true, chatResetsAt: true });
export type Quota = z.infer<typeof quotaSchema>;

export const entitlementSchema = userSchema.pick({ plan: true, offerId: true, planRenewsAt: true });
export type Entitlement = z.infer<typeof entitlementSchema>;

const secretSchema = z.string().min(1).max(256);

export const tokensSchema = z.object({ accessToken: secretSchema, refreshToken: secretSchema });
export type Tokens = z.infer<typeof tokensSchema>;

export const sessionRequestSchema = z.object({
  code: secretSchema,
  codeVerifier: secretSchema,
  redirectUri: z.string().min(1).max(500),
});
export type SessionRequest = z.infer<typeof sessionRequestSchema>;

export const sessionSchema = tokensSchema.extend({ user: userSchema });
export type Session = z.infer<typeof sessionSchema>;
