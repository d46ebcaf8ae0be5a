import type { ReactNode } from 'react';
import { Icon, type IconGlyph } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { createThemedStyles, RADIUS, SPACING } from './theme';
import { Touchable, type TouchableProps } from './touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconGlyph;
  /** When given, the chip is a radio button unless `role` says otherwise. */
  isSelected?: boolean;
}

export function Chip({ label, icon, isSelected, style, ...props }: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      {...props}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      {icon && <Icon glyph={icon} color={color} size={18} />}
      <Text color={color}>{label}</Text>
    </Touchable>
  );
}

interface ChoiceGroupProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => unknown;
}

/** A labelled single choice among a few options. */
export function ChoiceGroup<Value>({ label, options, value, onChange }: ChoiceGroupProps<Value>): ReactNode {
  return (
    <Column gap="sm">
      <Text variant="label" color="textMuted">
        {label}
      </Text>
      <Row wrap role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.panel,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
