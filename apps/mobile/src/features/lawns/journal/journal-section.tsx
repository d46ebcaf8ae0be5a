import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { observeTimeline } from '@/database/journal-entries';
import { useLiveQuery } from '@/state/use-live-query';
import { Button, RowGroup, Section } from '@/ui';
import { CompareButton } from './compare-button';
import { EntrySheet, type EntryDraft } from './entry-sheet';
import { LogButtons } from './log-buttons';
import { TimelineRow } from './timeline-row';

const RECENT_ITEM_COUNT = 3;

export function JournalSection({ lawnId }: { lawnId: string }): ReactNode {
  const items = useLiveQuery(observeTimeline, lawnId, RECENT_ITEM_COUNT) ?? [];
  const [draft, setDraft] = useState<EntryDraft | null>(null);
  const hasItems = items.length > 0;
  return (
    <Section
      title="Journal"
      action={
        hasItems && (
          <Button
            label="Timeline"
            variant="quiet"
            onPress={() => router.navigate(`/lawns/${lawnId}/timeline`)}
          />
        )
      }
    >
      <LogButtons lawnId={lawnId} onPress={setDraft} />
      {hasItems && (
        <RowGroup>
          {items.map((item) => (
            <TimelineRow key={item.id} item={item} onEditEntry={setDraft} />
          ))}
        </RowGroup>
      )}
      <CompareButton lawnId={lawnId} />
      {draft && <EntrySheet draft={draft} onClose={() => setDraft(null)} />}
    </Section>
  );
}
