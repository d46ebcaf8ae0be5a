import { getCommonName, searchCatalog, type Taxon } from '@lawn/agronomy';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { NotFoundScreen } from '@/components/not-found-screen';
import { NoMatchingTaxon, TaxonRow } from '@/components/taxon-row';
import type { Scan } from '@/database/records';
import { correctScan, observeScan } from '@/database/scans';
import { useServices } from '@/services/services';
import { useLawnContext } from '@/state/lawn-context';
import { useLiveQuery } from '@/state/use-live-query';
import { FixedContent, Heading, navigateBack, Screen, SearchField, SPACING } from '@/ui';
import { listAlternatives } from './list-alternatives';

function Correction({ scan }: { scan: Scan }): ReactNode {
  const { database } = useServices();
  const { lawnContext } = useLawnContext(scan.lawnId);
  const { country } = lawnContext;
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText.trim() !== '';

  const sections: { title: string; data: { taxon: Taxon; check?: string }[] }[] = [
    { title: 'Other matches for your photo', data: isSearching ? [] : listAlternatives(scan, lawnContext) },
    {
      title: isSearching ? 'Matching plants' : 'All plants, commonest first',
      data: searchCatalog(searchText, country).map((taxon) => ({ taxon })),
    },
  ];

  async function chooseTaxon(taxon: Taxon): Promise<void> {
    await correctScan(database, scan, {
      taxonId: taxon.id,
      commonName: getCommonName(taxon, country),
      scientificName: taxon.scientificName,
      category: taxon.guide.category,
    });
    navigateBack();
  }

  return (
    <Screen
      title="Choose the right plant"
      headerContent={<SearchField label="Search plants" value={searchText} onChangeText={setSearchText} />}
    >
      <FixedContent>
        <SectionList
          sections={sections.filter(({ data }) => data.length > 0)}
          keyExtractor={({ taxon }) => taxon.id}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          stickySectionHeadersEnabled={false}
          initialNumToRender={16}
          ListEmptyComponent={NoMatchingTaxon}
          renderSectionHeader={({ section }) => (
            <Heading variant="label" color="textMuted" style={styles.sectionHeader}>
              {section.title}
            </Heading>
          )}
          renderItem={({ item: { taxon, check } }) => (
            <TaxonRow taxon={taxon} subtitle={check} onPress={() => chooseTaxon(taxon)} />
          )}
        />
      </FixedContent>
    </Screen>
  );
}

export function CorrectionScreen(): ReactNode {
  const scan = useLiveQuery(observeScan, useLocalSearchParams<{ id: string }>().id);
  if (scan === undefined) return null;
  return scan ? <Correction scan={scan} /> : <NotFoundScreen />;
}

const styles = StyleSheet.create({ sectionHeader: { padding: SPACING.lg, paddingBottom: SPACING.sm } });
