import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { createThemedStyles, TEXT_STYLES, type ColorName } from './theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}: TextProps): ReactNode {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      {...props}
      style={[styles.base, TEXT_STYLES[variant], colorStyles[color], isCentered && styles.centered, style]}
    />
  );
}

const VARIANT_BY_LEVEL = { 1: 'display', 2: 'heading', 3: 'label' } as const;

/** Level 1 is the screen's title. */
export function Heading({ level = 2, ...props }: TextProps & { level?: 1 | 2 | 3 }): ReactNode {
  return <Text variant={VARIANT_BY_LEVEL[level]} role="heading" aria-level={level} {...props} />;
}

const useColorStyles = createThemedStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

const styles = StyleSheet.create({
  base: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
