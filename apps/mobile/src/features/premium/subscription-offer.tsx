import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, Linking, StyleSheet } from 'react-native';
import { useIsOffline } from '@/platform/network';
import type { EntitlementService, PremiumProduct } from '@/services/entitlement/entitlement-service';
import { Button, Column, Row, SPACING, Text, Touchable, useColors, type PressHandler } from '@/ui';
import { PlanPicker } from './plan-picker';
import { describePrice } from './plan-texts';
import { STORE_NAME, TERMS_URL } from './store-details';
import { StoreNotice } from './store-notice';
import { useStoreActions } from './use-store-actions';

function LegalLink({ label, onPress }: { label: string; onPress: PressHandler }): ReactNode {
  return (
    <Touchable role="link" onPress={onPress}>
      <Text variant="caption" color="textMuted" style={styles.link}>
        {label}
      </Text>
    </Touchable>
  );
}

/** The store's plans and prices, with everything that both stores require beside them. */
export function SubscriptionOffer({ service }: { service: EntitlementService }): ReactNode {
  const colors = useColors();
  const isOffline = useIsOffline();
  const { noticeKind, purchaseProduct, restorePurchases } = useStoreActions(service);
  const [selectedPeriod, setSelectedPeriod] = useState<PremiumProduct['period']>('annual');
  const {
    data: products = [],
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['premium-products'],
    queryFn: () => service.listProducts(),
    enabled: !isOffline,
  });
  const product = products.find(({ period }) => period === selectedPeriod) ?? products[0];
  const actionNotice = noticeKind && <StoreNotice kind={noticeKind} />;

  function renderPlans(): ReactNode {
    if (isOffline) return <StoreNotice kind="offline" />;
    if (!product && isFetching) {
      return <ActivityIndicator aria-label="Loading prices" color={colors.primary} style={styles.spinner} />;
    }
    if (!product) {
      return (
        <>
          <StoreNotice kind="store_unavailable">
            <Button label="Try again" variant="secondary" onPress={() => refetch()} />
          </StoreNotice>
          {noticeKind !== 'store_unavailable' && actionNotice}
        </>
      );
    }
    return (
      <>
        <PlanPicker products={products} value={product.period} onChange={setSelectedPeriod} />
        {actionNotice}
        <Button
          label={`Subscribe for ${describePrice(product)}`}
          onPress={() => purchaseProduct(product.productId)}
        />
        <Text variant="caption" color="textMuted" isCentered>
          {`Renews automatically at ${describePrice(product)} until you cancel in ${STORE_NAME}, at least 24 hours before a renewal.`}
        </Text>
      </>
    );
  }

  return (
    <Column>
      {renderPlans()}
      <Column gap="none">
        <Row wrap gap="none" justify="space-evenly">
          <Button label="Restore purchases" variant="quiet" disabled={isOffline} onPress={restorePurchases} />
          <Button
            label="Manage subscription"
            variant="quiet"
            onPress={() => service.openSubscriptionManagement()}
          />
        </Row>
        <Row wrap gap="none" justify="center">
          <LegalLink label="Terms of use" onPress={() => Linking.openURL(TERMS_URL)} />
          <LegalLink label="Privacy policy" onPress={() => router.navigate('/settings/privacy')} />
        </Row>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  spinner: { padding: SPACING.xxl },
  link: { paddingHorizontal: SPACING.md, textDecorationLine: 'underline' },
});
