import { normalizeSearchText } from '@lawn/agronomy';
import { useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { OptionRow } from './list-row';
import { Sheet, SheetBody } from './sheet';
import { Text } from './text';
import { SearchField } from './text-field';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 8;

interface PickerSheetProps<Value> {
  title: string;
  options: readonly { value: Value; label: string; detail?: string }[];
  value: Value;
  /** The sheet closes when it has succeeded. */
  onChange: (value: Value) => unknown;
  onClose: () => void;
  footer?: ReactNode;
}

/** A single choice from a list, with a search field when the list is long. */
export function PickerSheet<Value extends string | null>({
  options,
  value,
  onChange,
  ...props
}: PickerSheetProps<Value>): ReactNode {
  const [searchText, setSearchText] = useState('');
  const hasSearch = options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH;
  const terms = normalizeSearchText(searchText).split(' ');

  async function selectValue(newValue: Value): Promise<void> {
    await onChange(newValue);
    props.onClose();
  }

  return (
    <Sheet {...props} isFullHeight={hasSearch}>
      {hasSearch && (
        <SheetBody>
          <SearchField label="Search" value={searchText} onChangeText={setSearchText} />
        </SheetBody>
      )}
      <FlatList
        data={options.filter(({ label }) => terms.every((term) => normalizeSearchText(label).includes(term)))}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={14}
        ListEmptyComponent={
          <SheetBody>
            <Text color="textMuted">Nothing matches. Try fewer letters.</Text>
          </SheetBody>
        }
        renderItem={({ item }) => (
          <OptionRow
            role="radio"
            title={item.label}
            subtitle={item.detail}
            isSelected={item.value === value}
            onPress={() => selectValue(item.value)}
          />
        )}
      />
    </Sheet>
  );
}
