import type { z } from 'zod';
import { chartSchema, noteSchema } from './chart';
import { compatibilitySchema } from './compatibility';
import { conversationSchema, messageSchema } from './conversation';
import { datePickSchema } from './dates';
import { highlightSchema } from './library';
import { memorySchema } from './memory';
import { personSchema } from './person';
import { multiReadingSchema } from './readings';
import { lifeEventSchema, rectificationSchema } from './rectification';

const SCHEMAS = {
  people: personSchema,
  charts: chartSchema,
  notes: noteSchema,
  lifeEvents: lifeEventSchema,
  datePicks: datePickSchema,
  highlights: highlightSchema,
  conversations: conversationSchema,
  messages: messageSchema,
  readings: multiReadingSchema,
  compatibility: compatibilitySchema,
  rectifications: rectificationSchema,
  memories: memorySchema,
};

export type CollectionName = keyof typeof SCHEMAS;
export const COLLECTION_NAMES = Object.keys(SCHEMAS) as CollectionName[];

/** A record of any collection, for code that knows only ids and links. */
export type AnyRecord = { id: string } & Record<string, unknown>;
export type RecordOf<Name extends CollectionName> = z.infer<(typeof SCHEMAS)[Name]> & { id: string };

type WithoutPayload<Whole> = Whole extends { payload: unknown } ? Omit<Whole, 'payload'> : Whole;
/** A record as a list holds it: a chart's payload is read only when the chart is opened. */
export type Listed<Name extends CollectionName> = WithoutPayload<RecordOf<Name>> & { id: string };

/** A field that holds the id, or the ids, of other records. */
export interface Link<Field = string> {
  field: Field;
  to: CollectionName;
  /** What deleting the other record does to this one. */
  onDelete: 'remove' | 'unlink';
  /** Fields with facts about the other record, set to null when it is unlinked. */
  forgets?: readonly string[];
}

export interface Collection<Field = string> {
  path: string;
  /** A device may delete any record, but write only those of its own collections. */
  writer: 'device' | 'server';
  /** The most records one account may hold. */
  limit: number;
  links: readonly Link<Field>[];
  /** The link by which these records are listed. */
  parent?: Field;
}

const removedWith = <const Field>(to: CollectionName, field: Field): Link<Field> => ({
  field,
  to,
  onDelete: 'remove',
});
const unlinkedFrom = <const Field>(to: CollectionName, field: Field): Link<Field> => ({
  field,
  to,
  onDelete: 'unlink',
});

export const COLLECTIONS: Record<CollectionName, Collection> = {
  people: { path: '/people', writer: 'device', limit: 2000, links: [] },
  charts: { path: '/charts', writer: 'device', limit: 20_000, links: [unlinkedFrom('people', 'personId')] },
  notes: {
    path: '/notes',
    writer: 'device',
    limit: 50_000,
    links: [removedWith('charts', 'chartId')],
    parent: 'chartId',
  },
  lifeEvents: {
    path: '/life-events',
    writer: 'device',
    limit: 20_000,
    links: [removedWith('people', 'personId')],
    parent: 'personId',
  },
  datePicks: {
    path: '/date-picks',
    writer: 'device',
    limit: 5000,
    links: [removedWith('people', 'personId'), removedWith('people', 'otherPersonIds')],
  },
  highlights: { path: '/highlights', writer: 'device', limit: 50_000, links: [] },
  conversations: {
    path: '/conversations',
    writer: 'device',
    limit: 5000,
    links: [unlinkedFrom('people', 'personIds')],
  },
  messages: {
    path: '/messages',
    writer: 'server',
    limit: 500_000,
    links: [
      removedWith('conversations', 'conversationId'),
      { ...unlinkedFrom('people', 'personIds'), forgets: ['receipt', 'focus'] },
      unlinkedFrom('charts', 'chartIds'),
    ],
    parent: 'conversationId',
  },
  readings: {
    path: '/readings',
    writer: 'server',
    limit: 20_000,
    links: [removedWith('conversations', 'conversationId'), unlinkedFrom('people', 'personId')],
    parent: 'conversationId',
  },
  compatibility: {
    path: '/compatibility',
    writer: 'server',
    limit: 5000,
    links: [removedWith('people', 'personAId'), removedWith('people', 'personBId')],
  },
  rectifications: {
    path: '/rectifications',
    writer: 'server',
    limit: 5000,
    links: [removedWith('people', 'personId')],
    parent: 'personId',
  },
  memories: {
    path: '/memories',
    writer: 'server',
    limit: 200_000,
    links: [removedWith('conversations', 'conversationId'), removedWith('people', 'personIds')],
    parent: 'conversationId',
  },
} satisfies { [Name in CollectionName]: Collection<keyof RecordOf<Name>> };

export const schemaOf = <Name extends CollectionName>(name: Name): z.ZodType<RecordOf<Name>> =>
  SCHEMAS[name] as z.ZodType as z.ZodType<RecordOf<Name>>;
