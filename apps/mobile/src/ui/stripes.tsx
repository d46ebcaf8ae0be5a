import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';
import { createThemedStyles } from './theme';

const STRIPE_WIDTH = 52;
/** Covers the corners that the slant would leave bare on a full-height screen. */
const OVERHANG = 4 * STRIPE_WIDTH;

const StripePattern = memo(function StripePattern(): ReactNode {
  const styles = useStyles();
  const stripeCount = Math.ceil((useWindowDimensions().width + 2 * OVERHANG) / (2 * STRIPE_WIDTH));
  return (
    <View aria-hidden style={styles.clip}>
      {Array.from({ length: stripeCount }, (_, index) => (
        <View key={index} style={[styles.stripe, { left: 2 * index * STRIPE_WIDTH - OVERHANG }]} />
      ))}
    </View>
  );
});

/** A view whose background is a mown pitch. */
export function Stripes({ style, children, ...props }: ViewProps): ReactNode {
  return (
    <View {...props} style={[useStyles().pitch, style]}>
      <StripePattern />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pitch: { backgroundColor: colors.pitch },
  clip: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  stripe: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: STRIPE_WIDTH,
    backgroundColor: colors.pitchStripe,
    transform: [{ skewX: '-18deg' }],
  },
}));
