import { PREMIUM_PRODUCT_IDS, type EntitlementResponse } from '@lawn/contract';
import { ApiError } from '../api-error';

export interface Subscription {
  /** The store's identifier, which is constant across renewals. */
  id: string;
  status: EntitlementResponse['status'];
  productId: string;
  /** End of the paid period, including any grace period. */
  expiresAt: Date | null;
}

/** Asks a store for the current state of a purchase. It rejects only with an ApiError. */
export type SubscriptionFetcher = (purchaseToken: string) => Promise<Subscription>;

export const STORE_TIMEOUT_MS = 10_000;
const STORE_RETRY_AFTER_SECONDS = 30;

export function isPremiumProduct(productId: unknown): productId is string {
  return Object.values<unknown>(PREMIUM_PRODUCT_IDS).includes(productId);
}

export function createUnknownProductError(): ApiError {
  return new ApiError('invalid_receipt', 'purchaseToken is not for a Premium subscription.');
}

/** Only a definite rejection is `invalid_receipt`, so that an outage or a bad credential revokes nothing. */
export function createStoreError(storeName: string, httpStatus?: number): ApiError {
  if (httpStatus === 400 || httpStatus === 404 || httpStatus === 410) {
    return new ApiError('invalid_receipt', `${storeName} does not recognise purchaseToken.`);
  }
  const cause =
    httpStatus === 401 || httpStatus === 403 ? "rejected the server's credentials" : 'is unavailable';
  const detail = httpStatus ? `HTTP ${httpStatus}` : 'no valid response';
  return new ApiError(
    'upstream_unavailable',
    `${storeName} ${cause} (${detail}).`,
    STORE_RETRY_AFTER_SECONDS,
  );
}
