import { router, useLocalSearchParams } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import SearchX from 'lucide-react-native/icons/search-x';
import Sprout from 'lucide-react-native/icons/sprout';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { LawnPicker } from '@/components/lawn-picker';
import { useStartScan } from '@/components/use-start-scan';
import { observeLawn } from '@/database/lawns';
import { observeHasScans } from '@/database/scans';
import { useLiveQuery } from '@/state/use-live-query';
import {
  Button,
  Column,
  EmptyState,
  FilterBar,
  FixedContent,
  IconButton,
  MESSAGES,
  Screen,
  ScrollContent,
  SearchField,
  SPACING,
} from '@/ui';
import { HISTORY_FILTERS, type FilterName } from './history-filters';
import { ScanList } from './scan-list';
import { SelectionActions } from './selection-actions';
import { useScanSelection, type ScanSelection } from './use-scan-selection';

function SelectionControls({ selection }: { selection: ScanSelection }): ReactNode {
  const { checkedIds, isAllSelected, selectNone, selectAll, exitSelection } = selection;
  if (!checkedIds) {
    return <Button label="Select" variant="chalk" onPress={selectNone} style={styles.headerButton} />;
  }
  return (
    <>
      <Button
        label={isAllSelected ? 'Select none' : 'Select all'}
        variant="chalk"
        onPress={isAllSelected ? selectNone : selectAll}
        style={styles.headerButton}
      />
      <IconButton label="Cancel selection" icon={X} color="chalk" onPress={exitSelection} />
    </>
  );
}

function PopulatedHistory(): ReactNode {
  const { lawnId } = useLocalSearchParams<{ lawnId?: string }>();
  // The filter follows the record, so deleting the lawn clears it.
  const lawn = useLiveQuery(observeLawn, lawnId ?? null);
  const [filterName, setFilterName] = useState<FilterName>('All');
  const [searchText, setSearchText] = useState('');
  const filter = { ...HISTORY_FILTERS[filterName], searchText, lawnId: lawn?.id };
  const selection = useScanSelection(filter);
  const { checkedIds, selectedIds, exitSelection } = selection;

  function setLawnId(newLawnId: string | null): void {
    router.setParams({ lawnId: newLawnId ?? undefined });
  }

  function clearFilters(): void {
    setFilterName('All');
    setSearchText('');
    setLawnId(null);
  }

  return (
    <Screen
      kind="tab"
      title={checkedIds ? `${selectedIds.length} selected` : 'History'}
      actions={<SelectionControls selection={selection} />}
      headerContent={
        <Column gap="none">
          <LawnPicker
            label="Lawn"
            emptyLabel="All lawns"
            color="chalk"
            lawnId={lawn?.id ?? null}
            onChange={setLawnId}
          />
          <SearchField label="Search names and notes" value={searchText} onChangeText={setSearchText} />
        </Column>
      }
      footer={
        checkedIds && <SelectionActions scanIds={selectedIds} lawnId={lawn?.id} onDeleted={exitSelection} />
      }
    >
      <FixedContent>
        <FilterBar filters={HISTORY_FILTERS} value={filterName} onChange={setFilterName} />
        <ScanList
          filter={filter}
          selection={selection}
          emptyState={
            <EmptyState
              icon={SearchX}
              title="No scans match"
              text={
                filterName === 'Favourites' && !searchText
                  ? 'Open a scan and tap its star to keep it here.'
                  : 'Try other words or another filter.'
              }
            >
              <Button label="Show all scans" variant="secondary" onPress={clearFilters} />
            </EmptyState>
          }
        />
      </FixedContent>
    </Screen>
  );
}

export function HistoryScreen(): ReactNode {
  const hasScans = useLiveQuery(observeHasScans);
  const startScan = useStartScan();
  if (hasScans === undefined) return null;
  if (hasScans) return <PopulatedHistory />;
  return (
    <Screen kind="tab" title="History">
      <ScrollContent>
        <EmptyState icon={Sprout} title={MESSAGES.noScans}>
          <Button label="Scan" icon={Camera} onPress={startScan} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerButton: { maxWidth: '35%', borderWidth: 0, paddingHorizontal: SPACING.sm },
});
