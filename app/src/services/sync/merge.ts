import { schemaOf, type AnyRecord, type CollectionName } from '@astrology/contract/records';
import isEqual from 'fast-deep-equal';

/** Records typed by hand: when two edits clash, neither may replace the other. */
const TYPED_BY_HAND: readonly CollectionName[] = ['people', 'notes'];

/** Fields in which two different edits can both be honoured. */
const COMBINERS: Partial<Record<string, (mine: string, theirs: string) => string>> = {
  updatedAt: (mine, theirs) => (mine > theirs ? mine : theirs),
  title: (mine, theirs) => `${theirs} / ${mine}`,
};

interface Edits {
  before: AnyRecord | null;
  mine: AnyRecord;
  theirs: AnyRecord;
}

/** Joins two devices' edits of one record, field by field. Null means that both must be kept apart. */
export function mergeEdits(collection: CollectionName, { before, mine, theirs }: Edits): AnyRecord | null {
  const merged = { ...theirs };
  for (const [field, value] of Object.entries(mine)) {
    const [original, other, combine] = [before?.[field], theirs[field], COMBINERS[field]];
    if (isEqual(value, original) || isEqual(value, other)) continue;
    if (isEqual(other, original)) merged[field] = value;
    else if (combine) merged[field] = combine(String(value), String(other));
    else if (TYPED_BY_HAND.includes(collection)) return null;
    else merged[field] = value;
  }
  return schemaOf(collection).safeParse(merged).data ?? null;
}
