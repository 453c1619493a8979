import type { AnyRecord, CollectionName, RecordOf } from '@astrology/contract/records';
import type { ChangePage, Served } from '@astrology/contract/sync';
import type { SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../db/tables';
import type { RecordRow } from './tables';

const PAGE_RECORDS = 1000;
const PAGE_BYTES = 1024 * 1024;

interface ListOptions {
  /** The id of the conversation, chart or person that the records belong to. */
  within?: string;
  /** Only the newest so many. */
  last?: number;
  page?: { offset: number; limit: number };
}

export const recordIn = ({ body }: Pick<RecordRow, 'body'>): AnyRecord | null =>
  body === null ? null : (JSON.parse(body) as AnyRecord);

export function served<Name extends CollectionName>(row: RecordRow): Served<Name> {
  return Object.assign(recordIn(row) as RecordOf<Name>, { ownerId: row.ownerId, version: row.version });
}

/** Reads one account's records. Every query starts from `rows`, and so cannot leave the account. */
export class RecordReader {
  constructor(
    protected readonly db: Database,
    protected readonly ownerId: string,
  ) {}

  async get<Name extends CollectionName>(collection: Name, id: string): Promise<Served<Name> | undefined> {
    const row = await this.rowOf(collection, id);
    return row?.body ? served<Name>(row) : undefined;
  }

  /** Oldest first. */
  async list<Name extends CollectionName>(
    collection: Name,
    { within, last, page }: ListOptions = {},
  ): Promise<Served<Name>[]> {
    let query = this.rowsIn(collection).selectAll().where('body', 'is not', null);
    if (within !== undefined) query = query.where('parentId', '=', within);
    if (page) query = query.limit(page.limit).offset(page.offset);
    const rows =
      last === undefined
        ? await query.orderBy('firstVersion').execute()
        : (await query.orderBy('firstVersion', 'desc').limit(last).execute()).reverse();
    return rows.map((row) => served<Name>(row));
  }

  async changesSince(cursor: number): Promise<ChangePage> {
    const newer = this.rows().where('version', '>', cursor).orderBy('version');
    const sizes = await newer.select('bytes').limit(PAGE_RECORDS).execute();
    if (sizes.length === 0) return { changes: [], cursor, hasMore: false };
    let total = 0;
    const fitting = sizes.filter(({ bytes }) => (total += bytes) <= PAGE_BYTES).length;
    const rows = await newer
      .selectAll()
      .limit(fitting + 1)
      .execute();
    const changes = rows.slice(0, fitting).map((row) => {
      const { collection, id, parentId, version } = row;
      return { collection, id, parentId, version, record: recordIn(row) };
    });
    return { changes, cursor: changes.at(-1)?.version ?? cursor, hasMore: rows.length > fitting };
  }

  protected rowOf(collection: CollectionName, id: string): Promise<RecordRow | undefined> {
    return this.rowsIn(collection).selectAll().where('id', '=', id).executeTakeFirst();
  }

  protected rowsIn(collection: CollectionName): SelectQueryBuilder<Tables, 'records', object> {
    return this.rows().where('collection', '=', collection);
  }

  private rows(): SelectQueryBuilder<Tables, 'records', object> {
    return this.db.selectFrom('records').where('ownerId', '=', this.ownerId);
  }
}
