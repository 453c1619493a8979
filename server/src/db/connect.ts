import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { CompiledQuery, Kysely, PostgresDialect, SqliteAdapter, SqliteDialect, SqliteDriver } from 'kysely';
import type { DatabaseConnection } from 'kysely';
import { LRUCache } from 'lru-cache';
import pg from 'pg';
import type { Settings } from '../settings';
import type { Database } from './tables';

/** Takes the write lock first. A plain BEGIN fails, without waiting, if another process writes in between. */
class ImmediateDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

/** Kysely migrates SQLite outside a transaction, so a crash or a second process would leave half a schema. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

export function connectSqlite(file: string): Database {
  const database = new Sqlite(file);
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  // Deleted rows are overwritten, and so cannot be read back out of the file.
  database.pragma('secure_delete = ON');
  // Kysely prepares every query afresh, which costs more than running most of them.
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 200,
    memoMethod: (sql) => database.prepare(sql),
  });
  const config = {
    database: { prepare: (sql: string) => statements.memo(sql), close: () => database.close() },
  };
  const dialect = new SqliteDialect(config);
  dialect.createDriver = () => new ImmediateDriver(config);
  dialect.createAdapter = () => new TransactionalAdapter();
  return new Kysely({ dialect });
}

export function connectPostgres(connectionString: string): Database {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 10_000 });
  // Counts and bigint columns arrive as numbers, as they do from SQLite.
  pool.on('connect', (client) => client.setTypeParser(pg.types.builtins.INT8, Number));
  // The pool replaces a connection that drops, idle or in use. Unheard, the drop would end the process.
  pool.on('connect', (client) => client.on('error', () => undefined));
  pool.on('error', () => undefined);
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}

export const sqliteFileIn = (folder: string): string => join(folder, 'astrology.sqlite');

export function connectDatabase({ DATABASE_URL, DATA_DIR }: Settings): Database {
  if (DATABASE_URL) return connectPostgres(DATABASE_URL);
  mkdirSync(DATA_DIR, { recursive: true, mode: 0o700 });
  return connectSqlite(sqliteFileIn(DATA_DIR));
}
