import { performCheckoutTask } from '@mining-claims/app/src/account/checkout';
import { entitlementAtom } from '@mining-claims/app/src/account/entitlement';
import { expect, test } from 'vitest';
import { createTestServer, createTestUser } from '../support/backend';
import { createHeadlessApp } from '../support/headless-app';

const PURCHASE_TASK = { kind: 'purchase', planId: 'pro_annual' };

async function setUpCheckout() {
  const api = await createTestServer();
  const { session } = await createTestUser(api.backend);
  const phone = await createHeadlessApp(api, session);
  const store = await phone.startApp();
  return { backend: api.backend, phone, store, gateway: phone.services.purchaseGateway };
}

function dropRequestsTo(path) {
  return ({ url }, send) =>
    url === path ? Promise.reject(new TypeError('Network request failed')) : send();
}

test.each([
  ['purchased', 'active'],
  ['cancelled', 'cancelled'],
  ['pending', 'pending'],
  ['expired', 'inactive'],
  ['failed', 'store-failed'],
])('reports a purchase that is %s as %s', async (storeOutcome, expected) => {
  const { store, gateway } = await setUpCheckout();
  gateway.outcome = storeOutcome;

  expect(await performCheckoutTask(store, PURCHASE_TASK)).toBe(expected);
});

test('leaves a transaction unfinished while the server lacks it', async () => {
  const { phone, store, gateway } = await setUpCheckout();
  phone.intercept = dropRequestsTo('/billing/purchases');

  expect(await performCheckoutTask(store, PURCHASE_TASK)).toBe('unconfirmed');
  expect(gateway.purchases).toMatchObject([{ isFinished: false }]);
});

test('does not charge again while an earlier purchase is unconfirmed', async () => {
  const { phone, store, gateway } = await setUpCheckout();
  phone.intercept = dropRequestsTo('/billing/purchases');
  await gateway.purchasePlan('pro_monthly', phone.userId);

  await performCheckoutTask(store, PURCHASE_TASK);

  expect(gateway.purchases).toHaveLength(1);
});

test('does not charge while the server is unreachable', async () => {
  const { phone, store, gateway } = await setUpCheckout();
  phone.intercept = dropRequestsTo('/account');

  expect(await performCheckoutTask(store, PURCHASE_TASK)).toBe('server-failed');
  expect(gateway.purchases).toEqual([]);
});

test('restores a finished purchase', async () => {
  const { phone, store, gateway } = await setUpCheckout();
  const { purchase } = await gateway.purchasePlan('pro_annual', phone.userId);
  await purchase.finish();

  await performCheckoutTask(store, { kind: 'restore' });

  expect(store.get(entitlementAtom)).toBe('pro');
});

test('reports a restored purchase that belongs to another account', async () => {
  const { backend, store, gateway } = await setUpCheckout();
  await gateway.purchasePlan('pro_annual', (await createTestUser(backend)).userId);

  expect(await performCheckoutTask(store, { kind: 'restore' })).toBe('other-account');
});
