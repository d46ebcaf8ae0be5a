export interface PremiumProduct {
  productId: string;
  period: 'monthly' | 'annual';
  /** Localised by the store. */
  displayPrice: string;
  /** The amount of `displayPrice`, when the store reports it. */
  price: number | null;
}

/**
 * `pending`: the store awaits a payment or an approval.
 * `unverified`: the store completed the purchase, and the backend has not validated it yet.
 * `on_hold`: the account already has a subscription, which is paused or whose payment failed.
 */
export type PurchaseOutcome = 'purchased' | 'pending' | 'unverified' | 'on_hold' | 'cancelled';

export type RestoreOutcome = PurchaseOutcome | 'not_found';

/** Store billing. It saves each validated entitlement in the database, where the screens observe it. */
export interface EntitlementService {
  listProducts(): Promise<PremiumProduct[]>;
  purchaseProduct(productId: string): Promise<PurchaseOutcome>;
  restorePurchases(): Promise<RestoreOutcome>;
  /** Reconciles the saved entitlement with the store. It never rejects, and a failure revokes nothing. */
  refreshEntitlement(): Promise<void>;
  openSubscriptionManagement(): Promise<void>;
  /** Resolves to null without Premium, and when the store or the backend fails. */
  getPremiumToken(): Promise<string | null>;
}
