import type { Migration } from 'kysely';
import { key, owner, required } from '../db/columns';

export const accountMigration: Migration = {
  async up({ schema }) {
    const steps = [
      schema
        .createTable('credentials')
        .addColumn('id', 'text', key)
        .addColumn('email', 'text', (column) => column.notNull().unique())
        .addColumn('passwordHash', 'text', required)
        .addColumn('recoveryHash', 'text', required)
        .addColumn('lastUsedAt', 'text', required),
      schema
        .createTable('users')
        .addColumn('id', 'text', key)
        .addColumn('credentialId', 'text', (column) => column.unique().references('credentials.id'))
        .addColumn('createdAt', 'text', required)
        .addColumn('deletedAt', 'text')
        .addColumn('locale', 'text', required)
        .addColumn('plan', 'text', required)
        .addColumn('offerId', 'text')
        .addColumn('planRenewsAt', 'text')
        .addColumn('chatUsedToday', 'integer', required)
        .addColumn('chatDay', 'text', required)
        .addColumn('chatResetsAt', 'text', required),
      schema
        .createTable('authorizationCodes')
        .addColumn('codeHash', 'text', key)
        .addColumn('ownerId', 'text', owner)
        .addColumn('redirectUri', 'text', required)
        .addColumn('codeChallenge', 'text', required)
        .addColumn('expiresAt', 'text', required),
      schema
        .createTable('tokens')
        .addColumn('accessHash', 'text', key)
        .addColumn('refreshHash', 'text', (column) => column.notNull().unique())
        .addColumn('sessionId', 'text', required)
        .addColumn('ownerId', 'text', owner)
        .addColumn('replaces', 'text')
        .addColumn('accessExpiresAt', 'text', required)
        .addColumn('expiresAt', 'text', required),
      schema.createIndex('tokensByOwner').on('tokens').column('ownerId'),
      schema
        .createTable('signInAttempts')
        .addColumn('emailHash', 'text', key)
        .addColumn('attempts', 'integer', required)
        .addColumn('expiresAt', 'text', required),
    ];
    for (const step of steps) await step.execute();
  },
};
