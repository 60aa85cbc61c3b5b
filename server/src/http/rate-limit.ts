import { normalizeIP, type RateLimitPluginOptions } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import { getRequestUser } from '../accounts/access';

const REQUESTS_PER_MINUTE_BY_USER = 1200;
/** A carrier puts many phones behind one address. This allows 300 that each send 20 a minute. */
const REQUESTS_PER_MINUTE_BY_ADDRESS = 6000;
/** A process forgets the counters of the least recent clients beyond this number. */
const MAX_CLIENT_COUNT = 50_000;

function isPublicRoute(request: FastifyRequest): boolean {
  return request.routeOptions.config.access === 'public';
}

/**
 * Counts by user on routes that have one, and by address on the others, in each process's memory.
 * A route with its own `config.rateLimit` has its own counters, with the same keys.
 */
export const RATE_LIMIT_OPTIONS: RateLimitPluginOptions = {
  timeWindow: '1 minute',
  cache: MAX_CLIENT_COUNT,
  keyGenerator: (request) =>
    isPublicRoute(request) ? normalizeIP(request.ip) : getRequestUser(request).id,
  max: (request) =>
    isPublicRoute(request) ? REQUESTS_PER_MINUTE_BY_ADDRESS : REQUESTS_PER_MINUTE_BY_USER,
};
