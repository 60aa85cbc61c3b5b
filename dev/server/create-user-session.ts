import { randomUUID } from 'node:crypto';
import type { Session } from '@mining-claims/core/accounts/user';
import { createUser } from '@mining-claims/server/accounts/create-user';
import { hashPassword } from '@mining-claims/server/accounts/passwords';
import { createSession } from '@mining-claims/server/accounts/sessions';
import { grantPro } from '@mining-claims/server/billing/subscription-repository';
import type { Dependencies } from '@mining-claims/server/dependencies';

const PRO_DURATION_MS = 3 * 365 * 86_400_000;

interface UserOptions {
  isPro?: boolean;
  email?: string;
  /** Without one, no password matches the account, and no time is spent on hashing. */
  password?: string;
}

/** Creates an account and signs it in, without the e-mailed code. */
export async function createUserSession(
  dependencies: Dependencies,
  {
    isPro = false,
    email = `user-${randomUUID().slice(-12)}@example.com`,
    password,
  }: UserOptions = {},
): Promise<Session> {
  const { database, clock } = dependencies;
  const createdAt = clock.getNow();
  const passwordHash = password ? await hashPassword(password) : '';
  const user = await createUser(dependencies, email, passwordHash);
  if (!user) throw new Error(`email ${email} already has an account`);
  if (isPro) await grantPro(database, user.id, new Date(createdAt.getTime() + PRO_DURATION_MS));
  return createSession(dependencies, user.id);
}
