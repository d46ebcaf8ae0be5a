import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScanRow } from '@/components/scan-row';
import type { Scan } from '@/database/records';
import { observeScans, type ScanFilter } from '@/database/scans';
import { useLiveQuery } from '@/state/use-live-query';
import { LIST_DRAW_DISTANCE } from '@/ui';
import type { ScanSelection } from './use-scan-selection';

const PAGE_SIZE = 30;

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
  const [paging, setPaging] = useState({ filterKey, limit: PAGE_SIZE });
  if (paging.filterKey !== filterKey) setPaging({ filterKey, limit: PAGE_SIZE });
  const scans = useLiveQuery(observeScans, { ...filter, limit: paging.limit });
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

  function loadNextPage(): void {
    if (scans?.length === paging.limit) setPaging({ filterKey, limit: paging.limit + PAGE_SIZE });
  }

  if (!scans) return null;
  return (
    <FlashList
      ref={listRef}
      data={scans}
      keyExtractor={({ id }) => id}
      renderItem={renderScan}
      ListEmptyComponent={emptyState}
      drawDistance={LIST_DRAW_DISTANCE}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      // Anchoring would leave a new scan hidden above the first visible row.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
    />
  );
}
