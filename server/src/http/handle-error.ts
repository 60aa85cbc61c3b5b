import { ApiError } from '@mining-claims/core/api/api-error';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isConnectionError } from '../database/is-connection-error';

/** The file system's two codes, and PostgreSQL's disk_full. */
const DISK_FULL_CODES = ['ENOSPC', 'EDQUOT', '53100'];
/** Input that is valid in JSON or ISO 8601 and that PostgreSQL cannot hold, by SQLSTATE. */
const UNSTORABLE_VALUE_MESSAGES = new Map([
  ['22021', 'Text must not contain the character U+0000'],
  ['22P05', 'Text must not contain the character U+0000'],
  ['22008', 'A date must be in the year 0001 or later'],
]);

function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.statusCode !== undefined && error.statusCode < 500) {
    const code = error.statusCode === 429 ? 'rate_limited' : 'invalid_request';
    return new ApiError(error.statusCode, code, error.message);
  }
  const valueMessage = UNSTORABLE_VALUE_MESSAGES.get(error.code);
  if (valueMessage) return new ApiError(400, 'invalid_request', valueMessage);
  if (isConnectionError(error))
    return new ApiError(503, 'database_unavailable', 'The database does not answer');
  if (DISK_FULL_CODES.includes(error.code))
    return new ApiError(503, 'storage_full', 'The server has no free disk space');
  return new ApiError(500, 'internal_error', 'Internal server error');
}

/** Sends every failure as `{ code, message }`. The cause of an unexpected error is only logged. */
export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const { statusCode, code, message } = toApiError(error);
  if (statusCode >= 500) request.log.error(error);
  return reply.status(statusCode).type('application/json').send({ code, message });
}

export function handleUnknownRoute({ method }: FastifyRequest): never {
  throw new ApiError(404, 'route_not_found', `No ${method} route has this path`);
}
