import { router } from 'expo-router';
import Columns2 from 'lucide-react-native/icons/columns-2';
import { useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { ScanRow } from '@/components/scan-row';
import type { Scan } from '@/database/records';
import { observeScans } from '@/database/scans';
import { useLiveQuery } from '@/state/use-live-query';
import { usePageLimit } from '@/state/use-page-limit';
import { Button, Sheet } from '@/ui';

function ScanPairSheet({ lawnId, onClose }: { lawnId: string; onClose: () => void }): ReactNode {
  const [limit, loadNextPage] = usePageLimit();
  const scans = useLiveQuery(observeScans, { lawnId, limit });
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  /** A third selection replaces the first. */
  function toggleScan({ id }: Scan): void {
    setSelectedIds((ids) =>
      ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids.slice(-1), id],
    );
  }

  function openComparison(): void {
    onClose();
    router.navigate({ pathname: '/compare', params: { scanIds: selectedIds.join(',') } });
  }

  return (
    <Sheet
      title="Choose two scans"
      isFullHeight
      onClose={onClose}
      footer={<Button label="Compare" disabled={selectedIds.length < 2} onPress={openComparison} />}
    >
      <FlatList
        data={scans}
        extraData={selectedIds}
        onEndReached={() => loadNextPage(scans)}
        renderItem={({ item }) => (
          <ScanRow scan={item} isSelected={selectedIds.includes(item.id)} onPress={toggleScan} />
        )}
      />
    </Sheet>
  );
}

/** Renders nothing until the lawn has two scans. */
export function CompareButton({ lawnId }: { lawnId: string }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  if (useLiveQuery(observeScans, { lawnId, limit: 2 })?.length !== 2) return null;
  return (
    <>
      <Button label="Compare two scans" variant="secondary" icon={Columns2} onPress={() => setIsOpen(true)} />
      {isOpen && <ScanPairSheet lawnId={lawnId} onClose={() => setIsOpen(false)} />}
    </>
  );
}
