import { router } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScanRow } from '@/components/scan-row';
import { ServiceStatusBanner } from '@/components/service-status-banner';
import { observePendingScans } from '@/database/pending-scans';
import { observeScans } from '@/database/scans';
import { useLiveQuery } from '@/state/use-live-query';
import {
  Button,
  Column,
  createThemedStyles,
  EmptyState,
  formatCount,
  layoutStyles,
  ListRow,
  MESSAGES,
  RowGroup,
  Section,
  SPACING,
} from '@/ui';
import { HomeHeader } from './home-header';
import { Shortcuts } from './shortcuts';

const RECENT_SCAN_COUNT = 3;

function PendingScansLink(): ReactNode {
  const count = useLiveQuery(observePendingScans)?.length;
  if (!count) return null;
  return (
    <RowGroup>
      <ListRow
        icon={Hourglass}
        title={`${formatCount(count, 'photo')} to analyse`}
        subtitle="Saved for later on this device"
        onPress={() => router.navigate('/pending')}
      />
    </RowGroup>
  );
}

function RecentScans(): ReactNode {
  const scans = useLiveQuery(observeScans, { limit: RECENT_SCAN_COUNT });
  if (!scans) return null;
  if (scans.length === 0) return <EmptyState icon={Sprout} title={MESSAGES.noScans} />;
  return (
    <Section
      title="Recent scans"
      action={<Button label="See all" variant="quiet" onPress={() => router.navigate('/history')} />}
    >
      <RowGroup>
        {scans.map((scan) => (
          <ScanRow key={scan.id} scan={scan} />
        ))}
      </RowGroup>
    </Section>
  );
}

/** `children` follow the recent scans. */
export function HomeScreen({ children }: { children?: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.screen, { paddingTop: useSafeAreaInsets().top }]}>
      <ScrollView style={styles.scrollView} contentContainerStyle={styles.scrollContent}>
        <View style={styles.overscrollFill} />
        <HomeHeader />
        <Column gap="lg" style={[layoutStyles.contentWidth, styles.content]}>
          <ServiceStatusBanner />
          <PendingScansLink />
          <Shortcuts />
          <RecentScans />
          {children}
        </Column>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.pitch },
  scrollView: { backgroundColor: colors.background },
  scrollContent: { flexGrow: 1 },
  // Shows above the header while iOS bounces the scroll view.
  overscrollFill: {
    position: 'absolute',
    top: -1000,
    height: 1000,
    width: '100%',
    backgroundColor: colors.pitch,
  },
  content: { flexGrow: 1, padding: SPACING.lg },
}));
