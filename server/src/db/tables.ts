import type { Kysely } from 'kysely';
import type { AccountTables } from '../account/tables';
import type { LibraryTables } from '../library/tables';
import type { RecordTables } from '../records/tables';

export type Tables = AccountTables & RecordTables & LibraryTables;

/** The database or a transaction on it. */
export type Database = Kysely<Tables>;
