import type { PlanId } from '@mining-claims/core/billing/subscription';
import type { AppStore } from '../state/services';
import { refreshAccount } from './account-actions';
import { entitlementAtom } from './entitlement';
import {
  purchasePlan,
  restorePurchases,
  submitUnfinishedPurchases,
  type PurchaseOutcome,
} from './purchases';

export type CheckoutTask = { kind: 'purchase'; planId: PlanId } | { kind: 'restore' | 'confirm' };

/** `server-failed` is a failure before the store was asked for a payment. */
export type CheckoutOutcome = PurchaseOutcome | 'server-failed';

/** Charges nobody who already has Pro or has paid for it, or whose purchase could not be delivered now. */
async function purchaseIfNeeded(store: AppStore, planId: PlanId): Promise<CheckoutOutcome> {
  try {
    await refreshAccount(store);
  } catch {
    return 'server-failed';
  }
  if ((await submitUnfinishedPurchases(store)) === 'unconfirmed') return 'unconfirmed';
  return store.get(entitlementAtom) === 'pro' ? 'active' : purchasePlan(store, planId);
}

export function performCheckoutTask(store: AppStore, task: CheckoutTask): Promise<CheckoutOutcome> {
  switch (task.kind) {
    case 'purchase':
      return purchaseIfNeeded(store, task.planId);
    case 'restore':
      return restorePurchases(store);
    case 'confirm':
      return submitUnfinishedPurchases(store);
  }
}
