import { idSchema } from '@astrology/contract/primitives';
import { anyRecordSchema, collectionNameSchema } from '@astrology/contract/sync';
import { z } from 'zod';
import type { Vault } from './Vault';

const FOLDER = 'outbox/';
/** A longer write goes to a file, so that weeks offline cannot fill AsyncStorage. */
const INLINE_LENGTH = 2048;
const IN_FILE = 'file';

const queuedWriteSchema = z.object({
  writeId: idSchema,
  position: z.number(),
  collection: collectionNameSchema,
  id: idSchema,
  /** Null for a deletion. */
  record: anyRecordSchema.nullable(),
  /** The record as the user saw it before this edit. */
  before: anyRecordSchema.nullable(),
  /** The server's version of `before`, or 0 if the server is not known to hold it. */
  baseVersion: z.number(),
  /** Where a clashing edit is kept. A run of edits to one record shares it, and so leaves one copy. */
  copyId: idSchema,
});
export type QueuedWrite = z.infer<typeof queuedWriteSchema>;

async function readWrite(vault: Vault, path: string): Promise<QueuedWrite | undefined> {
  const entry = await vault.small.read(path);
  const sealed = entry === IN_FILE ? await vault.files.read(path) : entry;
  return queuedWriteSchema.safeParse(await vault.unseal(sealed)).data;
}

/** A write that cannot be read is passed over but left in place, in case the fault is a passing one. */
export async function readWrites(vault: Vault): Promise<QueuedWrite[]> {
  const paths = await vault.smallPaths(FOLDER);
  const writes = await Promise.all(paths.map((path) => readWrite(vault, path).catch(() => undefined)));
  return writes.filter((write) => write !== undefined).sort((a, b) => a.position - b.position);
}

export async function storeWrite(vault: Vault, write: QueuedWrite): Promise<void> {
  const [path, sealed] = [FOLDER + write.writeId, await vault.seal(write)];
  const fitsInline = sealed.length <= INLINE_LENGTH;
  if (!fitsInline) await vault.files.write(path, sealed);
  await vault.small.write(path, fitsInline ? sealed : IN_FILE);
}

export async function removeWrite(vault: Vault, { writeId }: QueuedWrite): Promise<void> {
  await vault.small.remove(FOLDER + writeId);
  await vault.files.remove(FOLDER + writeId);
}
