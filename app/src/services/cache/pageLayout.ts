import type { AnyRecord, CollectionName } from '@astrology/contract/records';

/** What Home needs. These are kept in AsyncStorage and read at start; the rest wait in files until asked for. */
export const STARTUP_COLLECTIONS = ['people', 'conversations'] as const;

/** Records that are read together: a whole collection, or the messages of one conversation. */
export interface ShelfAddress<Name extends CollectionName = CollectionName> {
  collection: Name;
  parentId: string | null;
}

export interface PageAddress {
  store: 'small' | 'files';
  path: string;
}

/** A shelf is spread over pages by id, so that one change rewrites only a part of it. */
const pageCount = ({ collection }: ShelfAddress): number => (collection === 'messages' ? 4 : 16);

function pageAt({ collection, parentId }: ShelfAddress, number: number): PageAddress {
  const folder = collection === 'messages' ? `${collection}/${parentId}` : collection;
  const store = STARTUP_COLLECTIONS.some((name) => name === collection) ? 'small' : 'files';
  return { store, path: `records/${folder}/${number}` };
}

export const pagesOf = (shelf: ShelfAddress): PageAddress[] =>
  Array.from({ length: pageCount(shelf) }, (_, number) => pageAt(shelf, number));

export function pageOf(shelf: ShelfAddress, id: string): PageAddress {
  const checksum = [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return pageAt(shelf, checksum % pageCount(shelf));
}

/** A chart is listed without its payload, and kept whole on a page of its own. */
export const hasPayload = (collection: CollectionName): boolean => collection === 'charts';
export const payloadPageOf = (id: string): PageAddress => ({ store: 'files', path: `payloads/${id}` });

export function withoutPayload({ payload, ...listed }: AnyRecord): AnyRecord {
  return listed;
}
