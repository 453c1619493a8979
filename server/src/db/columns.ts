import type { ColumnBuilderCallback } from 'kysely';

export const required: ColumnBuilderCallback = (column) => column.notNull();

export const key: ColumnBuilderCallback = (column) => column.notNull().primaryKey();

/** For every `ownerId`: purging a user then removes the row. */
export const owner: ColumnBuilderCallback = (column) =>
  column.notNull().references('users.id').onDelete('cascade');
