import type { onRequestHookHandler } from 'fastify';
import helmet from 'helmet';

// Fastify's own plugin builds this anew for every request.
const setHeaders = helmet({
  contentSecurityPolicy: {
    // Helmet's defaults would force HTTPS on a home network and stop the sign-in form returning to the app.
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", 'data:', 'blob:'],
      baseUri: ["'none'"],
      objectSrc: ["'none'"],
      frameAncestors: ["'none'"],
    },
  },
  // The sign-in window hands its result to the page that opened it.
  crossOriginOpenerPolicy: false,
});

export const securityHeaders: onRequestHookHandler = (request, reply, done) =>
  setHeaders(request.raw, reply.raw, () => done());
