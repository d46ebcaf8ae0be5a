import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconGlyph } from './icon';
import { Text } from './text';
import { RADIUS, SPACING, useColors, type ColorName } from './theme';
import { Touchable, type TouchableProps } from './touchable';

type ButtonVariant = 'primary' | 'secondary' | 'quiet' | 'danger' | 'flag' | 'chalk';

/** `flag` and `chalk` are for use on stripes. */
const VARIANT_COLORS: Record<ButtonVariant, { content: ColorName; fill?: ColorName; border?: ColorName }> = {
  primary: { content: 'onPrimary', fill: 'primary' },
  secondary: { content: 'primary', fill: 'surface', border: 'outline' },
  quiet: { content: 'primary' },
  danger: { content: 'danger', fill: 'surface', border: 'danger' },
  flag: { content: 'onFlag', fill: 'flag' },
  chalk: { content: 'chalk', border: 'chalk' },
};

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  icon?: IconGlyph;
}

export function Button({ label, variant = 'primary', icon, style, ...props }: ButtonProps): ReactNode {
  const colors = useColors();
  const { content, fill, border } = VARIANT_COLORS[variant];
  const variantStyle = {
    backgroundColor: fill && colors[fill],
    borderColor: border ? colors[border] : 'transparent',
  };
  return (
    <Touchable {...props} style={[styles.button, variantStyle, variant === 'quiet' && styles.quiet, style]}>
      {(isPending) => (
        <>
          {isPending ? (
            <ActivityIndicator aria-hidden color={colors[content]} />
          ) : (
            icon && <Icon glyph={icon} color={content} size={20} />
          )}
          <Text variant="button" color={content} isCentered>
            {label}
          </Text>
        </>
      )}
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  /** The accessible name. */
  label: string;
  icon: IconGlyph;
  color?: ColorName;
  isFilled?: boolean;
}

export function IconButton({ label, icon, color, isFilled, style, ...props }: IconButtonProps): ReactNode {
  return (
    <Touchable {...props} aria-label={label} style={[styles.iconButton, style]}>
      <Icon glyph={icon} color={color} size={24} isFilled={isFilled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.panel,
  },
  quiet: { paddingHorizontal: SPACING.sm },
  iconButton: { alignItems: 'center' },
});
