import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { JOURNAL_KINDS } from '@/components/journal-entry-row';
import { observeJournalEntries } from '@/database/journal-entries';
import type { JournalEntry } from '@/database/records';
import { useLiveQuery } from '@/state/use-live-query';
import { useToday } from '@/state/use-today';
import {
  Column,
  createThemedStyles,
  formatInterval,
  Icon,
  RADIUS,
  Row,
  SPACING,
  Text,
  Touchable,
} from '@/ui';
import { ENTRY_KINDS } from './entry-form-schema';
import type { EntryDraft } from './entry-sheet';

interface LogButtonsProps {
  lawnId: string;
  onPress: (draft: EntryDraft) => void;
}

function describeLastEntry(entry: JournalEntry | undefined, today: string): string {
  if (!entry) return 'Tap to log';
  const interval = formatInterval(entry.occurredAt, today);
  return interval ? `${interval} ago` : 'Today';
}

function LogButton({ lawnId, kind, onPress }: LogButtonsProps & Pick<JournalEntry, 'kind'>): ReactNode {
  const styles = useStyles();
  const { label, icon, tone } = JOURNAL_KINDS[kind];
  const lastEntry = useLiveQuery(observeJournalEntries, { lawnId, kind, limit: 1 })?.[0];
  const caption = describeLastEntry(lastEntry, useToday());
  return (
    <Touchable
      aria-label={`Log ${kind}`}
      accessibilityHint={lastEntry && `Last logged: ${caption}`}
      onPress={() => onPress({ lawnId, kind })}
      style={styles.button}
    >
      <Icon glyph={icon} color={tone} />
      <Column gap="none" style={styles.texts}>
        <Row gap="none" justify="space-between">
          <Text variant="button">{label}</Text>
          <Icon glyph={Plus} color="textMuted" size={16} />
        </Row>
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      </Column>
    </Touchable>
  );
}

/** One button for each kind of entry, with the time since the last one. */
export function LogButtons(props: LogButtonsProps): ReactNode {
  return (
    <Row wrap align="stretch">
      {ENTRY_KINDS.map((kind) => (
        <LogButton key={kind} kind={kind} {...props} />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexGrow: 1,
    minWidth: '48%',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.panel,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
}));
