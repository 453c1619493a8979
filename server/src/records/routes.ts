import { idSchema } from '@astrology/contract/primitives';
import {
  COLLECTION_NAMES,
  COLLECTIONS,
  schemaOf,
  type CollectionName,
  type RecordOf,
} from '@astrology/contract/records';
import {
  changePageSchema,
  CHANGES_PATH,
  changesQuerySchema,
  RECORD_BYTES,
  servedFieldsSchema,
  writeOptionsSchema,
  type Served,
  type WriteOptions,
} from '@astrology/contract/sync';
import { z } from 'zod';
import type { Routes } from '../context';
import { ApiError } from '../http/errors';
import { RecordRepository, unlessGone, type OwnedRecords } from './RecordRepository';

const LIST_LENGTH = 2000;

const params = z.object({ id: idSchema });
const listQuerySchema = z.object({
  within: idSchema.optional(),
  offset: z.coerce.number().int().min(0).default(0),
  limit: z.coerce.number().int().min(1).max(LIST_LENGTH).default(LIST_LENGTH),
});

type App = Parameters<Routes>[0];

const notFound = (): ApiError => new ApiError('notFound', 'No such record');
const servedSchemaOf = (name: CollectionName): z.ZodType =>
  z.intersection(schemaOf(name), servedFieldsSchema);

async function write(
  records: OwnedRecords,
  name: CollectionName,
  record: RecordOf<CollectionName>,
  { writeId, baseVersion }: WriteOptions,
): Promise<Served<CollectionName>> {
  const stored = await records.transact(async (writer) => {
    const isRepeat = writeId !== undefined && !(await writer.claim(writeId));
    return isRepeat ? writer.get(name, record.id) : writer.put(name, record, baseVersion);
  });
  return unlessGone(stored);
}

function addReadAndDelete(app: App, repository: RecordRepository, name: CollectionName): void {
  const { path } = COLLECTIONS[name];
  const [tags, record] = [[name], servedSchemaOf(name)];

  const list = {
    tags,
    summary: 'List, oldest first',
    querystring: listQuerySchema,
    response: { 200: z.array(record) },
  };
  app.get(path, { schema: list }, async ({ user, query: { within, offset, limit } }, reply) => {
    const found = await repository.of(user.id).list(name, { within, page: { offset, limit: limit + 1 } });
    const next = `${path}?offset=${offset + limit}&limit=${limit}${within ? `&within=${within}` : ''}`;
    if (found.length > limit) reply.header('link', `<${next}>; rel="next"`);
    return found.slice(0, limit);
  });

  const read = { tags, summary: 'Read one', params, response: { 200: record } };
  app.get(`${path}/:id`, { schema: read }, async ({ user, params: { id } }) => {
    const found = await repository.of(user.id).get(name, id);
    if (!found) throw notFound();
    return found;
  });

  const remove = {
    tags,
    summary: 'Delete for good',
    params,
    querystring: writeOptionsSchema.pick({ writeId: true }),
  };
  app.delete(`${path}/:id`, { schema: remove }, async ({ user, params: { id }, query }, reply) => {
    const records = repository.of(user.id);
    // A device's queued deletion may overtake the write that creates the record.
    if (!query.writeId && !(await records.get(name, id))) throw notFound();
    await records.remove(name, id);
    return reply.code(204).send();
  });
}

function addWrites(app: App, repository: RecordRepository, name: CollectionName): void {
  const { path } = COLLECTIONS[name];
  const [shared, record] = [{ tags: [name], body: schemaOf(name) }, servedSchemaOf(name)];

  const create = { ...shared, summary: 'Create', response: { 201: record } };
  app.post(path, { bodyLimit: RECORD_BYTES, schema: create }, async ({ user, body }, reply) =>
    reply.code(201).send(await write(repository.of(user.id), name, body, { baseVersion: 0 })),
  );

  const replace = {
    ...shared,
    summary: 'Create or replace',
    params,
    querystring: writeOptionsSchema,
    response: { 200: record },
  };
  app.put(
    `${path}/:id`,
    { bodyLimit: RECORD_BYTES, schema: replace },
    ({ user, params: { id }, body, query }) => {
      if (id !== body.id) throw new ApiError('invalid', 'The id in the path and the id in the body differ');
      return write(repository.of(user.id), name, body, query);
    },
  );
}

export const recordRoutes: Routes = (app, { db }, done) => {
  const repository = new RecordRepository(db);
  // Records were validated when written. Checking them again would let one bad record block a whole page.
  app.setSerializerCompiler(() => (data) => JSON.stringify(data));

  for (const name of COLLECTION_NAMES) {
    addReadAndDelete(app, repository, name);
    if (COLLECTIONS[name].writer === 'device') addWrites(app, repository, name);
  }

  const changes = {
    summary: 'What changed after a cursor',
    querystring: changesQuerySchema,
    response: { 200: changePageSchema },
  };
  app.get(CHANGES_PATH, { schema: changes }, ({ user, query }) =>
    repository.of(user.id).changesSince(query.cursor),
  );
  done();
};
