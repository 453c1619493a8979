import formbody from '@fastify/formbody';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { accountFor } from '../../account/users';
import type { Routes } from '../../context';
import { submitForm } from '../credentials';
import { formSchema, lookSchema, pageQuerySchema, type PageQuery } from '../form';
import { grantCode } from '../oauth';
import { allowedRedirects } from '../redirects';
import { badLinkPage, formPage, recoveryCodePage } from './pages';

const PATH = '/auth/authorize';
const FORM_BYTES = 16 * 1024;

const sendPage = (reply: FastifyReply, status: number, html: string): FastifyReply =>
  reply.code(status).type('text/html; charset=utf-8').header('cache-control', 'no-store').send(html);

const refuseLink = (request: FastifyRequest, reply: FastifyReply): FastifyReply =>
  sendPage(reply, 400, badLinkPage(lookSchema.parse(request.query)));

export const signInPageRoutes: Routes = (app, context, done) => {
  app.register(formbody);
  const countPost = app.createRateLimit({ max: context.settings.SIGN_INS_PER_MINUTE });
  const redirectsFor = (request: FastifyRequest): string[] =>
    allowedRedirects(context.settings, request.host);

  function queryOf(request: FastifyRequest): PageQuery | undefined {
    const query = pageQuerySchema.safeParse(request.query).data;
    return query && redirectsFor(request).includes(query.redirect_uri) ? query : undefined;
  }

  app.get(PATH, { config: { public: true }, schema: { summary: 'The sign-in page' } }, (request, reply) => {
    const query = queryOf(request);
    return query ? sendPage(reply, 200, formPage(query)) : refuseLink(request, reply);
  });

  app.post(
    PATH,
    {
      config: { public: true },
      bodyLimit: FORM_BYTES,
      schema: { summary: 'Sign in, create an account or reset a password', body: formSchema },
    },
    async (request, reply) => {
      const query = queryOf(request);
      if (!query) return refuseLink(request, reply);
      const rate = await countPost(request);
      if (!rate.isAllowed && rate.isExceeded)
        return sendPage(reply, 429, formPage(query, request.body, 'tooFast'));

      const outcome = await submitForm(context, query.mode, request.body);
      if ('problem' in outcome) {
        return sendPage(
          reply,
          outcome.problem === 'lockedOut' ? 429 : 400,
          formPage(query, request.body, outcome.problem),
        );
      }
      const userId = await accountFor(context, outcome.credentialId, query.language);
      const returnUrl = await grantCode(context, query, redirectsFor(request), userId);
      return outcome.recoveryCode
        ? sendPage(reply, 200, recoveryCodePage(query, outcome.recoveryCode, returnUrl))
        : reply.redirect(returnUrl, 303);
    },
  );
  done();
};
