import type {
  Plan,
  PurchaseGateway,
  StorePurchase,
} from '@mining-claims/app/src/platform/purchase-gateway';
import type { PlanId } from '@mining-claims/core/billing/subscription';
import type { Clock } from '@mining-claims/core/time/clock';
import { encodeFakePurchase } from './fake-purchase-token';

export interface FakePurchaseGateway extends PurchaseGateway {
  /** What the store's payment sheet does. `expired` sells a subscription whose period is over. */
  outcome: 'purchased' | 'cancelled' | 'pending' | 'expired' | 'failed';
  /** The purchases of the phone's store account. */
  purchases: (StorePurchase & { isFinished: boolean })[];
}

const SAMPLE_PLANS: Plan[] = [
  { id: 'pro_annual', displayPrice: '$119.99', price: 119.99 },
  { id: 'pro_monthly', displayPrice: '$14.99', price: 14.99 },
];

const PERIOD_DAYS: Record<PlanId, number> = { pro_annual: 365, pro_monthly: 30 };

export function createFakePurchaseGateway(clock: Clock): FakePurchaseGateway {
  const gateway: FakePurchaseGateway = {
    store: 'app-store',
    outcome: 'purchased',
    purchases: [],
    getPlans: async () => SAMPLE_PLANS,
    async purchasePlan(planId, accountId) {
      const { outcome } = gateway;
      if (outcome === 'failed') throw new Error('The fake store declined the payment');
      if (outcome === 'cancelled' || outcome === 'pending') return { status: outcome };
      const dayCount = outcome === 'expired' ? -1 : PERIOD_DAYS[planId];
      const expiresAt = new Date(clock.getNow().getTime() + dayCount * 86_400_000).toISOString();
      const purchase = {
        token: encodeFakePurchase({ planId, accountId, expiresAt }),
        isFinished: false,
        async finish() {
          purchase.isFinished = true;
        },
      };
      gateway.purchases.push(purchase);
      return { status: 'purchased', purchase };
    },
    restorePurchases: async () => gateway.purchases,
    listUnfinishedPurchases: async () => gateway.purchases.filter(({ isFinished }) => !isFinished),
    async openSubscriptionSettings() {
      console.info('A phone would open the store’s subscription settings');
    },
  };
  return gateway;
}
