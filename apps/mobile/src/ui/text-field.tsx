import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { DateInput, type DateInputProps } from '@/platform/date-input';
import { IconButton } from './button';
import { formatDate } from './format-date';
import { Icon } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { createThemedStyles, MIN_TARGET_SIZE, RADIUS, SPACING, TEXT_STYLES, useColors } from './theme';

interface InputProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  ref?: Ref<TextInput>;
}

/** An input with no visible label. */
export function Input({ label, style, ...props }: InputProps): ReactNode {
  const styles = useStyles();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={useColors().textMuted}
      {...props}
      style={[styles.input, style]}
    />
  );
}

interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
}

/** Puts a label above an input, and a hint or an error below it. */
function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="label" color="textMuted">
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export function TextField({ hint, error, style, ...props }: InputProps & FieldProps): ReactNode {
  const styles = useStyles();
  return (
    <Field label={props.label} hint={hint} error={error}>
      <Input
        {...props}
        style={[props.multiline && styles.multiline, Boolean(error) && styles.invalid, style]}
      />
    </Field>
  );
}

export function DateField({
  hint,
  error,
  ...props
}: Omit<DateInputProps, 'text' | 'style' | 'accentColor'> & FieldProps): ReactNode {
  const styles = useStyles();
  return (
    <Field label={props.label} hint={hint} error={error}>
      <DateInput
        {...props}
        text={props.value ? formatDate(props.value) : 'Choose a date'}
        accentColor={useColors().primary}
        style={[styles.input, Boolean(error) && styles.invalid]}
      />
    </Field>
  );
}

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onFocus?: () => void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.search}>
      <Input
        {...props}
        placeholder={props.label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.searchInput}
      />
      <View style={styles.searchIcon}>
        <Icon glyph={Search} color="textMuted" size={20} />
      </View>
      {props.value ? (
        <IconButton
          label="Clear search"
          icon={X}
          color="textMuted"
          onPress={() => props.onChangeText('')}
          style={styles.clearButton}
        />
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    minHeight: 48,
    padding: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.panel,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    color: colors.text,
  },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
  invalid: { borderColor: colors.danger },
  search: { justifyContent: 'center' },
  searchInput: { paddingHorizontal: MIN_TARGET_SIZE },
  searchIcon: { position: 'absolute', left: SPACING.md, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
}));
