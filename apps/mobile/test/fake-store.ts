// Stands in for expo-iap. Shapes follow its types, and behaviour follows its Swift and Kotlin sources.
import { Platform } from 'react-native';

export const { ErrorCode } = jest.requireActual('expo-iap');

const DAY_MS = 24 * 60 * 60_000;

/** The store account. `transactions` outlive the app; the connection and the listeners do not. */
export const store = { transactions: [], isConnected: false, onPurchase: null, onError: null };

function createOffer(offerTokenAndroid, ...phases) {
  const pricingPhaseList = phases.map(([billingPeriod, price, recurrenceMode]) => ({
    billingPeriod,
    recurrenceMode,
    formattedPrice: `£${price}`,
    priceAmountMicros: String(Math.round(price * 1e6)),
  }));
  return { offerTokenAndroid, pricingPhasesAndroid: { pricingPhaseList } };
}

const PRODUCTS = {
  ios: [
    { id: 'premium_monthly', displayPrice: '£2.99', price: 2.99 },
    { id: 'premium_annual', displayPrice: '£19.99', price: 19.99 },
  ],
  android: [
    {
      id: 'premium_monthly',
      displayPrice: '£2.99',
      subscriptionOffers: [createOffer('monthly-base', ['P1M', 2.99, 1])],
    },
    {
      id: 'premium_annual',
      displayPrice: 'Free',
      subscriptionOffers: [
        createOffer('annual-trial', ['P1W', 0, 2], ['P1Y', 19.99, 1]),
        createOffer('annual-prepaid', ['P1Y', 24.99, 3]),
        createOffer('annual-base', ['P1Y', 19.99, 1]),
      ],
    },
  ],
};

function convertTransaction({ isFinished, expiresAt, ...fields }) {
  return Platform.OS === 'ios'
    ? { ...fields, expirationDateIOS: expiresAt }
    : { ...fields, isAcknowledgedAndroid: isFinished };
}

/** Adds a transaction to the account, and returns it as expo-iap's Purchase. */
export function addTransaction(fields = {}) {
  const index = store.transactions.length;
  store.transactions.push({
    id: `transaction-${index}`,
    purchaseToken: `receipt-${index}`,
    productId: 'premium_annual',
    purchaseState: 'purchased',
    transactionDate: Date.now() + index,
    expiresAt: Date.now() + 30 * DAY_MS,
    isFinished: false,
    ...fields,
  });
  return convertTransaction(store.transactions[index]);
}

function requireConnection() {
  if (!store.isConnected) throw Object.assign(new Error('Not connected'), { code: ErrorCode.NotPrepared });
}

export function purchaseUpdatedListener(listener) {
  store.onPurchase = listener;
}

export function purchaseErrorListener(listener) {
  store.onError = listener;
}

export const initConnection = jest.fn(async () => {
  if (store.isConnected) return true;
  store.isConnected = true;
  if (Platform.OS === 'ios') (await getPendingTransactionsIOS()).forEach(store.onPurchase);
  return true;
});

export const fetchProducts = jest.fn(async ({ skus, type }) => {
  requireConnection();
  const products = PRODUCTS[Platform.OS].filter(({ id }) => type === 'subs' && skus.includes(id));
  return products.map((product) => ({ ...product, platform: Platform.OS }));
});

export const getAvailablePurchases = jest.fn(
  async ({ onlyIncludeActiveItemsIOS = true, includeSuspendedAndroid = false } = {}) => {
    requireConnection();
    const includesExpired = Platform.OS === 'ios' && !onlyIncludeActiveItemsIOS;
    return store.transactions
      .filter(({ expiresAt }) => includesExpired || expiresAt > Date.now())
      .filter(({ isSuspendedAndroid }) => includeSuspendedAndroid || !isSuspendedAndroid)
      .map(convertTransaction);
  },
);

export async function getPendingTransactionsIOS() {
  if (Platform.OS !== 'ios') throw new Error('getPendingTransactionsIOS is only available on iOS');
  return store.transactions.filter(({ isFinished }) => !isFinished).map(convertTransaction);
}

export const requestPurchase = jest.fn(async ({ request }) => {
  requireConnection();
  store.onPurchase(
    addTransaction({ productId: Platform.OS === 'ios' ? request.apple.sku : request.google.skus[0] }),
  );
  return [];
});

export const finishTransaction = jest.fn(async ({ purchase }) => {
  store.transactions.find(({ id }) => id === purchase.id).isFinished = true;
});

export const restorePurchases = jest.fn(async () => requireConnection());
export const deepLinkToSubscriptions = jest.fn(async () => {});
