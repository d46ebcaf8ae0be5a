import { PREMIUM_PRODUCT_IDS } from '@lawn/contract';
import type { ProductSubscription } from 'expo-iap';
import type { PremiumProduct } from './entitlement-service';

export interface StoreProduct extends PremiumProduct {
  /** Selects the Google Play offer whose price is `displayPrice`. */
  offerToken?: string;
}

const ISO_DURATION_BY_PERIOD = { annual: 'P1Y', monthly: 'P1M' };
/** RecurrenceMode.INFINITE_RECURRING of Google Play Billing. */
const AUTO_RENEWING_MODE = 1;

function convertProduct(product: ProductSubscription, period: PremiumProduct['period']): StoreProduct[] {
  const { id: productId, displayPrice, price = null } = product;
  if (product.platform === 'ios') return [{ productId, period, displayPrice, price }];

  // The product's own price and default offer may be those of a trial, a prepaid plan or another period.
  for (const { offerTokenAndroid: offerToken, pricingPhasesAndroid } of product.subscriptionOffers) {
    const phase = pricingPhasesAndroid?.pricingPhaseList[0];
    if (
      offerToken &&
      phase?.recurrenceMode === AUTO_RENEWING_MODE &&
      phase.billingPeriod === ISO_DURATION_BY_PERIOD[period]
    ) {
      const basePrice = Number(phase.priceAmountMicros) / 1_000_000;
      return [{ productId, period, displayPrice: phase.formattedPrice, price: basePrice, offerToken }];
    }
  }
  return [];
}

/** Returns the Premium plans among `products`, monthly first. */
export function selectPremiumProducts(products: ProductSubscription[]): StoreProduct[] {
  return (['monthly', 'annual'] as const).flatMap((period) => {
    const product = products.find(({ id }) => id === PREMIUM_PRODUCT_IDS[period]);
    return product ? convertProduct(product, period) : [];
  });
}
