import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '@/ui';

/** SVG path data in a 100 × 100 view box. */
export const LOGO_PATHS = {
  circle: 'M4 50A46 46 0 0 1 96 50A46 46 0 0 1 4 50Z',
  outerBlades: 'M37 76C37 62 33 50 23 41C38 46 45 60 45 76Z M56 76C57 58 65 45 79 39C69 49 64 61 64 76Z',
  centerBlade: 'M46 76C43 54 46 35 56 19C53 37 54 56 55 76Z',
};

/** Three blades in a pitch's centre circle. It is drawn for stripes. */
export function Logo({ size }: { size: number }): ReactNode {
  const { chalk, flag } = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={LOGO_PATHS.circle} stroke={chalk} strokeWidth={4} fill="none" />
        <Path d={LOGO_PATHS.outerBlades} fill={chalk} />
        <Path d={LOGO_PATHS.centerBlade} fill={flag} />
      </Svg>
    </View>
  );
}
