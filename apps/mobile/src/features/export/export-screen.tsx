import { LIMITS } from '@lawn/contract';
import { useLocalSearchParams } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { observeLawn } from '@/database/lawns';
import { observeScans } from '@/database/scans';
import { useLiveQuery } from '@/state/use-live-query';
import { Button, EmptyState, MESSAGES, Screen, ScrollContent } from '@/ui';
import { ExportForm } from './export-form';

function DisabledExport(props: { title: string; text: string }): ReactNode {
  return (
    <Screen title="Export" footer={<Button label="Create PDF" icon={FileText} disabled onPress={() => {}} />}>
      <ScrollContent>
        <EmptyState icon={FileText} {...props} />
      </ScrollContent>
    </Screen>
  );
}

/** Exports the scans in `scanIds`, or else the newest of `lawnId`. With a `lawnId`, it is a client report. */
export function ExportScreen(): ReactNode {
  const { scanIds, lawnId } = useLocalSearchParams<{ scanIds?: string; lawnId?: string }>();
  const isWholeLawn = Boolean(lawnId) && scanIds === undefined;
  const lawn = useLiveQuery(observeLawn, lawnId ?? null);
  const scans = useLiveQuery(observeScans, {
    ids: isWholeLawn ? undefined : String(scanIds ?? '').split(','),
    lawnId,
    limit: LIMITS.scansPerExport + 1,
  });
  if (!scans || lawn === undefined) return <Screen title="Export" />;

  if (scans.length === 0) {
    const text = lawn
      ? `${lawn.name} has no scans yet. Scan a plant there, then come back.`
      : 'Select scans in History, then tap Export.';
    return <DisabledExport title="Nothing to export" text={text} />;
  }
  const exceedsLimit = scans.length > LIMITS.scansPerExport;
  if (exceedsLimit && !isWholeLawn) {
    return <DisabledExport title={MESSAGES.exportLimit} text="Go back and choose fewer scans." />;
  }
  return <ExportForm scans={scans.slice(0, LIMITS.scansPerExport)} lawn={lawn} isTruncated={exceedsLimit} />;
}
