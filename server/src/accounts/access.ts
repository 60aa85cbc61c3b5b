import { ApiError } from '@mining-claims/core/api/api-error';
import type { FastifyRequest } from 'fastify';
import type { Dependencies } from '../dependencies';
import type { ApiServer } from '../http/api-server';
import { signToken, verifyToken, type TokenScope } from './tokens';
import { findUserById, isProAt, type UserRow } from './user-repository';

const ACCESS_LEVELS = ['public', 'account', 'pro'] as const;
export type AccessLevel = (typeof ACCESS_LEVELS)[number];

export interface RequestUser {
  id: string;
  isPro: boolean;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    access: AccessLevel;
  }
}

export type AccessDependencies = Pick<Dependencies, 'database' | 'clock' | 'settings'>;

const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;

const usersByRequest = new WeakMap<FastifyRequest, RequestUser>();

/** Throws 401 `account_deleted` when there is no such user. */
export async function loadUser(
  { database }: Pick<Dependencies, 'database'>,
  userId: string,
): Promise<UserRow> {
  const user = await findUserById(database, userId);
  if (!user) throw new ApiError(401, 'account_deleted', `User ${userId} does not exist`);
  return user;
}

export async function createAccessToken(
  dependencies: AccessDependencies,
  userId: string,
): Promise<string> {
  const { tokenVersion } = await loadUser(dependencies, userId);
  const expiresAt = new Date(dependencies.clock.getNow().getTime() + ACCESS_TOKEN_LIFETIME_MS);
  return signToken(dependencies, 'api', { subject: userId, version: tokenVersion }, expiresAt);
}

export function readBearerToken(authorization: string | undefined): string {
  return authorization?.match(/^Bearer (.+)$/i)?.[1] ?? '';
}

/** Pro is read from the database on each request, so a refund or a lapse applies at once. */
async function authorizeScopes(
  dependencies: AccessDependencies,
  request: FastifyRequest,
  level: 'account' | 'pro',
  scopes: TokenScope[],
): Promise<RequestUser> {
  const token = readBearerToken(request.headers.authorization);
  const claims = await verifyToken(dependencies, token, scopes);
  const user = claims && (await loadUser(dependencies, claims.subject));
  if (!user || user.tokenVersion !== claims.version)
    throw new ApiError(401, 'unauthorized', 'The Authorization header has no valid token');
  const isPro = isProAt(user, dependencies.clock.getNow());
  if (level === 'pro' && !isPro) throw new ApiError(403, 'pro_required', 'This route requires Pro');
  return { id: user.id, isPro };
}

/** Throws 401 without a valid token, and 403 `pro_required` when `level` is `pro` and the user is not. */
export function authorizeRequest(
  dependencies: AccessDependencies,
  request: FastifyRequest,
  level: 'account' | 'pro',
): Promise<RequestUser> {
  return authorizeScopes(dependencies, request, level, ['api']);
}

/** Authorizes a request for a tile of a Pro layer, by a tile token or an access token. */
export async function authorizeProTileRequest(
  dependencies: AccessDependencies,
  request: FastifyRequest,
): Promise<void> {
  await authorizeScopes(dependencies, request, 'pro', ['tiles', 'api']);
}

/** Returns the caller of a route whose `config.access` is `account` or `pro`. */
export function getRequestUser(request: FastifyRequest): RequestUser {
  const user = usersByRequest.get(request);
  if (!user) throw new Error(`Route ${request.routeOptions.url} is public and has no user`);
  return user;
}

/** Enforces each route's `config.access`. Registering a route without one throws. */
export function enforceRouteAccess(server: ApiServer, dependencies: AccessDependencies): void {
  server.addHook('onRoute', ({ method, url, config }) => {
    if (!config || !ACCESS_LEVELS.includes(config.access)) {
      throw new Error(
        `config.access of ${method} ${url} must be one of ${ACCESS_LEVELS.join(', ')}, received ${config?.access}`,
      );
    }
  });
  server.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (access === 'account' || access === 'pro')
      usersByRequest.set(request, await authorizeRequest(dependencies, request, access));
  });
}
