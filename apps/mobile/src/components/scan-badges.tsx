import type { Category, Confidence } from '@lawn/contract';
import UserCheck from 'lucide-react-native/icons/user-check';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Scan } from '@/database/records';
import {
  CATEGORY_LABELS,
  CONFIDENCE_LABELS,
  Icon,
  RADIUS,
  Row,
  SPACING,
  Text,
  useColors,
  type Tone,
} from '@/ui';

export const CATEGORY_TONES: Record<Category, Tone> = { grass: 'primary', weed: 'weed', other: 'other' };
export const FILLED_BAR_COUNTS: Record<Confidence, number> = { high: 3, medium: 2, low: 1 };
const BAR_HEIGHTS = [6, 10, 14];

export const CategoryBadge = memo(function CategoryBadge({ category }: { category: Category }): ReactNode {
  const tone = CATEGORY_TONES[category];
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[`${tone}Soft`] }]}>
      <Text variant="label" color={tone}>
        {CATEGORY_LABELS[category]}
      </Text>
    </View>
  );
});

const ConfidenceBars = memo(function ConfidenceBars({ confidence }: { confidence: Confidence }): ReactNode {
  const colors = useColors();
  const fillColor = confidence === 'high' ? colors.primary : colors.caution;
  return (
    <View style={styles.bars}>
      {BAR_HEIGHTS.map((height, index) => (
        <View
          key={height}
          style={{
            width: 4,
            height,
            backgroundColor: fillColor,
            opacity: index < FILLED_BAR_COUNTS[confidence] ? 1 : 0.25,
          }}
        />
      ))}
    </View>
  );
});

interface ScanBadgesProps {
  scan: Pick<Scan, 'category' | 'confidence' | 'isUserChosen'>;
  /** Omits the word "confidence". */
  isCompact?: boolean;
}

/** The category badge and the confidence chip. */
export function ScanBadges({
  scan: { category, confidence, isUserChosen },
  isCompact,
}: ScanBadgesProps): ReactNode {
  const confidenceLabel = `${CONFIDENCE_LABELS[confidence]}${isCompact ? '' : ' confidence'}`;
  return (
    <Row wrap gap="xs">
      <CategoryBadge category={category} />
      <Row gap="xs" style={[styles.badge, { backgroundColor: useColors().surfaceMuted }]}>
        {isUserChosen ? <Icon glyph={UserCheck} size={16} /> : <ConfidenceBars confidence={confidence} />}
        <Text variant="label">{isUserChosen ? 'Chosen by you' : confidenceLabel}</Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.badge,
  },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
});
