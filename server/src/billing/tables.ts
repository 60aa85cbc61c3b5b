import type { PlanId, Store } from '@mining-claims/core/billing/subscription';

/** A store's last known state of a subscription. See `StoreSubscription` for the shared columns. */
export interface SubscriptionTable {
  store: Store;
  subscriptionId: string;
  userId: string;
  planId: PlanId;
  expiresAt: Date | null;
  willRenew: boolean;
  /** When the request for this state was sent to the store. */
  checkedAt: Date;
}

export interface BillingTables {
  subscriptions: SubscriptionTable;
}
