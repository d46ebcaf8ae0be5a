import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from './chip';
import { SPACING } from './theme';

interface FilterBarProps<Label extends string> {
  /** Each key is the label of one chip. */
  filters: Record<Label, unknown>;
  value: Label;
  onChange: (label: Label) => void;
}

interface FilterChipProps<Label extends string> extends Pick<FilterBarProps<Label>, 'onChange'> {
  label: Label;
  isSelected: boolean;
}

/** A component of its own, so that a change of filter renders only two chips. */
function FilterChip<Label extends string>({
  label,
  isSelected,
  onChange,
}: FilterChipProps<Label>): ReactNode {
  return <Chip label={label} isSelected={isSelected} onPress={() => onChange(label)} style={styles.chip} />;
}

/** A single choice above a list. */
export function FilterBar<Label extends string>({
  filters,
  value,
  onChange,
}: FilterBarProps<Label>): ReactNode {
  return (
    <View role="radiogroup" aria-label="Filter">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {(Object.keys(filters) as Label[]).map((label) => (
          <FilterChip key={label} label={label} isSelected={label === value} onChange={onChange} />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexGrow: 1, gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  chip: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
