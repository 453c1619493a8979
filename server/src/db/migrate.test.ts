import { expect, test } from 'vitest';
import { connectSqlite } from './connect';
import { migrate } from './migrate';

test('a database that has only run the empty library migration gains the library’s tables', async () => {
  const db = connectSqlite(':memory:');
  const tables = ['libraryWorks', 'libraryChapters', 'libraryParaphrases'];
  await migrate(db);
  for (const table of tables) await db.schema.dropTable(table).execute();
  await db.deleteFrom('kysely_migration').where('name', '>', '003-library').execute();

  await migrate(db);
  for (const table of tables) expect(await db.selectFrom(table).selectAll().execute()).toEqual([]);
});
