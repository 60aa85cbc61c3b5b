import { accountSchema } from '@mining-claims/core/accounts/user';
import { ApiError } from '@mining-claims/core/api/api-error';
import { storeListSchema, type PlanId, type Store } from '@mining-claims/core/billing/subscription';
import { apiAtom } from '../api/use-api';
import type { Plan, PurchaseGateway, StorePurchase } from '../platform/purchase-gateway';
import { servicesAtom, type AppStore } from '../state/services';
import { saveAccount, userAtom } from './session';

export const STORE_NAMES: Record<Store, string> = {
  'app-store': 'the App Store',
  'google-play': 'Google Play',
};

export type PurchaseOutcome =
  | 'active'
  | 'cancelled'
  | 'pending'
  /** No purchase gave Pro: there was none, or it has ended. */
  | 'inactive'
  | 'other-account'
  /** The store has the purchase, but the server does not. It stays unfinished, to be sent again. */
  | 'unconfirmed'
  | 'store-failed';

function getGateway(store: AppStore): PurchaseGateway {
  return store.get(servicesAtom).purchaseGateway;
}

/** Returns no plans unless the server can verify a purchase, so that nobody pays for nothing. */
export async function loadPlans(store: AppStore): Promise<Plan[]> {
  const gateway = getGateway(store);
  const { stores } = await store
    .get(apiAtom)
    .request('/billing/stores', storeListSchema, { isAnonymous: true });
  return stores.includes(gateway.store) ? gateway.getPlans() : [];
}

/** Finishes the store's transaction only once the server has stored it, for whichever account. */
async function submitPurchase(store: AppStore, purchase: StorePurchase): Promise<PurchaseOutcome> {
  let outcome: PurchaseOutcome;
  try {
    const account = await store.get(apiAtom).request('/billing/purchases', accountSchema, {
      method: 'POST',
      body: { store: getGateway(store).store, token: purchase.token },
    });
    await saveAccount(store, account);
    outcome = account.user.isPro ? 'active' : 'inactive';
  } catch (error) {
    const code = error instanceof ApiError ? error.code : null;
    if (code === 'verification_failed') return 'store-failed';
    if (code !== 'purchase_bound') return 'unconfirmed';
    outcome = 'other-account';
  }
  // After a failure the purchase stays unfinished, and `submitUnfinishedPurchases` repeats this.
  await Promise.allSettled([purchase.finish()]);
  return outcome;
}

/** With several purchases, the first of these that any of them has is the outcome. */
const OUTCOME_PRIORITY = ['active', 'unconfirmed', 'other-account', 'store-failed'] as const;

async function submitPurchases(
  store: AppStore,
  listing: Promise<StorePurchase[]>,
): Promise<PurchaseOutcome> {
  const purchases = await listing.catch(() => null);
  if (!purchases) return 'store-failed';
  const outcomes: PurchaseOutcome[] = [];
  for (const purchase of purchases) outcomes.push(await submitPurchase(store, purchase));
  return OUTCOME_PRIORITY.find((outcome) => outcomes.includes(outcome)) ?? 'inactive';
}

export async function purchasePlan(store: AppStore, planId: PlanId): Promise<PurchaseOutcome> {
  const user = store.get(userAtom);
  if (!user) throw new Error('purchasePlan requires a signed-in user');
  const result = await getGateway(store)
    .purchasePlan(planId, user.id)
    .catch(() => null);
  if (!result) return 'store-failed';
  return result.status === 'purchased' ? submitPurchase(store, result.purchase) : result.status;
}

export function restorePurchases(store: AppStore): Promise<PurchaseOutcome> {
  return submitPurchases(store, getGateway(store).restorePurchases());
}

/** Sends the purchases that were paid while the server was unreachable or the app was closed. */
export function submitUnfinishedPurchases(store: AppStore): Promise<PurchaseOutcome> {
  return submitPurchases(store, getGateway(store).listUnfinishedPurchases());
}
