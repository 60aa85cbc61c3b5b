import type { PlanId, Store } from '@mining-claims/core/billing/subscription';

export interface StoreSubscription {
  planId: PlanId;
  /** The end of the paid or grace period. Null when it is refunded, unpaid or paused. */
  expiresAt: Date | null;
  willRenew: boolean;
  /** The user ID that the app attached to the purchase. Null for one made outside the app. */
  accountId: string | null;
}

export interface StoreNotification {
  body: unknown;
  /** The request's `Authorization` header. */
  authorization: string | undefined;
}

/** A purchase or notification is forged, malformed or for another product. Retrying cannot help. */
export class VerificationError extends Error {}

/** A subscription ID stays the same across renewals. Any error but `VerificationError` is an outage. */
export interface StoreVerifier {
  /** Returns the subscription ID of the purchase that a phone presented as `token`. */
  readPurchase(token: string): Promise<string>;
  /** Authenticates `notification`, and returns the ID of its subscription, or null if it has none. */
  readNotification(notification: StoreNotification): Promise<string | null>;
  /** Asks the store for the current state. */
  fetchSubscription(subscriptionId: string): Promise<StoreSubscription>;
}

/** A store without credentials has no entry. */
export type StoreVerifiers = Partial<Record<Store, StoreVerifier>>;
