import CircleCheck from 'lucide-react-native/icons/circle-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { ScanRow } from '@/components/scan-row';
import { ServiceStatusBanner } from '@/components/service-status-banner';
import { StoredPhoto } from '@/components/stored-photo';
import { observeLawn } from '@/database/lawns';
import { deletePendingScan, observePendingScans } from '@/database/pending-scans';
import type { PendingScan } from '@/database/records';
import { observeScans } from '@/database/scans';
import { useIsOffline } from '@/platform/network';
import { useServices } from '@/services/services';
import { useLiveQuery } from '@/state/use-live-query';
import { ensureQuota, useQuota } from '@/state/use-quota';
import {
  Button,
  confirmAction,
  EmptyState,
  formatDateTime,
  IconButton,
  ListRow,
  RADIUS,
  RowGroup,
  Screen,
  ScrollContent,
  Section,
  SPACING,
  Text,
  useColors,
} from '@/ui';
import { openAnalysis } from '../analysis/scan-job';
import { useBatchAnalysis } from './use-batch-analysis';

interface PendingScanRowProps {
  scan: PendingScan;
  isOffline: boolean;
  /** The scan that a batch is analysing, if any. */
  currentScanId: string | null;
}

function PendingScanRow({ scan, isOffline, currentScanId }: PendingScanRowProps): ReactNode {
  const services = useServices();
  const colors = useColors();
  const lawn = useLiveQuery(observeLawn, scan.lawnId);
  const isBatchRunning = currentScanId !== null;

  async function analyzeScan(): Promise<void> {
    if (await ensureQuota(services, 'scan')) openAnalysis(scan.id, { kind: 'pending', scan }, 'navigate');
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Discard this photo?',
      message: 'It has not been analysed, and will be removed from this device.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) await deletePendingScan(services, scan);
  }

  return (
    <ListRow
      title={lawn?.name ?? 'Photo'}
      leading={<StoredPhoto path={scan.thumbPath} style={styles.thumbnail} />}
      trailing={
        currentScanId === scan.id ? (
          <ActivityIndicator aria-label="Analysing this photo" color={colors.primary} />
        ) : (
          <IconButton
            label="Discard photo"
            icon={Trash}
            color="textMuted"
            disabled={isBatchRunning}
            onPress={confirmDiscard}
          />
        )
      }
    >
      <Text variant="caption" color="textMuted">
        {formatDateTime(scan.createdAt)}
      </Text>
      <Button
        label="Analyse"
        variant="secondary"
        disabled={isOffline || isBatchRunning}
        onPress={analyzeScan}
        style={styles.rowButton}
      />
    </ListRow>
  );
}

export function PendingScansScreen(): ReactNode {
  const isOffline = useIsOffline();
  const quota = useQuota();
  const { currentScanId, savedScanIds, startBatch, stopBatch } = useBatchAnalysis();
  const pendingScans = useLiveQuery(observePendingScans);
  const savedScans = useLiveQuery(observeScans, { ids: savedScanIds });
  if (!pendingScans || !savedScans) return null;

  const footer = (
    <>
      {quota?.isPremium === false && (
        <Text variant="caption" color="textMuted" isCentered>
          {`Each photo uses one scan. You have ${quota.remainingScans} left today.`}
        </Text>
      )}
      {currentScanId ? (
        <Button label="Stop" variant="secondary" onPress={stopBatch} />
      ) : (
        <Button label="Analyse all" disabled={isOffline} onPress={() => startBatch(pendingScans)} />
      )}
    </>
  );
  return (
    <Screen title="Photos to analyse" footer={pendingScans.length > 0 && footer}>
      <ScrollContent>
        <ServiceStatusBanner />
        {pendingScans.length > 0 && (
          <RowGroup>
            {pendingScans.map((scan) => (
              <PendingScanRow key={scan.id} scan={scan} isOffline={isOffline} currentScanId={currentScanId} />
            ))}
          </RowGroup>
        )}
        {savedScans.length > 0 && (
          <Section title="Identified">
            <RowGroup>
              {savedScans.map((scan) => (
                <ScanRow key={scan.id} scan={scan} />
              ))}
            </RowGroup>
          </Section>
        )}
        {pendingScans.length + savedScanIds.length === 0 && (
          <EmptyState
            icon={CircleCheck}
            title="No photos waiting"
            text="Photos that you take offline wait here until you analyse them."
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 96, height: 96, borderRadius: RADIUS.panel },
  rowButton: { alignSelf: 'flex-start', marginTop: SPACING.xs },
});
