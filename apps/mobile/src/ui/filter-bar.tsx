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
          <Chip
            key={label}
            label={label}
            isSelected={label === value}
            onPress={() => onChange(label)}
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
