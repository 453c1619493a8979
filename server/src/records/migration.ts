import type { Migration } from 'kysely';
import { owner, required } from '../db/columns';

export const recordsMigration: Migration = {
  async up({ schema }) {
    const ownedTable = (name: string) => schema.createTable(name).addColumn('ownerId', 'text', owner);
    const ownedIndex = (name: string, table: string, columns: string[]) =>
      schema
        .createIndex(name)
        .on(table)
        .columns(['ownerId', ...columns]);

    const statements = [
      ownedTable('records')
        .addColumn('collection', 'text', required)
        .addColumn('id', 'text', required)
        .addColumn('parentId', 'text')
        .addColumn('firstVersion', 'bigint', required)
        .addColumn('version', 'bigint', required)
        .addColumn('bytes', 'integer', required)
        .addColumn('body', 'text')
        .addPrimaryKeyConstraint('recordsKey', ['ownerId', 'collection', 'id']),
      ownedIndex('recordsByVersion', 'records', ['version']).unique(),
      ownedIndex('recordsByAge', 'records', ['collection', 'firstVersion']),
      ownedIndex('recordsByParent', 'records', ['collection', 'parentId', 'firstVersion']),

      ownedTable('recordLedgers')
        .addColumn('version', 'bigint', required)
        .addColumn('selfId', 'text')
        .addColumn('counts', 'text', required)
        .addPrimaryKeyConstraint('recordLedgersKey', ['ownerId']),

      ownedTable('recordLinks')
        .addColumn('collection', 'text', required)
        .addColumn('id', 'text', required)
        .addColumn('target', 'text', required)
        .addPrimaryKeyConstraint('recordLinksKey', ['ownerId', 'collection', 'id', 'target']),
      ownedIndex('recordLinksByTarget', 'recordLinks', ['target', 'collection', 'id']),

      ownedTable('appliedWrites')
        .addColumn('writeId', 'text', required)
        .addPrimaryKeyConstraint('appliedWritesKey', ['ownerId', 'writeId']),
    ];
    for (const statement of statements) await statement.execute();
  },
};
