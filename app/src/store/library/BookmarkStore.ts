import { chapterAddressSchema } from '@astrology/contract/library';
import { action, makeObservable, observable } from 'mobx';
import { z } from 'zod';
import { perAccount } from '../account';
import type { AccountCache } from '../accountData';

export const TEXT_SIZES = ['16', '20', '24', '28'] as const;
type TextSize = (typeof TEXT_SIZES)[number];

const SIZE_KEY = 'library/textSize';
const placeKeyOf = (workId: string): string => `library/place/${workId}`;

const readingPlaceSchema = chapterAddressSchema.extend({ passage: z.int().min(0) });
export type ReadingPlace = z.infer<typeof readingPlaceSchema>;

/** Where the user stopped in each work, and their text size. Both stay on this device. */
export class BookmarkStore {
  textSize: TextSize = '20';

  constructor(private readonly cache: AccountCache) {
    makeObservable(this, { textSize: observable, resize: action });
    void cache
      .get(SIZE_KEY, z.enum(TEXT_SIZES))
      .then(action((saved?: TextSize) => (this.textSize = saved ?? this.textSize)));
  }

  resize(textSize: TextSize): Promise<void> {
    this.textSize = textSize;
    return this.cache.set(SIZE_KEY, textSize);
  }

  placeIn(workId: string): Promise<ReadingPlace | undefined> {
    return this.cache.get(placeKeyOf(workId), readingPlaceSchema);
  }

  /** A bookmark that cannot be stored is not worth interrupting the reader for. */
  mark(place: ReadingPlace): void {
    this.cache.set(placeKeyOf(place.workId), place).catch(() => undefined);
  }
}

export const bookmarksOf = perAccount(({ cache }) => new BookmarkStore(cache));
