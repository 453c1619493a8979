import type { AnyRecord } from '@astrology/contract/records';
import type { Change, ChangePage } from '@astrology/contract/sync';
import { Mutex } from 'async-mutex';
import { z } from 'zod';
import {
  hasPayload,
  pageOf,
  pagesOf,
  payloadPageOf,
  withoutPayload,
  type PageAddress,
  type ShelfAddress,
} from './pageLayout';
import type { Vault } from './Vault';

/** Stands for a page that cannot be read at all: iOS throws on a file that is not UTF-8. */
const DAMAGED_LINE = '?';
const PROGRESS_PATH = 'progress';
const progressSchema = z
  .object({ cursor: z.number(), hasPulled: z.boolean(), isWhole: z.boolean() })
  .catch({ cursor: 0, hasPulled: false, isWhole: false });
type Progress = z.infer<typeof progressSchema>;

export interface Versioned<Kept = AnyRecord> {
  version: number;
  record: Kept;
}

/** Sealed records by id. */
type Lines = Map<string, string>;
type PageEdit = PageAddress & { entries: Map<string, Versioned | null> };

function editsFor(changes: readonly Change[]): PageEdit[] {
  const edits = new Map<string, PageEdit>();
  const place = (page: PageAddress, { id, version }: Change, record: AnyRecord | null): void => {
    const edit: PageEdit = edits.get(page.path) ?? { ...page, entries: new Map() };
    edit.entries.set(id, record && { version, record });
    edits.set(page.path, edit);
  };
  for (const change of changes) {
    place(pageOf(change, change.id), change, change.record && withoutPayload(change.record));
    if (hasPayload(change.collection)) place(payloadPageOf(change.id), change, change.record);
  }
  return [...edits.values()];
}

/**
 * The device's copy of what the server holds. A page has a line for each record, sealed by itself: damage costs
 * only the lines it touches, and a page is updated without decrypting it.
 */
export class RecordPages {
  private readonly turns = new Mutex();

  private constructor(
    private readonly vault: Vault,
    public progress: Progress,
  ) {}

  static async open(vault: Vault): Promise<RecordPages> {
    const saved = await vault.unseal(await vault.small.read(PROGRESS_PATH));
    return new RecordPages(vault, progressSchema.parse(saved));
  }

  readShelf(shelf: ShelfAddress): Promise<Versioned[]> {
    return this.turns.runExclusive(async () =>
      (await Promise.all(pagesOf(shelf).map((page) => this.readPage(page)))).flat(),
    );
  }

  readWithPayload(id: string): Promise<Versioned | undefined> {
    return this.turns.runExclusive(async () => {
      const [whole] = await this.readPage(payloadPageOf(id));
      if (!whole) await this.rewind();
      return whole;
    });
  }

  /** The cursor moves last, so an interrupted write is pulled again. */
  store({ changes, cursor, hasMore }: ChangePage, pulledFrom: number): Promise<void> {
    return this.turns.runExclusive(async () => {
      const writes = editsFor(changes).map((edit) => this.editPage(edit));
      // Even when one write fails, the others must end before the next turn begins.
      await Promise.allSettled(writes);
      await Promise.all(writes);
      const wasRewound = this.progress.cursor !== pulledFrom;
      const isNews = cursor !== pulledFrom || !this.progress.isWhole;
      if (isNews && !wasRewound)
        await this.saveProgress({
          cursor,
          hasPulled: this.progress.hasPulled || !hasMore,
          isWhole: !hasMore,
        });
    });
  }

  private async readPage(page: PageAddress): Promise<Versioned[]> {
    const lines = [...(await this.readLines(page))];
    const entries = await Promise.all(
      lines.map(async ([id, sealed]) => {
        const entry = (await this.vault.unseal(sealed)) as Versioned | undefined;
        return entry?.record.id === id ? entry : undefined;
      }),
    );
    if (entries.includes(undefined)) {
      const sound = new Map(lines.filter((_, index) => entries[index]));
      // If the store is too full for the repair, the next read meets the damage again.
      await Promise.allSettled([this.rewind().then(() => this.writeLines(page, sound))]);
    }
    return entries.filter((entry) => entry !== undefined);
  }

  private async editPage(edit: PageEdit): Promise<void> {
    const lines = await this.readLines(edit);
    await Promise.all(
      [...edit.entries].map(async ([id, entry]) =>
        entry ? lines.set(id, await this.vault.seal(entry)) : lines.delete(id),
      ),
    );
    await this.writeLines(edit, lines);
  }

  private async readLines({ store, path }: PageAddress): Promise<Lines> {
    const text = await this.vault[store].read(path).catch(() => DAMAGED_LINE);
    const lines = text?.split('\n') ?? [];
    return new Map(lines.map((line) => line.split(' ')).map(([id = '', sealed = '']) => [id, sealed]));
  }

  private writeLines({ store, path }: PageAddress, lines: Lines): Promise<void> {
    if (lines.size === 0) return this.vault[store].remove(path);
    return this.vault[store].write(path, [...lines].map((line) => line.join(' ')).join('\n'));
  }

  /** Makes the next pull fetch everything, which brings back whatever was damaged. */
  private rewind(): Promise<void> {
    return this.saveProgress({ ...this.progress, cursor: 0, isWhole: false });
  }

  private async saveProgress(progress: Progress): Promise<void> {
    await this.vault.small.write(PROGRESS_PATH, await this.vault.seal(progress));
    this.progress = progress;
  }
}
