import type { ReactNode } from 'react';
import { JournalEntryRow } from '@/components/journal-entry-row';
import { ScanRow } from '@/components/scan-row';
import type { TimelineItem } from '@/database/journal-entries';
import type { JournalEntry } from '@/database/records';

interface TimelineRowProps {
  item: TimelineItem;
  onEditEntry: (entry: JournalEntry) => void;
}

export function TimelineRow({ item, onEditEntry }: TimelineRowProps): ReactNode {
  if (item.type === 'scan') return <ScanRow scan={item.scan} />;
  return <JournalEntryRow entry={item.entry} onPress={() => onEditEntry(item.entry)} />;
}
