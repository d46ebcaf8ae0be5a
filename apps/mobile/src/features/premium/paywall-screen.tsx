import { LIMITS } from '@lawn/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import type { Quota } from '@/database/usage';
import { useServices } from '@/services/services';
import { useQuota } from '@/state/use-quota';
import { Button, navigateBack } from '@/ui';
import { BenefitList } from './benefit-list';
import { PaywallLayout } from './paywall-layout';
import { describeSubscription } from './plan-texts';
import { StoreNotice } from './store-notice';
import { SubscriptionOffer } from './subscription-offer';
import { useActiveEntitlement } from './use-active-entitlement';

/** `limit` is checked against `quota`, because the URL outlives midnight. */
function describeReason(limit: string | undefined, quota: Quota): { headline: string; detail: string } {
  const detail = 'They reset at midnight. Premium has no limits.';
  if (limit === 'scan' && quota.remainingScans === 0) {
    return { headline: `You’ve used today’s ${LIMITS.freeScansPerDay} free scans`, detail };
  }
  if (limit === 'chat' && quota.remainingChatMessages === 0) {
    return { headline: `You’ve used today’s ${LIMITS.freeChatMessagesPerDay} free messages`, detail };
  }
  return { headline: 'No daily limits', detail: 'Scan and ask as often as your lawn needs.' };
}

export function PaywallScreen(): ReactNode {
  const { limit } = useLocalSearchParams<{ limit?: string }>();
  const { entitlementService } = useServices();
  const entitlement = useActiveEntitlement();
  const quota = useQuota();
  if (!quota || entitlement === undefined) return null;

  if (entitlement) {
    return (
      <PaywallLayout headline="You have Premium" detail={describeSubscription(entitlement)}>
        <BenefitList />
        <Button label="Continue" onPress={navigateBack} />
        {entitlementService && (
          <Button
            label="Manage subscription"
            variant="quiet"
            onPress={() => entitlementService.openSubscriptionManagement()}
          />
        )}
      </PaywallLayout>
    );
  }
  return (
    <PaywallLayout {...describeReason(limit, quota)}>
      <BenefitList />
      {entitlementService ? (
        <SubscriptionOffer service={entitlementService} />
      ) : (
        <>
          <StoreNotice kind="no_store" />
          <Button label="Continue for free" variant="secondary" onPress={navigateBack} />
        </>
      )}
    </PaywallLayout>
  );
}
