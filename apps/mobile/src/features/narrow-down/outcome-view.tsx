import { formatText, getTaxon } from '@lawn/agronomy';
import type { Confidence, Hazard, LawnContext } from '@lawn/contract';
import Hand from 'lucide-react-native/icons/hand';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { HazardCards } from '@/components/hazard-cards';
import { ScanBadges } from '@/components/scan-badges';
import { StoredPhoto } from '@/components/stored-photo';
import type { Scan } from '@/database/records';
import { getScanName } from '@/state/scan-guide';
import { Card, Column, Heading, RADIUS, Text } from '@/ui';

const OUTCOME_LABELS: Record<Confidence, string> = {
  high: 'Your photo and answers point to',
  medium: 'Most likely',
  low: 'Still unsure. Our best guess is',
};

interface OutcomeViewProps {
  scan: Scan;
  dangers: Hazard[];
  lawnContext: LawnContext;
}

export function OutcomeView({ scan, dangers, lawnContext }: OutcomeViewProps): ReactNode {
  const handCheck = dangers.length === 0 && getTaxon(scan.taxonId)?.guide.handCheck;
  return (
    <>
      <Column align="center" gap="sm" aria-live="polite">
        <StoredPhoto path={scan.thumbPath} style={styles.photo} />
        <Text variant="label" color="textMuted" isCentered>
          {OUTCOME_LABELS[scan.confidence]}
        </Text>
        <Heading variant="display" isCentered>
          {getScanName(scan, lawnContext.country)}
        </Heading>
        <Text variant="italic" color="textMuted" isCentered>
          {scan.scientificName}
        </Text>
        <ScanBadges scan={scan} />
      </Column>
      <HazardCards hazards={dangers} />
      {handCheck ? (
        <Card title="One last check" icon={Hand}>
          <Text>{formatText(handCheck, lawnContext)}</Text>
        </Card>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ photo: { width: 160, height: 160, borderRadius: RADIUS.panel } });
