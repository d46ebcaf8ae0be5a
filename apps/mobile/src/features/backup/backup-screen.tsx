import { formatList } from '@lawn/agronomy';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Table from 'lucide-react-native/icons/table';
import { useState, type ReactNode } from 'react';
import { getSnapshot, type MergeCounts, type UserTable } from '@/database/snapshot';
import { formatLocalDate } from '@/platform/clock';
import { pickFile } from '@/platform/file-picker';
import { shareFile } from '@/platform/share-file';
import { useServices } from '@/services/services';
import { Button, Card, describeError, formatCount, Screen, ScrollContent, Text, UserFacingError } from '@/ui';
import type { ProgressListener } from './archive-format';
import { buildScanCsv } from './build-scan-csv';
import { generateBackup } from './create-backup';
import { restoreBackup } from './restore-backup';

/** Android's file providers disagree on the type of a ZIP file. */
const ZIP_MIME_TYPES = ['application/zip', 'application/x-zip-compressed', 'application/octet-stream'];

const ROW_NOUNS: Record<UserTable, string> = {
  scans: 'scan',
  pending_scans: 'waiting photo',
  lawns: 'lawn',
  journal_entries: 'logged job',
  conversations: 'chat',
  messages: 'message',
};

function describeMerge(counts: MergeCounts): string {
  const tables = (Object.keys(ROW_NOUNS) as UserTable[]).filter((table) => counts[table] > 0);
  if (tables.length === 0) return 'Everything in that backup is already on this device.';
  return `Restored ${formatList(tables.map((table) => formatCount(counts[table], ROW_NOUNS[table])))}.`;
}

export function BackupScreen(): ReactNode {
  const services = useServices();
  const [progressText, setProgressText] = useState<string>();
  const [restoreOutcome, setRestoreOutcome] = useState<{ text: string; isError: boolean }>();
  const getFileName = (name: string, extension: string): string =>
    `grass-id-${name}-${formatLocalDate(services.clock.getTime())}.${extension}`;

  function trackProgress<Result>(
    label: string,
    work: (onProgress: ProgressListener) => Promise<Result>,
  ): Promise<Result> {
    const showProgress: ProgressListener = (fraction) =>
      setProgressText(`${label}… ${Math.floor(fraction * 100)}%`);
    showProgress(0);
    return work(showProgress).finally(() => setProgressText(undefined));
  }

  function shareBackup(): Promise<void> {
    return trackProgress('Backing up', (onProgress) =>
      shareFile({
        fileName: getFileName('backup', 'zip'),
        mimeType: 'application/zip',
        chunks: generateBackup(services, onProgress),
      }),
    );
  }

  async function restorePickedFile(): Promise<void> {
    const file = await pickFile(ZIP_MIME_TYPES);
    if (!file) return;
    setRestoreOutcome(undefined);
    try {
      const counts = await trackProgress('Restoring', (onProgress) =>
        restoreBackup(services, file, onProgress),
      );
      setRestoreOutcome({ text: describeMerge(counts), isError: false });
    } catch (error) {
      setRestoreOutcome({ text: `${describeError(error)}. Nothing was changed.`, isError: true });
    } finally {
      file.close();
    }
  }

  async function shareCsv(): Promise<void> {
    const snapshot = await getSnapshot(services.database);
    if (snapshot.records.scans.length === 0) throw new UserFacingError('There are no scans to export yet');
    await shareFile({
      fileName: getFileName('scans', 'csv'),
      mimeType: 'text/csv',
      chunks: [new TextEncoder().encode(buildScanCsv(snapshot))],
    });
  }

  const isBusy = progressText !== undefined;
  return (
    <Screen
      title="Backup and export"
      footer={
        isBusy && (
          <Text role="status" variant="strong" isCentered>
            {progressText}
          </Text>
        )
      }
    >
      <ScrollContent>
        <Card title="Back up" icon={Archive}>
          <Text>
            Your scans, photos, lawns and chats are only on this device. Save them all as one ZIP file and
            keep it somewhere safe.
          </Text>
          <Button label="Create a backup" disabled={isBusy} onPress={shareBackup} />
        </Card>
        <Card title="Restore" icon={ArchiveRestore}>
          <Text>
            Adds a backup from any phone or browser to what is here. Where both have the same item, the newer
            one is kept.
          </Text>
          <Button
            label="Restore a backup"
            variant="secondary"
            disabled={isBusy}
            onPress={restorePickedFile}
          />
          {restoreOutcome && (
            <Text role="alert" variant="strong" color={restoreOutcome.isError ? 'danger' : 'primary'}>
              {restoreOutcome.text}
            </Text>
          )}
        </Card>
        <Card title="Spreadsheet" icon={Table}>
          <Text>One row for each scan, with its note. No photos.</Text>
          <Button label="Export scans as CSV" variant="secondary" disabled={isBusy} onPress={shareCsv} />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
