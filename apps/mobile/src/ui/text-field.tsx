import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { IconButton } from './button';
import { Icon } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { createThemedStyles, MIN_TARGET_SIZE, RADIUS, SPACING, TYPOGRAPHY, useColors } from './theme';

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

interface TextFieldProps extends InputProps {
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
}

export function TextField({ hint, error, style, ...props }: TextFieldProps): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="xs">
      <Text variant="label" color="textMuted">
        {props.label}
      </Text>
      <Input
        {...props}
        style={[props.multiline && styles.multiline, Boolean(error) && styles.invalid, style]}
      />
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

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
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
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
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
