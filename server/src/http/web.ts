import { REDIRECT_PATH } from '@astrology/contract/account';
import fastifyStatic from '@fastify/static';
import type { FastifyPluginAsync } from 'fastify';

const CONTENT_HASH = /^[^?]*[0-9a-f]{32}/;

/** Serves the app's web build, using the .br and .gz copies that the build leaves beside each file. */
export const webBuild: FastifyPluginAsync<{ root: string }> = async (app, { root }) => {
  app.addHook('onSend', async (request, reply) => {
    const isPermanent = reply.statusCode < 400 && CONTENT_HASH.test(request.url);
    reply.header('cache-control', isPermanent ? 'public, max-age=31536000, immutable' : 'no-cache');
  });
  await app.register(fastifyStatic, { root, preCompressed: true, dotfiles: 'ignore' });
  app.get(`/${REDIRECT_PATH}`, { schema: { hide: true } }, (_request, reply) => reply.sendFile('index.html'));
};
