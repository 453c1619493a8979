import { categoriesSchema, type Category, type Work } from '@astrology/contract/library';
import { searchKey } from '@astrology/guide/text';
import type { AxiosInstance } from 'axios';
import { action, computed, makeObservable, observableRef } from 'mobx';
import { fileStore } from '../../services/device/fileStore';

const SAVED_COPY = 'library/catalogue';

/** The list of works. It is public, so guests see it and the device keeps it unencrypted. */
export class CatalogueStore {
  categories: readonly Category[] = [];

  constructor(private readonly api: AxiosInstance) {
    makeObservable<this, 'index' | 'show'>(this, {
      categories: observableRef,
      works: computed,
      index: computed,
      show: action,
    });
  }

  get works(): Work[] {
    return this.categories.flatMap(({ works }) => works);
  }

  /** By title in English, Chinese or pinyin, or by author. */
  search(query: string): Work[] {
    const sought = searchKey(query);
    return this.index.filter(({ keys }) => keys.some((key) => key.includes(sought))).map(({ work }) => work);
  }

  /** Shows the saved copy at once, then the server's. */
  async refresh(): Promise<void> {
    // A copy that is missing or damaged is replaced below.
    if (this.categories.length === 0) await this.showSavedCopy().catch(() => undefined);
    this.show((await this.api.get('/library/categories')).data);
    await fileStore.write(SAVED_COPY, JSON.stringify(this.categories));
  }

  private get index(): { work: Work; keys: string[] }[] {
    return this.works.map((work) => ({
      work,
      // Pinyin keyboards type ü as v.
      keys: [
        work.title.en,
        work.title.zh,
        work.pinyin,
        work.pinyin.replaceAll('ü', 'v'),
        work.author ?? '',
      ].map(searchKey),
    }));
  }

  private async showSavedCopy(): Promise<void> {
    this.show(JSON.parse((await fileStore.read(SAVED_COPY)) ?? '[]'));
  }

  private show(categories: unknown): void {
    this.categories = categoriesSchema.parse(categories);
  }
}
