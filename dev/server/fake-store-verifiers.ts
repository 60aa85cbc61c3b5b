import type { Store } from '@mining-claims/core/billing/subscription';
import type { Clock } from '@mining-claims/core/time/clock';
import {
  VerificationError,
  type StoreSubscription,
  type StoreVerifier,
} from '@mining-claims/server/billing/store-verifier';
import { z } from 'zod';
import { decodeFakePurchase } from '../stand-ins/fake-purchase-token';

export interface FakeStoreVerifiers extends Record<Store, StoreVerifier> {
  /** Changes what the store reports for the purchase `token`: a renewal, a cancellation or a refund. */
  updateSubscription(token: string, change: Partial<StoreSubscription>): void;
}

const notificationSchema = z.object({ token: z.string() });

/** Accepts the fake gateway's purchases, which expire unless updated. A notification is `{ token }`. */
export function createFakeStoreVerifiers(clock: Clock): FakeStoreVerifiers {
  const changesByToken = new Map<string, Partial<StoreSubscription>>();
  const verifier: StoreVerifier = {
    readPurchase: async (token) => token,
    readNotification: async ({ body }) => notificationSchema.parse(body).token,
    async fetchSubscription(token) {
      const purchase = decodeFakePurchase(token);
      if (!purchase) throw new VerificationError('token is not a fake purchase');
      const expiresAt = new Date(purchase.expiresAt);
      const willRenew = expiresAt > clock.getNow();
      return { ...purchase, expiresAt, willRenew, ...changesByToken.get(token) };
    },
  };
  return {
    'app-store': verifier,
    'google-play': verifier,
    updateSubscription(token, change) {
      changesByToken.set(token, { ...changesByToken.get(token), ...change });
    },
  };
}
