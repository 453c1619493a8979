import { z } from 'zod';
import { idSchema } from './primitives';
import { COLLECTION_NAMES, type CollectionName, type RecordOf } from './records';

export const CHANGES_PATH = '/changes';
export const RECORD_BYTES = 256 * 1024;

/** Each write in an account gets a higher version than the last, so a version also serves as a cursor. */
const versionSchema = z.int().min(0);
const versionInQuerySchema = z.coerce.number().int().min(0);

export const collectionNameSchema = z.enum(COLLECTION_NAMES);
export const anyRecordSchema = z.looseObject({ id: idSchema });

export const servedFieldsSchema = z.object({ ownerId: idSchema, version: versionSchema });
export type Served<Name extends CollectionName> = RecordOf<Name> & z.infer<typeof servedFieldsSchema>;

export const writeOptionsSchema = z.object({
  /** A write that repeats an earlier one's id changes nothing. */
  writeId: idSchema.optional(),
  /** The version that was edited, or 0 for a new record. Any other stored version is a 409. */
  baseVersion: versionInQuerySchema.optional(),
});
export type WriteOptions = z.infer<typeof writeOptionsSchema>;

export const changesQuerySchema = z.object({ cursor: versionInQuerySchema.default(0) });

const changeSchema = z.object({
  collection: collectionNameSchema,
  id: idSchema,
  parentId: idSchema.nullable(),
  version: versionSchema,
  /** Null once deleted. It is checked against its own schema apart, so one bad record spoils no page. */
  record: anyRecordSchema.nullable(),
});
export type Change = z.infer<typeof changeSchema>;

export const changePageSchema = z.object({
  changes: z.array(changeSchema),
  cursor: versionSchema,
  hasMore: z.boolean(),
});
export type ChangePage = z.infer<typeof changePageSchema>;
