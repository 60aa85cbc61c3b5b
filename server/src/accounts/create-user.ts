import { randomInt } from 'node:crypto';
import type { AccessDependencies } from './access';
import { hashWithSecret } from './tokens';
import { insertUser, isDeletedUser, type UserRow } from './user-repository';

const MAX_INITIAL_TOKEN_VERSION = 2 ** 30;

/**
 * A phone stores items under their owner's ID. When a restored backup lacks an account, signing up
 * again must give the same ID, so that the phone shows those items and syncs them. After a deletion
 * it must give another, so that no phone uploads the deleted items again.
 */
async function deriveUserId(dependencies: AccessDependencies, seed: string): Promise<string> {
  const hash = hashWithSecret(dependencies, ['user-id', seed]);
  const userId = hash.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
  return (await isDeletedUser(dependencies.database, userId))
    ? deriveUserId(dependencies, userId)
    : userId;
}

/** Returns undefined when `email` already has an account. */
export async function createUser(
  dependencies: AccessDependencies,
  email: string,
  passwordHash: string,
): Promise<UserRow | undefined> {
  return insertUser(dependencies.database, {
    id: await deriveUserId(dependencies, email),
    email,
    passwordHash,
    // The tokens of an account that a restore lost must not work for a later one with the same ID.
    tokenVersion: randomInt(MAX_INITIAL_TOKEN_VERSION),
    createdAt: dependencies.clock.getNow(),
  });
}
