import { recordKey } from '@astrology/contract/links';
import type { CollectionName } from '@astrology/contract/records';
import { Mutex } from 'async-mutex';
import { action, compareStructural, computed, makeObservable, observable, runInAction } from 'mobx';
import { removeWrite, storeWrite, type QueuedWrite } from '../../services/cache/outboxStorage';
import type { Vault } from '../../services/cache/Vault';

/** `refused` is known not to have been stored; `failed` may have been. A `sent` write waits for the next pull. */
type WriteState = 'waiting' | 'failed' | 'refused' | 'sent';
export type SyncStatus = 'synced' | 'pending' | 'failed';
export type WriteDraft = Omit<QueuedWrite, 'writeId' | 'position' | 'copyId'>;

/** The user's writes, in order, from the tap until a pull brings them back. Nothing is ever evicted. */
export class Outbox {
  private readonly states = observable.map<QueuedWrite, WriteState>([], { deep: false });
  private readonly turns = new Mutex();

  constructor(
    private readonly vault: Vault,
    private readonly newId: () => string,
    saved: readonly QueuedWrite[],
  ) {
    makeObservable(this, {
      writes: computed,
      unsent: computed,
      statuses: computed,
      deletedKeys: computed({ equals: compareStructural }),
      mark: action,
    });
    this.states.replace(saved.map((write): [QueuedWrite, WriteState] => [write, 'waiting']));
  }

  get writes(): QueuedWrite[] {
    return [...this.states.keys()];
  }

  get unsent(): QueuedWrite[] {
    return this.writes.filter((write) => this.stateOf(write) !== 'sent');
  }

  /** By record key, for records that the server does not have yet. */
  get statuses(): Map<string, SyncStatus> {
    const statuses = new Map<string, SyncStatus>();
    for (const write of this.unsent) {
      const key = recordKey(write.collection, write.id);
      if (!statuses.has(key)) statuses.set(key, this.stateOf(write) === 'waiting' ? 'pending' : 'failed');
    }
    return statuses;
  }

  get deletedKeys(): Set<string> {
    const deletions = this.writes.filter((write) => !write.record);
    return new Set(deletions.map(({ collection, id }) => recordKey(collection, id)));
  }

  stateOf(write: QueuedWrite): WriteState | undefined {
    return this.states.get(write);
  }

  writesTo(collection: CollectionName, id: string): QueuedWrite[] {
    return this.writes.filter((write) => write.id === id && write.collection === collection);
  }

  /** Drafts are made one at a time, so each sees the writes asked for before it. */
  add(makeDraft: () => WriteDraft | Promise<WriteDraft>): Promise<void> {
    return this.turns.runExclusive(async () => {
      const draft = await makeDraft();
      const earlier = this.writesTo(draft.collection, draft.id);
      // A write that the server refuses would hold up its own correction, so the correction replaces it.
      const refusedAt = earlier.findIndex((write) => this.stateOf(write) === 'refused');
      const replaced = refusedAt < 0 ? [] : earlier.slice(refusedAt);
      const { before, baseVersion } = replaced[0] ?? draft;
      const writeId = this.newId();
      const position = (this.writes.at(-1)?.position ?? 0) + 1;
      const write = {
        ...draft,
        before,
        baseVersion,
        writeId,
        position,
        copyId: earlier[0]?.copyId ?? writeId,
      };
      await storeWrite(this.vault, write);
      runInAction(() => this.states.set(write, 'waiting'));
      await this.drop(replaced);
    });
  }

  /** Resolves when every write asked for so far is in the queue. */
  settled(): Promise<void> {
    return this.turns.runExclusive(() => undefined);
  }

  mark(write: QueuedWrite, state: WriteState): void {
    if (this.states.has(write)) this.states.set(write, state);
  }

  async drop(writes: readonly QueuedWrite[]): Promise<void> {
    runInAction(() => writes.forEach((write) => this.states.delete(write)));
    for (const write of writes) await removeWrite(this.vault, write);
  }
}
