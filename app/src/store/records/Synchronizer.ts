import { recordKey } from '@astrology/contract/links';
import type { Change } from '@astrology/contract/sync';
import { Mutex } from 'async-mutex';
import { computed, makeObservable, observable, runInAction } from 'mobx';
import { RequestFailure, isFailure } from '../../helpers/http/failure';
import type { QueuedWrite } from '../../services/cache/outboxStorage';
import type { RecordPages } from '../../services/cache/RecordPages';
import type { SyncClient } from '../../services/sync/SyncClient';
import type { Outbox } from './Outbox';

/** Statuses that fault the record itself, so that sending it unchanged is unlikely to help. */
const REFUSALS = [400, 413, 422];

interface SynchronizerParts {
  client: SyncClient;
  outbox: Outbox;
  pages: RecordPages;
  onChanges: (changes: readonly Change[]) => void;
}

/** Sends the outbox and pulls what changed. When to do so is its caller's choice. */
export class Synchronizer {
  /** Whether this device has ever held the whole account. */
  hasPulled: boolean;
  isStorageFull = false;
  /** Whether the latest failure was a count limit. */
  isAccountFull = false;
  private isRunWaiting = false;
  private readonly background = new Mutex();
  // Those waiting behind a call that times out fail with it, and do not wait another 15 seconds each.
  private readonly sending = new Mutex(new RequestFailure('slow'));
  private readonly pulling = new Mutex(new RequestFailure('slow'));

  constructor(private readonly parts: SynchronizerParts) {
    this.hasPulled = parts.pages.progress.hasPulled;
    makeObservable(this, {
      hasPulled: observable,
      isStorageFull: observable,
      isAccountFull: observable,
      unsentCount: computed,
      failedCount: computed,
    });
  }

  /** Records with changes that only this device has. */
  get unsentCount(): number {
    return this.parts.outbox.statuses.size;
  }

  get failedCount(): number {
    return [...this.parts.outbox.statuses.values()].filter((status) => status === 'failed').length;
  }

  /** False while part of the account is known to be missing here: not pulled yet, not stored, or damaged. */
  get holdsEverything(): boolean {
    return this.parts.pages.progress.isWhole && !this.isStorageFull;
  }

  async run(): Promise<void> {
    await this.flush();
    await this.pull();
  }

  /** A burst of calls shares one run. A failure shows on the records it left unsent, and the next run tries again. */
  runInBackground(): void {
    if (this.isRunWaiting) return;
    this.isRunWaiting = true;
    void this.background.runExclusive(() => {
      this.isRunWaiting = false;
      return this.run().catch(() => undefined);
    });
  }

  /** Rejects if the server is out of reach. A write that keeps failing is marked, and holds up only its own record. */
  flush(): Promise<void> {
    return this.sending.runExclusive(async () => {
      const { outbox } = this.parts;
      await outbox.settled();
      const heldUp = new Set<string>();
      for (const write of outbox.unsent) {
        const key = recordKey(write.collection, write.id);
        const isDue = outbox.stateOf(write) && !(write.record && heldUp.has(key));
        if (isDue && !(await this.send(write))) heldUp.add(key);
      }
    });
  }

  private async send(write: QueuedWrite): Promise<boolean> {
    const { client, outbox } = this.parts;
    try {
      await client.deliver(write);
      outbox.mark(write, 'sent');
      return true;
    } catch (error) {
      const { kind, code, status = 0 } = error instanceof RequestFailure ? error : {};
      if (kind === 'signedOut') throw error;
      runInAction(() => (this.isAccountFull = code === 'accountFull'));
      const isRefused = REFUSALS.includes(status);
      const keepsFailing = outbox.stateOf(write) === 'failed' && (status === 500 || status === 409);
      outbox.mark(write, isRefused ? 'refused' : 'failed');
      if (isRefused || keepsFailing) return false;
      if (kind === 'slow') this.sending.cancel();
      throw error;
    }
  }

  private pull(): Promise<void> {
    return this.pulling.runExclusive(async () => {
      const { outbox, pages } = this.parts;
      const sent = outbox.writes.filter((write) => outbox.stateOf(write) === 'sent');
      try {
        while (await this.pullPage());
      } catch (error) {
        if (isFailure(error, 'slow')) this.pulling.cancel();
        // The server has these writes, and they may be what fills the store.
        if (this.isStorageFull) await outbox.drop(sent);
        throw error;
      }
      runInAction(() => (this.hasPulled = pages.progress.hasPulled));
      await outbox.drop(sent);
    });
  }

  /** Resolves to whether there is more to pull. */
  private async pullPage(): Promise<boolean> {
    const { client, pages, onChanges } = this.parts;
    const { cursor } = pages.progress;
    const page = await client.changesSince(cursor);
    const [stored] = await Promise.allSettled([pages.store(page, cursor)]);
    runInAction(() => {
      onChanges(page.changes);
      this.isStorageFull = stored.status === 'rejected';
    });
    if (stored.status === 'rejected') throw stored.reason;
    return page.hasMore || pages.progress.cursor !== page.cursor;
  }
}
