import type { Writable } from 'node:stream';
import type { FastifyServerOptions } from 'fastify';

/**
 * Logs name the route's pattern and never the address, whose query may hold a code or a search.
 * An error keeps its type, code and frames: its message may quote a row or a prompt.
 */
export const privateLogger = (level: string, stream?: Writable): FastifyServerOptions['logger'] => ({
  level,
  stream,
  serializers: {
    req: (request) => ({ method: request.method, url: request.routeOptions.url }),
    err: ({ name, code, message, stack = '' }) => ({
      type: name,
      message: code,
      stack: stack.replace(message, ''),
    }),
  },
});
