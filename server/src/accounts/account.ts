import type { Account } from '@mining-claims/core/accounts/user';
import { ApiError } from '@mining-claims/core/api/api-error';
import { findActiveSubscription } from '../billing/subscription-repository';
import { removeUserMedia } from '../media/remove-user-media';
import { loadUser, type AccessDependencies } from './access';
import { verifyPassword } from './passwords';
import { enforcePasswordRateLimits } from './rate-limits';
import { signToken } from './tokens';
import { deleteUser, isProAt, type UserRow } from './user-repository';

const TILE_TOKEN_LIFETIME_DAYS = 7;

/** Returns the same token all day (UTC), so that the map's request header rarely changes. */
function createTileToken(dependencies: AccessDependencies, user: UserRow): Promise<string> {
  const expiresAt = new Date(dependencies.clock.getNow());
  expiresAt.setUTCHours(24 * TILE_TOKEN_LIFETIME_DAYS, 0, 0, 0);
  const claims = { subject: user.id, version: user.tokenVersion };
  return signToken(dependencies, 'tiles', claims, expiresAt);
}

export async function getAccount(
  dependencies: AccessDependencies,
  userId: string,
): Promise<Account> {
  const { database, clock, settings } = dependencies;
  const user = await loadUser(dependencies, userId);
  const isPro = isProAt(user, clock.getNow());
  return {
    user: {
      id: user.id,
      email: user.email,
      isPro,
      proExpiresAt: user.proExpiresAt?.toISOString() ?? null,
      currentProvince: user.currentProvince,
      createdAt: user.createdAt.toISOString(),
    },
    subscription: (await findActiveSubscription(database, userId, clock.getNow())) ?? null,
    tileToken: isPro ? await createTileToken(dependencies, user) : null,
    offlineEntitlementHours: settings.offlineEntitlementHours,
  };
}

/** Deletes the user's rows and files. When the files cannot be removed, the account stays. */
export async function deleteAccount(
  dependencies: AccessDependencies,
  userId: string,
  password: string,
  ipAddress: string,
): Promise<void> {
  const user = await loadUser(dependencies, userId);
  await enforcePasswordRateLimits(dependencies, user.email, ipAddress);
  if (!(await verifyPassword(user.passwordHash, password)))
    throw new ApiError(403, 'wrong_password', 'password does not match the account');
  await dependencies.database.transaction().execute(async (transaction) => {
    await deleteUser(transaction, user);
    await removeUserMedia(dependencies.settings.dataDirectory, userId);
  });
}
