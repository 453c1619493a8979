import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { connectPostgres } from '../src/db/connect';

/** With DATABASE_URL set, the address of a new, empty database on that server; otherwise no address. */
export async function scratchPostgres() {
  if (!process.env.DATABASE_URL) return { url: undefined, drop: async () => {} };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = connectPostgres(process.env.DATABASE_URL);
  await sql`create database ${sql.id(name)}`.execute(admin);
  const url = new URL(process.env.DATABASE_URL);
  url.pathname = name;
  return {
    url: url.href,
    async drop() {
      await sql`drop database ${sql.id(name)} with (force)`.execute(admin);
      await admin.destroy();
    },
  };
}

/** The rows of every table, by table name. */
export async function everyRow(db) {
  const listing = process.env.DATABASE_URL
    ? sql`select tablename as name from pg_tables where schemaname = current_schema()`
    : sql`select name from sqlite_master where type = 'table'`;
  const rows = {};
  for (const { name } of (await listing.execute(db)).rows)
    rows[name] = await db.selectFrom(name).selectAll().execute();
  return rows;
}
