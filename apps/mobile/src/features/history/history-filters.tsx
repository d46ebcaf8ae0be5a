import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { ScanFilter } from '@/database/scans';
import { Chip, SPACING } from '@/ui';

/** Keyed by the label of the filter's chip. */
export const HISTORY_FILTERS = {
  All: {},
  Favourites: { favorite: true },
  Grass: { category: 'grass' },
  Weeds: { category: 'weed' },
  Other: { category: 'other' },
} as const satisfies Record<string, ScanFilter>;

export type FilterName = keyof typeof HISTORY_FILTERS;

interface HistoryFiltersProps {
  filterName: FilterName;
  onChange: (filterName: FilterName) => void;
}

export function HistoryFilters({ filterName, onChange }: HistoryFiltersProps): ReactNode {
  return (
    <View role="radiogroup" aria-label="Filter">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {(Object.keys(HISTORY_FILTERS) as FilterName[]).map((name) => (
          <Chip
            key={name}
            label={name}
            isSelected={name === filterName}
            onPress={() => onChange(name)}
            style={styles.chip}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexGrow: 1, gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  chip: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
