import type { Migration } from 'kysely';

export const libraryMigration: Migration = { up: () => Promise.resolve() };
