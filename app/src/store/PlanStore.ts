import { quotaSchema, type Entitlement, type Quota, type User } from '@astrology/contract/account';
import { PLAN_RULES, planAllows } from '@astrology/contract/plans';
import type { Offer, OfferId, Plan, PlanRules, PremiumFeature } from '@astrology/contract/plans';
import { DAY_MS, MINUTE_MS } from '@astrology/engine/civil';
import type { AxiosInstance } from 'axios';
import { makeAutoObservable, reaction, runInAction } from 'mobx';
import { AppState } from 'react-native';
import type { Billing } from '../services/billing/Billing';
import type { AccountCache } from './accountData';

const QUOTA_KEY = 'quota';

interface PlanSources {
  api: AxiosInstance;
  billing: Billing;
  cache: AccountCache;
  connection: { isOnline: boolean };
}

/** The user's plan and quota as the server last reported them. The server alone enforces them. */
export class PlanStore {
  offers: Offer[] = [];
  private changes = 0;
  private resetTimer: ReturnType<typeof setTimeout> | undefined = undefined;
  private stops: (() => void)[] = [];

  constructor(
    public user: User,
    private readonly sources: PlanSources,
  ) {
    makeAutoObservable<this, 'sources' | 'resetTimer' | 'stops'>(this, {
      sources: false,
      resetTimer: false,
      stops: false,
    });
  }

  get plan(): Plan {
    return this.user.plan;
  }

  get isPremium(): boolean {
    return this.plan === 'premium';
  }

  get rules(): PlanRules {
    return PLAN_RULES[this.plan];
  }

  /** Null is no limit. */
  get messagesLeft(): number | null {
    const limit = this.rules.dailyMessages;
    return limit === null ? null : Math.max(0, limit - this.user.chatUsedToday);
  }

  allows(feature: PremiumFeature): boolean {
    return planAllows(this.plan, feature);
  }

  /** Reads what was cached, then follows the server without making anyone wait for it. */
  async start(): Promise<void> {
    const { billing, cache, connection } = this.sources;
    const [offers, entitlement, quota] = await Promise.all([
      billing.getPlans(),
      billing.currentEntitlement(),
      cache.get(QUOTA_KEY, quotaSchema),
    ]);
    runInAction(() => (this.offers = offers));
    this.note({ ...entitlement, ...quota });

    const refreshIf = (isDue: boolean): void => void (isDue && this.refresh());
    const foreground = AppState.addEventListener('change', (state) => refreshIf(state === 'active'));
    this.stops = [
      () => foreground.remove(),
      reaction(() => connection.isOnline, refreshIf, { fireImmediately: true }),
    ];
  }

  /** Never rejects: without an answer, what is known stands. */
  async refresh(): Promise<void> {
    const changesBefore = this.changes;
    try {
      const [entitlement, { data }] = await Promise.all([
        this.sources.billing.restore(),
        this.sources.api.get<unknown>('/account'),
      ]);
      // A purchase or a reply that arrived meanwhile is newer than this answer.
      if (this.changes !== changesBefore) return;
      this.note(entitlement);
      this.noteQuota(quotaSchema.parse(data));
    } catch {
      this.refreshAtReset();
    }
  }

  noteQuota(quota: Quota): void {
    this.note(quota);
    this.refreshAtReset();
    this.sources.cache.set(QUOTA_KEY, quota).catch(() => undefined);
  }

  async purchase(offerId: OfferId): Promise<void> {
    this.note(await this.sources.billing.purchase(offerId));
  }

  async restore(): Promise<void> {
    this.note(await this.sources.billing.restore());
  }

  async cancel(): Promise<void> {
    this.note(await this.sources.billing.cancel());
  }

  dispose(): void {
    clearTimeout(this.resetTimer);
    for (const stop of this.stops.splice(0)) stop();
  }

  private note(change: Partial<Entitlement & Quota>): void {
    this.changes += 1;
    this.user = { ...this.user, ...change };
  }

  private refreshAtReset(): void {
    clearTimeout(this.resetTimer);
    if (this.stops.length === 0) return;
    const wait = Date.parse(this.user.chatResetsAt) - Date.now();
    // A reset that seems past means this clock runs ahead of the server's, or the last try failed.
    this.resetTimer = setTimeout(() => void this.refresh(), wait > 0 ? Math.min(wait, DAY_MS) : MINUTE_MS);
  }
}
