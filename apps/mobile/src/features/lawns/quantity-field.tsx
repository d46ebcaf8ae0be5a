import { formatArea, parseArea, type ParseResult } from '@lawn/agronomy';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useSettings } from '@/state/use-settings';
import { TextField } from '@/ui';

type ControlledFieldProps = ComponentProps<typeof TextField> & { value: string };

interface QuantityFieldProps extends ControlledFieldProps {
  /** The result of parsing `value`. */
  result: ParseResult;
  formatValue: (value: number) => string;
}

/** A free-text quantity that shows how it was parsed, or why it was refused. */
export function QuantityField({ result, formatValue, hint, error, ...props }: QuantityFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const parseMessage = !result.success && props.value.trim() ? result.message : undefined;
  return (
    <TextField
      {...props}
      // A numeric keypad lacks the slash, the hyphen and the letters of a unit.
      keyboardType="numbers-and-punctuation"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
      // Incomplete input such as "1/" is not yet an error while the field has focus.
      hint={result.success ? `Read as ${formatValue(result.value)}` : (parseMessage ?? hint)}
      error={error ?? (isFocused ? undefined : parseMessage)}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
    />
  );
}

const AREA_HINTS = {
  imperial: 'Such as 5,000 sq ft, 50 x 100 ft or 1/4 acre',
  metric: 'Such as 200 m² or 10 x 20 m',
};

export function AreaField(props: ControlledFieldProps): ReactNode {
  const { units } = useSettings();
  return (
    <QuantityField
      {...props}
      hint={AREA_HINTS[units]}
      result={parseArea(props.value, units)}
      formatValue={(squareMetres) => formatArea(squareMetres, units)}
    />
  );
}
