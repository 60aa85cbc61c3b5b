import { generateKeyPairSync } from 'node:crypto';
import { androidpublisher } from '@googleapis/androidpublisher';
import Fastify from 'fastify';
import { OAuth2Client } from 'google-auth-library';
import { SignJWT } from 'jose';
import { expect, onTestFinished, test } from 'vitest';
import { createGooglePlayVerifier } from './google-play-verifier';
import { VerificationError } from './store-verifier';

const PACKAGE_NAME = 'com.example.claims';
const PUSH_EMAIL = 'push@example.com';
const PUSH_AUDIENCE = 'https://api.example.com/billing/notifications/google-play';
const EXPIRY = new Date('2027-02-10T17:00:00Z');
const googleKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });

/** Points Google's clients at a loopback server that knows the purchase token `known`. */
async function createVerifier(subscriptionState = 'SUBSCRIPTION_STATE_ACTIVE') {
  const google = Fastify({ forceCloseConnections: true });
  google.get('/certs', () => ({
    key1: googleKeys.publicKey.export({ type: 'spki', format: 'pem' }),
  }));
  const tokensPath = `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases/subscriptionsv2/tokens`;
  google.get(`${tokensPath}/unauthorized`, (_request, reply) => reply.status(401).send({}));
  google.get(`${tokensPath}/known`, () => ({
    subscriptionState,
    externalAccountIdentifiers: { obfuscatedExternalAccountId: 'user-id' },
    lineItems: [
      { productId: 'pro_annual', expiryTime: EXPIRY, autoRenewingPlan: { autoRenewEnabled: true } },
    ],
  }));
  const rootUrl = await google.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => google.close());
  const noProxy = ['127.0.0.1'];
  return createGooglePlayVerifier({
    publisher: androidpublisher({ version: 'v3', rootUrl, noProxy }),
    idTokenClient: new OAuth2Client({
      endpoints: { oauth2FederatedSignonPemCertsUrl: `${rootUrl}/certs` },
      transporterOptions: { noProxy },
    }),
    packageName: PACKAGE_NAME,
    pushEmail: PUSH_EMAIL,
    pushAudience: PUSH_AUDIENCE,
  });
}

async function createPush(notification, claims = {}, privateKey = googleKeys.privateKey) {
  const idToken = await new SignJWT({
    iss: 'https://accounts.google.com',
    aud: PUSH_AUDIENCE,
    email: PUSH_EMAIL,
    email_verified: true,
    ...claims,
  })
    .setProtectedHeader({ alg: 'RS256', kid: 'key1' })
    .setIssuedAt()
    .setExpirationTime('1h')
    .sign(privateKey);
  const data = Buffer.from(JSON.stringify({ packageName: PACKAGE_NAME, ...notification })).toString(
    'base64',
  );
  return { body: { message: { data } }, authorization: `Bearer ${idToken}` };
}

test('maps an active subscription', async () => {
  const verifier = await createVerifier();

  expect(await verifier.fetchSubscription('known')).toEqual({
    planId: 'pro_annual',
    expiresAt: EXPIRY,
    willRenew: true,
    accountId: 'user-id',
  });
});

test.each([
  ['SUBSCRIPTION_STATE_IN_GRACE_PERIOD', EXPIRY],
  ['SUBSCRIPTION_STATE_CANCELED', EXPIRY],
  ['SUBSCRIPTION_STATE_PENDING', null],
  ['SUBSCRIPTION_STATE_ON_HOLD', null],
  ['SUBSCRIPTION_STATE_PAUSED', null],
  ['SUBSCRIPTION_STATE_EXPIRED', null],
])('gives %s the expiry %s', async (state, expected) => {
  const verifier = await createVerifier(state);

  expect((await verifier.fetchSubscription('known')).expiresAt).toEqual(expected);
});

test('refuses a token that Google Play does not know', async () => {
  const verifier = await createVerifier();

  await expect(verifier.fetchSubscription('fake-purchase:{}')).rejects.toThrow(VerificationError);
});

test('treats refused credentials as an outage', async () => {
  const verifier = await createVerifier();

  await expect(verifier.fetchSubscription('unauthorized')).rejects.not.toThrow(VerificationError);
});

test.each([
  [{ subscriptionNotification: { notificationType: 2, purchaseToken: 'known' } }, 'known'],
  [{ voidedPurchaseNotification: { productType: 1, purchaseToken: 'known' } }, 'known'],
  [{ testNotification: { version: '1.0' } }, null],
])('reads %j as %s', async (notification, expected) => {
  const verifier = await createVerifier();

  expect(await verifier.readNotification(await createPush(notification))).toBe(expected);
});

test.each([
  ['no token', async () => ({ ...(await createPush({})), authorization: undefined })],
  ['another service account', () => createPush({}, { email: 'other@example.com' })],
  ['another audience', () => createPush({}, { aud: 'https://other.example.com' })],
  [
    'another key',
    () => createPush({}, {}, generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey),
  ],
])('refuses a push with %s', async (_description, createRequest) => {
  const verifier = await createVerifier();

  await expect(verifier.readNotification(await createRequest())).rejects.toThrow(VerificationError);
});
