import { ApiError } from '@mining-claims/core/api/api-error';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/** Sends every failure as `{ code, message }`. The cause of an unexpected error is only logged. */
export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  if (error instanceof ApiError) {
    return reply.status(error.statusCode).send({ code: error.code, message: error.message });
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    const code = error.statusCode === 429 ? 'rate_limited' : 'invalid_request';
    return reply.status(error.statusCode).send({ code, message: error.message });
  }
  request.log.error(error);
  return reply.status(500).send({ code: 'internal_error', message: 'Internal server error' });
}
