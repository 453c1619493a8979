import { randomUUID } from 'node:crypto';
import { connectPostgres } from '../src/db/connect';

/** With DATABASE_URL set, the address of a new, empty schema in that database; otherwise no address. */
export async function scratchPostgres() {
  if (!process.env.DATABASE_URL) return { url: undefined, drop: async () => {} };
  const schema = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = connectPostgres(process.env.DATABASE_URL);
  await admin.schema.createSchema(schema).execute();
  const url = new URL(process.env.DATABASE_URL);
  url.searchParams.set('options', `-c search_path=${schema}`);
  return {
    url: url.href,
    async drop() {
      await admin.schema.dropSchema(schema).cascade().execute();
      await admin.destroy();
    },
  };
}
