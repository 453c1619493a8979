import { placeSchema, type Place } from '@astrology/contract/person';
import { makeAutoObservable, runInAction } from 'mobx';
import { perAccount } from './account';
import type { AccountCache } from './accountData';

const CACHE_KEY = 'currentPlace';

/** Where the user is now, for casts and event hours. It is remembered on this device only. */
export class CurrentPlaceStore {
  place: Place | null = null;

  constructor(private readonly cache: AccountCache) {
    makeAutoObservable<this, 'cache'>(this, { cache: false });
    void cache.get(CACHE_KEY, placeSchema).then((saved) => runInAction(() => (this.place ??= saved ?? null)));
  }

  choose(place: Place): Promise<void> {
    this.place = place;
    return this.cache.set(CACHE_KEY, place);
  }
}

export const currentPlaceOf = perAccount(({ cache }) => new CurrentPlaceStore(cache));
