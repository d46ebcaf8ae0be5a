import { LIMITS } from '@lawn/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { deleteScans } from '@/database/scans';
import { useServices } from '@/services/services';
import { Button, confirmAction, formatCount, MESSAGES, Row, showToast, SPACING, Text } from '@/ui';

interface SelectionActionsProps {
  scanIds: string[];
  /** The lawn that History is filtered by. It makes the export a client report. */
  lawnId?: string;
  onDeleted: () => void;
}

export function SelectionActions({ scanIds, lawnId, onDeleted }: SelectionActionsProps): ReactNode {
  const services = useServices();
  const exceedsExportLimit = scanIds.length > LIMITS.scansPerExport;

  async function deleteSelection(): Promise<void> {
    const countText = formatCount(scanIds.length, 'scan');
    const isConfirmed = await confirmAction({
      title: `Delete ${countText}?`,
      message: "Photos and notes are deleted too. Chats are kept. You can't undo this.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteScans(services, scanIds);
    onDeleted();
    showToast('success', `Deleted ${countText}`);
  }

  return (
    <>
      {exceedsExportLimit && (
        <Row role="alert" justify="center" gap="xs" wrap>
          <Text color="textMuted">Too many to export.</Text>
          <Text variant="strong">{MESSAGES.exportLimit}</Text>
        </Row>
      )}
      <Row wrap>
        <Button
          label="Delete"
          variant="danger"
          disabled={scanIds.length === 0}
          onPress={deleteSelection}
          style={styles.action}
        />
        <Button
          label="Compare"
          variant="secondary"
          accessibilityHint="Select exactly two scans"
          disabled={scanIds.length !== 2}
          onPress={() => router.navigate({ pathname: '/compare', params: { scanIds: scanIds.join() } })}
          style={styles.action}
        />
        <Button
          label="Export"
          disabled={scanIds.length === 0 || exceedsExportLimit}
          onPress={() =>
            router.navigate({ pathname: '/export', params: { scanIds: scanIds.join(), lawnId } })
          }
          style={styles.action}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, paddingHorizontal: SPACING.md } });
