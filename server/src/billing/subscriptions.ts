import { ApiError } from '@mining-claims/core/api/api-error';
import type { Store } from '@mining-claims/core/billing/subscription';
import { z } from 'zod';
import { findUserById } from '../accounts/user-repository';
import type { Dependencies } from '../dependencies';
import { VerificationError, type StoreNotification, type StoreVerifier } from './store-verifier';
import {
  listOverdueRenewals,
  listUsersWithOverdueRenewal,
  lockSubscription,
  updateProExpiry,
  upsertSubscription,
  type SubscriptionKey,
} from './subscription-repository';

type BillingDependencies = Pick<Dependencies, 'database' | 'clock' | 'logger' | 'storeVerifiers'>;

const RECHECK_INTERVAL_MS = 10 * 60_000;

/** Runs `operation` on the verifier of `store`. Throws 400 for a refusal and 503 for an outage. */
async function callStore<Result>(
  { storeVerifiers, logger }: BillingDependencies,
  store: Store,
  operation: (verifier: StoreVerifier) => Promise<Result>,
): Promise<Result> {
  const verifier = storeVerifiers[store];
  if (!verifier) throw new ApiError(503, 'store_unavailable', `${store} has no credentials`);
  try {
    return await operation(verifier);
  } catch (error) {
    if (error instanceof VerificationError)
      throw new ApiError(400, 'verification_failed', error.message);
    // Only the text is logged: an HTTP client's error holds the request and its credentials.
    logger.error({ store, reason: String(error) }, 'A request to the store failed');
    throw new ApiError(503, 'store_unavailable', `${store} did not answer`);
  }
}

/**
 * Stores the current state of a subscription, and returns its owner: the account that it was bought
 * for, or else the one that it is bound to, or else `claimantId`. Without an owner nothing is stored.
 */
async function syncSubscription(
  dependencies: BillingDependencies,
  key: SubscriptionKey,
  claimantId?: string,
): Promise<string | undefined> {
  const checkedAt = dependencies.clock.getNow();
  const { accountId, ...state } = await callStore(dependencies, key.store, (verifier) =>
    verifier.fetchSubscription(key.subscriptionId),
  );
  const buyerId = z.uuid().safeParse(accountId).data;

  return dependencies.database.transaction().execute(async (transaction) => {
    const stored = await lockSubscription(transaction, key);
    if (stored && stored.checkedAt > checkedAt) return stored.userId;
    const buyer = buyerId ? await findUserById(transaction, buyerId) : undefined;
    const userId = buyer?.id ?? stored?.userId ?? claimantId;
    if (!userId) return undefined;
    await upsertSubscription(transaction, { ...key, ...state, userId, checkedAt });
    await updateProExpiry(transaction, userId);
    if (stored && stored.userId !== userId) await updateProExpiry(transaction, stored.userId);
    return userId;
  });
}

/** Idempotent. Throws 409 when the purchase belongs to another account, for which it is then stored. */
export async function recordPurchase(
  dependencies: BillingDependencies,
  userId: string,
  { store, token }: { store: Store; token: string },
): Promise<void> {
  const subscriptionId = await callStore(dependencies, store, (verifier) =>
    verifier.readPurchase(token),
  );
  if ((await syncSubscription(dependencies, { store, subscriptionId }, userId)) !== userId)
    throw new ApiError(409, 'purchase_bound', 'The purchase belongs to another account');
}

/** A notification only says which subscription to fetch, so its order and repetition do not matter. */
export async function handleNotification(
  dependencies: BillingDependencies,
  store: Store,
  notification: StoreNotification,
): Promise<void> {
  const subscriptionId = await callStore(dependencies, store, (verifier) =>
    verifier.readNotification(notification),
  );
  if (subscriptionId !== null) await syncSubscription(dependencies, { store, subscriptionId });
}

/** Rechecks every user whose subscription should have renewed, so that no reminder is withheld from one who paid. */
export async function recheckAllOverdueRenewals(dependencies: BillingDependencies): Promise<void> {
  for (const userId of await listUsersWithOverdueRenewal(
    dependencies.database,
    dependencies.clock.getNow(),
  ))
    await recheckOverdueRenewals(dependencies, userId);
}

/** Recovers a renewal whose notification is late or lost. The stored state stays if the store fails. */
export async function recheckOverdueRenewals(
  dependencies: BillingDependencies,
  userId: string,
): Promise<void> {
  const now = dependencies.clock.getNow();
  const checkedBefore = new Date(now.getTime() - RECHECK_INTERVAL_MS);
  for (const key of await listOverdueRenewals(dependencies.database, userId, now, checkedBefore)) {
    try {
      await syncSubscription(dependencies, key);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      dependencies.logger.warn({ userId, reason: error.message }, 'A renewal was not rechecked');
    }
  }
}
