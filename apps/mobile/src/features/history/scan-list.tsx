import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { ScanRow } from '@/components/scan-row';
import type { Scan } from '@/database/records';
import { observeScans, type ScanFilter } from '@/database/scans';
import { useLiveQuery } from '@/state/use-live-query';
import { usePageLimit } from '@/state/use-page-limit';
import { LIST_DRAW_DISTANCE } from '@/ui';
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
  const listRef = useRef<FlashListRef<Scan>>(null);
  const filterKey = JSON.stringify(filter);
  const [limit, loadNextPage] = usePageLimit({ queryKey: filterKey });
  const scans = useLiveQuery(observeScans, { ...filter, limit });
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [filterKey]);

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
    <FlashList
      ref={listRef}
      data={scans}
      keyExtractor={({ id }) => id}
      renderItem={renderScan}
      ListEmptyComponent={emptyState}
      drawDistance={LIST_DRAW_DISTANCE}
      onEndReached={() => loadNextPage(scans)}
      onEndReachedThreshold={2}
      // Anchoring would leave a new scan hidden above the first visible row.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
    />
  );
}
