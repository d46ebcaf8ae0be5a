import type { CSSProperties, ReactNode, SyntheticEvent } from 'react';
import { StyleSheet } from 'react-native';
import type { DateInputProps } from './types';

/** Without a maximum, a browser accepts six-digit years. */
const DEFAULT_MAX_DATE = '9999-12-31';

const BASE_STYLE: CSSProperties = {
  width: '100%',
  boxSizing: 'border-box',
  borderStyle: 'solid',
  colorScheme: 'light dark',
};

export function DateInput({
  label,
  value,
  onChange,
  maxDate,
  accentColor,
  style,
}: DateInputProps): ReactNode {
  function emitValue({ currentTarget: input }: SyntheticEvent<HTMLInputElement>): void {
    onChange(input.value || (input.validity.badInput ? '' : null));
  }
  return (
    <input
      type="date"
      aria-label={label}
      value={value ?? ''}
      max={maxDate ?? DEFAULT_MAX_DATE}
      onChange={emitValue}
      // A partly typed date fires no change event.
      onBlur={emitValue}
      style={{ ...BASE_STYLE, ...(StyleSheet.flatten(style) as CSSProperties), accentColor }}
    />
  );
}
