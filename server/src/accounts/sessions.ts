import type { Session } from '@mining-claims/core/accounts/user';
import { ApiError } from '@mining-claims/core/api/api-error';
import { createAccessToken, type AccessDependencies } from './access';
import { getAccount } from './account';
import {
  deleteSession,
  insertSession,
  rotateSession,
  type SessionRow,
} from './credential-repository';
import { signToken, verifyToken } from './tokens';
import { isSessionOfDeletedUser } from './user-repository';

/** Counted from the last refresh. It spans the winter between two field seasons. */
const SESSION_LIFETIME_MS = 365 * 86_400_000;

function getSessionExpiry({ clock }: AccessDependencies): Date {
  return new Date(clock.getNow().getTime() + SESSION_LIFETIME_MS);
}

async function issueTokens(
  dependencies: AccessDependencies,
  { id, userId, generation, expiresAt }: SessionRow,
): Promise<Session> {
  const claims = { subject: id, version: generation };
  return {
    ...(await getAccount(dependencies, userId)),
    accessToken: await createAccessToken(dependencies, userId),
    refreshToken: await signToken(dependencies, 'refresh', claims, expiresAt),
  };
}

export async function createSession(
  dependencies: AccessDependencies,
  userId: string,
): Promise<Session> {
  const expiresAt = getSessionExpiry(dependencies);
  return issueTokens(
    dependencies,
    await insertSession(dependencies.database, { userId, expiresAt }),
  );
}

/**
 * Rotates `refreshToken`. A token stays valid until its successor is used, so a phone that lost the
 * response can repeat the request. Use after that means that it was copied, and ends the session.
 */
export async function refreshSession(
  dependencies: AccessDependencies,
  refreshToken: string,
): Promise<Session> {
  const { database, clock } = dependencies;
  const claims = await verifyToken(dependencies, refreshToken, ['refresh']);
  if (claims) {
    const expiresAt = getSessionExpiry(dependencies);
    const rotation = { id: claims.subject, generation: claims.version, expiresAt };
    const session = await rotateSession(database, rotation, clock.getNow());
    if (session) return issueTokens(dependencies, session);
    if (await isSessionOfDeletedUser(database, claims.subject))
      throw new ApiError(401, 'account_deleted', 'The account of refreshToken was deleted');
    await deleteSession(database, claims.subject);
  }
  throw new ApiError(401, 'session_expired', 'refreshToken is invalid, expired or revoked');
}

export async function revokeSession(
  dependencies: AccessDependencies,
  refreshToken: string,
): Promise<void> {
  const claims = await verifyToken(dependencies, refreshToken, ['refresh']);
  if (claims) await deleteSession(dependencies.database, claims.subject);
}
