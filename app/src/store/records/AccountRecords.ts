import { COLLECTION_NAMES, type AnyRecord, type CollectionName } from '@astrology/contract/records';
import type { Change } from '@astrology/contract/sync';
import { RecordSet } from './RecordSet';
import { RecordShelf, type ShelfParts } from './RecordShelf';

/** Every record of one account. A shelf is read from disk when it is first touched. */
export class AccountRecords {
  readonly people: RecordSet<'people'>;
  readonly charts: RecordSet<'charts'>;
  readonly notes: RecordSet<'notes'>;
  readonly lifeEvents: RecordSet<'lifeEvents'>;
  readonly datePicks: RecordSet<'datePicks'>;
  readonly highlights: RecordSet<'highlights'>;
  readonly conversations: RecordSet<'conversations'>;
  readonly readings: RecordShelf<'readings'>;
  readonly compatibility: RecordShelf<'compatibility'>;
  readonly rectifications: RecordShelf<'rectifications'>;
  readonly memories: RecordShelf<'memories'>;
  private readonly threads = new Map<string | null, RecordShelf<'messages'>>();

  constructor(private readonly parts: ShelfParts) {
    const set = <Name extends CollectionName>(collection: Name): RecordSet<Name> =>
      new RecordSet({ collection, parentId: null }, parts);
    this.people = set('people');
    this.charts = set('charts');
    this.notes = set('notes');
    this.lifeEvents = set('lifeEvents');
    this.datePicks = set('datePicks');
    this.highlights = set('highlights');
    this.conversations = set('conversations');
    this.readings = set('readings');
    this.compatibility = set('compatibility');
    this.rectifications = set('rectifications');
    this.memories = set('memories');
  }

  messagesOf(conversationId: string): RecordShelf<'messages'> {
    const thread =
      this.threads.get(conversationId) ??
      new RecordShelf({ collection: 'messages', parentId: conversationId }, this.parts);
    this.threads.set(conversationId, thread);
    return thread;
  }

  apply(changes: readonly Change[]): void {
    for (const change of changes) {
      const { collection, parentId } = change;
      (collection === 'messages' ? this.threads.get(parentId) : this[collection])?.apply(change);
    }
  }

  /** Whole records of every collection, unsent work included. */
  async readAll(): Promise<Record<string, AnyRecord[]>> {
    const all: Record<string, AnyRecord[]> = {};
    for (const name of COLLECTION_NAMES) all[name] = await this.readCollection(name);
    return all;
  }

  private async readCollection(name: CollectionName): Promise<AnyRecord[]> {
    if (name === 'messages') return this.readMessages();
    await this[name].load();
    if (name !== 'charts') return [...this[name].list];
    const charts = await Promise.all(this.charts.list.map(({ id }) => this.charts.read(id)));
    return charts.filter((chart) => chart !== undefined);
  }

  private async readMessages(): Promise<AnyRecord[]> {
    const threads = this.conversations.list.map(({ id }) => this.messagesOf(id));
    await Promise.all(threads.map((thread) => thread.load()));
    return threads.flatMap((thread) => thread.list);
  }
}
