import { androidpublisher, auth, type androidpublisher_v3 } from '@googleapis/androidpublisher';
import { ApiError } from '../api-error';
import {
  createStoreError,
  createUnknownProductError,
  isPremiumProduct,
  STORE_TIMEOUT_MS,
  type Subscription,
  type SubscriptionFetcher,
} from './subscription';

const STORE_NAME = 'Google Play';
const STATUS_BY_STATE: Record<string, Subscription['status']> = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  // A cancelled subscription stays valid until its expiryTime.
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'grace',
  SUBSCRIPTION_STATE_PENDING: 'pending',
  SUBSCRIPTION_STATE_ON_HOLD: 'on_hold',
  SUBSCRIPTION_STATE_PAUSED: 'on_hold',
  SUBSCRIPTION_STATE_EXPIRED: 'expired',
  SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED: 'expired',
};

export function createGooglePlayClient(serviceAccount: {
  email: string;
  key: string;
}): androidpublisher_v3.Androidpublisher {
  const scopes = ['https://www.googleapis.com/auth/androidpublisher'];
  return androidpublisher({ version: 'v3', auth: new auth.JWT({ ...serviceAccount, scopes }) });
}

export function createGooglePlayFetcher(
  packageName: string,
  client: androidpublisher_v3.Androidpublisher,
): SubscriptionFetcher {
  async function fetchPurchase(token: string): Promise<androidpublisher_v3.Schema$SubscriptionPurchaseV2> {
    try {
      const options = { timeout: STORE_TIMEOUT_MS, retry: false };
      return (await client.purchases.subscriptionsv2.get({ packageName, token }, options)).data;
    } catch (error) {
      // The error is not kept as a cause, because it holds the purchase token.
      const { status, config } = error as { status?: number; config?: { url?: URL | string } };
      // The OAuth endpoint answers 400 to a revoked service account key, which says nothing about the purchase.
      const isPurchaseResponse = String(config?.url).includes('/purchases/');
      if (!isPurchaseResponse) {
        throw new ApiError(
          'upstream_unavailable',
          'Cannot authenticate with the Google Play service account.',
        );
      }
      throw createStoreError(STORE_NAME, status);
    }
  }

  return async (purchaseToken) => {
    const { subscriptionState, lineItems = [] } = await fetchPurchase(purchaseToken);
    const status = STATUS_BY_STATE[subscriptionState ?? ''];
    if (!status) throw createStoreError(STORE_NAME);
    // A deferred plan change lists both products, and only the current one has an expiryTime in the future.
    const [item] = lineItems
      .filter(({ productId }) => isPremiumProduct(productId))
      .sort((first, second) => (second.expiryTime ?? '').localeCompare(first.expiryTime ?? ''));
    if (!item?.productId) throw createUnknownProductError();
    const expiresAt = item.expiryTime ? new Date(item.expiryTime) : null;
    return { id: purchaseToken, status, productId: item.productId, expiresAt };
  };
}
