import {
  getCommonName,
  getTaxon,
  GUIDES,
  loadSearchIndex,
  searchCatalog,
  type Guide,
  type Taxon,
} from '@lawn/agronomy';
import { isDanger } from '@lawn/contract';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { NoMatchingTaxon, TaxonRow } from '@/components/taxon-row';
import { useSettings } from '@/state/use-settings';
import { FilterBar, FixedContent, Screen, SearchField, VirtualList } from '@/ui';

const FILTERS = {
  All: () => true,
  Grass: ({ category }) => category === 'grass',
  Weeds: ({ category }) => category === 'weed',
  Other: ({ category }) => category === 'other',
  Dangerous: ({ hazards }) => hazards.some(isDanger),
} satisfies Record<string, (guide: Guide) => boolean>;

type FilterName = keyof typeof FILTERS;

/** Browsing lists each guide once, by name. A search also finds the species within a guide. */
function listTaxa(searchText: string, country?: string): Taxon[] {
  if (searchText.trim()) return searchCatalog(searchText, country);
  return GUIDES.map(({ id }) => getTaxon(id)!).sort((first, second) =>
    getCommonName(first, country) < getCommonName(second, country) ? -1 : 1,
  );
}

export function LibraryScreen(): ReactNode {
  const { country } = useSettings();
  const [searchText, setSearchText] = useState('');
  const [filterName, setFilterName] = useState<FilterName>('All');
  const taxa = listTaxa(searchText, country ?? undefined).filter(({ guide }) => FILTERS[filterName](guide));
  return (
    <Screen
      title="Plant library"
      headerContent={
        <SearchField
          label="Search by any name"
          value={searchText}
          onChangeText={setSearchText}
          onFocus={loadSearchIndex}
        />
      }
    >
      <FixedContent>
        <FilterBar filters={FILTERS} value={filterName} onChange={setFilterName} />
        <VirtualList
          queryKey={filterName + searchText}
          data={taxa}
          ListEmptyComponent={NoMatchingTaxon}
          renderItem={({ item }) => (
            <TaxonRow taxon={item} onPress={() => router.navigate(`/library/${item.id}`)} />
          )}
        />
      </FixedContent>
    </Screen>
  );
}
