import { randomUUID } from 'node:crypto';
import type { Session } from '@mining-claims/core/accounts/user';
import { createAccessToken } from '@mining-claims/server/accounts/access';
import type { Dependencies } from '@mining-claims/server/dependencies';

/** Creates an account and signs it in, without the e-mailed code. */
export async function createUserSession(
  dependencies: Dependencies,
  { isPro = false, email = `${randomUUID()}@example.com` } = {},
): Promise<Session> {
  const createdAt = dependencies.clock.getNow();
  const proExpiresAt = isPro ? new Date(createdAt.getTime() + 3 * 365 * 86_400_000) : null;
  const { id } = await dependencies.database
    .insertInto('users')
    .values({ email, passwordHash: '', proExpiresAt, createdAt })
    .returning('id')
    .executeTakeFirstOrThrow();
  return {
    accessToken: await createAccessToken(dependencies, id),
    refreshToken: '',
    user: {
      id,
      email,
      isPro,
      proExpiresAt: proExpiresAt?.toISOString() ?? null,
      currentProvince: null,
      createdAt: createdAt.toISOString(),
    },
  };
}
