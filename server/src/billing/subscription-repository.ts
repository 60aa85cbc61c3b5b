import type { Store, Subscription } from '@mining-claims/core/billing/subscription';
import { sql } from 'kysely';
import type { Database } from '../database/database';
import type { SubscriptionTable } from './tables';

export interface SubscriptionKey {
  store: Store;
  subscriptionId: string;
}

export function findActiveSubscription(
  database: Database,
  userId: string,
  now: Date,
): Promise<Subscription | undefined> {
  return database
    .selectFrom('subscriptions')
    .select(['store', 'planId', 'willRenew'])
    .where('userId', '=', userId)
    .where('expiresAt', '>', now)
    .orderBy('expiresAt', 'desc')
    .executeTakeFirst();
}

/** Lists the subscriptions that were due to renew by `now`, and were last checked before `checkedBefore`. */
export function listOverdueRenewals(
  database: Database,
  userId: string,
  now: Date,
  checkedBefore: Date,
): Promise<SubscriptionKey[]> {
  return database
    .selectFrom('subscriptions')
    .select(['store', 'subscriptionId'])
    .where('userId', '=', userId)
    .where('willRenew', '=', true)
    .where(({ eb, or }) => or([eb('expiresAt', 'is', null), eb('expiresAt', '<=', now)]))
    .where('checkedAt', '<', checkedBefore)
    .execute();
}

export async function listUsersWithOverdueRenewal(
  database: Database,
  now: Date,
): Promise<string[]> {
  const rows = await database
    .selectFrom('subscriptions')
    .select('userId')
    .distinct()
    .where('willRenew', '=', true)
    .where('expiresAt', '<=', now)
    .execute();
  return rows.flatMap(({ userId }) => userId ?? []);
}

/** Locks `key`, stored or not, until `transaction` ends. Returns its row. */
export async function lockSubscription(
  transaction: Database,
  { store, subscriptionId }: SubscriptionKey,
): Promise<SubscriptionTable | undefined> {
  const lockName = `subscription:${store}:${subscriptionId}`;
  await sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`.execute(transaction);
  return transaction
    .selectFrom('subscriptions')
    .selectAll()
    .where('store', '=', store)
    .where('subscriptionId', '=', subscriptionId)
    .executeTakeFirst();
}

export async function upsertSubscription(
  transaction: Database,
  subscription: SubscriptionTable,
): Promise<void> {
  await transaction
    .insertInto('subscriptions')
    .values(subscription)
    .onConflict((conflict) =>
      conflict.columns(['store', 'subscriptionId']).doUpdateSet(subscription),
    )
    .execute();
}

/** Sets `users.pro_expires_at` from the user's grant and subscriptions. */
export async function updateProExpiry(transaction: Database, userId: string): Promise<void> {
  // The update must take its snapshot after the lock, to see a concurrent change of another subscription.
  await sql`select from users where id = ${userId} for no key update`.execute(transaction);
  await sql`
    update users
    set pro_expires_at = greatest(
      pro_granted_until,
      (select max(expires_at) from subscriptions where user_id = users.id)
    )
    where id = ${userId}
  `.execute(transaction);
}

/** Replaces the operator's grant of Pro. */
export function grantPro(database: Database, userId: string, proGrantedUntil: Date): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('users')
      .set({ proGrantedUntil })
      .where('id', '=', userId)
      .execute();
    await updateProExpiry(transaction, userId);
  });
}
