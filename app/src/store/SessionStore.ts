import { sessionSchema, type Session, type SessionRequest } from '@astrology/contract/account';
import type { AxiosInstance } from 'axios';
import { makeAutoObservable, observableRef } from 'mobx';
import { asBearer } from '../helpers/http/bearer';
import { SavedSession, readSession, writeSession } from '../services/account/SavedSession';
import { deviceZone } from '../services/device/zone';
import { openAccount, type Account } from './account';
import { eraseAccountData } from './accountData';

export type SignOutReason = 'expired' | 'deleted' | 'unreadable' | 'notCleared';

type SessionState =
  | { stage: 'changing' }
  | { stage: 'signedOut'; reason?: SignOutReason }
  | { stage: 'guest' }
  | { stage: 'signedIn'; account: Account; saved: SavedSession };

interface SessionSources {
  baseUrl: string;
  /** Sends no token. */
  api: AxiosInstance;
  connection: Account['connection'];
}

export class SessionStore {
  state: SessionState = { stage: 'changing' };

  constructor(private readonly sources: SessionSources) {
    makeAutoObservable<this, 'sources'>(this, { state: observableRef, sources: false }, { autoBind: true });
  }

  get account(): Account | null {
    return this.state.stage === 'signedIn' ? this.state.account : null;
  }

  /** Needs no network, so a signed-in app opens offline. */
  async resume(): Promise<void> {
    const session = await readSession();
    if (!session) return this.enter({ stage: 'signedOut' });
    await this.open(session).catch(() => this.enter({ stage: 'signedOut', reason: 'unreadable' }));
  }

  browseAsGuest(): void {
    this.enter({ stage: 'guest' });
  }

  async signIn(grant: SessionRequest): Promise<void> {
    const session = sessionSchema.parse((await this.sources.api.post('/auth/session', grant)).data);
    await writeSession(session);
    await this.open(session);
  }

  async signOut({ erase }: { erase: boolean }): Promise<void> {
    // Offline the server is not told. The tokens are gone from the device, and expire there.
    this.account?.api.delete('/auth/session').catch(() => undefined);
    await this.leave(erase);
  }

  async deleteAccount(): Promise<void> {
    await this.account?.api.delete('/account');
    await this.leave(true, 'deleted');
  }

  private async open(session: Session): Promise<void> {
    const { baseUrl, api, connection } = this.sources;
    const saved = new SavedSession(session, api, ({ body }) => {
      void (body?.accountDeleted ? this.leave(true, 'deleted') : this.leave(false, 'expired'));
    });
    const account = await openAccount(
      session.user,
      { baseUrl, authorize: asBearer(saved, deviceZone) },
      connection,
    );
    this.enter({ stage: 'signedIn', account, saved });
  }

  private async leave(erase: boolean, reason?: SignOutReason): Promise<void> {
    if (this.state.stage !== 'signedIn') return;
    const { account, saved } = this.state;
    this.enter({ stage: 'changing' });
    try {
      await saved.end().finally(account.close);
      if (erase) await eraseAccountData(account.userId);
      this.enter({ stage: 'signedOut', reason });
    } catch {
      this.enter({ stage: 'signedOut', reason: 'notCleared' });
    }
  }

  private enter(state: SessionState): void {
    this.state = state;
  }
}
