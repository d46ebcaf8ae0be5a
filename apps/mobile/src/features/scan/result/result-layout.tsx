import type { Confidence, Hazard } from '@lawn/contract';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { HazardCards } from '@/components/hazard-cards';
import { ScanBadges } from '@/components/scan-badges';
import type { Scan } from '@/database/records';
import { getScanName } from '@/state/scan-guide';
import { useSettings } from '@/state/use-settings';
import { CATEGORY_LABELS, Column, Heading, layoutStyles, MESSAGES, Row, SPACING, Text } from '@/ui';

const PHOTO_HEIGHT_RATIO = 0.28;

const QUALIFIERS: Partial<Record<Confidence, string>> = {
  medium: 'Likely match — check it first',
  low: 'Possible match — we are not sure',
};

const UNNAMED_PLANT_TEXT =
  'This does not look like a lawn grass or weed that we know. We cannot say whether it is safe to touch, so wear gloves.';

function ScanName({ scan }: { scan: Scan }): ReactNode {
  const { country } = useSettings();
  const isNamed = scan.category !== 'other' || scan.scientificName !== null;
  const qualifier = isNamed && QUALIFIERS[scan.confidence];
  return (
    <View>
      {qualifier ? (
        <Text variant="label" color="caution">
          {qualifier}
        </Text>
      ) : null}
      <Heading variant="display" maxFontSizeMultiplier={1.5} selectable>
        {getScanName(scan, country)}
      </Heading>
      {scan.scientificName ? (
        <Text variant="italic" color="textMuted" selectable>
          {scan.scientificName}
        </Text>
      ) : null}
      {scan.commonName === CATEGORY_LABELS.other && !scan.unclearPhoto && scan.features.length === 0 && (
        <Text color="textMuted">{UNNAMED_PLANT_TEXT}</Text>
      )}
    </View>
  );
}

interface ResultLayoutProps {
  scan: Scan;
  hazards: readonly Hazard[];
  /** Fills the photo area. */
  photo: ReactNode;
  /** Shown beside the badges. */
  badgeAction?: ReactNode;
  children: ReactNode;
}

/** What every result shows, saved or not: the photo, name and hazards above `children`, and the disclaimer. */
export function ResultLayout({ scan, hazards, photo, badgeAction, children }: ResultLayoutProps): ReactNode {
  const photoHeight = Math.round(useWindowDimensions().height * PHOTO_HEIGHT_RATIO);
  return (
    // A new name starts at the top, where it and its hazards are.
    <ScrollView
      key={scan.taxonId}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={layoutStyles.contentWidth}
    >
      <View style={{ height: photoHeight }}>{photo}</View>
      <Column gap="lg" style={styles.content}>
        <Column gap="none" style={styles.summary}>
          <ScanName scan={scan} />
          <Row wrap gap="none" justify="space-between">
            <View style={styles.badges}>
              <ScanBadges scan={scan} />
            </View>
            {badgeAction}
          </Row>
        </Column>
        <HazardCards hazards={hazards} />
        {children}
        <Text variant="caption" color="textMuted">
          {MESSAGES.disclaimer}
        </Text>
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg },
  // The badge row has padding of its own.
  summary: { marginBottom: -SPACING.sm },
  badges: { maxWidth: '100%', paddingVertical: SPACING.sm, paddingRight: SPACING.sm },
});
