import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, SPACING } from '@/ui';

const LINE_WIDTH = 2;
const CORNERS = [
  { top: 0, left: 0, borderTopWidth: LINE_WIDTH, borderLeftWidth: LINE_WIDTH },
  { top: 0, right: 0, borderTopWidth: LINE_WIDTH, borderRightWidth: LINE_WIDTH },
  { bottom: 0, left: 0, borderBottomWidth: LINE_WIDTH, borderLeftWidth: LINE_WIDTH },
  { bottom: 0, right: 0, borderBottomWidth: LINE_WIDTH, borderRightWidth: LINE_WIDTH },
];

/** A viewfinder frame over the parent view. */
export function CornerMarks(): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.frame}>
      {CORNERS.map((corner, index) => (
        <View key={index} style={[styles.mark, corner]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { position: 'absolute', inset: SPACING.xl, pointerEvents: 'none' },
  mark: { position: 'absolute', width: 40, height: 40, borderColor: colors.chalk },
}));
