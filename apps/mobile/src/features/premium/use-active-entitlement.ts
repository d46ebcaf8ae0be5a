import { observeEntitlement, type Entitlement } from '@/database/entitlement';
import { useLiveQuery } from '@/state/use-live-query';
import { useQuota } from '@/state/use-quota';

/** Returns the entitlement while Premium is active, null on the free plan, and undefined while it loads. */
export function useActiveEntitlement(): Entitlement | null | undefined {
  const entitlement = useLiveQuery(observeEntitlement);
  const quota = useQuota();
  return entitlement && quota && (entitlement.isPremium && quota.isPremium ? entitlement : null);
}
