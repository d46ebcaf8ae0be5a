import { searchCatalog, type Guide } from '@lawn/agronomy';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { NoMatchingTaxon, TaxonRow } from '@/components/taxon-row';
import { isDanger } from '@/state/scan-guide';
import { useSettings } from '@/state/use-settings';
import { FilterBar, FixedContent, Screen, SearchField } from '@/ui';

const FILTERS = {
  All: () => true,
  Grass: ({ category }) => category === 'grass',
  Weeds: ({ category }) => category === 'weed',
  Other: ({ category }) => category === 'other',
  Dangerous: ({ hazards }) => hazards.some(isDanger),
} satisfies Record<string, (guide: Guide) => boolean>;

type FilterName = keyof typeof FILTERS;

export function LibraryScreen(): ReactNode {
  const { country } = useSettings();
  const [searchText, setSearchText] = useState('');
  const [filterName, setFilterName] = useState<FilterName>('All');
  const isSearching = searchText.trim() !== '';
  const taxa = searchCatalog(searchText, country ?? undefined)
    // Browsing lists each guide once. A search also finds the species within a guide.
    .filter(({ guide, species }) => isSearching || !species || guide.species.length === 1)
    .filter(({ guide }) => FILTERS[filterName](guide));
  return (
    <Screen
      title="Plant library"
      headerContent={
        <SearchField label="Search by any name" value={searchText} onChangeText={setSearchText} />
      }
    >
      <FixedContent>
        <FilterBar filters={FILTERS} value={filterName} onChange={setFilterName} />
        <FlashList
          // A new query starts at the top of its results.
          key={filterName + searchText}
          data={taxa}
          keyExtractor={({ id }) => id}
          keyboardShouldPersistTaps="handled"
          ListEmptyComponent={NoMatchingTaxon}
          renderItem={({ item }) => (
            <TaxonRow taxon={item} onPress={() => router.navigate(`/library/${item.id}`)} />
          )}
        />
      </FixedContent>
    </Screen>
  );
}
