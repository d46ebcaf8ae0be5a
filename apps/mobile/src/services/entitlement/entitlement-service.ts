export interface PremiumProduct {
  productId: string;
  period: 'monthly' | 'annual';
  /** Localised by the store. */
  displayPrice: string;
}

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';

/** Store billing. It saves each validated entitlement in the database, where the screens observe it. */
export interface EntitlementService {
  listProducts(): Promise<PremiumProduct[]>;
  purchaseProduct(productId: string): Promise<PurchaseOutcome>;
  /** Resolves to whether the store account has an active subscription. */
  restorePurchases(): Promise<boolean>;
  /** Reconciles the saved entitlement with the store, and keeps it when the store or the backend fails. */
  refreshEntitlement(): Promise<void>;
  openSubscriptionManagement(): Promise<void>;
  /** Resolves to null without Premium, and never rejects. */
  getPremiumToken(): Promise<string | null>;
}
