import type { EntitlementResponse } from '@lawn/contract';
import { ErrorCode } from 'expo-iap';
import { getEntitlement } from '@/database/entitlement';
import { getSettings } from '@/database/settings';
import type { EntitlementDependencies } from '../create-services';
import type { EntitlementService, PurchaseOutcome, RestoreOutcome } from './entitlement-service';
import { reconcilePurchases } from './reconcile-purchases';
import { createStoreClient, type StorePurchase } from './store-client';

const TOKEN_EXPIRY_MARGIN_MS = 60_000;
/** The token only raises the rate limit, so a request does not wait long for it. */
const TOKEN_TIMEOUT_MS = 2_000;

const OUTCOME_BY_ERROR_CODE: Partial<Record<ErrorCode, PurchaseOutcome>> = {
  [ErrorCode.UserCancelled]: 'cancelled',
  [ErrorCode.DeferredPayment]: 'pending',
  [ErrorCode.Pending]: 'pending',
  [ErrorCode.AlreadyOwned]: 'unverified',
};

/** Rethrows an `error` that is a real failure. */
function convertErrorToOutcome(error: { code: ErrorCode }): PurchaseOutcome {
  const outcome = OUTCOME_BY_ERROR_CODE[error.code];
  if (!outcome) throw error;
  return outcome;
}

export function createEntitlementService(dependencies: EntitlementDependencies): EntitlementService | null {
  const { database, clock } = dependencies;
  const store = createStoreClient((purchase) => void enqueueReconciliation(purchase));
  let grant: EntitlementResponse | undefined;
  let queueTail: Promise<unknown> = Promise.resolve();
  let activeRefresh: Promise<void> | null = null;

  async function listPurchases(deliveredPurchase?: StorePurchase): Promise<StorePurchase[]> {
    if (!deliveredPurchase) return store.listPurchases();
    const listedPurchases = await store.listPurchases().catch(() => []);
    return [deliveredPurchase, ...listedPurchases.filter(({ id }) => id !== deliveredPurchase.id)];
  }

  /** Reconciliations run one at a time, so that an earlier answer never overwrites a later one. */
  function enqueueReconciliation(deliveredPurchase?: StorePurchase): Promise<RestoreOutcome> {
    const outcome = queueTail.then(async (): Promise<RestoreOutcome> => {
      // No receipt leaves the device before consent. The store keeps the transaction until it is finished.
      if (!(await getSettings(database)).onboardingDone) return 'unverified';
      const reconciliation = await reconcilePurchases(dependencies, await listPurchases(deliveredPurchase));
      if (reconciliation.outcome !== 'unverified') grant = reconciliation.grant;
      return reconciliation.outcome;
    });
    queueTail = Promise.allSettled([outcome]);
    return outcome;
  }

  function refreshEntitlement(): Promise<void> {
    activeRefresh ??= Promise.allSettled([enqueueReconciliation()]).then(() => {
      activeRefresh = null;
    });
    return activeRefresh;
  }

  function getUnexpiredToken(): string | null {
    if (!grant?.tokenExpiresAt) return null;
    return Date.parse(grant.tokenExpiresAt) > clock.getTime() + TOKEN_EXPIRY_MARGIN_MS ? grant.token : null;
  }

  async function completePurchase(purchase: StorePurchase): Promise<PurchaseOutcome> {
    // The user may have been charged, so no later failure is reported as a failed purchase.
    const outcome = await enqueueReconciliation(purchase).catch(() => 'unverified' as const);
    return outcome === 'not_found' ? 'unverified' : outcome;
  }

  return {
    listProducts: store.listProducts,
    refreshEntitlement,

    async purchaseProduct(productId) {
      // Google Play would sell the second plan to an account that already pays for the first.
      const outcome = await enqueueReconciliation();
      if (outcome !== 'not_found') return outcome;
      return store.requestPurchase(productId).then(completePurchase, convertErrorToOutcome);
    },

    restorePurchases: () => store.syncPurchases().then(() => enqueueReconciliation(), convertErrorToOutcome),

    async openSubscriptionManagement() {
      await store.openSubscriptionManagement((await getEntitlement(database)).productId);
      // iOS shows a sheet inside the app, so no foreground event follows.
      void refreshEntitlement();
    },

    async getPremiumToken() {
      if (!getUnexpiredToken() && (await getEntitlement(database)).isPremium) {
        await new Promise((resolve) => {
          const timer = setTimeout(resolve, TOKEN_TIMEOUT_MS);
          void refreshEntitlement()
            .then(resolve)
            .finally(() => clearTimeout(timer));
        });
      }
      return getUnexpiredToken();
    },
  };
}
