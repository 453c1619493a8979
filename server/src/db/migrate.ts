import { Migrator } from 'kysely';
import { accountMigration } from '../account/migration';
import { libraryMigration } from '../library/migration';
import { recordsMigration } from '../records/migration';
import type { Database } from './tables';

/** Run in name order. A released migration is never edited: add the next one. */
const MIGRATIONS = {
  '001-accounts': accountMigration,
  '002-records': recordsMigration,
  // Empty, but databases have it on record.
  '003-library': { up: () => Promise.resolve() },
  '004-library-tables': libraryMigration,
};

export async function migrate(db: Database): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw new Error('The database could not be prepared', { cause: error });
}
