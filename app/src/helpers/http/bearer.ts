import { TIME_ZONE_HEADER, type Tokens } from '@astrology/contract/account';
import type { Authorize } from './api';
import { isFailure } from './failure';

export interface TokenSource {
  readonly tokens: Tokens;
  /** Replaces `tokens`, or rejects. */
  renew(): Promise<void>;
}

/** A 401 gets one refresh and one more try. Requests refused together share the refresh. */
export function asBearer(source: TokenSource, timeZone: () => string): Authorize {
  let renewal: Promise<void> | undefined;
  const headers = (): Record<string, string> => ({
    Authorization: `Bearer ${source.tokens.accessToken}`,
    [TIME_ZONE_HEADER]: timeZone(),
  });

  return async (send) => {
    const used = source.tokens.accessToken;
    try {
      return await send(headers());
    } catch (error) {
      if (!isFailure(error, 'signedOut')) throw error;
      if (used === source.tokens.accessToken) {
        await (renewal ??= source.renew().finally(() => (renewal = undefined)));
      }
      return send(headers());
    }
  };
}
