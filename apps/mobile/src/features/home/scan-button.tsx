import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStartScan } from '@/components/use-start-scan';
import { createThemedStyles, Icon, Row, SPACING, Text, Touchable } from '@/ui';

const CIRCLE_DIAMETER = 184;
const LINE_WIDTH = 2;

/** Drawn as a pitch's centre circle, with the halfway line across the full width of its parent. */
export function ScanButton(): ReactNode {
  const styles = useStyles();
  const startScan = useStartScan();
  return (
    <Row gap="none">
      <View style={styles.line} />
      <Touchable onPress={startScan} style={styles.circle}>
        <View style={styles.disc}>
          <Icon glyph={Camera} color="onFlag" size={44} />
          <Text variant="display" color="onFlag" maxFontSizeMultiplier={1.5}>
            Scan
          </Text>
        </View>
      </Touchable>
      <View style={styles.line} />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  line: { flex: 1, height: LINE_WIDTH, backgroundColor: colors.chalk },
  circle: {
    width: CIRCLE_DIAMETER,
    height: CIRCLE_DIAMETER,
    padding: SPACING.md,
    borderWidth: LINE_WIDTH,
    borderRadius: CIRCLE_DIAMETER / 2,
    borderColor: colors.chalk,
  },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CIRCLE_DIAMETER / 2,
    backgroundColor: colors.flag,
  },
}));
