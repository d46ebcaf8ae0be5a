import {
  APIError,
  APIException,
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
  Status,
  type VerificationException,
  VerificationStatus,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { ApiError } from '../api-error';
import {
  createStoreError,
  createUnknownProductError,
  isPremiumProduct,
  STORE_TIMEOUT_MS,
  type Subscription,
  type SubscriptionFetcher,
} from './subscription';

export interface AppStoreCredentials {
  bundleId: string;
  appId: number;
  issuerId: string;
  keyId: string;
  privateKey: string;
  rootCertificates: Buffer[];
}

interface AppStoreConnection {
  productionUrl: string;
  sandboxUrl: string;
  /** Whether certificates are checked for revocation by OCSP. */
  enableOnlineChecks: boolean;
}

interface Gateway {
  verifier: SignedDataVerifier;
  client: AppStoreServerAPIClient;
}

export const APP_STORE_CONNECTION: AppStoreConnection = {
  productionUrl: 'https://api.storekit.apple.com',
  sandboxUrl: 'https://api.storekit-sandbox.apple.com',
  enableOnlineChecks: true,
};

const STORE_NAME = 'The App Store';
const STATUS_BY_CODE: Record<number, Subscription['status']> = {
  [Status.ACTIVE]: 'active',
  [Status.EXPIRED]: 'expired',
  [Status.BILLING_RETRY]: 'on_hold',
  [Status.BILLING_GRACE_PERIOD]: 'grace',
  [Status.REVOKED]: 'revoked',
};

/** These arrive with HTTP 404, but concern the app record or are retryable, so they invalidate no purchase. */
const INCONCLUSIVE_API_ERRORS: readonly APIException['apiError'][] = [
  APIError.ACCOUNT_NOT_FOUND_RETRYABLE,
  APIError.APP_NOT_FOUND,
  APIError.APP_NOT_FOUND_RETRYABLE,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND_RETRYABLE,
];

function createGateway(
  { bundleId, appId, issuerId, keyId, privateKey, rootCertificates }: AppStoreCredentials,
  connection: AppStoreConnection,
  // The library's other environments skip signature verification.
  environment: Environment.PRODUCTION | Environment.SANDBOX,
): Gateway {
  const baseUrl = environment === Environment.PRODUCTION ? connection.productionUrl : connection.sandboxUrl;
  type FetchMethod = AppStoreServerAPIClient['makeFetchRequest'];

  /** The library's own requests have no timeout. */
  class TimeoutClient extends AppStoreServerAPIClient {
    protected override makeFetchRequest(
      ...[path, query, method, body, headers]: Parameters<FetchMethod>
    ): ReturnType<FetchMethod> {
      const signal = AbortSignal.timeout(STORE_TIMEOUT_MS);
      // The library reads only `ok`, `status` and `json()`, which both Response types have.
      const response: unknown = fetch(`${baseUrl}${path}?${query}`, { method, body, headers, signal });
      return response as ReturnType<FetchMethod>;
    }
  }

  return {
    verifier: new SignedDataVerifier(
      rootCertificates,
      connection.enableOnlineChecks,
      environment,
      bundleId,
      appId,
    ),
    client: new TimeoutClient(privateKey, keyId, issuerId, bundleId, environment),
  };
}

/** Returns null if the transaction is authentic but belongs to another environment. */
async function verifyTransaction(
  { verifier }: Gateway,
  signedTransaction: string,
): Promise<JWSTransactionDecodedPayload | null> {
  try {
    return await verifier.verifyAndDecodeTransaction(signedTransaction);
  } catch (error) {
    const { status } = error as VerificationException;
    if (status === VerificationStatus.INVALID_ENVIRONMENT) return null;
    if (status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) throw createStoreError(STORE_NAME);
    throw new ApiError(
      'invalid_receipt',
      `purchaseToken is not an App Store transaction of this app (${VerificationStatus[status]}).`,
    );
  }
}

/** A transaction that was signed before a refund still verifies, so the current state comes from the API. */
async function fetchCurrentState({ client, verifier }: Gateway, id: string): Promise<Subscription> {
  const { data: groups = [] } = await client.getAllSubscriptionStatuses(id);
  const item = groups
    .flatMap((group) => group.lastTransactions ?? [])
    .find(({ originalTransactionId }) => originalTransactionId === id);
  const reportedStatus = item?.status && STATUS_BY_CODE[item.status];
  if (!reportedStatus || !item.signedTransactionInfo) throw createStoreError(STORE_NAME);

  const transaction = await verifier.verifyAndDecodeTransaction(item.signedTransactionInfo);
  if (!isPremiumProduct(transaction.productId)) throw createUnknownProductError();
  const status = transaction.revocationDate ? 'revoked' : reportedStatus;
  const expiryTime =
    status === 'grace' && item.signedRenewalInfo
      ? (await verifier.verifyAndDecodeRenewalInfo(item.signedRenewalInfo)).gracePeriodExpiresDate
      : transaction.expiresDate;
  return {
    id,
    status,
    productId: transaction.productId,
    expiresAt: expiryTime ? new Date(expiryTime) : null,
  };
}

export function createAppStoreFetcher(
  credentials: AppStoreCredentials,
  connection: AppStoreConnection,
): SubscriptionFetcher {
  // App Review and TestFlight purchase in the sandbox, against the production server.
  const gateways = [
    createGateway(credentials, connection, Environment.PRODUCTION),
    createGateway(credentials, connection, Environment.SANDBOX),
  ];

  return async (purchaseToken) => {
    for (const gateway of gateways) {
      const transaction = await verifyTransaction(gateway, purchaseToken);
      if (!transaction) continue;
      const { productId, originalTransactionId } = transaction;
      if (!isPremiumProduct(productId) || !originalTransactionId) throw createUnknownProductError();
      return fetchCurrentState(gateway, originalTransactionId).catch((error: unknown) => {
        if (error instanceof ApiError) throw error;
        const isConclusive =
          error instanceof APIException && !INCONCLUSIVE_API_ERRORS.includes(error.apiError);
        throw createStoreError(STORE_NAME, isConclusive ? error.httpStatusCode : undefined);
      });
    }
    throw new ApiError('invalid_receipt', 'purchaseToken is from neither Production nor Sandbox.');
  };
}
