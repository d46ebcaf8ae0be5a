import { FlashList } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useEffect, useMemo, type ReactNode } from 'react';
import { observeMessages } from '@/database/messages';
import { useLiveQuery } from '@/state/use-live-query';
import { usePageLimit } from '@/state/use-page-limit';
import { useServerHealth } from '@/state/use-server-health';
import { Chip, Column, createThemedStyles, IconButton, RADIUS, Row, SPACING, Text } from '@/ui';
import { AnswerBubble, StreamingAnswerBubble } from './answer-bubble';
import { buildThreadItems, type ThreadItem } from './build-thread-items';
import { QuestionBubble } from './question-bubble';
import { useMessageSender } from './use-message-sender';
import { useThreadScroll } from './use-thread-scroll';

const PAGE_SIZE = 40;
const CONTENT_POSITION = { startRenderingFromBottom: true };

interface MessageListProps {
  conversationId: string;
  /** `messageId` selects a failed message to retry. */
  onSend: (text: string, messageId?: string) => Promise<unknown>;
}

export function MessageList({ conversationId, onSend }: MessageListProps): ReactNode {
  const styles = useStyles();
  const [limit, loadNextPage] = usePageLimit({ pageSize: PAGE_SIZE });
  const messages = useLiveQuery(observeMessages, { conversationId, limit });
  const { requestByMessageId } = useMessageSender();
  const items = useMemo(
    () => buildThreadItems(messages ?? [], requestByMessageId),
    [messages, requestByMessageId],
  );
  const { listRef, isLatestHidden, scrollToLatest, handleScroll, followLatest } = useThreadScroll(items);
  const canReport = useServerHealth()?.acceptsAnswerReports ?? false;
  // Health can arrive after the messages, and the report button makes the answers taller.
  useEffect(() => followLatest(), [followLatest, canReport]);
  if (!messages) return null;

  function renderContent(item: ThreadItem): ReactNode {
    if (item.kind === 'stream') return <StreamingAnswerBubble text={item.text} />;
    const { id, text } = item.message;
    if (item.kind === 'question') {
      return <QuestionBubble text={text} errorMessage={item.errorMessage} onRetry={() => onSend(text, id)} />;
    }
    return (
      <>
        <AnswerBubble message={item.message} questionText={item.questionText} canReport={canReport} />
        {item.suggestedReplies.length > 0 && (
          <Row wrap justify="flex-end" role="group" aria-label="Suggested replies">
            {item.suggestedReplies.map((reply) => (
              <Chip key={reply} label={reply} onPress={() => onSend(reply)} style={styles.replyChip} />
            ))}
          </Row>
        )}
      </>
    );
  }

  return (
    <Column fill onLayout={followLatest}>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => (
          <Column style={styles.item}>
            {item.dateLabel ? (
              <Text variant="label" color="textMuted" isCentered style={styles.dateLabel}>
                {item.dateLabel}
              </Text>
            ) : null}
            {renderContent(item)}
          </Column>
        )}
        maintainVisibleContentPosition={CONTENT_POSITION}
        onStartReached={() => loadNextPage(messages)}
        onScroll={handleScroll}
        keyboardShouldPersistTaps="handled"
        role="region"
        aria-label="Conversation"
        tabIndex={0}
      />
      {isLatestHidden && (
        <IconButton
          label="Go to the latest reply"
          icon={ArrowDown}
          color="primary"
          onPress={scrollToLatest}
          style={styles.latestButton}
        />
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  item: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  dateLabel: { paddingTop: SPACING.md },
  replyChip: { borderColor: colors.primary },
  latestButton: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.panel,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
