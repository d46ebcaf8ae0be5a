import { getCommonName } from '@lawn/agronomy';
import type { LawnContext } from '@lawn/contract';
import { router } from 'expo-router';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { CategoryBadge } from '@/components/scan-badges';
import type { Scan } from '@/database/records';
import { revertScanCorrection } from '@/database/scans';
import { useServices } from '@/services/services';
import { getScanName } from '@/state/scan-guide';
import { useSettings } from '@/state/use-settings';
import { Button, Card, Column, ListRow, Row, RowGroup, Text } from '@/ui';
import { listAlternatives } from './list-alternatives';

const MAX_ALTERNATIVE_COUNT = 3;

export function openCorrection(scanId: string): void {
  router.navigate(`/scan/${scanId}/correct`);
}

export function AlternativesCard({ scan, lawnContext }: { scan: Scan; lawnContext: LawnContext }): ReactNode {
  const alternatives = listAlternatives(scan, lawnContext).slice(0, MAX_ALTERNATIVE_COUNT);
  if (alternatives.length === 0 || scan.unclearReason === 'no_plant') return null;
  return (
    <Card title="Could also be" icon={Shuffle}>
      {alternatives.map(({ taxon, check }) => (
        <Column key={taxon.id} gap="xs">
          <Row wrap>
            <Text variant="strong">{getCommonName(taxon, lawnContext.country)}</Text>
            {taxon.guide.category !== scan.category && <CategoryBadge category={taxon.guide.category} />}
          </Row>
          <Text>{check}</Text>
        </Column>
      ))}
      <Button label="Choose another plant" variant="secondary" onPress={() => openCorrection(scan.id)} />
    </Card>
  );
}

/** Renders nothing unless the user chose the scan's plant. */
export function CorrectionNotice({ scan }: { scan: Scan }): ReactNode {
  const { database } = useServices();
  const { country } = useSettings();
  if (!scan.isUserChosen || !scan.replacedIdentification) return null;
  return (
    <RowGroup>
      <ListRow
        title="You chose this plant"
        subtitle={`The scan said: ${getScanName(scan.replacedIdentification, country)}`}
        trailing={
          <Button
            label="Undo"
            variant="quiet"
            icon={Undo2}
            onPress={() => revertScanCorrection(database, scan)}
          />
        }
      />
    </RowGroup>
  );
}
