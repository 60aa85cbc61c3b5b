import { Platform } from 'react-native';
import { createNativePurchaseGateway } from './purchase-gateway';

const mockListeners = new Map();
const mockModule = {
  addListener(eventName, listener) {
    mockListeners.set(eventName, listener);
    return { remove: () => mockListeners.delete(eventName) };
  },
  initConnection: async () => true,
  syncIOS: async () => true,
  fetchProducts: jest.fn(),
  requestPurchase: jest.fn(),
  getAvailableItems: jest.fn(),
  getPendingTransactionsIOS: jest.fn(),
  finishTransaction: jest.fn(),
  acknowledgePurchaseAndroid: jest.fn(),
};

jest.mock('expo-modules-core', () => {
  const actual = jest.requireActual('expo-modules-core');
  return {
    ...actual,
    requireNativeModule: (name) =>
      name === 'ExpoIap' ? mockModule : actual.requireNativeModule(name),
  };
});

const isIos = Platform.OS === 'ios';
const ACCOUNT_ID = '0b0e6c0e-6d6b-4a52-9c55-0d5a4f3b8f11';
const finishNatively = isIos ? mockModule.finishTransaction : mockModule.acknowledgePurchaseAndroid;

function buildOffer(offerTokenAndroid, displayPrice, price, phaseCount) {
  const pricingPhaseList = Array.from({ length: phaseCount }, () => ({}));
  return { offerTokenAndroid, displayPrice, price, pricingPhasesAndroid: { pricingPhaseList } };
}

/** On Android, a free trial comes first and sets the product's own price. */
function buildProduct(id, displayPrice, price) {
  const product = { id, type: 'subs', platform: Platform.OS, displayPrice, price };
  if (isIos) return product;
  const subscriptionOffers = [
    buildOffer('trial', 'Free', 0, 2),
    buildOffer('base', displayPrice, price, 1),
  ];
  return { ...product, displayPrice: 'Free', price: 0, subscriptionOffers };
}

function buildPurchase(overrides = {}) {
  return {
    id: '1',
    transactionId: '1',
    productId: 'pro_annual',
    purchaseToken: 'proof',
    purchaseState: 'purchased',
    store: isIos ? 'apple' : 'google',
    transactionDate: 0,
    quantity: 1,
    isAutoRenewing: true,
    ...overrides,
  };
}

function emitOnRequest(eventName, payload) {
  mockModule.requestPurchase.mockImplementation(async () => {
    mockListeners.get(eventName)(payload);
    return [];
  });
}

const gateway = createNativePurchaseGateway();

beforeEach(() => {
  jest.clearAllMocks();
  mockModule.getAvailableItems.mockResolvedValue([]);
  mockModule.fetchProducts.mockResolvedValue([
    buildProduct('pro_monthly', '9,99 $', 9.99),
    buildProduct('pro_annual', '79,99 $', 79.99),
  ]);
});

test('lists the recurring prices, annual first', async () => {
  expect(await gateway.getPlans()).toMatchObject([
    { id: 'pro_annual', displayPrice: '79,99 $', price: 79.99 },
    { id: 'pro_monthly', displayPrice: '9,99 $', price: 9.99 },
  ]);
});

test('attaches the account to the purchase request', async () => {
  mockModule.requestPurchase.mockResolvedValue(buildPurchase());

  await gateway.purchasePlan('pro_annual', ACCOUNT_ID);

  expect(mockModule.requestPurchase.mock.calls[0][0]).toMatchObject(
    isIos
      ? { request: { apple: { sku: 'pro_annual', appAccountToken: ACCOUNT_ID } } }
      : {
          obfuscatedAccountId: ACCOUNT_ID,
          subscriptionOffers: [{ sku: 'pro_annual', offerToken: 'base' }],
        },
  );
});

test('leaves a purchase unfinished until finish is called', async () => {
  emitOnRequest('purchase-updated', buildPurchase());

  const { purchase } = await gateway.purchasePlan('pro_annual', ACCOUNT_ID);
  expect(finishNatively).not.toHaveBeenCalled();
  await purchase.finish();

  expect(finishNatively).toHaveBeenCalledTimes(1);
});

test('returns the subscription that the store account has instead of selling a second', async () => {
  mockModule.getAvailableItems.mockResolvedValue([
    buildPurchase({ productId: 'pro_monthly', purchaseToken: 'owned' }),
  ]);

  const result = await gateway.purchasePlan('pro_annual', ACCOUNT_ID);

  expect(result).toMatchObject({ status: 'purchased', purchase: { token: 'owned' } });
  expect(mockModule.requestPurchase).not.toHaveBeenCalled();
});

test('completes a purchase during which a product query fails', async () => {
  mockModule.requestPurchase.mockImplementation(async () => {
    mockListeners.get('purchase-error')({ code: 'query-product', message: 'Offline' });
    return buildPurchase({ id: '3' });
  });

  expect(await gateway.purchasePlan('pro_annual', ACCOUNT_ID)).toMatchObject({
    status: 'purchased',
  });
});

test('reports an unpaid purchase as pending', async () => {
  emitOnRequest('purchase-updated', buildPurchase({ id: '2', purchaseState: 'pending' }));

  expect(await gateway.purchasePlan('pro_annual', ACCOUNT_ID)).toEqual({ status: 'pending' });
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
])('reports the error event %s as %s', async (code, status) => {
  emitOnRequest('purchase-error', { code, message: code });

  expect(await gateway.purchasePlan('pro_annual', ACCOUNT_ID)).toEqual({ status });
});

test('rejects for another store error and removes its listeners', async () => {
  mockModule.requestPurchase.mockRejectedValue({ code: 'network-error', message: 'Offline' });

  await expect(gateway.purchasePlan('pro_annual', ACCOUNT_ID)).rejects.toMatchObject({
    code: 'network-error',
  });
  expect(mockListeners.size).toBe(0);
});

test('restores the current subscriptions', async () => {
  mockModule.getAvailableItems.mockResolvedValue([buildPurchase({ isAcknowledgedAndroid: true })]);

  expect(await gateway.restorePurchases()).toMatchObject([{ token: 'proof' }]);
});

test('lists only unfinished purchases', async () => {
  const unfinished = buildPurchase({ purchaseToken: 'unfinished', isAcknowledgedAndroid: false });
  mockModule.getPendingTransactionsIOS.mockResolvedValue([unfinished]);
  mockModule.getAvailableItems.mockResolvedValue([
    unfinished,
    buildPurchase({ isAcknowledgedAndroid: true }),
  ]);

  expect(await gateway.listUnfinishedPurchases()).toMatchObject([{ token: 'unfinished' }]);
});
