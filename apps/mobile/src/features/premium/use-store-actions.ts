import { useState } from 'react';
import { useIsOffline } from '@/platform/network';
import type { EntitlementService, RestoreOutcome } from '@/services/entitlement/entitlement-service';
import { showToast } from '@/ui';
import type { StoreNoticeKind } from './store-notice';

interface StoreActions {
  /** Why the last action did not end in Premium. */
  noticeKind: StoreNoticeKind | null;
  purchaseProduct(productId: string): Promise<void>;
  restorePurchases(): Promise<void>;
}

export function useStoreActions(service: EntitlementService): StoreActions {
  const isOffline = useIsOffline();
  const [noticeKind, setNoticeKind] = useState<StoreNoticeKind | null>(null);

  /** Resolves to whether `action` ended in Premium. */
  async function runAction(
    action: () => Promise<RestoreOutcome>,
    failureKind: StoreNoticeKind,
  ): Promise<boolean> {
    setNoticeKind(null);
    const outcome = isOffline ? 'offline' : await action().catch(() => failureKind);
    if (outcome !== 'purchased') setNoticeKind(outcome);
    return outcome === 'purchased';
  }

  return {
    noticeKind: noticeKind === 'offline' && !isOffline ? null : noticeKind,
    async purchaseProduct(productId) {
      await runAction(() => service.purchaseProduct(productId), 'purchase_failed');
    },
    async restorePurchases() {
      const isRestored = await runAction(() => service.restorePurchases(), 'store_unavailable');
      if (isRestored) showToast('success', 'Premium restored');
    },
  };
}
