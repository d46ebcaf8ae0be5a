import { LIMITS } from '@lawn/contract';
import Flag from 'lucide-react-native/icons/flag';
import Sprout from 'lucide-react-native/icons/sprout';
import { memo, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { SourceList } from '@/components/source-list';
import type { Message } from '@/database/records';
import { useServices } from '@/services/services';
import { useSettings } from '@/state/use-settings';
import {
  Column,
  confirmAction,
  createThemedStyles,
  Icon,
  RADIUS,
  Row,
  showToast,
  SPACING,
  Text,
  Touchable,
  useColors,
} from '@/ui';
import { AnswerText } from './answer-text';
import { findPoisonHelp } from './poison-help';
import { PoisonHelpCard } from './poison-help-card';
import { truncateText } from './truncate-text';

function AnswerPanel({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <Column gap="sm" role="group" aria-label={label} style={useStyles().panel}>
      <Row gap="xs">
        <Icon glyph={Sprout} color="primary" size={18} />
        <Text variant="label" color="primary">
          Lawn expert
        </Text>
      </Row>
      {children}
    </Column>
  );
}

/** A reply that is still arriving. */
export function StreamingAnswerBubble({ text }: { text: string }): ReactNode {
  const colors = useColors();
  return (
    <AnswerPanel label="Reply in progress">
      {text ? <AnswerText text={text} /> : null}
      <Row>
        <ActivityIndicator aria-hidden color={colors.primary} />
        <Text color="textMuted">Writing…</Text>
      </Row>
    </AnswerPanel>
  );
}

interface AnswerBubbleProps {
  message: Message;
  /** The text that `message` answers. Undefined until that page of messages has loaded. */
  questionText?: string;
  canReport: boolean;
}

export const AnswerBubble = memo(function AnswerBubble({
  message: { id, text, sources },
  questionText,
  canReport,
}: AnswerBubbleProps): ReactNode {
  const styles = useStyles();
  const { backendClient } = useServices();
  const poisonHelp = findPoisonHelp(questionText ?? '', useSettings().country);
  if (poisonHelp) return <PoisonHelpCard help={poisonHelp} />;

  async function reportAnswer(question: string): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Report this answer?',
      message: 'This answer and your question will be emailed to our team. Nothing else in the chat is sent.',
      confirmLabel: 'Send report',
    });
    if (!isConfirmed) return;
    await backendClient.reportAnswer({ question, answer: truncateText(text, LIMITS.chatAnswerLength) });
    showToast('success', 'Report sent — thank you');
  }

  return (
    <AnswerPanel label="Answer">
      <AnswerText text={text} />
      {(sources.length > 0 || canReport) && (
        <Row wrap gap="none" justify="space-between" align="flex-start" style={styles.footer}>
          <View style={styles.sources}>
            {/* The key resets the expanded state when the list recycles this view. */}
            <SourceList key={id} sources={sources} />
          </View>
          {canReport && questionText ? (
            <Touchable onPress={() => reportAnswer(questionText)}>
              <Row gap="xs">
                <Icon glyph={Flag} color="textMuted" size={14} />
                <Text variant="caption" color="textMuted">
                  Report this answer
                </Text>
              </Row>
            </Touchable>
          ) : null}
        </Row>
      )}
    </AnswerPanel>
  );
});

const useStyles = createThemedStyles((colors) => ({
  panel: {
    marginRight: SPACING.lg,
    padding: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.panel,
    borderTopLeftRadius: 0,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  footer: { marginVertical: -SPACING.sm },
  sources: { maxWidth: '100%' },
}));
