import { readFile } from 'node:fs/promises';
import {
  APIError,
  APIException,
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  type JWSTransactionDecodedPayload,
  OfferDiscountType,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { planOfProduct } from './plans';
import type { Store, StoreStanding } from './store';

export interface AppleSettings {
  bundleId: string;
  appId: number;
  issuerId: string;
  keyId: string;
  keyFile: string;
  rootCertificateFile: string;
  /** App Review and TestFlight buy in Apple's sandbox, where nothing is paid. */
  acceptsSandbox: boolean;
}

interface Channel {
  environment: Environment;
  client: AppStoreServerAPIClient;
  verifier: SignedDataVerifier;
}

const STATES: Record<number, StoreStanding['state']> = {
  [Status.ACTIVE]: 'active',
  [Status.BILLING_GRACE_PERIOD]: 'active',
  [Status.BILLING_RETRY]: 'waiting',
  [Status.EXPIRED]: 'ended',
  [Status.REVOKED]: 'ended',
};

const NO_SUCH_PURCHASE = new Set<number | null>([
  APIError.ACCOUNT_NOT_FOUND,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
  APIError.TRANSACTION_ID_NOT_FOUND,
]);

export async function openAppleStore(settings: AppleSettings): Promise<Store> {
  const { bundleId, appId, issuerId, keyId } = settings;
  const key = await readFile(settings.keyFile, 'utf8');
  const roots = [await readFile(settings.rootCertificateFile)];
  const environments = [Environment.PRODUCTION, ...(settings.acceptsSandbox ? [Environment.SANDBOX] : [])];
  const channels = environments.map((environment) => ({
    environment,
    client: new AppStoreServerAPIClient(key, keyId, issuerId, bundleId, environment),
    verifier: new SignedDataVerifier(roots, true, environment, bundleId, appId),
  }));

  return {
    async verify(token) {
      for (const channel of channels) {
        const originalId = (await genuineTransaction(channel, token))?.originalTransactionId;
        // The phone's copy may be old, or refunded since, so Apple is asked how it stands now.
        if (originalId) return standingOf(channel, originalId);
      }
      return null;
    },
    async recheck(reference) {
      const [environment, originalId] = reference.split(':');
      const channel = channels.find((one) => one.environment === environment);
      return channel && originalId ? standingOf(channel, originalId) : null;
    },
  };
}

async function genuineTransaction(
  { verifier }: Channel,
  token: string,
): Promise<JWSTransactionDecodedPayload | null> {
  try {
    return await verifier.verifyAndDecodeTransaction(token);
  } catch (error) {
    const isFinal =
      error instanceof VerificationException &&
      error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
    if (isFinal) return null;
    throw error;
  }
}

async function standingOf(
  { environment, client, verifier }: Channel,
  originalId: string,
): Promise<StoreStanding | null> {
  const answer = await client.getAllSubscriptionStatuses(originalId).catch((error: unknown) => {
    if (error instanceof APIException && NO_SUCH_PURCHASE.has(error.apiError)) return undefined;
    throw error;
  });
  const latest = answer?.data
    ?.flatMap((group) => group.lastTransactions ?? [])
    .find((item) => item.originalTransactionId === originalId);
  if (!latest?.signedTransactionInfo) return null;

  const transaction = await verifier.verifyAndDecodeTransaction(latest.signedTransactionInfo);
  const renewal = latest.signedRenewalInfo
    ? await verifier.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo)
    : {};
  const planId = planOfProduct(transaction.productId);
  if (!planId) return null;
  const graceEndsAt =
    latest.status === Status.BILLING_GRACE_PERIOD ? renewal.gracePeriodExpiresDate : undefined;
  return {
    reference: `${environment}:${originalId}`,
    planId,
    state: STATES[latest.status ?? 0] ?? 'waiting',
    expiresAt: graceEndsAt ?? transaction.expiresDate ?? null,
    isTrial: transaction.offerDiscountType === OfferDiscountType.FREE_TRIAL,
    willRenew: renewal.autoRenewStatus === AutoRenewStatus.ON,
    buyerToken: transaction.appAccountToken ?? null,
  };
}
