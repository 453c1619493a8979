import type { Writable } from 'node:stream';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyInstance, type FastifyPluginAsync } from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { sql } from 'kysely';
import { accountRoutes } from './account/routes';
import { guardRoutes } from './auth/guard';
import { signInPageRoutes } from './auth/page/routes';
import { sessionRoutes } from './auth/routes';
import { billingRoutes } from './billing/routes';
import { chatRoutes } from './chat/routes';
import { ApiError, sendError } from './http/errors';
import { securityHeaders } from './http/headers';
import { privateLogger } from './http/logging';
import { webBuild } from './http/web';
import { libraryRoutes } from './library/routes';
import { readingRoutes } from './readings/routes';
import { recordRoutes } from './records/routes';

const BODY_BYTES = 1024 * 1024;
const REQUEST_ARRIVAL_MS = 60_000;

type FeatureOptions = Parameters<typeof recordRoutes>[1] &
  Parameters<typeof chatRoutes>[1] &
  Parameters<typeof readingRoutes>[1] &
  Parameters<typeof libraryRoutes>[1];

export interface ServerOptions extends FeatureOptions {
  /** The folder of the app's web build. Without it only the API is served. */
  webRoot?: string;
  logStream?: Writable;
}

const api: FastifyPluginAsync<FeatureOptions> = async (app, options) => {
  guardRoutes(app, options);
  await app.register(rateLimit, {
    max: options.settings.REQUESTS_PER_MINUTE,
    keyGenerator: (request) => (request.routeOptions.config.public ? request.ip : request.user.id),
  });

  app.get('/health', { config: { public: true, rateLimit: false } }, async () => {
    await sql`select 1`.execute(options.db);
    return { status: 'ok' };
  });
  app.get('/openapi.json', { config: { public: true } }, () => app.swagger());

  await app.register(signInPageRoutes, options);
  await app.register(sessionRoutes, options);
  await app.register(accountRoutes, options);
  await app.register(billingRoutes, options);
  await app.register(recordRoutes, options);
  await app.register(chatRoutes, options);
  await app.register(readingRoutes, options);
  await app.register(libraryRoutes, options);
};

export async function createServer({
  webRoot,
  logStream,
  ...options
}: ServerOptions): Promise<FastifyInstance> {
  const { LOG_LEVEL, TRUST_PROXY } = options.settings;
  const app = Fastify({
    logger: privateLogger(LOG_LEVEL, logStream),
    trustProxy: TRUST_PROXY.length > 0 && TRUST_PROXY,
    bodyLimit: BODY_BYTES,
    requestTimeout: REQUEST_ARRIVAL_MS,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) =>
    sendError(new ApiError('notFound', 'No such route'), request, reply),
  );

  app.addHook('onRequest', securityHeaders);
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Chinese Astrology Ai', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  await app.register(api, options);
  if (webRoot) await app.register(webBuild, { root: webRoot });
  return app;
}
