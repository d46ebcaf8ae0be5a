import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import type { Scan } from '@/database/records';
import { observeScanIds, type ScanFilter } from '@/database/scans';
import { useLiveQuery } from '@/state/use-live-query';

const NO_SCANS_FILTER: ScanFilter = { ids: [] };

export interface ScanSelection {
  /** Null outside selection mode. It keeps the scans that the current filter hides. */
  checkedIds: ReadonlySet<string> | null;
  /** The checked scans that match the current filter, newest first. Actions apply to these only. */
  selectedIds: string[];
  isAllSelected: boolean;
  /** Enters selection mode with nothing checked. */
  selectNone(): void;
  selectAll(): void;
  /** Also enters selection mode. */
  toggleScan(scan: Scan): void;
  exitSelection(): void;
}

export function useScanSelection(filter: ScanFilter): ScanSelection {
  const [checkedIds, setCheckedIds] = useState<ReadonlySet<string> | null>(null);
  const isSelecting = checkedIds !== null;
  const matchingIds = useLiveQuery(observeScanIds, isSelecting ? filter : NO_SCANS_FILTER);
  const selectedIds = useMemo(
    () => matchingIds?.filter((id) => checkedIds?.has(id)) ?? [],
    [matchingIds, checkedIds],
  );

  const toggleScan = useCallback(({ id }: Scan) => {
    setCheckedIds((previousIds) => {
      const ids = new Set(previousIds);
      if (!ids.delete(id)) ids.add(id);
      return ids;
    });
  }, []);

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS === 'web') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setCheckedIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  return {
    checkedIds,
    selectedIds,
    isAllSelected: selectedIds.length > 0 && selectedIds.length === matchingIds?.length,
    selectNone: () => setCheckedIds(new Set()),
    selectAll: () => setCheckedIds(new Set(matchingIds)),
    toggleScan,
    exitSelection: () => setCheckedIds(null),
  };
}
