import { afterDeletions, recordKey } from '@astrology/contract/links';
import {
  schemaOf,
  type AnyRecord,
  type CollectionName,
  type Listed,
  type RecordOf,
} from '@astrology/contract/records';
import type { Change } from '@astrology/contract/sync';
import { action, compareShallow, computed, makeObservable, observable, runInAction } from 'mobx';
import type { QueuedWrite } from '../../services/cache/outboxStorage';
import { hasPayload, withoutPayload, type ShelfAddress } from '../../services/cache/pageLayout';
import type { RecordPages, Versioned } from '../../services/cache/RecordPages';
import type { Outbox, SyncStatus } from './Outbox';

export interface ShelfParts {
  pages: RecordPages;
  outbox: Outbox;
  requestSync: () => void;
}

/** Records as the user should see them: the server's copy, with this device's queued writes laid over it. */
export class RecordShelf<Name extends CollectionName> {
  protected readonly confirmed = observable.map<string, Versioned<Listed<Name>>>([], { deep: false });
  private readonly hasRead = observable.box(false);
  private reading: Promise<void> | undefined;

  constructor(
    protected readonly address: ShelfAddress<Name>,
    protected readonly parts: ShelfParts,
  ) {
    makeObservable<RecordShelf<Name>, 'queued' | 'visible'>(this, {
      queued: computed({ equals: compareShallow }),
      visible: computed({ keepAlive: true }),
      list: computed({ keepAlive: true, equals: compareShallow }),
      apply: action,
    });
  }

  get isLoaded(): boolean {
    this.loadInBackground();
    return this.hasRead.get();
  }

  /** In no particular order. It stays the same array until something changes. */
  get list(): readonly Listed<Name>[] {
    return [...this.visible.values()];
  }

  get(id: string): Listed<Name> | undefined {
    return this.visible.get(id);
  }

  load(): Promise<void> {
    this.reading ??= this.readPages().catch((error: unknown) => {
      this.reading = undefined;
      throw error;
    });
    return this.reading;
  }

  async remove(id: string): Promise<void> {
    const { collection } = this.address;
    await this.parts.outbox.add(() => ({ collection, id, record: null, before: null, baseVersion: 0 }));
    this.parts.requestSync();
  }

  statusOf(id: string): SyncStatus {
    return this.parts.outbox.statuses.get(recordKey(this.address.collection, id)) ?? 'synced';
  }

  /** Shows a record that the server has just answered with, ahead of the pull that stores it. */
  accept(record: RecordOf<Name>): void {
    this.loadInBackground();
    this.apply({ id: record.id, version: 0, record });
    this.parts.requestSync();
  }

  /** A shelf that nobody has opened stays empty, and finds the change on disk later. */
  apply({ id, version, record }: Pick<Change, 'id' | 'version' | 'record'>): void {
    if (!this.reading) return;
    const listed = record && this.listed(record);
    if (listed) this.confirmed.set(id, { version, record: listed });
    else this.confirmed.delete(id);
  }

  private get queued(): QueuedWrite[] {
    return this.parts.outbox.writes.filter((write) => write.collection === this.address.collection);
  }

  private get visible(): Map<string, Listed<Name>> {
    this.loadInBackground();
    const { deletedKeys } = this.parts.outbox;
    const { collection } = this.address;
    const visible = new Map<string, Listed<Name>>();
    const show = (id: string, record: AnyRecord | null): void => {
      const kept = record && afterDeletions(collection, record, deletedKeys);
      if (kept) visible.set(id, kept as Listed<Name>);
      else visible.delete(id);
    };
    this.confirmed.forEach(({ record }, id) => show(id, record));
    for (const { id, record } of this.queued)
      show(id, record && !deletedKeys.has(recordKey(collection, id)) ? withoutPayload(record) : null);
    return visible;
  }

  /** A chart's schema needs its payload, so a chart is validated when it is read whole. */
  private listed(record: AnyRecord): Listed<Name> | undefined {
    const { collection } = this.address;
    const listed = hasPayload(collection)
      ? withoutPayload(record)
      : schemaOf(collection).safeParse(record).data;
    return listed as Listed<Name> | undefined;
  }

  /** A read that fails is tried again at the next touch. */
  private loadInBackground(): void {
    if (!this.reading) this.load().catch(() => undefined);
  }

  private async readPages(): Promise<void> {
    const entries = await this.parts.pages.readShelf(this.address);
    runInAction(() => {
      for (const { version, record } of entries)
        if (!this.confirmed.has(record.id)) this.apply({ id: record.id, version, record });
      this.hasRead.set(true);
    });
  }
}
