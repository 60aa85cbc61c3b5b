import { APIException, SignedDataVerifier, Status } from '@apple/app-store-server-library';
import { expect, test } from 'vitest';
import { encodeFakePurchase } from '../../../dev/stand-ins/fake-purchase-token';
import { createAppStoreSigner } from '../../../test/support/app-store-signer';
import { createAppStoreEnvironments, createAppStoreVerifier } from './app-store-verifier';
import { VerificationError } from './store-verifier';

const { rootCertificate, signPayload } = createAppStoreSigner();
const APP = { bundleId: 'com.example.claims', appAppleId: 123 };
const ACCOUNT_ID = '0b0e6c0e-6d6b-4a52-9c55-0d5a4f3b8f11';
const EXPIRY = new Date('2027-02-10T17:00:00Z');
const GRACE_EXPIRY = new Date('2027-02-26T17:00:00Z');

const TRANSACTION = {
  bundleId: APP.bundleId,
  environment: 'Production',
  originalTransactionId: '1000',
  productId: 'pro_monthly',
  expiresDate: EXPIRY.getTime(),
  appAccountToken: ACCOUNT_ID,
};

/** The production environments, without the two requests to Apple: revocation checks and the status API. */
function createVerifier(getAllSubscriptionStatuses = async () => ({})) {
  const credentials = {
    ...APP,
    privateKey: '',
    keyId: '',
    issuerId: '',
    rootCertificates: [rootCertificate],
  };
  return createAppStoreVerifier(
    createAppStoreEnvironments(credentials).map(({ name }) => ({
      name,
      verifier: new SignedDataVerifier(
        [rootCertificate],
        false,
        name,
        APP.bundleId,
        APP.appAppleId,
      ),
      client: { getAllSubscriptionStatuses },
    })),
  );
}

async function fetchWithStatus(status, transaction = {}, renewal = {}) {
  const latest = {
    status,
    originalTransactionId: '1000',
    signedTransactionInfo: await signPayload({ ...TRANSACTION, ...transaction }),
    signedRenewalInfo: await signPayload({
      environment: 'Production',
      autoRenewStatus: 1,
      ...renewal,
    }),
  };
  const verifier = createVerifier(async () => ({ data: [{ lastTransactions: [latest] }] }));
  return verifier.fetchSubscription('Production:1000');
}

test.each(['Production', 'Sandbox'])('reads a %s transaction', async (environment) => {
  const token = await signPayload({ ...TRANSACTION, environment });

  expect(await createVerifier().readPurchase(token)).toBe(`${environment}:1000`);
});

test.each([
  ['of another certificate authority', () => createAppStoreSigner().signPayload(TRANSACTION)],
  ['of another app', () => signPayload({ ...TRANSACTION, bundleId: 'com.example.other' })],
  ['from StoreKit testing in Xcode', () => signPayload({ ...TRANSACTION, environment: 'Xcode' })],
  [
    'of the fake gateway',
    () =>
      encodeFakePurchase({
        planId: 'pro_annual',
        accountId: null,
        expiresAt: EXPIRY.toISOString(),
      }),
  ],
])('refuses a transaction %s', async (_description, createToken) => {
  await expect(createVerifier().readPurchase(await createToken())).rejects.toThrow(
    VerificationError,
  );
});

test('maps an active subscription', async () => {
  expect(await fetchWithStatus(Status.ACTIVE)).toEqual({
    planId: 'pro_monthly',
    expiresAt: EXPIRY,
    willRenew: true,
    accountId: ACCOUNT_ID,
  });
});

test('extends a subscription to the end of its grace period', async () => {
  const renewal = { gracePeriodExpiresDate: GRACE_EXPIRY.getTime() };

  expect((await fetchWithStatus(Status.BILLING_GRACE_PERIOD, {}, renewal)).expiresAt).toEqual(
    GRACE_EXPIRY,
  );
});

test('gives a refunded subscription no expiry', async () => {
  expect((await fetchWithStatus(Status.REVOKED)).expiresAt).toBeNull();
});

test('refuses a product that is not a plan', async () => {
  await expect(fetchWithStatus(Status.ACTIVE, { productId: 'tip' })).rejects.toThrow(
    VerificationError,
  );
});

test('reports the status of a failed API request', async () => {
  const verifier = createVerifier(() => Promise.reject(new APIException(500, 5000001)));

  await expect(verifier.fetchSubscription('Production:1000')).rejects.toThrow(
    'The App Store answered 500, error 5000001',
  );
});

test('reads the subscription of a notification', async () => {
  const data = {
    ...APP,
    environment: 'Production',
    signedTransactionInfo: await signPayload(TRANSACTION),
  };
  const body = { signedPayload: await signPayload({ notificationType: 'DID_RENEW', data }) };

  expect(await createVerifier().readNotification({ body })).toBe('Production:1000');
});

test('accepts a test notification, which has no subscription', async () => {
  const data = { ...APP, environment: 'Sandbox' };
  const body = { signedPayload: await signPayload({ notificationType: 'TEST', data }) };

  expect(await createVerifier().readNotification({ body })).toBeNull();
});

test('refuses a notification of another certificate authority', async () => {
  const data = { ...APP, environment: 'Production' };
  const body = {
    signedPayload: await createAppStoreSigner().signPayload({ notificationType: 'REFUND', data }),
  };

  await expect(createVerifier().readNotification({ body })).rejects.toThrow(VerificationError);
});
