import { ERROR_CODES, ERROR_STATUS, type ErrorBody, type ErrorCode } from '@astrology/contract/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/** A refusal. Throw it from any hook or handler; `details` join the body. */
export class ApiError extends Error {
  readonly body: ErrorBody;

  constructor(code: ErrorCode, message: string, details: Partial<ErrorBody> = {}) {
    super(message);
    this.body = { ...details, code, message };
  }
}

function bodyOf(error: FastifyError | ApiError): ErrorBody {
  if (error instanceof ApiError) return error.body;
  const { statusCode = ERROR_STATUS.internal, message } = error;
  if (statusCode >= ERROR_STATUS.internal) return { code: 'internal', message: 'The server failed' };
  return { code: ERROR_CODES.find((code) => ERROR_STATUS[code] === statusCode) ?? 'invalid', message };
}

export function sendError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const body = bodyOf(error);
  if (body.code === 'internal') request.log.error({ err: error, req: request }, 'Request failed');
  reply.code(ERROR_STATUS[body.code]).type('application/json').send(body);
}
