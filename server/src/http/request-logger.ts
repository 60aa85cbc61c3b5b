import type { FastifyBaseLogger, FastifyRequest } from 'fastify';
import type { Logger } from 'pino';

/** Logs a request without its query string, which can hold a user's position or search text. */
export function createRequestLogger(logger: Logger): FastifyBaseLogger {
  const serializeRequest = ({ method, url, ip }: FastifyRequest): object => ({
    method,
    path: url.split('?')[0],
    ip,
  });
  return logger.child({}, { serializers: { req: serializeRequest } });
}
