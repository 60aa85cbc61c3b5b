import type { PlanId, Store } from '@mining-claims/core/billing/subscription';

export interface Plan {
  id: PlanId;
  /** The recurring price as the store formats it, in the user's currency. */
  displayPrice: string;
  /** The same as a number, to compare plans. Null when the store does not give one. */
  price: number | null;
}

export interface StorePurchase {
  /** The proof of purchase that the server verifies. */
  token: string;
  /** Tells the store that the purchase was delivered. Until then it stays unfinished, across restarts. */
  finish(): Promise<void>;
}

export type PurchaseResult =
  | { status: 'purchased'; purchase: StorePurchase }
  | { status: 'cancelled' }
  /** The payment awaits an approval or cash. It becomes an unfinished purchase when it completes. */
  | { status: 'pending' };

/** The App Store or Google Play. Each method rejects when the store fails. */
export interface PurchaseGateway {
  store: Store;
  /** Returns the plans that the store sells to this user, in the order of `PLAN_IDS`. */
  getPlans(): Promise<Plan[]>;
  /**
   * Shows the store's payment sheet. The store records `accountId`, a UUID, with the purchase.
   * When the store account already has a subscription, returns that and charges nothing.
   */
  purchasePlan(planId: PlanId, accountId: string): Promise<PurchaseResult>;
  /** Returns the store account's current subscriptions. It may ask the user to sign in to the store. */
  restorePurchases(): Promise<StorePurchase[]>;
  /** Never prompts the user. */
  listUnfinishedPurchases(): Promise<StorePurchase[]>;
  openSubscriptionSettings(): Promise<void>;
}
