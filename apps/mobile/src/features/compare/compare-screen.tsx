import { router, useLocalSearchParams } from 'expo-router';
import Columns2 from 'lucide-react-native/icons/columns-2';
import type { ReactNode } from 'react';
import { JournalEntryRow } from '@/components/journal-entry-row';
import { observeJournalEntries } from '@/database/journal-entries';
import type { Scan } from '@/database/records';
import { observeScans } from '@/database/scans';
import { useLiveQuery } from '@/state/use-live-query';
import {
  Button,
  Card,
  EmptyState,
  Figure,
  formatInterval,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  Section,
  Text,
} from '@/ui';
import { ComparedScan } from './compared-scan';

function EntriesBetween(filter: { lawnId: string; timeRange: [number, number] }): ReactNode {
  const entries = useLiveQuery(observeJournalEntries, filter);
  if (!entries) return null;
  return (
    <Section title="Jobs in between">
      {entries.length > 0 ? (
        <RowGroup>
          {[...entries].reverse().map((entry) => (
            <JournalEntryRow key={entry.id} entry={entry} />
          ))}
        </RowGroup>
      ) : (
        <Text color="textMuted">Nothing was logged in the journal between these scans.</Text>
      )}
    </Section>
  );
}

function Comparison({ earlierScan, laterScan }: { earlierScan: Scan; laterScan: Scan }): ReactNode {
  const timeRange: [number, number] = [earlierScan.createdAt, laterScan.createdAt];
  const sharedLawnId = earlierScan.lawnId === laterScan.lawnId ? earlierScan.lawnId : null;
  return (
    <>
      <Row align="flex-start">
        <ComparedScan label="Before" scan={earlierScan} />
        <ComparedScan label="After" scan={laterScan} />
      </Row>
      {Object.entries({ 'Note before': earlierScan.note, 'Note after': laterScan.note })
        .filter(([, note]) => note)
        .map(([title, note]) => (
          <Card key={title} title={title}>
            <Text>{note}</Text>
          </Card>
        ))}
      {sharedLawnId ? <EntriesBetween lawnId={sharedLawnId} timeRange={timeRange} /> : null}
    </>
  );
}

export function CompareScreen(): ReactNode {
  const { scanIds = '' } = useLocalSearchParams();
  const scans = useLiveQuery(observeScans, { ids: String(scanIds).split(',', 2) });
  const [laterScan, earlierScan] = scans ?? [];
  const interval =
    earlierScan && laterScan && (formatInterval(earlierScan.createdAt, laterScan.createdAt) ?? 'Under a day');
  return (
    <Screen
      title="Compare"
      headerContent={
        interval && (
          <Figure value={interval} label="Between the scans" color="chalk" labelColor="chalkMuted" />
        )
      }
    >
      <ScrollContent>
        {earlierScan && laterScan && <Comparison earlierScan={earlierScan} laterScan={laterScan} />}
        {scans && !earlierScan && (
          <EmptyState
            icon={Columns2}
            title="Choose two scans to compare"
            text="One of these may have been deleted."
          >
            <Button label="Go to History" onPress={() => router.dismissTo('/history')} />
          </EmptyState>
        )}
      </ScrollContent>
    </Screen>
  );
}
