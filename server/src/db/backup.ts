import { closeSync, openSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import type { Settings } from '../settings';
import { sqliteFileIn } from './connect';

/** Writes one consistent copy of the SQLite database, even while the server is running. */
export function backUp({ DATABASE_URL, DATA_DIR }: Settings, file: string): void {
  if (DATABASE_URL) throw new Error('Back PostgreSQL up with pg_dump');
  const database = new Sqlite(sqliteFileIn(DATA_DIR), { fileMustExist: true });
  // Made here so that only its owner can read it, and an earlier backup is never overwritten.
  closeSync(openSync(file, 'wx', 0o600));
  database.prepare('vacuum into ?').run(file);
  database.close();
}
