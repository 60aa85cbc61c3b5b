import {
  APIException,
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { planIdSchema } from '@mining-claims/core/billing/subscription';
import { z } from 'zod';
import { VerificationError, type StoreSubscription, type StoreVerifier } from './store-verifier';

export interface AppStoreCredentials {
  /** The In-App Purchase key, as PEM. */
  privateKey: string;
  keyId: string;
  issuerId: string;
  bundleId: string;
  appAppleId: number;
  rootCertificates: Buffer[];
}

export interface AppStoreEnvironment {
  name: Environment;
  verifier: SignedDataVerifier;
  client: Pick<AppStoreServerAPIClient, 'getAllSubscriptionStatuses'>;
}

const notificationSchema = z.object({ signedPayload: z.string() });

/**
 * App Review buys in the sandbox with the production build, so both are needed. The library checks
 * no signature in its other environments, Xcode and LocalTesting, so they must never be added.
 */
export function createAppStoreEnvironments(
  credentials: AppStoreCredentials,
): AppStoreEnvironment[] {
  const { privateKey, keyId, issuerId, bundleId, appAppleId, rootCertificates } = credentials;
  const isRevocationChecked = true;
  return [Environment.PRODUCTION, Environment.SANDBOX].map((name) => ({
    name,
    verifier: new SignedDataVerifier(
      rootCertificates,
      isRevocationChecked,
      name,
      bundleId,
      appAppleId,
    ),
    client: new AppStoreServerAPIClient(privateKey, keyId, issuerId, bundleId, name),
  }));
}

/** Returns the result of `decode` in the first environment that accepts the signed data. */
async function decodeInAnyEnvironment<Result>(
  environments: AppStoreEnvironment[],
  decode: (verifier: SignedDataVerifier) => Promise<Result>,
): Promise<Result> {
  const refusals: string[] = [];
  for (const { name, verifier } of environments) {
    try {
      return await decode(verifier);
    } catch (error) {
      if (!(error instanceof VerificationException)) throw error;
      if (error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE)
        throw new Error('The certificate revocation check got no answer', { cause: error });
      refusals.push(`${name}: ${VerificationStatus[error.status]}`);
    }
  }
  throw new VerificationError(`The signed data was refused (${refusals.join(', ')})`);
}

/** The environment is part of the ID, because each has its own API host. */
function getSubscriptionId(transaction: JWSTransactionDecodedPayload): string {
  return `${transaction.environment}:${transaction.originalTransactionId}`;
}

function toStoreSubscription(
  status: Status | number | undefined,
  transaction: JWSTransactionDecodedPayload,
  renewal: JWSRenewalInfoDecodedPayload,
): StoreSubscription {
  const { data: planId } = planIdSchema.safeParse(transaction.productId);
  if (!planId) throw new VerificationError(`productId ${transaction.productId} is not a plan`);
  const expiryTime =
    status === Status.BILLING_GRACE_PERIOD
      ? renewal.gracePeriodExpiresDate
      : transaction.expiresDate;
  const isRevoked = status === Status.REVOKED || transaction.revocationDate !== undefined;
  return {
    planId,
    expiresAt: isRevoked || expiryTime === undefined ? null : new Date(expiryTime),
    willRenew: renewal.autoRenewStatus === 1 && status !== Status.EXPIRED,
    accountId: transaction.appAccountToken ?? null,
  };
}

export function createAppStoreVerifier(environments: AppStoreEnvironment[]): StoreVerifier {
  return {
    readPurchase: (token) =>
      decodeInAnyEnvironment(environments, async (verifier) =>
        getSubscriptionId(await verifier.verifyAndDecodeTransaction(token)),
      ),

    async readNotification({ body }) {
      const signedPayload = notificationSchema.safeParse(body).data?.signedPayload;
      if (!signedPayload) throw new VerificationError('The notification has no signedPayload');
      return decodeInAnyEnvironment(environments, async (verifier) => {
        const { data } = await verifier.verifyAndDecodeNotification(signedPayload);
        return data?.signedTransactionInfo
          ? getSubscriptionId(await verifier.verifyAndDecodeTransaction(data.signedTransactionInfo))
          : null;
      });
    },

    async fetchSubscription(subscriptionId) {
      const [environmentName, transactionId = ''] = subscriptionId.split(':');
      const environment = environments.find(({ name }) => name === environmentName);
      if (!environment) throw new VerificationError(`Unknown environment in ${subscriptionId}`);
      const { client, verifier } = environment;
      const response = await client.getAllSubscriptionStatuses(transactionId).catch((error) => {
        // An APIException has no message.
        throw error instanceof APIException
          ? new Error(`The App Store answered ${error.httpStatusCode}, error ${error.apiError}`)
          : error;
      });
      const latest = response.data
        ?.flatMap((group) => group.lastTransactions ?? [])
        .find((item) => item.originalTransactionId === transactionId);
      if (!latest?.signedTransactionInfo || !latest.signedRenewalInfo)
        throw new VerificationError(`Transaction ${transactionId} is not a subscription`);
      return toStoreSubscription(
        latest.status,
        await verifier.verifyAndDecodeTransaction(latest.signedTransactionInfo),
        await verifier.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo),
      );
    },
  };
}
