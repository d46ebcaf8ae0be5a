import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CreditCard from 'lucide-react-native/icons/credit-card';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactNode } from 'react';
import type { EntitlementService } from '@/services/entitlement/entitlement-service';
import { useServices } from '@/services/services';
import { ListRow, RowGroup, Section } from '@/ui';
import { describeSubscription, FREE_ALLOWANCE } from './plan-texts';
import { StoreNotice } from './store-notice';
import { useActiveEntitlement } from './use-active-entitlement';
import { useStoreActions } from './use-store-actions';

/** Shows the rows of `children`, then the store's actions. */
function StoreRowGroup({
  service,
  children,
}: {
  service: EntitlementService;
  children: ReactNode;
}): ReactNode {
  const { noticeKind, restorePurchases } = useStoreActions(service);
  return (
    <>
      <RowGroup>
        {children}
        <ListRow
          icon={CreditCard}
          title="Manage subscription"
          onPress={() => service.openSubscriptionManagement()}
        />
        <ListRow icon={RotateCcw} title="Restore purchases" trailing={null} onPress={restorePurchases} />
      </RowGroup>
      {noticeKind && <StoreNotice kind={noticeKind} />}
    </>
  );
}

/** The Premium section of Settings. */
export function PremiumSection(): ReactNode {
  const { entitlementService } = useServices();
  const entitlement = useActiveEntitlement();
  if (entitlement === undefined) return null;

  const statusRows = entitlement ? (
    <ListRow icon={BadgeCheck} title="You have Premium" subtitle={describeSubscription(entitlement)} />
  ) : (
    <>
      <ListRow icon={Sprout} title="Free plan" subtitle={FREE_ALLOWANCE} />
      <ListRow
        icon={InfinityIcon}
        title="Upgrade to Premium"
        subtitle={entitlementService ? 'Unlimited scans and chat' : 'Premium is bought in the phone app'}
        onPress={() => router.navigate('/paywall')}
      />
    </>
  );
  return (
    <Section title="Premium">
      {entitlementService ? (
        // The key clears the last notice when the plan changes.
        <StoreRowGroup key={entitlement?.productId} service={entitlementService}>
          {statusRows}
        </StoreRowGroup>
      ) : (
        <RowGroup>{statusRows}</RowGroup>
      )}
    </Section>
  );
}
