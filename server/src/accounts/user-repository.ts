import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { sql, type Insertable, type Selectable } from 'kysely';
import type { Database } from '../database/database';
import type { UserTable } from './tables';

export type UserRow = Selectable<UserTable>;

export function isProAt({ proExpiresAt }: Pick<UserRow, 'proExpiresAt'>, now: Date): boolean {
  return proExpiresAt !== null && proExpiresAt > now;
}

export function findUserById(database: Database, userId: string): Promise<UserRow | undefined> {
  return database.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst();
}

export function findUserByEmail(database: Database, email: string): Promise<UserRow | undefined> {
  return database.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

/** Returns undefined when `email` already has an account. */
export function insertUser(
  database: Database,
  user: Insertable<UserTable>,
): Promise<UserRow | undefined> {
  return database
    .insertInto('users')
    .values(user)
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
}

/** Also revokes every token of the user. Returns undefined when `email` has no account. */
export async function replacePassword(
  database: Database,
  email: string,
  passwordHash: string,
): Promise<UserRow | undefined> {
  const user = await database
    .updateTable('users')
    .set((expression) => ({ passwordHash, tokenVersion: expression('tokenVersion', '+', 1) }))
    .where('email', '=', email)
    .returningAll()
    .executeTakeFirst();
  if (user) await database.deleteFrom('sessions').where('userId', '=', user.id).execute();
  return user;
}

export async function updateCurrentProvince(
  database: Database,
  userId: string,
  currentProvince: ProvinceCode,
): Promise<void> {
  await database.updateTable('users').set({ currentProvince }).where('id', '=', userId).execute();
}

/** Every other row of the user is deleted by its foreign key. */
export async function deleteUser(database: Database, { id, email }: UserRow): Promise<void> {
  await database
    .insertInto('deletedUsers')
    .values({ id, sessionIds: sql`array(select id from sessions where user_id = ${id})` })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await database.deleteFrom('challenges').where('email', '=', email).execute();
  await database.deleteFrom('users').where('id', '=', id).execute();
}

export async function isDeletedUser(database: Database, userId: string): Promise<boolean> {
  const row = await database
    .selectFrom('deletedUsers')
    .select('id')
    .where('id', '=', userId)
    .executeTakeFirst();
  return row !== undefined;
}

export async function isSessionOfDeletedUser(
  database: Database,
  sessionId: string,
): Promise<boolean> {
  const row = await database
    .selectFrom('deletedUsers')
    .select('id')
    .where('sessionIds', '@>', sql<string[]>`array[${sessionId}::uuid]`)
    .executeTakeFirst();
  return row !== undefined;
}
