import { PREMIUM_PRODUCT_IDS, type EntitlementRequest } from '@lawn/contract';
import Constants from 'expo-constants';
import * as Iap from 'expo-iap';
import { Platform } from 'react-native';
import { selectPremiumProducts, type StoreProduct } from './store-products';

export interface StorePurchase {
  id: string;
  receipt: EntitlementRequest;
  /** What the store on the device reports. Only the backend's validation grants Premium. */
  state: 'pending' | 'active' | 'suspended' | 'inactive';
  /** Does nothing for a transaction that is already finished. */
  finishTransaction(): Promise<void>;
}

/** The App Store or Google Play. A rejection's `code` is an ErrorCode of expo-iap. */
export interface StoreClient {
  listProducts(): Promise<StoreProduct[]>;
  /** Returns each unfinished transaction, and the latest transaction of each plan. */
  listPurchases(): Promise<StorePurchase[]>;
  requestPurchase(productId: string): Promise<StorePurchase>;
  /** May ask the user to sign in. */
  syncPurchases(): Promise<void>;
  openSubscriptionManagement(productId: string | null): Promise<void>;
}

const PRODUCT_IDS: string[] = Object.values(PREMIUM_PRODUCT_IDS);
/** The App Store retries a failed renewal for this long, which includes any grace period. */
const BILLING_RETRY_PERIOD_MS = 60 * 24 * 60 * 60_000;

function getExpiryTime(purchase: Iap.Purchase): number {
  return (purchase as Iap.PurchaseIOS).expirationDateIOS ?? Infinity;
}

function getPurchaseState(purchase: Iap.Purchase): StorePurchase['state'] {
  if (purchase.purchaseState === 'pending') return 'pending';
  if ((purchase as Iap.PurchaseAndroid).isSuspendedAndroid) return 'suspended';
  const { revocationDateIOS } = purchase as Iap.PurchaseIOS;
  return revocationDateIOS || getExpiryTime(purchase) <= Date.now() ? 'inactive' : 'active';
}

/** `onPurchase` receives the purchases that answer no `requestPurchase` call, such as renewals. */
export function createStoreClient(onPurchase: (purchase: StorePurchase) => void): StoreClient {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  const finishedIds = new Set<string>();
  let activeRequest: {
    productId: string;
    resolve(purchase: Iap.Purchase): void;
    reject(error: unknown): void;
  } | null = null;

  function convertPurchase(purchase: Iap.Purchase, isFinishedOnIos = false): StorePurchase {
    const { isAcknowledgedAndroid } = purchase as Iap.PurchaseAndroid;
    return {
      id: purchase.id,
      receipt: { platform, purchaseToken: purchase.purchaseToken ?? purchase.id },
      state: getPurchaseState(purchase),
      async finishTransaction() {
        if (isFinishedOnIos || isAcknowledgedAndroid || finishedIds.has(purchase.id)) return;
        await Iap.finishTransaction({ purchase, isConsumable: false });
        finishedIds.add(purchase.id);
      },
    };
  }

  // The store delivers queued transactions while it connects, so the listeners come first.
  // Each method then calls initConnection, which returns at once while the connection is open.
  Iap.purchaseUpdatedListener((purchase) => {
    if (purchase.productId === activeRequest?.productId) activeRequest.resolve(purchase);
    else if (PRODUCT_IDS.includes(purchase.productId)) onPurchase(convertPurchase(purchase));
  });
  Iap.purchaseErrorListener((error) => activeRequest?.reject(error));

  async function listProducts(): Promise<StoreProduct[]> {
    await Iap.initConnection();
    const products = await Iap.fetchProducts({ skus: PRODUCT_IDS, type: 'subs' });
    return selectPremiumProducts((products ?? []) as Iap.ProductSubscription[]);
  }

  return {
    listProducts,

    async listPurchases() {
      await Iap.initConnection();
      // The "active" filter for iOS also omits a subscription in its grace period.
      const history = await Iap.getAvailablePurchases({
        onlyIncludeActiveItemsIOS: false,
        includeSuspendedAndroid: true,
      });
      const unfinishedPurchases = platform === 'ios' ? await Iap.getPendingTransactionsIOS() : [];
      const recentPurchases = history
        .filter((purchase) => getExpiryTime(purchase) + BILLING_RETRY_PERIOD_MS > Date.now())
        .sort((first, second) => second.transactionDate - first.transactionDate);
      return PRODUCT_IDS.flatMap((productId) => {
        const isForProduct = (purchase: Iap.Purchase): boolean => purchase.productId === productId;
        const latestPurchase = recentPurchases.find(isForProduct);
        return [
          ...unfinishedPurchases.filter(isForProduct).map((purchase) => convertPurchase(purchase)),
          ...(latestPurchase && !unfinishedPurchases.some(({ id }) => id === latestPurchase.id)
            ? [convertPurchase(latestPurchase, platform === 'ios')]
            : []),
        ];
      });
    },

    async requestPurchase(productId) {
      const product = (await listProducts()).find((candidate) => candidate.productId === productId);
      if (!product) throw new Error(`The store does not list productId "${productId}"`);
      const subscriptionOffers = product.offerToken
        ? [{ sku: productId, offerToken: product.offerToken }]
        : [];
      const request = { apple: { sku: productId }, google: { skus: [productId], subscriptionOffers } };
      const purchase = await new Promise<Iap.Purchase>((resolve, reject) => {
        activeRequest = { productId, resolve, reject };
        // On iOS, a transaction that was delivered before is only returned, with no second event.
        Iap.requestPurchase({ type: 'subs', request }).then((result) => {
          const [returnedPurchase] = [result].flat();
          if (returnedPurchase) resolve(returnedPurchase);
        }, reject);
      }).finally(() => (activeRequest = null));
      return convertPurchase(purchase);
    },

    async syncPurchases() {
      await Iap.initConnection();
      await Iap.restorePurchases();
    },

    openSubscriptionManagement: (productId) =>
      Iap.deepLinkToSubscriptions({
        skuAndroid: productId,
        packageNameAndroid: Constants.expoConfig?.android?.package,
      }),
  };
}
