import type { ReactNode } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { MAX_CONTENT_WIDTH, SPACING } from './theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING | 'none';
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

export function Column({ gap = 'md', align, justify, fill, style, ...props }: StackProps): ReactNode {
  const layout = [gapStyles[gap], align && { alignItems: align }, justify && { justifyContent: justify }];
  return <View {...props} style={[layout, fill && layoutStyles.fill, style]} />;
}

export function Row({ wrap, style, ...props }: StackProps & { wrap?: boolean }): ReactNode {
  return (
    <Column
      gap="sm"
      {...props}
      style={[styles.row, !props.align && styles.centered, wrap && styles.wrap, style]}
    />
  );
}

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  /** Centres content on a wide screen. */
  contentWidth: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
});

// On web, an inline style is compiled at every render, and a style sheet once.
const gapStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(SPACING).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  centered: { alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
