import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import { planIdSchema } from '@mining-claims/core/billing/subscription';
import type { OAuth2Client } from 'google-auth-library';
import { z } from 'zod';
import { readBearerToken } from '../accounts/access';
import { VerificationError, type StoreSubscription, type StoreVerifier } from './store-verifier';

export interface GooglePlayOptions {
  publisher: androidpublisher_v3.Androidpublisher;
  /** Verifies the OpenID Connect token of a Pub/Sub push. */
  idTokenClient: OAuth2Client;
  packageName: string;
  /** The service account and the audience that the Pub/Sub push subscription is configured with. */
  pushEmail: string;
  pushAudience: string;
}

const REQUEST_TIMEOUT_MS = 10_000;

/** A cancelled subscription stays paid until its expiry time. A revoked one is reported as expired. */
const PAID_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

/** The token is malformed (400), unknown (404), or expired too long ago to be queried (410). */
const refusedTokenErrorSchema = z.object({ status: z.literal([400, 404, 410]) });

const pushSchema = z.object({ message: z.object({ data: z.base64() }) });
const purchaseReferenceSchema = z.object({ purchaseToken: z.string() }).optional();
const developerNotificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: purchaseReferenceSchema,
  voidedPurchaseNotification: purchaseReferenceSchema,
});

function parseNotification(body: unknown): z.infer<typeof developerNotificationSchema> {
  try {
    const json = Buffer.from(pushSchema.parse(body).message.data, 'base64').toString();
    return developerNotificationSchema.parse(JSON.parse(json));
  } catch (cause) {
    throw new VerificationError('message.data is not a DeveloperNotification', { cause });
  }
}

function toStoreSubscription({
  lineItems,
  subscriptionState,
  externalAccountIdentifiers,
}: androidpublisher_v3.Schema$SubscriptionPurchaseV2): StoreSubscription {
  const item = lineItems?.[0];
  const { data: planId } = planIdSchema.safeParse(item?.productId);
  if (!item || !planId) throw new VerificationError(`productId ${item?.productId} is not a plan`);
  const isPaid = PAID_STATES.includes(subscriptionState ?? '');
  return {
    planId,
    expiresAt: isPaid && item.expiryTime ? new Date(item.expiryTime) : null,
    willRenew: item.autoRenewingPlan?.autoRenewEnabled ?? false,
    accountId: externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
  };
}

async function authenticatePush(
  { idTokenClient, pushEmail, pushAudience }: GooglePlayOptions,
  idToken: string,
): Promise<void> {
  // Pub/Sub redelivers after any error status, so a failed download of Google's keys loses nothing.
  const ticket = await idTokenClient
    .verifyIdToken({ idToken, audience: pushAudience })
    .catch(() => null);
  const claims = ticket?.getPayload();
  if (claims?.email !== pushEmail || !claims.email_verified)
    throw new VerificationError('The Authorization header has no token of the push subscription');
}

/** The subscription ID is the purchase token, which only `fetchSubscription` can verify. */
export function createGooglePlayVerifier(options: GooglePlayOptions): StoreVerifier {
  const { publisher, packageName } = options;
  return {
    readPurchase: async (token) => token,

    async readNotification({ body, authorization }) {
      await authenticatePush(options, readBearerToken(authorization));
      const notification = parseNotification(body);
      if (notification.packageName !== packageName) return null;
      const { subscriptionNotification, voidedPurchaseNotification } = notification;
      return (subscriptionNotification ?? voidedPurchaseNotification)?.purchaseToken ?? null;
    },

    async fetchSubscription(token) {
      const { data } = await publisher.purchases.subscriptionsv2
        .get({ packageName, token }, { timeout: REQUEST_TIMEOUT_MS })
        .catch((error: unknown) => {
          throw refusedTokenErrorSchema.safeParse(error).success
            ? new VerificationError('Google Play does not know the purchase token')
            : error;
        });
      return toStoreSubscription(data);
    },
  };
}
