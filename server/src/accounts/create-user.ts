import { randomInt } from 'node:crypto';
import type { AccessDependencies } from './access';
import { hashWithSecret } from './tokens';
import { insertUser, type UserRow } from './user-repository';

const MAX_INITIAL_TOKEN_VERSION = 2 ** 30;

/**
 * A phone stores items under their owner's ID. When a restored backup lacks an account, signing up
 * again must give the same ID, so that the phone shows those items and syncs them.
 */
function deriveUserId(dependencies: AccessDependencies, email: string): string {
  const hash = hashWithSecret(dependencies, ['user-id', email]);
  return hash.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}

/** Returns undefined when `email` already has an account. */
export function createUser(
  dependencies: AccessDependencies,
  email: string,
  passwordHash: string,
): Promise<UserRow | undefined> {
  return insertUser(dependencies.database, {
    id: deriveUserId(dependencies, email),
    email,
    passwordHash,
    // The tokens of a deleted account must not work for a later one with the same ID.
    tokenVersion: randomInt(MAX_INITIAL_TOKEN_VERSION),
    createdAt: dependencies.clock.getNow(),
  });
}
