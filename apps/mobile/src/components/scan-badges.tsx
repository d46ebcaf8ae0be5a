import type { Category, Confidence } from '@lawn/contract';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Scan } from '@/database/records';
import {
  CATEGORY_LABELS,
  CONFIDENCE_LABELS,
  createThemedStyles,
  Icon,
  RADIUS,
  SPACING,
  Text,
  type Tone,
} from '@/ui';

export const CATEGORY_TONES: Record<Category, Tone> = { grass: 'primary', weed: 'weed', other: 'other' };
export const FILLED_BAR_COUNTS: Record<Confidence, number> = { high: 3, medium: 2, low: 1 };

export function CategoryBadge({ category }: { category: Category }): ReactNode {
  const styles = useStyles();
  return (
    <Text variant="label" color={CATEGORY_TONES[category]} style={[styles.badge, styles[category]]}>
      {CATEGORY_LABELS[category]}
    </Text>
  );
}

function ConfidenceBars({ confidence }: { confidence: Confidence }): ReactNode {
  const styles = useStyles();
  return [styles.shortBar, styles.middleBar, styles.tallBar].map((size, index) => (
    <View
      key={index}
      style={[
        styles.bar,
        size,
        confidence === 'high' && styles.highBar,
        index >= FILLED_BAR_COUNTS[confidence] && styles.emptyBar,
      ]}
    />
  ));
}

interface ScanBadgesProps {
  scan: Pick<Scan, 'category' | 'confidence' | 'isUserChosen'>;
  /** Suits a list row, and omits the word "confidence". */
  isCompact?: boolean;
}

/** The category badge and the confidence chip. */
export function ScanBadges({
  scan: { category, confidence, isUserChosen },
  isCompact,
}: ScanBadgesProps): ReactNode {
  const styles = useStyles();
  const confidenceLabel = `${CONFIDENCE_LABELS[confidence]}${isCompact ? '' : ' confidence'}`;
  return (
    <View style={[styles.badges, isCompact && styles.compactBadges]}>
      <CategoryBadge category={category} />
      <View style={[styles.badge, styles.confidence]}>
        {isUserChosen ? <Icon glyph={UserCheck} size={16} /> : <ConfidenceBars confidence={confidence} />}
        <Text variant="label" style={styles.confidenceLabel}>
          {isUserChosen ? 'Chosen by you' : confidenceLabel}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  compactBadges: { marginVertical: 3 },
  badge: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.badge,
  },
  grass: { backgroundColor: colors[`${CATEGORY_TONES.grass}Soft`] },
  weed: { backgroundColor: colors[`${CATEGORY_TONES.weed}Soft`] },
  other: { backgroundColor: colors[`${CATEGORY_TONES.other}Soft`] },
  confidence: { flexDirection: 'row', alignItems: 'center', gap: 2, backgroundColor: colors.surfaceMuted },
  confidenceLabel: { marginLeft: 2 },
  bar: { width: 4, backgroundColor: colors.caution },
  highBar: { backgroundColor: colors.primary },
  emptyBar: { opacity: 0.25 },
  shortBar: { height: 6, marginTop: 8 },
  middleBar: { height: 10, marginTop: 4 },
  tallBar: { height: 14 },
}));
