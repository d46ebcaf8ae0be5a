import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { getEntitlement, isRenewalDue } from '@/database/entitlement';
import { getQuota, observeQuota, type Quota } from '@/database/usage';
import { useServices, type Services } from '@/services/services';
import { useLiveQuery } from './use-live-query';

/** Returns today's quota for display. An action calls `ensureQuota` instead. */
export function useQuota(): Quota | undefined {
  const { clock } = useServices();
  const [time, setTime] = useState(clock.getTime);
  useEffect(() => clock.subscribe(() => setTime(clock.getTime())), [clock]);
  return useLiveQuery(observeQuota, time);
}

export type QuotaKind = 'scan' | 'chat';

/**
 * Resolves to whether one more request of `kind` is allowed now, and opens the Paywall when it is not.
 * `pendingCount` is the number of requests in flight, which are counted only when they succeed.
 */
export async function ensureQuota(
  { database, clock, entitlementService }: Services,
  kind: QuotaKind,
  pendingCount = 0,
): Promise<boolean> {
  async function hasRemainingQuota(): Promise<boolean> {
    const { remainingScans, remainingChatMessages } = await getQuota(database, clock.getTime());
    return (kind === 'scan' ? remainingScans : remainingChatMessages) > pendingCount;
  }

  if (await hasRemainingQuota()) return true;
  if (isRenewalDue(await getEntitlement(database), clock.getTime())) {
    await entitlementService?.refreshEntitlement();
    if (await hasRemainingQuota()) return true;
  }
  router.navigate({ pathname: '/paywall', params: { limit: kind } });
  return false;
}
