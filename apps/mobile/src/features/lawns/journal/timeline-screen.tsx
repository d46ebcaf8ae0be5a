import dayjs from 'dayjs';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { NotFoundScreen } from '@/components/not-found-screen';
import { observeTimeline, type TimelineItem } from '@/database/journal-entries';
import type { Lawn } from '@/database/records';
import { useLiveQuery } from '@/state/use-live-query';
import { usePageLimit } from '@/state/use-page-limit';
import { Column, EmptyState, FixedContent, Heading, Screen, SPACING, VirtualList } from '@/ui';
import { useRouteLawn } from '../use-route-lawn';
import { CompareButton } from './compare-button';
import { EntrySheet, type EntryDraft } from './entry-sheet';
import { LogButtons } from './log-buttons';
import { TimelineRow } from './timeline-row';

function MonthHeading({
  item,
  previousItem,
}: {
  item: TimelineItem;
  previousItem?: TimelineItem;
}): ReactNode {
  if (previousItem && dayjs(item.time).isSame(previousItem.time, 'month')) return null;
  return (
    <Heading level={3} color="textMuted" style={styles.monthHeading}>
      {dayjs(item.time).format('MMMM YYYY')}
    </Heading>
  );
}

function TimelineList({ lawn }: { lawn: Lawn }): ReactNode {
  const [limit, loadNextPage] = usePageLimit();
  const items = useLiveQuery(observeTimeline, lawn.id, limit);
  const [draft, setDraft] = useState<EntryDraft | null>(null);
  if (!items) return null;
  return (
    <FixedContent>
      <VirtualList
        data={items}
        getItemType={({ type }) => type}
        onEndReached={() => loadNextPage(items)}
        ListHeaderComponent={
          <Column gap="sm" style={styles.header}>
            <Heading>{lawn.name}</Heading>
            <LogButtons lawnId={lawn.id} onPress={setDraft} />
            <CompareButton lawnId={lawn.id} />
          </Column>
        }
        ListEmptyComponent={
          <EmptyState
            icon={NotebookPen}
            title="Nothing here yet"
            text="Log a job or scan this lawn to start its timeline."
          />
        }
        renderItem={({ item, index }) => (
          <>
            <MonthHeading item={item} previousItem={items[index - 1]} />
            <TimelineRow item={item} onEditEntry={setDraft} />
          </>
        )}
      />
      {draft && <EntrySheet draft={draft} onClose={() => setDraft(null)} />}
    </FixedContent>
  );
}

export function TimelineScreen(): ReactNode {
  const { lawn } = useRouteLawn();
  if (!lawn) return lawn === null && <NotFoundScreen />;
  return (
    <Screen title="Timeline">
      <TimelineList lawn={lawn} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { padding: SPACING.lg, paddingBottom: 0 },
  monthHeading: { padding: SPACING.lg, paddingBottom: SPACING.sm },
});
