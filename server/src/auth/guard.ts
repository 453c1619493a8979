import { TIME_ZONE_HEADER } from '@astrology/contract/account';
import { planAllows, type PremiumFeature } from '@astrology/contract/plans';
import { isZone } from '@astrology/engine/time';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ServerContext } from '../context';
import { ApiError } from '../http/errors';
import { bearerOf, type Bearer } from './sessions';

export interface Caller extends Bearer {
  timeZone: string;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route that is not public. */
    user: Caller;
  }
  interface FastifyContextConfig {
    public?: boolean;
    /** Refuses a plan without this feature. */
    feature?: PremiumFeature;
  }
}

export const premiumRequired = (feature: PremiumFeature): ApiError =>
  new ApiError('premiumRequired', 'This needs the premium plan', { feature });

export function requireFeature({ plan }: Pick<Caller, 'plan'>, feature: PremiumFeature): void {
  if (!planAllows(plan, feature)) throw premiumRequired(feature);
}

export function timeZoneOf(request: FastifyRequest): string {
  const zone = request.headers[TIME_ZONE_HEADER];
  return typeof zone === 'string' && isZone(zone) ? zone : 'Etc/UTC';
}

/** Every route in this scope needs a bearer token unless it says `config: { public: true }`. */
export function guardRoutes(app: FastifyInstance, context: ServerContext): void {
  app.decorateRequest('user');
  app.addHook('onRoute', (route) => {
    if (!route.config?.public) route.schema = { ...route.schema, security: [{ bearer: [] }] };
  });
  app.addHook('onRequest', async (request, reply) => {
    const { config } = request.routeOptions;
    if (config.public) return;
    reply.header('cache-control', 'no-store');
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
    request.user = { ...(await bearerOf(context, 'access', token)), timeZone: timeZoneOf(request) };
    if (config.feature) requireFeature(request.user, config.feature);
  });
}
