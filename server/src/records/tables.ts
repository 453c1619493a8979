import type { CollectionName } from '@astrology/contract/records';

export interface RecordRow {
  ownerId: string;
  collection: CollectionName;
  id: string;
  parentId: string | null;
  /** Orders a list by creation. */
  firstVersion: number;
  version: number;
  bytes: number;
  /** The record as JSON. A deleted record leaves its row with null here, which tells other devices. */
  body: string | null;
}

/** One row for each account. Every write locks it, so versions are committed in order. */
export interface LedgerRow {
  ownerId: string;
  version: number;
  selfId: string | null;
  /** Live records by collection, as JSON. */
  counts: string;
}

/** Finds what a deletion touches without reading the account. */
interface LinkRow {
  ownerId: string;
  collection: CollectionName;
  id: string;
  target: string;
}

interface AppliedWriteRow {
  ownerId: string;
  writeId: string;
}

export interface RecordTables {
  records: RecordRow;
  recordLedgers: LedgerRow;
  recordLinks: LinkRow;
  appliedWrites: AppliedWriteRow;
}
