import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { isRenewalDue, observeEntitlement } from '@/database/entitlement';
import { useServices } from '@/services/services';
import { useLiveQuery } from '@/state/use-live-query';
import { useSettings } from '@/state/use-settings';

/** Reconciles with the store at launch, on each return to the foreground, and when the paid period ends. */
export function useEntitlementRefresh(): void {
  const { entitlementService, clock } = useServices();
  const { onboardingDone } = useSettings();
  const entitlement = useLiveQuery(observeEntitlement);
  const isDue = useSyncExternalStore(
    clock.subscribe,
    () => entitlement !== undefined && isRenewalDue(entitlement, clock.getTime()),
  );

  useEffect(() => {
    if (!entitlementService || !onboardingDone) return;
    void entitlementService.refreshEntitlement();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void entitlementService.refreshEntitlement();
    });
    return () => subscription.remove();
  }, [entitlementService, onboardingDone]);

  useEffect(() => {
    if (isDue) void entitlementService?.refreshEntitlement();
  }, [entitlementService, isDue]);
}
