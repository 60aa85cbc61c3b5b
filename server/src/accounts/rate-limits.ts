import { ApiError } from '@mining-claims/core/api/api-error';
import type { AccessDependencies } from './access';
import { incrementRateLimitCounter } from './credential-repository';
import { hashWithSecret } from './tokens';

const RATE_LIMITS = {
  /** Generous, because a mobile carrier puts many phones behind one IP address. */
  requestsByIp: { maxCount: 100, windowMinutes: 15 },
  passwordsByEmailAndIp: { maxCount: 10, windowMinutes: 15 },
  /** More than one IP address may use in an hour, so one client cannot lock an account. */
  passwordsByEmail: { maxCount: 60, windowMinutes: 60 },
  mailByEmail: { maxCount: 5, windowMinutes: 15 },
  dailyMailByEmail: { maxCount: 20, windowMinutes: 24 * 60 },
  purchasesByUser: { maxCount: 60, windowMinutes: 15 },
};

/**
 * Counts a request by `subjects`, and throws 429 past the limit. The counters are in the database,
 * so that a limit holds across API processes.
 */
export async function enforceRateLimit(
  dependencies: AccessDependencies,
  name: keyof typeof RATE_LIMITS,
  ...subjects: string[]
): Promise<void> {
  const { maxCount, windowMinutes } = RATE_LIMITS[name];
  const now = dependencies.clock.getNow();
  const requestCount = await incrementRateLimitCounter(
    dependencies.database,
    hashWithSecret(dependencies, [name, ...subjects]),
    now,
    new Date(now.getTime() + windowMinutes * 60_000),
  );
  if (requestCount > maxCount) {
    const message = `${name} is limited to ${maxCount} in ${windowMinutes} minutes`;
    throw new ApiError(429, 'rate_limited', message);
  }
}

export async function enforcePasswordRateLimits(
  dependencies: AccessDependencies,
  email: string,
  ipAddress: string,
): Promise<void> {
  await enforceRateLimit(dependencies, 'passwordsByEmailAndIp', email, ipAddress);
  await enforceRateLimit(dependencies, 'passwordsByEmail', email);
}
