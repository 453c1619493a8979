import { COLLECTIONS, type AnyRecord, type CollectionName, type Link } from './records';

export const recordKey = (collection: CollectionName, id: string): string => `${collection}/${id}`;

const idsIn = (value: unknown): string[] => [value].flat().filter((id) => typeof id === 'string');

/** Every record that this one points to. */
export const targetsOf = (collection: CollectionName, record: AnyRecord): (Link & { id: string })[] =>
  COLLECTIONS[collection].links.flatMap((link) => idsIn(record[link.field]).map((id) => ({ ...link, id })));

export function parentIdOf(collection: CollectionName, record: AnyRecord): string | null {
  const { parent } = COLLECTIONS[collection];
  return (parent && idsIn(record[parent])[0]) ?? null;
}

/** The record as deletions leave it: itself, a copy without the dead links, or null if it goes too. */
export function afterDeletions<Kept extends AnyRecord>(
  collection: CollectionName,
  record: Kept,
  deletedKeys: ReadonlySet<string>,
): Kept | null {
  if (deletedKeys.size === 0) return record;
  let kept = record;
  for (const { field, to, id, onDelete, forgets = [] } of targetsOf(collection, record)) {
    if (!deletedKeys.has(recordKey(to, id))) continue;
    if (onDelete === 'remove') return null;
    const value = kept[field];
    kept = { ...kept, [field]: Array.isArray(value) ? idsIn(value).filter((each) => each !== id) : null };
    for (const facts of forgets) if (facts in kept) kept = { ...kept, [facts]: null };
  }
  return kept;
}
