import type { Database } from '../db/tables';
import { ApiError } from '../http/errors';
import { Ledger } from './Ledger';
import { RecordReader } from './RecordReader';
import { RecordWriter } from './RecordWriter';

/** A write gives nothing back when deletion has beaten it. */
export function unlessGone<Stored>(stored: Stored | null | undefined): Stored {
  if (!stored) throw new ApiError('gone', 'This record, or the one it belongs to, has been deleted');
  return stored;
}

/** One account's records. Each write is a transaction of its own, unless several share one through `transact`. */
export class OwnedRecords extends RecordReader {
  readonly put: RecordWriter['put'] = (...write) => this.transact((writer) => writer.put(...write));
  readonly update: RecordWriter['update'] = (...write) => this.transact((writer) => writer.update(...write));
  readonly remove: RecordWriter['remove'] = (...write) => this.transact((writer) => writer.remove(...write));

  /** Use only `writer` inside: SQLite has one connection, so any other query would wait for ever. */
  transact<Result>(work: (writer: RecordWriter) => Promise<Result>): Promise<Result> {
    return this.db.transaction().execute(async (trx) => {
      const ledger = await Ledger.lock(trx, this.ownerId);
      const result = await work(new RecordWriter(trx, this.ownerId, ledger));
      await ledger.save(trx);
      return result;
    });
  }
}

/** The only way to the records tables. It offers nothing until an owner is named. */
export class RecordRepository {
  constructor(private readonly db: Database) {}

  of(ownerId: string): OwnedRecords {
    return new OwnedRecords(this.db, ownerId);
  }
}
