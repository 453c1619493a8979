import type { Migration } from 'kysely';
import { key, required } from '../db/columns';

export const libraryMigration: Migration = {
  async up({ schema }) {
    const chapterTable = (name: string) =>
      schema
        .createTable(name)
        .ifNotExists()
        .addColumn('workId', 'text', required)
        .addColumn('edition', 'text', required)
        .addColumn('chapter', 'integer', required);

    const statements = [
      schema
        .createTable('libraryWorks')
        .ifNotExists()
        .addColumn('id', 'text', key)
        .addColumn('status', 'text', required)
        .addColumn('chapterCount', 'integer', required)
        .addColumn('editions', 'text', required),
      chapterTable('libraryChapters')
        .addColumn('body', 'bytea', required)
        .addPrimaryKeyConstraint('libraryChaptersKey', ['workId', 'edition', 'chapter']),
      chapterTable('libraryParaphrases')
        .addColumn('passage', 'integer', required)
        .addColumn('language', 'text', required)
        .addColumn('text', 'text', required)
        .addColumn('model', 'text', required)
        .addPrimaryKeyConstraint('libraryParaphrasesKey', [
          'workId',
          'edition',
          'chapter',
          'passage',
          'language',
        ]),
    ];
    for (const statement of statements) await statement.execute();
  },
};
