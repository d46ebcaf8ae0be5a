import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActiveLawnPicker } from '@/components/lawn-picker';
import { Logo } from '@/components/logo';
import { useQuota } from '@/state/use-quota';
import { APP_NAME, Heading, layoutStyles, Row, SPACING, Stripes, Text } from '@/ui';
import { ScanButton } from './scan-button';

function QuotaFigure({ count, noun }: { count: number; noun: string }): ReactNode {
  const label = `${noun}${count === 1 ? '' : 's'} left today`;
  return (
    <View accessible role="group" aria-label={`${count} ${label}`} style={layoutStyles.fill}>
      <Text variant="display" color={count === 0 ? 'flag' : 'chalk'} isCentered>
        {count}
      </Text>
      <Text variant="label" color="chalkMuted" isCentered>
        {label}
      </Text>
    </View>
  );
}

export function HomeHeader(): ReactNode {
  const quota = useQuota();
  return (
    <Stripes style={styles.header}>
      <Row wrap gap="none" justify="space-between" style={[layoutStyles.contentWidth, styles.titleRow]}>
        <Row style={styles.brand}>
          <Logo size={32} />
          <Heading level={1} variant="title" color="chalk">
            {APP_NAME}
          </Heading>
        </Row>
        <ActiveLawnPicker />
      </Row>
      <ScanButton />
      {!quota?.isPremium && (
        <Row align="flex-start" style={[layoutStyles.contentWidth, styles.quotaRow]}>
          {quota && <QuotaFigure count={quota.remainingScans} noun="scan" />}
          {quota && <QuotaFigure count={quota.remainingChatMessages} noun="chat" />}
        </Row>
      )}
    </Stripes>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingBottom: SPACING.xl },
  titleRow: { paddingHorizontal: SPACING.lg },
  brand: { minHeight: 56, marginRight: SPACING.lg },
  // The height is reserved, so that the content below does not move when the quota has loaded.
  quotaRow: { minHeight: 56, paddingHorizontal: SPACING.sm },
});
