import type { OfferId, Plan } from '@astrology/contract/plans';
import type { Language } from '@astrology/contract/primitives';

/** Times are ISO text in UTC, which sorts and compares alike on SQLite and PostgreSQL. */
export interface AccountTables {
  /** Kept apart from `users`, so that the same sign-in opens a new account after a deletion. */
  credentials: { id: string; email: string; passwordHash: string; recoveryHash: string; lastUsedAt: string };
  users: {
    id: string;
    /** Null once the account is deleted. */
    credentialId: string | null;
    createdAt: string;
    deletedAt: string | null;
    locale: Language;
    plan: Plan;
    offerId: OfferId | null;
    planRenewsAt: string | null;
    chatUsedToday: number;
    chatDay: string;
    chatResetsAt: string;
  };
  authorizationCodes: {
    codeHash: string;
    ownerId: string;
    redirectUri: string;
    codeChallenge: string;
    expiresAt: string;
  };
  /** One row per pair of tokens. The pairs of one sign-in share a `sessionId`. */
  tokens: {
    accessHash: string;
    refreshHash: string;
    sessionId: string;
    ownerId: string;
    /** The refresh token that this pair takes over from, until the pair is first used. */
    replaces: string | null;
    accessExpiresAt: string;
    expiresAt: string;
  };
  signInAttempts: { emailHash: string; attempts: number; expiresAt: string };
}
