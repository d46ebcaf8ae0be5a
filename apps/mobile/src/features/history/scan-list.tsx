import { useCallback, type ReactElement, type ReactNode } from 'react';
import { ScanRow } from '@/components/scan-row';
import type { Scan } from '@/database/records';
import { observeScans, type ScanFilter } from '@/database/scans';
import { useLiveQuery } from '@/state/use-live-query';
import { usePageLimit } from '@/state/use-page-limit';
import { VirtualList } from '@/ui';
import type { ScanSelection } from './use-scan-selection';

interface ScanListProps {
  filter: ScanFilter;
  selection: Pick<ScanSelection, 'checkedIds' | 'toggleScan'>;
  emptyState: ReactElement;
}

/** Reads one more page of the matching scans each time the user nears the end. */
export function ScanList({
  filter,
  selection: { checkedIds, toggleScan },
  emptyState,
}: ScanListProps): ReactNode {
  const filterKey = JSON.stringify(filter);
  const [limit, loadNextPage] = usePageLimit({ queryKey: filterKey });
  const scans = useLiveQuery(observeScans, { ...filter, limit });

  const renderScan = useCallback(
    ({ item }: { item: Scan }) => (
      <ScanRow
        scan={item}
        isSelected={checkedIds?.has(item.id)}
        isNoteShown
        onPress={checkedIds ? toggleScan : undefined}
        onLongPress={toggleScan}
      />
    ),
    [checkedIds, toggleScan],
  );

  if (!scans) return null;
  return (
    <VirtualList
      queryKey={filterKey}
      data={scans}
      renderItem={renderScan}
      ListEmptyComponent={emptyState}
      onEndReached={() => loadNextPage(scans)}
    />
  );
}
