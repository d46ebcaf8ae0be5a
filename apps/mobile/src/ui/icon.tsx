import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useColors, type ColorName } from './theme';

/** Import each one from `lucide-react-native/icons/<name>`: the package index would bundle them all. */
export type IconGlyph = LucideIcon;

interface IconProps {
  glyph: IconGlyph;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
}

/** Decorative: the text or control beside it carries the meaning. */
export const Icon = memo(function Icon({
  glyph: Glyph,
  color = 'text',
  size = 22,
  isFilled,
}: IconProps): ReactNode {
  const value = useColors()[color];
  return (
    <View aria-hidden>
      <Glyph color={value} size={size} fill={isFilled ? value : 'none'} />
    </View>
  );
});
