import { PLAN_IDS, type PlanId } from '@mining-claims/core/billing/subscription';
import {
  deepLinkToSubscriptions,
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type ProductSubscription,
  type Purchase,
  type RequestSubscriptionPropsByPlatforms,
} from 'expo-iap';
import { Linking, Platform } from 'react-native';
import type { Plan, PurchaseGateway, PurchaseResult, StorePurchase } from '../purchase-gateway';
import { getErrorCode } from './get-error-code';

const GOOGLE_PLAY_SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

/** `offerToken` selects the base plan on Google Play. */
type StorePlan = Plan & { offerToken?: string };

function toStorePlan(id: PlanId, product: ProductSubscription): StorePlan | null {
  if (product.platform === 'ios')
    return { id, displayPrice: product.displayPrice, price: product.price ?? null };
  // The product's own price can be that of a trial. The base plan is the offer with a single phase.
  const basePlan = product.subscriptionOffers.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
  if (!basePlan?.offerTokenAndroid) return null;
  const { displayPrice, price, offerTokenAndroid } = basePlan;
  return { id, displayPrice, price, offerToken: offerTokenAndroid };
}

async function fetchStorePlans(): Promise<StorePlan[]> {
  const products = (await fetchProducts({ skus: [...PLAN_IDS], type: 'subs' })) ?? [];
  return PLAN_IDS.flatMap((id) => {
    const product = products.find((candidate) => candidate.id === id);
    return (product?.type === 'subs' && toStorePlan(id, product)) || [];
  });
}

/** Omits purchases that are not paid yet. */
function toStorePurchases(purchases: Purchase[]): StorePurchase[] {
  return purchases.flatMap((purchase) =>
    purchase.purchaseToken && purchase.purchaseState === 'purchased'
      ? { token: purchase.purchaseToken, finish: () => finishTransaction({ purchase }) }
      : [],
  );
}

/**
 * expo-iap documents its events as the outcome of a purchase. Its promise is read too, because iOS
 * emits no second event for a transaction that it has already delivered.
 */
async function waitForPurchase(
  planId: PlanId,
  request: RequestSubscriptionPropsByPlatforms,
): Promise<Purchase> {
  const listeners: { remove(): void }[] = [];
  try {
    return await new Promise<Purchase>((resolve, reject) => {
      listeners.push(
        purchaseUpdatedListener((purchase) => {
          if (purchase.productId === planId) resolve(purchase);
        }),
        purchaseErrorListener((error) => {
          // iOS also emits the failure of a concurrent `fetchProducts`.
          if (error.code !== ErrorCode.QueryProduct) reject(error);
        }),
      );
      requestPurchase({ type: 'subs', request }).then((result) => {
        const purchase = Array.isArray(result) ? result[0] : result;
        if (purchase) resolve(purchase);
      }, reject);
    });
  } finally {
    for (const listener of listeners) listener.remove();
  }
}

async function purchaseStorePlan(planId: PlanId, accountId: string): Promise<PurchaseResult> {
  const plan = (await fetchStorePlans()).find(({ id }) => id === planId);
  if (!plan) throw new Error(`The store does not sell planId ${planId}`);
  try {
    const result = await waitForPurchase(planId, {
      apple: { sku: planId, appAccountToken: accountId },
      google: {
        skus: [planId],
        obfuscatedAccountId: accountId,
        subscriptionOffers: plan.offerToken ? [{ sku: planId, offerToken: plan.offerToken }] : [],
      },
    });
    const [purchase] = toStorePurchases([result]);
    return purchase ? { status: 'purchased', purchase } : { status: 'pending' };
  } catch (error) {
    const code = getErrorCode(error);
    if (code === ErrorCode.UserCancelled) return { status: 'cancelled' };
    if (code === ErrorCode.DeferredPayment || code === ErrorCode.Pending)
      return { status: 'pending' };
    throw error;
  }
}

/** Called before each operation, since the store can drop the connection at any time. */
async function connectToStore(): Promise<void> {
  if (!(await initConnection())) throw new Error('initConnection returned false');
}

export function createNativePurchaseGateway(): PurchaseGateway {
  const isAppStore = Platform.OS === 'ios';
  return {
    store: isAppStore ? 'app-store' : 'google-play',
    async getPlans() {
      await connectToStore();
      return fetchStorePlans();
    },
    async purchasePlan(planId, accountId) {
      await connectToStore();
      // Google Play would sell one plan to a store account that already pays for the other.
      const [ownedPurchase] = toStorePurchases(await getAvailablePurchases());
      if (ownedPurchase) return { status: 'purchased', purchase: ownedPurchase };
      return purchaseStorePlan(planId, accountId);
    },
    async restorePurchases() {
      await connectToStore();
      await restorePurchases();
      return toStorePurchases(await getAvailablePurchases());
    },
    async listUnfinishedPurchases() {
      await connectToStore();
      if (isAppStore) return toStorePurchases(await getPendingTransactionsIOS());
      const purchases = await getAvailablePurchases();
      return toStorePurchases(
        purchases.filter(
          (purchase) => !('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid),
        ),
      );
    },
    async openSubscriptionSettings() {
      await (isAppStore
        ? deepLinkToSubscriptions()
        : Linking.openURL(GOOGLE_PLAY_SUBSCRIPTIONS_URL));
    },
  };
}
