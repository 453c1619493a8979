import { afterDeletions, parentIdOf, recordKey, targetsOf } from '@astrology/contract/links';
import {
  COLLECTION_NAMES,
  COLLECTIONS,
  schemaOf,
  type AnyRecord,
  type CollectionName,
  type RecordOf,
} from '@astrology/contract/records';
import { RECORD_BYTES, type Served } from '@astrology/contract/sync';
import type { Database } from '../db/tables';
import { ApiError } from '../http/errors';
import type { Ledger } from './Ledger';
import { recordIn, RecordReader, served } from './RecordReader';
import type { RecordRow } from './tables';

const CASCADE_BATCH = 200;
/** For one record, and also for one statement: SQLite takes at most 32,766 parameters. */
const MOST_LINKS = 2500;

interface Revision {
  id: string;
  previous: RecordRow | undefined;
  /** Null deletes it. */
  record: AnyRecord | null;
}

/** Writes one account's records inside a transaction that holds its ledger. */
export class RecordWriter extends RecordReader {
  constructor(
    trx: Database,
    ownerId: string,
    private readonly ledger: Ledger,
  ) {
    super(trx, ownerId);
  }

  /** False if a write with this id has been applied before. */
  async claim(writeId: string): Promise<boolean> {
    const inserted = await this.db
      .insertInto('appliedWrites')
      .values({ ownerId: this.ownerId, writeId })
      .onConflict((conflict) => conflict.doNothing())
      .returning('writeId')
      .executeTakeFirst();
    return inserted !== undefined;
  }

  /** Creates or replaces. Null if the record, or one that it cannot outlive, has been deleted. */
  async put<Name extends CollectionName>(
    collection: Name,
    given: RecordOf<Name>,
    baseVersion?: number,
  ): Promise<Served<Name> | null> {
    const valid = schemaOf(collection).parse(given);
    const previous = await this.rowOf(collection, valid.id);
    if (previous?.body === null) return null;
    const record = afterDeletions(collection, valid, await this.deletedTargetsOf(collection, valid));
    if (!record) return null;
    if (previous?.body === JSON.stringify(record)) return served<Name>(previous);
    if (previous && baseVersion !== undefined && baseVersion !== previous.version)
      throw new ApiError('conflict', 'The stored record is not the version that was edited');
    const row = this.revise(collection, { id: record.id, previous, record });
    await this.store(collection, [row]);
    return served<Name>(row);
  }

  async update<Name extends CollectionName>(
    collection: Name,
    id: string,
    change: (current: Served<Name>) => RecordOf<Name>,
  ): Promise<Served<Name> | null> {
    const current = await this.get(collection, id);
    return current ? this.put(collection, change(current)) : null;
  }

  /** Leaves a tombstone even for an unknown id, since the write that creates it may still be on its way. */
  async remove(collection: CollectionName, id: string): Promise<void> {
    const previous = await this.rowOf(collection, id);
    if (previous?.body === null) return;
    await this.store(collection, [this.revise(collection, { id, previous, record: null })]);
    for (const name of COLLECTION_NAMES)
      if (COLLECTIONS[name].links.some(({ to }) => to === collection))
        await this.cascade(name, recordKey(collection, id));
  }

  private async cascade(collection: CollectionName, target: string): Promise<void> {
    const linked = this.db
      .selectFrom('recordLinks')
      .select('id')
      .where((where) => where.and({ ownerId: this.ownerId, target, collection }))
      .limit(CASCADE_BATCH);
    const rows = await this.rowsIn(collection).selectAll().where('id', 'in', linked).execute();
    if (rows.length === 0) return;
    const deleted = new Set([target]);
    const revised = rows.map((previous) => {
      const current = recordIn(previous);
      const record = current && afterDeletions(collection, current, deleted);
      return this.revise(collection, { id: previous.id, previous, record });
    });
    await this.store(collection, revised);
    if (rows.length === CASCADE_BATCH) await this.cascade(collection, target);
  }

  /** Only a parent must have arrived. Any other link may point to a record that is still on its way. */
  private async deletedTargetsOf(collection: CollectionName, record: AnyRecord): Promise<Set<string>> {
    const deleted = new Set<string>();
    const targets = targetsOf(collection, record);
    if (targets.length > MOST_LINKS)
      throw new ApiError('tooLarge', `A record names at most ${MOST_LINKS} others`);
    for (const { field, to, id } of targets) {
      const target = await this.rowOf(to, id);
      if (!target && field === COLLECTIONS[collection].parent)
        throw new ApiError('missingParent', `${field} names nothing in ${to}`);
      if (target?.body === null) deleted.add(recordKey(to, id));
    }
    return deleted;
  }

  private revise(collection: CollectionName, { id, previous, record }: Revision): RecordRow {
    const body = record && JSON.stringify(record);
    const bytes = Buffer.byteLength(body ?? '');
    if (bytes > RECORD_BYTES) throw new ApiError('tooLarge', `A record holds at most ${RECORD_BYTES} bytes`);
    this.ledger.count(collection, (body ? 1 : 0) - (previous?.body ? 1 : 0));
    if (collection === 'people') this.ledger.notePerson(id, record);
    const version = this.ledger.nextVersion();
    const firstVersion = previous?.firstVersion ?? version;
    const parentId = record ? parentIdOf(collection, record) : (previous?.parentId ?? null);
    return { ownerId: this.ownerId, collection, id, parentId, firstVersion, version, bytes, body };
  }

  private async store(collection: CollectionName, rows: readonly RecordRow[]): Promise<void> {
    await this.db
      .insertInto('records')
      .values(rows)
      .onConflict((conflict) =>
        conflict.columns(['ownerId', 'collection', 'id']).doUpdateSet((set) => ({
          parentId: set.ref('excluded.parentId'),
          version: set.ref('excluded.version'),
          bytes: set.ref('excluded.bytes'),
          body: set.ref('excluded.body'),
        })),
      )
      .execute();
    if (COLLECTIONS[collection].links.length > 0) await this.relink(collection, rows);
  }

  private async relink(collection: CollectionName, rows: readonly RecordRow[]): Promise<void> {
    const scope = { ownerId: this.ownerId, collection };
    const ids = rows.map(({ id }) => id);
    await this.db
      .deleteFrom('recordLinks')
      .where((where) => where.and(scope))
      .where('id', 'in', ids)
      .execute();
    const links = rows.flatMap((row) => {
      const record = recordIn(row);
      const targets = record ? targetsOf(collection, record).map(({ to, id }) => recordKey(to, id)) : [];
      return [...new Set(targets)].map((target) => ({ ...scope, id: row.id, target }));
    });
    while (links.length > 0)
      await this.db.insertInto('recordLinks').values(links.splice(0, MOST_LINKS)).execute();
  }
}
