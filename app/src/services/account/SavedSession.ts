import {
  sessionSchema,
  tokensSchema,
  type Session,
  type Tokens,
  type User,
} from '@astrology/contract/account';
import type { AxiosInstance } from 'axios';
import { isFailure, type RequestFailure } from '../../helpers/http/failure';
import type { TokenSource } from '../../helpers/http/bearer';
import { sessionVault } from '../device/sessionVault';

/** A session that is missing or cannot be read means signing in again. */
export async function readSession(): Promise<Session | undefined> {
  try {
    return sessionSchema.parse(JSON.parse((await sessionVault.read()) ?? ''));
  } catch {
    return undefined;
  }
}

export const writeSession = (session: Session): Promise<void> => sessionVault.write(JSON.stringify(session));

/** One sign-in's tokens, kept in the vault as they rotate. */
export class SavedSession implements TokenSource {
  tokens: Tokens;
  readonly user: User;
  private isEnded = false;

  constructor(
    { user, ...tokens }: Session,
    private readonly guestApi: AxiosInstance,
    private readonly onRefused: (failure: RequestFailure) => void,
  ) {
    this.user = user;
    this.tokens = tokens;
  }

  async renew(): Promise<void> {
    // Another browser tab may have rotated the tokens since this one read them.
    const saved = this.isEnded ? undefined : await readSession();
    const { refreshToken } = saved?.user.id === this.user.id ? saved : this.tokens;
    try {
      this.tokens = tokensSchema.parse((await this.guestApi.post('/auth/refresh', { refreshToken })).data);
    } catch (error) {
      if (isFailure(error, 'signedOut') && !this.isEnded) this.onRefused(error);
      throw error;
    }
    if (!this.isEnded) await writeSession({ ...this.tokens, user: this.user });
  }

  async end(): Promise<void> {
    this.isEnded = true;
    await sessionVault.clear();
  }
}
