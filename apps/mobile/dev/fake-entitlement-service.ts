import { PREMIUM_PRODUCT_IDS } from '@lawn/contract';
import dayjs from 'dayjs';
import { saveEntitlement } from '@/database/entitlement';
import { getPreference, updatePreference } from '@/database/preferences';
import type { EntitlementDependencies } from '@/services/create-services';
import type { EntitlementService } from '@/services/entitlement/entitlement-service';
import { confirmAction } from '@/ui';
import { DEVELOPER_OPTIONS } from './developer-options';

/** A store in which every purchase succeeds at once and costs nothing. */
export function createFakeEntitlementService({
  database,
  clock,
}: EntitlementDependencies): EntitlementService {
  async function setOwnedProduct(productId: string | null): Promise<void> {
    const lastCheckedAt = clock.getTime();
    const period = productId === PREMIUM_PRODUCT_IDS.annual ? 'year' : 'month';
    const expiresAt = productId ? dayjs(lastCheckedAt).add(1, period).valueOf() : null;
    await updatePreference(database, DEVELOPER_OPTIONS, { ownedProductId: productId });
    await saveEntitlement(database, { isPremium: productId !== null, productId, expiresAt, lastCheckedAt });
  }

  return {
    listProducts: async () => [
      { productId: PREMIUM_PRODUCT_IDS.monthly, period: 'monthly', displayPrice: '$3.99', price: 3.99 },
      { productId: PREMIUM_PRODUCT_IDS.annual, period: 'annual', displayPrice: '$24.99', price: 24.99 },
    ],
    async purchaseProduct(productId) {
      await setOwnedProduct(productId);
      return 'purchased';
    },
    async restorePurchases() {
      const { ownedProductId } = await getPreference(database, DEVELOPER_OPTIONS);
      await setOwnedProduct(ownedProductId);
      return ownedProductId ? 'purchased' : 'not_found';
    },
    async refreshEntitlement() {},
    async openSubscriptionManagement() {
      const isConfirmed = await confirmAction({
        title: 'Test store',
        message: 'This stands in for the store’s subscription page.',
        confirmLabel: 'End the subscription',
        isDestructive: true,
      });
      if (isConfirmed) await setOwnedProduct(null);
    },
    getPremiumToken: async () => null,
  };
}
