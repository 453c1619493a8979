import { COLLECTIONS, type AnyRecord, type CollectionName } from '@astrology/contract/records';
import type { Database } from '../db/tables';
import { ApiError } from '../http/errors';
import type { LedgerRow } from './tables';

/** The rules that span an account's records: rising versions, count limits and a single self. */
export class Ledger {
  private readonly counts: Partial<Record<CollectionName, number>>;

  private constructor(private readonly row: LedgerRow) {
    this.counts = JSON.parse(row.counts) as typeof this.counts;
  }

  /** The upsert locks the row until the transaction ends, so an account has one writer at a time. */
  static async lock(trx: Database, ownerId: string): Promise<Ledger> {
    const row = await trx
      .insertInto('recordLedgers')
      .values({ ownerId, version: 0, selfId: null, counts: '{}' })
      .onConflict((conflict) => conflict.column('ownerId').doUpdateSet({ ownerId }))
      .returningAll()
      .executeTakeFirstOrThrow();
    return new Ledger(row);
  }

  /** Never below the clock: after a restore from backup, new writes still come after every device's cursor. */
  nextVersion(): number {
    this.row.version = Math.max(this.row.version + 1, Date.now());
    return this.row.version;
  }

  count(collection: CollectionName, change: number): void {
    const { limit } = COLLECTIONS[collection];
    const count = (this.counts[collection] ?? 0) + change;
    if (change > 0 && count > limit)
      throw new ApiError('accountFull', `An account holds at most ${limit} records in ${collection}`);
    this.counts[collection] = count;
  }

  notePerson(id: string, person: AnyRecord | null): void {
    const { selfId } = this.row;
    if (person?.isSelf && selfId !== null && selfId !== id)
      throw new ApiError('secondSelf', 'This account already has a self');
    if (person?.isSelf) this.row.selfId = id;
    else if (selfId === id) this.row.selfId = null;
  }

  async save(trx: Database): Promise<void> {
    const { ownerId, version, selfId } = this.row;
    await trx
      .updateTable('recordLedgers')
      .set({ version, selfId, counts: JSON.stringify(this.counts) })
      .where('ownerId', '=', ownerId)
      .execute();
  }
}
