import { ApiError } from '@mining-claims/core/api/api-error';
import type { FastifyRequest } from 'fastify';
import { jwtVerify, SignJWT } from 'jose';
import type { Dependencies } from '../dependencies';
import type { ApiServer } from '../http/api-server';

export type AccessLevel = 'public' | 'account' | 'pro';

export interface RequestUser {
  id: string;
  isPro: boolean;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    access: AccessLevel;
  }
}

type AccessDependencies = Pick<Dependencies, 'database' | 'clock' | 'settings'>;

const usersByRequest = new WeakMap<FastifyRequest, RequestUser>();

export function createAccessToken(
  { clock, settings }: AccessDependencies,
  userId: string,
): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(userId)
    .setExpirationTime(new Date(clock.getNow().getTime() + 900_000))
    .sign(Buffer.from(settings.tokenSecret));
}

/** Throws 401 without a valid token, and 403 `pro_required` when `level` is `pro` and the user is not. */
export async function authorizeRequest(
  { database, clock, settings }: AccessDependencies,
  request: FastifyRequest,
  level: 'account' | 'pro',
): Promise<RequestUser> {
  const token = request.headers.authorization?.replace(/^Bearer /, '') ?? '';
  const verified = await jwtVerify(token, Buffer.from(settings.tokenSecret), {
    currentDate: clock.getNow(),
  }).catch(() => null);
  const row =
    verified?.payload.sub &&
    (await database
      .selectFrom('users')
      .select(['id', 'proExpiresAt'])
      .where('id', '=', verified.payload.sub)
      .executeTakeFirst());
  if (!row) throw new ApiError(401, 'unauthorized', 'The Authorization header has no valid token');
  const isPro = row.proExpiresAt !== null && row.proExpiresAt > clock.getNow();
  if (level === 'pro' && !isPro) throw new ApiError(403, 'pro_required', 'This route requires Pro');
  return { id: row.id, isPro };
}

/** Authorizes a request for a tile of a Pro layer. */
export async function authorizeProTileRequest(
  dependencies: AccessDependencies,
  request: FastifyRequest,
): Promise<void> {
  await authorizeRequest(dependencies, request, 'pro');
}

/** Returns the caller of a route whose `config.access` is `account` or `pro`. */
export function getRequestUser(request: FastifyRequest): RequestUser {
  const user = usersByRequest.get(request);
  if (!user) throw new Error(`Route ${request.routeOptions.url} is public and has no user`);
  return user;
}

/** Enforces each route's `config.access`. */
export function enforceRouteAccess(server: ApiServer, dependencies: AccessDependencies): void {
  server.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (access === 'account' || access === 'pro')
      usersByRequest.set(request, await authorizeRequest(dependencies, request, access));
  });
}
