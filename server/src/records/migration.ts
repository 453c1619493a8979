import type { Migration } from 'kysely';

export const recordsMigration: Migration = { up: () => Promise.resolve() };
