import { userSchema } from '@astrology/contract/account';
import type { Routes } from '../context';
import { deleteAccount, readUser } from './users';

const response = { 200: userSchema };

export const accountRoutes: Routes = (app, context, done) => {
  app.get(
    '/account',
    { schema: { summary: 'The signed-in user, with plan and quota', response } },
    ({ user }) => readUser(context, user),
  );

  app.put(
    '/account',
    { schema: { summary: "Record the user's language", body: userSchema.pick({ locale: true }), response } },
    async ({ user, body }) => {
      await context.db.updateTable('users').set(body).where('id', '=', user.id).execute();
      return readUser(context, user);
    },
  );

  app.delete('/account', { schema: { summary: 'Delete the account' } }, async ({ user }, reply) => {
    await deleteAccount(context, user.id);
    return reply.code(204).send();
  });
  done();
};
