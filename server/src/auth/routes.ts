import { sessionRequestSchema, sessionSchema, tokensSchema } from '@astrology/contract/account';
import { readUser } from '../account/users';
import type { Routes } from '../context';
import { timeZoneOf } from './guard';
import { redeemCode } from './oauth';
import { closeSession, openSession, refreshSession } from './sessions';

export const sessionRoutes: Routes = (app, context, done) => {
  app.post(
    '/auth/session',
    {
      config: { public: true },
      schema: {
        summary: 'Exchange a sign-in code for a session',
        body: sessionRequestSchema,
        response: { 200: sessionSchema },
      },
    },
    async (request) => {
      const id = await redeemCode(context, request.body);
      const user = await readUser(context, { id, timeZone: timeZoneOf(request) });
      return { ...(await openSession(context, id)), user };
    },
  );

  app.post(
    '/auth/refresh',
    {
      config: { public: true },
      schema: {
        summary: 'Rotate the tokens',
        body: tokensSchema.pick({ refreshToken: true }),
        response: { 200: tokensSchema },
      },
    },
    ({ body }) => refreshSession(context, body.refreshToken),
  );

  app.delete('/auth/session', { schema: { summary: 'Sign this device out' } }, async ({ user }, reply) => {
    await closeSession(context, user);
    return reply.code(204).send();
  });
  done();
};
